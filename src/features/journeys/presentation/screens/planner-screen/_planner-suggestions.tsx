import History from 'lucide-react-native/icons/history';
import Route from 'lucide-react-native/icons/route';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyState,
  ListCard,
  ListRow,
  Section,
  SectionAction,
} from '@/core/components';
import { useFavourites } from '@/features/favourites';
import { qualifyStopName } from '@/features/map/domain/stop-labels';

import type { EndpointName } from '../../../domain/search';
import { useJourneyPreferences, usePlanner } from '../../journey-services';
import { useEndpointLabels, useEndpoints } from './_use-endpoints';

interface Props {
  readonly missingEndpoint: EndpointName;
  readonly onEditEndpoint: (name: EndpointName) => void;
}

/** Offers recent journeys and favourite stops while an endpoint is missing. */
export function PlannerSuggestions({
  missingEndpoint,
  onEditEndpoint,
}: Props): ReactElement {
  const { t } = useTranslation(['journeys', 'stops']);
  const { setEndpoint, setEndpoints } = usePlanner();
  const { recentJourneys, clearRecentJourneys } = useJourneyPreferences();
  const getLabel = useEndpointLabels();
  const { from, to } = useEndpoints();
  const favourites = useFavourites().filter(
    ({ stopId }) => stopId !== from && stopId !== to
  );
  const recents = recentJourneys.flatMap((endpoints) => {
    const origin = getLabel(endpoints.from);
    const destination = getLabel(endpoints.to);
    return origin && destination ? { endpoints, origin, destination } : [];
  });

  if (recents.length + favourites.length === 0) {
    return (
      <Card testID="planner-start">
        <EmptyState
          icon={Route}
          title={t('start.title')}
          message={t('start.hint')}
          action={{
            label: t(`endpoints.${missingEndpoint}.choose`),
            onPress: () => onEditEndpoint(missingEndpoint),
          }}
        />
      </Card>
    );
  }
  return (
    <>
      {recents.length > 0 && (
        <Section
          title={t('recent.title')}
          action={
            <SectionAction
              label={t('stops:search.clearRecent')}
              onPress={clearRecentJourneys}
            />
          }
        >
          <ListCard>
            {recents.map(({ endpoints, origin, destination }) => (
              <ListRow
                key={`${endpoints.from} ${endpoints.to}`}
                testID="recent-journey"
                icon={History}
                tone="neutral"
                title={qualifyStopName(destination, origin.town)}
                subtitle={t('recent.from', {
                  origin: qualifyStopName(origin, undefined),
                })}
                onPress={() => setEndpoints(endpoints)}
              />
            ))}
          </ListCard>
        </Section>
      )}
      {favourites.length > 0 && (
        <Section title={t(`endpoints.${missingEndpoint}.favourites`)}>
          <ListCard>
            {favourites.map(({ stopId, name, town }) => (
              <ListRow
                key={stopId}
                icon={Star}
                tone="warning"
                title={name}
                subtitle={town}
                onPress={() => setEndpoint(missingEndpoint, stopId)}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

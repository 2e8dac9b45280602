import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Section, SectionAction } from '@/core/components';
import { qualifyStopName } from '@/features/map/domain/stop-labels';

import { useJourneyPreferences, usePlanner } from '../../journey-services';
import { useEndpointLabels } from './_use-endpoints';

/** Lists the recent journeys whose stops still exist. Renders nothing without one. */
export function PlannerRecents(): ReactElement | null {
  const { t } = useTranslation(['journeys', 'stops']);
  const { setEndpoints } = usePlanner();
  const { recentJourneys, clearRecentJourneys } = useJourneyPreferences();
  const getLabel = useEndpointLabels();
  const recents = recentJourneys.flatMap((endpoints) => {
    const origin = getLabel(endpoints.from);
    const destination = getLabel(endpoints.to);
    return origin && destination ? { endpoints, origin, destination } : [];
  });
  if (recents.length === 0) return null;

  return (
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
  );
}

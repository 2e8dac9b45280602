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
} from '@/core/components';
import { useFavourites } from '@/features/favourites';

import type { EndpointName } from '../../../domain/search';
import { usePlanner } from '../../journey-services';
import { useEndpoints } from './_use-endpoints';

interface Props {
  readonly onEditEndpoint: (name: EndpointName) => void;
}

/** Offers the favourite stops for the missing endpoint, or else the search. */
export function PlannerSuggestions({ onEditEndpoint }: Props): ReactElement {
  const { t } = useTranslation('journeys');
  const { setEndpoint } = usePlanner();
  const { from, to } = useEndpoints();
  const missingEndpoint = to ? 'from' : 'to';
  const favourites = useFavourites().filter(
    ({ stopId }) => stopId !== from && stopId !== to
  );

  if (favourites.length === 0) {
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
  );
}

import { router, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ServerStateView, SkeletonList } from '@/core/components';
import { useJourney } from '@/core/transit/use-journey';

import { AreaMap } from '../../area-map';
import { JourneyMap } from '../../journey-map';
import { MapPage } from '../../map-page';
import { JourneySummary } from './_journey-summary';

export function JourneyMapScreen(): ReactElement {
  const { t } = useTranslation('map');
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const state = useJourney(id);
  const [legIndex, setLegIndex] = useState<number>();
  const journey = state.data;

  return (
    <MapPage
      renderMap={(padding) =>
        journey ? (
          <JourneyMap
            journey={journey}
            padding={padding}
            focusedLegIndex={legIndex}
          />
        ) : (
          <AreaMap padding={padding} />
        )
      }
    >
      {state.failure?.code === 'journey_expired' ? (
        <EmptyState
          icon={CalendarX}
          tone="neutral"
          title={t('journey.expired')}
          action={{
            label: t('journey.planAgain'),
            onPress: () => router.dismissTo('/journeys'),
          }}
        />
      ) : (
        <ServerStateView state={state} skeleton={<SkeletonList rowCount={2} />}>
          {(data) => (
            <JourneySummary
              journey={data}
              legIndex={legIndex}
              onLegSelect={setLegIndex}
            />
          )}
        </ServerStateView>
      )}
    </MapPage>
  );
}

import { router } from 'expo-router';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Stop } from '@/core/api/types';
import { IconButton, ListCard, ListRow, Sheet } from '@/core/components';

/** Opens the planner with the stop as origin or destination. */
export function BoardJourneyButton({
  stop,
}: {
  readonly stop: Stop;
}): ReactElement {
  const { t } = useTranslation('departures');
  const [isOpen, setIsOpen] = useState(false);

  function openPlanner(endpoint: 'from' | 'to'): void {
    setIsOpen(false);
    router.dismissTo({
      pathname: '/journeys',
      params: { [endpoint]: stop.id },
    });
  }

  return (
    <>
      <IconButton
        testID="plan-journey-button"
        icon={Route}
        label={t('board.planJourney')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('board.planJourney')}
        onClose={() => setIsOpen(false)}
      >
        <ListCard>
          <ListRow
            icon={CircleDot}
            title={t('board.fromHere')}
            subtitle={stop.name}
            onPress={() => openPlanner('from')}
          />
          <ListRow
            icon={MapPin}
            title={t('board.toHere')}
            subtitle={stop.name}
            onPress={() => openPlanner('to')}
          />
        </ListCard>
      </Sheet>
    </>
  );
}

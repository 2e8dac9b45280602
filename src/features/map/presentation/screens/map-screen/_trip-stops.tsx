import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ServerStateView,
  SkeletonList,
  TripTimeline,
} from '@/core/components';
import { openStopBoard, openTrip } from '@/core/navigation/routes';
import { useNowSelector } from '@/core/time/use-now';
import { useTrip } from '@/core/transit/use-trip';

import { findNextStopIndex } from '../../../domain/trip-progress';
import type { Vehicle } from '../../../domain/vehicle';

/** The trip from the stop that the vehicle left last. */
export function TripStops({
  vehicle,
}: {
  readonly vehicle: Vehicle;
}): ReactElement {
  const { t } = useTranslation('map');
  const state = useTrip(vehicle.tripId, vehicle.serviceDate);

  const nextIndex = useNowSelector((now) =>
    state.data ? findNextStopIndex(state.data, now) : 0
  );
  const startIndex = Math.max(nextIndex - 1, 0);

  return (
    <ServerStateView state={state} skeleton={<SkeletonList rowCount={4} />}>
      {(trip) => (
        <>
          <TripTimeline
            trip={trip}
            startIndex={startIndex}
            emphasizedStopSequence={trip.stops[nextIndex]?.stopSequence}
            onStopPress={({ stopId }) => openStopBoard(stopId)}
          />
          {startIndex > 0 && (
            <Button
              compact
              variant="secondary"
              label={t('trip.allStops')}
              onPress={() =>
                openTrip({
                  ...vehicle,
                  stopSequence: trip.stops[nextIndex]?.stopSequence,
                })
              }
            />
          )}
        </>
      )}
    </ServerStateView>
  );
}

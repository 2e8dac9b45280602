import { router } from 'expo-router';

export function openStopBoard(stopId: string): void {
  router.push({ pathname: '/stop/[stopId]', params: { stopId } });
}

export interface TripReference {
  readonly tripId: string;
  readonly serviceDate: string;
  /** The call to emphasise. */
  readonly stopSequence?: number;
}

export function openTrip({
  tripId,
  serviceDate,
  stopSequence,
}: TripReference): void {
  router.push({
    pathname: '/trip',
    params: { tripId, serviceDate, stopSequence },
  });
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Trip, TripStop } from '@/core/api/types';
import { useNowSelector } from '@/core/time/use-now';
import { getExpectedTime, hasDeparted } from '@/core/transit/countdown';
import { isRailMode } from '@/core/transit/modes';

import { TimelineStop } from './timeline';

interface Props {
  readonly trip: Trip;
  /** Hides the stops before this index. */
  readonly startIndex?: number;
  readonly emphasizedStopSequence?: number;
  readonly onStopPress?: (stop: TripStop) => void;
}

/** A trip's stops. Those that the vehicle has left are dimmed. */
export function TripTimeline({
  trip,
  startIndex = 0,
  emphasizedStopSequence,
  onStopPress,
}: Props): ReactElement {
  const lastPastIndex = useNowSelector((now) =>
    trip.stops.findLastIndex((stop) =>
      hasDeparted(
        getExpectedTime(stop.plannedDeparture, stop.departureDelaySec),
        now
      )
    )
  );

  return (
    <View>
      {trip.stops.map((stop, index) => {
        if (index < startIndex) return null;
        const isLast = index === trip.stops.length - 1;
        const entersTown =
          index === startIndex || stop.town !== trip.stops[index - 1]?.town;
        return (
          <TimelineStop
            key={stop.stopSequence}
            name={stop.name}
            subtitle={
              entersTown && stop.town !== stop.name ? stop.town : undefined
            }
            plannedTime={isLast ? stop.plannedArrival : stop.plannedDeparture}
            delaySec={isLast ? stop.arrivalDelaySec : stop.departureDelaySec}
            platform={stop.platform}
            plannedPlatform={stop.plannedPlatform}
            isRail={isRailMode(trip.line.mode)}
            color={trip.line.color}
            position={isLast ? 'last' : index === 0 ? 'first' : 'middle'}
            isPast={index <= lastPastIndex}
            isCancelled={trip.cancelled || stop.skipped}
            isEmphasized={stop.stopSequence === emphasizedStopSequence}
            onPress={onStopPress && (() => onStopPress(stop))}
          />
        );
      })}
    </View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasFailed } from '@/core/api/use-server-query';
import { TimelineSegment, TimelineStop } from '@/core/components';
import { openStopBoard } from '@/core/navigation/routes';
import { spacing, useNarrowLayout } from '@/core/theme';
import { isRailMode } from '@/core/transit/modes';
import { AccessBadges, useLiftSummary, useStopAccess } from '@/features/stops';

import type { RideLeg } from '../../../domain/journey';
import type { EndpointName } from '../../../domain/search';

interface Props {
  readonly leg: RideLeg;
  readonly end: EndpointName;
  readonly color: string;
  /** False where the rider stays in the vehicle. */
  readonly showsAccess: boolean;
}

/** Where a ride starts or ends. Access is part of the subtitle; a barrier gets badges that open the details. */
export function JourneyStop({
  leg,
  end,
  color,
  showsAccess,
}: Props): ReactElement {
  const { t } = useTranslation('stops');
  const separator = useNarrowLayout() ? '\n' : ' · ';
  const isBoarding = end === 'from';
  const stopId = isBoarding ? leg.fromStopId : leg.toStopId;
  const { name, town, platform, plannedPlatform, stepFree, isRailStation } =
    leg[end];
  const access = useStopAccess(stopId, {
    enabled: showsAccess && isRailStation,
  });
  const lifts = access.data?.lifts ?? [];
  const liftSummary = useLiftSummary(lifts);
  const liftState =
    isRailStation && !access.data && hasFailed(access)
      ? 'unknown'
      : liftSummary.state;
  const hasBarrier = stepFree === 'no' || liftState === 'inactive';

  const hasAccessText = showsAccess && !hasBarrier;
  const subtitleLines = [
    [!name.includes(town) && town, hasAccessText && t(`stepFree.${stepFree}`)]
      .filter(Boolean)
      .join(separator),
    hasAccessText && liftState !== 'none' && t(`lifts.summary.${liftState}`),
  ];

  return (
    <>
      <TimelineStop
        name={name}
        subtitle={subtitleLines.filter(Boolean).join('\n')}
        plannedTime={isBoarding ? leg.depart : leg.arrive}
        delaySec={isBoarding ? leg.delaySec : leg.arrivalDelaySec}
        platform={platform}
        plannedPlatform={plannedPlatform}
        isRail={isRailMode(leg.ride.line.mode)}
        color={color}
        position={isBoarding ? 'first' : 'last'}
        isCancelled={leg.ride.cancelled}
        isEmphasized
        onPress={() => openStopBoard(stopId)}
      />
      {showsAccess && hasBarrier && (
        <TimelineSegment color={isBoarding ? color : undefined}>
          <View style={styles.badges}>
            <AccessBadges
              stop={{ id: stopId, stepFree, isRailStation }}
              lifts={lifts}
            />
          </View>
        </TimelineSegment>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: -spacing.xs, paddingBottom: spacing.md },
});

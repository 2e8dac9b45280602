import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Journey, Leg } from '@/core/api/types';
import {
  Chip,
  ChipRow,
  Icon,
  LineBadge,
  Text,
  Touchable,
} from '@/core/components';
import { createThemedStyles, radii, sizes, spacing } from '@/core/theme';
import { formatClockTime } from '@/core/time/berlin-time';
import { getExpectedTime } from '@/core/transit/countdown';
import { useDescribeLine } from '@/core/transit/use-describe-line';

import { qualifyStopName } from '../../../domain/stop-labels';

interface Props {
  readonly journey: Journey;
  /** Undefined for the whole journey. */
  readonly legIndex: number | undefined;
  readonly onLegSelect: (legIndex: number | undefined) => void;
}

function getTimes(journey: Journey, leg: Leg | undefined): (string | number)[] {
  if (!leg) return [journey.departTime, journey.arriveTime];
  return [
    getExpectedTime(leg.depart, leg.delaySec),
    getExpectedTime(leg.arrive, leg.arrivalDelaySec),
  ];
}

/** The times and ends of the journey or of one leg, and a button for each leg. */
export function JourneySummary({
  journey,
  legIndex,
  onLegSelect,
}: Props): ReactElement {
  const { t } = useTranslation('map');
  const describeLine = useDescribeLine();
  const styles = useStyles();
  const { legs } = journey;
  const selectedLeg = legIndex === undefined ? undefined : legs[legIndex];
  // On a journey between towns, each name has its town.
  const [originTown, destinationTown] = [
    legs[0]?.from.town,
    legs.at(-1)?.to.town,
  ];
  const mainTown =
    originTown === destinationTown || !originTown ? destinationTown : undefined;
  const getName = (endpoint?: Leg['from']): string =>
    endpoint?.name
      ? qualifyStopName(endpoint, mainTown)
      : t('markers.location');
  const from = getName((selectedLeg ?? legs[0])?.from);
  const to = getName((selectedLeg ?? legs.at(-1))?.to);

  return (
    <>
      <View>
        <Text role="heading" variant="headline" tabular>
          {getTimes(journey, selectedLeg).map(formatClockTime).join(' – ')}
        </Text>
        <Text color="textMuted">{`${from} → ${to}`}</Text>
      </View>
      <ChipRow>
        <Chip
          label={t('journey.whole')}
          selected={!selectedLeg}
          onPress={() => onLegSelect(undefined)}
        />
        {legs.map(({ ride, from, to }, index) => (
          <Touchable
            key={index}
            role="checkbox"
            aria-checked={index === legIndex}
            aria-label={t('journey.leg', {
              name: ride ? describeLine(ride.line) : t('journey.walk'),
              from: getName(from),
              to: getName(to),
            })}
            style={[styles.leg, index === legIndex && styles.selectedLeg]}
            onPress={() => onLegSelect(index)}
          >
            {ride ? (
              <LineBadge line={ride.line} label={ride.tripName} />
            ) : (
              <Icon
                icon={Footprints}
                size={sizes.iconMedium}
                color="textMuted"
              />
            )}
          </Touchable>
        ))}
      </ChipRow>
      {legs.some(({ ride }) => !ride) && (
        <Text variant="detail" color="textMuted">
          {t('journey.walkEstimate')}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  leg: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedLeg: { borderColor: colors.text },
}));

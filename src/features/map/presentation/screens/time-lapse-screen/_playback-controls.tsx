import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  IconButton,
  SegmentedControl,
  Skeleton,
  Text,
} from '@/core/components';
import { createThemedStyles, sizes, spacing } from '@/core/theme';
import { formatClockTime } from '@/core/time/berlin-time';

import {
  countRunningVehicles,
  PLAYBACK_SPEEDS,
} from '../../../domain/playback';
import type { Vehicle } from '../../../domain/vehicle';
import type { PlaybackStore } from './_playback-store';
import { Scrubber } from './_scrubber';
import { usePlayback } from './_use-playback';

const HISTOGRAM_BAR_COUNT = 48;
const SPEED_OPTIONS = PLAYBACK_SPEEDS.map((value) => ({
  value,
  label: `×${value}`,
}));

interface Props {
  readonly store: PlaybackStore;
  readonly vehicles: readonly Vehicle[];
  readonly startTime: number;
  readonly isLoading: boolean;
}

/** The clock, the scrubber, the play button and the speed. */
export function PlaybackControls({
  store,
  vehicles,
  startTime,
  isLoading,
}: Props): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { resume, pause, seek, changeSpeed } = store.getState();
  const {
    playback: { durationMs, speed },
    isPlaying,
    positionMs,
  } = usePlayback(store);
  const clockTime = formatClockTime(startTime + positionMs);
  const action = isPlaying
    ? 'pause'
    : positionMs < durationMs
      ? 'play'
      : 'replay';
  const vehicleCounts = useMemo(
    () =>
      Array.from({ length: HISTOGRAM_BAR_COUNT }, (_, index) =>
        countRunningVehicles(
          vehicles,
          startTime + (durationMs * (index + 0.5)) / HISTOGRAM_BAR_COUNT
        )
      ),
    [vehicles, startTime, durationMs]
  );

  return (
    <View style={styles.controls}>
      <View style={styles.clockRow}>
        <Text testID="time-lapse-clock" variant="screenTitle" tabular>
          {clockTime}
        </Text>
        {isLoading && <Skeleton width={120} />}
        {vehicles.length > 0 && (
          <Text variant="detail" color="textMuted" tabular>
            {t('timeLapse.vehicles', {
              count: countRunningVehicles(vehicles, startTime + positionMs),
            })}
          </Text>
        )}
      </View>
      <Scrubber
        fraction={positionMs / durationMs}
        valueText={clockTime}
        histogram={vehicleCounts}
        onSeek={seek}
      />
      <View style={styles.buttonRow}>
        <IconButton
          icon={{ pause: Pause, play: Play, replay: RotateCcw }[action]}
          label={t(`timeLapse.${action}`)}
          color="onAccent"
          fill={action === 'replay' ? undefined : 'onAccent'}
          disabled={vehicles.length === 0}
          style={styles.playButton}
          onPress={isPlaying ? pause : resume}
        />
        <View style={styles.speeds}>
          <SegmentedControl
            options={SPEED_OPTIONS}
            value={speed}
            onChange={changeSpeed}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { gap: spacing.xs },
  clockRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  buttonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  playButton: {
    width: sizes.control,
    height: sizes.control,
    backgroundColor: colors.accent,
  },
  speeds: { flex: 1 },
}));

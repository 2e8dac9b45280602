import { memo, type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useColors,
} from '@/core/theme';

import { PLAYBACK_TICK_MS } from './_use-playback';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 18;
const THUMB_WIDTH = 6;
const ACCESSIBILITY_STEP = 1 / 12;

interface BarsProps {
  readonly values: readonly number[];
  readonly width: number;
  readonly color: string;
}

const Bars = memo(function Bars({
  values,
  width,
  color,
}: BarsProps): ReactElement {
  const styles = useStyles();
  const maxValue = Math.max(...values, 1);
  return (
    <View style={[styles.bars, { width }]}>
      {values.map((value, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(
                (value / maxValue) * MAX_BAR_HEIGHT,
                MIN_BAR_HEIGHT
              ),
              backgroundColor: color,
            },
          ]}
        />
      ))}
    </View>
  );
});

interface Props {
  /** The position, from 0 to 1. */
  readonly fraction: number;
  readonly valueText: string;
  /** The heights of the track's bars, in any unit. */
  readonly histogram: readonly number[];
  readonly onSeek: (fraction: number) => void;
}

/** A slider whose track shows how many vehicles run at each time. */
export function Scrubber({
  fraction,
  valueText,
  histogram,
  onSeek,
}: Props): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const progress = useSharedValue(fraction);
  const playedStyle = useAnimatedStyle(() => ({
    width: progress.get() * width,
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * (width - THUMB_WIDTH) }],
  }));
  const seekToTouch = ({ x }: { x: number }): void =>
    onSeek(x / Math.max(width, 1));
  const gesture = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: seekToTouch,
    onUpdate: seekToTouch,
  });

  useEffect(() => {
    progress.set(
      withTiming(fraction, {
        duration: PLAYBACK_TICK_MS,
        easing: Easing.linear,
      })
    );
  }, [fraction, progress]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('timeLapse.position')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(
            fraction +
              (nativeEvent.actionName === 'increment' ? 1 : -1) *
                ACCESSIBILITY_STEP
          )
        }
        style={styles.track}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View style={StyleSheet.absoluteFill}>
          <Bars values={histogram} width={width} color={colors.outline} />
        </View>
        <Animated.View style={[styles.played, playedStyle]}>
          <Bars values={histogram} width={width} color={colors.accent} />
        </Animated.View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: sizes.touchTarget, justifyContent: 'center' },
  bars: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs + 1,
  },
  bar: { flex: 1, borderRadius: radii.full },
  played: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
  thumb: {
    width: THUMB_WIDTH,
    height: 32,
    borderRadius: radii.full,
    backgroundColor: colors.text,
  },
}));

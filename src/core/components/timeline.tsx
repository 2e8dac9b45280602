import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import {
  opacities,
  radii,
  ROW_FONT_SCALE_LIMIT,
  spacing,
  useColors,
  useFontScale,
} from '@/core/theme';
import { formatClockTime } from '@/core/time/berlin-time';
import { getDelayMinutes } from '@/core/transit/countdown';

import { DelayText } from './countdown';
import { Icon } from './icon';
import { Pill } from './pill';
import { SplitRow } from './split-row';
import { Text } from './text';
import { Touchable } from './touchable';

const TIME_COLUMN_WIDTH = 48;
const DOT_DIAMETER = 16;
const RAIL_WIDTH = 6;
const ROW_PADDING = 11;
const DOT_CENTER = ROW_PADDING + 11;
const DOTTED_RAIL_PITCH = DOT_CENTER / 3;

function useTimeColumnWidth(): number {
  return TIME_COLUMN_WIDTH * useFontScale(ROW_FONT_SCALE_LIMIT);
}

interface PlatformProps {
  readonly platform: string | null;
  readonly plannedPlatform?: string | null;
  /** German and Spanish have their own word for a railway platform. */
  readonly isRail?: boolean;
}

/** Shows the platform, and after a change the planned one struck through. */
function PlatformPill({
  platform,
  plannedPlatform,
  isRail,
}: PlatformProps): ReactElement | null {
  const { t } = useTranslation();
  if (!platform) return null;
  const isChanged = Boolean(plannedPlatform) && plannedPlatform !== platform;
  const label = t(
    isRail ? 'transit.railPlatformShort' : 'transit.platformShort',
    { platform }
  );
  return (
    <View style={styles.platform}>
      {isChanged && (
        <Text variant="detail" color="textMuted" strikethrough>
          {plannedPlatform}
        </Text>
      )}
      <Pill label={label} tone={isChanged ? 'warning' : 'neutral'} />
    </View>
  );
}

interface RailProps {
  readonly color: string | undefined;
  readonly position: 'first' | 'middle' | 'last';
  /** Marks a walk. */
  readonly isDotted?: boolean;
}

function Rail({ color, position, isDotted }: RailProps): ReactElement {
  const style = [styles.rail, styles[position]];
  if (!isDotted) return <View style={[style, { backgroundColor: color }]} />;
  return (
    <View style={style}>
      <Svg width={RAIL_WIDTH} height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1={RAIL_WIDTH / 2}
          x2={RAIL_WIDTH / 2}
          y1={DOTTED_RAIL_PITCH / 2}
          y2="100%"
          stroke={color}
          strokeWidth={RAIL_WIDTH - 2}
          strokeLinecap="round"
          strokeDasharray={[0.01, DOTTED_RAIL_PITCH]}
        />
      </Svg>
    </View>
  );
}

interface TimelineStopProps extends PlatformProps, RailProps {
  readonly name: string;
  readonly subtitle?: string;
  readonly plannedTime: string;
  readonly delaySec: number | null;
  /** The line's colour. */
  readonly color: string;
  readonly isPast?: boolean;
  readonly isCancelled?: boolean;
  readonly isEmphasized?: boolean;
  readonly onPress?: () => void;
  /** Shown under the name. */
  readonly children?: ReactNode;
}

/** One stop of a timeline: time and delay, a dot on the rail, name and platform. */
export function TimelineStop(props: TimelineStopProps): ReactElement {
  const {
    name,
    subtitle,
    plannedTime,
    delaySec,
    color,
    position,
    isPast,
    isCancelled,
    isEmphasized,
    onPress,
  } = props;
  const { t } = useTranslation();
  const { surface } = useColors();
  const textProps = {
    weight: isEmphasized ? 'bold' : 'medium',
    color: isPast || isCancelled ? 'textMuted' : 'text',
    strikethrough: isCancelled,
    maxFontSizeMultiplier: ROW_FONT_SCALE_LIMIT,
  } as const;
  const delayMinutes = getDelayMinutes(delaySec);
  const spokenParts = [
    name,
    subtitle,
    t('countdown.spokenTime', { time: formatClockTime(plannedTime) }),
    delayMinutes && t('transit.late', { count: delayMinutes }),
    props.platform &&
      t(props.isRail ? 'transit.railPlatform' : 'transit.platform', {
        platform: props.platform,
      }),
    isCancelled && t('transit.cancelled'),
  ];
  const Row = onPress ? Touchable : View;

  return (
    <Row
      accessible
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.padded, { width: useTimeColumnWidth() }]}>
        <Text {...textProps} tabular numberOfLines={1} style={styles.time}>
          {formatClockTime(plannedTime)}
        </Text>
        {!isCancelled && <DelayText delaySec={delaySec} />}
      </View>
      <View style={[styles.railColumn, isPast && styles.past]}>
        <Rail color={color} position={position} isDotted={props.isDotted} />
        <View
          style={[
            styles.dot,
            {
              borderColor: color,
              backgroundColor: isEmphasized ? color : surface,
            },
          ]}
        />
      </View>
      <View style={[styles.content, styles.nameColumn, styles.padded]}>
        <SplitRow
          alignsToStart
          trailing={
            isCancelled ? (
              <Pill label={t('transit.cancelled')} tone="danger" />
            ) : (
              <PlatformPill {...props} />
            )
          }
        >
          <Text {...textProps}>{name}</Text>
          {subtitle ? (
            <Text variant="detail" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
          {props.children}
        </SplitRow>
      </View>
    </Row>
  );
}

interface TimelineSegmentProps extends Pick<RailProps, 'isDotted'> {
  /** The rail's colour. Without it there is no rail, as at a transfer. */
  readonly color?: string;
  /** Drawn in the rail's column. */
  readonly icon?: LucideIcon;
  readonly children: ReactNode;
}

/** Content between two stops, aligned with their names. */
export function TimelineSegment({
  color,
  isDotted,
  icon,
  children,
}: TimelineSegmentProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={{ width: useTimeColumnWidth() }} />
      <View style={styles.railColumn}>
        <Rail color={color} position="middle" isDotted={isDotted} />
        {icon && <Icon icon={icon} size={DOT_DIAMETER} color="textMuted" />}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm + spacing.xxs },
  padded: { paddingVertical: ROW_PADDING },
  time: { fontSize: 15 },
  railColumn: { width: DOT_DIAMETER, alignItems: 'center' },
  past: { opacity: opacities.disabled },
  rail: { position: 'absolute', width: RAIL_WIDTH },
  first: { top: DOT_CENTER, bottom: 0 },
  middle: { top: 0, bottom: 0 },
  last: { top: 0, height: DOT_CENTER },
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    marginTop: DOT_CENTER - DOT_DIAMETER / 2,
    borderWidth: 4,
    borderRadius: radii.full,
  },
  content: { flex: 1 },
  nameColumn: { flexDirection: 'row' },
  platform: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

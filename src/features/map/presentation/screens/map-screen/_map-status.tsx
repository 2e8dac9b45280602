import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ServerState } from '@/core/api/use-server-query';
import { BlurredSurface, Icon, Text } from '@/core/components';
import { radii, sizes, spacing, useColors } from '@/core/theme';

import { DELAY_COLORS } from '../../../domain/appearance';
import { useMapAppearance } from '../../hooks/use-map-appearance';
import type { MapLayout } from './_use-map-layout';

/** Google's terms require its logo, at the bottom left, to stay visible. */
const LOGO_WIDTH = 76;
const DELAY_CLASSES = ['onTime', 'late', 'veryLate', 'unknown'] as const;

function DelayLegend(): ReactElement {
  const { t } = useTranslation('map');
  return (
    <BlurredSurface
      radius={radii.input}
      style={[styles.surface, styles.legend]}
    >
      {DELAY_CLASSES.map((delayClass) => (
        <View key={delayClass} style={styles.row}>
          <View
            style={[
              styles.swatch,
              { backgroundColor: DELAY_COLORS[delayClass] },
            ]}
          />
          <Text variant="pill">{t(`delayLegend.${delayClass}`)}</Text>
        </View>
      ))}
    </BlurredSurface>
  );
}

interface Props {
  readonly layout: MapLayout;
  readonly status: ServerState<unknown>['status'];
  readonly vehicleCount: number;
}

/** Says that positions are estimates, or why there are none. */
export function MapStatus({
  layout: { controlInsets },
  status,
  vehicleCount,
}: Props): ReactElement {
  const { t } = useTranslation('map');
  const colors = useColors();
  const { mapColors } = useMapAppearance();
  const isLoading = status === 'loading';
  const isEmpty = status === 'ready' && vehicleCount === 0;
  const { left, right, bottom } = controlInsets;

  return (
    <View
      style={[styles.container, { left: left + LOGO_WIDTH, right, bottom }]}
    >
      {mapColors === 'delay' && <DelayLegend />}
      <BlurredSurface
        role="status"
        radius={radii.input}
        style={[styles.surface, styles.row]}
      >
        {isLoading ? (
          <ActivityIndicator color={colors.textMuted} style={styles.spinner} />
        ) : (
          <Icon icon={Info} size={sizes.iconSmall} color="textMuted" />
        )}
        <Text variant="pill" color="textMuted" style={styles.label}>
          {t(
            isLoading
              ? 'status.loading'
              : isEmpty
                ? 'status.empty'
                : 'status.estimated'
          )}
        </Text>
      </BlurredSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  surface: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm - spacing.xxs,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm - spacing.xxs,
  },
  legend: { gap: spacing.xs, paddingVertical: spacing.sm },
  swatch: { width: 10, height: 10, borderRadius: radii.full },
  spinner: {
    width: sizes.iconSmall,
    height: sizes.iconSmall,
    transform: [{ scale: 0.7 }],
  },
  label: { flexShrink: 1 },
});

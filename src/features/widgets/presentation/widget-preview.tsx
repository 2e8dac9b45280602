import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton, Text } from '@/core/components';
import { createThemedStyles, radii, shadows, spacing } from '@/core/theme';

import {
  WIDGET_BADGE_SIZE,
  WIDGET_ROW_COUNT,
  type WidgetContent,
  type WidgetRow,
} from './widget-content';

// A widget has a fixed size, so its text does not follow the font scale.
const FIXED_TEXT = {
  allowFontScaling: false,
  maxFontSizeMultiplier: 1,
  numberOfLines: 1,
} as const;

function WidgetPreviewRow({ row }: { readonly row: WidgetRow }): ReactElement {
  const styles = useStyles();
  return (
    <View testID="widget-row" style={styles.row}>
      <View
        style={[
          styles.badge,
          { backgroundColor: row.badgeColor, borderRadius: row.badgeRadius },
        ]}
      >
        <Text
          {...FIXED_TEXT}
          variant="pill"
          weight="bold"
          style={{ color: row.badgeTextColor }}
        >
          {row.lineName}
        </Text>
      </View>
      <Text
        {...FIXED_TEXT}
        variant="label"
        weight="regular"
        style={styles.fill}
      >
        {row.headsign}
      </Text>
      <Text
        {...FIXED_TEXT}
        variant="label"
        weight="bold"
        color={row.timeColor}
        tabular
      >
        {row.time}
      </Text>
    </View>
  );
}

interface Props {
  readonly content: WidgetContent;
  readonly isLoading: boolean;
}

/** Draws `content` as the medium widget does, on a stand-in for the wallpaper. */
export function WidgetPreview({ content, isLoading }: Props): ReactElement {
  const { t } = useTranslation('widgets');
  const styles = useStyles();
  return (
    <View
      role="figure"
      aria-label={t('preview')}
      aria-busy={isLoading}
      style={styles.wallpaper}
    >
      <View style={[styles.ring, styles.topRing]} />
      <View style={[styles.ring, styles.bottomRing]} />
      <View testID="widget-preview" style={styles.widget}>
        <View style={styles.row}>
          <Text
            {...FIXED_TEXT}
            variant="label"
            weight="bold"
            style={styles.fill}
          >
            {content.title}
          </Text>
          <Text
            {...FIXED_TEXT}
            variant="pill"
            weight="regular"
            color="textMuted"
          >
            {content.status}
          </Text>
        </View>
        {isLoading
          ? Array.from({ length: WIDGET_ROW_COUNT }, (_, index) => (
              <Skeleton key={index} height={WIDGET_BADGE_SIZE.height} />
            ))
          : content.rows.map((row, index) => (
              <WidgetPreviewRow key={index} row={row} />
            ))}
        {!isLoading && content.message !== '' && (
          <View style={styles.message}>
            <Text {...FIXED_TEXT} variant="label" color="textMuted" centered>
              {content.message}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wallpaper: {
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.accent,
  },
  ring: {
    position: 'absolute',
    width: 280,
    height: 280,
    borderRadius: radii.full,
    borderWidth: spacing.xxl,
  },
  topRing: {
    top: -170,
    left: -90,
    borderColor: colors.accentSoft,
    opacity: 0.25,
  },
  bottomRing: { bottom: -190, right: -80, borderColor: colors.highlight },
  widget: {
    width: '100%',
    maxWidth: 338,
    height: 158,
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md + spacing.xxs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  badge: {
    ...WIDGET_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fill: { flex: 1 },
  message: { flex: 1, justifyContent: 'center' },
}));

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon, Text } from '@/core/components';
import { useLanguage } from '@/core/i18n/use-language';
import { sizes, spacing, useColors } from '@/core/theme';
import { formatClockTime } from '@/core/time/berlin-time';
import { formatDay } from '@/core/time/format-day';
import { useNowSelector } from '@/core/time/use-now';
import type { Favourite } from '@/features/favourites';

import { formatSize } from '../../domain/format-size';
import { hasPackExpired } from '../../domain/pack';
import { useOfflineStore } from '../use-offline';

const STATUS_ICONS = {
  valid: { icon: CircleCheck, color: 'accent' },
  missing: { icon: CircleDashed, color: 'textMuted' },
  problem: { icon: CircleAlert, color: 'warning' },
} as const;

export function OfflinePackRow({
  favourite,
}: {
  readonly favourite: Favourite;
}): ReactElement {
  const { t } = useTranslation('offline');
  const language = useLanguage();
  const colors = useColors();
  const { packs, failures, progress } = useStore(useOfflineStore());
  const pack = packs[favourite.stopId];
  const isDownloading = progress?.stopId === favourite.stopId;
  const failure = isDownloading ? undefined : failures[favourite.stopId];
  const isExpired = useNowSelector(
    (now) => pack !== undefined && hasPackExpired(pack, now)
  );

  const storedStatus = pack ? 'valid' : 'missing';
  const status = failure || isExpired ? 'problem' : storedStatus;
  const validity =
    pack &&
    (isExpired
      ? t('pack.expired')
      : t('pack.validUntil', { day: formatDay(pack.validTo, language) }));

  return (
    <View accessible testID="offline-pack" style={styles.row}>
      {isDownloading ? (
        <ActivityIndicator color={colors.accent} style={styles.spinner} />
      ) : (
        <Icon {...STATUS_ICONS[status]} />
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong">
          {favourite.name}
          <Text
            variant="detail"
            color="textMuted"
          >{`  ${favourite.town}`}</Text>
        </Text>
        <Text variant="detail" color={isExpired ? 'warning' : 'textMuted'}>
          {validity ?? t('pack.missing')}
        </Text>
        {pack && (
          <Text variant="detail" color="textMuted">
            {t('pack.updated', {
              day: formatDay(pack.downloadedAt, language, 'weekday'),
              time: formatClockTime(pack.downloadedAt),
            })}
          </Text>
        )}
        {failure && (
          <Text
            testID="offline-failure"
            variant="detail"
            weight="semibold"
            color="warning"
          >
            {t(`failures.${failure}`)}
          </Text>
        )}
      </View>
      {pack && (
        <Text variant="detail" color="textMuted" tabular>
          {formatSize(pack.sizeBytes, language)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  spinner: { width: sizes.icon },
  texts: { flex: 1 },
});

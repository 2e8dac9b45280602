import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Card, IconDisc, Text } from '@/core/components';
import { useLanguage } from '@/core/i18n/use-language';
import { createThemedStyles, radii, spacing } from '@/core/theme';
import { useNow } from '@/core/time/use-now';

import { formatSize } from '../../domain/format-size';
import { hasPackExpired } from '../../domain/pack';
import { useOfflineStore } from '../use-offline';

const APPEARANCES = {
  downloading: { icon: CloudDownload, tone: 'accent' },
  ready: { icon: CloudCheck, tone: 'accent' },
  incomplete: { icon: CloudAlert, tone: 'warning' },
} as const;

export function OfflineSummary({
  stopIds,
}: {
  readonly stopIds: readonly string[];
}): ReactElement {
  const { t } = useTranslation('offline');
  const styles = useStyles();
  const language = useLanguage();
  const now = useNow();
  const { packs, progress } = useStore(useOfflineStore());

  const validPacks = stopIds
    .flatMap((stopId) => packs[stopId] ?? [])
    .filter((pack) => !hasPackExpired(pack, now));
  const sizeBytes = validPacks.reduce((sum, pack) => sum + pack.sizeBytes, 0);
  const idleStatus =
    validPacks.length === stopIds.length ? 'ready' : 'incomplete';
  const status = progress ? 'downloading' : idleStatus;
  const doneCount = progress?.doneCount ?? validPacks.length;
  const totalCount = progress?.totalCount ?? stopIds.length;

  return (
    <Card testID={`offline-${status}`} style={styles.card}>
      <View accessible aria-live="polite" style={styles.row}>
        <IconDisc {...APPEARANCES[status]} diameter={48} />
        <View style={styles.texts}>
          <Text variant="cardTitle">{t(`summary.${status}`)}</Text>
          <Text variant="paragraph" color="textMuted">
            {status === 'ready'
              ? `${t('summary.stops', { count: totalCount })} · ${formatSize(sizeBytes, language)}`
              : t('summary.progress', { done: doneCount, total: totalCount })}
          </Text>
        </View>
      </View>
      <View
        role="progressbar"
        aria-label={t('title')}
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={doneCount}
        style={styles.track}
      >
        <View
          style={[styles.fill, { width: `${(100 * doneCount) / totalCount}%` }]}
        />
      </View>
      <Text variant="detail" color="textMuted">
        {t('intro')}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  track: {
    height: 6,
    borderRadius: radii.full,
    backgroundColor: colors.inputBackground,
  },
  fill: {
    height: '100%',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
}));

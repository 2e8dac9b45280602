import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UsersRound from 'lucide-react-native/icons/users-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, Card, ConfirmDialog, IconDisc, Text } from '@/core/components';
import { spacing, type Tone } from '@/core/theme';
import { formatClockTime } from '@/core/time/berlin-time';
import { useFavourites } from '@/features/favourites';

import type { SyncProgress } from '../../../data/sync-store';
import { useDescribeFailure } from '../../account-failure-banner';
import { useAccountServices } from '../../use-account';

const APPEARANCES = {
  synced: { icon: CloudCheck, tone: 'accent' },
  syncing: { icon: RefreshCw, tone: 'accent' },
  offline: { icon: WifiOff, tone: 'neutral' },
  failed: { icon: CloudAlert, tone: 'danger' },
  plusRequired: { icon: CirclePause, tone: 'warning' },
  otherAccount: { icon: UsersRound, tone: 'warning' },
} as const satisfies Record<
  SyncProgress['status'],
  { icon: LucideIcon; tone: Tone }
>;

export function AccountSyncCard(): ReactElement {
  const { t } = useTranslation('account');
  const { progress, syncNow } = useStore(useAccountServices().syncStore);
  const favouriteCount = useFavourites().length;
  const describeFailure = useDescribeFailure();
  const { status } = progress;

  function describeProgress(): string {
    switch (progress.status) {
      case 'failed':
        return describeFailure(progress.failure);
      case 'synced':
        return t('sync.synced.detail', {
          count: favouriteCount,
          time: formatClockTime(progress.syncedAt),
        });
      default:
        return t(`sync.${progress.status}.detail`);
    }
  }

  function renderActions(): ReactElement {
    if (status === 'otherAccount') return <AccountTakeoverActions />;
    if (status === 'plusRequired')
      return (
        <Button
          compact
          label={t('sync.renewPlus')}
          onPress={() => router.push('/plus')}
        />
      );
    return (
      <Button
        compact
        variant="secondary"
        label={t(status === 'failed' ? 'retry' : 'sync.syncNow')}
        loading={status === 'syncing'}
        disabled={status === 'offline'}
        onPress={syncNow}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <View accessible aria-live="polite" style={styles.status}>
        <IconDisc {...APPEARANCES[status]} />
        <View style={styles.texts}>
          <Text variant="cardTitle">{t(`sync.${status}.title`)}</Text>
          <Text variant="detail" color="textMuted">
            {describeProgress()}
          </Text>
        </View>
      </View>
      {renderActions()}
    </Card>
  );
}

function AccountTakeoverActions(): ReactElement {
  const { t } = useTranslation('account');
  const { confirmTakeover } = useAccountServices().syncStore.getState();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <View style={styles.actions}>
      <Button
        compact
        label={t('takeover.merge')}
        onPress={() => confirmTakeover('merge')}
      />
      <Button
        compact
        variant="neutral"
        label={t('takeover.replace')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        isOpen={isConfirming}
        title={t('takeover.replaceTitle')}
        message={t('takeover.replaceMessage')}
        confirmLabel={t('takeover.replaceConfirm')}
        onConfirm={() => confirmTakeover('replace')}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  actions: { gap: spacing.sm },
});

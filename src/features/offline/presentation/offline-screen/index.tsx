import { router } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import {
  Banner,
  Button,
  Card,
  EmptyState,
  Header,
  ListCard,
  Screen,
  Section,
  Text,
} from '@/core/components';
import { useIsOnline } from '@/core/device/device-status';
import { spacing } from '@/core/theme';
import { useFavourites } from '@/features/favourites';

import { useOfflineStore } from '../use-offline';
import { OfflinePackRow } from './_offline-pack-row';
import { OfflineSummary } from './_offline-summary';

export function OfflineScreen(): ReactElement {
  const { t } = useTranslation(['offline', 'common']);
  const store = useOfflineStore();
  const isDownloading = useStore(store, (state) => state.progress !== null);
  const isOnline = useIsOnline();
  const favourites = useFavourites();
  const stopIds = favourites.map((favourite) => favourite.stopId);
  const header = <Header navigation="back" title={t('title')} />;
  const downloadAll = (): Promise<void> =>
    store.getState().updatePacks(stopIds, { force: true });

  if (favourites.length === 0) {
    return (
      <Screen header={header}>
        <Card testID="offline-empty">
          <EmptyState
            icon={Star}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => router.dismissTo('/'),
            }}
          />
        </Card>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      onRefresh={downloadAll}
      footer={
        <Button
          label={t('update')}
          loading={isDownloading}
          disabled={!isOnline}
          onPress={() => void downloadAll()}
        />
      }
    >
      {!isOnline && (
        <Banner
          icon={WifiOff}
          title={t('common:states.offline')}
          message={t('offlineHint')}
        />
      )}
      <OfflineSummary stopIds={stopIds} />
      <Section title={t('stops')}>
        <ListCard>
          {favourites.map((favourite) => (
            <OfflinePackRow key={favourite.stopId} favourite={favourite} />
          ))}
        </ListCard>
      </Section>
      <Text variant="detail" color="textMuted" style={styles.note}>
        {t('note')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { paddingHorizontal: spacing.xs } });

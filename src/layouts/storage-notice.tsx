import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Banner } from '@/core/components';
import { useCoreServices } from '@/core/services/core-services';
import { radii, shadows, sizes, spacing } from '@/core/theme';

/** Floats above every screen after stored data could not be read or written. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { problemStore } = useCoreServices().storage;
  const { problem } = useStore(problemStore);
  if (!problem) return null;

  return (
    <View
      testID="storage-notice"
      style={[styles.container, { top: top + spacing.sm }]}
    >
      <View style={styles.notice}>
        <Banner
          icon={TriangleAlert}
          tone="warning"
          title={t(`storage.${problem}`)}
          message={t(`storage.${problem}Hint`)}
          action={{
            label: t('actions.close'),
            onPress: () => problemStore.setState({ problem: null }),
          }}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
  },
  notice: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    borderRadius: radii.input,
    boxShadow: shadows.floating,
  },
});

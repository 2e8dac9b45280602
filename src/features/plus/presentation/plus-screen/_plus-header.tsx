import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, ScreenTitle } from '@/core/components';
import { navigateBack } from '@/core/navigation/navigate-back';
import { spacing } from '@/core/theme';

import { PlusLogo } from '../plus-mark';

export function PlusHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={[styles.row, styles.title]}>
        <ScreenTitle>Bimmel</ScreenTitle>
        <PlusLogo size="title" />
      </View>
      <IconButton icon={X} label={t('actions.close')} onPress={navigateBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});

import CloudDownload from 'lucide-react-native/icons/cloud-download';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Monitor from 'lucide-react-native/icons/monitor';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconDisc, Text } from '@/core/components';
import { spacing } from '@/core/theme';

const BENEFITS = [
  { id: 'widgets', icon: LayoutGrid },
  { id: 'board', icon: Monitor },
  { id: 'offline', icon: CloudDownload },
  { id: 'styles', icon: Palette },
  { id: 'noAds', icon: EyeOff },
] as const;

export function PlusBenefits(): ReactElement {
  const { t } = useTranslation('plus');
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ id, icon }) => (
        <View key={id} accessible style={styles.benefit}>
          <IconDisc icon={icon} />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{t(`benefits.${id}.title`)}</Text>
            <Text variant="detail" color="textMuted">
              {t(`benefits.${id}.detail`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, marginBottom: spacing.xs },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});

import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Header,
  ListCard,
  ListRow,
  Screen,
  Section,
  Text,
} from '@/core/components';
import { useCoreServices } from '@/core/services/core-services';
import { sizes, spacing, useWideLayout } from '@/core/theme';

import { MorePlus } from './_more-plus';
import { MorePreferences } from './_more-preferences';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { appVersion } = useCoreServices();
  const isWide = useWideLayout();

  return (
    <Screen
      header={<Header title={t('common:tabs.more')} />}
      maxWidth={isWide ? sizes.wideContentMaxWidth : undefined}
    >
      <View style={[styles.sections, isWide && styles.columns]}>
        <View style={isWide && styles.column}>
          <MorePreferences />
        </View>
        <View style={[styles.sections, isWide && styles.column]}>
          <MorePlus />
          <Section title={t('about')}>
            <ListCard>
              <ListRow
                icon={FileText}
                tone="neutral"
                title={t('licences')}
                onPress={() => router.push('/licences')}
              />
            </ListCard>
            <Text variant="detail" color="textMuted" style={styles.note}>
              {t('independence')}
            </Text>
            <Text variant="detail" color="textMuted" style={styles.note}>
              {t('version', { version: appVersion })}
            </Text>
          </Section>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  note: { paddingHorizontal: spacing.xs },
});

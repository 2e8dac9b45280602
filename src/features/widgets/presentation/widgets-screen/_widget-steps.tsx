import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Card, Section, Text } from '@/core/components';
import { createThemedStyles, radii, sizes, spacing } from '@/core/theme';

const STEPS =
  Platform.OS === 'android'
    ? (['hold', 'addAndroid', 'stopAndroid'] as const)
    : (['hold', 'addIos', 'stopIos'] as const);

export function WidgetSteps(): ReactElement {
  const { t } = useTranslation('widgets');
  const styles = useStyles();
  return (
    <Section title={t('howTo')}>
      <Card style={styles.card}>
        {STEPS.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={styles.number}>
              <Text variant="label" color="accent" maxFontSizeMultiplier={1}>
                {index + 1}
              </Text>
            </View>
            <Text variant="paragraph" style={styles.text}>
              {t(`steps.${step}`)}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  step: { flexDirection: 'row', gap: spacing.md },
  number: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accentSoft,
  },
  text: { flex: 1, paddingTop: spacing.xxs },
}));

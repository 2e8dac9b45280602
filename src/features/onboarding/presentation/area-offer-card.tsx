import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Text } from '@/core/components';
import { spacing } from '@/core/theme';
import { AreaSketch } from '@/features/settings';

import type { AreaOffer } from './use-area-offer';

export function AreaOfferCard({
  offer,
}: {
  readonly offer: AreaOffer;
}): ReactElement {
  const { t } = useTranslation(['onboarding', 'settings', 'common']);
  return (
    <Card testID="area-offer" role="alert" style={styles.card}>
      <View style={styles.row}>
        <AreaSketch areaId={offer.areaId} selected />
        <View style={styles.texts}>
          <Text variant="cardTitle">{t('areaOffer.title')}</Text>
          <Text variant="detail" color="textMuted">
            {t('areaOffer.message', {
              area: t(`settings:areas.${offer.areaId}.name`),
            })}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('common:actions.notNow')}
          variant="neutral"
          compact
          onPress={offer.dismiss}
          style={styles.button}
        />
        <Button
          label={t('areaOffer.accept')}
          compact
          onPress={offer.accept}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});

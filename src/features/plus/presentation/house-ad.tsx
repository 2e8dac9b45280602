import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/core/components';
import { sizes, spacing } from '@/core/theme';

import type { BillingService } from '../domain/billing';
import type { AdSlot } from './ad-slot';
import { PlusLogo } from './plus-mark';
import { openPlusScreen } from './use-plus';

function HouseAd(): ReactElement {
  const { t } = useTranslation('plus');
  return (
    <Touchable onPress={openPlusScreen} style={styles.ad}>
      <View style={styles.texts}>
        <View style={styles.title}>
          <Text variant="cardTitle">Bimmel</Text>
          <PlusLogo />
        </View>
        <Text variant="detail" color="textMuted">
          {t('ad.house')}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={sizes.iconMedium} color="textMuted" />
    </Touchable>
  );
}

/** Advertises Plus while the store offers it. */
export function createHouseAdSlot(billing: BillingService): AdSlot {
  return {
    async loadAd() {
      const plans = await billing.getPlans();
      return plans.map(() => HouseAd).mapErr(() => 'no_ad' as const);
    },
  };
}

const styles = StyleSheet.create({
  ad: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});

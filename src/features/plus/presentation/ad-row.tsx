import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Text } from '@/core/components';
import { spacing } from '@/core/theme';

import { usePlusServices } from './plus-services';
import { useHasPlus } from './use-plus';

function AdCard(): ReactElement | null {
  const { t } = useTranslation('plus');
  const { adSlot } = usePlusServices();
  const [ad, setAd] = useState<{ readonly Content: ComponentType }>();

  useEffect(() => {
    void adSlot
      .loadAd()
      .then((result) => result.map((Content) => setAd({ Content })));
  }, [adSlot]);

  if (!ad) return null;
  return (
    <Card testID="ad-row" style={styles.card}>
      <Text variant="detail" color="textMuted">
        {t('ad.label')}
      </Text>
      <ad.Content />
    </Card>
  );
}

/** The last row of a list. Takes no space with Plus, while loading or after a failure. */
export function AdRow(): ReactElement | null {
  return useHasPlus() ? null : <AdCard />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.md },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton } from '@/core/components';
import { spacing } from '@/core/theme';

import { JOURNEY_BAR_HEIGHT } from './journey-bar';

const CARD_COUNT = 4;

export function JourneySkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={styles.stack}
    >
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.stack}>
          <View style={styles.times}>
            <Skeleton width={140} height={20} />
            <Skeleton width={52} height={20} />
          </View>
          <Skeleton height={JOURNEY_BAR_HEIGHT} />
          <Skeleton width="46%" height={10} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});

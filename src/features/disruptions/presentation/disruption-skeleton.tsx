import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton } from '@/core/components';
import { spacing } from '@/core/theme';

export function DisruptionSkeleton({
  cardCount,
}: {
  readonly cardCount: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={styles.stack}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.stack}>
          <View style={styles.header}>
            <Skeleton width={80} height={24} />
            <Skeleton width={46} height={28} />
          </View>
          <Skeleton width="82%" />
          <Skeleton width="34%" height={10} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
});

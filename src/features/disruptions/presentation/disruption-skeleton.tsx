import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonCards } from '@/core/components';

export function DisruptionSkeleton({
  cardCount,
}: {
  readonly cardCount: number;
}): ReactElement {
  return (
    <SkeletonCards cardCount={cardCount}>
      <View style={styles.header}>
        <Skeleton width={80} height={24} />
        <Skeleton width={46} height={28} />
      </View>
      <Skeleton width="82%" />
      <Skeleton width="34%" height={10} />
    </SkeletonCards>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonCards } from '@/core/components';

import { JOURNEY_BAR_HEIGHT } from './journey-bar';

const CARD_COUNT = 4;

export function JourneySkeleton(): ReactElement {
  return (
    <SkeletonCards cardCount={CARD_COUNT}>
      <View style={styles.times}>
        <Skeleton width={140} height={20} />
        <Skeleton width={52} height={20} />
      </View>
      <Skeleton height={JOURNEY_BAR_HEIGHT} />
      <Skeleton width="46%" height={10} />
    </SkeletonCards>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});

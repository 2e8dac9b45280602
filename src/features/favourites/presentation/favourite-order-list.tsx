import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { IconButton, ListCard, ListRow } from '@/core/components';
import { useCoreServices } from '@/core/services/core-services';
import { durations, spacing } from '@/core/theme';

import { useFavouriteActions, useFavourites } from './use-favourites';

/** The favourites with buttons that move each one up or down. */
export function FavouriteOrderList(): ReactElement[] {
  const { t } = useTranslation('stops');
  const { playHapticFeedback } = useCoreServices();
  const { moveFavourite } = useFavouriteActions();
  const favourites = useFavourites();

  function moveTo(stopId: string, targetIndex: number): void {
    playHapticFeedback();
    moveFavourite(stopId, targetIndex);
  }

  return favourites.map(({ stopId, name, town }, index) => (
    <Animated.View
      key={stopId}
      layout={LinearTransition.duration(durations.medium)}
    >
      <ListCard>
        <ListRow
          title={name}
          subtitle={town}
          trailing={
            <View style={styles.buttons}>
              <IconButton
                icon={ArrowUp}
                label={t('favourites.moveUp', { name })}
                variant="filled"
                disabled={index === 0}
                onPress={() => moveTo(stopId, index - 1)}
              />
              <IconButton
                icon={ArrowDown}
                label={t('favourites.moveDown', { name })}
                variant="filled"
                disabled={index === favourites.length - 1}
                onPress={() => moveTo(stopId, index + 1)}
              />
            </View>
          }
        />
      </ListCard>
    </Animated.View>
  ));
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
});

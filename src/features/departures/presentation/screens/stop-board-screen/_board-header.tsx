import { router } from 'expo-router';
import Maximize from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LiftStatus, Stop } from '@/core/api/types';
import { Header, IconButton, Skeleton, Text } from '@/core/components';
import { spacing } from '@/core/theme';
import { StarButton } from '@/features/favourites';
import { PlusMark, usePlusAction } from '@/features/plus';
import { AccessBadges } from '@/features/stops';

import { BoardJourneyButton } from './_board-journey-button';

interface Props {
  readonly stop: Stop | undefined;
  readonly lifts: readonly LiftStatus[] | undefined;
  readonly lineFilter: readonly string[];
  readonly isLoading: boolean;
}

export function BoardHeader({
  stop,
  lifts = [],
  lineFilter,
  isLoading,
}: Props): ReactElement {
  const { t } = useTranslation('departures');
  const runPlusAction = usePlusAction();

  if (!stop) {
    return (
      <>
        <Header navigation="back" />
        {isLoading && <Skeleton width="55%" height={56} />}
      </>
    );
  }

  const openFullScreenBoard = (): void =>
    router.push({ pathname: '/board/[stopId]', params: { stopId: stop.id } });
  return (
    <View style={styles.header}>
      <Header
        navigation="back"
        title={stop.name}
        actions={
          <>
            <BoardJourneyButton stop={stop} />
            <IconButton
              testID="full-screen-button"
              icon={Maximize}
              label={t('board.fullScreen')}
              badge={<PlusMark size="small" />}
              onPress={() => runPlusAction(openFullScreenBoard)}
            />
            <StarButton stop={stop} lineFilter={lineFilter} />
          </>
        }
      />
      <View style={styles.subtitle}>
        {stop.town !== '' && (
          <Text variant="paragraph" color="textMuted">
            {stop.town}
          </Text>
        )}
        <AccessBadges stop={stop} lifts={lifts} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});

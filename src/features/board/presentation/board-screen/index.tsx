import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { ServerState } from '@/core/api/use-server-query';
import { Sheet } from '@/core/components';
import { useLocation } from '@/core/location/use-location';
import { useIsScreenFocused } from '@/core/navigation/screen-focus';
import { ColorSchemeContext, spacing } from '@/core/theme';
import { formatClockTime } from '@/core/time/berlin-time';
import { useNowSelector } from '@/core/time/use-now';
import { useBoard } from '@/features/departures';
import { useStop } from '@/features/stops';

import { getBoardLayout } from '../../domain/board-layout';
import {
  type BoardFilter,
  isNightModeActive,
  NO_FILTER,
} from '../../domain/board-options';
import { getWalkMinutes } from '../../domain/walk';
import { useBoardServices } from '../board-services';
import { useKioskMode } from '../use-kiosk-mode';
import { BoardBody } from './_board-body';
import { BoardHeader } from './_board-header';
import { BoardOptions } from './_board-options';
import { BOARD_BACKGROUND, BoardThemeContext } from './_board-theme';

/** Enough to fill the board after the direction filter, which the server lacks. */
const DEPARTURE_LIMIT = 100;

function useWarning({
  status,
  updatedAt,
}: ServerState<unknown>): string | undefined {
  const { t } = useTranslation();
  if (status === 'loading' || status === 'ready' || updatedAt === undefined)
    return undefined;
  const time = formatClockTime(updatedAt);
  return t(
    status === 'offline' ? 'states.offlineWithData' : 'states.lastUpdate',
    { time }
  );
}

export function BoardScreen(): ReactElement {
  const { t } = useTranslation('plus');
  const { stopId } = useLocalSearchParams<{ stopId: string }>();
  const { nightMode, filters, setFilter } = useStore(useBoardServices().store);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  const isNight = useNowSelector((now) => isNightModeActive(nightMode, now));
  useKioskMode();

  const filter = filters[stopId] ?? NO_FILTER;
  const isFiltered = filter.lineIds.length + filter.hiddenDirections.length > 0;
  const changeFilter = (nextFilter: BoardFilter): void =>
    setFilter(stopId, nextFilter);
  const state = useBoard({
    stopId,
    lineIds: filter.lineIds,
    limit: DEPARTURE_LIMIT,
  });
  const stop = useStop(stopId) ?? state.data?.stop;

  const walkMinutes = getWalkMinutes(useLocation().position, stop);

  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = Math.max(insets.left, insets.right, width * 0.04);
  const paddingTop = Math.max(insets.top, spacing.sm);
  const paddingBottom = Math.max(insets.bottom, spacing.sm);
  const layout = getBoardLayout(
    width - 2 * paddingHorizontal,
    height - paddingTop - paddingBottom
  );

  return (
    <View
      testID={isNight ? 'board-night' : 'board-day'}
      style={[styles.screen, { paddingHorizontal, paddingTop, paddingBottom }]}
    >
      <StatusBar hidden={useIsScreenFocused()} />
      <ColorSchemeContext value="dark">
        <BoardThemeContext value={{ ...layout, isNight }}>
          <BoardHeader
            stopName={stop?.name ?? ''}
            walkMinutes={walkMinutes}
            warning={useWarning(state)}
            isFiltered={isFiltered}
            onOpenOptions={() => setAreOptionsOpen(true)}
          />
          <BoardBody
            state={state}
            filter={filter}
            walkMinutes={walkMinutes}
            onClearFilter={
              isFiltered ? () => changeFilter(NO_FILTER) : undefined
            }
          />
        </BoardThemeContext>
      </ColorSchemeContext>
      <Sheet
        isOpen={areOptionsOpen}
        title={t('board.options')}
        onClose={() => setAreOptionsOpen(false)}
      >
        <BoardOptions
          board={state.data}
          filter={filter}
          onChangeFilter={changeFilter}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: BOARD_BACKGROUND },
});

import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Board } from '@/core/api/types';
import { useNowSelector } from '@/core/time/use-now';
import { hasDeparted } from '@/core/transit/countdown';

import { type BoardRow, listBoardRows } from '../domain/board-rows';

/** Returns the rows that have not left. A tick re-renders only when one drops out. */
export function useUpcomingRows(
  board: Board,
  lineFilter: readonly string[]
): BoardRow[] {
  const rows = useMemo(
    () => listBoardRows(board, lineFilter),
    [board, lineFilter]
  );
  return useNowSelector(
    useShallow((now) =>
      rows.filter((row) => !hasDeparted(row.expectedTime, now))
    )
  );
}

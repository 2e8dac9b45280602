import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Board } from '@/core/api/types';
import {
  LineBadge,
  ListCard,
  Section,
  SegmentedControl,
  SwitchRow,
  Text,
} from '@/core/components';
import { spacing } from '@/core/theme';
import {
  type BoardRow,
  LineFilterChips,
  listBoardRows,
} from '@/features/departures';

import {
  type BoardFilter,
  getDirectionKey,
  isDirectionShown,
  NIGHT_MODES,
  toggleDirection,
} from '../../domain/board-options';
import { useBoardServices } from '../board-services';

/** Returns one row for each direction, by line and destination. */
function listDirections(board: Board, lineIds: readonly string[]): BoardRow[] {
  const rowsByDirection = new Map(
    listBoardRows(board, lineIds).map((row) => [
      getDirectionKey(row.departure),
      row,
    ])
  );
  return [...rowsByDirection.values()].sort(
    (a, b) =>
      board.lines.indexOf(a.line) - board.lines.indexOf(b.line) ||
      a.departure.headsign.localeCompare(b.departure.headsign)
  );
}

interface Props {
  readonly board: Board | undefined;
  readonly filter: BoardFilter;
  readonly onChangeFilter: (filter: BoardFilter) => void;
}

export function BoardOptions({
  board,
  filter,
  onChangeFilter,
}: Props): ReactElement {
  const { t } = useTranslation('plus');
  const { nightMode, setNightMode } = useStore(useBoardServices().store);
  const directions = board ? listDirections(board, filter.lineIds) : [];
  return (
    <>
      <Section title={t('board.nightMode')}>
        <SegmentedControl
          options={NIGHT_MODES.map((value) => ({
            value,
            label: t(`board.nightModes.${value}`),
          }))}
          value={nightMode}
          onChange={setNightMode}
        />
      </Section>
      <Text variant="detail" color="textMuted" style={styles.hint}>
        {t('board.nightHint')}
      </Text>
      {board && (
        <Section title={t('board.lines')}>
          <LineFilterChips
            lines={board.lines}
            lineFilter={filter.lineIds}
            onChange={(lineIds) => onChangeFilter({ ...filter, lineIds })}
          />
        </Section>
      )}
      {directions.length > 0 && (
        <Section title={t('board.directions')}>
          <ListCard>
            {directions.map(({ departure, line }) => (
              <SwitchRow
                key={getDirectionKey(departure)}
                leading={<LineBadge line={line} />}
                title={departure.headsign}
                value={isDirectionShown(filter, departure)}
                onValueChange={() =>
                  onChangeFilter(toggleDirection(filter, departure))
                }
              />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
});

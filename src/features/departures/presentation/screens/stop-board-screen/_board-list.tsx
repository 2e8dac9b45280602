import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  ListCard,
  SkeletonList,
} from '@/core/components';
import { AdRow } from '@/features/plus';

import { DepartureListItem } from '../../components/departure-list-item';
import type { TypedBoard } from '../../use-board';
import { useUpcomingRows } from '../../use-upcoming-rows';

interface Props {
  readonly board: TypedBoard;
  readonly lineFilter: readonly string[];
  readonly isStale: boolean;
  readonly isLoadingMore: boolean;
  /** Undefined when the board has no later rows. */
  readonly onLater: ((lastRowTime: number) => void) | undefined;
  readonly onClearFilter: () => void;
}

export function BoardList({
  board,
  lineFilter,
  isStale,
  isLoadingMore,
  onLater,
  onClearFilter,
}: Props): ReactElement {
  const { t } = useTranslation('departures');
  const rows = useUpcomingRows(board, lineFilter);
  const lastRow = rows.at(-1);

  if (!lastRow) {
    if (isLoadingMore) return <SkeletonList />;
    const isFiltered = lineFilter.length > 0;
    return (
      <Card>
        <EmptyState
          icon={Moon}
          tone="neutral"
          title={t(`board.empty.${board.type}`)}
          message={t(
            isFiltered ? 'board.empty.filterHint' : 'board.empty.hint'
          )}
          action={
            isFiltered
              ? { label: t('board.showAllLines'), onPress: onClearFilter }
              : undefined
          }
        />
      </Card>
    );
  }

  return (
    <>
      <ListCard>
        {rows.map(({ key, ...row }) => (
          <DepartureListItem key={key} {...row} isStale={isStale} />
        ))}
      </ListCard>
      {onLater && (
        <Button
          label={t('board.later')}
          icon={ChevronDown}
          variant="secondary"
          loading={isLoadingMore}
          onPress={() => onLater(lastRow.expectedTime)}
        />
      )}
      <AdRow />
    </>
  );
}

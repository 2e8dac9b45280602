import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Line } from '@/core/api/types';
import { Chip, ChipRow, LineChip } from '@/core/components';

import { toggleLine } from '../../domain/board-rows';

interface Props {
  readonly lines: readonly Line[];
  readonly lineFilter: readonly string[];
  readonly onChange: (lineFilter: readonly string[]) => void;
}

export function LineFilterChips({
  lines,
  lineFilter,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('departures');
  const showsAllLines = lineFilter.length === 0;
  return (
    <ChipRow>
      <Chip
        label={t('board.allLines')}
        selected={showsAllLines}
        onPress={() => onChange([])}
      />
      {lines.map((line) => {
        const isSelected = lineFilter.includes(line.id);
        return (
          <LineChip
            key={line.id}
            line={line}
            selected={isSelected}
            dimmed={!showsAllLines && !isSelected}
            onPress={() => onChange(toggleLine(lineFilter, line.id))}
          />
        );
      })}
    </ChipRow>
  );
}

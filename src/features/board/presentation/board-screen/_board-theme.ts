import { createContext, useContext } from 'react';

import { palettes } from '@/core/theme';

import type { BoardLayout } from '../../domain/board-layout';

/** Black in both themes: it glares least, and an OLED panel can show it for weeks. */
export const BOARD_BACKGROUND = '#000000';

const { text, textMuted, highlight, warning, danger, separator } =
  palettes.dark;

const DAY_COLORS = {
  text,
  textMuted,
  highlight,
  warning,
  danger,
  separator,
};

/** Dim and without blue, yet every text keeps a contrast of 4.5:1. */
export const NIGHT_COLORS: BoardColors = {
  text: '#BF6A35',
  textMuted: '#A8683F',
  highlight: '#D1702F',
  warning: '#D1702F',
  danger: '#D9452F',
  separator: '#24140A',
};

export type BoardColors = typeof DAY_COLORS;

interface BoardTheme extends BoardLayout {
  readonly isNight: boolean;
}

export const BoardThemeContext = createContext<BoardTheme>({
  isNight: false,
  isCompact: false,
  rowCount: 0,
  rowHeight: 0,
});

export function useBoardTheme(): BoardTheme & { readonly colors: BoardColors } {
  const theme = useContext(BoardThemeContext);
  return { ...theme, colors: theme.isNight ? NIGHT_COLORS : DAY_COLORS };
}

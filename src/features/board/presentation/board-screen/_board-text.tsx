import type { ComponentProps, ReactElement } from 'react';

import { Text } from '@/core/components';

import { type BoardColors, useBoardTheme } from './_board-theme';

/** Fractions of the row height. */
const FONT_SCALES = { large: 0.48, medium: 0.34, small: 0.28 } as const;
const LINE_HEIGHT = 1.3;

interface Props extends Omit<ComponentProps<typeof Text>, 'color' | 'variant'> {
  readonly size?: keyof typeof FONT_SCALES;
  readonly color?: keyof BoardColors;
}

/** One line of text, sized by the window instead of the system's font scale. */
export function BoardText({
  size = 'large',
  color = 'text',
  style,
  ...textProps
}: Props): ReactElement {
  const { rowHeight, colors } = useBoardTheme();
  const fontSize = rowHeight * FONT_SCALES[size];
  return (
    <Text
      weight={size === 'large' ? 'semibold' : 'regular'}
      numberOfLines={1}
      allowFontScaling={false}
      maxFontSizeMultiplier={1}
      {...textProps}
      style={[
        { fontSize, lineHeight: fontSize * LINE_HEIGHT, color: colors[color] },
        style,
      ]}
    />
  );
}

import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import {
  type ColorName,
  fonts,
  type FontWeight,
  type TextVariant,
  typography,
  useColors,
} from '@/core/theme';

interface Props extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
  readonly weight?: FontWeight;
  /** Gives all digits one width, so that times align across rows. */
  readonly tabular?: boolean;
  readonly centered?: boolean;
  readonly strikethrough?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  tabular,
  centered,
  strikethrough,
  style,
  ...textProps
}: Props): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        weight && { fontFamily: fonts[weight] },
        tabular && { fontVariant: ['tabular-nums'] },
        centered && { textAlign: 'center' },
        strikethrough && { textDecorationLine: 'line-through' },
        style,
      ]}
    />
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/core/components';
import {
  COMPACT_FONT_SCALE_LIMIT,
  createThemedStyles,
  radii,
  spacing,
} from '@/core/theme';

import { useHasPlus } from './use-plus';

interface Props {
  /** `small` fits the corner of an icon button, `title` follows a screen title. */
  readonly size?: 'small' | 'regular' | 'title';
}

const TEXT_VARIANTS = {
  small: 'tab',
  regular: 'pill',
  title: 'screenTitle',
} as const;

/** The word "Plus" on the highlight colour. */
export function PlusLogo({ size = 'regular' }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.logo, styles[size]]}>
      <Text
        variant={TEXT_VARIANTS[size]}
        weight="bold"
        color="onHighlight"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        Plus
      </Text>
    </View>
  );
}

/** Marks a paid control for free users. Renders nothing with Plus. */
export function PlusMark({ size }: Props): ReactElement | null {
  return useHasPlus() ? null : <PlusLogo size={size} />;
}

const useStyles = createThemedStyles((colors) => ({
  logo: { backgroundColor: colors.highlight, borderRadius: radii.badge },
  small: { paddingHorizontal: spacing.xs },
  regular: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
  title: { paddingHorizontal: spacing.md, borderRadius: radii.input },
}));

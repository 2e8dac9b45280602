import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ROW_FONT_SCALE_LIMIT } from '@/core/theme';
import {
  radii,
  sizes,
  spacing,
  type Tone,
  tones,
  useColors,
} from '@/core/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  readonly title: string;
  readonly message?: string;
  readonly icon: LucideIcon;
  readonly tone?: Tone;
  /** A text button at the end. */
  readonly action?: {
    readonly label: string;
    readonly onPress: () => void;
    readonly loading?: boolean;
  };
  /** Makes the whole banner a button. */
  readonly onPress?: () => void;
}

export function Banner({
  title,
  message,
  icon,
  tone = 'neutral',
  action,
  onPress,
}: Props): ReactElement {
  const colors = useColors();
  const style = [
    styles.banner,
    { backgroundColor: colors[tones[tone].background] },
  ];
  const color = tone === 'neutral' ? 'text' : tones[tone].foreground;
  const content = (
    <>
      <Icon icon={icon} size={sizes.iconMedium} color={color} />
      <View style={styles.texts}>
        <Text
          variant="label"
          color={color}
          maxFontSizeMultiplier={ROW_FONT_SCALE_LIMIT}
        >
          {title}
        </Text>
        {message ? (
          <Text
            variant="detail"
            color={color}
            maxFontSizeMultiplier={ROW_FONT_SCALE_LIMIT}
          >
            {message}
          </Text>
        ) : null}
      </View>
    </>
  );

  if (onPress) {
    return (
      <Touchable onPress={onPress} style={style}>
        {content}
        <Icon icon={ChevronRight} size={sizes.iconMedium} color={color} />
      </Touchable>
    );
  }
  return (
    <View role="alert" style={style}>
      {content}
      {action?.loading && <ActivityIndicator color={colors[color]} />}
      {action && !action.loading && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text
            variant="label"
            weight="bold"
            color={tone === 'neutral' ? 'accent' : color}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  texts: { flex: 1, paddingVertical: spacing.sm + spacing.xxs },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});

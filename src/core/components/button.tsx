import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { type ColorName, radii, sizes, spacing, useColors } from '@/core/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'accent', background: 'accentSoft' },
  neutral: { foreground: 'text', background: 'inputBackground' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  plain: { foreground: 'accent', background: null },
} as const satisfies Record<
  string,
  { foreground: ColorName; background: ColorName | null }
>;

interface Props {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: keyof typeof VARIANTS;
  readonly icon?: LucideIcon;
  readonly trailing?: ReactNode;
  readonly compact?: boolean;
  readonly disabled?: boolean;
  readonly loading?: boolean;
  readonly testID?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailing,
  compact,
  disabled,
  loading,
  testID,
  style,
}: Props): ReactElement {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      testID={testID}
      onPress={onPress}
      disabled={disabled || loading}
      aria-label={label}
      aria-busy={loading}
      style={[
        styles.button,
        compact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {loading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !loading && (
        <Icon icon={icon} size={sizes.iconMedium} color={foreground} />
      )}
      <Text
        variant={compact ? 'label' : 'bodyStrong'}
        color={foreground}
        centered
        style={styles.label}
      >
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.input },
  label: { flexShrink: 1 },
});

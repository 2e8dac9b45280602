import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import {
  type ColorName,
  createThemedStyles,
  radii,
  shadows,
  sizes,
  spacing,
} from '@/core/theme';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface Props {
  readonly icon: LucideIcon;
  /** Read by screen readers. */
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: 'surface' | 'filled' | 'floating' | 'plain';
  readonly color?: ColorName;
  readonly fill?: ColorName;
  /** Drawn over the top right edge. */
  readonly badge?: ReactNode;
  readonly disabled?: boolean;
  readonly testID?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  fill,
  badge,
  disabled,
  testID,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      testID={testID}
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, styles[variant], style]}
    >
      <Icon icon={icon} color={color} fill={fill} />
      {badge && <View style={styles.badge}>{badge}</View>}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface },
  filled: { backgroundColor: colors.inputBackground },
  floating: { backgroundColor: colors.surface, boxShadow: shadows.floating },
  plain: {},
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
}));

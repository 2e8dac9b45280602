import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import {
  COMPACT_FONT_SCALE_LIMIT,
  createThemedStyles,
  radii,
  sizes,
  spacing,
} from '@/core/theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: LucideIcon;
  /** Makes the chip a toggle. */
  readonly selected?: boolean;
  /** Adds a chevron, for a chip that opens a choice. */
  readonly opensMenu?: boolean;
  readonly accessibilityLabel?: string;
  readonly testID?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  selected,
  opensMenu,
  accessibilityLabel,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  const color = selected ? 'background' : 'text';
  return (
    <Touchable
      testID={testID}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} size={sizes.iconSmall + 2} color={color} />}
        <Text
          variant="label"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.label}
        >
          {label}
        </Text>
        {opensMenu && (
          <Icon icon={ChevronDown} size={sizes.iconSmall + 2} color={color} />
        )}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls sideways, from screen edge to screen edge. */
export function ChipRow({
  children,
}: {
  readonly children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    maxWidth: '100%',
  },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.text },
  label: { flexShrink: 1 },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
  rowContent: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
}));

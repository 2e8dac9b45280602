import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, useWindowDimensions, View } from 'react-native';

import { palettes, sizes, spacing, type Tone, useColors } from '@/core/theme';

import { Icon, IconDisc } from './icon';
import { SplitRow } from './split-row';
import { Text } from './text';
import { Touchable } from './touchable';

const LARGE_FONT_SCALE = 1.5;

interface RowContentProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: LucideIcon;
  /** Tints the icon; `danger` also tints the title. */
  readonly tone?: Tone;
  readonly leading?: ReactNode;
  /** The current value of a setting. */
  readonly value?: string;
  readonly trailing?: ReactNode;
}

function RowContent({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  trailing,
}: RowContentProps): ReactElement {
  const isLargeText = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  const wrapsTrailing = isLargeText && !value;
  const valueText = value ? (
    <Text variant="paragraph" color="textMuted" style={styles.value}>
      {value}
    </Text>
  ) : null;
  return (
    <>
      {!isLargeText && icon && <IconDisc icon={icon} tone={tone} />}
      {leading}
      <SplitRow trailing={valueText ?? (wrapsTrailing && trailing)}>
        <Text color={tone === 'danger' ? 'danger' : 'text'}>{title}</Text>
        {subtitle ? (
          <Text variant="detail" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </SplitRow>
      {!wrapsTrailing && trailing}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  readonly onPress?: () => void;
  readonly showsChevron?: boolean;
  readonly disabled?: boolean;
  readonly testID?: string;
}

export function ListRow({
  onPress,
  showsChevron = true,
  disabled,
  testID,
  ...content
}: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  }
  return (
    <Touchable
      testID={testID}
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
    >
      <RowContent {...content} />
      {showsChevron && (
        <Icon icon={ChevronRight} size={sizes.iconMedium} color="textMuted" />
      )}
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'value' | 'trailing'> {
  readonly value: boolean;
  readonly onValueChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onValueChange,
  ...content
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <RowContent
        {...content}
        trailing={
          <Switch
            aria-label={content.title}
            value={value}
            onValueChange={onValueChange}
            hitSlop={spacing.md}
            thumbColor={palettes.light.surface}
            trackColor={{ false: colors.outline, true: colors.accent }}
          />
        }
      />
    </View>
  );
}

interface RadioRowProps extends RowContentProps {
  readonly selected: boolean;
  readonly onPress: () => void;
}

export function RadioRow({
  selected,
  onPress,
  ...content
}: RadioRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      <Icon
        icon={selected ? CircleCheck : Circle}
        color={selected ? 'accent' : 'textMuted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + spacing.xxs,
  },
  value: { flexShrink: 1 },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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

interface Props {
  readonly label: string;
  readonly tone?: Tone;
  readonly icon?: LucideIcon;
}

/** A small status label. */
export function Pill({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { foreground, background } = tones[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon icon={icon} size={sizes.iconSmall} color={foreground} />}
      <Text variant="pill" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: { flexShrink: 1 },
});

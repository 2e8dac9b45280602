import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type ColorName,
  radii,
  sizes,
  type Tone,
  tones,
  useColors,
} from '@/core/theme';

interface IconProps {
  readonly icon: LucideIcon;
  readonly size?: number;
  readonly color?: ColorName;
  readonly fill?: ColorName;
}

export function Icon({
  icon: Glyph,
  size = sizes.icon,
  color = 'text',
  fill,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
      />
    </View>
  );
}

interface IconDiscProps {
  readonly icon: LucideIcon;
  readonly tone?: Tone;
  readonly diameter?: number;
}

/** An icon on a tinted circle. */
export function IconDisc({
  icon,
  tone = 'accent',
  diameter = 36,
}: IconDiscProps): ReactElement {
  const backgroundColor = useColors()[tones[tone].background];
  return (
    <View
      style={[
        styles.disc,
        { width: diameter, height: diameter, backgroundColor },
      ]}
    >
      <Icon icon={icon} size={diameter / 2} color={tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { palettes, radii, useColors } from '@/core/theme';

const {
  accent: GREEN,
  highlight: YELLOW,
  surface: WHITE,
  text: INK,
} = palettes.light;
const SKYLINE_GREEN = '#075C37';
const WINDOW_GREEN = '#0B3D28';

const SKYLINE_PATH =
  'M0 178V128h18v-14l14-12 14 12v14h10V96h7V74l7-26 7 26v22h7v28h22v-12h8V98c0-18 10-24 14-34 3-7 2-14 4-18V36l4-12 4 12v10c2 4 1 11 4 18 4 10 14 16 14 34v14h8v14h26v-18l16-14 16 14v14h16V62l26-16v76h14v-14h10V86l8-20 8 20v22h12v14l16-10 18 12v54z';
const WINDOW_POSITIONS = [58, 86, 114, 152, 180, 208];

function Frame({
  color,
  children,
}: {
  readonly color: string;
  readonly children: ReactNode;
}): ReactElement {
  const maxHeight = useWindowDimensions().height * 0.27;
  return (
    <View
      aria-hidden
      style={[styles.frame, { maxHeight, backgroundColor: color }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 200"
        preserveAspectRatio="xMidYMax slice"
      >
        {children}
      </Svg>
    </View>
  );
}

/** A yellow tram at a stop, in front of a skyline. */
export function IntroTramIllustration(): ReactElement {
  return (
    <Frame color={GREEN}>
      <Path d={SKYLINE_PATH} fill={SKYLINE_GREEN} />
      <Rect y={178} width={360} height={22} fill={WINDOW_GREEN} />
      <Path
        d="M0 84h360M0 178h360"
        stroke={WHITE}
        strokeOpacity={0.4}
        strokeWidth={1.5}
      />
      <Path
        d="M176 108l-16-12 14-11m-9 0h18"
        stroke={WHITE}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      {[74, 96, 214, 236].map((x) => (
        <Circle key={x} cx={x} cy={169} r={8} fill={INK} />
      ))}
      <Rect x={70} y={106} width={150} height={8} rx={3} fill={WHITE} />
      <Path
        d="M58 112h186c14 0 20 8 23 22l4 22c1 8-3 13-11 13H56c-6 0-10-4-10-10v-35c0-7 5-12 12-12z"
        fill={YELLOW}
      />
      {WINDOW_POSITIONS.map((x) => (
        <Rect
          key={x}
          x={x}
          y={121}
          width={23}
          height={x === 86 || x === 208 ? 42 : 22}
          rx={4}
          fill={WINDOW_GREEN}
        />
      ))}
      <Path
        d="M240 121h6c7 0 11 5 13 14l1 8h-20a4 4 0 0 1-4-4v-14a4 4 0 0 1 4-4z"
        fill={WINDOW_GREEN}
      />
      <Path d="M144.5 112v57" stroke={INK} strokeWidth={5} />
      <Circle cx={263} cy={156} r={3.5} fill={WHITE} />
      <Path
        d="M14 128h22M6 140h30M20 152h16"
        stroke={WHITE}
        strokeOpacity={0.6}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path d="M312 178v-56" stroke={WHITE} strokeWidth={3} />
      <Circle cx={312} cy={114} r={16} fill={YELLOW} />
      <G stroke={GREEN} strokeWidth={3} fill="none">
        <Circle cx={312} cy={114} r={12.5} />
        <Path d="M307.5 107.5v13m9-13v13m-9-6.5h9" />
      </G>
    </Frame>
  );
}

/** Two lines with stops around the user's position. */
export function IntroLocationIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Frame color={colors.accentSoft}>
      <Path
        d="M0 100h360M0 182h360M58 0v200M150 0v200M300 0v200M0 30h360M230 100v100"
        stroke={colors.surface}
        strokeOpacity={0.7}
        strokeWidth={7}
      />
      <G strokeWidth={7} strokeLinejoin="round" fill="none">
        <Path d="M0 160h70l84-84h206" stroke={YELLOW} />
        <Path d="M230 0v104l56 56h74" stroke={colors.accent} />
      </G>
      <Circle
        cx={180}
        cy={134}
        r={46}
        fill={colors.accent}
        fillOpacity={0.12}
      />
      <Circle
        cx={180}
        cy={134}
        r={26}
        fill={colors.accent}
        fillOpacity={0.18}
      />
      <Path
        d="M180 134l-50-34"
        stroke={colors.text}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeDasharray="0.1 8"
      />
      <G fill={colors.surface} stroke={colors.text} strokeWidth={3}>
        <Circle cx={130} cy={100} r={8} />
        <Circle cx={40} cy={160} r={6} />
        <Circle cx={230} cy={76} r={8} />
        <Circle cx={310} cy={160} r={6} />
      </G>
      <Circle
        cx={180}
        cy={134}
        r={10}
        fill={colors.accent}
        stroke={WHITE}
        strokeWidth={4}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    height: 210,
    borderRadius: radii.sheet,
    overflow: 'hidden',
  },
});

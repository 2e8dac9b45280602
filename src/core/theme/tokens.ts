import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F3F4F1',
  surface: '#FFFFFF',
  /** A surface above `inputBackground`, such as the selected segment. */
  surfaceRaised: '#FFFFFF',
  surfaceTranslucent: '#FFFFFFD9',
  /** Sets a floating surface off where a shadow cannot. */
  floatingBorder: '#0000000A',
  inputBackground: '#E7E9E4',
  separator: '#E4E6E1',
  /** Handles, inactive tracks and outlines. */
  outline: '#C3C7C0',
  scrim: '#00000073',
  text: '#14171A',
  textMuted: '#5C636B',
  accent: '#0A7345',
  accentSoft: '#DFF2E7',
  onAccent: '#FFFFFF',
  warning: '#975400',
  warningSoft: '#FDF0D5',
  danger: '#BF231C',
  dangerSoft: '#FDE7E5',
  highlight: '#FFC61A',
  highlightOutline: '#D99E00',
  onHighlight: '#14171A',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Readonly<Record<ColorName, string>>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#0D0F10',
  surface: '#1A1D1F',
  surfaceRaised: '#41474C',
  surfaceTranslucent: '#222628E0',
  floatingBorder: '#FFFFFF1F',
  inputBackground: '#272B2E',
  separator: '#2C3033',
  outline: '#545B61',
  scrim: '#000000A6',
  text: '#F2F4F3',
  textMuted: '#A0A7AD',
  accent: '#4CD48D',
  accentSoft: '#12301F',
  onAccent: '#06170E',
  warning: '#F5B83D',
  warningSoft: '#33270C',
  danger: '#FF7B72',
  dangerSoft: '#3A1715',
  highlight: '#FFC61A',
  highlightOutline: '#FFC61A',
  onHighlight: '#14171A',
};

export const palettes: Readonly<Record<ColorScheme, Colors>> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';

export const tones = {
  neutral: { foreground: 'textMuted', background: 'inputBackground' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
} as const satisfies Record<
  Tone,
  { foreground: ColorName; background: ColorName }
>;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  badge: 8,
  input: 14,
  card: 20,
  sheet: 28,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  control: 52,
  tabBar: 64,
  iconSmall: 14,
  iconMedium: 18,
  icon: 22,
  iconLarge: 28,
  contentMaxWidth: 680,
  wideContentMaxWidth: 1040,
  sidePanel: 420,
  narrowLayoutMaxWidth: 350,
  wideLayoutMinWidth: 900,
} as const;

export const durations = { fast: 150, medium: 250, slow: 900 } as const;

export const opacities = { pressed: 0.6, disabled: 0.45 } as const;

export const shadows = { floating: '0 6px 24px rgba(0, 0, 0, 0.14)' } as const;

/** Largest font scale for text inside a shape that cannot grow, such as a tab. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

/** Largest font scale at which a long German word fits beside a badge or an icon. */
export const ROW_FONT_SCALE_LIMIT = 1.5;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fonts;

export const typography = {
  screenTitle: {
    fontFamily: fonts.bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.7,
  },
  headline: {
    fontFamily: fonts.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  cardTitle: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  paragraph: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.semibold, fontSize: 10.5, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

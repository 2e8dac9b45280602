import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { type Colors, type ColorScheme, palettes } from './tokens';

/** Provides the scheme. A subtree can override it, as the night board does. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColorSchemeName(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Colors {
  return palettes[useColorSchemeName()];
}

/** Builds a style sheet for each scheme and returns the hook that selects one. */
export function createThemedStyles<
  T extends Record<string, ViewStyle | TextStyle>,
>(buildStyles: (colors: Colors) => T): () => T {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(palettes.light)),
    dark: StyleSheet.create(buildStyles(palettes.dark)),
  };
  return function useStyles(): T {
    return styleSheets[useColorSchemeName()];
  };
}

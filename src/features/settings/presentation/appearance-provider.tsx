import { StatusBar } from 'expo-status-bar';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useLayoutEffect,
} from 'react';
import { useColorScheme } from 'react-native';

import { useCoreServices } from '@/core/services/core-services';
import { ColorSchemeContext, palettes } from '@/core/theme';

import { useSetting } from './use-settings';

/** Applies the language and theme settings. */
export function AppearanceProvider({
  children,
}: {
  readonly children: ReactNode;
}): ReactElement {
  const { i18n, setSystemAppearance } = useCoreServices();
  const language = useSetting('language');
  const theme = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  useEffect(() => {
    setSystemAppearance(
      theme === 'system' ? null : theme,
      palettes[scheme].background
    );
  }, [setSystemAppearance, theme, scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}

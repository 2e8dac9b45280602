import { useIsFocused } from 'expo-router';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
} from 'react';

const ScreenFocusContext = createContext(true);

function ScreenFocusProvider({
  children,
}: {
  readonly children: ReactNode;
}): ReactElement {
  return (
    <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>
  );
}

/** The `screenLayout` of every navigator. */
export function renderScreenLayout({
  children,
}: {
  readonly children: ReactNode;
}): ReactElement {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}

/** False behind another screen or tab. True outside a navigator. */
export function useIsScreenFocused(): boolean {
  return useContext(ScreenFocusContext);
}

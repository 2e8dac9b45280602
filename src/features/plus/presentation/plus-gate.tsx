import type { ComponentType, ReactNode } from 'react';

import { PlusScreen } from './plus-screen';
import { useHasPlus } from './use-plus';

/** Guards a paid route: shows the Plus screen in its place until Plus is active. */
export function PlusGate({
  children,
}: {
  readonly children: ReactNode;
}): ReactNode {
  return useHasPlus() ? children : <PlusScreen />;
}

/** Wraps a route's screen in {@link PlusGate}. */
export function requirePlus(PaidScreen: ComponentType): ComponentType {
  return function GatedScreen() {
    return (
      <PlusGate>
        <PaidScreen />
      </PlusGate>
    );
  };
}

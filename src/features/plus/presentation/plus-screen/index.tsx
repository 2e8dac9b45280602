import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { usePlusServices } from '../plus-services';
import { useHasPlus } from '../use-plus';
import { PlusMembership } from './_plus-membership';
import { PlusOffer } from './_plus-offer';

export function PlusScreen(): ReactElement {
  const clearOutcome = useStore(
    usePlusServices().purchaseStore,
    (state) => state.clearOutcome
  );
  useEffect(() => clearOutcome(), [clearOutcome]);
  return useHasPlus() ? <PlusMembership /> : <PlusOffer />;
}

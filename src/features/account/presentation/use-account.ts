import { useStore } from 'zustand';

import { createServiceContext } from '@/core/services/create-service-context';
import { useHasPlus } from '@/features/plus';

import type { AccountServices } from '../data/account-services';

export const [AccountContext, useAccountServices] =
  createServiceContext<AccountServices>('Account');

/** Returns the signed-in address. */
export function useAccountEmail(): string | undefined {
  return useStore(
    useAccountServices().sessionStore,
    (state) => state.session?.email
  );
}

/** Signing in needs Plus, except where a former subscriber has an account to manage or delete. */
export function useCanSignIn(): boolean {
  const hasSyncedBefore = useStore(useAccountServices().syncStore, (state) =>
    state.hasSyncedBefore()
  );
  return useHasPlus() || hasSyncedBefore;
}

import { router } from 'expo-router';
import { useStore } from 'zustand';

import { useNowSelector } from '@/core/time/use-now';

import {
  getSubscriptionStatus,
  type SubscriptionStatus,
} from '../domain/subscription';
import { usePlusServices } from './plus-services';
import { usePeriodicTask } from './use-periodic-task';

export function useHasPlus(): boolean {
  return useStore(
    usePlusServices().entitlementStore,
    (state) => state.entitlement.active
  );
}

export function useSubscriptionStatus(): SubscriptionStatus {
  const entitlement = useStore(
    usePlusServices().entitlementStore,
    (state) => state.entitlement
  );
  return useNowSelector((now) => getSubscriptionStatus(entitlement, now));
}

export function openPlusScreen(): void {
  router.push('/plus');
}

/** Returns a function that runs `action` with Plus, and opens the Plus screen without. */
export function usePlusAction(): (action: () => void) => void {
  const hasPlus = useHasPlus();
  return (action) => (hasPlus ? action() : openPlusScreen());
}

/** Asks the store for renewals, lapses and approved purchases. */
export function useEntitlementUpdates(): void {
  usePeriodicTask(
    usePlusServices().entitlementStore.getState().refreshEntitlement
  );
}

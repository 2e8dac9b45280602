import { useStore } from 'zustand';

import { useCoreServices } from '@/core/services/core-services';

/** Returns the current time in epoch milliseconds and re-renders on every tick. */
export function useNow(): number {
  return useNowSelector((now) => now);
}

/** Re-renders only on a tick that changes the primitive that `select` returns. */
export function useNowSelector<T>(select: (now: number) => T): T {
  return useStore(useCoreServices().nowStore, select);
}

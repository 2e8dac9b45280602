import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { KeyValueStorage } from '@/core/storage/key-value-storage';
import { createPersistedStore } from '@/core/storage/persisted-store';

/** What this device has already asked its user. It is never synced. */
export type OnboardingStore = StoreApi<{
  readonly isIntroCompleted: boolean;
  /** The Berlin date of the last offer to switch the area. */
  readonly areaOfferDate: string | null;
  readonly completeIntro: () => void;
  readonly recordAreaOffer: (date: string) => void;
}>;

export function createOnboardingStore(
  storage: KeyValueStorage
): Promise<OnboardingStore> {
  return createPersistedStore({
    storage,
    key: 'onboarding',
    version: 1,
    schema: z.object({
      isIntroCompleted: z.boolean(),
      areaOfferDate: z.string().nullable(),
    }),
    initialState: { isIntroCompleted: false, areaOfferDate: null },
    createActions: (set) => ({
      completeIntro: () => set({ isIntroCompleted: true }),
      recordAreaOffer: (areaOfferDate: string) => set({ areaOfferDate }),
    }),
  });
}

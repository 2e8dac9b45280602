import { useStore } from 'zustand';

import { createServiceContext } from '@/core/services/create-service-context';
import type { KeyValueStorage } from '@/core/storage/key-value-storage';

import {
  createJourneyPreferencesStore,
  type JourneyPreferencesState,
  type JourneyPreferencesStore,
} from '../data/journey-preferences-store';
import {
  createPlannerStore,
  type PlannerState,
  type PlannerStore,
} from '../data/planner-store';

export interface JourneyServices {
  readonly plannerStore: PlannerStore;
  readonly preferencesStore: JourneyPreferencesStore;
}

export async function createJourneyServices(
  storage: KeyValueStorage
): Promise<JourneyServices> {
  return {
    plannerStore: createPlannerStore(),
    preferencesStore: await createJourneyPreferencesStore(storage),
  };
}

export const [JourneysContext, useJourneyServices] =
  createServiceContext<JourneyServices>('Journeys');

export function usePlanner(): PlannerState {
  return useStore(useJourneyServices().plannerStore);
}

export function useJourneyPreferences(): JourneyPreferencesState {
  return useStore(useJourneyServices().preferencesStore);
}

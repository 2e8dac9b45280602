import { createStore, type StoreApi } from 'zustand';

import {
  DEPART_NOW,
  type EndpointName,
  type Endpoints,
  type SearchTime,
} from '../domain/search';

export interface PlannerState {
  /** A missing endpoint has not been chosen. */
  readonly endpoints: Partial<Endpoints>;
  readonly searchTime: SearchTime;
  readonly setEndpoint: (name: EndpointName, value: string) => void;
  readonly setEndpoints: (endpoints: Partial<Endpoints>) => void;
  readonly setSearchTime: (searchTime: SearchTime) => void;
  /** Starts a search from now. An endpoint that is not given stays, unless it equals the given one. */
  readonly startSearch: (endpoints: Partial<Endpoints>) => void;
  readonly resetSearch: () => void;
}

export type PlannerStore = StoreApi<PlannerState>;

const INITIAL_STATE = { endpoints: {}, searchTime: DEPART_NOW };

/** Holds the planner's form while the app runs. */
export function createPlannerStore(): PlannerStore {
  return createStore<PlannerState>((set, get) => ({
    ...INITIAL_STATE,
    setEndpoint: (name, value) =>
      set({ endpoints: { ...get().endpoints, [name]: value } }),
    setEndpoints: (endpoints) => set({ endpoints }),
    setSearchTime: (searchTime) => set({ searchTime }),
    startSearch: ({ from, to }) => {
      const previous = get().endpoints;
      set({
        searchTime: DEPART_NOW,
        endpoints: {
          from: from ?? (previous.from === to ? undefined : previous.from),
          to: to ?? (previous.to === from ? undefined : previous.to),
        },
      });
    },
    resetSearch: () => set(INITIAL_STATE),
  }));
}

import { useStore } from 'zustand';

import { useCoreServices } from '@/core/services/core-services';

import type { LocationState, LocationStatus } from './location-store';

export function useLocation(): LocationStatus &
  Omit<LocationState, 'location'> {
  const { location, ...actions } = useStore(useCoreServices().locationStore);
  return { ...location, ...actions };
}

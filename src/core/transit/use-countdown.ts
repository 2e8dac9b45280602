import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useCoreServices } from '@/core/services/core-services';

import { type CountdownValue, getCountdown } from './countdown';

/** Re-renders only on a tick that changes the countdown. */
export function useCountdown(expectedTime: number): CountdownValue {
  return useStore(
    useCoreServices().nowStore,
    useShallow((now) => getCountdown(expectedTime, now))
  );
}

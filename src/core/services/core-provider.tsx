import {
  focusManager,
  onlineManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';

import { type CoreServices, CoreServicesContext } from './core-services';

const TICK_INTERVAL_MS = 5000;
const LOCATION_INTERVAL_MS = millisecondsInMinute;

/** Calls `callback` now and at each interval. Returns the function that stops it. */
function startInterval(callback: () => void, intervalMs: number): () => void {
  callback();
  const timer = setInterval(callback, intervalMs);
  return () => clearInterval(timer);
}

interface Props {
  readonly services: CoreServices;
  readonly children: ReactNode;
}

/** Provides the core services and runs their timers while the app is in the foreground. */
export function CoreProvider({ services, children }: Props): ReactElement {
  const { clock, nowStore, locationStore, queryClient } = services;
  const { isOnline, isForeground } = useStore(services.deviceStatus);

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);
  useEffect(() => {
    // A request that the system suspends would fail on return, and the refresh would join it.
    if (!isForeground) void queryClient.cancelQueries();
    focusManager.setFocused(isForeground);
  }, [isForeground, queryClient]);

  useEffect(() => {
    if (!isForeground) return undefined;
    return startInterval(
      () => nowStore.setState(clock.now()),
      TICK_INTERVAL_MS
    );
  }, [isForeground, clock, nowStore]);

  useEffect(() => {
    if (!isForeground) return undefined;
    return startInterval(
      locationStore.getState().refreshLocation,
      LOCATION_INTERVAL_MS
    );
  }, [isForeground, locationStore]);

  return (
    <CoreServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={services.i18n}>{children}</I18nextProvider>
      </QueryClientProvider>
    </CoreServicesContext>
  );
}

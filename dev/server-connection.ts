import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createApiClient } from '@/core/api/api-client';
import { type Clock, systemClock } from '@/core/time/clock';

const HEALTH_TIMEOUT_MS = 2000;

/** Returns the dev server's address on the host that served the bundle. */
export function getDevServerUrl(): string {
  const bundleHost =
    Platform.OS === 'web'
      ? window.location.host
      : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundleHost ?? 'localhost'}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8080}`;
}

/** Returns a clock that follows the dev server, which can run at any date. */
export async function createServerClock(apiUrl: string): Promise<Clock> {
  const health = await createApiClient(apiUrl).get('/healthz', {
    timeoutMs: HEALTH_TIMEOUT_MS,
  });
  if (health.isErr()) return systemClock;
  const offsetMs = Date.parse(health.value.time) - Date.now();
  return { now: () => Date.now() + offsetMs };
}

import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';

const API_PORT = Number(process.env.E2E_PORT ?? 8180);
const PREVIEW_PORT = API_PORT + 1;
const STARTUP_TIMEOUT_MS = 600_000;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

/** The dev server's clock stands still at this instant, a Wednesday morning. */
export const SERVER_TIME = '2027-01-13T08:02:00+01:00';

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    which.sync('chromium', { nothrow: true }) ??
    which.sync('chromium-browser', { nothrow: true });
  if (!path) {
    throw new Error(
      'chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.'
    );
  }
  return path;
}

/** Describes the server's and the app's dev entry points. */
export function createServerConfigs(): PlaywrightTestConfig['webServer'] {
  const options = {
    cwd: `${__dirname}/../..`,
    timeout: STARTUP_TIMEOUT_MS,
    reuseExistingServer: !process.env.CI,
  };
  return [
    {
      ...options,
      command: `go -C server run ./dev -listen 127.0.0.1:${API_PORT} -time ${SERVER_TIME} -freeze`,
      url: `${API_URL}/readyz`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 5_000 },
    },
    {
      ...options,
      command: `npx expo start dev --port ${PREVIEW_PORT}`,
      url: `${PREVIEW_URL}/status`,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_PORT: String(API_PORT),
      },
    },
  ];
}

import type { Page } from '@playwright/test';

import { API_URL } from './environment';

export const POSTPLATZ = {
  id: 'de:14612:37',
  name: 'Postplatz',
  town: 'Dresden',
  lat: 51.0508,
  lon: 13.7334,
};
export const DRESDEN_HBF = {
  id: 'de:14612:28',
  name: 'Hauptbahnhof',
  town: 'Dresden',
  lat: 51.0404,
  lon: 13.732,
};

const TIMESTAMP = '2026-01-01T00:00:00.000Z';

const DEFAULT_SETTINGS = {
  language: 'en',
  areaId: 'dresden',
  theme: 'system',
  ticketOwned: false,
  mapStyle: 'standard',
  mapColors: 'standard',
  vehicleStyle: 'standard',
  appIcon: 'default',
  updatedAt: TIMESTAMP,
};

interface AppState {
  readonly settings?: Partial<typeof DEFAULT_SETTINGS>;
  readonly favourites?: readonly (typeof POSTPLATZ & {
    lineFilter?: string[];
  })[];
  /** Grants the location permission and reports this position. */
  readonly position?: { readonly lat: number; readonly lon: number };
}

/** Stores a value before the app's first start; a reload keeps the app's changes. */
export async function seedStorage(
  page: Page,
  key: string,
  value: unknown
): Promise<void> {
  await page.addInitScript(
    ({ key, text }) => {
      if (localStorage.getItem(key) === null) localStorage.setItem(key, text);
    },
    { key, text: JSON.stringify({ version: 1, value }) }
  );
}

/** Opens `path` as a user who has completed the introduction. */
export async function openApp(
  page: Page,
  path = '/',
  { settings, favourites = [], position }: AppState = {}
): Promise<void> {
  const records = favourites.map(({ id, ...stop }, sortIndex) => ({
    id: crypto.randomUUID(),
    stopId: id,
    lineFilter: [],
    ...stop,
    sortIndex,
    deleted: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    sortedAt: TIMESTAMP,
  }));
  await seedStorage(page, 'onboarding', {
    isIntroCompleted: true,
    areaOfferDate: null,
  });
  await seedStorage(page, 'settings', {
    settings: { ...DEFAULT_SETTINGS, ...settings },
  });
  await seedStorage(page, 'favourites', { records });
  if (position) {
    await page.context().grantPermissions(['geolocation']);
    await page
      .context()
      .setGeolocation({ latitude: position.lat, longitude: position.lon });
  }
  await page.goto(path);
}

/** Makes the page's requests to `path` fail, be refused or never get an answer. */
export async function breakRequests(
  page: Page,
  path: string,
  fault: 'fail' | 'refuse' | 'hang'
): Promise<void> {
  await page.route(
    (url) => url.href.startsWith(API_URL + path),
    async (route) => {
      if (fault === 'fail') await route.abort();
      if (fault === 'refuse') {
        await route.fulfill({
          status: 503,
          json: { code: 'unavailable', message: 'Refused by the test.' },
        });
      }
    }
  );
}

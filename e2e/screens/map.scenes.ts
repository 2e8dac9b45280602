import type { Page } from '@playwright/test';

import { openApp, POSTPLATZ } from '../support/app';
import { API_URL } from '../support/environment';
import {
  getVehicleMarkers,
  refuseMapData,
  selectVehicle,
  zoomMap,
} from '../support/map';
import { grantPlus } from '../support/plus';
import type { Scene, Variant } from './scene';

const LEIPZIG_HBF_ID = 'de:14713:8010205';
const WILDER_MANN_ID = 'de:14612:253';

async function openMap(
  page: Page,
  { language }: Variant,
  settings = {},
  path = '/map'
): Promise<void> {
  await openApp(page, path, {
    settings: { language, ...settings },
    position: { lat: 51.0478, lon: 13.7402 },
  });
  await getVehicleMarkers(page).first().waitFor({ state: 'attached' });
}

async function openTimeLapse(page: Page, variant: Variant): Promise<void> {
  await grantPlus(page);
  await openMap(page, variant, {}, '/time-lapse');
}

function createStyleScene(name: string, settings: object): Scene {
  return {
    name,
    async open(page, variant) {
      await grantPlus(page);
      await openMap(page, variant, settings);
    },
  };
}

function createJourneyScene(name: string, to: string): Scene {
  return {
    name,
    async open(page, { language }) {
      const response = await page.request.get(`${API_URL}/journeys`, {
        params: { from: POSTPLATZ.id, to },
      });
      const { journeys } = await response.json();
      await openApp(
        page,
        `/journey-map?id=${encodeURIComponent(journeys[0].id)}`,
        { settings: { language } }
      );
      await page.getByTestId('stop-plate').first().waitFor();
    },
  };
}

export const scenes: Scene[] = [
  { name: 'map', open: (page, variant) => openMap(page, variant) },
  ...Object.entries({
    'map-district': -1.5,
    'map-city': -3,
    'map-region': -6,
  }).map(([name, levels]): Scene => ({
    name,
    async open(page, variant) {
      await openMap(page, variant);
      await zoomMap(page, levels);
    },
  })),
  {
    name: 'map-trip',
    async open(page, variant) {
      await openMap(page, variant);
      await selectVehicle(page);
    },
  },
  {
    name: 'map-search',
    async open(page, variant) {
      await openMap(page, variant);
      await page.getByRole('searchbox').fill('platz');
    },
  },
  {
    name: 'map-options',
    async open(page, variant) {
      await openMap(page, variant);
      await page.getByTestId('map-buttons').getByRole('button').first().click();
    },
  },
  {
    name: 'map-refused',
    async open(page, { language }) {
      await refuseMapData(page, '/vehicles');
      await openApp(page, '/map', { settings: { language } });
      await page.getByTestId('map-failure').waitFor();
    },
  },
  {
    name: 'map-offline',
    async open(page, variant) {
      await openMap(page, variant);
      await page.context().setOffline(true);
      await page.getByTestId('map-failure').waitFor();
    },
  },
  createStyleScene('map-paper', {
    mapStyle: 'paper',
    mapColors: 'mode',
    vehicleStyle: 'icon',
  }),
  createStyleScene('map-blueprint', {
    mapStyle: 'blueprint',
    vehicleStyle: 'arrow',
  }),
  createStyleScene('map-delays', { mapColors: 'delay', vehicleStyle: 'badge' }),
  createJourneyScene('journey-map-city', WILDER_MANN_ID),
  createJourneyScene('journey-map-region', LEIPZIG_HBF_ID),
  {
    name: 'time-lapse',
    async open(page, variant) {
      await openTimeLapse(page, variant);
      await page.getByRole('slider').click();
    },
  },
  {
    name: 'time-lapse-lines',
    async open(page, variant) {
      await openTimeLapse(page, variant);
      await page.getByTestId('time-lapse-line').click();
    },
  },
  {
    name: 'time-lapse-refused',
    async open(page, { language }) {
      await grantPlus(page);
      await refuseMapData(page, '/line-trips');
      await openApp(page, '/time-lapse', { settings: { language } });
      await page.getByTestId('time-lapse-line').waitFor();
    },
  },
];

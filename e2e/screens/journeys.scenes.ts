import type { Page } from '@playwright/test';

import {
  breakRequests,
  DRESDEN_HBF,
  openApp,
  POSTPLATZ,
  seedStorage,
} from '../support/app';
import { API_URL } from '../support/environment';
import {
  getPlannerUrl,
  TRAIN_JOURNEY,
  TRAM_JOURNEY,
} from '../support/journeys';
import type { Scene, Variant } from './scene';

const NEAR_POSTPLATZ = { lat: 51.0515, lon: 13.7305 };
const BERLIN = { lat: 52.52, lon: 13.4 };
const TO_LEIPZIG = { to: TRAIN_JOURNEY.to };

interface PlannerScene {
  readonly endpoints?: Record<string, string>;
  readonly position?: typeof BERLIN;
  readonly favourites?: (typeof POSTPLATZ)[];
  /** Runs before the app starts. */
  readonly prepare?: (page: Page) => Promise<unknown>;
  /** The test IDs of the elements to click, in order. */
  readonly clicks?: readonly string[];
  /** The test ID that marks the state. */
  readonly marker?: string;
  readonly finish?: (page: Page) => Promise<unknown>;
}

function createPlannerScene(name: string, scene: PlannerScene): Scene {
  const { endpoints = {}, position, favourites, clicks = [], marker } = scene;
  async function open(page: Page, { language }: Variant): Promise<void> {
    await scene.prepare?.(page);
    await openApp(page, getPlannerUrl(endpoints), {
      settings: { language, ticketOwned: true },
      position,
      favourites,
    });
    for (const testId of clicks) await page.getByTestId(testId).first().click();
    if (marker) await page.getByTestId(marker).first().waitFor();
    await scene.finish?.(page);
  }
  return { name, open };
}

/** Replaces one parameter of the planner's requests. */
function overrideQuery(name: string, value: string) {
  return (page: Page) =>
    page.route(`${API_URL}/journeys?*`, (route) => {
      const url = new URL(route.request().url());
      url.searchParams.set(name, value);
      return route.continue({ url: url.href });
    });
}

function breakTransfer(page: Page): Promise<unknown> {
  return page.route(`${API_URL}/journeys/detail?*`, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    Object.assign(json.legs[0], { delaySec: 240, arrivalDelaySec: 300 });
    json.legs.at(-1).broken = true;
    await route.fulfill({ response, json });
  });
}

const WALK = { endpoints: { to: POSTPLATZ.id }, position: NEAR_POSTPLATZ };
const RESULTS = { endpoints: TRAM_JOURNEY, marker: 'journey-card' };
const DETAIL = {
  endpoints: TRAM_JOURNEY,
  clicks: ['journey-card'],
  marker: 'journey-timeline',
};

const PLANNER_SCENES: Record<string, PlannerScene> = {
  'journeys-start': { marker: 'planner-start' },
  'journeys-recent': {
    position: NEAR_POSTPLATZ,
    favourites: [POSTPLATZ, DRESDEN_HBF],
    prepare: (page) =>
      seedStorage(page, 'journey-preferences', {
        filters: { ticketCoveredOnly: false, stepFreeOnly: false },
        recentJourneys: [TRAIN_JOURNEY, TRAM_JOURNEY],
      }),
    marker: 'recent-journey',
  },
  'journeys-search': {
    favourites: [POSTPLATZ, DRESDEN_HBF],
    clicks: ['endpoint-from'],
  },
  'journeys-results': {
    ...RESULTS,
    endpoints: TO_LEIPZIG,
    position: NEAR_POSTPLATZ,
  },
  'journeys-results-tram': RESULTS,
  'journeys-results-end': {
    ...RESULTS,
    finish: (page) => page.getByTestId('ad-row').scrollIntoViewIfNeeded(),
  },
  'journeys-results-walk': { ...RESULTS, ...WALK },
  'journeys-step-free': { ...RESULTS, clicks: ['filter-stepFreeOnly'] },
  'journeys-next-day': {
    ...RESULTS,
    endpoints: TRAIN_JOURNEY,
    prepare: overrideQuery('time', '2027-01-13T22:00:00+01:00'),
  },
  'journeys-time': { ...RESULTS, clicks: ['time-chip'] },
  'journeys-offline': {
    ...RESULTS,
    finish: (page) => page.context().setOffline(true),
  },
  'journeys-loading': {
    endpoints: TRAM_JOURNEY,
    prepare: (page) => breakRequests(page, '/journeys', 'hang'),
    finish: (page) => page.getByRole('progressbar').waitFor(),
  },
  'journeys-slow': {
    endpoints: TRAM_JOURNEY,
    prepare: (page) => breakRequests(page, '/journeys', 'hang'),
    finish: (page) => page.getByRole('alert').waitFor(),
  },
  'journeys-refused': {
    endpoints: TRAM_JOURNEY,
    prepare: (page) => breakRequests(page, '/journeys', 'refuse'),
    finish: (page) => page.getByRole('alert').waitFor(),
  },
  'journeys-empty': {
    endpoints: TRAM_JOURNEY,
    prepare: (page) =>
      page.route(`${API_URL}/journeys?*`, (route) =>
        route.fulfill({ json: { journeys: [] } })
      ),
    marker: 'planner-problem-noJourney',
  },
  'journeys-same-stop': {
    endpoints: { from: POSTPLATZ.id, to: POSTPLATZ.id },
    marker: 'planner-problem-sameStop',
  },
  'journeys-removed-stop': {
    endpoints: { from: POSTPLATZ.id, to: 'removed' },
    marker: 'planner-problem-unknownStop',
  },
  'journeys-outside-timetable': {
    endpoints: TRAM_JOURNEY,
    prepare: overrideQuery('time', '2040-01-01T08:00:00+01:00'),
    marker: 'planner-problem-outsideTimetable',
  },
  'journeys-no-stop-nearby': {
    endpoints: TO_LEIPZIG,
    position: BERLIN,
    marker: 'planner-problem-noStopNearby',
  },
  'journeys-location-denied': {
    endpoints: TO_LEIPZIG,
    clicks: ['endpoint-from', 'use-location'],
  },
  'journey-detail': {
    ...DETAIL,
    endpoints: TO_LEIPZIG,
    position: NEAR_POSTPLATZ,
  },
  'journey-detail-lift': {
    ...DETAIL,
    endpoints: TRAIN_JOURNEY,
    marker: 'access-badges',
    finish: (page) => page.getByTestId('disruption-banner').waitFor(),
  },
  'journey-detail-walk': { ...DETAIL, ...WALK },
  'journey-detail-tight': DETAIL,
  'journey-detail-stops': { ...DETAIL, clicks: ['journey-card', 'ride-line'] },
  'journey-detail-broken': { ...DETAIL, prepare: breakTransfer },
  'journey-detail-offline': {
    ...DETAIL,
    finish: (page) => page.context().setOffline(true),
  },
};

export const scenes: Scene[] = [
  ...Object.entries(PLANNER_SCENES).map(([name, scene]) =>
    createPlannerScene(name, scene)
  ),
  {
    name: 'journey-detail-loading',
    open: async (page, { language }) => {
      await breakRequests(page, '/journeys/detail', 'hang');
      await openApp(page, '/journey?id=any', { settings: { language } });
      await page.getByRole('progressbar').waitFor();
    },
  },
  {
    name: 'journey-detail-expired',
    open: async (page, { language }) => {
      await openApp(page, '/journey?id=expired', { settings: { language } });
      await page.getByTestId('expired-journey').waitFor();
    },
  },
];

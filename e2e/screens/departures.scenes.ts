import type { Page } from '@playwright/test';

import { breakRequests, DRESDEN_HBF, openApp, POSTPLATZ } from '../support/app';
import { API_URL } from '../support/environment';
import type { Scene, Variant } from './scene';

const NEAR_ALTMARKT = { lat: 51.049, lon: 13.7365 };
const FAVOURITES = [POSTPLATZ, DRESDEN_HBF];

async function openHome(
  page: Page,
  { language }: Variant,
  areaId = 'dresden'
): Promise<void> {
  await openApp(page, '/', {
    settings: { language, areaId },
    favourites: FAVOURITES,
    position: NEAR_ALTMARKT,
  });
  await page
    .getByTestId('stop-card')
    .nth(2)
    .getByTestId('departure-row')
    .first()
    .waitFor();
}

async function openBoard(
  page: Page,
  { language }: Variant,
  stopId = POSTPLATZ.id
): Promise<void> {
  await openApp(page, `/stop/${stopId}`, {
    settings: { language },
    favourites: FAVOURITES,
  });
}

async function openLoadedBoard(
  page: Page,
  variant: Variant,
  stopId?: string
): Promise<void> {
  await openBoard(page, variant, stopId);
  await page.getByTestId('departure-row').first().waitFor();
}

/** A scene that opens a screen and then acts on it. */
function createScene(
  name: string,
  openScreen: (page: Page, variant: Variant) => Promise<void>,
  act: (page: Page) => Promise<unknown>
): Scene {
  return {
    name,
    open: async (page, variant) => {
      await openScreen(page, variant);
      await act(page);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'home', open: openHome },
  createScene(
    'home-empty',
    (page, { language }) => openApp(page, '/', { settings: { language } }),
    (page) => page.getByTestId('location-prompt').waitFor()
  ),
  {
    name: 'home-area-offer',
    open: (page, variant) => openHome(page, variant, 'vogtland'),
  },
  createScene('home-area-sheet', openHome, (page) =>
    page.getByTestId('area-chip').click()
  ),
  createScene('home-reorder', openHome, (page) =>
    page.getByTestId('sort-favourites').click()
  ),
  createScene('home-offline', openHome, (page) =>
    page.context().setOffline(true)
  ),
  createScene('home-search', openHome, (page) =>
    page.getByTestId('stop-search').fill('haupt')
  ),
  createScene('home-search-start', openHome, (page) =>
    page.getByTestId('stop-search').focus()
  ),
  createScene('home-search-empty', openHome, (page) =>
    page.getByTestId('stop-search').fill('xyz')
  ),
  { name: 'stop-board', open: openLoadedBoard },
  {
    name: 'stop-board-station',
    open: (page, variant) => openLoadedBoard(page, variant, DRESDEN_HBF.id),
  },
  createScene(
    'stop-board-access',
    (page, variant) => openLoadedBoard(page, variant, DRESDEN_HBF.id),
    (page) => page.getByTestId('access-badges').click()
  ),
  createScene('stop-board-arrivals', openLoadedBoard, (page) =>
    page.getByRole('tab').last().click()
  ),
  createScene('stop-board-filtered', openLoadedBoard, (page) =>
    page.getByTestId('line-chip-2').click()
  ),
  createScene('stop-board-plan-journey', openLoadedBoard, (page) =>
    page.getByTestId('plan-journey-button').click()
  ),
  createScene('stop-board-offline', openLoadedBoard, (page) =>
    page.context().setOffline(true)
  ),
  createScene(
    'stop-board-removed',
    (page, variant) => openBoard(page, variant, 'removed'),
    (page) => page.getByTestId('removed-stop').waitFor()
  ),
  {
    name: 'stop-board-empty',
    open: async (page, variant) => {
      await page.route(`${API_URL}/departures?*`, async (route) => {
        const response = await route.fetch();
        await route.fulfill({
          response,
          json: { ...(await response.json()), departures: [] },
        });
      });
      await openBoard(page, variant);
      await page.getByTestId('line-chip-2').waitFor();
    },
  },
  ...(
    [
      ['loading', 'hang', 'progressbar'],
      ['slow', 'hang', 'alert'],
      ['refused', 'refuse', 'alert'],
    ] as const
  ).map(([state, fault, role]): Scene => ({
    name: `stop-board-${state}`,
    open: async (page, variant) => {
      await breakRequests(page, '/departures', fault);
      await openBoard(page, variant);
      await page.getByRole(role).first().waitFor();
    },
  })),
  createScene('trip', openLoadedBoard, async (page) => {
    await page
      .getByTestId('departure-row')
      .filter({ hasText: 'Bühlau' })
      .first()
      .click();
    await page.getByTestId('trip-stops').waitFor();
  }),
];

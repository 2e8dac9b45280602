import type { Page } from '@playwright/test';

import { DRESDEN_HBF, openApp, POSTPLATZ, seedStorage } from '../support/app';
import { grantPlus, seedBilling } from '../support/plus';
import type { Scene, Variant } from './scene';

const ALBERTPLATZ = {
  id: 'de:14612:13',
  name: 'Albertplatz',
  town: 'Dresden',
  lat: 51.0628,
  lon: 13.7462,
};
const FAVOURITES = [POSTPLATZ, DRESDEN_HBF, ALBERTPLATZ];
const NEAR_POSTPLATZ = { lat: 51.0497, lon: 13.7363 };
const BOARD_PATH = `/board/${POSTPLATZ.id}`;

function createOfferScene(
  name: string,
  billing: Parameters<typeof seedBilling>[1],
  testId: string,
  clickedTestId?: string
): Scene {
  return {
    name,
    async open(page, { language }) {
      await seedBilling(page, billing);
      await openApp(page, '/plus', { settings: { language } });
      if (clickedTestId) await page.getByTestId(clickedTestId).click();
      await page.getByTestId(testId).waitFor();
    },
  };
}

interface PaidSceneOptions {
  readonly name: string;
  readonly path: string;
  /** The element that marks the state. */
  readonly testId: string;
  readonly favourites?: typeof FAVOURITES;
  readonly prepare?: (page: Page) => Promise<unknown>;
  readonly interact?: (page: Page) => Promise<unknown>;
}

function createPaidScene({
  name,
  path,
  testId,
  favourites = FAVOURITES,
  prepare,
  interact,
}: PaidSceneOptions): Scene {
  return {
    name,
    isLandscape: path.startsWith('/board/'),
    async open(page: Page, { language }: Variant) {
      await grantPlus(page);
      await prepare?.(page);
      await openApp(page, path, {
        settings: { language },
        favourites,
        position: NEAR_POSTPLATZ,
      });
      await page.getByTestId(testId).first().waitFor();
      await interact?.(page);
    },
  };
}

const holdRequests = (pattern: string | RegExp) => (page: Page) =>
  page.route(pattern, () => {});
const abortRequests = (pattern: string | RegExp) => (page: Page) =>
  page.route(pattern, (route) => route.abort());

export const scenes: Scene[] = [
  createOfferScene('plus', {}, 'plus-purchase'),
  createOfferScene('plus-loading', { mode: 'slow' }, 'plus-restore'),
  createOfferScene(
    'plus-unavailable',
    { mode: 'unreachable' },
    'plus-unavailable'
  ),
  createOfferScene('plus-lapsed', { owns: 'lapsed' }, 'plus-purchase'),
  createOfferScene(
    'plus-cancelled',
    { mode: 'cancel' },
    'plus-outcome',
    'plus-purchase'
  ),
  createOfferScene(
    'plus-failed',
    { mode: 'fail' },
    'plus-outcome',
    'plus-purchase'
  ),
  createOfferScene(
    'plus-pending',
    { mode: 'pending' },
    'plus-outcome',
    'plus-purchase'
  ),
  createOfferScene(
    'plus-nothing-to-restore',
    {},
    'plus-outcome',
    'plus-restore'
  ),
  createOfferScene('plus-trial', {}, 'plus-status', 'plus-purchase'),
  createOfferScene('plus-active', { owns: 'active' }, 'plus-status'),
  {
    name: 'plus-ad-row',
    async open(page, { language }) {
      await openApp(page, `/stop/${POSTPLATZ.id}`, { settings: { language } });
      await page.getByTestId('ad-row').scrollIntoViewIfNeeded();
    },
  },

  createPaidScene({
    name: 'board',
    path: BOARD_PATH,
    testId: 'board-departure',
  }),
  createPaidScene({
    name: 'board-station',
    path: `/board/${DRESDEN_HBF.id}`,
    testId: 'board-departure',
  }),
  createPaidScene({
    name: 'board-night',
    path: BOARD_PATH,
    testId: 'board-departure',
    prepare: (page) =>
      seedStorage(page, 'board', { nightMode: 'on', filters: {} }),
  }),
  createPaidScene({
    name: 'board-options',
    path: BOARD_PATH,
    testId: 'board-departure',
    interact: (page) => page.getByTestId('board-options').click(),
  }),
  createPaidScene({
    name: 'board-loading',
    path: BOARD_PATH,
    testId: 'board-day',
    prepare: holdRequests(/\/departures\?/),
  }),
  createPaidScene({
    name: 'board-timetable',
    path: BOARD_PATH,
    testId: 'board-departure',
    prepare: abortRequests(/\/departures\?/),
  }),
  createPaidScene({
    name: 'board-offline',
    path: BOARD_PATH,
    testId: 'board-notice',
    favourites: [],
    prepare: abortRequests(/\/departures\?/),
  }),

  createPaidScene({
    name: 'offline-timetables',
    path: '/offline',
    testId: 'offline-ready',
  }),
  createPaidScene({
    name: 'offline-timetables-empty',
    path: '/offline',
    testId: 'offline-empty',
    favourites: [],
  }),
  createPaidScene({
    name: 'offline-timetables-downloading',
    path: '/offline',
    testId: 'offline-downloading',
    prepare: holdRequests(/offline-packs.*28$/),
  }),
  createPaidScene({
    name: 'offline-timetables-failed',
    path: '/offline',
    testId: 'offline-failure',
    prepare: abortRequests(/offline-packs.*28$/),
    interact: (page) => page.getByTestId('offline-incomplete').waitFor(),
  }),

  createPaidScene({ name: 'widgets', path: '/widgets', testId: 'widget-row' }),
  createPaidScene({
    name: 'widgets-empty',
    path: '/widgets',
    testId: 'widgets-empty',
    favourites: [],
  }),
  createPaidScene({ name: 'app-icon', path: '/app-icon', testId: 'app-icons' }),
];

import type { Page } from '@playwright/test';

import { breakRequests, openApp, POSTPLATZ } from '../support/app';
import type { Scene, Variant } from './scene';

async function openList(page: Page, { language }: Variant): Promise<void> {
  await openApp(page, '/disruptions', {
    settings: { language },
    favourites: [POSTPLATZ],
  });
  await page.getByTestId('disruption-card').first().waitFor();
}

/** Closes the WebSocket, which would otherwise deliver what a broken request cannot. */
async function closeLiveConnection(page: Page): Promise<void> {
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
}

export const scenes: Scene[] = [
  { name: 'disruptions', open: openList },
  {
    name: 'disruptions-offline',
    open: async (page, variant) => {
      await openList(page, variant);
      await page.context().setOffline(true);
    },
  },
  {
    name: 'disruptions-sparse',
    open: async (page, { language }) => {
      await openApp(page, '/disruptions', {
        settings: { language, areaId: 'vogtland' },
      });
      await page.getByTestId('no-disruptions').waitFor();
    },
  },
  ...(
    [
      ['loading', 'hang', 'progressbar'],
      ['slow', 'hang', 'alert'],
      ['refused', 'refuse', 'alert'],
    ] as const
  ).map(([state, fault, role]): Scene => ({
    name: `disruptions-${state}`,
    open: async (page, { language }) => {
      await closeLiveConnection(page);
      await breakRequests(page, '/disruptions', fault);
      await openApp(page, '/disruptions', { settings: { language } });
      await page.getByRole(role).first().waitFor();
    },
  })),
  {
    name: 'disruption-detail',
    open: async (page, variant) => {
      await openList(page, variant);
      await page.getByTestId('disruption-card').nth(1).click();
      await page.getByTestId('disruption-details').waitFor();
    },
  },
  {
    name: 'disruption-withdrawn',
    open: async (page, { language }) => {
      await openApp(page, '/disruption/withdrawn', { settings: { language } });
      await page.getByTestId('withdrawn-disruption').waitFor();
    },
  },
  {
    name: 'disruptions-at-stop',
    open: async (page, { language }) => {
      await openApp(page, `/stop/${POSTPLATZ.id}`, { settings: { language } });
      await page.getByTestId('disruption-banner').click();
      await page.getByRole('dialog').waitFor();
    },
  },
];

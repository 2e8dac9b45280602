import { openApp } from '../support/app';
import type { Scene } from './scene';

const INTRO_STEPS = ['language', 'area', 'location'];

export const scenes: Scene[] = [
  ...INTRO_STEPS.map((step, stepIndex): Scene => ({
    name: `intro-${step}`,
    open: async (page) => {
      await page.goto('/');
      await page.getByTestId('intro-continue').waitFor();
      for (let index = 0; index < stepIndex; index++) {
        await page.getByTestId('intro-continue').click();
      }
    },
  })),
  {
    name: 'more',
    open: async (page, { language }) => {
      await openApp(page, '/more', {
        settings: { language, ticketOwned: true },
      });
      await page.getByRole('switch').waitFor();
    },
  },
  {
    name: 'not-found',
    open: async (page, { language }) => {
      await openApp(page, '/no-such-page', { settings: { language } });
      await page.getByTestId('not-found').waitFor();
    },
  },
  {
    name: 'storage-damaged',
    open: async (page, { language }) => {
      await page.addInitScript(() => localStorage.setItem('favourites', '{'));
      await openApp(page, '/', { settings: { language } });
      await page.getByTestId('storage-notice').waitFor();
    },
  },
];

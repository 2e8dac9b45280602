import type { Page } from '@playwright/test';

import { openApp } from '../support/app';
import type { Scene, Variant } from './scene';

async function openPackages(page: Page, { language }: Variant): Promise<void> {
  await openApp(page, '/licences/packages', { settings: { language } });
  await page.getByTestId('package-row').first().waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'licences',
    open: async (page, { language }) => {
      await openApp(page, '/licences', { settings: { language } });
      await page.getByTestId('independence-statement').waitFor();
    },
  },
  { name: 'licences-packages', open: openPackages },
  {
    name: 'licences-text',
    open: async (page, variant) => {
      await openPackages(page, variant);
      await page.getByTestId('package-row').first().click();
      await page.getByRole('dialog').waitFor();
    },
  },
];

import type { Page } from '@playwright/test';

import { DRESDEN_HBF, POSTPLATZ } from './app';

const WILDER_MANN_ID = 'de:14612:253';
const LEIPZIG_HBF_ID = 'de:14713:8010205';

/** The first option is two trams with a 2-minute transfer. */
export const TRAM_JOURNEY = { from: POSTPLATZ.id, to: WILDER_MANN_ID };
/** The first option is an ICE. */
export const TRAIN_JOURNEY = { from: DRESDEN_HBF.id, to: LEIPZIG_HBF_ID };

export function getPlannerUrl(endpoints: Record<string, string>): string {
  return `/journeys?${new URLSearchParams(endpoints)}`;
}

export async function chooseStop(
  page: Page,
  endpoint: 'from' | 'to',
  name: string
): Promise<void> {
  await page.getByTestId(`endpoint-${endpoint}`).click();
  await page.getByTestId('endpoint-search').fill(name);
  await page.getByRole('button', { name }).first().click();
}

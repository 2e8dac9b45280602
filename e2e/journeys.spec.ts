import type { Locator, Page } from '@playwright/test';

import { DRESDEN_HBF, openApp, POSTPLATZ } from './support/app';
import {
  chooseStop,
  getPlannerUrl,
  TRAIN_JOURNEY,
  TRAM_JOURNEY,
} from './support/journeys';
import { expect, test } from './support/test';

function getFirstOption(page: Page): Locator {
  return page.getByTestId('journey-card').first();
}

async function pickDate(page: Page, date: string, time: string) {
  await page.getByTestId('time-chip').click();
  for (const [label, value] of [
    ['Date', date],
    ['Time', time],
  ]) {
    await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
    await page.getByRole('textbox', { name: label }).fill(value);
    await page.getByRole('button', { name: 'Done' }).last().click();
    await expect(page.getByRole('textbox')).toHaveCount(0);
  }
  await page.getByRole('button', { name: 'Done' }).click();
}

test('acceptance check 6: with the ticket on, a long-distance train is "not covered (guide only)"', async ({
  page,
}) => {
  await openApp(page, '/more');
  await page.getByRole('switch', { name: 'Deutschlandticket' }).click();
  await page.goto(getPlannerUrl(TRAIN_JOURNEY));

  await expect(getFirstOption(page)).toContainText('ICE');
  await expect(getFirstOption(page)).toContainText('Not covered (guide only)');
});

test('acceptance check 6: with the ticket on, a tram-only journey is "covered"', async ({
  page,
}) => {
  await openApp(page, '/journeys', { settings: { ticketOwned: true } });
  await chooseStop(page, 'from', 'Postplatz');
  await chooseStop(page, 'to', 'Wilder Mann');

  await expect(getFirstOption(page)).toContainText('Covered (guide only)');
});

test('acceptance check 7: a 2-minute transfer has an icon in the list and a note in the detail', async ({
  page,
}) => {
  await openApp(page, getPlannerUrl(TRAM_JOURNEY));

  const badge = getFirstOption(page).getByTestId('journey-badge-tight');
  await expect(badge.locator('svg')).toBeVisible();
  await getFirstOption(page).click();

  const note = page.getByTestId('transfer-note');
  await expect(note).toContainText('Tight transfer: 2 min');
  await expect(note).toContainText(/next connection arrives at 08:\d\d/);
});

test('"Deutschlandticket only" replaces the ICE with a regional train', async ({
  page,
}) => {
  await openApp(page, getPlannerUrl(TRAIN_JOURNEY));
  await page.getByRole('checkbox', { name: 'Deutschlandticket only' }).click();

  await expect(getFirstOption(page)).toContainText('RE50');
  await expect(page.getByText('ICE')).toHaveCount(0);
});

test('"Later" and then "Earlier" return to the first option', async ({
  page,
}) => {
  await openApp(page, getPlannerUrl(TRAIN_JOURNEY));
  await expect(getFirstOption(page)).toContainText('08:20');

  await page.getByRole('button', { name: 'Later' }).click();
  await expect(getFirstOption(page)).not.toContainText('08:20');
  await page.getByRole('button', { name: 'Earlier' }).click();

  await expect(getFirstOption(page)).toContainText('08:20');
});

test('journeys after the last service are marked with their day', async ({
  page,
}) => {
  await openApp(page, getPlannerUrl(TRAIN_JOURNEY));
  await pickDate(page, '2027-01-13', '23:55');

  await expect(
    page.getByRole('heading', { name: 'Tomorrow, Thu 14 Jan' })
  ).toBeVisible();
});

test('a date outside the timetable is explained', async ({ page }) => {
  await openApp(page, getPlannerUrl(TRAIN_JOURNEY));
  await pickDate(page, '2040-01-01', '08:00');

  await expect(
    page.getByText('There is no timetable for this date')
  ).toBeVisible();
});

test('"From here" and "To here" on two boards fill the open planner', async ({
  page,
}) => {
  await openApp(page, '/journeys', { favourites: [POSTPLATZ, DRESDEN_HBF] });
  for (const [stopName, action] of [
    ['Postplatz', 'From here'],
    ['Hauptbahnhof', 'To here'],
  ]) {
    await page.getByRole('tab', { name: 'Departures' }).click();
    await page
      .getByTestId('stop-card')
      .getByText(stopName, { exact: true })
      .first()
      .click();
    await page.getByTestId('plan-journey-button').click();
    await page.getByRole('button', { name: action }).click();
  }

  await expect(page.getByTestId('endpoint-from')).toContainText('Postplatz');
  await expect(page.getByTestId('endpoint-to')).toContainText('Hauptbahnhof');
  await expect(getFirstOption(page)).toBeVisible();
});

test('a recent journey is offered after a restart', async ({ page }) => {
  await openApp(page, getPlannerUrl(TRAM_JOURNEY));
  await getFirstOption(page).waitFor();

  await page.goto('/journeys');
  await page.getByTestId('recent-journey').click();

  await expect(page.getByTestId('endpoint-to')).toContainText('Wilder Mann');
  await expect(getFirstOption(page)).toBeVisible();
});

test('"Show on map" opens the journey on the map', async ({ page }) => {
  await openApp(page, getPlannerUrl(TRAM_JOURNEY));
  await getFirstOption(page).click();
  await page.getByRole('button', { name: 'Show on map' }).click();

  await expect(page.getByTestId('journey-map')).toBeVisible();
});

test('a tablet shows the map beside the detail', async ({ page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openApp(page, getPlannerUrl(TRAM_JOURNEY));
  await getFirstOption(page).click();

  await expect(page.getByTestId('journey-timeline')).toBeInViewport();
  await expect(page.getByTestId('journey-map')).toBeInViewport();
});

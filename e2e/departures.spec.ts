import type { Locator, Page } from '@playwright/test';

import { breakRequests, DRESDEN_HBF, openApp, POSTPLATZ } from './support/app';
import { expect, test } from './support/test';

const POSTPLATZ_URL = `/stop/${POSTPLATZ.id}`;

function findRow(page: Page, headsign: string): Locator {
  return page
    .getByTestId('departure-row')
    .filter({ hasText: headsign })
    .first();
}

test('acceptance check 1: a fresh install in German with Leipzig opens the Departures tab', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await page.getByRole('button', { name: 'Weiter' }).click();
  await page
    .getByRole('radio', { name: 'Leipzig, Halle und Umgebung' })
    .click();
  await page.getByRole('button', { name: 'Weiter' }).click();
  await page.getByRole('button', { name: 'Jetzt nicht' }).click();

  await expect(page.getByRole('heading', { name: 'Abfahrten' })).toBeVisible();
  await expect(page.getByTestId('area-chip')).toHaveText('Leipzig');
  await expect(page.getByText(/Konto|Anmelden/i)).toHaveCount(0);
});

test('acceptance check 2: a departure in 5 minutes with 120 s delay shows "in 7 min" and "+2"', async ({
  page,
}) => {
  await openApp(page, POSTPLATZ_URL);

  await expect(findRow(page, 'Bühlau')).toContainText('in 7 min');
  await expect(findRow(page, 'Bühlau')).toContainText('08:07 +2');
});

test('acceptance check 3: a cancelled trip is struck through and labelled', async ({
  page,
}) => {
  await openApp(page, POSTPLATZ_URL);
  const row = findRow(page, 'Weinböhla');

  await expect(row).toContainText('Cancelled');
  await expect(row.getByText('Weinböhla')).toHaveCSS(
    'text-decoration-line',
    'line-through'
  );
});

test('acceptance check 4: a line chip leaves only the rows of its line', async ({
  page,
}) => {
  await openApp(page, POSTPLATZ_URL);
  await expect(findRow(page, 'Gorbitz')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Tram 11' }).click();

  await expect(page.getByTestId('departure-row')).toHaveCount(20);
  await expect(page.getByRole('button', { name: /^Tram 11 to/ })).toHaveCount(
    20
  );
});

test('acceptance check 5: a starred stop is listed first after a restart, until it is unstarred', async ({
  page,
}) => {
  await openApp(page, '/', { position: DRESDEN_HBF });
  await page.getByRole('searchbox').fill('postplatz dresden');
  await page.getByRole('button', { name: 'Postplatz Dresden' }).click();
  await page
    .getByRole('button', { name: 'Add Postplatz to favourites' })
    .click();

  await page.goto('/');
  await expect(page.getByTestId('stop-card').nth(1)).toContainText(
    'Hauptbahnhof'
  );
  await expect(page.getByTestId('stop-card').first()).toContainText(
    'Postplatz'
  );

  await page
    .getByRole('button', { name: 'Remove Postplatz from favourites' })
    .click();
  await expect(
    page.getByText('No favourites yet — tap the star on any stop.')
  ).toBeVisible();
});

test('acceptance check 9: a Vogtland user in Dresden is offered the switch', async ({
  page,
}) => {
  await openApp(page, '/', {
    settings: { areaId: 'vogtland' },
    position: POSTPLATZ,
  });
  await expect(
    page.getByText('Switch to Dresden and surroundings?')
  ).toBeVisible();

  await page.getByRole('button', { name: 'Switch area' }).click();

  await page.reload();
  await expect(page.getByTestId('area-chip')).toHaveText('Dresden');
});

test('acceptance check 11: a station with an inactive lift shows "out of service"', async ({
  page,
}) => {
  await openApp(page, `/stop/${DRESDEN_HBF.id}`);

  await expect(page.getByTestId('access-badges')).toContainText(
    '1 lift out of service'
  );
});

test('the lift badge opens each lift with the time of its check', async ({
  page,
}) => {
  await openApp(page, `/stop/${DRESDEN_HBF.id}`);
  await page.getByText('1 lift out of service').click();

  await expect(page.getByRole('dialog')).toContainText(
    /Out of service.*Gleis 1\/2 · Checked 08:02/
  );
});

test('the disruption banner follows the selected lines', async ({ page }) => {
  await openApp(page, POSTPLATZ_URL);
  const banner = page.getByTestId('disruption-banner');
  await expect(banner).toContainText('Oberleitungsschaden');

  await page.getByRole('checkbox', { name: 'Tram 11' }).click();

  await expect(banner).toContainText('Gleisbau auf der Bautzner Straße');
  await expect(banner).not.toContainText('Oberleitungsschaden');
});

test('"To here" opens the planner with the stop as destination', async ({
  page,
}) => {
  await openApp(page, POSTPLATZ_URL);
  await page.getByRole('button', { name: 'Plan a journey' }).click();
  await page.getByRole('button', { name: 'To here' }).click();

  await expect(page.getByRole('heading', { name: 'Journeys' })).toBeVisible();
  await expect(page.getByTestId('endpoint-to')).toContainText('Postplatz');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a refused board loads after a retry', async ({ page }) => {
  await breakRequests(page, '/departures', 'refuse');
  await openApp(page, POSTPLATZ_URL);
  await expect(page.getByText('Data temporarily unavailable')).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(findRow(page, 'Bühlau')).toBeVisible();
});

test('a link that starts a fresh install opens after the introduction', async ({
  page,
}) => {
  await page.goto(POSTPLATZ_URL);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Not now' }).click();

  await expect(page.getByRole('heading', { name: 'Postplatz' })).toBeVisible();
});

test('a language chosen under More holds after a restart', async ({ page }) => {
  await openApp(page, '/more');
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Más' })).toBeVisible();
});

test('the dark theme applies on a light system', async ({ page }) => {
  await openApp(page, '/more');
  await page.getByRole('button', { name: 'Theme' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect(page.getByRole('heading', { name: 'More' })).toHaveCSS(
    'color',
    'rgb(242, 244, 243)'
  );
});

for (const timezoneId of ['America/New_York', 'Asia/Taipei']) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('the board shows Berlin times', async ({ page }) => {
      await openApp(page, POSTPLATZ_URL);

      await expect(findRow(page, 'Bühlau')).toContainText('08:07');
    });
  });
}

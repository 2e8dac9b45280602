import { openApp, POSTPLATZ } from './support/app';
import { grantPlus } from './support/plus';
import { expect, test } from './support/test';

const STOP_BOARD_PATH = `/stop/${POSTPLATZ.id}`;

test('acceptance check 8: one ad ends the departures, the map has none, and a purchase removes it', async ({
  page,
}) => {
  const adRow = page.getByTestId('ad-row');
  await openApp(page, '/map');
  await expect(page.getByTestId('map-buttons')).toBeVisible();
  await expect(adRow).toHaveCount(0);

  await page.goto(STOP_BOARD_PATH);
  await adRow.scrollIntoViewIfNeeded();
  await expect(adRow).toHaveCount(1);
  await expect(adRow).toBeInViewport();
  const lastRowBox = await page
    .getByTestId('departure-row')
    .last()
    .boundingBox();
  expect((await adRow.boundingBox())?.y).toBeGreaterThan(
    lastRowBox?.y ?? Infinity
  );

  await adRow.getByRole('button').click();
  await page.getByRole('button', { name: 'Start free trial' }).click();
  await expect(page.getByText('Welcome to Plus')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByTestId('departure-row').first()).toBeVisible();
  await expect(adRow).toHaveCount(0);
});

test("acceptance check 10: in airplane mode, a favourite's Stop Board shows the timetable and the offline banner", async ({
  page,
  context,
}) => {
  // No live board ever arrives, so that every row must come from the pack.
  await page.route(/\/departures(\?|\/batch)/, (route) => route.abort());
  await grantPlus(page);
  await openApp(page, '/offline', { favourites: [POSTPLATZ] });
  await expect(page.getByText('Ready for offline use')).toBeVisible();

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('Postplatz', { exact: true }).click();

  await expect(page).toHaveURL(/\/stop\//);
  await expect(
    page
      .getByText(/^Offline — showing last update 08:0\d$/)
      .filter({ visible: true })
  ).toBeVisible();
  await expect(
    page
      .getByRole('button', {
        name: /^Tram 11 to Bühlau in \d minutes, Platform/,
      })
      .first()
  ).toBeVisible();
  await expect(page.getByTestId('live-mark')).toHaveCount(0);
});

test('the full-screen board keeps its filter after a restart', async ({
  page,
}) => {
  await grantPlus(page);
  await openApp(page, STOP_BOARD_PATH);
  await page.getByTestId('full-screen-button').click();
  await page.getByRole('button', { name: 'Board options' }).click();
  await page
    .getByRole('dialog')
    .getByRole('checkbox', { name: 'Tram 11' })
    .click();

  await page.reload();

  const rows = page.getByTestId('board-departure');
  await expect(rows.first()).toBeVisible();
  await expect(rows.filter({ hasNotText: /^11/ })).toHaveCount(0);
});

test('the dev menu grants Plus', async ({ page }) => {
  await openApp(page, '/plus');

  await page.getByRole('button', { name: 'Dev menu' }).click();
  await page.getByRole('checkbox', { name: 'lifetime' }).click();

  await expect(page.getByText('Yours for life')).toBeVisible();
});

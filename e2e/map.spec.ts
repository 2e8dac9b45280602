import type { Page } from '@playwright/test';

import { openApp } from './support/app';
import {
  getVehicleMarkers,
  refuseMapData,
  selectVehicle,
  zoomMap,
} from './support/map';
import { grantPlus } from './support/plus';
import { expect, test } from './support/test';

async function openMap(page: Page) {
  await openApp(page, '/map');
  await expect(getVehicleMarkers(page).first()).toBeAttached();
}

function getVehiclePositions(page: Page) {
  return getVehicleMarkers(page).evaluateAll((markers) =>
    Object.fromEntries(
      markers.map((marker) => {
        const { x, y } = marker.getBoundingClientRect();
        return [marker.dataset.testid, `${x.toFixed(1)},${y.toFixed(1)}`];
      })
    )
  );
}

async function expectVehicleMovement(page: Page) {
  const before = await getVehiclePositions(page);
  await expect
    .poll(async () => {
      const after = await getVehiclePositions(page);
      return Object.keys(before).some(
        (id) => after[id] && after[id] !== before[id]
      );
    })
    .toBe(true);
}

test('acceptance check 12: a 3-hour time-lapse at ×300 ends after 36 seconds', async ({
  page,
}) => {
  await page.clock.install();
  await grantPlus(page);
  await openMap(page);
  await page.getByRole('button', { name: 'Time-lapse' }).click();
  const clock = page.getByTestId('time-lapse-clock');
  const play = page.getByRole('button', { name: 'Play', exact: true });
  await expect(
    page.getByRole('button', { name: /^Tram 1, choose/ })
  ).toBeVisible();
  await expect(page.getByRole('button', { name: '3 hours' })).toBeVisible();
  await expect(
    page.getByRole('tab', { name: '×300', selected: true })
  ).toBeVisible();
  await expect(play).toBeEnabled();
  await expect(clock).toHaveText('08:00');

  // The page's clock is stepped, so the machine's load cannot affect the result.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await play.click();
  const startPositions = await getVehiclePositions(page);
  await page.clock.fastForward(1000);
  await expect(clock).toHaveText('08:05');
  expect(await getVehiclePositions(page)).not.toEqual(startPositions);

  await page.clock.fastForward(34_000);
  await expect(clock).toHaveText('10:55');
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();

  await page.clock.fastForward(1000);
  await expect(clock).toHaveText('11:00');
  await expect(page.getByRole('button', { name: 'Play again' })).toBeVisible();
});

test('the scrubber moves the time-lapse', async ({ page }) => {
  await grantPlus(page);
  await openApp(page, '/time-lapse');
  await page.getByRole('slider').click();

  await expect(page.getByTestId('time-lapse-clock')).toHaveText(/09:(29|30)/);
});

test('vehicles move', async ({ page }) => {
  await openMap(page);

  await expectVehicleMovement(page);
});

test('vehicles arrive over the WebSocket', async ({ page }) => {
  await page.route('**/vehicles?*', (route) => route.abort());
  await openMap(page);

  await expect(page.getByTestId('map-failure')).toBeHidden();
});

test('the WebSocket closes behind another tab', async ({ page }) => {
  const socketOpened = page.waitForEvent('websocket', (socket) =>
    socket.url().endsWith('/live')
  );
  await openMap(page);
  const socket = await socketOpened;
  await page.getByRole('tab', { name: 'More' }).click();

  await expect.poll(() => socket.isClosed()).toBe(true);
});

test('lines and stops remain when vehicles are refused', async ({ page }) => {
  await refuseMapData(page, '/vehicles');
  await openApp(page, '/map');

  await expect(page.getByText('Data temporarily unavailable')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Stop Postplatz' })
  ).toBeVisible();
});

test('a vehicle opens its trip', async ({ page }) => {
  await openMap(page);
  await selectVehicle(page);

  await expect(page.getByText(/^Position estimated from/)).toBeVisible();
});

test("dragging the trip's sheet down closes it", async ({ page }) => {
  await openMap(page);
  await selectVehicle(page);
  const header = page.getByTestId('trip-header');
  await header.hover();
  await page.mouse.down();
  await page.mouse.move(200, 840, { steps: 10 });
  await page.mouse.up();

  await expect(header).toBeHidden();
});

test('a searched stop opens its board from the map', async ({ page }) => {
  await openMap(page);
  await page.getByRole('searchbox').fill('wilder mann');
  await page
    .getByRole('button', { name: /^Wilder Mann/ })
    .first()
    .click();
  await page
    .getByRole('button', { name: 'Stop Wilder Mann' })
    .getByTestId('stop-plate')
    .click();

  await expect(page).toHaveURL(/\/stop\/de(:|%3A)14612(:|%3A)253/);
});

test('a drag pans the map', async ({ page }) => {
  await openMap(page);
  const stop = page.getByRole('button', { name: 'Stop Postplatz' });
  const { y } = (await stop.boundingBox())!;
  await page.mouse.move(200, 300);
  await page.mouse.down();
  await page.mouse.move(200, 450, { steps: 5 });
  await page.mouse.up();

  await expect
    .poll(async () => (await stop.boundingBox())!.y - y)
    .toBeGreaterThan(100);
});

for (const levels of [0, -1, -2]) {
  test(`no stop plates overlap ${-levels} levels out`, async ({ page }) => {
    await openMap(page);
    await zoomMap(page, levels);

    await expect(async () => {
      const plates = await page
        .getByTestId('stop-plate')
        .evaluateAll((elements) =>
          elements.map((element) => element.getBoundingClientRect().toJSON())
        );
      const overlapping = plates.filter((a) =>
        plates.some(
          (b) =>
            a !== b &&
            a.left < b.right &&
            b.left < a.right &&
            a.top < b.bottom &&
            b.top < a.bottom
        )
      );
      expect(plates.length).toBeGreaterThan(5);
      expect(overlapping).toEqual([]);
    }).toPass();
  });
}

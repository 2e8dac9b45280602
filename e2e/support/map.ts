import type { Locator, Page } from '@playwright/test';

export function getVehicleMarkers(page: Page): Locator {
  return page.locator('[data-testid^="vehicle:"]');
}

/** Presses the vehicle nearest the map's centre, which is drawn first. */
export async function selectVehicle(page: Page): Promise<void> {
  // A moving marker never passes Playwright's stability check.
  await getVehicleMarkers(page).first().click({ force: true });
  await page.getByTestId('trip-header').waitFor();
}

/** Zooms about the map's centre; negative `levels` zoom out. */
export async function zoomMap(page: Page, levels: number): Promise<void> {
  const { width = 0, height = 0 } = page.viewportSize() ?? {};
  await page.mouse.move(width / 2, height / 2);
  // Chromium divides wheel deltas by the emulated pixel ratio.
  const pixelRatio = await page.evaluate(() => devicePixelRatio);
  await page.mouse.wheel(0, -300 * levels * pixelRatio);
}

/** Refuses each request to `path` and closes the WebSocket. */
export async function refuseMapData(page: Page, path: string): Promise<void> {
  await page.routeWebSocket('**/live', (socket) => socket.close());
  await page.route(`**${path}?*`, (route) =>
    route.fulfill({
      status: 503,
      headers: { 'access-control-allow-origin': '*' },
      json: { code: 'unavailable', message: 'Unavailable.' },
    })
  );
}

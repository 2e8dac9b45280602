import { openApp, POSTPLATZ } from './support/app';
import { expect, test } from './support/test';

const LINE_4_TITLE = 'Oberleitungsschaden in Radebeul';

test("a notice on a favourite stop's line leads the list and opens its detail", async ({
  page,
}) => {
  await openApp(page, '/disruptions', { favourites: [POSTPLATZ] });

  await expect(page.getByText('At your stops')).toBeVisible();
  await page.getByTestId('disruption-card').first().click();

  await expect(page.getByRole('heading', { name: LINE_4_TITLE })).toBeVisible();
});

test('an area with sparse data says so', async ({ page }) => {
  await openApp(page, '/disruptions', { settings: { areaId: 'vogtland' } });

  await expect(
    page.getByText('Few reports available for this area.')
  ).toBeVisible();
});

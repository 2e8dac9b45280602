import { openApp } from './support/app';
import { expect, test } from './support/test';

test("More leads to a package's licence text", async ({ page }) => {
  await openApp(page, '/more');
  await page.getByRole('button', { name: 'Data & licences' }).click();
  await page.getByRole('button', { name: 'Open-source licences' }).click();
  await page
    .getByTestId('package-row')
    .filter({ hasText: 'MIT' })
    .first()
    .click();

  await expect(page.getByRole('dialog')).toContainText(
    'Permission is hereby granted'
  );
});

import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';

import { test } from '../support/test';
import type { Scene } from './scene';
import { VARIANTS } from './variants';

const ANIMATION_DURATION_MS = 700;

function loadScenes(): Scene[] {
  const loadModule = createRequire(__filename);
  return readdirSync(__dirname)
    .filter((file) => file.endsWith('.scenes.ts'))
    .flatMap((file) => loadModule(`./${file}`).scenes);
}

for (const variant of VARIANTS) {
  test.describe(variant.name, () => {
    test.use({
      colorScheme: variant.colorScheme,
      locale: variant.language,
      deviceScaleFactor: 2,
    });

    for (const scene of loadScenes()) {
      test(scene.name, async ({ page }) => {
        const { width, height } = variant.viewport;
        await page.setViewportSize(
          scene.isLandscape && height > width
            ? { width: height, height: width }
            : { width, height }
        );
        await scene.open(page, variant);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({
          path: `screenshots/${variant.name}/${scene.name}.png`,
          style:
            '[data-testid=dev-menu], .__expo_fast_refresh { display: none !important }',
        });
      });
    }
  });
}

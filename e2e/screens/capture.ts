import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';

import type { Page } from '@playwright/test';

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

/** The browser has no text size setting, so this scales each text up to its `data-max-font-scale`. */
async function scaleFonts(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir], input')]
      .filter((element) => element.closest('#root, [role=dialog]'))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight };
      });
    for (const { element, fontSize, lineHeight } of texts) {
      const limit = element.closest<HTMLElement>('[data-max-font-scale]');
      const factor = Math.min(
        scale,
        Number(limit?.dataset.maxFontScale ?? scale)
      );
      element.style.fontSize = `calc(${fontSize} * ${factor})`;
      element.style.lineHeight = `calc(${lineHeight} * ${factor})`;
    }
  }, fontScale);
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
        if (variant.fontScale) await scaleFonts(page, variant.fontScale);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({
          path: `screenshots/${variant.name}/${scene.name}.png`,
          style: '[data-testid=dev-menu] { display: none }',
        });
      });
    }
  });
}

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

/** Makes `useWindowDimensions` report the scale; react-native-web fixes it at 1. */
async function reportFontScale(page: Page, fontScale: number): Promise<void> {
  await page.route(/\.bundle\?/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(
      'fontScale: 1,',
      `fontScale: ${fontScale},`
    );
    await route.fulfill({ response, body });
  });
}

/** The browser has no text size setting, so this scales each text as far as its props allow. */
async function scaleFonts(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    function findLimit(element: HTMLElement): number {
      let fiber = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber')
      )?.[1];
      for (; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        if (props?.allowFontScaling === false) return 1;
        if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
      }
      return scale;
    }

    const texts = [
      ...document.querySelectorAll<HTMLElement>(
        '[dir=auto], [dir=auto] span, input'
      ),
    ].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of texts) {
      const factor = Math.min(scale, findLimit(element));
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
        if (variant.fontScale) await reportFontScale(page, variant.fontScale);
        await scene.open(page, variant);
        if (variant.fontScale) await scaleFonts(page, variant.fontScale);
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

// Renders assets/icons from the SVG files beside this script.
// Usage: npx tsx assets/source/render-icons.ts CHROMIUM_PATH
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

const ICON_SIZE = 1024;
const THUMBNAIL_SIZE = 240;
/** Android shows only the central 72 of an adaptive icon's 108 dp. */
const ADAPTIVE_SCALE = 0.66;

const ICONS = [
  { id: 'default', glyph: 'tram', color: '#FFC61A', gradient: '#0E8A53, #075F39' },
  { id: 'yellow', glyph: 'tram', color: '#14171A', gradient: '#FFD54D, #FFB800' },
  { id: 'night', glyph: 'tram', color: '#4CD48D', gradient: '#23282B, #060708' },
  { id: 'bell', glyph: 'bell', color: '#0A7345', gradient: '#FFFFFF, #E3EFE4' },
];

interface Layer {
  readonly fileName: string;
  readonly size?: number;
  readonly gradient?: string;
  readonly glyph?: string;
  readonly color?: string;
  readonly scale?: number;
}

async function renderLayer(page: Page, layer: Layer): Promise<void> {
  const { size = ICON_SIZE, scale = 1, color = '#FFFFFF' } = layer;
  const svg = layer.glyph ? readFileSync(path.join(__dirname, `${layer.glyph}.svg`), 'utf8') : '';
  const background = layer.gradient ? `linear-gradient(${layer.gradient})` : 'none';
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>
      body { margin: 0; height: 100vh; color: ${color}; background: ${background} }
      svg { display: block; scale: ${scale} }
    </style>${svg}`
  );
  await page.screenshot({
    path: path.join(__dirname, '../icons', `${layer.fileName}.png`),
    omitBackground: !layer.gradient,
  });
}

async function renderIcons(): Promise<void> {
  const layers: Layer[] = ICONS.flatMap(({ id, glyph, color, gradient }) => [
    { fileName: id, glyph, color, gradient },
    { fileName: `${id}-thumbnail`, glyph, color, gradient, size: THUMBNAIL_SIZE },
    { fileName: `${id}-foreground`, glyph, color, scale: ADAPTIVE_SCALE },
    { fileName: `${id}-background`, gradient },
  ]);
  layers.push({ fileName: 'monochrome', glyph: 'tram', scale: ADAPTIVE_SCALE });

  const browser = await chromium.launch({ executablePath: process.argv[2] });
  const page = await browser.newPage();
  for (const layer of layers) await renderLayer(page, layer);
  await browser.close();
}

void renderIcons();

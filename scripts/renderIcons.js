// Renders the PNGs in assets/ from the drawings in assets/source/.

import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { COLOURS } from '../src/theme/colours.js';
import { launchOptions } from '../test/browser/support/chromium.js';

const PLUM = COLOURS.light.accent;

// `share` is the drawing's width as a part of the image's. Android may cut an adaptive icon down
// to a circle of 61%.
const IMAGES = {
  icon: { drawing: 'emblem', size: 1024, share: 0.7, ground: PLUM },
  'adaptive-icon': { drawing: 'emblem', size: 432, share: 0.44 },
  'monochrome-icon': { drawing: 'silhouette', size: 432, share: 0.42 },
  'notification-icon': { drawing: 'silhouette', size: 96, share: 0.92 },
  badge: { drawing: 'emblem', size: 512, share: 0.7, ground: PLUM, radius: '22.5%' },
  'widget-preview': { drawing: 'widget', size: 320, share: 1 },
  favicon: { drawing: 'emblem', size: 48, share: 0.8, ground: PLUM, radius: '22.5%' },
};

async function pageFor({ drawing, share, ground = 'none', radius = 0 }) {
  return `
    <style>
      body { margin: 0 }
      div { height: 100vh; display: grid; place-items: center }
      div { background: ${ground}; border-radius: ${radius} }
      svg { width: ${100 * share}% }
    </style>
    <div>${await readFile(`assets/source/${drawing}.svg`, 'utf8')}</div>`;
}

const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();
for (const [name, image] of Object.entries(IMAGES)) {
  await page.setViewportSize({ width: image.size, height: image.size });
  await page.setContent(await pageFor(image));
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();

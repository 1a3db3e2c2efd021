// Draws the icon and splash images in assets/. Run: npx tsx dev/scripts/drawIcons.ts
import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium';

const ORANGE = '#F97316';
const NAVY = '#151D4F';
const IMAGE_SIZE = 1024;

/** The three faces of an isometric box in a 100-unit square, scaled about its centre. */
function drawBox(scale: number): string {
  return `<g transform="translate(50 50) scale(${scale})" fill="${NAVY}" stroke="${NAVY}"
    stroke-width="3" stroke-linejoin="round">
    <path d="M0 -26 20.4 -14.6 0 -3.2 -20.4 -14.6Z"/>
    <path d="M-23 -9.8 -2.8 1.6V25L-23 13.4Z"/>
    <path d="M23 -9.8 2.8 1.6V25L23 13.4Z"/></g>`;
}

const IMAGES = {
  icon: `<rect width="100" height="100" fill="${ORANGE}"/>${drawBox(1.15)}`,
  // Android masks all but the central 61% of an adaptive icon.
  'adaptive-icon': drawBox(0.78),
  'splash-icon': `<rect width="100" height="100" rx="30" fill="${ORANGE}"/>${drawBox(1)}`,
};

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, shapes] of Object.entries(IMAGES)) {
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();

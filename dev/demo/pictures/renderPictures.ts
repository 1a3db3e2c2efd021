// Renders drawings.ts into pictures.json. Run: npx tsx dev/demo/pictures/renderPictures.ts
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from '../../scripts/chromium';
import { DRAWINGS, type Drawing } from './drawings';

const IMAGE_SIZE = 320;
const JPEG_QUALITY = 82;

function buildPage({ background, shapes }: Drawing): string {
  return `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">
    <linearGradient id="sheen">
      <stop offset="0" stop-color="#fff" stop-opacity="0.05"/>
      <stop offset="0.22" stop-color="#fff" stop-opacity="0.26"/>
      <stop offset="0.5" stop-color="#fff" stop-opacity="0"/>
      <stop offset="1" stop-color="#000" stop-opacity="0.13"/>
    </linearGradient>
    <filter id="blur" y="-100%" height="300%"><feGaussianBlur stdDeviation="1.6"/></filter>
    <rect width="100" height="100" fill="${background}"/>
    <circle cx="50" cy="48" r="38" fill="#fff" opacity="0.4"/>
    <rect y="80" width="100" height="20" fill="#000" opacity="0.04"/>
    <ellipse cx="52" cy="84.5" rx="29" ry="2.6" fill="#000" opacity="0.18" filter="url(#blur)"/>
    ${shapes}</svg>`;
}

async function renderPictures(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  const pictures: Record<string, string> = {};
  for (const [name, drawing] of Object.entries(DRAWINGS)) {
    await page.setContent(buildPage(drawing));
    const image = await page.screenshot({ type: 'jpeg', quality: JPEG_QUALITY });
    pictures[name] = image.toString('base64');
  }
  await browser.close();
  writeFileSync(join(__dirname, 'pictures.json'), `${JSON.stringify(pictures, null, 2)}\n`);
}

void renderPictures();

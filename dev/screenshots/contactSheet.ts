import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import type { Browser } from '@playwright/test';

const PICTURES_PER_SHEET = 5;

/** Writes the pictures side by side to `<pathPrefix>-1.png`, `<pathPrefix>-2.png` and so on. */
export async function writeContactSheets(
  browser: Browser,
  picturePaths: string[],
  pathPrefix: string,
  pixelRatio: number,
): Promise<void> {
  const page = await browser.newPage({ viewport: { width: 2100, height: 900 } });
  for (let index = 0; index < picturePaths.length; index += PICTURES_PER_SHEET) {
    const figures = picturePaths.slice(index, index + PICTURES_PER_SHEET).map(
      (path) => `<div>${basename(path, '.png')}<img style="display:block;zoom:${1 / pixelRatio}"
        src="data:image/png;base64,${readFileSync(path, 'base64')}"></div>`,
    );
    await page.setContent(`<main style="display:inline-flex;gap:12px;padding:12px;
      font:14px sans-serif;background:#D9DBE8">${figures.join('')}</main>`);
    const path = `${pathPrefix}-${index / PICTURES_PER_SHEET + 1}.png`;
    await page.locator('main').screenshot({ path });
    console.log(path);
  }
  await page.close();
}

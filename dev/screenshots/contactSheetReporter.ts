import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from '@playwright/test';
import type { FullConfig, Reporter, Suite } from '@playwright/test/reporter';

import { getChromiumLaunchOptions } from '../scripts/chromium';
import { OUTPUT_DIRECTORY, PIXEL_RATIO } from './output';

const PICTURES_PER_SHEET = 5;

interface Picture {
  name: string;
  path: string;
}

/** With `--sheet`, collects the pictures of all workers in the order of their scenes. */
export default class ContactSheetReporter implements Reporter {
  private suite?: Suite;

  onBegin(_config: FullConfig, suite: Suite): void {
    this.suite = suite;
  }

  async onEnd(): Promise<void> {
    const sheetName = process.env.SCREENSHOT_SHEET;
    if (!sheetName || !this.suite) return;
    const pictures = this.suite
      .allTests()
      .flatMap(({ results }) => results.flatMap(({ attachments }) => attachments))
      .flatMap(({ name, contentType, path }) =>
        contentType === 'image/png' && path ? [{ name, path }] : [],
      );
    await writeContactSheets(pictures, join(OUTPUT_DIRECTORY, sheetName));
  }
}

/** Writes the pictures side by side to `<pathPrefix>-1.png`, `<pathPrefix>-2.png` and so on. */
async function writeContactSheets(pictures: Picture[], pathPrefix: string): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: 2100, height: 900 } });
  for (let index = 0; index < pictures.length; index += PICTURES_PER_SHEET) {
    const figures = pictures.slice(index, index + PICTURES_PER_SHEET).map(
      ({ name, path }) => `<div>${name}<img style="display:block;zoom:${1 / PIXEL_RATIO}"
        src="data:image/png;base64,${readFileSync(path, 'base64')}"></div>`,
    );
    await page.setContent(`<main style="display:inline-flex;gap:12px;padding:12px;
      font:14px sans-serif;background:#D9DBE8">${figures.join('')}</main>`);
    const path = `${pathPrefix}-${index / PICTURES_PER_SHEET + 1}.png`;
    await page.locator('main').screenshot({ path });
    console.log(path);
  }
  await browser.close();
}

import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { stripVTControlCharacters } from 'node:util';

import { type Browser, type ConsoleMessage, expect, type Page, test } from '@playwright/test';

import { openApp } from '../../e2e/support/preview';
import { PHONE_VIEWPORT } from '../../e2e/support/sharedConfig';
import { findSmallControls, findUnlabelledControls, waitUntilStable } from './inspectPage';
import { OUTPUT_DIRECTORY, PIXEL_RATIO } from './output';
import type { Scene } from './scene';
import { createSceneContext } from './sceneContext';
import { VARIANT_GROUPS, VARIANT_NAMES, type VariantGroup } from './variants';

const NARROW_VIEWPORT = { width: 320, height: 640 };
const PHONE_INSETS = { top: 47, bottom: 24 };
const NARROW_INSETS = { top: 20, bottom: 0 };

const scenePattern = new RegExp(process.env.SCREENSHOT_SCENES ?? '');
const selectedVariants = process.env.SCREENSHOT_VARIANTS?.split(',') ?? VARIANT_NAMES;
const scenes = loadScenes().filter(({ name }) => scenePattern.test(name));

for (const group of VARIANT_GROUPS) {
  const variants = group.variants.filter(({ name }) => selectedVariants.includes(name));
  if (variants.length === 0) continue;

  test.describe(group.name, () => {
    let page: Page;
    test.beforeAll(async ({ browser }) => {
      page = await openPhonePage(browser, group);
    });
    test.afterAll(() => page.context().close());

    for (const scene of scenes) {
      test(scene.name, async () => {
        expect(await captureScene(page, scene, { ...group, variants })).toEqual([]);
      });
    }
  });
}

function loadScenes(): Scene[] {
  const directory = join(__dirname, 'scenes');
  const loadModule = createRequire(__filename);
  return readdirSync(directory).flatMap(
    (name) => (loadModule(join(directory, name)) as { scenes?: Scene[] }).scenes ?? [],
  );
}

/** A worker's scenes share one page per group, so each ledger is generated only once for them. */
async function openPhonePage(browser: Browser, group: VariantGroup): Promise<Page> {
  const context = await browser.newContext({
    locale: group.language === 'en' ? 'en-US' : 'zh-CN',
    deviceScaleFactor: PIXEL_RATIO,
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: group.isNarrow ? NARROW_INSETS : PHONE_INSETS,
  });
  return page;
}

/** Writes one picture per variant and returns the problems that it found. */
async function captureScene(page: Page, scene: Scene, group: VariantGroup): Promise<string[]> {
  const problems = new Set<string>();
  function recordError(error: Error): void {
    problems.add(`uncaught error: ${error.message}`);
  }
  function recordMessage(message: ConsoleMessage): void {
    const text = message.text();
    // Chromium logs each 4xx response and failed request, which scenes provoke on purpose.
    const isExpected =
      text.startsWith('Failed to load resource') || scene.expectedError?.test(text);
    if (message.type() === 'error' && !isExpected) {
      problems.add(`console error: ${text.slice(0, 300)}`);
    }
  }
  page.on('pageerror', recordError).on('console', recordMessage);

  try {
    await startScene(page, scene, group);
    await scene.run(createSceneContext(page, group.language));
    for (const { name, colorScheme } of group.variants) {
      await page.emulateMedia({ colorScheme });
      await waitUntilStable(page);
      await savePicture(page, `${scene.name}.${name}`);
    }
    (await findUnlabelledControls(page)).forEach((problem) => problems.add(problem));
    (await findSmallControls(page)).forEach((problem) => problems.add(problem));
  } catch (error) {
    problems.add(stripVTControlCharacters(String(error)).slice(0, 600));
    await savePicture(page, `${scene.name}.${group.name}.failed`);
  }
  page.off('pageerror', recordError).off('console', recordMessage);
  await page.mouse.up();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
  return [...problems];
}

async function startScene(page: Page, scene: Scene, group: VariantGroup): Promise<void> {
  const viewport = group.isNarrow ? NARROW_VIEWPORT : PHONE_VIEWPORT;
  await page.setViewportSize({ ...viewport, height: scene.height ?? viewport.height });
  await page.emulateMedia({ colorScheme: group.variants[0]?.colorScheme });

  const kind = group.isNarrow && scene.ledger === 'demo' ? 'stress' : scene.ledger;
  await openApp(page, {
    ledger: { kind, language: group.language },
    beforeStart: () =>
      page.evaluate(
        async (entries) => {
          await tallyboxDev.clearStorage();
          for (const [key, value] of entries)
            await tallyboxDev.services.secureStore.setItem(key, JSON.stringify(value));
        },
        Object.entries(scene.secureStore ?? {}),
      ),
  });
  await waitUntilStable(page);
}

async function savePicture(page: Page, name: string): Promise<void> {
  const path = join(OUTPUT_DIRECTORY, `${name}.png`);
  await page.screenshot({ path, caret: 'hide' });
  await test.info().attach(name, { path });
}

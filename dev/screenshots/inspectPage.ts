import type { Page } from '@playwright/test';

const STABLE_DURATION_MS = 300;
const STABILITY_TIMEOUT_MS = 5000;
const MINIMUM_TARGET_SIZE = 44;

/** Waits until queries, images and DOM changes have stopped, or an animation proves endless. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(
    async ([stableDuration, timeout]) => {
      const startTime = performance.now();
      let changeTime = startTime;
      const observer = new MutationObserver(() => (changeTime = performance.now()));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      while (performance.now() - changeTime < stableDuration) {
        if (performance.now() - startTime > timeout) break;
        await new Promise((resolve) => requestAnimationFrame(resolve));
        const isBusy =
          tallyboxDev.services.databases.getRunningCount() > 0 ||
          document.fonts.status !== 'loaded';
        if (isBusy) changeTime = performance.now();
      }
      observer.disconnect();
    },
    [STABLE_DURATION_MS, STABILITY_TIMEOUT_MS] as const,
  );
}

/** Describes each visible control that has no role or no accessible name. */
export function findUnlabelledControls(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const controls = document.querySelectorAll<HTMLElement>('button,input,textarea,[tabindex="0"]');
    return Array.from(controls).flatMap((control) => {
      if (!control.checkVisibility() || control.closest('[aria-hidden="true"]')) return [];
      // Icon fonts draw private-use characters, which are not a name.
      const text = control.innerText.replace(/[\uE000-\uF8FF\s]+/g, ' ').trim();
      const name =
        control.getAttribute('aria-label') ?? control.getAttribute('aria-labelledby') ?? text;
      const hasRole = control.hasAttribute('role') || control.tagName !== 'DIV';
      if (hasRole && name) return [];
      const { x, y } = control.getBoundingClientRect();
      const position = `(${Math.round(x)}, ${Math.round(y)})`;
      return [`control without a ${hasRole ? 'name' : 'role'} at ${position} ${name.slice(0, 40)}`];
    });
  });
}

/** Describes each visible control that is narrower or lower than a thumb needs. */
export function findSmallControls(page: Page): Promise<string[]> {
  return page.evaluate((minimumSize) => {
    const controls = document.querySelectorAll<HTMLElement>('button,[tabindex="0"]');
    return Array.from(controls).flatMap((control) => {
      if (!control.checkVisibility() || control.closest('[aria-hidden="true"]')) return [];
      const { offsetWidth: width, offsetHeight: height } = control;
      if (width >= minimumSize && height >= minimumSize) return [];
      const name = control.getAttribute('aria-label') ?? control.innerText;
      return [`control of ${width}×${height}, under ${minimumSize}: ${name.slice(0, 40)}`];
    });
  }, MINIMUM_TARGET_SIZE);
}

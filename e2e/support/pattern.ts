import type { Page } from '@playwright/test';

import { getDotCenter, GRID_SIZE, type Pattern } from '../../lib/lock/pattern';

/** Drags the pointer through the dots of the visible grid and keeps it pressed. */
export async function startPattern(page: Page, pattern: Pattern): Promise<void> {
  const grid = page.getByRole('img', { name: /^(Pattern grid|手势密码九宫格)$/ });
  await grid.hover();
  const box = await grid.boundingBox();
  if (!box) throw new Error('The pattern grid is not visible');
  const cellSize = box.width / GRID_SIZE;
  for (const [index, { x, y }] of pattern.map(getDotCenter).entries()) {
    await page.mouse.move(box.x + x * cellSize, box.y + y * cellSize, { steps: 2 });
    if (index === 0) await page.mouse.down();
  }
}

export async function drawPattern(page: Page, pattern: Pattern): Promise<void> {
  await startPattern(page, pattern);
  await page.mouse.up();
}

// Usage: npm run screenshots -- [scene pattern] [--variants light-en,dark-zh,narrow] [--sheet NAME]
//   [--scale PIXEL_RATIO] [--workers COUNT]
import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';

import { VARIANT_NAMES } from './variants';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    variants: { type: 'string', default: VARIANT_NAMES.join(',') },
    sheet: { type: 'string', default: '' },
    scale: { type: 'string', default: '2' },
    workers: { type: 'string', default: '1' },
  },
});

const unknownVariant = values.variants.split(',').find((name) => !VARIANT_NAMES.includes(name));
if (unknownVariant !== undefined) {
  console.error(`Unknown variant "${unknownVariant}"; expected ${VARIANT_NAMES.join(', ')}`);
  process.exit(2);
}

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    '--config',
    __dirname,
    '--workers',
    values.workers,
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_SCENES: positionals[0] ?? '',
      SCREENSHOT_VARIANTS: values.variants,
      SCREENSHOT_SHEET: values.sheet,
      SCREENSHOT_SCALE: values.scale,
    },
  },
);
process.exit(status ?? 1);

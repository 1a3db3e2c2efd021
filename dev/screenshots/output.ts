import { join } from 'node:path';

import { PROJECT_ROOT } from '../../e2e/support/sharedConfig';

export const OUTPUT_DIRECTORY = join(PROJECT_ROOT, 'screenshots');
export const PIXEL_RATIO = Number(process.env.SCREENSHOT_SCALE ?? 2);

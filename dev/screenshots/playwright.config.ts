import { defineConfig } from '@playwright/test';

import { PROJECT_ROOT, sharedConfig } from '../../e2e/support/sharedConfig';

export default defineConfig(sharedConfig, {
  testMatch: 'capture.spec.ts',
  outputDir: `${PROJECT_ROOT}/.cache/screenshot-run`,
  fullyParallel: true,
  reporter: [['list'], ['./contactSheetReporter.ts']],
  // Each action has its own timeout, and the first scene with a ledger also generates it.
  timeout: 0,
});

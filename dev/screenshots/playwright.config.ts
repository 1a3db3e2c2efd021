import { defineConfig } from '@playwright/test';

import { PROJECT_ROOT, sharedConfig } from '../../e2e/support/sharedConfig';

export default defineConfig(sharedConfig, {
  testMatch: 'capture.spec.ts',
  outputDir: `${PROJECT_ROOT}/.cache/screenshot-run`,
  // Each test reports the failures of all its scenes, whose actions have their own timeouts.
  timeout: 0,
});

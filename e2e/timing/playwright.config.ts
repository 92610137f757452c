import { defineConfig } from '@playwright/test';

import baseConfig from '~/playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.timing.ts',
  outputDir: '../../test-results',
  timeout: 1_200_000,
  webServer: { ...baseConfig.webServer, cwd: '../..' },
});

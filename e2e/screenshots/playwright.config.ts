import { defineConfig } from '@playwright/test';

import type { SceneOptions } from '~/e2e/support/scenes';
import baseConfig from '~/playwright.config';
import { languageSchema } from '~/types/preferences';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig<SceneOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screenshots.ts',
  outputDir: '../../test-results',
  timeout: 240_000,
  webServer: { ...baseConfig.webServer, cwd: '../..' },
  projects: languageSchema.options.flatMap((language) =>
    VIEWPORTS.map((viewport) => ({
      name: `${language}-${viewport.width}`,
      use: { language, viewport, deviceScaleFactor: 2 },
    }))
  ),
});

import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/printer/chromiumPath';
import { E2E_PORT } from './e2e/support/ports';

const baseURL = `http://127.0.0.1:${E2E_PORT}`;

const EXPORT_COMMAND = 'cd dev && npx expo export --platform web --max-workers 2 && cd ..';
const SERVE_COMMAND = 'npx tsx e2e/support/serveExport.ts';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    permissions: ['microphone'],
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        '--disable-gpu',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  webServer: {
    command: process.env.E2E_SKIP_EXPORT ? SERVE_COMMAND : `${EXPORT_COMMAND} && ${SERVE_COMMAND}`,
    url: baseURL,
    timeout: 900_000,
  },
});

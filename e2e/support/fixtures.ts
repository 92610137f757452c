import { test as baseTest, expect } from '@playwright/test';

import { type AppDriver, createAppDriver } from './appDriver';

import { createTranslate, type Translate } from '~/locales';
import type { Language } from '~/types/preferences';

export type AppOptions = { language: Language };

export const test = baseTest.extend<AppOptions & { app: AppDriver; t: Translate }>({
  language: ['en', { option: true }],
  t: ({ language }, provide) => provide(createTranslate(language)),
  async app({ page, language }, provide) {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await provide(createAppDriver(page, language));
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };

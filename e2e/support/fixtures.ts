import { test as baseTest, expect } from '@playwright/test';

import { type AppDriver, createAppDriver } from './appDriver';

import { createTranslate, type Translate } from '~/locales';
import type { Language } from '~/types/preferences';

export type AppOptions = { language: Language };

// react-native-web calls onLayout from a timer, with the handler that it read earlier. If a
// FlashList shrinks meanwhile, that handler names a removed row. A phone uses the current handler.
const STALE_LAYOUT_MESSAGE = 'index out of bounds, not enough layouts';

export const test = baseTest.extend<AppOptions & { app: AppDriver; t: Translate }>({
  language: ['en', { option: true }],
  t: ({ language }, provide) => provide(createTranslate(language)),
  async app({ page, language }, provide) {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => {
      if (!error.message.includes(STALE_LAYOUT_MESSAGE))
        uncaughtErrors.push(error.stack ?? error.message);
    });
    await provide(createAppDriver(page, language));
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import path from 'node:path';

import { type AppOptions, test as appTest, expect } from './fixtures';

export type SceneOptions = AppOptions;

/** Saves the screen in each theme as `screenshots/<language>-<width>-<theme>/<name>.png`. */
type Capture = (name: string) => Promise<void>;

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const THEMES = (['light', 'dark'] as const).filter(
  (theme) => theme === (process.env.SCREENSHOT_THEME ?? theme)
);
/** Sheets and dialogs animate in JavaScript, which Playwright cannot wait for. */
const ANIMATION_DURATION_MS = 600;

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // A notice can be fading out, when its contrast is not what users read.
    .exclude('[role=alert]')
    .options({ resultTypes: ['violations'] })
    // The app has no frames, so axe needs no second page to merge results in.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

export const test = appTest.extend<{ capture: Capture }>({
  capture: ({ page }, provide, { project }) =>
    provide(async (name) => {
      for (const theme of THEMES) {
        await page.emulateMedia({ colorScheme: theme });
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        const directory = path.join(OUTPUT_DIRECTORY, `${project.name}-${theme}`);
        await page.screenshot({ path: path.join(directory, `${name}.png`) });
        expect.soft(await findSeriousViolations(page), `axe: ${name}, ${theme}`).toEqual([]);
      }
    }),
});

export { expect };

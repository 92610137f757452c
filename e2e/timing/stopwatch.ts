// Actions are timed inside the page, because Playwright's own queries are throttled too.
import type { Page } from '@playwright/test';

/** Selectors are CSS. Without `text` the target is clicked; with it, the text is entered. */
type TimedAction = { target: string; text?: string; result: string };

/** Resolves to the milliseconds from the input to the frame that shows `result`. */
export function timeAction(page: Page, action: TimedAction): Promise<number> {
  return page.evaluate(async ({ target, text, result }) => {
    const findVisible = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].find((element) =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true })
      );
    const waitForFrame = () =>
      new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

    const element = findVisible(target);
    if (!element) throw new Error(`No visible element matches ${target}`);
    const startTime = performance.now();
    if (text === undefined) {
      element.click();
    } else {
      element.focus();
      document.execCommand('insertText', false, text);
    }
    do await waitForFrame();
    while (!findVisible(result));
    return performance.now() - startTime;
  }, action);
}

/** Resolves to the milliseconds from the start of the navigation until `result` exists. */
export async function timeLaunch(page: Page, result: string): Promise<number> {
  await page.goto('/', { waitUntil: 'commit' });
  const handle = await page.waitForFunction(
    (selector) => document.querySelector(selector) && performance.now(),
    result,
    { timeout: 120_000 }
  );
  return Number(await handle.jsonValue());
}

export function getMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)];
}

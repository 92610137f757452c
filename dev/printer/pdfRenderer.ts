import { type Browser, chromium } from '@playwright/test';

import { findChromiumPath } from './chromiumPath';

import type { PageLayout } from '~/services/device/printer';

const POINTS_PER_INCH = 72;

let runningBrowser: Promise<Browser> | undefined;

/** Launches Chromium on first use, and again after it has failed to start or has exited. */
async function getBrowser(): Promise<Browser> {
  // The signals keep their default effect, which ends this process and Chromium with it.
  runningBrowser ??= chromium.launch({ executablePath: findChromiumPath(), handleSIGTERM: false });
  try {
    const browser = await runningBrowser;
    if (browser.isConnected()) return browser;
  } catch (error) {
    runningBrowser = undefined;
    throw error;
  }
  runningBrowser = undefined;
  return getBrowser();
}

function toInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

/** Renders with scripts and the network off, so `html` can load data URIs only. */
export async function renderPdf(html: string, pageLayout: PageLayout): Promise<Buffer> {
  const browser = await getBrowser();
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.route('**/*', (route) => route.abort());
    await page.setContent(html);
    const margin = toInches(pageLayout.margin);
    return await page.pdf({
      width: toInches(pageLayout.width),
      height: toInches(pageLayout.height),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
    });
  } finally {
    await page.close();
  }
}

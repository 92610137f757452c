import { chromium, type Page } from '@playwright/test';
import pLimit from 'p-limit';

import { findChromiumPath } from './chromiumPath';

import type { PageLayout } from '~/services/device/printer';

const POINTS_PER_INCH = 72;

// Every document prints on one page, because starting a renderer takes longer than printing.
const enqueue = pLimit(1);
let sharedPage: Page | undefined;

async function launchPage(): Promise<Page> {
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    args: ['--disable-gpu'],
    // SIGTERM keeps its default effect, which ends this process and Chromium with it.
    handleSIGTERM: false,
  });
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  page.on('crash', () => void browser.close());
  await page.route('**/*', (route) => route.abort());
  return page;
}

function toInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

/** Renders with scripts and the network off, so `html` can load data URIs only. */
export function renderPdf(html: string, pageLayout: PageLayout): Promise<Buffer> {
  return enqueue(async () => {
    if (!sharedPage || sharedPage.isClosed()) sharedPage = await launchPage();
    await sharedPage.setContent(html);
    const margin = toInches(pageLayout.margin);
    return sharedPage.pdf({
      width: toInches(pageLayout.width),
      height: toInches(pageLayout.height),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
    });
  });
}

import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import type { PageLayout, Printer } from './printer';

import { withTimeout } from '~/utils/timeout';

const PRINT_TIMEOUT_MS = 120_000;

function createPrintOptions(html: string, { width, height, margin }: PageLayout): FilePrintOptions {
  if (Platform.OS === 'ios') {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    return { html, width, height, margins };
  }
  return {
    // Android ignores `margins`, and takes whole points only.
    html: `${html}<style>@page { margin: ${margin}pt; }</style>`,
    width: Math.round(width),
    height: Math.round(height),
    // The WebView would otherwise scale the document's text by the system font size.
    textZoom: 100,
  };
}

export function createNativePrinter(): Printer {
  // Each call holds a web view in memory, and never settles if the system ends that view.
  const enqueue = pLimit(1);
  return {
    async printToFile(html, pageLayout) {
      const options = createPrintOptions(html, pageLayout);
      const { uri } = await enqueue(() =>
        withTimeout(printToFileAsync(options), PRINT_TIMEOUT_MS, 'printToFileAsync')
      );
      return uri;
    },
  };
}

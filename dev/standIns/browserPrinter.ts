import { type BlobFileServices, writeCacheBlob } from '~/dev/blobFiles';
import type { Printer } from '~/services/device/printer';

// `npm run dev` starts the printer on its own port; the end-to-end server has it at /print.
const PRINTER_URL = process.env.EXPO_PUBLIC_PRINTER_URL ?? '/print';

export function createBrowserPrinter(services: BlobFileServices): Printer {
  return {
    async printToFile(html, pageLayout) {
      const response = await fetch(PRINTER_URL, {
        method: 'POST',
        body: JSON.stringify({ html, pageLayout }),
      });
      if (!response.ok) {
        throw new Error(`${PRINTER_URL} answered ${response.status}: ${await response.text()}`);
      }
      return writeCacheBlob(services, 'print.pdf', await response.blob());
    },
  };
}

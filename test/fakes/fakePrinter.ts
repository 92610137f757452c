import type { FileSystem } from '~/services/device/fileSystem';
import type { PageLayout, Printer } from '~/services/device/printer';
import { joinUri } from '~/utils/uri';

export type FakePrinter = Printer & { printJobs: { html: string; pageLayout: PageLayout }[] };

/** Writes the HTML itself as the PDF file, so that a test can read what was printed. */
export function createFakePrinter(fileSystem: FileSystem): FakePrinter {
  const printJobs: FakePrinter['printJobs'] = [];
  return {
    printJobs,
    async printToFile(html, pageLayout) {
      printJobs.push({ html, pageLayout });
      const uri = joinUri(fileSystem.cacheDirectoryUri, `Print/${printJobs.length}.pdf`);
      await fileSystem.writeText(uri, html);
      return uri;
    },
  };
}

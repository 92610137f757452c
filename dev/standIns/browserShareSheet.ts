import { getDevSettings } from '~/dev/devSettings';
import { showSystemDialog } from '~/dev/panel/SystemDialog';
import type { SharedFile, ShareSheet } from '~/services/device/shareSheet';

const TITLE = 'Share sheet';

async function loadFile({ uri, mimeType }: SharedFile): Promise<File> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`No file to share at ${uri}`);
  const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  return new File([await response.blob()], name, { type: mimeType });
}

export const browserShareSheet: ShareSheet = {
  get supportsMultipleFiles() {
    return !getDevSettings().isSingleFileShare;
  },
  async shareFiles(sharedFiles) {
    const files = await Promise.all(sharedFiles.map(loadFile));
    const batches = browserShareSheet.supportsMultipleFiles ? [files] : files.map((file) => [file]);
    for (const batch of batches) {
      await showSystemDialog({ title: TITLE, files: batch });
    }
  },
  shareText: (text) => showSystemDialog({ title: TITLE, text }),
};

import type { FileSystem } from '~/services/device/fileSystem';
import type { SharedFile, ShareSheet } from '~/services/device/shareSheet';

export type ReceivedFile = SharedFile & { name: string; bytes: Uint8Array; text: string };

export type FakeShareSheet = ShareSheet & {
  supportsMultipleFiles: boolean;
  /** One entry per `shareFiles` call, with the contents that the files had at that time. */
  fileShares: ReceivedFile[][];
  sharedTexts: string[];
};

export function createFakeShareSheet(fileSystem: FileSystem): FakeShareSheet {
  const fileShares: ReceivedFile[][] = [];
  const sharedTexts: string[] = [];

  async function receiveFile(file: SharedFile): Promise<ReceivedFile> {
    if (!file.uri.startsWith(fileSystem.cacheDirectoryUri)) {
      throw new Error(`Shared file ${file.uri} is outside the cache directory`);
    }
    const bytes = Buffer.from(await fileSystem.readBase64(file.uri), 'base64');
    const name = decodeURIComponent(file.uri.slice(file.uri.lastIndexOf('/') + 1));
    return { ...file, name, bytes, text: bytes.toString('utf8') };
  }

  return {
    supportsMultipleFiles: true,
    fileShares,
    sharedTexts,
    async shareFiles(files) {
      fileShares.push(await Promise.all(files.map(receiveFile)));
    },
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
}

import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js/index-native.js';

import type { AdvanceProgress } from './progress';
import { PORTABLE_ZIP_OPTIONS, ZipSource } from './zipSource';

import type { FileSystem } from '~/services/device/fileSystem';
import { throwWriteError } from '~/services/storage/freeSpace';

export const ZIP_MIME_TYPE = 'application/zip';

/** Each function resolves to the size of the entry that it added. */
export type ZipBuilder = {
  addText(name: string, text: string): Promise<number>;
  addFile(name: string, sourceUri: string): Promise<number>;
};

async function writeEntries(
  fileSystem: FileSystem,
  stream: WritableStream<Uint8Array>,
  addEntries: (zip: ZipBuilder) => Promise<void>
): Promise<void> {
  // Photos, audio and PDFs are already compressed, and deflate in JavaScript is slow.
  const writer = new ZipWriter(stream, { ...PORTABLE_ZIP_OPTIONS, level: 0 });
  await addEntries({
    async addText(name, text) {
      const bytes = new TextEncoder().encode(text);
      await writer.add(name, new Uint8ArrayReader(bytes));
      return bytes.length;
    },
    async addFile(name, sourceUri) {
      const source = await fileSystem.openReader(sourceUri);
      await writer.add(name, new ZipSource(source)).finally(() => source.close());
      return source.byteCount;
    },
  });
  await writer.close();
}

/** Streams a zip file to `uri` and resolves to its size. If it rejects, no file remains. */
export async function writeZipFile(
  fileSystem: FileSystem,
  uri: string,
  onBytesWritten: AdvanceProgress,
  addEntries: (zip: ZipBuilder) => Promise<void>
): Promise<number> {
  let byteCount = 0;
  try {
    const file = await fileSystem.openWriter(uri);
    const stream = new WritableStream<Uint8Array>({
      async write(bytes) {
        await file.write(bytes);
        byteCount += bytes.length;
        await onBytesWritten(bytes.length);
      },
    });
    await writeEntries(fileSystem, stream, addEntries).finally(() => file.close());
    const storedByteCount = await fileSystem.getFileSize(uri);
    if (storedByteCount !== byteCount) {
      throw new Error(`Wrote ${storedByteCount} bytes to ${uri}; expected ${byteCount}`);
    }
  } catch (error) {
    await throwWriteError(fileSystem, error, uri);
  }
  return byteCount;
}

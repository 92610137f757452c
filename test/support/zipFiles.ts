import {
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js/index-native.js';

export type ZipContents = Record<string, Buffer | string>;

export async function unzipFiles(bytes: Uint8Array): Promise<Record<string, Buffer>> {
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes)), {
    useWebWorkers: false,
  });
  const contents: Record<string, Buffer> = {};
  for (const entry of await reader.getEntries()) {
    if (!entry.directory)
      contents[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
  }
  return contents;
}

/** Compresses with deflate, as a computer does. */
export async function zipFiles(contents: ZipContents, password?: string): Promise<Buffer> {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, password });
  for (const [name, content] of Object.entries(contents)) {
    await writer.add(name, new Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  }
  return Buffer.from(await writer.close());
}

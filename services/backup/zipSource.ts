// index-native.js is the build of zip.js whose codecs are plain JavaScript; Hermes has no
// WebAssembly. Expo supplies the streams and text codecs that it uses.
import { Reader } from '@zip.js/zip.js/index-native.js';

import type { FileReader } from '~/services/device/fileSystem';

/** Hermes has neither, so leaving them unused everywhere makes tests run the code that ships. */
export const PORTABLE_ZIP_OPTIONS = { useWebWorkers: false, useCompressionStream: false };

/** Gives zip.js random access to a file. */
export class ZipSource extends Reader<FileReader> {
  private readonly file: FileReader;

  constructor(file: FileReader) {
    super(file);
    this.file = file;
    this.size = file.byteCount;
  }

  override readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    return this.file.read(offset, length);
  }
}

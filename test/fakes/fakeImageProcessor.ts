import type { FileSystem } from '~/services/device/fileSystem';
import type { ImageProcessor } from '~/services/device/imageProcessor';
import { joinUri } from '~/utils/uri';

/** In tests, an image file holds its dimensions as JSON. */
export type FakeImage = { width: number; height: number };

export function writeFakeImage(fileSystem: FileSystem, uri: string, image: FakeImage) {
  return fileSystem.writeText(uri, JSON.stringify(image));
}

/** Rejects, as a decoder does, for a file that `writeFakeImage` did not write. */
export function createFakeImageProcessor(fileSystem: FileSystem): ImageProcessor {
  let fileCount = 0;
  return {
    async encodeImage(sourceUri, { maxDimension, format }) {
      const source: FakeImage = JSON.parse(await fileSystem.readText(sourceUri));
      const scale = Math.min(1, maxDimension / Math.max(source.width, source.height));
      const image = {
        width: Math.round(source.width * scale),
        height: Math.round(source.height * scale),
      };
      fileCount += 1;
      const uri = joinUri(fileSystem.cacheDirectoryUri, `encoded/${fileCount}.${format}`);
      await writeFakeImage(fileSystem, uri, image);
      return { uri, ...image };
    },
  };
}

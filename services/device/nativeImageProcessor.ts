import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import pLimit from 'p-limit';

import type { EncodedImage, ImageEncoding, ImageProcessor } from './imageProcessor';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

async function encodeImage(
  sourceUri: string,
  { maxDimension, format, quality }: ImageEncoding
): Promise<EncodedImage> {
  const sharedObjects: { release(): void }[] = [];
  try {
    // Given a URI, `manipulate` decodes at full size: 200 MB for a 50-megapixel photo.
    const source = await Image.loadAsync(sourceUri, {
      maxWidth: maxDimension,
      maxHeight: maxDimension,
    });
    sharedObjects.push(source);
    const context = ImageManipulator.manipulate(source);
    sharedObjects.push(context);
    let image = await context.renderAsync();
    sharedObjects.push(image);

    // The decoders treat the maximum size as a hint, which some formats ignore.
    if (Math.max(image.width, image.height) > maxDimension) {
      const size = image.width >= image.height ? { width: maxDimension } : { height: maxDimension };
      image = await context.resize(size).renderAsync();
      sharedObjects.push(image);
    }

    const saved = await image.saveAsync({ format: SAVE_FORMATS[format], compress: quality });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    sharedObjects.forEach((sharedObject) => sharedObject.release());
    // `loadAsync` always caches to disk, where a copy would outlive the deleted photo.
    await Image.clearDiskCache();
  }
}

export function createNativeImageProcessor(): ImageProcessor {
  const runExclusively = pLimit(1);
  return {
    encodeImage: (sourceUri, encoding) => runExclusively(encodeImage, sourceUri, encoding),
  };
}

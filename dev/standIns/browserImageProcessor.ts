import { writeCacheBlob, type BlobFileServices } from '~/dev/blobFiles';
import type { ImageProcessor } from '~/services/device/imageProcessor';

export function createBrowserImageProcessor(services: BlobFileServices): ImageProcessor {
  return {
    async encodeImage(sourceUri, { maxDimension, format, quality }) {
      const response = await fetch(sourceUri);
      // Decoding applies the EXIF orientation, and a canvas writes no EXIF data.
      const bitmap = await createImageBitmap(await response.blob());
      const scale = Math.min(1, maxDimension / Math.max(bitmap.width, bitmap.height));
      const width = Math.max(1, Math.round(bitmap.width * scale));
      const height = Math.max(1, Math.round(bitmap.height * scale));

      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      if (!context) {
        throw new Error(`No 2D context for a ${width} × ${height} canvas`);
      }
      context.imageSmoothingQuality = 'medium';
      context.drawImage(bitmap, 0, 0, width, height);
      bitmap.close();

      const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
      return { uri: await writeCacheBlob(services, `image.${format}`, blob), width, height };
    },
  };
}

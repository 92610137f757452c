export type ImageEncoding = {
  /** The limit for the longer side, in pixels. A smaller image is not enlarged. */
  maxDimension: number;
  format: 'jpeg' | 'png';
  /** From 0 to 1; applies to JPEG. */
  quality: number;
};

export type EncodedImage = { uri: string; width: number; height: number };

export interface ImageProcessor {
  /** Writes an upright copy without EXIF data to the cache. The caller deletes it. */
  encodeImage(sourceUri: string, encoding: ImageEncoding): Promise<EncodedImage>;
}

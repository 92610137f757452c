import type { AppServices } from './appServices';
import type { PageLayout } from './device/printer';
import { throwWriteError } from './storage/freeSpace';
import { findStoredFileUri } from './storedFiles';
import { createTemporaryUri, deleteCacheFiles } from './temporaryFiles';

import type { DocumentContent } from '~/domain/documentContent';
import { renderDocumentHtml } from '~/pdf/documentHtml';
import type { LocalizedContent } from '~/pdf/printContext';
import type { PaperSize } from '~/types/businessProfile';
import type { Photo } from '~/types/photo';
import { UserError } from '~/utils/userError';

const PAGE_LAYOUTS: Record<PaperSize, PageLayout> = {
  letter: { width: 612, height: 792, margin: 42 },
  a4: { width: 595, height: 842, margin: 42 },
};

/** Forty photos must fit in an email; a larger report may grow in proportion. */
const EMAIL_BYTE_LIMIT = 10_000_000;
const EMAIL_PHOTO_COUNT = 40;
/** A photo prints 3.6 inches wide, so these are about 280 and 200 pixels per inch. */
const PHOTO_DIMENSION = 1024;
const LARGE_REPORT_PHOTO_DIMENSION = 720;
const PHOTO_QUALITY = 0.6;
const MAX_PRINT_ATTEMPT_COUNT = 3;
/** A reprint aims this far below the limit, because smaller images compress less well. */
const REPRINT_SIZE_RATIO = 0.8;

export type PrintServices = Pick<
  AppServices,
  'repository' | 'fileSystem' | 'printer' | 'imageProcessor' | 'createId'
>;

export type PrintProgress = { processedPhotoCount: number; photoCount: number };

export type PrintControls = {
  onProgress?(progress: PrintProgress): void;
  /** Stops the work before the next photo. */
  signal?: AbortSignal;
};

/** Data URIs by stored path, because the native printers load no local files. */
type ImageSources = Map<string, string>;

async function readDataUri(services: PrintServices, uri: string): Promise<string> {
  const mimeType = uri.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return `data:${mimeType};base64,${await services.fileSystem.readBase64(uri)}`;
}

async function readLogoAndSignature(
  services: PrintServices,
  { profile, signature }: DocumentContent
): Promise<ImageSources> {
  const sources: ImageSources = new Map();
  for (const path of [profile.logoPath, signature?.filePath]) {
    const uri = path && (await findStoredFileUri(services, path));
    if (path && uri) sources.set(path, await readDataUri(services, uri));
  }
  return sources;
}

async function encodePhoto(
  services: PrintServices,
  sourceUri: string,
  maxDimension: number
): Promise<string> {
  const { uri } = await services.imageProcessor.encodeImage(sourceUri, {
    maxDimension,
    format: 'jpeg',
    quality: PHOTO_QUALITY,
  });
  try {
    return await readDataUri(services, uri);
  } finally {
    await deleteCacheFiles(services.fileSystem, [uri]);
  }
}

/** One at a time, to bound memory. */
async function encodePhotos(
  services: PrintServices,
  photos: Photo[],
  maxDimension: number,
  { onProgress, signal }: PrintControls
): Promise<ImageSources> {
  const sources: ImageSources = new Map();
  for (const [index, { filePath }] of photos.entries()) {
    if (signal?.aborted) throw new Error(`Printing was aborted before photo ${filePath}`);
    onProgress?.({ processedPhotoCount: index, photoCount: photos.length });
    const uri = await findStoredFileUri(services, filePath);
    try {
      if (uri) sources.set(filePath, await encodePhoto(services, uri, maxDimension));
    } catch (error) {
      throw new UserError(`Cannot encode ${filePath}: ${error}`, 'documents.errors.photoFailed', {
        position: index + 1,
      });
    }
  }
  onProgress?.({ processedPhotoCount: photos.length, photoCount: photos.length });
  return sources;
}

async function printWithinSizeLimit(
  services: PrintServices,
  content: LocalizedContent,
  pdfUri: string,
  controls: PrintControls
): Promise<void> {
  const { fileSystem, printer } = services;
  const { photos, profile } = content;
  const fixedSources = await readLogoAndSignature(services, content);
  const byteLimit = EMAIL_BYTE_LIMIT * Math.max(1, photos.length / EMAIL_PHOTO_COUNT);
  let maxDimension =
    photos.length > EMAIL_PHOTO_COUNT ? LARGE_REPORT_PHOTO_DIMENSION : PHOTO_DIMENSION;

  // A PDF writer may store images less compressed than it received them, so only the printed
  // file tells whether the photos are small enough.
  for (let attemptCount = 1; attemptCount <= MAX_PRINT_ATTEMPT_COUNT; attemptCount += 1) {
    const photoSources = await encodePhotos(services, photos, maxDimension, controls);
    const html = renderDocumentHtml({
      ...content,
      getImageSource: (path) => photoSources.get(path) ?? fixedSources.get(path),
    });
    const printedUri = await printer.printToFile(html, PAGE_LAYOUTS[profile.paperSize]);
    await fileSystem.moveFile(printedUri, pdfUri);

    const byteCount = await fileSystem.getFileSize(pdfUri);
    if (!byteCount) throw new Error(`The printer wrote an empty file to ${printedUri}`);
    if (byteCount <= byteLimit || photos.length === 0) break;
    maxDimension = Math.floor(
      maxDimension * Math.sqrt((REPRINT_SIZE_RATIO * byteLimit) / byteCount)
    );
  }
}

/** Resolves to the URI of a temporary PDF, which the caller deletes. */
export async function printDocument(
  services: PrintServices,
  content: LocalizedContent,
  controls: PrintControls
): Promise<string> {
  const pdfUri = createTemporaryUri(services, 'preview.pdf');
  try {
    await printWithinSizeLimit(services, content, pdfUri, controls);
  } catch (error) {
    await throwWriteError(services.fileSystem, error, pdfUri);
  }
  return pdfUri;
}

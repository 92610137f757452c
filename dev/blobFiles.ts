import type { AppServices } from '~/services/appServices';
import { createTemporaryUri } from '~/services/temporaryFiles';

export type BlobFileServices = Pick<AppServices, 'fileSystem' | 'createId'>;

/** Stores `blob` in the cache directory and resolves to a URI that ends in `fileName`. */
export async function writeCacheBlob(
  services: BlobFileServices,
  fileName: string,
  blob: Blob
): Promise<string> {
  const uri = createTemporaryUri(services, fileName);
  const writer = await services.fileSystem.openWriter(uri);
  await writer.write(new Uint8Array(await blob.arrayBuffer()));
  await writer.close();
  return uri;
}

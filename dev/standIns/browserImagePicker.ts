import { writeCacheBlob, type BlobFileServices } from '~/dev/blobFiles';
import { chooseFiles } from '~/dev/chooseFiles';
import { getDevSettings } from '~/dev/devSettings';
import type { ImagePicker, PickResult } from '~/services/device/imagePicker';

/** A file chooser stands in for both the camera and the photo library. */
export function createBrowserImagePicker(services: BlobFileServices): ImagePicker {
  async function pickImages(isDenied: boolean, selectionLimit: number): Promise<PickResult> {
    if (isDenied) {
      return { status: 'denied' };
    }
    const uris: string[] = [];
    for (const file of await chooseFiles({ accept: 'image/*', multiple: selectionLimit > 1 })) {
      uris.push(await writeCacheBlob(services, file.name, file));
    }
    return uris.length > 0 ? { status: 'picked', uris } : { status: 'cancelled' };
  }

  return {
    takePhoto: () => pickImages(getDevSettings().isCameraDenied, 1),
    pickFromLibrary: (selectionLimit) =>
      pickImages(getDevSettings().isPhotoLibraryDenied, selectionLimit),
    getPendingUris: async () => [],
  };
}

import { writeFakeImage, type FakeImage } from './fakeImageProcessor';

import type { FileSystem } from '~/services/device/fileSystem';
import type { ImagePicker, PickResult } from '~/services/device/imagePicker';
import { joinUri } from '~/utils/uri';

/** A corrupt image is a file that the processor cannot decode. */
export type PickedImage = FakeImage | 'corrupt';

export const CAMERA_IMAGE: FakeImage = { width: 4032, height: 3024 };

export type FakeImagePicker = ImagePicker & {
  isCameraDenied: boolean;
  isLibraryDenied: boolean;
  /** What the user picks from either source; an empty list cancels. */
  images: PickedImage[];
  /** What was picked while Android had destroyed the activity. */
  pendingImages: PickedImage[];
  lastSelectionLimit: number | null;
};

export function createFakeImagePicker(fileSystem: FileSystem): FakeImagePicker {
  let fileCount = 0;

  async function writeImages(images: PickedImage[]) {
    const uris: string[] = [];
    for (const image of images) {
      fileCount += 1;
      const uri = joinUri(fileSystem.cacheDirectoryUri, `picked/${fileCount}.heic`);
      await (image === 'corrupt'
        ? fileSystem.writeText(uri, 'corrupt')
        : writeFakeImage(fileSystem, uri, image));
      uris.push(uri);
    }
    return uris;
  }

  async function pickImages(isDenied: boolean, images: PickedImage[]): Promise<PickResult> {
    if (isDenied) {
      return { status: 'denied' };
    }
    return images.length > 0
      ? { status: 'picked', uris: await writeImages(images) }
      : { status: 'cancelled' };
  }

  const picker: FakeImagePicker = {
    isCameraDenied: false,
    isLibraryDenied: false,
    images: [CAMERA_IMAGE],
    pendingImages: [],
    lastSelectionLimit: null,
    takePhoto: () => pickImages(picker.isCameraDenied, picker.images.slice(0, 1)),
    pickFromLibrary(selectionLimit) {
      picker.lastSelectionLimit = selectionLimit;
      return pickImages(picker.isLibraryDenied, picker.images);
    },
    getPendingUris: () => writeImages(picker.pendingImages.splice(0)),
  };
  return picker;
}

import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { PHOTO_ENCODING } from '~/constants/media';
import { createNativeImageProcessor } from '~/services/device/nativeImageProcessor';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const SOURCE_URI = 'file:///cache/1.heic';

/** Mocks a decoder that yields an image of this size, and counts the unreleased native objects. */
function mockDecodedImage(size: { width: number; height: number }) {
  const objectCounts = { current: 0, peak: 0 };
  function createSharedObject<Members>(members: Members) {
    objectCounts.current += 1;
    objectCounts.peak = Math.max(objectCounts.peak, objectCounts.current);
    return { ...members, release: () => (objectCounts.current -= 1) };
  }

  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/encoded.jpg', ...size }));
  const renderAsync = async () => createSharedObject({ ...size, saveAsync });
  const resize = jest.fn(() => ({ renderAsync }));
  (Image.loadAsync as jest.Mock).mockImplementation(async () => createSharedObject({}));
  (ImageManipulator.manipulate as jest.Mock).mockImplementation(() =>
    createSharedObject({ renderAsync, resize })
  );
  return { objectCounts, saveAsync, resize };
}

const processor = createNativeImageProcessor();

beforeEach(() => jest.resetAllMocks());

test('decodes at the maximum dimension instead of at full size', async () => {
  mockDecodedImage({ width: 2048, height: 1536 });

  await processor.encodeImage(SOURCE_URI, PHOTO_ENCODING);

  expect(Image.loadAsync).toHaveBeenCalledWith(SOURCE_URI, { maxWidth: 2048, maxHeight: 2048 });
});

test('encodes a small image again without enlarging it, which drops its EXIF data', async () => {
  const { saveAsync, resize } = mockDecodedImage({ width: 640, height: 480 });

  const image = await processor.encodeImage(SOURCE_URI, PHOTO_ENCODING);

  expect(image).toEqual({ uri: 'file:///cache/encoded.jpg', width: 640, height: 480 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
  expect(resize).not.toHaveBeenCalled();
});

test.each([
  [{ width: 4032, height: 3024 }, { width: 2048 }],
  [{ width: 3024, height: 4032 }, { height: 2048 }],
])('resizes only the longer side when the decoder yields %j', async (size, expectedSize) => {
  const { resize } = mockDecodedImage(size);

  await processor.encodeImage(SOURCE_URI, PHOTO_ENCODING);

  expect(resize).toHaveBeenCalledWith(expectedSize);
});

test('holds the native objects of one image at a time', async () => {
  const { objectCounts } = mockDecodedImage({ width: 2048, height: 1536 });

  await Promise.all([1, 2, 3].map(() => processor.encodeImage(SOURCE_URI, PHOTO_ENCODING)));

  expect(objectCounts).toEqual({ current: 0, peak: 3 });
});

test('releases the native objects when saving fails', async () => {
  const { objectCounts, saveAsync } = mockDecodedImage({ width: 4032, height: 3024 });
  saveAsync.mockRejectedValue(new Error('write failed'));

  await expect(processor.encodeImage(SOURCE_URI, PHOTO_ENCODING)).rejects.toThrow('write failed');
  expect(objectCounts.current).toBe(0);
});

test('leaves no copy in the disk cache', async () => {
  mockDecodedImage({ width: 2048, height: 1536 });

  await processor.encodeImage(SOURCE_URI, PHOTO_ENCODING);

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

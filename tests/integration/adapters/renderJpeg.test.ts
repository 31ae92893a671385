import { renderJpeg } from '@/adapters/core/renderJpeg';

import { resetFileSystem, writeCacheFile } from './nativeFileSystem';
import { installImageManipulator, readImage, writeSourceImage } from './nativeImageManipulator';
import { createNativeError } from './nativeModules';

const { retainedObjects, saveImage } = installImageManipulator();

beforeEach(() => {
  resetFileSystem();
  retainedObjects.clear();
});

test.each([
  [400, 300, { width: 100, height: 75 }],
  [300, 400, { width: 75, height: 100 }],
  [80, 60, { width: 80, height: 60 }],
])('renders %i × %i px within 100 px as %j', async (width, height, expectedSize) => {
  const { uri } = await renderJpeg(writeSourceImage(width, height).uri, 100);

  expect(readImage(uri)).toMatchObject(expectedSize);
});

test('re-encodes an image that needs no resizing', async () => {
  const { uri } = await renderJpeg(writeSourceImage(80, 60).uri, 100);

  expect(readImage(uri)).toMatchObject({ format: 'jpeg', compress: 0.8 });
});

test('rejects a file that is not an image', async () => {
  await expect(renderJpeg(writeCacheFile('downloads', '<html>').uri, 100)).rejects.toMatchObject({
    code: 'ERR_IMAGE_LOADING_FAILED',
  });
});

test('releases the native bitmaps', async () => {
  await renderJpeg(writeSourceImage(400, 300).uri, 100);

  expect(retainedObjects.size).toBe(0);
});

test('releases the native bitmaps when the write fails', async () => {
  saveImage.mockRejectedValueOnce(createNativeError('ERR_IMAGE_WRITE_FAILED'));

  await expect(renderJpeg(writeSourceImage(400, 300).uri, 100)).rejects.toThrow();

  expect(retainedObjects.size).toBe(0);
});

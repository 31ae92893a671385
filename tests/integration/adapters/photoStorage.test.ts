import { File, Paths } from 'expo-file-system';

import { createPhotoStorage } from '@/adapters/core/photoStorage';

import {
  listCacheFileUris,
  nativeFileSystem,
  resetFileSystem,
  writeCacheFile,
} from './nativeFileSystem';
import { installImageManipulator, readImage, writeSourceImage } from './nativeImageManipulator';
import { createNativeError } from './nativeModules';

const PHOTO_NAME = 'ada.1.jpg';
const JPEG_HEADER = Uint8Array.of(0xff, 0xd8, 0xff);

installImageManipulator();
const storage = createPhotoStorage();

beforeEach(resetFileSystem);

describe('importPhoto', () => {
  test.each([
    [4032, 3024, { width: 1200, height: 900 }],
    [3024, 4032, { width: 900, height: 1200 }],
    [1201, 1201, { width: 1200, height: 1200 }],
    [800, 600, { width: 800, height: 600 }],
  ])('stores %i × %i px as %j', async (width, height, expectedSize) => {
    await storage.importPhoto(writeSourceImage(width, height).uri, PHOTO_NAME);

    expect(readImage((await storage.getPhotoUri(PHOTO_NAME))!)).toMatchObject(expectedSize);
  });

  test('stores the photo in the document directory, which the system never purges', async () => {
    await storage.importPhoto(writeSourceImage(800, 600).uri, PHOTO_NAME);

    expect(new File(Paths.document, 'photos', PHOTO_NAME).exists).toBe(true);
  });

  test('keeps the source file', async () => {
    const sourceFile = writeSourceImage(800, 600);

    await storage.importPhoto(sourceFile.uri, PHOTO_NAME);

    expect(sourceFile.exists).toBe(true);
  });

  test('leaves no copy in the cache', async () => {
    await storage.importPhoto(writeSourceImage(800, 600).uri, PHOTO_NAME);

    expect(listCacheFileUris()).toEqual([]);
  });

  test('stores nothing when the source is not an image', async () => {
    const { uri } = writeCacheFile('downloads', '<html>');

    await expect(storage.importPhoto(uri, PHOTO_NAME)).rejects.toThrow();

    expect(await storage.listPhotoNames()).toEqual([]);
  });
});

describe('a stored photo', () => {
  beforeEach(() => storage.writeBytes(PHOTO_NAME, JPEG_HEADER));

  test('is listed by name', async () => {
    expect(await storage.listPhotoNames()).toEqual([PHOTO_NAME]);
  });

  test('is read as a data URI', async () => {
    expect(await storage.readDataUri(PHOTO_NAME)).toBe('data:image/jpeg;base64,/9j/');
  });

  test('is replaced by a second write', async () => {
    await storage.writeBytes(PHOTO_NAME, Uint8Array.of(1));

    expect(await storage.readBytes(PHOTO_NAME)).toEqual(Uint8Array.of(1));
  });

  test('is unchanged by an interrupted write', async () => {
    jest
      .spyOn(nativeFileSystem.FileSystemFile.prototype, 'write')
      .mockImplementationOnce(async function (this: File) {
        this.writeSync(Uint8Array.of(1));
        throw createNativeError('ERR_UNABLE_TO_WRITE');
      });

    await expect(storage.writeBytes(PHOTO_NAME, Uint8Array.of(1, 2))).rejects.toThrow();

    expect(await storage.readBytes(PHOTO_NAME)).toEqual(JPEG_HEADER);
  });

  test('is not listed after its deletion', async () => {
    await storage.deletePhoto(PHOTO_NAME);

    expect(await storage.listPhotoNames()).toEqual([]);
  });
});

describe('a missing photo', () => {
  test.each(['getPhotoUri', 'readDataUri'] as const)('is null for %s', async methodName => {
    expect(await storage[methodName](PHOTO_NAME)).toBeNull();
  });

  test('rejects readBytes', async () => {
    await expect(storage.readBytes(PHOTO_NAME)).rejects.toThrow('does not exist');
  });

  test('can be deleted', async () => {
    await expect(storage.deletePhoto(PHOTO_NAME)).resolves.toBeUndefined();
  });
});

test.each(['getPhotoUri', 'readBytes', 'writeBytes', 'deletePhoto'] as const)(
  '%s rejects a name with a path separator',
  async methodName => {
    await expect(storage[methodName]('../ada.1.jpg', JPEG_HEADER)).rejects.toThrow('pattern');
  }
);

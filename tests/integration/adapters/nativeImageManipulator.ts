import { File, Paths } from 'expo-file-system';

import { writeCacheFile, writeFile } from './nativeFileSystem';
import { createNativeError, installExpoModule } from './nativeModules';

// An image file holds the JSON of its size and encoding in place of pixels.

export function writeSourceImage(width: number, height: number) {
  return writeFile(new File(Paths.document, 'source.heic'), JSON.stringify({ width, height }));
}

export function readImage(uri: string) {
  return JSON.parse(new File(uri).textSync());
}

/** Follows `boundedSize` in the library's ImageDownsampling.kt. */
function loadImage(uri: string, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
  try {
    const { width, height } = readImage(uri);
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    return { width: Math.round(width * scale), height: Math.round(height * scale) };
  } catch {
    throw createNativeError('ERR_IMAGE_LOADING_FAILED');
  }
}

export function installImageManipulator() {
  const retainedObjects = new Set<object>();
  const saveImage = jest.fn(async (image: object) => ({
    uri: writeCacheFile('ImageManipulator', JSON.stringify(image)).uri,
  }));

  function createSharedObject(methods: object) {
    const sharedObject = { ...methods, release: () => retainedObjects.delete(sharedObject) };
    retainedObjects.add(sharedObject);
    return sharedObject;
  }

  installExpoModule('ExpoImageManipulator', {
    manipulate: (uri, loadOptions) =>
      createSharedObject({
        renderAsync: async () => {
          const size = loadImage(uri, loadOptions);
          return createSharedObject({ saveAsync: options => saveImage({ ...size, ...options }) });
        },
      }),
  });
  return { retainedObjects, saveImage };
}

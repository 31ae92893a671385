import { Directory, File, Paths } from 'expo-file-system';

import { photoNameSchema } from '@/schemas/primitives';
import type { PhotoStorage } from '@/services/core';

import { renderJpeg } from './renderJpeg';
import { deleteIfExists, getTemporaryFile } from './temporaryFiles';

const MAX_PHOTO_DIMENSION = 1200;

function getPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

function getPhotoFile(photoName: string): File {
  return new File(getPhotoDirectory(), photoNameSchema.parse(photoName));
}

export function createPhotoStorage(): PhotoStorage {
  return {
    importPhoto: async (sourceUri, photoName) => {
      const jpegFile = await renderJpeg(sourceUri, MAX_PHOTO_DIMENSION);
      await jpegFile.move(getPhotoFile(photoName));
    },
    getPhotoUri: async photoName => {
      const file = getPhotoFile(photoName);
      return file.exists ? file.uri : null;
    },
    readDataUri: async photoName => {
      const file = getPhotoFile(photoName);
      return file.exists ? `data:image/jpeg;base64,${await file.base64()}` : null;
    },
    readBytes: async photoName => getPhotoFile(photoName).bytes(),
    writeBytes: async (photoName, bytes) => {
      const file = getPhotoFile(photoName);
      // An interrupted write must not leave a truncated file under the final name.
      const temporaryFile = getTemporaryFile(file.name);
      await temporaryFile.write(bytes);
      await temporaryFile.move(file, { overwrite: true });
    },
    listPhotoNames: async () =>
      getPhotoDirectory()
        .list()
        .map(file => file.name),
    deletePhoto: async photoName => deleteIfExists(getPhotoFile(photoName)),
  };
}

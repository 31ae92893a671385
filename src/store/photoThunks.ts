import type { AppThunk } from './types';

/** Stores the image at `sourceUri` for the record with `recordId` and returns its photo name. */
export function importPhoto(recordId: string, sourceUri: string): AppThunk<string> {
  return async (_dispatch, _getState, { services }) => {
    const photoName = `${recordId}.${services.idGenerator.createId()}.jpg`;
    await services.photoStorage.importPhoto(sourceUri, photoName);
    return photoName;
  };
}

/** Copies each stored file in `photoNames` to the record with `recordId`. Returns the new names. */
export function copyPhotos(recordId: string, photoNames: string[]): AppThunk<string[]> {
  return async (dispatch, _getState, { services }) => {
    const uris = await Promise.all(photoNames.map(name => services.photoStorage.getPhotoUri(name)));
    return Promise.all(
      uris.filter(uri => uri !== null).map(uri => dispatch(importPhoto(recordId, uri)))
    );
  };
}

/**
 * Deletes those of `photoNames` that no live or retained record lists at this moment: a later merge
 * can have restored a reference. Never rejects, because the next launch retries.
 */
export function deleteUnreferencedPhotos(photoNames: string[]): AppThunk {
  return async (_dispatch, _getState, { services, recordRepository }) => {
    if (photoNames.length === 0) {
      return;
    }
    try {
      const unreferencedNames = await recordRepository.filterUnreferencedPhotoNames(photoNames);
      await Promise.all(unreferencedNames.map(name => services.photoStorage.deletePhoto(name)));
    } catch (error) {
      services.logger.logError('deleteUnreferencedPhotos', error);
    }
  };
}

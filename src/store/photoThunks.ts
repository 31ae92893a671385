import type { AppThunk } from './types';

/** Stores the image at `sourceUri` for the record with `recordId` and returns its photo name. */
export function importPhoto(recordId: string, sourceUri: string): AppThunk<string> {
  return async (_dispatch, _getState, { services }) => {
    const photoName = `${recordId}.${services.idGenerator.createId()}.jpg`;
    await services.photoStorage.importPhoto(sourceUri, photoName);
    return photoName;
  };
}

/** Never rejects: a file that remains is deleted by `deleteUnreferencedPhotos` at the next launch. */
export function deletePhotos(photoNames: string[]): AppThunk {
  return async (_dispatch, _getState, { services }) => {
    for (const photoName of photoNames) {
      await services.photoStorage
        .deletePhoto(photoName)
        .catch((error: unknown) => services.logger.logError('deletePhoto', error));
    }
  };
}

/** Deletes the photos of discarded drafts. Run it only at launch, when no draft is open. */
export function deleteUnreferencedPhotos(): AppThunk {
  return async (dispatch, _getState, { services, recordRepository }) => {
    const photoNames = await services.photoStorage.listPhotoNames();
    await dispatch(deletePhotos(await recordRepository.filterUnreferencedPhotoNames(photoNames)));
  };
}

import { isAnyOf } from '@reduxjs/toolkit';

import { selectDraftPhotoNames } from './diary/draftThunks';
import { appForegrounded, appStarted, firstScreenLoaded } from './events';
import { deleteUnreferencedPhotos } from './photoThunks';
import { recordsApi } from './recordsApi';
import { commitStagedDeletions, deletionStaged, UNDO_TIMEOUT_MS } from './recordThunks';
import { eraseExpiredDeletions } from './sync/deletionsApi';
import type { RootState, StartListening } from './types';

/** Covers a tap on Undo that arrives as the snackbar closes. */
const UNDO_MARGIN_MS = 1000;

const selectChildProfiles = recordsApi.endpoints.listChildProfiles.select();

function wasChildDeleted(state: RootState, previousState: RootState): boolean {
  const profiles = selectChildProfiles(state).data;
  const previousProfiles = selectChildProfiles(previousState).data ?? [];
  return profiles !== undefined && profiles.length < previousProfiles.length;
}

export function registerCleanupListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      appStarted.match(action) || wasChildDeleted(state, previousState),
    effect: async (_action, { condition, extra, getState }) => {
      // A running export or import uses a temporary file.
      if (getState().sync.backupTask !== null) {
        await condition((_nextAction, state) => state.sync.backupTask === null);
      }
      await extra.services.deleteTemporaryFiles();
    },
  });

  startListening({
    actionCreator: appStarted,
    effect: async (_action, { dispatch, extra, getState, take }) => {
      // Listed before awaiting the database, while no draft can have imported a photo yet.
      const [photoNames] = await Promise.all([
        extra.services.photoStorage.listPhotoNames(),
        take(firstScreenLoaded.match),
      ]);
      await dispatch(commitStagedDeletions());
      const draftPhotoNames = selectDraftPhotoNames(getState());
      await dispatch(
        deleteUnreferencedPhotos(photoNames.filter(name => !draftPhotoNames.includes(name)))
      );
    },
  });

  startListening({
    matcher: isAnyOf(firstScreenLoaded, appForegrounded),
    effect: (_action, { dispatch }) => dispatch(eraseExpiredDeletions()),
  });

  startListening({
    actionCreator: deletionStaged,
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(UNDO_TIMEOUT_MS + UNDO_MARGIN_MS);
      await dispatch(commitStagedDeletions());
    },
  });
}

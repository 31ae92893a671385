import { appStarted } from './events';
import { deleteUnreferencedPhotos } from './photoThunks';
import { commitStagedDeletions, deletionStaged, UNDO_TIMEOUT_MS } from './recordThunks';
import type { StartListening } from './types';

/** Covers a tap on Undo that arrives as the snackbar closes. */
const UNDO_MARGIN_MS = 1000;

export function registerCleanupListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: async (_action, { dispatch }) => {
      await dispatch(commitStagedDeletions());
      await dispatch(deleteUnreferencedPhotos());
    },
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

import type { UnknownAction } from '@reduxjs/toolkit';

import { SOURCE_RECORD_TYPES } from '@/schemas/reaction';

import { pruneReactionDrafts } from './draftThunks';
import { applyLinkChanges, buildReactionLinks } from './linkReactions';
import { appStarted, firstScreenLoaded, recordsChanged } from '../events';
import { runLocalWrite } from '../recordThunks';
import type { RootState, StartListening } from '../types';

function isChangeOf(action: UnknownAction, recordTypes: readonly string[]): boolean {
  return (
    recordsChanged.match(action) &&
    action.payload.recordTypes.some(type => recordTypes.includes(type))
  );
}

function isTransferRunning({ sync }: RootState): boolean {
  return sync.isRunning || sync.backupTask !== null;
}

export function registerDiaryListeners(startListening: StartListening): void {
  // A listener also covers reactions that an earlier release recorded, here or on another phone.
  startListening({
    predicate: action =>
      firstScreenLoaded.match(action) ||
      isChangeOf(action, [...SOURCE_RECORD_TYPES, 'foodTrial', 'oitPlan', 'reaction']),
    effect: async (
      action,
      { cancelActiveListeners, condition, dispatch, extra, getState, pause }
    ) => {
      cancelActiveListeners();
      const isLocalChange = recordsChanged.match(action) && action.payload.origin === 'local';
      // The entry of a source that was just received can follow in the same transfer.
      if (!isLocalChange && isTransferRunning(getState())) {
        await condition((_nextAction, state) => !isTransferRunning(state));
      }
      const changes = await pause(buildReactionLinks(extra));
      if (changes.length > 0) {
        await dispatch(runLocalWrite(context => applyLinkChanges(context, changes)));
      }
    },
  });

  startListening({
    predicate: action => appStarted.match(action) || isChangeOf(action, ['child', 'reaction']),
    effect: (action, { dispatch }) =>
      dispatch(pruneReactionDrafts(recordsChanged.match(action) ? action.payload.origin : 'local')),
  });
}

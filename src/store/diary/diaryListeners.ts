import type { UnknownAction } from '@reduxjs/toolkit';

import { SOURCE_RECORD_TYPES } from '@/schemas/reaction';

import { pruneReactionDrafts } from './draftThunks';
import { applyLinkChanges, buildReactionLinks } from './linkReactions';
import { appStarted, recordsChanged } from '../events';
import { selectLoadingQueryCount } from '../pendingQueries';
import { runLocalWrite } from '../recordThunks';
import type { RootState, StartListening } from '../types';

function isStartOrChange(action: UnknownAction, recordTypes: readonly string[]): boolean {
  return (
    appStarted.match(action) ||
    (recordsChanged.match(action) &&
      action.payload.recordTypes.some(type => recordTypes.includes(type)))
  );
}

function isTransferRunning({ sync }: RootState): boolean {
  return sync.isRunning || sync.backupTask !== null;
}

export function registerDiaryListeners(startListening: StartListening): void {
  // A listener also covers reactions that an earlier release recorded, here or on another phone.
  startListening({
    predicate: action =>
      isStartOrChange(action, [...SOURCE_RECORD_TYPES, 'foodTrial', 'oitPlan', 'reaction']),
    effect: async (
      action,
      { cancelActiveListeners, condition, dispatch, extra, getState, pause }
    ) => {
      cancelActiveListeners();
      // Linking reads every reaction in the history, which would delay the first screen's queries.
      if (appStarted.match(action) && selectLoadingQueryCount(getState()) > 0) {
        await condition((_nextAction, state) => selectLoadingQueryCount(state) === 0);
      }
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
    predicate: action => isStartOrChange(action, ['child', 'reaction']),
    effect: (_action, { dispatch }) => dispatch(pruneReactionDrafts()),
  });
}

import { selectReactionFoods } from '@/database/queries/diaryQueries';
import { prepareSuspectedFoods } from '@/domain/diary/suspectedFoods';
import { runTimeSlice } from '@/domain/foods/runTimeSlice';
import { prepareLabelIndexes } from '@/domain/labels/prepareLabelIndexes';

import { diaryApi } from './diary/diaryApi';
import { appStarted, firstScreenLoaded } from './events';
import { selectLoadingQueryCount } from './pendingQueries';
import type { StartListening } from './types';

/** Lets the first screen draw. */
const PREPARATION_DELAY_MS = 500;

export function registerStartupListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect: async (_action, { condition, dispatch, getState }) => {
      if (selectLoadingQueryCount(getState()) > 0) {
        await condition((_nextAction, state) => selectLoadingQueryCount(state) === 0);
      }
      dispatch(firstScreenLoaded());
    },
  });

  // Fills the matcher's indexes and caches in short slices, so that no tap waits for them.
  startListening({
    actionCreator: firstScreenLoaded,
    effect: async (_action, { delay, dispatch, extra: { database, recordRepository } }) => {
      async function runSteps(steps: Iterator<void>): Promise<void> {
        while (runTimeSlice(steps)) {
          await delay(0);
        }
      }

      await delay(PREPARATION_DELAY_MS);
      await runSteps(prepareLabelIndexes());
      const children = await recordRepository.listRecords({ recordType: 'child' });
      const childIds = children.map(child => child.id);
      for (const childId of childIds) {
        const reactions = await database.runExclusive(connection =>
          selectReactionFoods(connection, childId)
        );
        await runSteps(prepareSuspectedFoods(reactions));
        void dispatch(diaryApi.util.prefetch('listSuspectedFoods', [childId], {}));
      }
      void dispatch(diaryApi.util.prefetch('listSuspectedFoods', childIds, {}));
    },
  });
}

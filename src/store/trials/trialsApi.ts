import { selectReactionFoods, selectRuledOutIdsBySourceId } from '@/database/queries/diaryQueries';
import { listRecurringFoods } from '@/database/queries/recurringFoods';
import { selectSignificantEntries } from '@/database/queries/trialEntries';
import type { RecordPage } from '@/database/recordQueries';
import type { DiarySummary } from '@/domain/trials/allergenHistory';
import type { RecurringFoodRecords } from '@/domain/trials/repeatOffers';
import type { TrialEntry } from '@/schemas/foodTrial';

import { getRecordTag, recordsApi } from '../recordsApi';
import type { StoreContext } from '../storeContext';

async function readRecurringFoodRecords(
  { database, recordRepository }: StoreContext,
  date: string
): Promise<RecurringFoodRecords> {
  const foods = await listRecurringFoods(recordRepository, date);
  const reactions = await Promise.all(
    [...new Set(foods.map(({ trial }) => trial.childId))].map(childId =>
      database.runExclusive(connection => selectReactionFoods(connection, childId))
    )
  );
  return { foods, reactions: reactions.flat() };
}

export const trialsApi = recordsApi.injectEndpoints({
  endpoints: build => ({
    /** The foods that are due or were eaten on the `YYYY-MM-DD` date of the argument. */
    getRecurringFoods: build.query<RecurringFoodRecords, string>({
      query: date => context => readRecurringFoodRecords(context, date),
      providesTags: ['foodTrial', 'trialEntry', 'child', 'allergy', 'reaction'].map(getRecordTag),
    }),
    getDiarySummary: build.query<DiarySummary, string>({
      query: childId => context =>
        context.database.runExclusive(async connection => ({
          reactions: await selectReactionFoods(connection, childId),
          ruledOutIdsBySourceId: await selectRuledOutIdsBySourceId(connection, childId),
        })),
      providesTags: [getRecordTag('reaction')],
    }),
    listSignificantEntries: build.query<RecordPage<TrialEntry>, string>({
      query: childId => context =>
        context.database.runExclusive(connection => selectSignificantEntries(connection, childId)),
      providesTags: ['foodTrial', 'trialEntry'].map(getRecordTag),
    }),
  }),
});

import { selectReactionFoods } from '@/database/queries/diaryQueries';
import { selectSignificantEntries } from '@/database/queries/trialEntries';
import type { RecordPage } from '@/database/recordQueries';
import type { RecordRepository } from '@/database/recordRepository';
import {
  type RecurringFoodRecords,
  isListedOnDate,
  type RecurringFood,
} from '@/domain/trials/repeatOffers';
import type { FoodTrial, TrialEntry } from '@/schemas/foodTrial';

import { getRecordTag, recordsApi } from '../recordsApi';
import type { StoreContext } from '../storeContext';

/** Returns null if the food was not eaten by `date`, or ever had a possible reaction. */
async function readRecurringFood(
  recordRepository: RecordRepository,
  trial: FoodTrial,
  date: string
): Promise<RecurringFood | null> {
  const query = {
    recordType: 'trialEntry',
    parentId: trial.id,
    order: 'descending',
    limit: 1,
  } as const;
  const [[entry], [reactionEntry], [unsureEntry]] = await Promise.all([
    recordRepository.listRecords({
      ...query,
      maxSortKey: date,
      fieldValues: { outcome: 'noReaction' },
    }),
    recordRepository.listRecords({ ...query, fieldValues: { outcome: 'reaction' } }),
    recordRepository.listRecords({ ...query, fieldValues: { outcome: 'unsure' } }),
  ]);
  return entry && !reactionEntry && !unsureEntry ? { trial, lastEatenDate: entry.date } : null;
}

async function readRecurringFoods(
  { database, recordRepository }: StoreContext,
  date: string
): Promise<RecurringFoodRecords> {
  const trials = await recordRepository.listRecords({
    recordType: 'foodTrial',
    fieldValues: { isRecurring: true },
  });
  const foods = (
    await Promise.all(
      trials
        .filter(trial => trial.status !== 'paused')
        .map(trial => readRecurringFood(recordRepository, trial, date))
    )
  )
    .filter(food => food !== null)
    .filter(food => isListedOnDate(food, date));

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
      query: date => context => readRecurringFoods(context, date),
      providesTags: ['foodTrial', 'trialEntry', 'child', 'allergy', 'reaction'].map(getRecordTag),
    }),
    listSignificantEntries: build.query<RecordPage<TrialEntry>, string>({
      query: childId => context =>
        context.database.runExclusive(connection => selectSignificantEntries(connection, childId)),
      providesTags: ['foodTrial', 'trialEntry'].map(getRecordTag),
    }),
  }),
});

import { listChildProfiles } from '@/database/queries/childProfiles';
import type { RecordRepository } from '@/database/recordRepository';
import { isFoodPromptable, isListedOnDate, type RecurringFood } from '@/domain/trials/repeatOffers';
import type { FoodTrial } from '@/schemas/foodTrial';

import { listSuspectedFoods } from '../diary/diaryApi';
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
  for (const outcome of ['reaction', 'unsure'] as const) {
    if ((await recordRepository.countRecords({ ...query, fieldValues: { outcome } })) > 0) {
      return null;
    }
  }
  const [entry] = await recordRepository.listRecords({
    ...query,
    maxSortKey: date,
    fieldValues: { outcome: 'noReaction' },
  });
  return entry ? { trial, lastEatenDate: entry.date } : null;
}

async function listRecurringFoods(context: StoreContext, date: string): Promise<RecurringFood[]> {
  const { recordRepository } = context;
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

  const promptableFoods: RecurringFood[] = [];
  for (const profile of foods.length > 0 ? await listChildProfiles(recordRepository) : []) {
    const childFoods = foods.filter(({ trial }) => trial.childId === profile.child.id);
    const suspects =
      childFoods.length > 0 ? await listSuspectedFoods(context, [profile.child.id]) : [];
    promptableFoods.push(
      ...childFoods.filter(({ trial }) => isFoodPromptable(trial.food, profile, suspects))
    );
  }
  return promptableFoods;
}

export const trialsApi = recordsApi.injectEndpoints({
  endpoints: build => ({
    /** The foods that Today lists on the `YYYY-MM-DD` date of the argument. */
    listRecurringFoods: build.query<RecurringFood[], string>({
      query: date => context => listRecurringFoods(context, date),
      providesTags: ['foodTrial', 'trialEntry', 'child', 'allergy', 'reaction'].map(getRecordTag),
    }),
  }),
});

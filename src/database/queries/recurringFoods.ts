import { isListedOnDate, type RecurringFood } from '@/domain/trials/repeatOffers';
import type { FoodTrial } from '@/schemas/foodTrial';

import { hasUnreadableRows } from '../recordQueries';
import type { RecordRepository } from '../recordRepository';

/** Returns null if the food was not eaten by `date`, or ever had a possible reaction. */
async function readRecurringFood(
  repository: RecordRepository,
  trial: FoodTrial,
  date: string
): Promise<RecurringFood | null> {
  const query = {
    recordType: 'trialEntry',
    parentId: trial.id,
    order: 'descending',
    limit: 1,
  } as const;
  const [[entry], ...reactionPages] = await Promise.all([
    repository.listRecords({ ...query, maxSortKey: date, fieldValues: { outcome: 'noReaction' } }),
    repository.getRecordPage({ ...query, fieldValues: { outcome: 'reaction' } }),
    repository.getRecordPage({ ...query, fieldValues: { outcome: 'unsure' } }),
  ]);
  const hasReaction = reactionPages.some(
    page => page.records.length > 0 || hasUnreadableRows(page)
  );
  return entry && !hasReaction ? { trial, lastEatenDate: entry.date } : null;
}

/** Returns the recurring foods that are due or were eaten on `date`. */
export async function listRecurringFoods(
  repository: RecordRepository,
  date: string
): Promise<RecurringFood[]> {
  const trials = await repository.listRecords({
    recordType: 'foodTrial',
    fieldValues: { isRecurring: true },
  });
  const foods = await Promise.all(
    trials
      .filter(trial => trial.status !== 'paused')
      .map(trial => readRecurringFood(repository, trial, date))
  );
  return foods.filter(food => food !== null).filter(food => isListedOnDate(food, date));
}

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { ChildProfile } from '@/domain/children/childProfile';
import { parseCalendarDate } from '@/domain/dates/calendarDate';
import { findSuspectsInText } from '@/domain/diary/findSuspects';
import type { SuspectedFood } from '@/domain/diary/suspectedFoods';
import { normalizeSearchText } from '@/domain/records/searchText';
import type { FoodTrial } from '@/schemas/foodTrial';

import { checkFood } from './foodConflicts';

export interface RecurringFood {
  trial: FoodTrial;
  lastEatenDate: string;
}

/** Returns false if `food` may be on the child's allergy list, or is suspected in the diary. */
export function isFoodPromptable(
  food: string,
  profile: ChildProfile,
  suspects: SuspectedFood[]
): boolean {
  return (
    !profile.isAllergyListIncomplete &&
    checkFood(food, profile.allergies).conflicts.length === 0 &&
    findSuspectsInText(suspects, food).length === 0
  );
}

/** True once the parent's interval has elapsed, and on the day on which the food was eaten. */
export function isListedOnDate({ trial, lastEatenDate }: RecurringFood, date: string): boolean {
  const dayCount = differenceInCalendarDays(
    parseCalendarDate(date),
    parseCalendarDate(lastEatenDate)
  );
  return dayCount === 0 || dayCount >= (trial.offerIntervalDays ?? Infinity);
}

export function findTrialByFood(trials: FoodTrial[], food: string): FoodTrial | undefined {
  const normalizedFood = normalizeSearchText(food.trim());
  return trials.find(trial => normalizeSearchText(trial.food) === normalizedFood);
}

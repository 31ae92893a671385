import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { ChildProfile } from '@/domain/children/childProfile';
import { parseCalendarDate } from '@/domain/dates/calendarDate';
import { findSuspectsInText } from '@/domain/diary/findSuspects';
import {
  collectSuspectedFoods,
  type ReactionFood,
  type SuspectedFood,
} from '@/domain/diary/suspectedFoods';
import { normalizeSearchText } from '@/domain/records/searchText';
import type { FoodTrial } from '@/schemas/foodTrial';

import { checkFood } from './foodConflicts';

export interface RecurringFood {
  trial: FoodTrial;
  lastEatenDate: string;
}

export interface RecurringFoodRecords {
  foods: RecurringFood[];
  /** The diary's foods, for each child that has one of `foods`. */
  reactions: ReactionFood[];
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

/** Returns the `foods` that Today may list, in the order of `profiles`. */
export function listPromptableFoods(
  { foods, reactions }: RecurringFoodRecords,
  profiles: ChildProfile[]
): RecurringFood[] {
  return profiles.flatMap(profile => {
    const { id } = profile.child;
    const suspects = collectSuspectedFoods(
      reactions.filter(({ childId }) => childId === id),
      profile
    );
    return foods.filter(
      ({ trial }) => trial.childId === id && isFoodPromptable(trial.food, profile, suspects)
    );
  });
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

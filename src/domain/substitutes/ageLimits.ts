import type { FoodKey } from '@/domain/foods/types';

export const MIN_PLANT_DRINK_AGE_IN_MONTHS = 6;
export const MAX_USUAL_FEED_AGE_IN_MONTHS = 11;

/** Ground and blended nuts have their own catalog keys, so these mean whole nuts. */
export const WHOLE_NUT_KEYS: FoodKey[] = ['treeNuts', 'peanut'];

const PLANT_DRINK_KEYS: FoodKey[] = [
  'almondDrink',
  'coconutDrink',
  'hempDrink',
  'oatDrink',
  'peaDrink',
  'soyDrink',
];

export const AGE_LIMITS: { foodKey: FoodKey; minAgeInMonths: number }[] = [
  ...PLANT_DRINK_KEYS.map(foodKey => ({ foodKey, minAgeInMonths: MIN_PLANT_DRINK_AGE_IN_MONTHS })),
  { foodKey: 'honey', minAgeInMonths: 12 }, // Infant botulism
  { foodKey: 'riceDrink', minAgeInMonths: 60 }, // Arsenic
  ...WHOLE_NUT_KEYS.map(foodKey => ({ foodKey, minAgeInMonths: 60 })), // Choking
];

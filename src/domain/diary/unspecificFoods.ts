import type { FoodKey } from '@/domain/foods/types';

/** As suspects, these would put a note on almost every recipe and label. */
export const UNSPECIFIC_FOOD_KEYS: readonly FoodKey[] = [
  'fruit',
  'vegetable',
  'meat',
  'grain',
  'herb',
  'spice',
  'water',
  'salt',
  'sugar',
  'breastMilk',
];

/** Matches text in which the parent says that the food is unknown. */
export const UNKNOWN_FOOD_PATTERN =
  /^(?:not sure|unsure|unknown|not known|no idea|don['’]?t know|none|nothing|n\/a)?[\s?.!-]*$/i;

import { splitList } from '@/domain/foods/tokenizeText';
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

const UNCERTAINTY_WORDS = `not sure, unsure, unknown, not known, no idea, don['’]?t know, none,
  nothing, n/a, something, maybe, possibly, probably, perhaps, think, what, it, was`;

const OCCASION_WORDS = `nursery, school, preschool, daycare, childminder, playgroup, restaurant,
  cafe, holiday, breakfast, lunch, dinner, supper, snack, ate, eaten, eating, drank, tried,
  touched, licked, had, he, she, I`;

const SYMPTOM_WORDS = `reaction, reacted, hives, rash, itchy, itching, swollen, swelling, vomited,
  vomiting, sick, eczema, wheeze, wheezy, cough`;

const TREATMENT_WORDS = 'ladder, step, trial, challenge, OIT, immunotherapy, dose, updose';

const NON_FOOD_WORDS = [UNCERTAINTY_WORDS, OCCASION_WORDS, SYMPTOM_WORDS, TREATMENT_WORDS].flatMap(
  splitList
);

/** Match the parts of a diary entry's food that the catalog lacks because they name no food. */
export const NON_FOOD_PATTERNS = [
  // A location: "at the zoo".
  /\b(?:at|during) (?:(?:the|an?|his|her|our) )?[^\s,;()]+/gi,
  // An owner: "Priya's cake".
  /[^\s,;()]+['’]s(?= \w)/g,
  new RegExp(`\\b(?:${NON_FOOD_WORDS.join('|')})\\b`, 'gi'),
];

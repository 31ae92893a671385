import type { FoodKey } from '.';

/**
 * These foods and their members are things that a child can be allergic to. The rest are products.
 */
export const BASE_FOOD_GROUP_KEYS: readonly FoodKey[] = [
  'milk',
  'egg',
  'treeNuts',
  'pineNut',
  'chestnut',
  'shea',
  'seed',
  'legume',
  'seafood',
  'meat',
  'gelatine',
  'grain',
  'fruit',
  'vegetable',
  'herb',
  'spice',
  'mustard',
  'cocoa',
  'coffee',
  'honey',
  'yeast',
  'sulphites',
  'benzoates',
  'msg',
  'foodColouring',
];

/** An allergy to a food in one of these groups makes the rest of the group a possible match. */
export const CLOSE_RELATIVE_GROUPS: readonly (readonly FoodKey[])[] = [
  ['peanut', 'lupin'],
  ['cashew', 'pistachio', 'pinkPeppercorn'],
  ['walnut', 'pecan'],
  ['wheat', 'barley', 'rye'],
  ['pea', 'chickpea', 'lentil'],
  ['banana', 'plantain'],
  ['melon', 'watermelon'],
  ['onion', 'shallot'],
  ['pumpkin', 'squash'],
  ['milk'],
  ['egg'],
  ['fish'],
  ['shellfish'],
  ['celery'],
  ['mustard'],
];

/** Free-text allergies that mean more than the catalog food of the same name. */
export const ALLERGY_EXPANSIONS: Partial<Record<FoodKey, readonly FoodKey[]>> = {
  nuts: ['treeNuts', 'peanut'],
  nutButter: ['treeNuts', 'peanut'],
  lactose: ['milk'],
  casein: ['milk'],
  whey: ['milk'],
  eggWhite: ['egg'],
  eggYolk: ['egg'],
  eggWash: ['egg'],
  mustardSeed: ['mustard'],
  pepper: ['bellPepper', 'blackPepper', 'chilli'],
  breakfastCereal: ['grain'],
  bean: ['bean', 'soy'],
};

/** The possible bases of an imitation whose name specifies none. */
export const IMITATION_BASES: readonly { replacedKey: FoodKey; baseKeys: readonly FoodKey[] }[] = [
  {
    replacedKey: 'milk',
    baseKeys: ['soy', 'treeNuts', 'oats', 'coconut', 'pea', 'rice', 'sunflower'],
  },
  { replacedKey: 'egg', baseKeys: ['soy', 'pea', 'chickpea', 'mungBean', 'flaxseed', 'potato'] },
  {
    replacedKey: 'wheat',
    baseKeys: ['rice', 'corn', 'potato', 'cassava', 'buckwheat', 'sorghum', 'oats', 'chickpea'],
  },
  { replacedKey: 'meat', baseKeys: ['soy', 'wheat', 'pea', 'coconut', 'mushroom'] },
  { replacedKey: 'seafood', baseKeys: ['soy', 'wheat', 'pea', 'seaweed', 'mushroom'] },
  { replacedKey: 'peanut', baseKeys: ['soy', 'treeNuts', 'sunflower', 'pea'] },
  { replacedKey: 'treeNuts', baseKeys: ['soy', 'sunflower', 'pumpkinSeed'] },
  { replacedKey: 'soy', baseKeys: ['coconut', 'pea', 'chickpea'] },
];

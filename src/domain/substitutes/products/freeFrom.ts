import type { FoodKey } from '@/domain/foods/types';

import { GLUTEN_FREE_BREAD_ADDITIONS } from './grains';

interface FreeFromClaim {
  text: string;
  clearedKey: FoodKey;
  /** A child who must avoid this food needs the claim. */
  sourceKey: FoodKey;
  /** Ingredients that makers add in place of the cleared food. */
  addedKeys: readonly FoodKey[];
}

export const FREE_FROM_CLAIMS: FreeFromClaim[] = [
  { text: 'milk-free', clearedKey: 'milk', sourceKey: 'milk', addedKeys: ['coconut', 'soy'] },
  { text: 'egg-free', clearedKey: 'egg', sourceKey: 'egg', addedKeys: ['chickpea', 'flaxseed'] },
  {
    text: 'gluten-free',
    clearedKey: 'gluten',
    sourceKey: 'wheat',
    addedKeys: ['egg', 'soy', ...GLUTEN_FREE_BREAD_ADDITIONS],
  },
];

/** Ingredients that any free-from product can have. */
export const FREE_FROM_ADDITIONS: FoodKey[] = [
  'sunflower',
  'rapeseed',
  'pea',
  'corn',
  'rice',
  'potato',
];

/** Foods, with their members, that shops sell in free-from versions. */
export const FREE_FROM_FOOD_KEYS: FoodKey[] = [
  'biscuits',
  'bread',
  'breadcrumbs',
  'buttercream',
  'cake',
  'cakeMix',
  'caramel',
  'cheeseSauce',
  'chickenNuggets',
  'coleslaw',
  'crackers',
  'croutons',
  'custard',
  'doughnut',
  'dressing',
  'filledPasta',
  'fishFingers',
  'flourTortilla',
  'garlicBread',
  'granola',
  'gravy',
  'icing',
  'marshmallow',
  'marshmallowFluff',
  'meatballs',
  'pancake',
  'pastaSauce',
  'pastry',
  'pesto',
  'pizza',
  'pizzaDough',
  'proteinPowder',
  'sausage',
  'scone',
  'soup',
  'sprinkles',
  'stock',
  'stuffing',
  'toffee',
  'waffle',
  'whiteChocolate',
  'whiteSauce',
];

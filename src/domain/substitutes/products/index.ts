import { DAIRY_ALTERNATIVES } from './dairyAlternatives';
import { EGG_ALTERNATIVES } from './eggAlternatives';
import { FATS } from './fats';
import { FRESH_FOODS } from './freshFoods';
import { GRAIN_PRODUCTS } from './grains';
import { NUT_AND_SEED_PRODUCTS } from './nutsAndSeeds';
import { SEASONINGS } from './seasonings';

export const PRODUCTS = {
  ...DAIRY_ALTERNATIVES,
  ...EGG_ALTERNATIVES,
  ...FATS,
  ...FRESH_FOODS,
  ...GRAIN_PRODUCTS,
  ...NUT_AND_SEED_PRODUCTS,
  ...SEASONINGS,
};

import { BAKERY } from './bakery';
import { CHEESES } from './cheeses';
import { DAIRY } from './dairy';
import { DISHES } from './dishes';
import { DRINKS } from './drinks';
import { EGGS } from './eggs';
import type { FoodDefinition } from './foodDefinition';
import { FRUIT } from './fruit';
import { GRAINS } from './grains';
import { HERBS_AND_SPICES } from './herbsAndSpices';
import { INFANT_FEEDS } from './infantFeeds';
import { LEGUMES } from './legumes';
import { MEAT } from './meat';
import { NUTS_AND_SEEDS } from './nutsAndSeeds';
import { PANTRY } from './pantry';
import { PASTA_AND_NOODLES } from './pastaAndNoodles';
import { SAUCES } from './sauces';
import { SEAFOOD } from './seafood';
import { SWEETS } from './sweets';
import { VEGETABLES } from './vegetables';

const FOODS = {
  ...BAKERY,
  ...CHEESES,
  ...DAIRY,
  ...DISHES,
  ...DRINKS,
  ...EGGS,
  ...FRUIT,
  ...GRAINS,
  ...HERBS_AND_SPICES,
  ...INFANT_FEEDS,
  ...LEGUMES,
  ...MEAT,
  ...NUTS_AND_SEEDS,
  ...PANTRY,
  ...PASTA_AND_NOODLES,
  ...SAUCES,
  ...SEAFOOD,
  ...SWEETS,
  ...VEGETABLES,
};

export type FoodKey = keyof typeof FOODS;

/** The annotation makes an edge to an undefined key a compile error. */
export const FOOD_CATALOG: Record<FoodKey, FoodDefinition<FoodKey>> = FOODS;

export const FOOD_KEYS = Object.keys(FOODS) as FoodKey[];

import type { RuleSet } from '../types';
import { BAKERY_RULE_SETS } from './bakery';
import { CHEESE_RULE_SETS } from './cheeses';
import { DAIRY_RULE_SETS } from './dairy';
import { EGG_RULE_SETS } from './eggs';
import { FAT_RULE_SETS } from './fats';
import { GRAIN_RULE_SETS } from './grains';
import { LEGUME_RULE_SETS } from './legumes';
import { MEAT_RULE_SETS } from './meat';
import { NUT_AND_SEED_RULE_SETS } from './nutsAndSeeds';
import { PRODUCE_RULE_SETS } from './produce';
import { SAUCE_RULE_SETS } from './sauces';
import { SEAFOOD_RULE_SETS } from './seafood';
import { SEASONING_RULE_SETS } from './seasonings';
import { SWEET_RULE_SETS } from './sweets';

export const RULE_SETS: readonly RuleSet[] = [
  ...BAKERY_RULE_SETS,
  ...CHEESE_RULE_SETS,
  ...DAIRY_RULE_SETS,
  ...EGG_RULE_SETS,
  ...FAT_RULE_SETS,
  ...GRAIN_RULE_SETS,
  ...LEGUME_RULE_SETS,
  ...MEAT_RULE_SETS,
  ...NUT_AND_SEED_RULE_SETS,
  ...PRODUCE_RULE_SETS,
  ...SAUCE_RULE_SETS,
  ...SEAFOOD_RULE_SETS,
  ...SEASONING_RULE_SETS,
  ...SWEET_RULE_SETS,
];

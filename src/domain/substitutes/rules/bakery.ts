import { PRODUCTS } from '../products';
import type { RuleSet, SubstituteRule } from '../types';

const SHORTCRUST_RULES: SubstituteRule[] = [
  {
    product: PRODUCTS.lardPastry,
    taste: [8, 'slightly savoury'],
    texture: [9, 'short and flaky'],
  },
  {
    product: PRODUCTS.ricePastry,
    taste: [8, 'neutral'],
    texture: [7, 'crumbly, patch any cracks'],
  },
  {
    product: PRODUCTS.coconutRicePastry,
    taste: [7, 'neutral'],
    texture: [6, 'crumbly, press into the tin'],
  },
  {
    product: PRODUCTS.palmRicePastry,
    taste: [6, 'neutral'],
    texture: [6, 'crumbly, press into the tin'],
  },
];

export const BAKERY_RULE_SETS: RuleSet[] = [
  {
    id: 'bread',
    foodKeys: ['bread', 'garlicBread', 'glutenFreeBread', 'ketoBread'],
    isSliceable: true,
    rules: [
      { product: PRODUCTS.homeBread, taste: [9, 'plain, fresh'], texture: [8, 'firmer crust'] },
      { product: PRODUCTS.riceBread, taste: [8, 'mild'], texture: [7, 'drier, best toasted'] },
      {
        product: PRODUCTS.homeBuckwheatBread,
        taste: [6, 'earthy'],
        texture: [6, 'dense, best toasted'],
      },
    ],
  },
  {
    id: 'rolls',
    foodKeys: ['buns', 'bagel'],
    isCountable: true,
    rules: [
      { product: PRODUCTS.homeRolls, taste: [9, 'plain, fresh'], texture: [8, 'firmer crust'] },
      { product: PRODUCTS.riceRolls, taste: [8, 'mild'], texture: [7, 'drier, best toasted'] },
      {
        product: PRODUCTS.buckwheatRolls,
        taste: [6, 'earthy'],
        texture: [6, 'dense, best toasted'],
      },
      {
        product: PRODUCTS.lettuceLeaves,
        taste: [4, 'fresh, plain'],
        texture: [4, 'crisp, wraps a filling'],
      },
    ],
  },
  {
    id: 'pizzaDough',
    foodKeys: ['pizzaDough'],
    unitMeasures: { item: { quantity: 250, unit: 'g' } },
    rules: [
      {
        product: PRODUCTS.plainDough,
        taste: [9, 'plain, fresh'],
        texture: [9, 'chewy, needs proving'],
      },
      { product: PRODUCTS.riceDough, taste: [7, 'mild'], texture: [6, 'crisp, press it out'] },
    ],
  },
  {
    id: 'cakeMix',
    foodKeys: ['cakeMix'],
    textPattern: /\b(?:cake|muffin) mix/i,
    unitMeasures: { box: { quantity: 430, unit: 'g' }, pack: { quantity: 430, unit: 'g' } },
    rules: [
      {
        product: PRODUCTS.sweetFlour,
        taste: [7, 'plain, add flavouring'],
        texture: [8, 'a little denser'],
      },
      {
        product: PRODUCTS.sweetFlourBlend,
        taste: [7, 'plain, add flavouring'],
        texture: [7, 'more crumbly'],
      },
    ],
  },
  {
    id: 'flatbread',
    foodKeys: ['naan', 'pitta', 'chapati', 'tortilla', 'flourTortilla', 'cornTortilla'],
    isCountable: true,
    rules: [
      { product: PRODUCTS.flourTortillas, taste: [8, 'mild'], texture: [8, 'soft, thin'] },
      {
        product: PRODUCTS.cornTortillas,
        taste: [7, 'toasted corn'],
        texture: [7, 'warm them to fold'],
      },
      {
        product: PRODUCTS.lettuceLeaves,
        taste: [4, 'fresh, plain'],
        texture: [4, 'crisp, serve cold'],
      },
    ],
  },
  {
    id: 'breadcrumbs',
    foodKeys: ['breadcrumbs', 'glutenFreeBreadcrumbs'],
    rules: [
      {
        product: PRODUCTS.crushedRiceCakes,
        taste: [8, 'neutral'],
        texture: [8, 'light and crisp'],
      },
      { product: PRODUCTS.polenta, taste: [7, 'mild corn'], texture: [7, 'crunchy, absorbs less'] },
      {
        product: PRODUCTS.quinoaFlakes,
        taste: [6, 'nutty'],
        texture: [7, 'binds well, less crisp'],
      },
    ],
  },
  {
    id: 'croutons',
    foodKeys: ['croutons'],
    rules: [
      { product: PRODUCTS.roastedChickpeas, taste: [6, 'nutty'], texture: [8, 'crunchy'] },
      {
        product: PRODUCTS.pumpkinSeeds,
        taste: [6, 'nutty'],
        texture: [6, 'smaller crunch'],
        ratio: 0.5,
      },
    ],
  },
  {
    id: 'shortcrust',
    foodKeys: ['shortcrustPastry'],
    rules: SHORTCRUST_RULES,
  },
  { id: 'pastry', foodKeys: ['pastry'], textPattern: /^pastry$/i, rules: SHORTCRUST_RULES },
  {
    id: 'puffPastry',
    foodKeys: ['puffPastry'],
    rules: [
      { product: PRODUCTS.ricePastry, taste: [8, 'neutral'], texture: [6, 'rises less'] },
      {
        product: PRODUCTS.lardPastry,
        taste: [7, 'slightly savoury'],
        texture: [5, 'flaky, will not puff'],
      },
      {
        product: PRODUCTS.coconutRicePastry,
        taste: [6, 'neutral'],
        texture: [4, 'crumbly, will not puff'],
      },
      {
        product: PRODUCTS.palmRicePastry,
        taste: [5, 'neutral'],
        texture: [4, 'crumbly, will not puff'],
      },
    ],
  },
  {
    id: 'wrappers',
    foodKeys: ['dumplingWrappers', 'filoPastry'],
    isCountable: true,
    rules: [
      { product: PRODUCTS.ricePaper, taste: [7, 'neutral'], texture: [6, 'chewier, dampen first'] },
    ],
  },
  {
    id: 'biscuits',
    foodKeys: ['biscuits', 'amaretti', 'festiveBiscuits'],
    unitMeasures: { item: { quantity: 15, unit: 'g' }, sheet: { quantity: 15, unit: 'g' } },
    rules: [
      {
        product: PRODUCTS.oatBiscuits,
        taste: [8, 'oaty, sweet'],
        texture: [8, 'crisp, crushes well'],
      },
      {
        product: PRODUCTS.toastedOats,
        taste: [7, 'toasty, sweet'],
        texture: [6, 'for a base or crumb'],
      },
      {
        product: PRODUCTS.toastedBuckwheat,
        taste: [6, 'earthy, sweet'],
        texture: [6, 'for a base or crumb'],
      },
    ],
  },
  {
    id: 'crackers',
    foodKeys: [
      'crackers',
      'crispbread',
      'pretzel',
      'cheeseCrackers',
      'oatcake',
      'riceCrackers',
      'prawnCrackers',
      'poppadom',
    ],
    rules: [
      { product: PRODUCTS.riceCakes, taste: [6, 'plainer'], texture: [7, 'light and crisp'] },
    ],
  },
  {
    id: 'bakingMix',
    foodKeys: ['cakeMix'],
    textPattern: /\b(?:(?:pancake|waffle|baking) mix|bisquick)/i,
    rules: [
      {
        product: PRODUCTS.raisingFlourBlend,
        taste: [7, 'plain, less rich'],
        texture: [7, 'a little drier'],
      },
      {
        product: PRODUCTS.homeRaisingBlend,
        taste: [7, 'plain, less rich'],
        texture: [6, 'more crumbly'],
      },
    ],
  },
];

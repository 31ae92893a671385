import { PRODUCTS } from '../products';
import type { RuleSet, SubstituteRule } from '../types';

const SHELLFISH_RULES: readonly SubstituteRule[] = [
  { product: PRODUCTS.chickenBreast, taste: [6, 'mild, meaty'], texture: [7, 'firm bites'] },
  { product: PRODUCTS.kingMushrooms, taste: [6, 'earthy, savoury'], texture: [7, 'springy'] },
  { product: PRODUCTS.heartsOfPalm, taste: [6, 'mild, briny'], texture: [6, 'tender'] },
];

export const SEAFOOD_RULE_SETS: RuleSet[] = [
  {
    id: 'fish',
    foodKeys: ['fish', 'seafood', 'fishPieMix'],
    unitMeasures: {
      item: { quantity: 140, unit: 'g' },
      piece: { quantity: 140, unit: 'g' },
      can: { quantity: 120, unit: 'g' },
    },
    rules: [
      { product: PRODUCTS.chickenBreast, taste: [6, 'mild, meaty'], texture: [7, 'firmer'] },
      {
        product: PRODUCTS.firmTofu,
        taste: [5, 'plain, season well'],
        texture: [7, 'soft, holds its shape'],
      },
      { product: PRODUCTS.heartsOfPalm, taste: [5, 'mild, briny'], texture: [6, 'tender, flaky'] },
    ],
  },
  {
    id: 'richFish',
    foodKeys: ['oilyFish', 'swordfish', 'tuna'],
    unitMeasures: { item: { quantity: 140, unit: 'g' }, piece: { quantity: 140, unit: 'g' } },
    rules: [
      { product: PRODUCTS.chickenThigh, taste: [6, 'rich, meaty'], texture: [7, 'juicy, firmer'] },
      { product: PRODUCTS.pork, taste: [4, 'meaty'], texture: [5, 'firmer, cook right through'] },
      {
        product: PRODUCTS.firmTofu,
        taste: [5, 'plain, season well'],
        texture: [7, 'soft, holds its shape'],
      },
      { product: PRODUCTS.kingMushrooms, taste: [5, 'earthy'], texture: [5, 'juicy, browns well'] },
    ],
  },
  {
    id: 'readyToEatFish',
    foodKeys: ['oilyFish', 'tuna'],
    textPattern:
      /\b(?:tin(?:s|ned)?|can(?:s|ned)?|drained|smoked|flaked|in (?:\w+ )?(?:oil|water|brine))\b/i,
    unitMeasures: { item: { quantity: 80, unit: 'g' }, can: { quantity: 120, unit: 'g' } },
    rules: [
      { product: PRODUCTS.cookedChicken, taste: [6, 'mild, meaty'], texture: [8, 'flakes well'] },
      { product: PRODUCTS.chickpeas, taste: [5, 'nutty'], texture: [7, 'flaky when crushed'] },
      {
        product: PRODUCTS.jackfruit,
        taste: [4, 'plain, season well'],
        texture: [7, 'soft shreds'],
      },
    ],
  },
  {
    id: 'anchovy',
    foodKeys: ['anchovy'],
    unitMeasures: { item: { quantity: 1, unit: 'tsp' }, can: { quantity: 3, unit: 'tbsp' } },
    rules: [
      { product: PRODUCTS.capers, taste: [7, 'salty, sharp'], texture: [6, 'will not dissolve'] },
      { product: PRODUCTS.olives, taste: [6, 'salty, fruity'], texture: [6, 'will not dissolve'] },
    ],
  },
  {
    id: 'shellfish',
    foodKeys: ['shellfish', 'mixedSeafood'],
    unitMeasures: { item: { quantity: 20, unit: 'g' }, can: { quantity: 120, unit: 'g' } },
    rules: SHELLFISH_RULES,
  },
  {
    id: 'mussels',
    foodKeys: ['mussel'],
    // Two thirds of the weight is shell.
    rules: SHELLFISH_RULES.map(rule => ({ ...rule, ratio: 1 / 3 })),
  },
  {
    id: 'fishSauce',
    foodKeys: ['fishSauce', 'shrimpPaste'],
    rules: [
      { product: PRODUCTS.soySauce, taste: [7, 'salty, savoury'], texture: [10, 'thin, darker'] },
      { product: PRODUCTS.tamari, taste: [7, 'salty, savoury'], texture: [9, 'thin, darker'] },
      {
        product: PRODUCTS.coconutAminos,
        taste: [6, 'sweeter, less salty'],
        texture: [9, 'thin, darker'],
      },
      { product: PRODUCTS.mushroomLiquor, taste: [6, 'earthy, milder'], texture: [8, 'thin'] },
    ],
  },
  {
    id: 'fishStock',
    foodKeys: ['fishStock', 'seafoodStock', 'dashi'],
    rules: [
      {
        product: PRODUCTS.kombuWater,
        taste: [8, 'savoury, of the sea'],
        texture: [9, 'clear and light'],
      },
      { product: PRODUCTS.onionBroth, taste: [6, 'mild, sweet'], texture: [9, 'clear and light'] },
    ],
  },
  // These members must not inherit the rules of their group.
  {
    id: 'fishGarnish',
    foodKeys: ['roe'],
    rules: [],
  },
  {
    id: 'bonito',
    foodKeys: ['bonito'],
    rules: [
      {
        product: PRODUCTS.groundShiitake,
        taste: [6, 'savoury, not smoky'],
        texture: [5, 'powder, not flakes'],
        ratio: 0.25,
      },
    ],
  },
];

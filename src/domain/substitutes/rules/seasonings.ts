import { PRODUCTS } from '../products';
import type { RuleSet } from '../types';

export const SEASONING_RULE_SETS: RuleSet[] = [
  {
    id: 'mustard',
    foodKeys: ['mustard', 'dijonMustard', 'wholegrainMustard', 'englishMustard'],
    rules: [
      {
        product: PRODUCTS.horseradish,
        taste: [7, 'hot, sharp'],
        texture: [5, 'coarser'],
        ratio: 0.5,
      },
      {
        product: PRODUCTS.lemonJuice,
        taste: [5, 'sharp, no heat'],
        texture: [5, 'thin'],
        ratio: 0.5,
      },
    ],
  },
  {
    id: 'mustardPowder',
    foodKeys: ['mustardPowder'],
    rules: [
      {
        product: PRODUCTS.groundGinger,
        taste: [5, 'warm, gentler'],
        texture: [9, 'fine powder'],
        ratio: 0.5,
      },
      { product: PRODUCTS.horseradish, taste: [7, 'hot, sharp'], texture: [5, 'moist, coarser'] },
    ],
  },
  {
    id: 'mustardSeed',
    foodKeys: ['mustardSeed', 'panchPhoron'],
    rules: [
      {
        product: PRODUCTS.cuminSeeds,
        taste: [6, 'warm, earthy'],
        texture: [8, 'crisp when fried'],
      },
      {
        product: PRODUCTS.nigellaSeeds,
        taste: [6, 'peppery, oniony'],
        texture: [8, 'small and crisp'],
      },
    ],
  },
  {
    id: 'mustardGreens',
    foodKeys: ['mustardGreens'],
    rules: [{ product: PRODUCTS.spinach, taste: [6, 'milder'], texture: [7, 'wilts faster'] }],
  },
  {
    id: 'curryPowder',
    foodKeys: ['curryPowder'],
    rules: [
      { product: PRODUCTS.currySpices, taste: [8, 'warm, no heat'], texture: [10, 'fine powder'] },
    ],
  },
  {
    id: 'curryPaste',
    foodKeys: ['curryPaste'],
    rules: [
      {
        product: PRODUCTS.currySpices,
        taste: [6, 'warm, no heat'],
        texture: [5, 'dry, fry in oil'],
        ratio: 0.5,
      },
    ],
  },
  {
    id: 'celery',
    foodKeys: ['celery'],
    unitMeasures: {
      item: { quantity: 50, unit: 'g' },
      stick: { quantity: 50, unit: 'g' },
      stalk: { quantity: 50, unit: 'g' },
      head: { quantity: 450, unit: 'g' },
      bunch: { quantity: 450, unit: 'g' },
    },
    rules: [
      { product: PRODUCTS.fennel, taste: [7, 'mild aniseed'], texture: [9, 'crisp'] },
      {
        product: PRODUCTS.greenPepper,
        taste: [6, 'grassy, sweeter'],
        texture: [8, 'crisp, softens faster'],
      },
    ],
  },
  {
    id: 'celerySeed',
    foodKeys: ['celery'],
    textPattern: /\bseed/i,
    rules: [
      {
        product: PRODUCTS.dillSeeds,
        taste: [7, 'grassy, slightly bitter'],
        texture: [9, 'small seeds'],
      },
      { product: PRODUCTS.fennelSeeds, taste: [6, 'aniseed'], texture: [8, 'coarser'] },
    ],
  },
  {
    id: 'celerySalt',
    foodKeys: ['celery'],
    textPattern: /\bsalt\b/i,
    rules: [
      {
        product: PRODUCTS.fennelSalt,
        taste: [7, 'salty, mild aniseed'],
        texture: [10, 'fine grains'],
      },
    ],
  },
  {
    id: 'celeriac',
    foodKeys: ['celeriac'],
    unitMeasures: { item: { quantity: 600, unit: 'g' }, head: { quantity: 600, unit: 'g' } },
    rules: [
      { product: PRODUCTS.potatoes, taste: [6, 'plainer'], texture: [8, 'starchier'] },
      { product: PRODUCTS.fennel, taste: [6, 'mild aniseed'], texture: [6, 'crisper'] },
    ],
  },
  {
    id: 'bakingPowder',
    foodKeys: ['bakingPowder'],
    rules: [
      {
        product: PRODUCTS.tartarAndBicarbonate,
        taste: [10, 'neutral'],
        texture: [8, 'bake straight away'],
        ratio: 0.75,
      },
    ],
  },
  {
    id: 'spiceBlend',
    foodKeys: ['oldBay', 'seasoning', 'suyaSpice', 'rasElHanout'],
    unitMeasures: { pack: { quantity: 2, unit: 'tbsp' }, sachet: { quantity: 2, unit: 'tbsp' } },
    rules: [
      { product: PRODUCTS.paprikaSalt, taste: [6, 'warm, simpler'], texture: [9, 'dry blend'] },
    ],
  },
  {
    id: 'picklingSpice',
    foodKeys: ['picklingSpice'],
    rules: [
      {
        product: PRODUCTS.wholeSpices,
        taste: [7, 'citrusy, peppery'],
        texture: [9, 'whole spices'],
      },
    ],
  },
  {
    id: 'shichimi',
    foodKeys: ['shichimi'],
    rules: [
      {
        product: PRODUCTS.chilliFlakes,
        taste: [6, 'hotter, simpler'],
        texture: [8, 'dry flakes'],
        ratio: 0.5,
      },
    ],
  },
  {
    id: 'asafoetida',
    foodKeys: ['asafoetida'],
    rules: [
      {
        product: PRODUCTS.garlicPowder,
        taste: [7, 'savoury, milder'],
        texture: [10, 'fine powder'],
      },
    ],
  },
  {
    id: 'horseradishSauce',
    foodKeys: ['horseradishSauce', 'wasabi'],
    rules: [
      {
        product: PRODUCTS.horseradish,
        taste: [8, 'hotter, fresher'],
        texture: [6, 'coarse, not creamy'],
        ratio: 0.5,
      },
    ],
  },
];

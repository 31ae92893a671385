import { PRODUCTS } from '../products';
import type { RuleSet } from '../types';

export const NUT_AND_SEED_RULE_SETS: RuleSet[] = [
  {
    id: 'nuts',
    foodKeys: ['treeNuts', 'nuts', 'peanut', 'pineNut'],
    rules: [
      {
        product: PRODUCTS.sunflowerSeeds,
        taste: [8, 'mild, nutty'],
        texture: [8, 'smaller crunch'],
      },
      { product: PRODUCTS.pumpkinSeeds, taste: [7, 'earthy, nutty'], texture: [8, 'crunchy'] },
      { product: PRODUCTS.roastedChickpeas, taste: [6, 'toasty'], texture: [6, 'crunchy, drier'] },
      {
        product: PRODUCTS.buckwheatGroats,
        taste: [6, 'toasty, earthy'],
        texture: [6, 'small and crisp'],
        ratio: 0.75,
      },
    ],
  },
  {
    id: 'groundNuts',
    foodKeys: ['groundAlmonds', 'hazelnutFlour'],
    rules: [
      {
        product: PRODUCTS.groundSunflowerSeeds,
        taste: [8, 'mild, nutty'],
        texture: [9, 'moist, may bake green'],
      },
      {
        product: PRODUCTS.groundPumpkinSeeds,
        taste: [7, 'earthy'],
        texture: [8, 'moist, green tint'],
      },
      {
        product: PRODUCTS.groundGlutenFreeOats,
        taste: [6, 'mild, oaty'],
        texture: [6, 'drier'],
        ratio: 0.75,
      },
    ],
  },
  {
    id: 'nutButter',
    foodKeys: [
      'peanutButter',
      'nutButter',
      'almondButter',
      'cashewButter',
      'hazelnutButter',
      'walnutButter',
      'pecanButter',
      'macadamiaButter',
      'pistachioPaste',
      'tahini',
      'sunflowerSeedButter',
      'pumpkinSeedButter',
      'soyNutButter',
    ],
    rules: [
      {
        product: PRODUCTS.sunflowerSeedButter,
        taste: [8, 'roasted, nutty'],
        texture: [9, 'smooth, may bake green'],
      },
      {
        product: PRODUCTS.pumpkinSeedButter,
        taste: [7, 'earthy'],
        texture: [8, 'thick, dark green'],
      },
      { product: PRODUCTS.tahini, taste: [6, 'slightly bitter'], texture: [7, 'runnier'] },
      { product: PRODUCTS.pumpkinSeedPaste, taste: [7, 'toasty, earthy'], texture: [6, 'coarser'] },
    ],
  },
  {
    id: 'chocolateSpread',
    foodKeys: ['chocolateHazelnutSpread', 'chocolateSpread', 'gianduja'],
    rules: [
      {
        product: PRODUCTS.cocoaSeedButter,
        taste: [7, 'roasted, chocolatey'],
        texture: [8, 'thick, spreadable'],
      },
    ],
  },
  {
    id: 'marzipan',
    foodKeys: ['marzipan'],
    rules: [
      {
        product: PRODUCTS.sunflowerPaste,
        taste: [5, 'sweet, earthy'],
        texture: [7, 'rolls out, greyer'],
      },
    ],
  },
  {
    id: 'sataySauce',
    foodKeys: ['sataySauce'],
    rules: [
      {
        product: PRODUCTS.sunflowerSatay,
        taste: [7, 'roasted, tangy'],
        texture: [8, 'thick, creamy'],
      },
    ],
  },
  {
    id: 'almondExtract',
    foodKeys: ['almondExtract'],
    rules: [{ product: PRODUCTS.vanilla, taste: [6, 'sweet, mellow'], texture: [10, 'no change'] }],
  },
  {
    id: 'plantDrink',
    foodKeys: [
      'almondDrink',
      'cashewDrink',
      'hazelnutDrink',
      'macadamiaDrink',
      'soyDrink',
      'oatDrink',
      'riceDrink',
      'coconutDrink',
      'peaDrink',
      'hempDrink',
    ],
    rules: [
      { product: PRODUCTS.oatDrink, taste: [9, 'mild, slightly sweet'], texture: [9, 'creamy'] },
      { product: PRODUCTS.soyaDrink, taste: [8, 'mild, slightly beany'], texture: [9, 'creamy'] },
      { product: PRODUCTS.milk, taste: [8, 'richer'], texture: [8, 'creamier'] },
      { product: PRODUCTS.riceDrink, taste: [8, 'sweeter'], texture: [7, 'thinner'] },
      { product: PRODUCTS.hempDrink, taste: [7, 'nutty, grassy'], texture: [8, 'light'] },
      { product: PRODUCTS.blendedHemp, taste: [6, 'nutty, grassy'], texture: [6, 'may separate'] },
    ],
  },
  {
    id: 'plantCream',
    foodKeys: ['cashewCream', 'soyCream', 'oatCream'],
    rules: [
      {
        product: PRODUCTS.oatCream,
        taste: [8, 'mild, slightly sweet'],
        texture: [8, 'smooth, pourable'],
      },
      {
        product: PRODUCTS.coconutCream,
        taste: [7, 'clear coconut'],
        texture: [8, 'rich and thick'],
      },
      { product: PRODUCTS.singleCream, taste: [7, 'richer'], texture: [8, 'smooth, pourable'] },
      {
        product: PRODUCTS.blendedSunflowerSeeds,
        taste: [6, 'earthy'],
        texture: [7, 'slightly grainy'],
      },
    ],
  },
  {
    id: 'smallSeeds',
    foodKeys: ['sesame', 'poppySeed', 'hemp'],
    rules: [
      { product: PRODUCTS.hempSeeds, taste: [8, 'mild, nutty'], texture: [7, 'softer'] },
      { product: PRODUCTS.flaxseed, taste: [7, 'mild, nutty'], texture: [8, 'small and crisp'] },
      {
        product: PRODUCTS.sunflowerSeeds,
        taste: [7, 'mild, nutty'],
        texture: [6, 'larger crunch'],
      },
    ],
  },
  {
    id: 'largeSeeds',
    foodKeys: ['sunflower', 'pumpkinSeed'],
    textPattern: /\b(?:seed|kernel|pepita)/i,
    rules: [
      { product: PRODUCTS.pumpkinSeeds, taste: [8, 'earthy, nutty'], texture: [9, 'crunchy'] },
      { product: PRODUCTS.sunflowerSeeds, taste: [8, 'mild, nutty'], texture: [9, 'crunchy'] },
      { product: PRODUCTS.almonds, taste: [7, 'sweeter'], texture: [8, 'thin and crisp'] },
      { product: PRODUCTS.hempSeeds, taste: [7, 'mild, nutty'], texture: [6, 'softer'] },
    ],
  },
  {
    id: 'gellingSeeds',
    foodKeys: ['flaxseed', 'chia'],
    rules: [
      { product: PRODUCTS.chiaSeeds, taste: [8, 'neutral'], texture: [9, 'gels firmly'] },
      { product: PRODUCTS.flaxseed, taste: [8, 'nuttier'], texture: [7, 'gels once ground'] },
      {
        product: PRODUCTS.psyllium,
        taste: [8, 'neutral'],
        texture: [6, 'gels very firmly'],
        ratio: 1 / 3,
      },
    ],
  },
  {
    id: 'bagelSeasoning',
    foodKeys: ['everythingBagelSeasoning'],
    rules: [
      {
        product: PRODUCTS.poppySeedSeasoning,
        taste: [8, 'savoury, less toasty'],
        texture: [8, 'finer crunch'],
      },
    ],
  },
  {
    id: 'zaatar',
    foodKeys: ['zaatar'],
    rules: [
      { product: PRODUCTS.thymeAndSumac, taste: [8, 'herby, sharp'], texture: [7, 'no crunch'] },
    ],
  },
  {
    id: 'pesto',
    foodKeys: ['pesto'],
    rules: [
      {
        product: PRODUCTS.seedPesto,
        taste: [8, 'herby, less savoury'],
        texture: [9, 'thick, coarse'],
      },
      {
        product: PRODUCTS.basilOil,
        taste: [7, 'fresh, herby'],
        texture: [6, 'thinner'],
        ratio: 0.75,
      },
    ],
  },
  {
    id: 'dukkah',
    foodKeys: ['dukkah'],
    rules: [
      {
        product: PRODUCTS.spicedPumpkinSeeds,
        taste: [7, 'toasty, spiced'],
        texture: [9, 'coarse crunch'],
      },
    ],
  },
  {
    id: 'sesameSeasoning',
    foodKeys: ['furikake', 'gomasio'],
    rules: [
      {
        product: PRODUCTS.saltedHempSeeds,
        taste: [6, 'nutty, salty'],
        texture: [7, 'softer crunch'],
      },
    ],
  },
  {
    id: 'nutSyrup',
    foodKeys: ['amaretto', 'nutLiqueur', 'orgeat'],
    rules: [
      {
        product: PRODUCTS.vanillaSyrup,
        taste: [6, 'sweet, not nutty'],
        texture: [9, 'thin syrup'],
      },
      {
        product: PRODUCTS.mapleSyrup,
        taste: [5, 'caramel, sweeter'],
        texture: [7, 'thicker'],
        ratio: 0.5,
      },
    ],
  },
  {
    id: 'chestnuts',
    foodKeys: ['chestnut'],
    textPattern: /\bchestnuts\b/i,
    rules: [
      {
        product: PRODUCTS.chickpeas,
        taste: [6, 'nutty, less sweet'],
        texture: [7, 'soft, floury'],
      },
      {
        product: PRODUCTS.sweetPotato,
        taste: [6, 'sweeter'],
        texture: [6, 'softer, roast it first'],
      },
    ],
  },
];

import type { Product } from '../types';

export const NUT_AND_SEED_PRODUCTS = {
  sunflowerSeeds: {
    name: 'sunflower seeds',
    ingredientKeys: ['sunflower'],
    preparationWords: ['toasted', 'chopped', 'ground'],
  },
  pumpkinSeeds: {
    name: 'pumpkin seeds',
    ingredientKeys: ['pumpkinSeed'],
    preparationWords: ['toasted', 'chopped', 'ground'],
  },
  hempSeeds: { name: 'hulled hemp seeds', ingredientKeys: ['hemp'], preparationWords: ['toasted'] },
  flaxseed: {
    name: 'golden flaxseed',
    ingredientKeys: ['flaxseed'],
    preparationWords: ['toasted', 'ground'],
  },
  chiaSeeds: { name: 'chia seeds', ingredientKeys: ['chia'], preparationWords: ['ground'] },
  psyllium: { name: 'psyllium husk', ingredientKeys: ['psyllium'] },
  almonds: { name: 'flaked almonds', ingredientKeys: ['almond'], preparationWords: ['toasted'] },
  roastedChickpeas: {
    name: 'roasted chickpeas',
    ingredientKeys: ['chickpea'],
    instruction: 'crush them for a child under five',
  },
  buckwheatGroats: { name: 'toasted buckwheat groats', ingredientKeys: ['buckwheat'] },
  groundSunflowerSeeds: { name: 'ground sunflower seeds', ingredientKeys: ['sunflower'] },
  groundPumpkinSeeds: { name: 'ground pumpkin seeds', ingredientKeys: ['pumpkinSeed'] },
  groundAlmonds: { name: 'ground almonds', ingredientKeys: ['groundAlmonds'] },
  sunflowerSeedButter: {
    name: 'sunflower seed butter',
    ingredientKeys: ['sunflowerSeedButter'],
    isShopBought: true,
  },
  pumpkinSeedButter: {
    name: 'pumpkin seed butter',
    ingredientKeys: ['pumpkinSeedButter'],
    isShopBought: true,
  },
  pumpkinSeedPaste: { name: 'blended toasted pumpkin seeds', ingredientKeys: ['pumpkinSeed'] },
  tahini: { name: 'tahini', ingredientKeys: ['tahini'], isShopBought: true },
  cocoaSeedButter: {
    name: 'sunflower seed butter with cocoa',
    ingredientKeys: ['sunflowerSeedButter', 'mapleSyrup', 'cocoa'],
    isShopBought: true,
    components: [
      { fraction: 0.75, name: 'sunflower seed butter' },
      { fraction: 0.25, name: 'maple syrup' },
      { quantity: 3, unit: 'tbsp', name: 'cocoa' },
    ],
  },
  poppySeedSeasoning: {
    name: 'poppy seeds with dried onion',
    ingredientKeys: ['poppySeed', 'onion', 'garlic'],
    components: [
      { fraction: 0.5, name: 'poppy seeds' },
      { fraction: 0.25, name: 'dried onion' },
      { fraction: 0.25, name: 'dried garlic' },
    ],
  },
  spicedPumpkinSeeds: {
    name: 'crushed pumpkin seeds with cumin',
    ingredientKeys: ['pumpkinSeed', 'cumin', 'salt'],
    components: [
      { fraction: 0.75, name: 'crushed pumpkin seeds' },
      { fraction: 0.25, name: 'toasted cumin seeds' },
      { quantity: 1, unit: 'tsp', name: 'salt' },
    ],
  },
  saltedHempSeeds: {
    name: 'toasted hemp seeds with salt',
    ingredientKeys: ['hemp', 'salt'],
    components: [
      { fraction: 1, name: 'toasted hemp seeds' },
      { quantity: 2, unit: 'tsp', name: 'salt' },
    ],
  },
} satisfies Record<string, Product>;

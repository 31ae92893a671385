import type { Product } from '../types';

export const FATS = {
  sunflowerSpread: {
    name: 'dairy-free sunflower spread',
    ingredientKeys: ['sunflowerOil'],
    isShopBought: true,
    possibleKeys: ['soy', 'rapeseed', 'coconut', 'pea', 'flaxseed', 'broadBean'],
    preparationWords: ['melted', 'softened'],
  },
  soyaFreeSpread: {
    name: 'dairy-free, soya-free olive oil spread',
    ingredientKeys: ['oliveOil'],
    isShopBought: true,
    possibleKeys: ['sunflower', 'rapeseed', 'coconut', 'pea', 'broadBean'],
    preparationWords: ['melted', 'softened'],
  },
  bakingBlock: {
    name: 'dairy-free sunflower baking block',
    ingredientKeys: ['sunflowerOil'],
    isShopBought: true,
    possibleKeys: ['soy', 'rapeseed', 'palmOil', 'coconut', 'almond', 'pea', 'broadBean'],
    preparationWords: ['chilled', 'cubed', 'softened'],
  },
  coconutOil: {
    name: 'refined coconut oil',
    ingredientKeys: ['coconutOil'],
    preparationWords: ['melted', 'softened', 'chilled'],
  },
  sunflowerOil: { name: 'sunflower oil', ingredientKeys: ['sunflowerOil'] },
  rapeseedOil: { name: 'rapeseed oil', ingredientKeys: ['rapeseedOil'] },
  oliveOil: { name: 'olive oil', ingredientKeys: ['oliveOil'] },
  pumpkinSeedOil: { name: 'pumpkin seed oil', ingredientKeys: ['pumpkinSeed', 'oil'] },
  palmFat: {
    name: 'solid palm fat',
    ingredientKeys: ['palmOil'],
    isShopBought: true,
    possibleKeys: ['rapeseed', 'sunflower'],
    preparationWords: ['chilled', 'cubed', 'softened'],
  },
  lard: { name: 'lard', ingredientKeys: ['lard'], preparationWords: ['chilled', 'cubed'] },
  waterIcing: {
    name: 'icing sugar with water',
    ingredientKeys: ['icingSugar', 'water'],
    components: [
      { fraction: 1, name: 'icing sugar' },
      { quantity: 2, unit: 'tbsp', name: 'water' },
    ],
  },
  palmIcing: {
    name: 'icing sugar beaten with palm fat',
    ingredientKeys: ['icingSugar', 'palmOil', 'water'],
    isShopBought: true,
    possibleKeys: ['rapeseed', 'sunflower'],
    components: [
      { fraction: 2 / 3, name: 'icing sugar' },
      { fraction: 1 / 3, name: 'solid palm fat' },
      { quantity: 1, unit: 'tbsp', name: 'water' },
    ],
  },
} satisfies Record<string, Product>;

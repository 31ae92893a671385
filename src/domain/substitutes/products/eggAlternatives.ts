import type { Product } from '../types';

/** The millilitres in one beaten egg. */
export const EGG_VOLUME_ML = 45;

export const EGG_ALTERNATIVES = {
  flaxseedGel: {
    name: 'ground flaxseed',
    ingredientKeys: ['flaxseed', 'water'],
    portionSize: EGG_VOLUME_ML,
    components: [
      { quantity: 1, unit: 'tbsp', name: 'ground flaxseed' },
      { quantity: 3, unit: 'tbsp', name: 'water' },
    ],
  },
  chiaGel: {
    name: 'ground chia seeds',
    ingredientKeys: ['chia', 'water'],
    portionSize: EGG_VOLUME_ML,
    components: [
      { quantity: 1, unit: 'tbsp', name: 'ground chia seeds' },
      { quantity: 3, unit: 'tbsp', name: 'water' },
    ],
  },
  potatoStarchPaste: {
    name: 'potato starch',
    ingredientKeys: ['potatoStarch', 'water'],
    portionSize: EGG_VOLUME_ML,
    components: [
      { quantity: 1, unit: 'tbsp', name: 'potato starch' },
      { quantity: 2, unit: 'tbsp', name: 'water' },
    ],
  },
  cornflourPaste: {
    name: 'cornflour',
    ingredientKeys: ['cornflour', 'water'],
    portionSize: EGG_VOLUME_ML,
    components: [
      { quantity: 1, unit: 'tbsp', name: 'cornflour' },
      { quantity: 3, unit: 'tbsp', name: 'water' },
    ],
  },
  arrowrootPaste: {
    name: 'arrowroot',
    ingredientKeys: ['arrowroot', 'water'],
    portionSize: EGG_VOLUME_ML,
    components: [
      { quantity: 1, unit: 'tbsp', name: 'arrowroot' },
      { quantity: 3, unit: 'tbsp', name: 'water' },
    ],
  },
  gramFlourBatter: {
    name: 'gram flour',
    ingredientKeys: ['chickpeaFlour', 'water'],
    portionSize: EGG_VOLUME_ML,
    components: [
      { quantity: 25, unit: 'g', name: 'gram flour' },
      { quantity: 3, unit: 'tbsp', name: 'water' },
    ],
  },
  bakingPowderMixture: {
    name: 'baking powder',
    ingredientKeys: ['bakingPowder', 'water', 'rapeseedOil'],
    isShopBought: true,
    portionSize: EGG_VOLUME_ML,
    components: [
      { quantity: 1, unit: 'tsp', name: 'baking powder' },
      { quantity: 2, unit: 'tbsp', name: 'water' },
      { quantity: 1, unit: 'tbsp', name: 'rapeseed oil' },
    ],
  },
  bicarbonateMixture: {
    name: 'bicarbonate of soda',
    ingredientKeys: ['bakingSoda', 'vinegar', 'water'],
    portionSize: EGG_VOLUME_ML,
    components: [
      { quantity: 0.5, unit: 'tsp', name: 'bicarbonate of soda' },
      { quantity: 1, unit: 'tbsp', name: 'white vinegar' },
      { quantity: 2, unit: 'tbsp', name: 'water' },
    ],
  },
  aquafaba: {
    name: 'aquafaba (chickpea water)',
    ingredientKeys: ['aquafaba', 'water'],
    isShopBought: true,
    possibleKeys: ['sulphites'],
    preparationWords: ['whisked', 'whipped'],
  },
  aquafabaFoam: {
    name: 'aquafaba whisked with sugar',
    ingredientKeys: ['aquafaba', 'sugar'],
    isShopBought: true,
    possibleKeys: ['sulphites'],
    components: [
      { fraction: 0.5, name: 'aquafaba' },
      { fraction: 1, name: 'caster sugar' },
    ],
    instruction: 'whisked stiff and baked slowly',
  },
  mashedTofu: {
    name: 'crumbled firm tofu',
    ingredientKeys: ['tofu'],
    portionSize: EGG_VOLUME_ML,
    components: [{ quantity: 60, unit: 'g', name: 'crumbled firm tofu' }],
  },
  dicedTofu: {
    name: 'diced firm tofu',
    ingredientKeys: ['tofu'],
    portionSize: EGG_VOLUME_ML,
    components: [{ quantity: 60, unit: 'g', name: 'diced firm tofu' }],
  },
  slicedTofu: {
    name: 'sliced firm tofu',
    ingredientKeys: ['tofu'],
    portionSize: EGG_VOLUME_ML,
    components: [{ quantity: 60, unit: 'g', name: 'sliced firm tofu' }],
  },
  soyaMayonnaise: {
    name: 'egg-free soya mayonnaise',
    ingredientKeys: ['soy', 'rapeseedOil'],
    isShopBought: true,
    possibleKeys: [
      'mustard',
      'sunflower',
      'lemon',
      'corn',
      'pea',
      'potato',
      'guarGum',
      'sulphites',
    ],
  },
  aquafabaEmulsion: {
    name: 'aquafaba blended with rapeseed oil',
    ingredientKeys: ['aquafaba', 'rapeseedOil', 'lemon'],
    isShopBought: true,
    possibleKeys: ['sulphites'],
    components: [
      { fraction: 0.75, name: 'rapeseed oil' },
      { fraction: 0.25, name: 'aquafaba' },
      { quantity: 1, unit: 'tbsp', name: 'fresh lemon juice' },
    ],
    instruction: 'blended until thick',
  },
} satisfies Record<string, Product>;

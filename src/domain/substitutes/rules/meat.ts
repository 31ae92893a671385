import { PRODUCTS } from '../products';
import type { RuleSet } from '../types';

export const MEAT_RULE_SETS: RuleSet[] = [
  {
    id: 'redMeat',
    foodKeys: ['redMeat'],
    rules: [
      { product: PRODUCTS.turkey, taste: [7, 'milder'], texture: [7, 'leaner'] },
      {
        product: PRODUCTS.mushrooms,
        taste: [6, 'earthy, savoury'],
        texture: [5, 'softer, cooks faster'],
      },
      { product: PRODUCTS.lentils, taste: [5, 'earthy'], texture: [5, 'best in sauces'] },
    ],
  },
  {
    id: 'poultry',
    foodKeys: ['poultry'],
    rules: [
      { product: PRODUCTS.pork, taste: [8, 'mild, a little richer'], texture: [8, 'firm'] },
      {
        product: PRODUCTS.firmTofu,
        taste: [5, 'plain, season well'],
        texture: [7, 'soft, holds its shape'],
      },
      {
        product: PRODUCTS.jackfruit,
        taste: [4, 'plain, season well'],
        texture: [6, 'soft shreds'],
      },
    ],
  },
  {
    id: 'sausage',
    foodKeys: ['sausage', 'meatballs'],
    rules: [
      { product: PRODUCTS.seasonedPork, taste: [7, 'milder'], texture: [7, 'firmer'] },
      { product: PRODUCTS.seasonedTurkey, taste: [6, 'milder'], texture: [6, 'firmer, leaner'] },
    ],
  },
  {
    id: 'breadedMeat',
    foodKeys: ['chickenNuggets', 'schnitzel', 'friedChicken', 'fishFingers'],
    rules: [
      {
        product: PRODUCTS.polentaChicken,
        taste: [6, 'mild chicken'],
        texture: [7, 'crunchy coating'],
      },
    ],
  },
];

import { PRODUCTS } from '../products';
import type { RuleSet } from '../types';

export const LEGUME_RULE_SETS: RuleSet[] = [
  {
    id: 'tofu',
    foodKeys: ['tofu', 'tempeh', 'seitan', 'quorn'],
    unitMeasures: { block: { quantity: 400, unit: 'g' }, pack: { quantity: 400, unit: 'g' } },
    rules: [
      { product: PRODUCTS.paneer, taste: [7, 'milky'], texture: [8, 'firm, holds its shape'] },
      { product: PRODUCTS.chickpeas, taste: [7, 'nutty'], texture: [6, 'small, firm bites'] },
      { product: PRODUCTS.chickenBreast, taste: [6, 'meaty'], texture: [7, 'firmer'] },
      { product: PRODUCTS.kingMushrooms, taste: [6, 'earthy'], texture: [6, 'juicy, browns well'] },
    ],
  },
  {
    id: 'silkenTofu',
    foodKeys: ['silkenTofu'],
    unitMeasures: { block: { quantity: 350, unit: 'g' }, pack: { quantity: 350, unit: 'g' } },
    rules: [
      { product: PRODUCTS.greekYogurt, taste: [6, 'tangy'], texture: [7, 'creamy, for blending'] },
      {
        product: PRODUCTS.coconutYogurt,
        taste: [6, 'light coconut'],
        texture: [7, 'creamy, for blending'],
      },
      { product: PRODUCTS.butterBeans, taste: [6, 'mild'], texture: [6, 'thicker, for blending'] },
    ],
  },
  {
    id: 'soyaMince',
    foodKeys: ['texturedVegetableProtein'],
    rules: [
      {
        product: PRODUCTS.mushrooms,
        taste: [7, 'earthy, savoury'],
        texture: [6, 'softer, no soaking'],
        ratio: 2,
      },
    ],
  },
  {
    id: 'greenLegumes',
    foodKeys: ['edamame', 'pea', 'broadBean', 'greenBean'],
    rules: [
      { product: PRODUCTS.broadBeans, taste: [8, 'fresh, grassy'], texture: [8, 'tender'] },
      { product: PRODUCTS.peas, taste: [7, 'sweeter'], texture: [8, 'softer'] },
      { product: PRODUCTS.sweetcorn, taste: [6, 'sweeter'], texture: [7, 'juicy'] },
      { product: PRODUCTS.courgette, taste: [6, 'mild'], texture: [6, 'softer'] },
    ],
  },
  {
    id: 'pulses',
    foodKeys: ['bean', 'chickpea'],
    unitMeasures: { can: { quantity: 240, unit: 'g' } },
    rules: [
      { product: PRODUCTS.potatoes, taste: [6, 'mild'], texture: [7, 'soft, cook first'] },
      { product: PRODUCTS.mushrooms, taste: [6, 'earthy'], texture: [5, 'juicier'] },
    ],
  },
  {
    id: 'lentils',
    foodKeys: ['lentil'],
    unitMeasures: { can: { quantity: 240, unit: 'g' } },
    rules: [
      { product: PRODUCTS.quinoa, taste: [7, 'nutty'], texture: [6, 'lighter, thickens less'] },
      { product: PRODUCTS.brownRice, taste: [6, 'mild'], texture: [6, 'chewier'] },
    ],
  },
  {
    id: 'hummus',
    foodKeys: ['hummus'],
    rules: [
      {
        product: PRODUCTS.chickpeaPuree,
        taste: [8, 'lighter, lemony'],
        texture: [9, 'thick, creamy'],
      },
      {
        product: PRODUCTS.mashedAvocado,
        taste: [5, 'mild avocado'],
        texture: [7, 'thick, creamy'],
      },
    ],
  },
];

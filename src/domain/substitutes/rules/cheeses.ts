import { PRODUCTS } from '../products';
import type { RuleSet } from '../types';

export const CHEESE_RULE_SETS: RuleSet[] = [
  {
    id: 'creamCheese',
    foodKeys: ['softCheese', 'cashewCheese', 'pimentoCheese'],
    rules: [
      {
        product: PRODUCTS.cashewSoftCheese,
        taste: [9, 'mild, tangy'],
        texture: [9, 'thick, smooth'],
      },
      {
        product: PRODUCTS.coconutSoftCheese,
        taste: [8, 'slightly sweet'],
        texture: [8, 'sets firmer'],
      },
      {
        product: PRODUCTS.silkenTofu,
        taste: [6, 'plain, less rich'],
        texture: [8, 'smooth, looser'],
      },
      {
        product: PRODUCTS.tangySunflowerSeeds,
        taste: [6, 'tangy, earthy'],
        texture: [7, 'thick, slightly grainy'],
      },
    ],
  },
  {
    id: 'curdCheese',
    foodKeys: ['ricotta', 'cottageCheese'],
    rules: [
      { product: PRODUCTS.lemonTofu, taste: [8, 'mild, fresh'], texture: [9, 'soft curds'] },
      { product: PRODUCTS.cashewSoftCheese, taste: [8, 'mild, richer'], texture: [7, 'smoother'] },
      {
        product: PRODUCTS.coconutSoftCheese,
        taste: [7, 'slightly sweet'],
        texture: [6, 'smoother'],
      },
      {
        product: PRODUCTS.tangySunflowerSeeds,
        taste: [6, 'tangy, earthy'],
        texture: [7, 'thick, slightly grainy'],
      },
    ],
  },
  {
    id: 'hardCheese',
    foodKeys: ['hardCheese'],
    rules: [
      {
        product: PRODUCTS.cashewParmesan,
        taste: [8, 'savoury, nutty'],
        texture: [8, 'fine crumbs, will not melt'],
      },
      {
        product: PRODUCTS.nutritionalYeast,
        taste: [8, 'savoury, cheesy'],
        texture: [6, 'flakes that dissolve'],
        ratio: 1 / 3,
        volumeRatio: 0.5,
      },
      {
        product: PRODUCTS.coconutCheese,
        taste: [8, 'milder'],
        texture: [9, 'grates, melts slowly'],
      },
      {
        product: PRODUCTS.groundSunflowerSeeds,
        taste: [4, 'nutty, not cheesy'],
        texture: [6, 'fine crumbs, will not melt'],
      },
    ],
  },
  {
    id: 'meltingCheese',
    foodKeys: ['cheese', 'brie', 'veganCheese', 'cheeseStick'],
    unitMeasures: { ball: { quantity: 125, unit: 'g' }, slice: { quantity: 20, unit: 'g' } },
    rules: [
      {
        product: PRODUCTS.coconutCheese,
        taste: [7, 'milder'],
        texture: [8, 'melts slowly, less stretch'],
      },
      {
        product: PRODUCTS.cashewSoftCheese,
        taste: [7, 'mild, tangy'],
        texture: [5, 'creamy, no stretch'],
      },
      {
        product: PRODUCTS.nutritionalYeast,
        taste: [7, 'savoury, cheesy'],
        texture: [4, 'flavours, will not melt'],
        ratio: 0.25,
      },
    ],
  },
  {
    id: 'crumblyCheese',
    foodKeys: ['feta', 'cotija', 'goatCheese', 'blueCheese'],
    rules: [
      { product: PRODUCTS.lemonTofu, taste: [7, 'tangy, milder'], texture: [8, 'crumbly'] },
      { product: PRODUCTS.coconutCheese, taste: [6, 'milder'], texture: [7, 'firmer, smooth'] },
      { product: PRODUCTS.cashewSoftCheese, taste: [7, 'mild, tangy'], texture: [6, 'softer'] },
      {
        product: PRODUCTS.olives,
        taste: [6, 'salty, briny'],
        texture: [4, 'firm pieces'],
        ratio: 0.5,
      },
    ],
  },
  {
    id: 'fryingCheese',
    foodKeys: ['paneer', 'halloumi'],
    rules: [
      { product: PRODUCTS.firmTofu, taste: [7, 'plainer'], texture: [9, 'holds its shape'] },
      { product: PRODUCTS.chickpeas, taste: [6, 'nutty'], texture: [5, 'small, firm bites'] },
      { product: PRODUCTS.kingMushrooms, taste: [5, 'earthy'], texture: [6, 'juicy, browns well'] },
    ],
  },
  {
    id: 'cheeseSauce',
    foodKeys: ['cheeseSauce'],
    unitMeasures: { jar: { quantity: 425, unit: 'g' } },
    rules: [
      {
        product: PRODUCTS.oatYeastSauce,
        taste: [7, 'savoury, milder'],
        texture: [8, 'smooth, pourable'],
      },
      {
        product: PRODUCTS.potatoYeastSauce,
        taste: [6, 'savoury, less rich'],
        texture: [7, 'thick, smooth'],
      },
    ],
  },
];

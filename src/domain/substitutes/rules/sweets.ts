import { PRODUCTS } from '../products';
import type { RuleSet } from '../types';

export const SWEET_RULE_SETS: RuleSet[] = [
  {
    id: 'darkChocolate',
    foodKeys: ['chocolate'],
    unitMeasures: { bar: { quantity: 100, unit: 'g' } },
    rules: [
      {
        product: PRODUCTS.darkChocolate,
        taste: [9, 'rich, bittersweet'],
        texture: [9, 'melts and sets well'],
      },
      {
        product: PRODUCTS.freeFromChocolate,
        taste: [8, 'a little sweeter'],
        texture: [9, 'melts and sets well'],
      },
      {
        product: PRODUCTS.cocoaAndOil,
        taste: [7, 'strong cocoa'],
        texture: [5, 'for melting only'],
      },
    ],
  },
  {
    id: 'chocolateChips',
    foodKeys: ['chocolateChips'],
    rules: [
      {
        product: PRODUCTS.darkChocolate,
        taste: [9, 'rich, bittersweet'],
        texture: [9, 'chop into chunks'],
      },
      {
        product: PRODUCTS.freeFromChocolate,
        taste: [8, 'a little sweeter'],
        texture: [9, 'chop into chunks'],
      },
      {
        product: PRODUCTS.cacaoNibs,
        taste: [5, 'bitter'],
        texture: [5, 'crunchy, will not melt'],
        ratio: 0.5,
      },
    ],
  },
  {
    id: 'milkChocolate',
    foodKeys: ['milkChocolate'],
    unitMeasures: { bar: { quantity: 100, unit: 'g' } },
    rules: [
      {
        product: PRODUCTS.freeFromChocolate,
        taste: [8, 'less creamy'],
        texture: [9, 'melts and sets well'],
      },
      {
        product: PRODUCTS.darkChocolate,
        taste: [7, 'darker, less sweet'],
        texture: [9, 'sets firmer'],
      },
      {
        product: PRODUCTS.cocoaAndOil,
        taste: [5, 'strong cocoa'],
        texture: [5, 'for melting only'],
      },
    ],
  },
  {
    id: 'whiteChocolate',
    foodKeys: ['whiteChocolate', 'candyMelts'],
    unitMeasures: { bar: { quantity: 100, unit: 'g' } },
    rules: [
      {
        product: PRODUCTS.freeFromChocolate,
        taste: [5, 'cocoa, not creamy'],
        texture: [9, 'melts and sets well'],
      },
      {
        product: PRODUCTS.sweetCocoaButter,
        taste: [7, 'sweet, less creamy'],
        texture: [6, 'for melting only'],
      },
    ],
  },
  // These members must not inherit the rules of their group.
  {
    id: 'confectionery',
    foodKeys: ['ganache', 'chocolateSauce', 'chocolateBar', 'chocolateWafer'],
    rules: [],
  },
  {
    id: 'cocoa',
    foodKeys: ['cocoa'],
    textPattern: /\b(?:powder|cocoa$)/i,
    rules: [{ product: PRODUCTS.carob, taste: [6, 'sweeter, malty'], texture: [9, 'fine powder'] }],
  },
  {
    id: 'syrup',
    foodKeys: ['honey', 'cornSyrup'],
    rules: [
      {
        product: PRODUCTS.goldenSyrup,
        taste: [8, 'light caramel'],
        texture: [9, 'thick and sticky'],
      },
      { product: PRODUCTS.honey, taste: [7, 'floral, sweeter'], texture: [9, 'thick and sticky'] },
      { product: PRODUCTS.mapleSyrup, taste: [8, 'caramel, woody'], texture: [7, 'runnier'] },
    ],
  },
];

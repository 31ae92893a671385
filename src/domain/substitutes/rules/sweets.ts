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
  {
    id: 'confectionery',
    foodKeys: ['chocolateBar', 'chocolateWafer'],
    rules: [
      {
        product: PRODUCTS.freeFromChocolate,
        taste: [6, 'plain chocolate'],
        texture: [5, 'solid, no filling'],
      },
    ],
  },
  {
    id: 'icing',
    foodKeys: ['buttercream', 'icing'],
    rules: [
      {
        product: PRODUCTS.palmIcing,
        taste: [7, 'sweet, less rich'],
        texture: [8, 'fluffy, pipes well'],
      },
      {
        product: PRODUCTS.waterIcing,
        taste: [6, 'plain, sweet'],
        texture: [4, 'thin, sets hard'],
        ratio: 0.5,
      },
    ],
  },
  {
    id: 'puddingMix',
    foodKeys: ['puddingMix', 'custardPowder'],
    rules: [
      {
        product: PRODUCTS.sweetCornflour,
        taste: [7, 'plain, add flavouring'],
        texture: [8, 'sets once cooked'],
      },
      {
        product: PRODUCTS.sweetArrowroot,
        taste: [7, 'plain, add flavouring'],
        texture: [6, 'glossy, softer set'],
      },
    ],
  },
  {
    id: 'gelatine',
    foodKeys: ['gelatine'],
    textPattern: /gelatin/i,
    unitMeasures: {
      sheet: { quantity: 1, unit: 'tsp' },
      item: { quantity: 1, unit: 'tsp' },
      sachet: { quantity: 1, unit: 'tbsp' },
    },
    rules: [
      {
        product: PRODUCTS.agar,
        taste: [9, 'neutral'],
        texture: [6, 'firmer, less wobble'],
        ratio: 1 / 3,
      },
    ],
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
  {
    id: 'ganache',
    foodKeys: ['ganache'],
    rules: [
      {
        product: PRODUCTS.coconutGanache,
        taste: [7, 'dark, light coconut'],
        texture: [7, 'softer set'],
      },
      { product: PRODUCTS.cocoaSyrup, taste: [6, 'sweeter'], texture: [4, 'pours, will not set'] },
    ],
  },
  {
    id: 'chocolateSauce',
    foodKeys: ['chocolateSauce'],
    textPattern: /\b(?:sauce|syrup|topping)\b/i,
    rules: [
      { product: PRODUCTS.cocoaSyrup, taste: [8, 'dark, sweet'], texture: [7, 'a smooth syrup'] },
    ],
  },
  // A drink must not inherit the rules of solid chocolate.
  { id: 'drinkingChocolate', foodKeys: ['chocolateSauce'], rules: [] },
  {
    id: 'maltExtract',
    foodKeys: ['barley'],
    textPattern: /\bmalt (?:extract|syrup)\b/i,
    rules: [
      {
        product: PRODUCTS.goldenSyrup,
        taste: [6, 'sweeter, not malty'],
        texture: [9, 'thick and sticky'],
      },
    ],
  },
  {
    id: 'royalIcing',
    foodKeys: ['meringue'],
    textPattern: /\broyal icing$/i,
    rules: [
      { product: PRODUCTS.waterIcing, taste: [8, 'plain, sweet'], texture: [6, 'sets less hard'] },
    ],
  },
];

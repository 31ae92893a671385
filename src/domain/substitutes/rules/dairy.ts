import { PRODUCTS } from '../products';
import type { RuleSet, SubstituteRule } from '../types';

const USUAL_FEED_RULE: SubstituteRule = {
  product: PRODUCTS.usualFeed,
  taste: [9, 'your baby’s usual milk'],
  texture: [8, 'thinner, do not boil'],
};

export const DAIRY_RULE_SETS: RuleSet[] = [
  {
    id: 'milk',
    foodKeys: ['milk'],
    rules: [
      { product: PRODUCTS.oatDrink, taste: [9, 'mild, slightly sweet'], texture: [9, 'creamy'] },
      USUAL_FEED_RULE,
      {
        product: PRODUCTS.soyaDrink,
        taste: [8, 'mild, slightly beany'],
        texture: [9, 'browns and sets well'],
      },
      { product: PRODUCTS.peaDrink, taste: [7, 'mild, slightly earthy'], texture: [9, 'creamy'] },
      { product: PRODUCTS.almondDrink, taste: [8, 'lightly nutty'], texture: [7, 'thinner'] },
      { product: PRODUCTS.coconutDrink, taste: [7, 'light coconut'], texture: [7, 'thinner'] },
      {
        product: PRODUCTS.hempDrink,
        taste: [6, 'nutty, grassy'],
        texture: [7, 'a little thinner'],
      },
      { product: PRODUCTS.riceDrink, taste: [7, 'sweeter'], texture: [5, 'watery'] },
      {
        product: PRODUCTS.blendedHemp,
        taste: [6, 'nutty, grassy'],
        texture: [6, 'thinner, may separate'],
      },
      { product: PRODUCTS.water, taste: [4, 'plain, less rich'], texture: [4, 'thin'] },
    ],
  },
  { id: 'infantFormula', foodKeys: ['infantFormula'], rules: [USUAL_FEED_RULE] },
  {
    id: 'buttermilk',
    foodKeys: ['buttermilk', 'kefir'],
    rules: [
      { product: PRODUCTS.souredSoyaDrink, taste: [9, 'tangy'], texture: [9, 'thickens well'] },
      {
        product: PRODUCTS.souredOatDrink,
        taste: [8, 'tangy, slightly sweet'],
        texture: [7, 'thinner'],
      },
      { product: PRODUCTS.souredHempDrink, taste: [6, 'tangy, grassy'], texture: [7, 'thinner'] },
    ],
  },
  {
    id: 'evaporatedMilk',
    foodKeys: ['evaporatedMilk'],
    unitMeasures: { can: { quantity: 400, unit: 'g' } },
    rules: [
      {
        product: PRODUCTS.coconutMilk,
        taste: [7, 'clear coconut'],
        texture: [9, 'rich, pourable'],
      },
      { product: PRODUCTS.oatCream, taste: [8, 'mild, oaty'], texture: [8, 'smooth, pourable'] },
      {
        product: PRODUCTS.soyaCream,
        taste: [7, 'mild, slightly beany'],
        texture: [8, 'smooth, pourable'],
      },
      { product: PRODUCTS.blendedHemp, taste: [6, 'nutty, grassy'], texture: [5, 'thinner'] },
    ],
  },
  {
    id: 'condensedMilk',
    foodKeys: ['condensedMilk', 'coconutCondensedMilk'],
    unitMeasures: { can: { quantity: 400, unit: 'g' } },
    rules: [
      {
        product: PRODUCTS.condensedCoconutMilk,
        taste: [8, 'sweet, clear coconut'],
        texture: [9, 'thick and sticky'],
      },
      {
        product: PRODUCTS.reducedSoyaDrink,
        taste: [7, 'sweet, slightly beany'],
        texture: [7, 'sets softer'],
      },
      { product: PRODUCTS.reducedOatDrink, taste: [8, 'sweet, oaty'], texture: [6, 'sets softer'] },
      {
        product: PRODUCTS.reducedHempDrink,
        taste: [6, 'sweet, grassy'],
        texture: [6, 'sets softer'],
      },
    ],
  },
  {
    id: 'milkPowder',
    foodKeys: ['milkPowder', 'coconutMilkPowder'],
    rules: [
      {
        product: PRODUCTS.soyaFlour,
        taste: [6, 'slightly beany'],
        texture: [7, 'tender, for baking only'],
      },
      {
        product: PRODUCTS.oatFlour,
        taste: [6, 'mild, oaty'],
        texture: [6, 'soft, for baking only'],
      },
      {
        product: PRODUCTS.potatoStarch,
        taste: [5, 'neutral'],
        texture: [6, 'soft, for baking only'],
      },
    ],
  },
  {
    id: 'cream',
    foodKeys: ['cream', 'coffeeCreamer', 'creamLiqueur'],
    roles: ['whipping'],
    defaultRole: 'liquid',
    rules: [
      {
        product: PRODUCTS.oatCream,
        taste: [9, 'mild, slightly sweet'],
        texture: [8, 'smooth, will not whip'],
        roles: ['liquid'],
      },
      {
        product: PRODUCTS.coconutCream,
        taste: [7, 'clear coconut'],
        texture: [9, 'rich and thick'],
        roles: ['liquid'],
      },
      {
        product: PRODUCTS.soyaCream,
        taste: [8, 'mild, slightly beany'],
        texture: [8, 'smooth, will not whip'],
        roles: ['liquid'],
      },
      {
        product: PRODUCTS.cashewCream,
        taste: [8, 'mild, slightly sweet'],
        texture: [8, 'thickens as it cooks'],
        roles: ['liquid'],
      },
      {
        product: PRODUCTS.blendedSunflowerSeeds,
        taste: [6, 'earthy'],
        texture: [7, 'slightly grainy'],
        roles: ['liquid'],
      },
      {
        product: PRODUCTS.chilledCoconutCream,
        taste: [7, 'clear coconut'],
        texture: [9, 'whips to soft peaks'],
        roles: ['whipping'],
      },
      {
        product: PRODUCTS.oatWhippingCream,
        taste: [8, 'mild, sweet'],
        texture: [8, 'whips light'],
        roles: ['whipping'],
      },
      {
        product: PRODUCTS.soyaWhippingCream,
        taste: [7, 'sweet, slightly beany'],
        texture: [8, 'whips light'],
        roles: ['whipping'],
      },
      {
        product: PRODUCTS.aquafaba,
        taste: [5, 'plain, needs sweetening'],
        texture: [5, 'whisks to a light foam'],
        roles: ['whipping'],
        ratio: 1 / 3,
      },
    ],
  },
  {
    id: 'whippedCream',
    foodKeys: ['whippedCream', 'whippedTopping', 'clottedCream'],
    rules: [
      {
        product: PRODUCTS.chilledCoconutCream,
        taste: [7, 'clear coconut'],
        texture: [9, 'whips to soft peaks'],
      },
      {
        product: PRODUCTS.oatWhippingCream,
        taste: [8, 'mild, sweet'],
        texture: [8, 'whips light'],
      },
      {
        product: PRODUCTS.soyaWhippingCream,
        taste: [7, 'sweet, slightly beany'],
        texture: [8, 'whips light'],
      },
      {
        product: PRODUCTS.aquafaba,
        taste: [5, 'plain, needs sweetening'],
        texture: [5, 'whisks to a light foam'],
        ratio: 0.25,
      },
    ],
  },
  {
    id: 'sourCream',
    foodKeys: ['sourCream', 'cremeFraiche'],
    rules: [
      {
        product: PRODUCTS.soyaYogurt,
        taste: [8, 'tangy, less rich'],
        texture: [8, 'thinner, heat gently'],
      },
      {
        product: PRODUCTS.cashewSourCream,
        taste: [8, 'tangy, rich'],
        texture: [8, 'thick, smooth'],
      },
      {
        product: PRODUCTS.coconutYogurt,
        taste: [7, 'tangy, light coconut'],
        texture: [8, 'thick, creamy'],
      },
      { product: PRODUCTS.oatYogurt, taste: [7, 'mildly tangy'], texture: [7, 'thinner'] },
      {
        product: PRODUCTS.tangySunflowerSeeds,
        taste: [6, 'tangy, earthy'],
        texture: [6, 'slightly grainy'],
      },
    ],
  },
  {
    id: 'yogurt',
    foodKeys: ['yogurt', 'quark', 'soyYogurt', 'coconutYogurt', 'oatYogurt', 'almondYogurt'],
    rules: [
      {
        product: PRODUCTS.soyaYogurt,
        taste: [9, 'tangy, slightly beany'],
        texture: [8, 'smooth, a little thinner'],
      },
      {
        product: PRODUCTS.coconutYogurt,
        taste: [7, 'tangy, light coconut'],
        texture: [9, 'thick, creamy'],
      },
      { product: PRODUCTS.oatYogurt, taste: [7, 'mildly tangy'], texture: [7, 'thinner'] },
      { product: PRODUCTS.silkenTofu, taste: [5, 'plain, no tang'], texture: [7, 'smooth'] },
      {
        product: PRODUCTS.tangySunflowerSeeds,
        taste: [6, 'tangy, earthy'],
        texture: [6, 'thicker, slightly grainy'],
      },
    ],
  },
  {
    id: 'iceCream',
    foodKeys: ['iceCream', 'kulfi', 'soyIceCream', 'oatIceCream', 'coconutIceCream'],
    rules: [
      { product: PRODUCTS.oatIceCream, taste: [8, 'mild, oaty'], texture: [8, 'creamy'] },
      {
        product: PRODUCTS.coconutIceCream,
        taste: [7, 'clear coconut'],
        texture: [9, 'rich, creamy'],
      },
      {
        product: PRODUCTS.frozenBanana,
        taste: [6, 'clear banana'],
        texture: [7, 'soft, melts fast'],
      },
    ],
  },
  {
    id: 'milkSauce',
    foodKeys: ['custard', 'whiteSauce', 'creamSoup', 'creamSauce'],
    unitMeasures: { can: { quantity: 300, unit: 'g' } },
    rules: [
      {
        product: PRODUCTS.thickenedOatDrink,
        taste: [7, 'mild, less rich'],
        texture: [8, 'smooth, pourable'],
      },
      {
        product: PRODUCTS.thickenedSoyaDrink,
        taste: [6, 'slightly beany'],
        texture: [8, 'smooth, pourable'],
      },
      {
        product: PRODUCTS.thickenedHempDrink,
        taste: [5, 'nutty, grassy'],
        texture: [7, 'smooth, pourable'],
      },
    ],
  },
  {
    id: 'caramel',
    foodKeys: ['caramel', 'dulceDeLeche', 'toffee'],
    textPattern: /\b(?:sauce|dulce|tin|can|jar|topping|syrup|caramel$)\b/i,
    unitMeasures: { can: { quantity: 397, unit: 'g' } },
    rules: [
      {
        product: PRODUCTS.coconutCaramel,
        taste: [8, 'toffee, light coconut'],
        texture: [7, 'pourable, softer set'],
      },
      {
        product: PRODUCTS.datePaste,
        taste: [7, 'fruity toffee'],
        texture: [7, 'thick, will not set'],
      },
    ],
  },
  // These members must not inherit the rules of their group.
  {
    id: 'milkDerivative',
    foodKeys: ['whey', 'casein', 'lactose'],
    rules: [],
  },
];

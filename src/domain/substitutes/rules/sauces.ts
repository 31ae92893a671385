import { PRODUCTS } from '../products';
import type { RuleSet } from '../types';

export const SAUCE_RULE_SETS: RuleSet[] = [
  {
    id: 'soySauce',
    foodKeys: [
      'soySauce',
      'tamari',
      'glutenFreeTamari',
      'liquidSeasoning',
      'coconutAminos',
      'mentsuyu',
    ],
    rules: [
      { product: PRODUCTS.tamari, taste: [9, 'rich, salty'], texture: [10, 'thin and dark'] },
      {
        product: PRODUCTS.coconutAminos,
        taste: [7, 'sweeter, less salty'],
        texture: [9, 'thin and dark'],
      },
      {
        product: PRODUCTS.mushroomLiquor,
        taste: [6, 'earthy, milder'],
        texture: [8, 'thin, paler'],
      },
      {
        product: PRODUCTS.treacleWater,
        taste: [4, 'bittersweet, salty'],
        texture: [8, 'thin and dark'],
      },
    ],
  },
  {
    id: 'sweetSoySauce',
    foodKeys: [
      'oysterSauce',
      'hoisinSauce',
      'teriyakiSauce',
      'stirFrySauce',
      'blackBeanSauce',
      'vegetarianOysterSauce',
    ],
    rules: [
      { product: PRODUCTS.sweetTamari, taste: [7, 'sweet and salty'], texture: [7, 'thinner'] },
      {
        product: PRODUCTS.dateAminos,
        taste: [6, 'sweeter, fruity'],
        texture: [8, 'thick, sticky'],
      },
      { product: PRODUCTS.treacleWater, taste: [5, 'bittersweet, salty'], texture: [6, 'thinner'] },
      { product: PRODUCTS.mushroomLiquor, taste: [5, 'earthy, not sweet'], texture: [5, 'thin'] },
    ],
  },
  {
    id: 'worcestershireSauce',
    foodKeys: ['worcestershireSauce'],
    rules: [
      {
        product: PRODUCTS.tamari,
        taste: [7, 'savoury, less tangy'],
        texture: [9, 'thin and dark'],
      },
      {
        product: PRODUCTS.coconutAminos,
        taste: [7, 'sweeter, less tangy'],
        texture: [9, 'thin and dark'],
      },
      {
        product: PRODUCTS.tamarind,
        taste: [7, 'sour, fruity'],
        texture: [7, 'thicker'],
        ratio: 0.5,
      },
    ],
  },
  {
    id: 'miso',
    foodKeys: ['miso'],
    rules: [
      { product: PRODUCTS.coconutAminos, taste: [6, 'sweeter, savoury'], texture: [5, 'liquid'] },
      {
        product: PRODUCTS.nutritionalYeast,
        taste: [6, 'savoury, less salty'],
        texture: [5, 'flakes that dissolve'],
      },
    ],
  },
  {
    id: 'chilliPaste',
    foodKeys: ['gochujang', 'doubanjiang', 'ssamjang'],
    rules: [
      {
        product: PRODUCTS.sweetChilli,
        taste: [6, 'sweet heat, less savoury'],
        texture: [7, 'loose paste'],
        ratio: 0.5,
      },
    ],
  },
  {
    id: 'kimchi',
    foodKeys: ['kimchi'],
    rules: [
      {
        product: PRODUCTS.sauerkraut,
        taste: [7, 'sour, less savoury'],
        texture: [8, 'crunchy, finer'],
      },
    ],
  },
  {
    id: 'stock',
    foodKeys: ['stock'],
    unitMeasures: { can: { quantity: 400, unit: 'ml' } },
    rules: [
      { product: PRODUCTS.glutenFreeStock, taste: [8, 'savoury'], texture: [10, 'no change'] },
      {
        product: PRODUCTS.onionBroth,
        taste: [7, 'mild, unsalted'],
        texture: [9, 'clear and light'],
      },
      { product: PRODUCTS.herbWater, taste: [5, 'light, herby'], texture: [8, 'thin'] },
    ],
  },
  {
    id: 'stockCube',
    foodKeys: ['stockCube'],
    unitMeasures: { item: { quantity: 1, unit: 'tbsp' } },
    rules: [
      {
        product: PRODUCTS.nutritionalYeast,
        taste: [7, 'savoury, unsalted'],
        texture: [8, 'flakes that dissolve'],
        maxQuantity: 90,
      },
    ],
  },
  {
    id: 'ranchSeasoning',
    foodKeys: ['ranchDressing', 'ranchSeasoning'],
    textPattern: /\b(?:seasoning|mix|powder|packet|dry)\b/i,
    unitMeasures: { pack: { quantity: 2, unit: 'tbsp' }, sachet: { quantity: 2, unit: 'tbsp' } },
    rules: [
      {
        product: PRODUCTS.dillAndGarlic,
        taste: [7, 'herby, less tangy'],
        texture: [8, 'dry blend'],
      },
    ],
  },
  {
    id: 'creamyDressing',
    foodKeys: ['ranchDressing', 'caesarDressing', 'tzatziki', 'yogurtSauce', 'creamyDip'],
    rules: [
      { product: PRODUCTS.herbSoyaYogurt, taste: [7, 'tangy, herby'], texture: [8, 'creamy'] },
      {
        product: PRODUCTS.herbCoconutYogurt,
        taste: [6, 'herby, light coconut'],
        texture: [8, 'creamy'],
      },
      { product: PRODUCTS.lemonOil, taste: [5, 'sharp, fruity'], texture: [4, 'thin'] },
    ],
  },
  {
    id: 'dressing',
    foodKeys: ['dressing'],
    rules: [
      { product: PRODUCTS.lemonOil, taste: [7, 'sharp, fruity'], texture: [7, 'thin, shake well'] },
    ],
  },
  {
    id: 'vinegar',
    foodKeys: ['ciderVinegar', 'wineVinegar', 'riceVinegar', 'maltVinegar'],
    rules: [
      { product: PRODUCTS.lemonJuice, taste: [8, 'bright, citrus'], texture: [10, 'no change'] },
      {
        product: PRODUCTS.whiteVinegar,
        taste: [7, 'sharper, plain'],
        texture: [10, 'no change'],
        ratio: 0.75,
      },
    ],
  },
  {
    id: 'darkVinegar',
    foodKeys: ['balsamicVinegar', 'blackVinegar'],
    rules: [
      {
        product: PRODUCTS.sweetVinegar,
        taste: [6, 'sweet-sharp, simpler'],
        texture: [8, 'thinner'],
      },
      {
        product: PRODUCTS.lemonJuice,
        taste: [5, 'brighter, not sweet'],
        texture: [8, 'thinner'],
        ratio: 0.75,
      },
    ],
  },
  {
    id: 'paleWine',
    foodKeys: ['wine', 'shaoxingWine', 'mirin', 'sake', 'cider'],
    unitMeasures: { bottle: { quantity: 750, unit: 'ml' } },
    rules: [
      { product: PRODUCTS.appleJuice, taste: [7, 'fruity, sweeter'], texture: [9, 'no change'] },
      { product: PRODUCTS.lemonWater, taste: [6, 'sharp, lighter'], texture: [9, 'no change'] },
    ],
  },
  {
    id: 'redWine',
    foodKeys: ['redWine'],
    unitMeasures: { bottle: { quantity: 750, unit: 'ml' } },
    rules: [
      {
        product: PRODUCTS.pomegranateJuice,
        taste: [7, 'tart, sweeter'],
        texture: [9, 'no change'],
      },
      { product: PRODUCTS.lemonWater, taste: [4, 'sharp, much lighter'], texture: [8, 'paler'] },
    ],
  },
  {
    id: 'beer',
    foodKeys: ['beer'],
    unitMeasures: { bottle: { quantity: 330, unit: 'ml' }, can: { quantity: 330, unit: 'ml' } },
    rules: [
      { product: PRODUCTS.sparklingWater, taste: [5, 'plain'], texture: [9, 'the same fizz'] },
      { product: PRODUCTS.appleJuice, taste: [6, 'fruity, sweeter'], texture: [6, 'no fizz'] },
    ],
  },
  {
    id: 'ponzu',
    foodKeys: ['ponzu'],
    rules: [
      { product: PRODUCTS.limeTamari, taste: [8, 'salty, sharp'], texture: [10, 'thin and dark'] },
      { product: PRODUCTS.limeAminos, taste: [7, 'sweeter, sharp'], texture: [9, 'thin and dark'] },
    ],
  },
  {
    id: 'tangySauce',
    foodKeys: ['padThaiSauce', 'brownSauce', 'plumSauce', 'sweetAndSourSauce'],
    rules: [
      {
        product: PRODUCTS.sweetTamarind,
        taste: [7, 'sweet-sour, less savoury'],
        texture: [7, 'thinner'],
      },
      {
        product: PRODUCTS.sweetVinegar,
        taste: [5, 'sharper, plain'],
        texture: [4, 'thin'],
        ratio: 0.5,
      },
    ],
  },
  {
    id: 'barbecueSauce',
    foodKeys: ['barbecueSauce'],
    rules: [
      {
        product: PRODUCTS.smokyPassata,
        taste: [8, 'smoky, sweet'],
        texture: [8, 'thick, less sticky'],
      },
      {
        product: PRODUCTS.sweetTamarind,
        taste: [5, 'sweet-sour, not smoky'],
        texture: [6, 'thinner'],
      },
    ],
  },
  {
    id: 'chilliSauce',
    foodKeys: ['sriracha', 'buffaloSauce', 'sambal'],
    rules: [
      {
        product: PRODUCTS.chilliVinegar,
        taste: [7, 'hotter, fresher'],
        texture: [7, 'coarser'],
        ratio: 0.5,
      },
    ],
  },
  {
    id: 'chilliOil',
    foodKeys: ['chilliOil', 'chilliCrisp'],
    rules: [
      {
        product: PRODUCTS.chilliOliveOil,
        taste: [7, 'hot, less savoury'],
        texture: [8, 'oily, less crunch'],
      },
    ],
  },
  {
    id: 'yeastExtract',
    foodKeys: ['marmite', 'yeastExtract'],
    rules: [
      { product: PRODUCTS.tamari, taste: [7, 'salty, milder'], texture: [5, 'liquid'] },
      {
        product: PRODUCTS.nutritionalYeast,
        taste: [6, 'savoury, unsalted'],
        texture: [5, 'flakes that dissolve'],
        ratio: 2,
      },
    ],
  },
  {
    id: 'pepperDip',
    foodKeys: ['romesco', 'muhammara'],
    rules: [
      {
        product: PRODUCTS.pepperPuree,
        taste: [6, 'sweet, not nutty'],
        texture: [6, 'smoother, looser'],
      },
    ],
  },
  {
    id: 'pickles',
    foodKeys: ['pickles', 'piccalilli', 'giardiniera'],
    textPattern: /\b(?:pickles?|gherkins?|cornichons?|piccalilli|giardiniera)$/i,
    rules: [
      { product: PRODUCTS.vinegarCucumber, taste: [6, 'sharp, unspiced'], texture: [7, 'crisp'] },
    ],
  },
  {
    id: 'gravyPowder',
    foodKeys: ['gravy'],
    textPattern: /\b(?:granules|powder)\b/i,
    rules: [
      {
        product: PRODUCTS.cornflour,
        taste: [4, 'plain, season well'],
        texture: [8, 'thickens, paler'],
        ratio: 0.5,
      },
      {
        product: PRODUCTS.potatoStarch,
        taste: [4, 'plain, season well'],
        texture: [7, 'glossy, paler'],
        ratio: 0.5,
      },
    ],
  },
  {
    id: 'currySauce',
    foodKeys: ['currySauce'],
    textPattern: /\bsauce\b/i,
    unitMeasures: { jar: { quantity: 450, unit: 'g' } },
    rules: [
      {
        product: PRODUCTS.spicedPassata,
        taste: [6, 'sharper, not creamy'],
        texture: [7, 'smooth, lighter'],
      },
    ],
  },
];

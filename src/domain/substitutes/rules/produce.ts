import { PRODUCTS } from '../products';
import type { RuleSet } from '../types';

export const PRODUCE_RULE_SETS: RuleSet[] = [
  {
    id: 'coconutMilk',
    foodKeys: ['coconutMilk'],
    unitMeasures: { can: { quantity: 400, unit: 'ml' } },
    rules: [
      {
        product: PRODUCTS.singleCream,
        taste: [7, 'rich, no coconut'],
        texture: [8, 'creamy, do not boil'],
      },
      { product: PRODUCTS.oatCream, taste: [7, 'mild, slightly sweet'], texture: [8, 'creamy'] },
      { product: PRODUCTS.soyaCream, taste: [6, 'mild, slightly beany'], texture: [8, 'creamy'] },
      {
        product: PRODUCTS.blendedSunflowerSeeds,
        taste: [5, 'earthy'],
        texture: [7, 'thicker, slightly grainy'],
      },
    ],
  },
  {
    id: 'coconutCream',
    foodKeys: ['coconutCream'],
    unitMeasures: { can: { quantity: 400, unit: 'ml' } },
    rules: [
      {
        product: PRODUCTS.doubleCream,
        taste: [7, 'rich, no coconut'],
        texture: [9, 'thick, whips well'],
      },
      {
        product: PRODUCTS.cashewCream,
        taste: [7, 'mild, slightly sweet'],
        texture: [7, 'thick, will not whip'],
      },
      {
        product: PRODUCTS.oatCream,
        taste: [7, 'mild, slightly sweet'],
        texture: [6, 'thinner, will not whip'],
      },
      {
        product: PRODUCTS.blendedSunflowerSeeds,
        taste: [5, 'earthy'],
        texture: [6, 'slightly grainy'],
      },
    ],
  },
  {
    id: 'desiccatedCoconut',
    foodKeys: ['desiccatedCoconut'],
    rules: [
      { product: PRODUCTS.groundAlmonds, taste: [7, 'sweet, nutty'], texture: [7, 'finer, moist'] },
      { product: PRODUCTS.glutenFreeOats, taste: [6, 'mild, less sweet'], texture: [7, 'chewy'] },
      { product: PRODUCTS.hempSeeds, taste: [6, 'mild, nutty'], texture: [6, 'softer'] },
    ],
  },
  {
    id: 'banana',
    foodKeys: ['banana'],
    unitMeasures: { item: { quantity: 120, unit: 'g' } },
    itemName: 'banana',
    rules: [
      {
        product: PRODUCTS.applePuree,
        taste: [7, 'lighter, less sweet'],
        texture: [8, 'moist, looser'],
      },
      {
        product: PRODUCTS.pumpkinPuree,
        taste: [6, 'earthy, less sweet'],
        texture: [8, 'moist, thick'],
      },
      {
        product: PRODUCTS.sweetPotatoPuree,
        taste: [6, 'mellow, sweet'],
        texture: [8, 'dense, thick'],
      },
    ],
  },
  {
    id: 'slicedBanana',
    foodKeys: ['banana'],
    textPattern: /\b(?:slice[ds]?|frozen|chopped)\b/i,
    unitMeasures: { item: { quantity: 120, unit: 'g' } },
    itemName: 'banana',
    rules: [
      { product: PRODUCTS.mango, taste: [7, 'sweet, tangier'], texture: [8, 'soft, juicier'] },
      { product: PRODUCTS.pear, taste: [6, 'mild, sweet'], texture: [6, 'firmer, juicier'] },
    ],
  },
  {
    id: 'appleSauce',
    foodKeys: ['appleSauce'],
    rules: [
      {
        product: PRODUCTS.pumpkinPuree,
        taste: [7, 'earthy, less sweet'],
        texture: [9, 'moist, thick'],
      },
      { product: PRODUCTS.mashedBanana, taste: [6, 'clear banana'], texture: [8, 'moist, denser'] },
    ],
  },
  {
    id: 'apple',
    foodKeys: ['apple'],
    textPattern: /\bapples?$/i,
    unitMeasures: { item: { quantity: 150, unit: 'g' } },
    rules: [
      { product: PRODUCTS.pear, taste: [8, 'sweeter, less sharp'], texture: [8, 'softens faster'] },
      { product: PRODUCTS.peach, taste: [6, 'sweeter'], texture: [6, 'softer, juicier'] },
    ],
  },
  {
    id: 'softFruit',
    foodKeys: ['strawberry', 'kiwi'],
    textPattern: /\b(?:strawberr(?:y|ies)|kiwis?|(?:kiwi ?)fruits?)$/i,
    rules: [
      { product: PRODUCTS.raspberries, taste: [7, 'sharper'], texture: [7, 'softer'] },
      { product: PRODUCTS.blueberries, taste: [7, 'milder'], texture: [7, 'firmer skins'] },
      { product: PRODUCTS.mango, taste: [6, 'sweeter'], texture: [7, 'soft, smooth'] },
    ],
  },
  {
    id: 'driedFruit',
    foodKeys: ['raisins', 'driedCranberries', 'driedApricots', 'driedFruit', 'driedFigs', 'prunes'],
    rules: [
      { product: PRODUCTS.dates, taste: [7, 'sweeter, like toffee'], texture: [8, 'soft, chewy'] },
      { product: PRODUCTS.blueberries, taste: [6, 'fresher, less sweet'], texture: [5, 'juicier'] },
    ],
  },
  {
    id: 'citrusJuice',
    foodKeys: ['lemon', 'lime'],
    textPattern: /\bjuiced?\b/i,
    unitMeasures: { item: { quantity: 2, unit: 'tbsp' } },
    rules: [
      { product: PRODUCTS.limeJuice, taste: [9, 'sharp, more floral'], texture: [10, 'no change'] },
      {
        product: PRODUCTS.lemonJuice,
        taste: [9, 'sharp, less floral'],
        texture: [10, 'no change'],
      },
      {
        product: PRODUCTS.whiteVinegar,
        taste: [5, 'sharp, not fruity'],
        texture: [9, 'no change'],
        ratio: 0.5,
      },
    ],
  },
  {
    id: 'tomato',
    foodKeys: ['tomato'],
    unitMeasures: { item: { quantity: 100, unit: 'g' } },
    rules: [
      {
        product: PRODUCTS.redPeppers,
        taste: [6, 'sweeter, less sharp'],
        texture: [7, 'soft, less juicy'],
      },
    ],
  },
  {
    id: 'cherryTomato',
    foodKeys: ['tomato'],
    textPattern: /\b(?:cherry|grape|baby)\b/i,
    unitMeasures: { item: { quantity: 15, unit: 'g' } },
    rules: [
      {
        product: PRODUCTS.redPeppers,
        taste: [6, 'sweeter, less sharp'],
        texture: [7, 'soft, less juicy'],
      },
    ],
  },
  {
    id: 'tinnedTomato',
    foodKeys: ['tomato'],
    textPattern:
      /\b(?:tin(?:s|ned)?|can(?:s|ned)?|passata|paste|pur[eé]e|crushed|chopped tomatoes)/i,
    unitMeasures: { can: { quantity: 400, unit: 'g' } },
    rules: [
      {
        product: PRODUCTS.pepperPuree,
        taste: [7, 'sweeter, less sharp'],
        texture: [8, 'smooth sauce'],
      },
      { product: PRODUCTS.pumpkinPuree, taste: [5, 'mild, sweet'], texture: [7, 'thick, smooth'] },
    ],
  },
  {
    id: 'tomatoSauce',
    foodKeys: ['tomatoSauce', 'pastaSauce', 'ketchup'],
    unitMeasures: { can: { quantity: 400, unit: 'g' } },
    rules: [
      {
        product: PRODUCTS.passata,
        taste: [8, 'plainer, season well'],
        texture: [9, 'smooth sauce'],
      },
      {
        product: PRODUCTS.pepperPuree,
        taste: [7, 'sweeter, less sharp'],
        texture: [8, 'smooth sauce'],
      },
      { product: PRODUCTS.pumpkinPuree, taste: [5, 'mild, sweet'], texture: [7, 'thick, smooth'] },
    ],
  },
  {
    id: 'sunDriedTomatoes',
    foodKeys: ['sunDriedTomatoes'],
    rules: [
      {
        product: PRODUCTS.roastedTomatoes,
        taste: [8, 'sweet, less intense'],
        texture: [7, 'softer'],
      },
      { product: PRODUCTS.redPeppers, taste: [6, 'sweet, smoky'], texture: [6, 'softer'] },
    ],
  },
  {
    id: 'sweetcorn',
    foodKeys: ['corn'],
    textPattern: /\b(?:sweetcorn|kernels?|corn$)/i,
    unitMeasures: { can: { quantity: 200, unit: 'g' } },
    rules: [
      { product: PRODUCTS.peas, taste: [7, 'sweet, greener'], texture: [8, 'tender'] },
      { product: PRODUCTS.courgette, taste: [5, 'mild'], texture: [6, 'softer'] },
    ],
  },
  {
    id: 'onion',
    foodKeys: ['onion', 'shallot', 'leek'],
    unitMeasures: { item: { quantity: 100, unit: 'g' } },
    rules: [
      { product: PRODUCTS.fennel, taste: [6, 'sweet, mild aniseed'], texture: [8, 'softens well'] },
      { product: PRODUCTS.celery, taste: [5, 'fresh, savoury'], texture: [8, 'stays firmer'] },
    ],
  },
  {
    id: 'potato',
    foodKeys: ['potato'],
    unitMeasures: { item: { quantity: 175, unit: 'g' } },
    rules: [
      {
        product: PRODUCTS.sweetPotato,
        taste: [6, 'sweeter'],
        texture: [8, 'softer, cooks faster'],
      },
      { product: PRODUCTS.parsnip, taste: [6, 'sweet, earthy'], texture: [7, 'less floury'] },
    ],
  },
  {
    id: 'mushroom',
    foodKeys: ['mushroom'],
    unitMeasures: { item: { quantity: 20, unit: 'g' } },
    rules: [{ product: PRODUCTS.courgette, taste: [5, 'milder'], texture: [7, 'tender, juicy'] }],
  },
  {
    id: 'avocado',
    foodKeys: ['avocado'],
    unitMeasures: { item: { quantity: 150, unit: 'g' } },
    rules: [
      { product: PRODUCTS.crushedPeas, taste: [5, 'sweeter, less rich'], texture: [6, 'coarser'] },
      {
        product: PRODUCTS.butterBeans,
        taste: [4, 'mild, less rich'],
        texture: [7, 'thick, creamy'],
      },
    ],
  },
  {
    id: 'mirepoix',
    foodKeys: ['mirepoix'],
    rules: [
      { product: PRODUCTS.fennelMirepoix, taste: [8, 'faint aniseed'], texture: [10, 'no change'] },
    ],
  },
  {
    id: 'mashedPotato',
    foodKeys: ['mashedPotato'],
    textPattern: /^(?!.*instant).*\bmash(?:ed potato(?:es)?)?$/i,
    rules: [
      { product: PRODUCTS.oliveOilMash, taste: [7, 'fruity, less creamy'], texture: [8, 'soft'] },
    ],
  },
  {
    id: 'friedOnions',
    foodKeys: ['friedOnions'],
    rules: [
      {
        product: PRODUCTS.friedShallots,
        taste: [8, 'sweet, toasty'],
        texture: [7, 'lighter crunch'],
      },
    ],
  },
  {
    id: 'babaGanoush',
    foodKeys: ['babaGanoush'],
    rules: [
      {
        product: PRODUCTS.blendedAubergine,
        taste: [7, 'smoky, less nutty'],
        texture: [8, 'soft, lighter'],
      },
    ],
  },
];

import { PRODUCTS } from '../products';
import type { RuleSet } from '../types';

export const GRAIN_RULE_SETS: RuleSet[] = [
  {
    id: 'flour',
    foodKeys: ['flour', 'ryeFlour'],
    roles: ['coating', 'bread', 'thickener'],
    defaultRole: 'baking',
    rules: [
      {
        product: PRODUCTS.riceFlourBlend,
        taste: [9, 'neutral'],
        texture: [8, 'a little more crumbly'],
        roles: ['baking'],
      },
      {
        product: PRODUCTS.homeFlourBlend,
        taste: [8, 'neutral'],
        texture: [7, 'light, slightly sandy'],
        roles: ['baking'],
      },
      {
        product: PRODUCTS.sorghumBlend,
        taste: [7, 'mild, wholesome'],
        texture: [7, 'tender, denser'],
        roles: ['baking'],
      },
      {
        product: PRODUCTS.breadFlourBlend,
        taste: [8, 'neutral'],
        texture: [7, 'denser, needs more water'],
        roles: ['bread'],
      },
      {
        product: PRODUCTS.buckwheatBreadBlend,
        taste: [6, 'earthy'],
        texture: [7, 'dense, needs more water'],
        roles: ['bread'],
      },
      {
        product: PRODUCTS.cornflour,
        taste: [9, 'neutral'],
        texture: [8, 'glossy, mix in cold'],
        roles: ['thickener'],
        ratio: 0.5,
      },
      {
        product: PRODUCTS.riceFlour,
        taste: [9, 'neutral'],
        texture: [8, 'smooth, makes a roux'],
        roles: ['thickener'],
      },
      {
        product: PRODUCTS.potatoStarch,
        taste: [9, 'neutral'],
        texture: [7, 'glossy, do not boil'],
        roles: ['thickener'],
        ratio: 0.5,
      },
      {
        product: PRODUCTS.riceFlour,
        taste: [9, 'neutral'],
        texture: [9, 'fine and dry'],
        roles: ['coating'],
      },
      {
        product: PRODUCTS.cornflour,
        taste: [9, 'neutral'],
        texture: [8, 'very fine, fries crisp'],
        roles: ['coating'],
      },
      {
        product: PRODUCTS.potatoStarch,
        taste: [9, 'neutral'],
        texture: [7, 'very fine, fries crisp'],
        roles: ['coating'],
      },
    ],
  },
  {
    id: 'selfRaisingFlour',
    foodKeys: ['selfRaisingFlour'],
    rules: [
      {
        product: PRODUCTS.raisingFlourBlend,
        taste: [9, 'neutral'],
        texture: [8, 'a little more crumbly'],
      },
      {
        product: PRODUCTS.homeRaisingBlend,
        taste: [8, 'neutral'],
        texture: [7, 'light, slightly sandy'],
      },
      {
        product: PRODUCTS.sorghumRaisingBlend,
        taste: [7, 'mild, slightly sweet'],
        texture: [7, 'soft, more crumbly'],
      },
    ],
  },
  {
    id: 'breadFlour',
    foodKeys: ['breadFlour'],
    rules: [
      {
        product: PRODUCTS.breadFlourBlend,
        taste: [8, 'neutral'],
        texture: [7, 'denser, needs more water'],
      },
      {
        product: PRODUCTS.buckwheatBreadBlend,
        taste: [6, 'earthy'],
        texture: [7, 'dense, needs more water'],
      },
    ],
  },
  {
    id: 'sourdoughStarter',
    foodKeys: ['sourdoughStarter'],
    rules: [
      {
        product: PRODUCTS.riceStarter,
        taste: [8, 'sour, milder'],
        texture: [7, 'rises, no stretch'],
      },
    ],
  },
  {
    id: 'semolina',
    foodKeys: ['semolina'],
    rules: [
      { product: PRODUCTS.polenta, taste: [8, 'sweeter'], texture: [8, 'slightly grittier'] },
      { product: PRODUCTS.groundRice, taste: [8, 'neutral'], texture: [8, 'fine and sandy'] },
      { product: PRODUCTS.sorghumFlour, taste: [7, 'mild'], texture: [5, 'finer, no grit'] },
    ],
  },
  {
    id: 'couscous',
    foodKeys: ['couscous', 'bulgur'],
    rules: [
      { product: PRODUCTS.quinoa, taste: [7, 'nutty'], texture: [8, 'fluffy, simmer first'] },
      { product: PRODUCTS.millet, taste: [8, 'mild'], texture: [7, 'fluffy, simmer first'] },
    ],
  },
  {
    id: 'wholeGrain',
    foodKeys: ['barley', 'wheat'],
    textPattern: /\b(?:pearl(?:ed)?|pot|berries|farro|freekeh|barley$)/i,
    rules: [
      { product: PRODUCTS.brownRice, taste: [8, 'mild, nutty'], texture: [8, 'chewy'] },
      { product: PRODUCTS.quinoa, taste: [7, 'nutty'], texture: [6, 'smaller, lighter'] },
    ],
  },
  {
    id: 'pasta',
    foodKeys: ['pasta'],
    rules: [
      { product: PRODUCTS.durumPasta, taste: [10, 'the same'], texture: [9, 'firm bite'] },
      { product: PRODUCTS.cornPasta, taste: [9, 'mild'], texture: [8, 'firm, softens quickly'] },
      { product: PRODUCTS.ricePasta, taste: [8, 'mild'], texture: [8, 'softer, rinse well'] },
      {
        product: PRODUCTS.lentilPasta,
        taste: [6, 'earthy'],
        texture: [7, 'firm, slightly grainy'],
      },
      {
        product: PRODUCTS.courgetteRibbons,
        taste: [4, 'fresh, green'],
        texture: [4, 'tender, cooks in a minute'],
      },
    ],
  },
  {
    id: 'lasagne',
    foodKeys: ['lasagneSheets'],
    isCountable: true,
    rules: [
      { product: PRODUCTS.durumLasagne, taste: [10, 'the same'], texture: [9, 'firm layers'] },
      { product: PRODUCTS.cornLasagne, taste: [9, 'mild'], texture: [8, 'softer layers'] },
      { product: PRODUCTS.riceLasagne, taste: [8, 'mild'], texture: [8, 'softer layers'] },
      {
        product: PRODUCTS.courgetteRibbons,
        taste: [6, 'fresh, green'],
        texture: [5, 'tender, wetter'],
      },
    ],
  },
  {
    id: 'orzo',
    foodKeys: ['orzo'],
    rules: [
      {
        product: PRODUCTS.durumPasta,
        taste: [10, 'the same'],
        texture: [8, 'choose a tiny shape'],
      },
      { product: PRODUCTS.rice, taste: [8, 'mild'], texture: [8, 'separate grains'] },
      { product: PRODUCTS.quinoa, taste: [7, 'nutty'], texture: [6, 'smaller, lighter'] },
    ],
  },
  {
    id: 'gnocchi',
    foodKeys: ['gnocchi'],
    rules: [
      {
        product: PRODUCTS.potatoGnocchi,
        taste: [9, 'very close'],
        texture: [8, 'slightly firmer'],
      },
      {
        product: PRODUCTS.potatoes,
        taste: [7, 'plain potato'],
        texture: [6, 'firmer, cook longer'],
      },
      { product: PRODUCTS.ricePasta, taste: [6, 'mild'], texture: [5, 'less pillowy'], ratio: 0.5 },
    ],
  },
  {
    id: 'noodles',
    foodKeys: ['noodles', 'soba', 'buckwheatNoodles'],
    rules: [
      { product: PRODUCTS.riceNoodles, taste: [8, 'mild'], texture: [8, 'softer, slippery'] },
      {
        product: PRODUCTS.buckwheatNoodles,
        taste: [7, 'earthy'],
        texture: [7, 'firm, breaks easily'],
      },
      {
        product: PRODUCTS.courgetteRibbons,
        taste: [4, 'fresh, green'],
        texture: [4, 'tender, cooks in a minute'],
      },
    ],
  },
  {
    id: 'oats',
    foodKeys: ['oats'],
    rules: [
      { product: PRODUCTS.glutenFreeOats, taste: [10, 'the same'], texture: [10, 'the same'] },
      { product: PRODUCTS.milletFlakes, taste: [8, 'mild'], texture: [7, 'finer, softer'] },
      {
        product: PRODUCTS.quinoaFlakes,
        taste: [7, 'slightly bitter'],
        texture: [8, 'finer, cooks faster'],
      },
      { product: PRODUCTS.buckwheatFlakes, taste: [6, 'earthy'], texture: [8, 'hearty'] },
    ],
  },
  {
    id: 'oatFlour',
    foodKeys: ['oatFlour'],
    rules: [
      {
        product: PRODUCTS.groundGlutenFreeOats,
        taste: [10, 'the same'],
        texture: [9, 'slightly coarser'],
      },
      { product: PRODUCTS.sorghumFlour, taste: [8, 'mild, sweet'], texture: [8, 'a little drier'] },
      { product: PRODUCTS.riceFlour, taste: [7, 'neutral'], texture: [6, 'slightly sandy'] },
    ],
  },
  {
    id: 'cornflour',
    foodKeys: ['cornflour'],
    rules: [
      {
        product: PRODUCTS.potatoStarch,
        taste: [10, 'neutral'],
        texture: [8, 'glossy, do not boil'],
      },
      {
        product: PRODUCTS.arrowroot,
        taste: [10, 'neutral'],
        texture: [8, 'clear, add at the end'],
      },
      {
        product: PRODUCTS.tapiocaStarch,
        taste: [9, 'neutral'],
        texture: [7, 'glossy, stretchy'],
        ratio: 1.5,
      },
    ],
  },
  {
    id: 'starch',
    foodKeys: ['potatoStarch', 'tapiocaStarch'],
    rules: [
      { product: PRODUCTS.cornflour, taste: [10, 'neutral'], texture: [8, 'less glossy'] },
      {
        product: PRODUCTS.arrowroot,
        taste: [10, 'neutral'],
        texture: [8, 'clear, add at the end'],
      },
    ],
  },
  {
    id: 'cornmeal',
    foodKeys: ['cornmeal'],
    rules: [
      { product: PRODUCTS.semolina, taste: [8, 'milder'], texture: [9, 'similar grit'] },
      { product: PRODUCTS.groundRice, taste: [7, 'neutral'], texture: [8, 'finer'] },
    ],
  },
  {
    id: 'otherFlour',
    foodKeys: ['riceFlour', 'buckwheatFlour', 'chickpeaFlour', 'soyFlour', 'lentilFlour'],
    rules: [
      {
        product: PRODUCTS.sorghumFlour,
        taste: [8, 'mild, sweet'],
        texture: [7, 'tender, binds less'],
      },
      { product: PRODUCTS.plainFlour, taste: [7, 'neutral'], texture: [7, 'chewier'] },
      { product: PRODUCTS.riceFlour, taste: [7, 'neutral'], texture: [6, 'slightly sandy'] },
    ],
  },
  {
    id: 'rice',
    foodKeys: ['rice'],
    textPattern: /\b(?:rice|basmati)$/i,
    rules: [
      { product: PRODUCTS.quinoa, taste: [7, 'nutty'], texture: [7, 'lighter, less sticky'] },
      { product: PRODUCTS.millet, taste: [7, 'mild'], texture: [7, 'fluffy, less sticky'] },
    ],
  },
  {
    id: 'cereal',
    foodKeys: ['cornflakes', 'crispedRice', 'wheatCereal', 'crunchyNut', 'breakfastCereal'],
    rules: [
      {
        product: PRODUCTS.puffedRice,
        taste: [7, 'plain, less sweet'],
        texture: [8, 'light, softens faster'],
      },
      {
        product: PRODUCTS.quinoaFlakes,
        taste: [5, 'slightly bitter'],
        texture: [5, 'finer, less crisp'],
      },
    ],
  },
  // These members must not inherit the rules of their group.
  {
    id: 'filledPasta',
    foodKeys: ['filledPasta'],
    rules: [],
  },
  {
    id: 'lupinFlour',
    foodKeys: ['lupin'],
    textPattern: /\bflour\b/i,
    rules: [
      {
        product: PRODUCTS.sorghumFlour,
        taste: [8, 'mild, sweet'],
        texture: [7, 'tender, binds less'],
      },
      { product: PRODUCTS.riceFlour, taste: [7, 'neutral'], texture: [6, 'slightly sandy'] },
    ],
  },
  {
    id: 'granola',
    foodKeys: ['granola'],
    textPattern: /\b(?:granola|muesli)$/i,
    rules: [
      {
        product: PRODUCTS.toastedOats,
        taste: [7, 'toasty, plainer'],
        texture: [7, 'loose, no clusters'],
      },
      {
        product: PRODUCTS.toastedBuckwheat,
        taste: [6, 'earthy, sweet'],
        texture: [7, 'loose, no clusters'],
      },
    ],
  },
  {
    id: 'bran',
    foodKeys: ['bran', 'wheat'],
    textPattern: /(?:bran|germ)\b/i,
    rules: [
      {
        product: PRODUCTS.groundGlutenFreeOats,
        taste: [7, 'mild, oaty'],
        texture: [7, 'softer, less fibre'],
      },
      { product: PRODUCTS.quinoaFlakes, taste: [6, 'nutty'], texture: [7, 'light flakes'] },
    ],
  },
  {
    id: 'barleyFlour',
    foodKeys: ['barley', 'triticale'],
    textPattern: /\bflour\b/i,
    rules: [
      {
        product: PRODUCTS.sorghumBlend,
        taste: [7, 'mild, less malty'],
        texture: [7, 'more crumbly'],
      },
      { product: PRODUCTS.homeFlourBlend, taste: [6, 'neutral'], texture: [7, 'lighter'] },
    ],
  },
];

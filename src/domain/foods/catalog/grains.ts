import { defineMembers, type FoodTable } from './foodDefinition';

export const GRAINS = {
  grain: { aliases: 'multigrain' },
  ...defineMembers('grain', {
    gluten: { aliases: 'cereals containing gluten', possibleMembers: ['oats'] },
    oats: {
      aliases: 'oatmeal, porridge, porridge oats, oat bran, oat groats, avena, Ready Brek',
      mayContain: ['gluten'],
    },
    rice: {
      aliases: `basmati, arborio, carnaroli, jasmine rice, paella rice, risotto rice, sushi rice,
        poha, rice bran, cream of rice, bomba, rice cake, rice malt, koji, tteok, mochi, baldo,
        Calrose, Calasparra, vialone nano`,
    },
    corn: {
      aliases: `maize, sweetcorn, popcorn, hominy, corn on the cob, corncob, posole, corn nuts,
        niblets`,
    },
    buckwheat: { aliases: 'kasha, buckwheat groats, wholemeal buckwheat' },
    quinoa: { aliases: 'quinoa milk' },
    millet: { aliases: 'ragi, bajra, fonio' },
    sorghum: { aliases: 'jowar' },
    amaranth: { aliases: 'amaranth flour, rajgira' },
    teff: {},
  }),
  ...defineMembers('gluten', {
    wheat: {
      aliases: `durum, wholewheat, wheatgerm, wheat germ, wheat bran, wheat berries, wheatberry,
        triticum, wheat gluten, vital wheat gluten, wheatgrass, wheaten, wheatflour, wheatmeal`,
    },
    barley: {
      aliases: `malt, malted, malt extract, barley malt, hordeum, barley flour, malt flour,
        tsampa, barley milk, mugicha, orzo coffee`,
    },
    rye: { aliases: 'secale' },
    triticale: { contains: ['wheat', 'rye'] },
  }),
  ...defineMembers('wheat', {
    spelt: { aliases: 'dinkel, spelt milk' },
    farro: { aliases: 'emmer, einkorn' },
    kamut: { aliases: 'khorasan' },
    freekeh: { aliases: 'frikeh, farik, frik' },
  }),
  flour: { aliases: 'wheat flour, floured, flouring', contains: ['wheat'] },
  ...defineMembers('flour', {
    plainFlour: {
      aliases: `all-purpose flour, AP flour, white flour, maida, Wondra, plain flower,
        all-purpose flower`,
    },
    selfRaisingFlour: { name: 'self-raising flour', aliases: 'self-rising flour, SR flour' },
    breadFlour: {
      aliases: `strong flour, strong white flour, 00 flour, pizza flour, pasta flour,
        baker's flour, Manitoba, tipo 00`,
    },
    cakeFlour: { aliases: 'pastry flour, sponge flour' },
    wholemealFlour: {
      aliases: 'whole wheat flour, wholewheat flour, atta, chapati flour, graham flour',
    },
    speltFlour: { contains: ['spelt'] },
  }),
  ryeFlour: { contains: ['rye'] },
  semolina: {
    aliases: 'semolina flour, semola, sooji, suji, rava, farina, cream of wheat',
    contains: ['wheat'],
  },
  couscous: {
    aliases: 'cous cous, moghrabieh, maftoul, ptitim, fregola, kuskus',
    contains: ['wheat'],
  },
  bulgur: {
    aliases: 'bulgur wheat, bulghur, bulgar, burghul, dalia, tabbouleh, tabouli, kibbeh',
    contains: ['wheat'],
  },
  seitan: { aliases: 'mock duck', contains: ['wheat'], mayContain: ['soy'] },
  bran: { aliases: 'wholemeal', contains: ['wheat'] },
  maltVinegar: { contains: ['barley'] },
  sourdoughStarter: {
    aliases: 'starter, levain, sourdough discard, poolish, biga, tangzhong',
    contains: ['wheat'],
    mayContain: ['rye'],
  },
  roux: { contains: ['wheat'], mayContain: ['butter'] },
  breakfastCereal: {
    aliases: "cereal, Cheerios, Chex, Froot Loops, Lucky Charms, Fruity Pebbles, Cap'n Crunch",
    mayContain: ['gluten', 'oats', 'corn', 'rice', 'milk', 'soy', 'treeNuts'],
  },
  wheatCereal: {
    aliases: 'Weetabix, Weet-Bix, Shreddies, All-Bran, Grape-Nuts, Special K, Wheaties',
    contains: ['wheat'],
    mayContain: ['barley'],
  },
  cornflakes: {
    aliases: 'corn flakes, Frosties, Frosted Flakes',
    contains: ['corn'],
    mayContain: ['barley'],
  },
  crispedRice: {
    aliases: 'Rice Krispies, Rice Bubbles, rice cereal, Coco Pops',
    contains: ['rice'],
    mayContain: ['barley'],
  },
  granola: {
    aliases: 'muesli, granola bar, cereal bar, flapjack',
    contains: ['oats'],
    mayContain: [
      'gluten',
      'treeNuts',
      'peanut',
      'sesame',
      'milk',
      'soy',
      'honey',
      'coconut',
      'driedFruit',
    ],
  },
  glutenFreeOats: { name: 'gluten-free oats', contains: ['oats'], freeFrom: ['gluten'] },
  oatFlour: { contains: ['oats'] },
  oatDrink: {
    aliases: 'oat milk, oatmilk, Oatly',
    contains: ['oats'],
    mayContain: ['rapeseed', 'sunflower'],
  },
  oatCream: {
    aliases: 'oat creamer, oat crème fraîche, oat fraîche, oat whipping cream',
    contains: ['oats'],
    mayContain: ['rapeseed', 'sunflower'],
  },
  oatYogurt: {
    aliases: 'oat yoghurt, oatgurt',
    contains: ['oats'],
    mayContain: ['rapeseed', 'pea', 'potato'],
  },
  riceDrink: { aliases: 'rice milk', contains: ['rice'], mayContain: ['sunflower'] },
  riceFlour: {
    aliases: 'glutinous rice flour, sweet rice flour, mochiko, rice starch, rice semolina',
    contains: ['rice'],
  },
  cornflour: {
    aliases: 'cornstarch, corn starch, corn flour, maize starch, Maizena',
    contains: ['corn'],
  },
  cornmeal: {
    aliases: `polenta, grits, corn meal, maize flour, masa, masa harina, masarepa, mealie meal,
      arepa, corn semolina, maize semolina, masa flour, polenta flour`,
    contains: ['corn'],
  },
  buckwheatFlour: { contains: ['buckwheat'] },
  sorghumFlour: { aliases: 'jowar flour', contains: ['sorghum'] },
  milletFlour: { aliases: 'ragi flour, bajra flour', contains: ['millet'] },
  quinoaFlour: { contains: ['quinoa'] },
  teffFlour: { contains: ['teff'] },
  coconutFlour: { contains: ['coconut'] },
  cassavaFlour: { aliases: 'manioc flour, garri, gari, farofa', contains: ['cassava'] },
  tapiocaStarch: { aliases: 'tapioca, tapioca flour, boba, sabudana', contains: ['cassava'] },
  potatoStarch: { aliases: 'potato flour, katakuriko', contains: ['potato'] },
  arrowroot: { aliases: 'arrowroot flour, arrowroot starch, kuzu, kudzu' },
  sago: {},
  starch: {
    aliases: 'modified starch, food starch, dextrin',
    mayContain: ['wheat', 'corn', 'potato', 'cassava'],
  },
  glutenFreeFlour: {
    name: 'gluten-free flour',
    mayContain: ['rice', 'corn', 'potato', 'cassava', 'buckwheat', 'sorghum', 'chickpea'],
  },
  oatIceCream: {
    aliases: 'oat milk ice cream',
    contains: ['oats'],
    mayContain: ['coconut', 'rapeseed', 'sunflower', 'pea'],
  },
} as const satisfies FoodTable;

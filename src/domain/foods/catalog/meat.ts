import { defineMembers, type FoodTable } from './foodDefinition';

export const MEAT = {
  meat: {
    aliases: `mince, offal, liver, kidney, tripe, bone marrow, game, ribs, sweetbreads, tongue,
      dripping, keema, tenderloin, cutlet`,
  },
  ...defineMembers('meat', {
    redMeat: {},
    poultry: { aliases: 'giblets, gizzard, ostrich, emu' },
  }),
  ...defineMembers('redMeat', {
    beef: {
      aliases: `steak, veal, brisket, sirloin, ribeye, rib eye, chuck, oxtail, ox, cow, calf,
        bovine, filet mignon, short ribs, topside, silverside, hamburger, hamburger meat, wagyu,
        pastrami, bresaola, tallow, porterhouse, T-bone, tri-tip, London broil, oyster blade,
        carne asada, prime rib, Angus, onglet, bavette, picanha, entrecôte, chateaubriand, flanken`,
    },
    pork: {
      aliases: `pig, porcine, spareribs, spare ribs, baby back ribs, pork steak, boar, carnitas,
        chicharrón, crackling, trotter, fatback`,
    },
    lamb: { aliases: 'mutton, hogget, sheep, lamb steak' },
    goat: { aliases: 'chevon' },
    venison: { aliases: 'deer, elk, moose' },
    rabbit: { aliases: 'hare' },
    bison: { aliases: 'buffalo' },
    kangaroo: {},
  }),
  ...defineMembers('poultry', {
    chicken: { aliases: 'hen, poussin, capon, schmaltz, pollo' },
    turkey: {},
    duck: { aliases: 'duckling' },
    goose: {},
    quail: {},
    gameBird: { aliases: 'pheasant, partridge, pigeon, squab, grouse, guinea fowl' },
  }),
  bacon: {
    aliases: 'pancetta, lardons, guanciale, speck, lardo, bacon crumbles',
    contains: ['pork'],
  },
  ham: {
    aliases: `prosciutto, gammon, jamón, Parma ham, serrano ham, prosciutto di Parma, coppa,
      capicola, tasso, head cheese`,
    contains: ['pork'],
  },
  lard: { aliases: 'manteca', contains: ['pork'] },
  suet: { contains: ['beef'], mayContain: ['wheat'] },
  gelatine: { aliases: 'gelatin, collagen, aspic', mayContain: ['beef', 'pork'] },
  sausage: {
    aliases: `sausagemeat, chipolata, bratwurst, kielbasa, andouille, frankfurter, hot dog,
      hotdog, wiener, merguez, boerewors, bologna, luncheon meat, Spam, saveloy, lap cheong,
      longaniza, cotechino, luganega, Cumberland, knackwurst, weisswurst, cervelat, sucuk,
      kabanos, cabanossi, banger, snag`,
    mayContain: ['pork', 'beef', 'wheat', 'sulphites', 'milk', 'soy', 'mustard', 'celery'],
  },
  salami: {
    aliases: 'pepperoni, soppressata, saucisson',
    contains: ['pork'],
    mayContain: ['beef', 'milk', 'mustard', 'garlic'],
  },
  chorizo: {
    aliases: 'nduja, sobrasada, linguiça',
    contains: ['pork', 'paprika', 'garlic'],
    mayContain: ['milk', 'soy', 'sulphites'],
  },
  mortadella: { contains: ['pork'], mayContain: ['pistachio', 'milk'] },
  blackPudding: {
    aliases: 'white pudding, haggis, morcilla, boudin',
    contains: ['gluten'],
    mayContain: ['pork', 'beef', 'oats', 'milk'],
  },
  meatballs: {
    aliases: `burger, beefburger, meatloaf, kofta, rissole, meat balls, meat loaf, pork balls,
      beef balls`,
    contains: ['meat'],
    mayContain: ['wheat', 'egg', 'milk', 'soy', 'sulphites'],
  },
  chickenNuggets: {
    aliases: 'goujons, chicken Kiev, popcorn chicken, chicken patty, chicken balls',
    contains: ['chicken', 'wheat'],
    mayContain: ['egg', 'milk', 'soy', 'celery'],
  },
  schnitzel: {
    aliases: 'katsu, milanesa',
    contains: ['meat', 'wheat'],
    mayContain: ['egg', 'milk'],
  },
  pate: {
    name: 'pâté',
    aliases: 'liverwurst, terrine, rillettes, foie gras',
    contains: ['meat'],
    mayContain: ['milk', 'egg', 'wheat', 'sulphites'],
  },
  jerky: { aliases: 'biltong', contains: ['meat'], mayContain: ['soy', 'wheat'] },
  quorn: {
    name: 'Quorn',
    aliases: 'mycoprotein',
    mayContain: ['egg', 'milk', 'gluten', 'mushroom'],
  },
  veggieBurger: {
    aliases: `veggie sausage, veggie mince, Beyond Meat, Beyond Burger, Impossible Burger,
      Tofurky, veggie patty, vegetable patty, veggie crumbles, veggie balls, bean burger,
      bean patty, veggie nuggets`,
    mayContain: ['soy', 'lupin', 'wheat', 'pea', 'egg', 'milk', 'treeNuts'],
  },
  vegetableSuet: { mayContain: ['wheat', 'sunflower', 'rice'] },
  baconBits: { mayContain: ['pork', 'soy', 'wheat'] },
} as const satisfies FoodTable;

import { defineMembers, type FoodTable } from './foodDefinition';

export const EGGS = {
  egg: {
    aliases: `albumen, albumin, ovalbumin, lysozyme, E1105, ovomucoid, ovomucin, ovotransferrin,
      ovovitellin, livetin, hen's egg, ovoglobulin, conalbumin, vitellin, apovitellin, avidin,
      tamago, ajitama, ajitsuke tamago, balut, Eggland's Best, century egg, pullet egg, bantam egg,
      onsen tamago`,
  },
  ...defineMembers('egg', {
    eggWhite: {
      aliases: 'Egg Beaters, eggwhite, liquid whites, pasteurized whites, pasteurised whites',
    },
    eggYolk: { aliases: 'yolk, eggyolk' },
    eggWash: { aliases: 'eggwash, egg glaze' },
    duckEgg: {},
    quailEgg: {},
    gooseEgg: {},
  }),
  mayonnaise: {
    aliases: `mayo, Kewpie, Hellmann's, Best Foods, mayonnaise sauce, Duke's, Baconnaise, mayochup,
      salsa golf, andalouse, samurai sauce, Alabama white sauce, bang bang sauce, comeback sauce,
      dynamite sauce, Blue Plate, Praise mayo, Praise mayonnaise, sandwich spread, perinaise,
      boom boom sauce`,
    contains: ['egg'],
    mayContain: ['mustard', 'soy', 'rapeseed', 'sunflower', 'lemon'],
  },
  ...defineMembers('mayonnaise', {
    aioli: { aliases: 'alioli, rouille', contains: ['garlic'] },
    saladCream: { aliases: 'Miracle Whip', contains: ['mustard'] },
    tartareSauce: {
      aliases: 'tartar sauce, remoulade, gribiche',
      contains: ['cucumber'],
      mayContain: ['anchovy'],
    },
    marieRoseSauce: {
      name: 'Marie Rose sauce',
      aliases: `Thousand Island, Thousand Island dressing, Russian dressing, burger sauce,
        fry sauce, yum yum sauce, seafood sauce, Big Mac sauce, Louis dressing`,
      contains: ['tomato'],
      mayContain: ['fish'],
    },
  }),
  meringue: {
    aliases: `meringue powder, pavlova, royal icing, royal icing sugar, meringue nests,
      divinity, suspiro, Italian meringue, meringue kisses, pavlova base`,
    contains: ['eggWhite'],
  },
  hollandaise: {
    aliases: `hollandaise sauce, béarnaise, béarnaise sauce, mousseline, maltaise, Choron,
      hollandaise mix`,
    contains: ['eggYolk', 'butter'],
    mayContain: ['lemon', 'mustard'],
  },
  dijonnaise: { aliases: 'Chick-fil-A sauce, Durkee sauce', contains: ['mayonnaise', 'mustard'] },
  lemonCurd: { aliases: 'lemon cheese, lemon butter spread', contains: ['egg', 'butter', 'lemon'] },
  fruitCurd: {
    aliases: `lime curd, orange curd, passion fruit curd, passionfruit curd, raspberry curd,
      strawberry curd, mango curd, grapefruit curd, rhubarb curd, cranberry curd,
      blackcurrant curd, blueberry curd, citrus curd, pineapple curd, passionfruit butter`,
    contains: ['egg', 'butter', 'fruit'],
  },
  omelette: {
    aliases: `omelet, frittata, Spanish tortilla, shakshuka, huevos rancheros, menemen, kuku,
      eggah, tortilla española, migas, bhurji, akuri, omurice, piperade, egg bites`,
    contains: ['egg'],
    mayContain: ['milk'],
  },
  quiche: {
    aliases: 'soufflé, Yorkshire pudding, popover, French toast, clafoutis, strata, eggy bread',
    contains: ['egg', 'milk', 'wheat'],
  },
  advocaat: { contains: ['eggYolk'], mayContain: ['milk'] },
  zabaglione: { aliases: 'sabayon', contains: ['eggYolk', 'wine'] },
  mousse: { contains: ['milk'], mayContain: ['egg', 'soy', 'gelatine'] },
  coleslaw: {
    aliases: 'slaw',
    contains: ['cabbage'],
    mayContain: ['egg', 'mustard', 'milk', 'carrot'],
  },
  eggReplacer: {
    aliases: 'Ener-G',
    mayContain: ['potato', 'cassava', 'corn', 'soy', 'pea', 'psyllium'],
  },
  veganMayonnaise: {
    aliases: 'Vegenaise',
    mayContain: ['soy', 'pea', 'chickpea', 'mustard', 'rapeseed', 'sunflower'],
  },
  avgolemono: { contains: ['egg', 'lemon'], mayContain: ['chicken', 'wheat'] },
  kaya: { contains: ['egg', 'coconut'] },
  macaroniSalad: { contains: ['macaroni', 'mayonnaise'], mayContain: ['celery', 'milk'] },
  cobbSalad: {
    name: 'Cobb salad',
    contains: ['egg', 'blueCheese', 'bacon', 'chicken', 'avocado'],
    mayContain: ['dressing', 'tomato'],
  },
  tonnato: { contains: ['tuna', 'mayonnaise'], mayContain: ['anchovy'] },
} as const satisfies FoodTable;

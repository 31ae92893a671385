import { defineMembers, type FoodTable } from './foodDefinition';

export const SAUCES = {
  stock: {
    aliases: 'broth, consommé',
    mayContain: ['celery', 'gluten', 'onion', 'garlic', 'carrot', 'yeast', 'meat'],
  },
  ...defineMembers('stock', {
    chickenStock: {
      aliases: 'chicken broth',
      contains: ['chicken'],
      mayContain: ['celery', 'gluten', 'onion', 'garlic', 'carrot', 'yeast'],
    },
    beefStock: {
      aliases: 'beef broth',
      contains: ['beef'],
      mayContain: ['celery', 'gluten', 'onion', 'garlic', 'carrot', 'tomato', 'yeast'],
    },
    vegetableStock: {
      aliases: 'vegetable broth, veggie broth, veggie stock, veg stock',
      mayContain: ['celery', 'gluten', 'allium', 'carrot', 'tomato', 'mushroom', 'yeast'],
    },
    stockCube: {
      aliases: `bouillon, stock powder, stock pot, vegetable stock cube, soup base, Oxo, Knorr,
        Better Than Bouillon`,
      mayContain: ['celery', 'gluten', 'milk', 'soy', 'onion', 'garlic', 'yeast', 'meat'],
    },
  }),
  gravy: {
    aliases: 'gravy mix, Bisto, Gravox, demi-glace, jus',
    mayContain: ['wheat', 'milk', 'soy', 'celery', 'meat'],
  },
  soup: {
    aliases: 'soup mix, minestrone, borscht, pho, mulligatawny, stew',
    mayContain: ['wheat', 'milk', 'soy', 'celery', 'onion'],
  },
  creamSoup: {
    aliases: 'condensed soup',
    contains: ['milk', 'wheat'],
    mayContain: ['soy', 'celery'],
  },
  ...defineMembers('creamSoup', {
    creamOfMushroomSoup: { aliases: 'cream of mushroom, mushroom soup', contains: ['mushroom'] },
    creamOfChickenSoup: { aliases: 'cream of chicken', contains: ['chicken'] },
    creamOfCelerySoup: { aliases: 'cream of celery', contains: ['celery'] },
  }),
  whiteSauce: {
    aliases: 'béchamel, béchamel sauce, besciamella, beurre manié, velouté',
    contains: ['milk', 'wheat'],
  },
  cheeseSauce: {
    aliases: 'Mornay, Mornay sauce, Alfredo, Alfredo sauce, fondue, queso dip',
    contains: ['cheese'],
    mayContain: ['wheat', 'mustard', 'egg'],
  },
  creamSauce: {
    aliases: 'butter sauce, beurre blanc, vodka sauce',
    contains: ['milk'],
    mayContain: ['wheat', 'sulphites'],
  },
  pesto: {
    aliases: 'pesto sauce',
    contains: ['parmesan', 'treeNuts'],
    mayContain: ['basil', 'pineNut', 'garlic', 'sunflower'],
  },
  romesco: {
    aliases: 'romesco sauce',
    contains: ['almond', 'bellPepper'],
    mayContain: ['hazelnut', 'wheat', 'tomato', 'garlic'],
  },
  muhammara: { contains: ['walnut', 'bellPepper'], mayContain: ['wheat', 'sesame'] },
  mole: {
    aliases: 'mole sauce, salsa macha',
    contains: ['chilli'],
    mayContain: ['peanut', 'treeNuts', 'sesame', 'wheat', 'cocoa'],
  },
  tomatoSauce: { contains: ['tomato'], mayContain: ['onion', 'garlic'] },
  pastaSauce: {
    aliases: `marinara, marinara sauce, spaghetti sauce, pizza sauce, arrabbiata,
      arrabbiata sauce, sugo, Napoletana sauce`,
    contains: ['tomato'],
    mayContain: ['onion', 'garlic', 'basil', 'celery', 'milk'],
  },
  bolognese: {
    aliases: 'bolognese sauce, ragù, meat sauce',
    contains: ['tomato', 'meat'],
    mayContain: ['celery', 'milk', 'wine', 'onion', 'garlic'],
  },
  ketchup: { aliases: 'catsup', contains: ['tomato'], mayContain: ['celery', 'onion'] },
  barbecueSauce: {
    aliases: 'BBQ sauce, barbeque sauce',
    contains: ['tomato'],
    mayContain: ['mustard', 'celery', 'soy', 'gluten', 'fish'],
  },
  brownSauce: {
    aliases: 'HP sauce, steak sauce, A1 sauce, tonkatsu sauce, okonomiyaki sauce',
    mayContain: ['gluten', 'soy', 'tomato', 'date', 'tamarind', 'celery'],
  },
  cocktailSauce: { contains: ['tomato'], mayContain: ['horseradish', 'fish', 'egg'] },
  hotSauce: {
    aliases: `Tabasco, Tabasco sauce, chilli sauce, chili sauce, chile sauce, pepper sauce,
      hot pepper sauce, chili garlic sauce, chilli garlic sauce, sambal oelek, Cholula,
      Frank's RedHot, peri peri, piri piri, peri peri sauce, Tapatío`,
    contains: ['chilli'],
    mayContain: ['garlic'],
  },
  sriracha: {
    aliases: 'sriracha sauce',
    contains: ['chilli', 'garlic'],
    mayContain: ['sulphites'],
  },
  buffaloSauce: {
    aliases: 'wing sauce, buffalo wing sauce',
    contains: ['chilli'],
    mayContain: ['butter', 'soy'],
  },
  sambal: {
    aliases: 'nam prik, nam prik pao, chilli jam, Thai chili paste, Thai chilli paste',
    contains: ['chilli'],
    mayContain: ['prawn', 'fish'],
  },
  chilliCrisp: {
    aliases: 'chili crisp, chile crisp, chili crunch, Lao Gan Ma, rayu',
    contains: ['chilli'],
    mayContain: ['soy', 'peanut', 'sesame'],
  },
  harissa: {
    aliases: 'zhug, zhoug, schug',
    contains: ['chilli'],
    mayContain: ['garlic', 'cumin', 'caraway', 'coriander'],
  },
  salsa: {
    aliases: 'pico de gallo, picante sauce, taco sauce, Rotel, sofrito',
    mayContain: ['tomato', 'tomatillo', 'onion', 'chilli', 'coriander', 'garlic', 'lime'],
  },
  salsaVerde: { mayContain: ['tomatillo', 'chilli', 'herb', 'garlic', 'anchovy', 'mustard'] },
  enchiladaSauce: {
    aliases: 'adobo sauce',
    contains: ['chilli'],
    mayContain: ['tomato', 'wheat', 'soy'],
  },
  chimichurri: {
    aliases: 'chimichurri sauce',
    contains: ['parsley', 'garlic'],
    mayContain: ['chilli', 'sulphites'],
  },
  gremolata: { contains: ['parsley', 'garlic', 'lemon'] },
  ajvar: { contains: ['bellPepper'], mayContain: ['aubergine'] },
  tapenade: { contains: ['olive'], mayContain: ['anchovy'] },
  horseradishSauce: {
    aliases: 'prepared horseradish, creamed horseradish',
    contains: ['horseradish'],
    mayContain: ['milk', 'egg', 'mustard', 'sulphites'],
  },
  mintSauce: { contains: ['mint'], mayContain: ['barley', 'sulphites'] },
  chutney: {
    aliases: 'Branston',
    mayContain: ['fruit', 'onion', 'mustard', 'sulphites', 'barley'],
  },
  curryPaste: {
    aliases: 'laksa, massaman, panang, rendang, tom yum',
    contains: ['spice'],
    mayContain: ['mustard', 'prawn', 'fish', 'peanut', 'treeNuts', 'soy', 'garlic', 'onion'],
  },
  currySauce: {
    aliases: 'korma, korma sauce, tikka masala sauce, simmer sauce',
    contains: ['spice'],
    mayContain: ['milk', 'treeNuts', 'peanut', 'wheat', 'tomato', 'garlic', 'onion', 'coconut'],
  },
  hoisinSauce: {
    aliases: 'hoisin, char siu, char siu sauce',
    contains: ['soy'],
    mayContain: ['wheat', 'peanut', 'sesame', 'garlic'],
  },
  teriyakiSauce: {
    aliases: 'teriyaki, yakitori sauce, bulgogi, bulgogi sauce, dumpling sauce, sukiyaki sauce',
    contains: ['soySauce'],
    mayContain: ['sesame', 'garlic', 'ginger'],
  },
  stirFrySauce: {
    name: 'stir-fry sauce',
    aliases: 'yakisoba sauce, eel sauce, unagi sauce',
    contains: ['soySauce'],
    mayContain: ['sesame', 'oyster', 'fish'],
  },
  ponzu: { aliases: 'ponzu sauce', contains: ['soySauce', 'citrus'], mayContain: ['fish'] },
  mentsuyu: { aliases: 'tsuyu', contains: ['soySauce', 'fish'] },
  blackBeanSauce: {
    aliases: `fermented black beans, salted black beans, douchi, black bean garlic sauce,
      yellow bean sauce, black bean paste, chunjang, sweet bean sauce, tianmianjiang`,
    contains: ['soy'],
    mayContain: ['wheat', 'sesame', 'garlic'],
  },
  doubanjiang: {
    aliases: 'chilli bean paste, chili bean paste, chili bean sauce, chilli bean sauce, toban djan',
    contains: ['broadBean', 'chilli', 'soy'],
    mayContain: ['wheat'],
  },
  gochujang: {
    aliases: `gochujang sauce, Korean chili paste, Korean chilli paste, Korean red pepper paste,
      Korean hot pepper paste, Korean red chili paste, kochujang, gochuchang, kochuchang,
      gojuchang`,
    contains: ['soy', 'chilli'],
    mayContain: ['gluten', 'rice'],
  },
  ssamjang: { contains: ['soy', 'chilli'], mayContain: ['gluten', 'sesame'] },
  liquidSeasoning: {
    aliases: 'Maggi, Golden Mountain sauce, seasoning sauce, browning sauce, Kitchen Bouquet',
    mayContain: ['soy', 'wheat', 'celery'],
  },
  padThaiSauce: {
    name: 'pad Thai sauce',
    contains: ['fish'],
    mayContain: ['tamarind', 'peanut', 'soy', 'wheat', 'shellfish'],
  },
  plumSauce: { aliases: 'duck sauce', contains: ['plum'], mayContain: ['soy', 'wheat', 'apricot'] },
  sweetAndSourSauce: {
    aliases: 'sweet & sour sauce',
    mayContain: ['soy', 'wheat', 'pineapple', 'tomato', 'celery'],
  },
  dressing: {
    aliases: 'salad dressing, dressing mix, Catalina, Italian dressing, French dressing',
    mayContain: ['egg', 'milk', 'mustard', 'soy', 'sulphites'],
  },
  ...defineMembers('dressing', {
    vinaigrette: { aliases: 'vinaigrette dressing', mayContain: ['mustard', 'sulphites'] },
    ranchDressing: {
      aliases: `ranch, ranch seasoning, ranch seasoning mix, ranch dressing mix, ranch dip,
        ranch mix`,
      contains: ['buttermilk'],
      mayContain: ['egg', 'soy', 'garlic', 'onion'],
    },
    caesarDressing: {
      name: 'Caesar dressing',
      aliases: 'Caesar, Caesar salad dressing',
      contains: ['egg', 'anchovy', 'parmesan'],
      mayContain: ['gluten', 'mustard', 'soy'],
    },
    greenGoddessDressing: {
      aliases: 'green goddess',
      contains: ['herb'],
      mayContain: ['egg', 'milk', 'anchovy', 'mustard'],
    },
  }),
  yeastExtract: { contains: ['yeast'], mayContain: ['barley', 'celery'] },
  marmite: {
    name: 'Marmite',
    aliases: 'Vegemite, Promite',
    contains: ['yeast', 'barley'],
    mayContain: ['celery', 'sulphites'],
  },
  vinegar: { aliases: 'white vinegar, spirit vinegar, acetic acid' },
  ...defineMembers('vinegar', {
    ciderVinegar: {
      aliases: 'apple cider vinegar, ACV',
      contains: ['apple'],
      mayContain: ['sulphites'],
    },
    wineVinegar: {
      aliases: `red wine vinegar, white wine vinegar, sherry vinegar, champagne vinegar,
        sherry wine vinegar`,
      contains: ['grape'],
      mayContain: ['sulphites'],
    },
    balsamicVinegar: {
      aliases: 'balsamic, balsamic glaze, balsamic reduction, cream of balsamic, balsamic cream',
      contains: ['grape'],
      mayContain: ['sulphites'],
    },
    riceVinegar: {
      aliases: 'rice wine vinegar, sushi vinegar',
      contains: ['rice'],
      mayContain: ['sulphites'],
    },
    blackVinegar: {
      aliases: 'Chinkiang vinegar, Chinkiang',
      contains: ['rice'],
      mayContain: ['gluten'],
    },
  }),
  beanPaste: { mayContain: ['soy', 'wheat', 'bean'] },
  chilliOil: {
    aliases: 'chili oil, chile oil',
    contains: ['chilli'],
    mayContain: ['sesame', 'soy', 'peanut', 'crustaceans'],
  },
  wokOil: {
    aliases: 'stir-fry oil',
    mayContain: ['sesame', 'peanut', 'soy', 'sunflower', 'garlic', 'ginger'],
  },
  ...defineMembers('stockCube', {
    chickenStockCube: { aliases: 'chicken base, chicken powder', contains: ['chicken'] },
    beefStockCube: { aliases: 'beef base', contains: ['beef'] },
  }),
} as const satisfies FoodTable;

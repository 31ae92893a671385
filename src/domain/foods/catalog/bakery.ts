import { defineMembers, type FoodTable } from './foodDefinition';

export const BAKERY = {
  bread: {
    aliases: `toast, sourdough, ciabatta, focaccia, bloomer, boule, loaf, granary, panini,
      crostini, bruschetta, sandwich, pain de mie, damper, fougasse, pane, pain de campagne,
      pugliese, barmbrack, bannock, farl, stottie, lefse, pan de sal, pandesal, shokupan,
      zwieback, tartine, toastie, bread loaf`,
    contains: ['wheat'],
    mayContain: ['egg', 'milk', 'sesame', 'soy', 'yeast', 'barley'],
  },
  ...defineMembers('bread', {
    baguette: {
      aliases: 'French bread, French stick, ficelle, batard',
      mayContain: ['yeast', 'barley'],
    },
    buns: {
      aliases: `rolls, bread rolls, burger buns, hamburger buns, hot dog buns, hot dog rolls, bap,
        hoagie, kaiser, bolillo, telera, bao, mantou, pav, English muffin, crumpet, teacake, barm,
        sub roll, slider, semmel, dinner roll`,
    },
    bagel: { aliases: 'bialy' },
    brioche: {
      aliases: 'brioche buns, brioche bread, brioche rolls',
      contains: ['egg', 'butter'],
      mayContain: ['yeast'],
    },
    challah: { contains: ['egg'] },
    ryeBread: { aliases: 'pumpernickel', contains: ['rye'] },
    simit: { aliases: 'kaak', contains: ['sesame'] },
    naan: {
      aliases: 'naan bread, flatbread, flat bread, kulcha, paratha, bhatura',
      mayContain: ['egg', 'milk', 'yeast'],
    },
    pitta: {
      aliases: `pita, pitta bread, pita bread, lavash, khobz, pide, manakish, piadina, barbari,
        sangak, taftan, laffa, markook, gözleme, msemen, lahmacun`,
      mayContain: ['sesame', 'yeast'],
    },
    chapati: {
      aliases: 'chapatti, roti, puri, phulka, thepla, parotta, poori, papdi, khakhra',
      mayContain: ['milk'],
    },
  }),
  breadcrumbs: {
    aliases: 'bread crumbs, crumbs, rusk, pangrattato, breading, breaded, crumbed',
    contains: ['wheat'],
    mayContain: ['egg', 'milk', 'sesame', 'soy', 'yeast'],
  },
  ...defineMembers('breadcrumbs', {
    panko: {
      aliases: 'panko breadcrumbs, panko bread crumbs, panko crumbs',
      mayContain: ['soy', 'yeast'],
    },
  }),
  croutons: { contains: ['bread'] },
  stuffing: {
    aliases: 'stuffing mix, Paxo, Stove Top',
    contains: ['bread'],
    mayContain: ['celery', 'onion', 'treeNuts'],
  },
  matzo: { aliases: 'matzah, matzoh, matza', contains: ['wheat'], mayContain: ['egg'] },
  cornbread: {
    aliases: 'corn bread, cornbread mix, corn muffin mix',
    contains: ['corn'],
    mayContain: ['wheat', 'milk', 'egg'],
  },
  ketoBread: {
    aliases: 'low-carb bread, low-carb flour, keto flour, protein bread',
    mayContain: ['wheat', 'egg', 'milk', 'almond', 'soy', 'lupin', 'seed', 'coconut'],
  },
  injera: { contains: ['teff'], mayContain: ['wheat', 'barley'] },
  dosa: {
    aliases: 'idli, dosa batter, idli batter',
    contains: ['rice', 'uradDal'],
    mayContain: ['wheat', 'milk'],
  },
  tortilla: { aliases: 'taco', mayContain: ['wheat', 'corn'] },
  flourTortilla: {
    aliases: 'wheat tortilla, wrap, tortilla wrap, burrito',
    contains: ['wheat'],
    mayContain: ['soy'],
  },
  cornTortilla: { aliases: 'tostada, taco shell', contains: ['corn'] },
  tortillaChips: {
    aliases: 'corn chips, corn tortilla chips, nachos, Doritos, Fritos, Tostitos, totopos',
    contains: ['corn'],
    mayContain: ['wheat', 'milk'],
  },
  glutenFreeBread: {
    name: 'gluten-free bread',
    mayContain: ['rice', 'corn', 'potato', 'cassava', 'egg', 'soy', 'psyllium', 'yeast'],
  },
  glutenFreeBreadcrumbs: { name: 'gluten-free breadcrumbs', contains: ['glutenFreeBread'] },
  pastry: {
    aliases: `dough, crust, pie, tart, tartlet, pasty, empanada, samosa, turnover, strudel,
      galette, cobbler, mille-feuille, pithivier, pastel de nata, Pop-Tart, knish, wellington,
      vanilla slice, custard slice`,
    contains: ['wheat'],
    mayContain: ['egg', 'milk', 'soy'],
  },
  ...defineMembers('pastry', {
    shortcrustPastry: {
      aliases: `shortcrust, pie crust, piecrust, pie shell, pie dough, pastry case, tart shell,
        pâte brisée, pâte sucrée`,
    },
    puffPastry: {
      aliases: 'vol-au-vent, rough puff, palmier, crescent rolls',
      mayContain: ['milk', 'soy'],
    },
    filoPastry: {
      aliases: `filo, phyllo, fillo, phyllo dough, phyllo pastry, kataifi, kadayif, yufka, brik,
        warqa`,
      mayContain: ['corn', 'soy'],
    },
    chouxPastry: { aliases: 'choux, profiterole, éclair, gougère', contains: ['egg', 'butter'] },
    croissant: { aliases: 'pain au chocolat, Danish pastry', contains: ['butter'] },
    baklava: { contains: ['treeNuts'], mayContain: ['milk', 'honey', 'sesame', 'peanut'] },
  }),
  pizzaDough: {
    aliases: 'pizza base, pizza crust',
    contains: ['wheat', 'yeast'],
    mayContain: ['milk', 'soy'],
  },
  pizza: { aliases: 'calzone', contains: ['pizzaDough', 'cheese'], mayContain: ['tomato'] },
  batter: {
    aliases: 'battered, tempura, fritter',
    contains: ['wheat'],
    mayContain: ['egg', 'milk'],
  },
  waffle: { contains: ['wheat', 'egg', 'milk'], mayContain: ['soy', 'lupin'] },
  pancake: {
    aliases: 'crêpe, blini, pikelet, hotcake',
    contains: ['wheat', 'egg', 'milk'],
    mayContain: ['soy'],
  },
  cake: {
    aliases: `sponge, cupcake, muffin, madeleine, Madeira cake, Swiss roll, gâteau, genoise,
      lamington, Twinkie, Jaffa cake, Battenberg, parkin, bundt, torte, Sachertorte, kugelhopf,
      babka, savarin, canelé, blondie, whoopie pie, castella, tres leches, petit four, red velvet,
      angel food, devil's food, Black Forest gateau`,
    contains: ['wheat', 'egg'],
    mayContain: ['milk', 'soy', 'treeNuts'],
  },
  ...defineMembers('cake', {
    brownie: { contains: ['cocoa'] },
    tiramisu: { contains: ['mascarpone', 'coffee'] },
    fruitcake: {
      aliases: `panettone, pandoro, stollen, Christmas pudding, hot cross bun, fruit loaf,
        tea loaf, fruit cake`,
      contains: ['driedFruit'],
    },
    spongeFingers: {
      aliases: 'ladyfingers, lady fingers, savoiardi, boudoir biscuits',
      mayContain: ['milk', 'soy'],
    },
  }),
  cheesecake: {
    contains: ['creamCheese'],
    mayContain: ['wheat', 'egg', 'soy', 'treeNuts', 'gelatine'],
  },
  cakeMix: {
    aliases: `brownie mix, muffin mix, pancake mix, waffle mix, baking mix, biscuit mix,
      cookie mix, bread mix, Bisquick, devil's food cake mix`,
    contains: ['wheat'],
    mayContain: ['egg', 'milk', 'soy'],
  },
  doughnut: {
    aliases: 'donut, churro, beignet',
    contains: ['wheat'],
    mayContain: ['egg', 'milk', 'soy'],
  },
  scone: { contains: ['wheat', 'milk'], mayContain: ['egg'] },
  crumble: {
    aliases: 'streusel, crumble topping',
    contains: ['wheat'],
    mayContain: ['butter', 'oats', 'treeNuts'],
  },
  biscuits: {
    aliases: `cookies, wafer, Rich Tea, Nilla, ice cream cone, waffle cone, stroopwafel, Hobnob,
      snickerdoodle, pizzelle, cannoli, tuile, feuilletine, custard cream, bourbon biscuits,
      Jammie Dodger, Garibaldi, Maria biscuits, Anzac, lebkuchen, sablé, langue de chat, alfajor,
      Chips Ahoy, brandy snap, rugelach`,
    contains: ['wheat'],
    mayContain: ['egg', 'milk', 'soy'],
  },
  ...defineMembers('biscuits', {
    digestiveBiscuits: {
      aliases: 'digestives, graham crackers, graham, graham cracker crumbs, graham cracker crust',
      mayContain: ['milk', 'soy', 'honey'],
    },
    shortbread: { aliases: 'shortcake, petit beurre', contains: ['butter'] },
    oreo: {
      name: 'Oreo',
      aliases: 'Oreo cookies, Oreo biscuits, chocolate sandwich cookies',
      contains: ['soy', 'cocoa'],
      mayContain: ['milk'],
    },
    speculoos: {
      aliases: 'Biscoff, Lotus Biscoff, speculaas, cookie butter, Biscoff spread, biscuit spread',
      contains: ['cinnamon', 'soy'],
      mayContain: ['milk'],
    },
    biscotti: {
      aliases: 'cantucci, cantuccini, florentine',
      mayContain: ['egg', 'milk', 'treeNuts'],
    },
  }),
  crackers: {
    aliases: `saltine, Ritz, cream crackers, oyster crackers, water biscuits, breadstick,
      grissini, Triscuit, Melba toast, taralli, Jatz, Wheat Thins`,
    contains: ['wheat'],
    mayContain: ['milk', 'sesame', 'soy'],
  },
  crispbread: {
    aliases: 'crisp bread, Ryvita',
    contains: ['rye'],
    mayContain: ['wheat', 'sesame', 'milk'],
  },
  oatcake: { contains: ['oats'], mayContain: ['wheat', 'milk'] },
  riceCrackers: {
    aliases: 'senbei, arare',
    contains: ['rice'],
    mayContain: ['soy', 'wheat', 'sesame'],
  },
  cheeseCrackers: {
    aliases: 'Cheez-It, Goldfish',
    contains: ['wheat', 'cheese'],
    mayContain: ['soy', 'celery'],
  },
  pretzel: { contains: ['wheat'] },
  ...defineMembers('biscuits', {
    gingerBiscuits: {
      aliases: `gingersnap, ginger snap, ginger nut, gingernut, gingerbread, ginger thins,
        pepparkakor`,
      contains: ['ginger'],
    },
    figRoll: { aliases: 'Fig Newton', contains: ['fig'] },
    almondThins: { contains: ['almond'] },
  }),
  ...defineMembers('cake', {
    lemonDrizzle: { aliases: 'lemon squares', contains: ['lemon'] },
  }),
  ...defineMembers('crumble', {
    appleCrisp: { contains: ['apple'] },
  }),
} as const satisfies FoodTable;

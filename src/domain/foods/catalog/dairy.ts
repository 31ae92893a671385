import { combineAliases, defineMembers, type FoodTable } from './foodDefinition';

/** After "soya" or "oat" these name an imitation. "Coconut" and "almond" can be dairy flavours. */
export const CREAM_STYLES = `single cream, double cream, heavy cream, whipping cream, cooking cream,
  pouring cream, sour cream, soured cream, crème fraîche, creamer, based cream`;
export const YOGURT_STYLES = combineAliases(
  'Greek, Greek-style, plain, natural, based',
  'yogurt, yoghurt'
);

export const DAIRY = {
  milk: {
    aliases: `dairy, cow's milk, milk solids, whole milk, skimmed milk, skim milk,
      semi-skimmed milk, full-cream milk, dairy milk, lactoalbumin, milk protein, A2 milk, Lactaid,
      Fairlife, doodh, colostrum, gold top, Jersey milk`,
  },
  ...defineMembers('milk', {
    whey: {
      aliases: `lactalbumin, lactoglobulin, lactoferrin, lactoserum, lactoperoxidase, whey protein,
        whey permeate, glycomacropeptide, Simplesse`,
    },
    casein: {
      aliases: `caseinate, sodium caseinate, calcium caseinate, Recaldent, rennet casein,
        paracasein, casein hydrolysate`,
    },
    lactose: { aliases: 'milk sugar' },
    goatMilk: { name: "goat's milk", aliases: 'goatmilk, goatsmilk' },
    sheepMilk: { name: "sheep's milk", aliases: "ewe's milk" },
    buffaloMilk: {},
    camelMilk: {},
    donkeyMilk: {},
    yakMilk: {},
  }),
  butter: {
    aliases: `butterfat, butter oil, butteroil, milk fat, milkfat, sweet cream butter, beurre,
      beurre noisette, makhan, Lurpak, Kerrygold, buttered, buttering, Land O Lakes butter, Plugra,
      Anchor butter, Western Star, Country Life, beurre monté, makkhan, butter ghee, AMF,
      Land O Lakes, Land O'Lakes, drawn butter, hard sauce`,
    contains: ['milk'],
  },
  ghee: {
    aliases: `clarified butter, smen, niter kibbeh, samneh, dairy-free ghee, samna, samn,
      desi ghee, manteiga de garrafa`,
    contains: ['milk'],
  },
  buttermilk: {
    aliases: `butter milk, soured milk, chaas, amasi, lben, mursik, karnemelk, chhaas, mattha,
      clabber, piimä`,
    contains: ['milk'],
  },
  milkPowder: {
    aliases: `powdered milk, dried milk, dry milk, dry milk powder, skimmed milk powder,
      skim milk powder, whole milk powder, powdered buttermilk, buttermilk powder,
      dried buttermilk, Nido`,
    contains: ['milk'],
  },
  condensedMilk: {
    aliases: 'sweetened condensed milk, Milkmaid, Eagle Brand, leche condensada, La Lechera',
    contains: ['milk'],
  },
  evaporatedMilk: { aliases: 'Carnation milk, evap milk, evap', contains: ['milk'] },
  kefir: {
    aliases: 'lassi, ayran, doogh, Yakult, filmjolk, kephir, kumis, koumiss',
    contains: ['milk'],
  },
  cream: {
    aliases: `malai, crème, panna, kajmak, qishta, eshta, geymar, Schlagobers, crème double,
      crème fleurette, top of the milk`,
    contains: ['milk'],
  },
  ...defineMembers('cream', {
    doubleCream: {
      aliases: 'heavy cream, whipping cream, heavy whipping cream, thickened cream, heavy whipping',
    },
    singleCream: {
      aliases: 'light cream, pouring cream, table cream, cooking cream, media crema, Elmlea',
    },
    halfAndHalf: { name: 'half-and-half', aliases: 'half & half, half n half' },
    whippedCream: { aliases: 'squirty cream, Chantilly, Reddi-wip' },
    clottedCream: { aliases: 'Devon cream, kaymak, ashta' },
    sourCream: {
      aliases: `soured cream, crema, Mexican crema, smetana, schmand, smântână, śmietana, tejföl,
        crema agria, rømme`,
    },
    cremeFraiche: { name: 'crème fraîche' },
  }),
  yogurt: {
    aliases: `yoghurt, yogourt, yoghourt, curd, dahi, plain yogurt, natural yogurt, laban, Yoplait,
      Chobani, Fage, Activia, Danone, viili, matsoni, yogurt drink, yoghurt drink, jogurt, Actimel,
      Müller Corner, Müllerlight, Go-Gurt, Frubes, Oikos, Siggi's, Stonyfield, Yeo Valley,
      mishti doi, matzoon, zabadi, qatiq, ryazhenka, prostokvasha, ymer, långfil, dadiah, jocoque,
      nai lao`,
    contains: ['milk'],
  },
  ...defineMembers('yogurt', {
    greekYogurt: {
      name: 'Greek yogurt',
      aliases: `Greek yoghurt, Greek-style yogurt, Greek-style yoghurt, skyr, labneh, labne,
        hung curd, labna, lebni`,
    },
  }),
  iceCream: {
    aliases: `icecream, gelato, frozen yogurt, soft serve, Häagen-Dazs, froyo, affogato, dondurma,
      booza, Mini Milk, Mr Whippy, parfait, Creamsicle, Fudgsicle, Paddle Pop`,
    contains: ['milk'],
    mayContain: ['egg', 'soy'],
  },
  kulfi: { contains: ['milk'], mayContain: ['pistachio', 'almond', 'cashew'] },
  whippedTopping: { aliases: 'Cool Whip, Dream Whip', contains: ['milk'] },
  coffeeCreamer: {
    aliases: 'creamer, coffee whitener, Coffee-Mate',
    contains: ['milk'],
    mayContain: ['soy', 'coconut'],
  },
  custard: {
    aliases: `crème anglaise, crème pâtissière, pastry cream, crème brûlée, crème caramel, flan,
      eggnog, egg nog, Bavarian cream, crema catalana, natillas, crema pasticcera, crème pat,
      crème diplomate, diplomat cream, crémeux, bavarois, pot de crème, leche flan,
      îles flottantes, floating island, rompope, coquito, crème diplomat`,
    contains: ['milk', 'egg'],
  },
  dulceDeLeche: {
    aliases: 'cajeta, arequipe, manjar, Top n Fill, Carnation caramel',
    contains: ['milk'],
  },
  khoya: { aliases: 'khoa, mawa', contains: ['milk'] },
  milkshake: {
    aliases: `milk shake, latte, cappuccino, chocolate milk, panna cotta, blancmange, flat white,
      macchiato, frappuccino, frappé, café au lait, cortado, babyccino, milk tea, bubble tea,
      Yazoo, Frijj, Calpis, Calpico`,
    contains: ['milk'],
  },
  ricePudding: { contains: ['milk', 'rice'], mayContain: ['egg'] },
  maltedMilk: {
    aliases: 'Horlicks, Ovaltine, Milo',
    contains: ['milk', 'barley'],
    mayContain: ['wheat', 'soy'],
  },
  tzatziki: {
    aliases: 'tzatziki sauce, raita, cacik',
    contains: ['yogurt', 'cucumber'],
    mayContain: ['garlic', 'mint', 'dill'],
  },
  iceCreamBar: {
    aliases: `Magnum, Cornetto, Viennetta, choc ice, Klondike, ice cream sandwich, spumoni,
      tartufo, Golden Gaytime, Arctic roll, cassata, Ben & Jerry's, Ben and Jerry's, sundae,
      baked Alaska, knickerbocker glory, banana split`,
    parent: 'iceCream',
    mayContain: ['wheat', 'treeNuts', 'peanut', 'cocoa'],
  },
  milkPudding: {
    aliases: `junket, posset, syllabub, flummery, cranachan, muhallabia, mahalabia, malabi, sahlab,
      sütlaç, payasam, phirni, firni, basundi, falooda, thandai, arroz con leche, brigadeiro,
      manjar blanco, fruit fool, brandy sauce`,
    contains: ['milk'],
    mayContain: ['egg', 'wheat', 'treeNuts', 'corn'],
  },
  vegetableGhee: { mayContain: ['milk', 'soy'] },
  eggIceCream: {
    aliases: 'French vanilla ice cream, semifreddo',
    parent: 'iceCream',
    contains: ['egg'],
  },
  yogurtSauce: {
    aliases: 'yoghurt sauce, yogurt dip, yoghurt dip',
    contains: ['yogurt'],
    mayContain: ['garlic', 'herb', 'lemon', 'cucumber', 'tahini', 'mayonnaise'],
  },
  creamyDip: {
    aliases: `onion dip, spinach dip, artichoke dip, sour cream dip, cheese dip,
      buffalo chicken dip`,
    contains: ['milk'],
    mayContain: ['mayonnaise', 'vegetable', 'wheat', 'chicken'],
  },
  lemonButter: { parent: 'butter', contains: ['lemon'], mayContain: ['egg'] },
  fortifiedMilkshake: {
    aliases: 'PediaSure, Complan, Up & Go, Yoo-hoo',
    parent: 'milkshake',
    mayContain: ['soy', 'oats', 'fish'],
  },
  angelDelight: { name: 'Angel Delight', parent: 'milkshake', mayContain: ['soy'] },
  kheer: { parent: 'ricePudding', mayContain: ['treeNuts'] },
  shrikhand: { parent: 'yogurt', mayContain: ['treeNuts'] },
  rabri: { parent: 'khoya', mayContain: ['treeNuts'] },
} as const satisfies FoodTable;

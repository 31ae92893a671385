import { defineMembers, type FoodTable } from './foodDefinition';

export const DAIRY = {
  milk: {
    aliases: `dairy, cow's milk, milk solids, whole milk, skimmed milk, skim milk,
      semi-skimmed milk, full-cream milk, dairy milk`,
  },
  ...defineMembers('milk', {
    whey: {
      aliases: 'lactalbumin, lactoglobulin, lactoferrin, lactoserum, lactoperoxidase, whey protein',
    },
    casein: { aliases: 'caseinate, sodium caseinate, calcium caseinate, Recaldent' },
    lactose: { aliases: 'milk sugar' },
    goatMilk: { name: "goat's milk", aliases: 'goatmilk' },
    sheepMilk: { name: "sheep's milk", aliases: "ewe's milk" },
    buffaloMilk: {},
  }),
  butter: {
    aliases: `butterfat, butter oil, butteroil, milk fat, milkfat, sweet cream butter, beurre,
      beurre noisette, makhan, Lurpak, Kerrygold, buttered, buttering, Land O Lakes butter, Plugra`,
    contains: ['milk'],
  },
  ghee: {
    aliases: 'clarified butter, smen, niter kibbeh, samneh, dairy-free ghee',
    contains: ['milk'],
  },
  buttermilk: { aliases: 'butter milk, soured milk, chaas, amasi', contains: ['milk'] },
  milkPowder: {
    aliases: `powdered milk, dried milk, dry milk, dry milk powder, skimmed milk powder,
      skim milk powder, whole milk powder`,
    contains: ['milk'],
  },
  condensedMilk: { aliases: 'sweetened condensed milk, Milkmaid, Eagle Brand', contains: ['milk'] },
  evaporatedMilk: { aliases: 'Carnation milk', contains: ['milk'] },
  infantFormula: {
    aliases: 'formula, formula milk, baby milk',
    contains: ['milk'],
    mayContain: ['soy', 'fish'],
  },
  kefir: {
    aliases: 'lassi, ayran, doogh, Yakult, filmjolk, kephir, kumis, koumiss',
    contains: ['milk'],
  },
  cream: { aliases: 'malai, crème, panna', contains: ['milk'] },
  ...defineMembers('cream', {
    doubleCream: { aliases: 'heavy cream, whipping cream, heavy whipping cream, thickened cream' },
    singleCream: {
      aliases: 'light cream, pouring cream, table cream, cooking cream, media crema, Elmlea',
    },
    halfAndHalf: { name: 'half-and-half', aliases: 'half & half, half n half' },
    whippedCream: { aliases: 'squirty cream, Chantilly, Reddi-wip' },
    clottedCream: { aliases: 'Devon cream, kaymak, ashta' },
    sourCream: { aliases: 'soured cream, crema, Mexican crema, smetana, schmand' },
    cremeFraiche: { name: 'crème fraîche' },
  }),
  yogurt: {
    aliases: `yoghurt, yogourt, yoghourt, curd, dahi, plain yogurt, natural yogurt, laban,
      Yoplait, Chobani, Fage, Activia, Danone, viili, matsoni, yogurt drink`,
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
    aliases: 'icecream, gelato, frozen yogurt, semifreddo, soft serve',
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
      eggnog, egg nog, Bavarian cream`,
    contains: ['milk', 'egg'],
  },
  dulceDeLeche: { aliases: 'cajeta, arequipe, manjar', contains: ['milk'] },
  khoya: { aliases: 'khoa, mawa, rabri', contains: ['milk'] },
  milkshake: {
    aliases: `milk shake, latte, cappuccino, chocolate milk, panna cotta, blancmange,
      Angel Delight`,
    contains: ['milk'],
  },
  ricePudding: { aliases: 'kheer', contains: ['milk', 'rice'], mayContain: ['egg'] },
  maltedMilk: {
    aliases: 'Horlicks, Ovaltine, Milo',
    contains: ['milk', 'barley'],
    mayContain: ['wheat'],
  },
  tzatziki: {
    aliases: 'tzatziki sauce, raita, cacik',
    contains: ['yogurt', 'cucumber'],
    mayContain: ['garlic', 'mint', 'dill'],
  },
} as const satisfies FoodTable;

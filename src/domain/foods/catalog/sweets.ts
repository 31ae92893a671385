import { defineMembers, type FoodTable } from './foodDefinition';

export const SWEETS = {
  cocoa: {
    aliases: `cacao, cocoa butter, cacao butter, cocoa mass, cocoa bean, cocoa liquor,
      chocolate liquor, crème de cacao`,
  },
  chocolate: { aliases: 'choc, couverture', contains: ['cocoa'], mayContain: ['milk', 'soy'] },
  ...defineMembers('chocolate', {
    darkChocolate: { aliases: 'plain chocolate, bittersweet chocolate, semisweet chocolate' },
    chocolateChips: {
      aliases: `choc chips, chocolate chunks, dark chocolate chips, semisweet chocolate chips,
        bittersweet chocolate chips`,
    },
    milkChocolate: {
      aliases: `milk chocolate chips, Cadbury Dairy Milk, Hershey's Kisses, Mini Eggs, Easter egg,
        chocolate egg`,
      contains: ['milk'],
    },
    whiteChocolate: {
      aliases: `white chocolate chips, white choc, white chips, white baking chips, Caramilk,
        Milkybar`,
      contains: ['milk'],
    },
    ganache: { aliases: 'chocolate truffle', contains: ['cream'] },
    chocolateSauce: {
      aliases: `chocolate syrup, hot chocolate, drinking chocolate, hot chocolate mix, cocoa mix,
        Nesquik, chocolate topping, hot cocoa, hot cocoa mix`,
    },
    chocolateSpread: { mayContain: ['milk', 'soy', 'hazelnut'] },
    chocolateBar: {
      aliases: 'candy bar',
      mayContain: ['milk', 'soy', 'treeNuts', 'peanut', 'wheat'],
    },
    chocolateSweets: {
      aliases: `M&M's, M&M, Smarties, Rolo, Mars bar, Milky Way, Crunchie bar, Cadbury, Aero,
        Milk Duds, chocolate buttons`,
      contains: ['milk'],
      mayContain: ['soy', 'peanut', 'treeNuts', 'gluten', 'egg'],
    },
    chocolateWafer: {
      aliases: 'Kit Kat, KitKat, Twix, Tim Tam, Maltesers, Whoppers, chocolate fingers',
      contains: ['milk', 'wheat'],
      mayContain: ['soy', 'peanut', 'treeNuts', 'barley'],
    },
    peanutChocolate: {
      aliases: "Snickers, Reese's, Butterfinger, Baby Ruth, peanut butter cup, peanut butter chips",
      contains: ['milk', 'peanut'],
      mayContain: ['soy', 'egg', 'treeNuts'],
    },
    hazelnutMilkChocolate: {
      aliases: 'Ferrero Rocher, Kinder Bueno, Baci',
      contains: ['milk', 'hazelnut'],
      mayContain: ['soy', 'wheat'],
    },
    almondMilkChocolate: {
      aliases: 'Toblerone, Daim, Heath bar, Skor, Almond Joy',
      contains: ['milk', 'almond'],
      mayContain: ['soy', 'egg'],
    },
  }),
  candyMelts: {
    aliases: 'almond bark, candy coating, melting wafers',
    contains: ['milk'],
    mayContain: ['soy'],
  },
  caramel: {
    aliases: 'caramel sauce, butterscotch, butterscotch sauce, butterscotch chips, caramel topping',
    contains: ['milk'],
    mayContain: ['soy'],
  },
  // "Caramel" on a label is either this or the sweet that is made with milk.
  burntSugar: { mayContain: ['milk'] },
  toffee: {
    aliases: 'toffee sauce, fudge, fudge sauce',
    contains: ['milk'],
    mayContain: ['soy', 'treeNuts'],
  },
  brittle: { mayContain: ['peanut', 'treeNuts', 'milk', 'sesame'] },
  buttercream: { contains: ['butter'], mayContain: ['egg', 'soy'] },
  icing: { aliases: 'frosting', mayContain: ['milk', 'egg', 'soy'] },
  fondant: {
    aliases: 'sugarpaste, sugar paste, gum paste, fondant icing',
    mayContain: ['gelatine', 'egg', 'corn'],
  },
  marshmallow: { mayContain: ['gelatine', 'corn', 'egg'] },
  marshmallowFluff: {
    aliases: 'marshmallow creme, marshmallow cream',
    contains: ['eggWhite'],
    mayContain: ['corn'],
  },
  sprinkles: {
    aliases: 'hundreds and thousands, nonpareils, jimmies, dragées',
    mayContain: ['soy', 'wheat', 'milk', 'corn', 'foodColouring'],
  },
  candy: {
    aliases: 'confectionery, lolly, lollipop',
    mayContain: ['milk', 'soy', 'wheat', 'egg', 'peanut', 'treeNuts', 'gelatine', 'foodColouring'],
  },
  boiledSweets: { aliases: 'candy cane, hard candy', mayContain: ['corn', 'foodColouring'] },
  gummies: {
    aliases: `gummy bears, gummy worms, jelly beans, gumdrops, wine gums, Haribo, Skittles,
      Swedish Fish`,
    mayContain: ['gelatine', 'wheat', 'corn', 'foodColouring'],
  },
  liquorice: { aliases: 'licorice, Twizzlers', mayContain: ['wheat'] },
  turkishDelight: { name: 'Turkish delight', aliases: 'lokum', mayContain: ['treeNuts', 'corn'] },
  jelly: { aliases: 'Jell-O, Jello', mayContain: ['fruit', 'gelatine'] },
  sorbet: { aliases: 'sherbet, granita', mayContain: ['fruit', 'egg', 'milk'] },
  pudding: { aliases: 'trifle', mayContain: ['milk', 'egg', 'wheat'] },
  puddingMix: {
    aliases: `instant pudding, instant pudding mix, instant vanilla pudding,
      instant vanilla pudding mix`,
    mayContain: ['milk', 'corn'],
  },
  custardPowder: { contains: ['corn'], mayContain: ['milk', 'egg', 'wheat'] },
  ...defineMembers('chocolate', {
    afterDinnerMints: {
      aliases: 'After Eight, Andes mints, Junior Mints, Thin Mints',
      contains: ['mint'],
      mayContain: ['milk', 'soy', 'egg', 'wheat'],
    },
  }),
} as const satisfies FoodTable;

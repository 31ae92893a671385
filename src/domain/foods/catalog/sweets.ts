import { defineMembers, type FoodTable } from './foodDefinition';

export const SWEETS = {
  cocoa: {
    aliases: `cacao, cocoa butter, cacao butter, cocoa mass, cocoa bean, cocoa liquor,
      chocolate liquor, crème de cacao`,
  },
  chocolate: {
    aliases: `choc, couverture, Callebaut, Valrhona, Guittard, Baker's chocolate, Bournville,
      Green & Black's, Abuelita, Ibarra, tablea, callets, Toll House, Lindt, Ghirardelli,
      Hershey's, Godiva, Dove chocolate, Ritter Sport, chocolate squares, chocolate curls,
      chocolate melts`,
    contains: ['cocoa'],
    mayContain: ['milk', 'soy'],
  },
  ...defineMembers('chocolate', {
    darkChocolate: {
      aliases: 'plain chocolate, bittersweet chocolate, semisweet chocolate, dark chocolate bar',
    },
    chocolateChips: {
      aliases: `choc chips, chocolate chunks, dark chocolate chips, semisweet chocolate chips,
        bittersweet chocolate chips`,
    },
    milkChocolate: {
      aliases: `milk chocolate chips, Cadbury Dairy Milk, Hershey's Kisses, Mini Eggs, Easter egg,
        chocolate egg, milk chocolate bar, chocolate coins, chocolate kisses, Hershey's Hugs,
        ruby chocolate`,
      contains: ['milk'],
    },
    whiteChocolate: {
      aliases: `white chocolate chips, white choc, white chips, white baking chips, Caramilk,
        Milkybar, white chocolate bar, white morsels, white baking bar, vanilla chips,
        blonde chocolate, white cooking chocolate, white baking chocolate,
        white compound chocolate, white eating chocolate, white Belgian chocolate,
        white couverture, white melting chocolate`,
      contains: ['milk'],
    },
    ganache: { aliases: 'chocolate truffle', contains: ['cream'] },
    chocolateSauce: {
      aliases: `chocolate syrup, hot chocolate, drinking chocolate, hot chocolate mix, cocoa mix,
        Nesquik, chocolate topping, hot cocoa, hot cocoa mix`,
    },
    chocolateSpread: { mayContain: ['hazelnut'] },
    chocolateBar: { aliases: 'candy bar', mayContain: ['treeNuts', 'peanut', 'wheat'] },
    chocolateSweets: {
      aliases: `M&M's, M&M, Smarties, Rolo, Mars bar, Milky Way, Crunchie bar, Cadbury, Aero,
        Milk Duds, chocolate buttons, Minstrels, Wispa, Curly Wurly, Freddo, Caramello, Yorkie,
        Munchies, Quality Street, Lindor, Milka, Kinder Egg, Creme Egg, Hershey bar, 3 Musketeers,
        Three Musketeers, Tootsie Roll, Raisinets, Sno-Caps, Terry's Chocolate Orange, Flake bar,
        Cadbury Flake, Violet Crumble, Jaffas, Fantales, Chomp, Matchmakers, bonbon, rocky road,
        tiffin, Peppermint Crisp, York Peppermint Pattie, Galaxy bar, Galaxy chocolate,
        Kinder chocolate, Twirl bar, Revels, Clinkers, Caramel Nibbles`,
      contains: ['milk'],
      mayContain: ['peanut', 'treeNuts', 'gluten', 'egg'],
    },
    chocolateWafer: {
      aliases: `Kit Kat, KitKat, Twix, Tim Tam, Maltesers, Whoppers, chocolate fingers, Penguin,
        Club biscuit, Blue Riband, Breakaway, Lion bar, Toffee Crisp, Double Decker, Nestlé Crunch,
        Crunch bar, 100 Grand, Coffee Crisp, Loacker, Mint Slice`,
      contains: ['milk', 'wheat'],
      mayContain: ['peanut', 'treeNuts', 'barley'],
    },
    peanutChocolate: {
      aliases: `Snickers, Reese's, Butterfinger, Baby Ruth, peanut butter cup, peanut butter chips,
        Reese's Pieces, Mr Goodbar, Oh Henry, PayDay, Whatchamacallit, Picnic bar, Star Bar,
        Starbar, Snickers bar, buckeyes, Goo Goo Cluster, Nutrageous, puppy chow, muddy buddies`,
      contains: ['milk', 'peanut'],
      mayContain: ['egg', 'treeNuts', 'wheat'],
    },
    hazelnutMilkChocolate: {
      aliases: `Ferrero Rocher, Kinder Bueno, Baci, Ferrero, Toffifee, Toffifay, Guylian, Hanuta,
        Duplo, Topic bar, gianduiotto, Nocilla, Happy Hippo`,
      contains: ['milk', 'hazelnut'],
      mayContain: ['wheat', 'egg'],
    },
    almondMilkChocolate: {
      aliases: `Toblerone, Daim, Heath bar, Skor, Almond Joy, Raffaello, Almond Roca, Dime bar,
        Symphony bar, Heath bits, Heath toffee`,
      contains: ['milk', 'almond'],
      mayContain: ['egg', 'wheat', 'coconut', 'honey'],
    },
    coconutChocolate: {
      aliases: 'Bounty, Cherry Ripe, Mounds bar',
      contains: ['milk', 'coconut'],
      mayContain: ['wheat', 'treeNuts', 'sulphites'],
    },
  }),
  candyMelts: {
    aliases: `almond bark, candy coating, melting wafers, white melts, white bark, vanilla bark,
      confectioners' coating`,
    contains: ['milk'],
    mayContain: ['soy'],
  },
  caramel: {
    aliases: `caramel sauce, butterscotch, butterscotch sauce, butterscotch chips,
      caramel topping, caramel dip, caramel ice cream topping, caramel squares`,
    contains: ['milk'],
    mayContain: ['soy'],
  },
  // "Caramel" on a label is either this or the sweet that is made with milk.
  burntSugar: { mayContain: ['milk'] },
  toffee: {
    aliases: `toffee sauce, fudge, fudge sauce, Werther's, butter mints, Scottish tablet, penuche,
      taffy, Sugar Daddy, Caramac, coconut ice, caramel corn, toffee popcorn, Butterkist`,
    contains: ['milk'],
    mayContain: ['soy', 'treeNuts', 'egg', 'peanut'],
  },
  brittle: {
    aliases: 'chikki, croccante, palanqueta, pé de moleque, mazapán',
    mayContain: ['peanut', 'treeNuts', 'milk', 'sesame'],
  },
  buttercream: { contains: ['butter'], mayContain: ['egg', 'soy'] },
  icing: { aliases: 'frosting', mayContain: ['milk', 'egg', 'soy'] },
  fondant: {
    aliases: 'sugarpaste, sugar paste, gum paste, fondant icing',
    mayContain: ['gelatine', 'egg', 'corn'],
  },
  marshmallow: { aliases: 'Peeps, Flumps, guimauve', mayContain: ['gelatine', 'corn', 'egg'] },
  marshmallowFluff: {
    aliases: `marshmallow creme, marshmallow cream, seven minute frosting, boiled icing,
      marshmallow topping`,
    contains: ['eggWhite'],
    mayContain: ['corn'],
  },
  sprinkles: {
    aliases: `hundreds and thousands, nonpareils, jimmies, confetti sprinkles, candy stars,
      sugar strands, sugar pearls, candy eyes`,
    mayContain: ['soy', 'wheat', 'milk', 'corn', 'foodColouring'],
  },
  candy: {
    aliases: 'confectionery, lolly, lollipop, confectionary, candy corn, humbug',
    mayContain: ['milk', 'soy', 'wheat', 'egg', 'peanut', 'treeNuts', 'gelatine', 'foodColouring'],
  },
  boiledSweets: {
    aliases: `candy cane, hard candy, Jolly Rancher, Life Savers, Polo mints, Tic Tac, Altoids,
      Mentos, Nerds, Pop Rocks, popping candy, Red Hots, barley sugar, pear drops, lemon drops,
      sherbet lemons, cotton candy, candy floss, candyfloss, fairy floss, Chupa Chups, Dum Dums`,
    mayContain: ['corn', 'foodColouring'],
  },
  gummies: {
    aliases: `gummy bears, gummy worms, jelly beans, gumdrops, wine gums, Haribo, Skittles,
      Swedish Fish, jelly babies, fruit pastilles, Starburst, Sour Patch Kids, Mike and Ike,
      Jujubes candy, Percy Pig, Maoam, Fruittella, Chewits, Airheads, Hi-Chew, dolly mixture,
      midget gems, Jelly Tots, jelly snakes`,
    mayContain: ['gelatine', 'wheat', 'corn', 'foodColouring'],
  },
  liquorice: { aliases: 'licorice, Twizzlers', mayContain: ['wheat'] },
  turkishDelight: { name: 'Turkish delight', aliases: 'lokum', mayContain: ['treeNuts', 'corn'] },
  jelly: { aliases: 'Jell-O, Jello', mayContain: ['fruit', 'gelatine'] },
  sorbet: {
    aliases: `sherbet, granita, popsicle, ice lolly, ice pop, icy pole, paleta, Italian ice,
      snow cone, slushie, Calippo`,
    mayContain: ['fruit', 'egg', 'milk'],
  },
  pudding: {
    aliases: `trifle, plum pudding, figgy pudding, summer pudding, queen of puddings,
      charlotte russe, zuppa inglese, Snack Pack, rum balls`,
    mayContain: ['milk', 'egg', 'wheat', 'treeNuts', 'soy', 'sulphites'],
  },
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
      mayContain: ['egg', 'wheat'],
    },
  }),
  meringueButtercream: {
    aliases: 'Italian buttercream, Swiss buttercream, French buttercream',
    parent: 'buttercream',
    contains: ['egg'],
  },
  cinnamonChips: { contains: ['cinnamon'], mayContain: ['milk', 'soy', 'wheat'] },
  dragees: { name: 'dragées', parent: 'sprinkles', mayContain: ['almond'] },
  // Also the name of an ice cream.
  mintChocolateChip: {
    aliases: 'mint choc chip',
    parent: 'chocolateChips',
    contains: ['mint'],
    mayContain: ['egg'],
  },
} as const satisfies FoodTable;

import { defineMembers, type FoodTable } from './foodDefinition';

export const PASTA_AND_NOODLES = {
  pasta: {
    aliases: `farfalle, bow ties, bowtie, orecchiette, conchiglie, conchiglioni, ditalini, ditali,
      gemelli, cavatappi, cavatelli, campanelle, casarecce, trofie, paccheri, radiatori,
      strozzapreti, pastina, stelline, acini di pepe, mafalde, mafaldine, garganelli, rotelle,
      lumache, anelli, cannelloni, manicotti, fideo, jumbo shells, tubetti, vermicelli,
      malloreddus, trenette, sedani, pipe rigate, cellentani, calamarata, busiate, corzetti,
      maltagliati, pizzoccheri, quadrucci, gigli, farfalline, conchigliette, anellini, reginette,
      scialatielli, stringozzi, passatelli, gnocchetti, seviyan, tarhana, trahana, mini shells,
      small shells, medium shells`,
    contains: ['wheat'],
    mayContain: ['egg'],
  },
  ...defineMembers('pasta', {
    spaghetti: {
      aliases: 'spaghettini, spaghettoni, bucatini, capellini, angel hair, pici, bigoli',
    },
    linguine: {
      aliases: `linguini, fettuccine, fettuccini, fettucine, tagliatelle, pappardelle, tagliolini,
        taglierini`,
    },
    macaroni: { aliases: 'elbows, maccheroni, mac' },
    penne: { aliases: 'ziti, mostaccioli, pennette' },
    fusilli: { aliases: 'rotini, spirali' },
    rigatoni: { aliases: 'tortiglioni' },
    lasagneSheets: { aliases: 'lasagne, lasagna, lasagna sheets, lasagna noodles' },
    orzo: { aliases: 'risoni, kritharaki' },
    filledPasta: {
      aliases: 'ravioli, tortellini, tortelloni, agnolotti, cappelletti, mezzelune',
      contains: ['egg'],
      mayContain: ['milk', 'treeNuts', 'meat'],
    },
  }),
  gnocchi: { contains: ['wheat', 'potato'], mayContain: ['egg', 'milk'] },
  noodles: { contains: ['wheat'], mayContain: ['egg'] },
  ...defineMembers('noodles', {
    eggNoodles: {
      aliases: `lo mein, chow mein, Hokkien noodles, spaetzle, spätzle, lokshen, wonton noodles,
        pancit canton, yi mein, mee`,
      contains: ['egg'],
    },
    ramen: {
      aliases: 'ramen noodles, instant noodles, yakisoba, ramyun',
      mayContain: ['egg', 'soy'],
    },
    udon: {
      aliases: 'udon noodles, somen, misua, kishimen, kalguksu, hiyamugi, lamian',
      mayContain: [],
    },
  }),
  soba: { aliases: 'soba noodles', contains: ['buckwheat', 'wheat'] },
  buckwheatNoodles: {
    aliases: 'buckwheat soba, buckwheat soba noodles, buckwheat pasta',
    contains: ['buckwheat'],
    mayContain: ['wheat'],
  },
  riceNoodles: {
    aliases: `rice vermicelli, rice vermicelli noodles, vermicelli rice noodles,
      rice stick noodles, pad Thai noodles, banh pho, ho fun, bee hoon, rice pasta`,
    contains: ['rice'],
  },
  glassNoodles: {
    aliases: 'cellophane noodles, bean vermicelli',
    mayContain: ['mungBean', 'pea', 'sweetPotato', 'potato'],
  },
  shirataki: {
    aliases: 'shirataki noodles, konjac noodles',
    contains: ['konjac'],
    mayContain: ['soy', 'oats'],
  },
  kelpNoodles: { contains: ['seaweed'] },
  courgetteNoodles: { aliases: 'zucchini noodles, zoodles, courgetti', contains: ['courgette'] },
  glutenFreePasta: { name: 'gluten-free pasta', mayContain: ['rice', 'corn', 'quinoa', 'pea'] },
  ricePaper: {
    aliases: 'rice paper wrappers, rice wrappers, banh trang, rice paper rolls',
    contains: ['rice'],
    mayContain: ['cassava'],
  },
  dumplingWrappers: {
    aliases: `wonton wrappers, wonton skins, gyoza wrappers, spring roll wrappers,
      egg roll wrappers, lumpia wrappers, spring roll pastry`,
    contains: ['wheat'],
    mayContain: ['egg'],
  },
  dumplings: {
    aliases: `wonton, won ton, gyoza, potsticker, pierogi, momo, mandu, spring roll, egg roll,
      dim sum, siu mai, lumpia, pelmeni`,
    contains: ['wheat'],
    mayContain: ['egg', 'milk', 'soy', 'sesame', 'prawn', 'meat'],
  },
  cornPasta: { contains: ['corn'], mayContain: ['rice'] },
  quinoaPasta: { contains: ['quinoa'], mayContain: ['rice', 'corn'] },
  ...defineMembers('glassNoodles', {
    mungBeanNoodles: {
      aliases: 'bean thread noodles',
      contains: ['mungBean'],
      mayContain: ['pea', 'potato'],
    },
    sweetPotatoNoodles: { aliases: 'dangmyeon', contains: ['sweetPotato'], mayContain: [] },
  }),
} as const satisfies FoodTable;

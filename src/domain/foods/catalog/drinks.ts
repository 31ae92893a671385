import { defineMembers, type FoodTable } from './foodDefinition';

export const DRINKS = {
  coffee: {
    aliases: 'espresso, coffee bean, espresso bean, cold brew, Nescafé, Kahlúa, Tia Maria',
  },
  tea: { aliases: 'matcha, Earl Grey, rooibos, oolong, hojicha, teabag, kombucha' },
  chai: { contains: ['tea'], mayContain: ['milk', 'cinnamon', 'cardamom', 'ginger'] },
  softDrink: {
    aliases: `soda, cola, Coke, Coca-Cola, Pepsi, Sprite, 7-Up, Dr Pepper, Dr. Pepper,
      Mountain Dew, Fanta, root beer, cream soda, birch beer`,
  },
  gingerBeer: { aliases: 'ginger ale', contains: ['ginger'] },
  lemonade: { contains: ['lemon'] },
  cordial: {
    aliases: 'orange squash, lemon squash, blackcurrant squash, fruit squash',
    contains: ['fruit'],
    mayContain: ['sulphites'],
  },
  smoothie: { contains: ['fruit'], mayContain: ['milk'] },
  wine: { aliases: 'vino, rosé wine', contains: ['grape', 'sulphites'] },
  ...defineMembers('wine', {
    whiteWine: {
      aliases: `Chardonnay, Sauvignon Blanc, Pinot Grigio, Pinot Gris, Riesling, Chablis,
        Muscadet, Chenin Blanc, Moscato, Muscat, Sauternes, Albariño, Viognier, Gewürztraminer,
        Sauvignon, Pinot Blanc, Sémillon, Sancerre, Soave, Verdejo, Vermentino, Vinho Verde,
        Grüner Veltliner, Tokaji, Muscatel, Frascati, Gavi, retsina, Vouvray, Picpoul`,
    },
    redWine: {
      aliases: `Merlot, Cabernet, Cabernet Sauvignon, Pinot Noir, Shiraz, Syrah, Malbec, Chianti,
        Rioja, Burgundy, Bordeaux, Zinfandel, Beaujolais, Barolo, claret, sangria, Tempranillo,
        Sangiovese, Pinot, Grenache, Côtes du Rhône, Montepulciano, Primitivo, Nebbiolo, Barbera,
        Valpolicella, Amarone, Brunello, Pinotage, Carménère, Gamay, glühwein`,
    },
    sparklingWine: {
      aliases: `Champagne, Prosecco, cava, crémant, Lambrusco, spumante, brut, Asti, Sekt,
        Franciacorta`,
    },
    fortifiedWine: {
      aliases: `sherry, port, Marsala, Madeira, vermouth, oloroso, amontillado, fino,
        Pedro Ximénez, Vin Santo, Lillet, Dubonnet, Noilly Prat, Marsala wine, tawny port,
        ruby port, Banyuls, Pineau, Martini`,
    },
  }),
  shaoxingWine: {
    name: 'Shaoxing wine',
    aliases: `Shaoxing, Shaohsing, Shao Hsing, Shaoxing rice wine, Shaoxing cooking wine,
      Chinese cooking wine, Chinese rice wine`,
    contains: ['rice', 'wheat'],
    mayContain: ['sulphites'],
  },
  mirin: {
    aliases: 'rice wine, makgeolli',
    contains: ['rice'],
    mayContain: ['gluten', 'sulphites'],
  },
  sake: { contains: ['rice'] },
  beer: {
    aliases: `ale, lager, stout, porter, pilsner, IPA, Guinness, shandy, hefeweizen, bock,
      pale malt, wort, witbier, saison, Budweiser, Heineken, Corona, kvass, 2-row, two-row,
      Maris Otter`,
    contains: ['barley'],
    mayContain: ['wheat', 'yeast'],
  },
  cider: { aliases: 'perry, scrumpy', contains: ['apple'], mayContain: ['sulphites'] },
  spirits: {
    aliases: `vodka, gin, rum, whisky, whiskey, bourbon, Scotch, brandy, cognac, Armagnac,
      Calvados, tequila, mezcal, cachaça, pisco, grappa, soju, ouzo, Pernod, absinthe, sambuca,
      schnapps, liquor, alcohol, ethanol, Angostura, Campari, Aperol, Pimm's, amaro, Chartreuse,
      applejack, aquavit, arak, raki, baijiu, shochu, slivovitz, eau de vie, Ricard, Drambuie,
      Bénédictine, Galliano, Midori, Jägermeister, St-Germain, Southern Comfort, Bacardi,
      Angostura bitters`,
  },
  orangeLiqueur: { aliases: 'Cointreau, Grand Marnier, triple sec, curaçao', contains: ['orange'] },
  liqueur: { mayContain: ['milk', 'treeNuts', 'egg', 'sulphites'] },
  creamLiqueur: { aliases: 'Baileys, Irish cream, Amarula, RumChata', contains: ['cream'] },
  horchata: { mayContain: ['rice', 'milk', 'almond', 'tigerNut'] },
  // Many gluten-free beers are brewed from barley and then treated.
  glutenFreeBeer: {
    name: 'gluten-free beer',
    aliases: 'gluten-free beer, gluten-free lager, gluten-free ale',
    mayContain: ['barley', 'sorghum', 'rice', 'yeast'],
  },
  hops: {},
  pinaColada: { name: 'piña colada', contains: ['coconut', 'pineapple'], mayContain: ['milk'] },
} as const satisfies FoodTable;

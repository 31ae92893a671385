import { defineMembers, type FoodTable } from './foodDefinition';

export const DRINKS = {
  coffee: {
    aliases: 'espresso, coffee bean, espresso bean, cold brew, Nescafé, Kahlúa, Tia Maria',
  },
  tea: { aliases: 'matcha, Earl Grey, rooibos, oolong, hojicha, teabag, kombucha' },
  chai: { contains: ['tea'], mayContain: ['milk', 'cinnamon', 'cardamom', 'ginger'] },
  softDrink: {
    aliases: `soda, cola, Coke, Coca-Cola, Pepsi, Sprite, 7-Up, Dr Pepper, Dr. Pepper,
      Mountain Dew, Fanta, root beer, cream soda`,
  },
  gingerBeer: { aliases: 'ginger ale', contains: ['ginger'] },
  lemonade: { contains: ['lemon'] },
  cordial: { contains: ['fruit'], mayContain: ['sulphites'] },
  smoothie: { contains: ['fruit'], mayContain: ['milk'] },
  wine: { aliases: 'vino, rosé wine', contains: ['grape', 'sulphites'] },
  ...defineMembers('wine', {
    whiteWine: {
      aliases: `Chardonnay, Sauvignon Blanc, Pinot Grigio, Pinot Gris, Riesling, Chablis,
        Muscadet, Chenin Blanc, Moscato, Muscat, Sauternes, Albariño, Viognier, Gewürztraminer`,
    },
    redWine: {
      aliases: `Merlot, Cabernet, Cabernet Sauvignon, Pinot Noir, Shiraz, Syrah, Malbec, Chianti,
        Rioja, Burgundy, Bordeaux, Zinfandel, Beaujolais, Barolo, claret, sangria, Tempranillo,
        Sangiovese`,
    },
    sparklingWine: { aliases: 'Champagne, Prosecco, cava, crémant, Lambrusco, spumante, brut' },
    fortifiedWine: {
      aliases: `sherry, port, Marsala, Madeira, vermouth, oloroso, amontillado, fino,
        Pedro Ximénez, Vin Santo, Lillet, Dubonnet, Noilly Prat, Marsala wine`,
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
    aliases: 'ale, lager, stout, porter, pilsner, IPA, Guinness, shandy, hefeweizen, bock',
    contains: ['barley'],
    mayContain: ['wheat', 'yeast'],
  },
  cider: { contains: ['apple'], mayContain: ['sulphites'] },
  spirits: {
    aliases: `vodka, gin, rum, whisky, whiskey, bourbon, Scotch, brandy, cognac, Armagnac,
      Calvados, tequila, mezcal, cachaça, pisco, grappa, soju, ouzo, Pernod, absinthe, sambuca,
      schnapps, liquor, alcohol, ethanol, Angostura, Campari, Aperol, Pimm's, amaro, Chartreuse`,
  },
  orangeLiqueur: { aliases: 'Cointreau, Grand Marnier, triple sec, curaçao', contains: ['orange'] },
  liqueur: { mayContain: ['milk', 'treeNuts', 'egg', 'sulphites'] },
  creamLiqueur: { aliases: 'Baileys, Irish cream, Amarula, RumChata', contains: ['cream'] },
  horchata: { mayContain: ['rice', 'milk', 'almond', 'tigerNut'] },
} as const satisfies FoodTable;

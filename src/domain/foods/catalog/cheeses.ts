import { defineMembers, type FoodTable } from './foodDefinition';

export const CHEESES = {
  cheese: {
    aliases: 'queso, fromage, formaggio, cheese crumbles, cheesy, fiesta blend, fiesta cheese',
    contains: ['milk'],
  },
  ...defineMembers('cheese', {
    hardCheese: {
      aliases: `Sbrinz, Västerbotten, Roncal, Zamorano, Ossau-Iraty, Etorki, Fiore Sardo,
        Castelmagno, Bitto, Ragusano, Canestrato, Berkswell, Sapsago, Reggianito, Parrano,
        São Jorge, Bra Duro, Bagoss, Trentingrana, Lodigiano, Moliterno, Crotonese, Majorero,
        Ibérico cheese, Ibores, San Simón, Tronchón, Castellano, Sarvecchio, BellaVitano, Dry Jack,
        Old Amsterdam, Prima Donna, Präst, Prästost, Västerbottensost, Svecia, Džiugas, Paški sir,
        myzithra, kefalotiri, tulum, jameed, kashk, qurut, chhurpi, shanklish, Coolea, Spenwood,
        Old Winchester, Schabziger, Hirtenkäse, enchilado, queijo`,
    },
    meltingCheese: {
      aliases: `pizza cheese, Mexican blend, Mexican cheese, Italian blend, quesillo, Menonita,
        kaşar, kashkawan, cașcaval, sulguni, oscypek, Fontal, Fontinella, Raschera, provola,
        provoleta, Asiago fresco, Maribo, Fynbo, Tybo, Molbo, Elbo, Nökkelost, Ridder, Oltermanni,
        Hushållsost, Leidse, Maasdammer, Edammer, Edamer, Passendale, Doux de Montagne, Bonbel,
        Cheestrings, Cheesestring, Pilgrims Choice, Davidstow, Tillamook, Cabot, Sargento,
        Cracker Barrel, Bega, Red Windsor, Ilchester, Applewood cheese, Ogleshield, Gubbeen,
        Durrus, Ardrahan, Milleens, Teleme, Catupiry, coalho, quattro formaggi`,
    },
    softCheese: {
      aliases: `Arzúa, Serra da Estrela, Azeitão, requeijão, cuajada, queso crema, quesito, jibneh,
        jibna, domiati, baladi cheese, ackawi, beyaz peynir, peynir, çökelek, telemea, brinza,
        xynomizithra, galotyri, kopanisti, ayib, wagashi cheese, kesong puti, rushan, rubing,
        primo sale, primosale, tuma, casatella, giuncata, prescinsêua, Quartirolo, Brinata,
        Délice de Bourgogne, Fromager d'Affinois, Gaperon, Olivet, Rollot, Carré de l'Est,
        Pavé d'Auge, Pérail, Fougerus, Vignotte, Tartare cheese, Chavroux, Chamois d'Or,
        Le Rustique, Wigmore, Baron Bigod, Caboc, crowdie, Liederkranz, Romadur, Handkäse, Obatzda,
        Liptauer, leipäjuusto, juustoleipä, Alouette, Rondelé, Galbani`,
    },
    blueCheese: {
      aliases: `Stilton, Gorgonzola, Roquefort, Dolcelatte, Danish blue, bleu, bleu cheese,
        Cambozola, Cabrales, Saint Agur, Fourme d'Ambert, Cashel Blue, Shropshire Blue,
        Bleu d'Auvergne, Fourme, Bresse Bleu, Valdeón, Maytag, Danablu, Castello, Stichelton,
        Picón, Montagnolo, blue cheese crumbles, Bleu de Gex, Bleu des Causses, Bleu de Bresse,
        Bavaria Blu, Beenleigh Blue, Blue Vinny, Yorkshire Blue, Buxton Blue, Lanark Blue,
        Dunsyre Blue, Cornish Blue, Oxford Blue, Blacksticks, Point Reyes, Gamonéu, Ädelost,
        Mycella, Niva, Rokpol, Roaring Forties`,
    },
    feta: {
      aliases: `feta cheese, fetta, salad cheese, sirene, bryndza, feta crumbles,
        feta cheese crumbles`,
    },
    halloumi: {
      aliases: `halloumi cheese, haloumi, saganaki, akkawi, nabulsi, queso panela, hellim, hallumi,
        grilling cheese`,
    },
    paneer: { aliases: 'paneer cheese, panir, chenna, chhena, panner' },
    cotija: { aliases: 'cotija cheese, queso fresco, queso blanco, queso añejo' },
  }),
  ...defineMembers('hardCheese', {
    parmesan: {
      name: 'Parmesan',
      aliases: `Parmesan cheese, Parmigiano, Parmigiano-Reggiano, Reggiano, parm, parmigiana,
        parmesano`,
    },
    pecorino: { aliases: 'pecorino cheese, Romano, Romano cheese, Pecorino Romano, Locatelli' },
    // Lysozyme from egg is a usual preservative in Grana Padano and Manchego.
    granaPadano: { name: 'Grana Padano', aliases: 'grana', mayContain: ['egg'] },
    manchego: {
      name: 'Manchego',
      aliases: 'Manchego cheese, Idiazabal, Mahón',
      mayContain: ['egg'],
    },
    asiago: { name: 'Asiago', aliases: 'Asiago cheese, Piave, Montasio' },
    kefalotyri: {
      aliases: 'graviera, mizithra, kasseri, ricotta salata, kefalograviera, regato, ladotyri',
    },
  }),
  ...defineMembers('meltingCheese', {
    cheddar: {
      name: 'Cheddar',
      aliases: `Cheddar cheese, tasty cheese, Red Leicester, Double Gloucester, Wensleydale,
        Cheshire, Lancashire, Caerphilly, Colby, Cantal, Mimolette, Cathedral City, Salers,
        Laguiole, Dubliner, Dunlop, Sage Derby, Cornish Yarg, Lincolnshire Poacher, longhorn`,
    },
    mozzarella: {
      aliases: `mozzarella cheese, buffalo mozzarella, bocconcini, burrata, fior di latte,
        scamorza, stracciatella, string cheese, Oaxaca, mozz, ciliegine, bufala, ovoline,
        burratina, mozzarella balls`,
    },
    jackCheese: {
      name: 'Jack cheese',
      aliases: `Monterey Jack, Monterey Jack cheese, pepper Jack, pepperjack, Colby Jack,
        Chihuahua, asadero, Muenster, Munster`,
    },
    swissCheese: {
      name: 'Swiss cheese',
      aliases: `Gruyère, Gruyère cheese, Emmental, Emmenthal, Emmentaler, Comté, Jarlsberg,
        raclette, Appenzeller, Beaufort, Maasdam, Leerdammer, Swiss, Tomme, Morbier, Abondance,
        Emmenthaler, Tête de Moine, Bergkäse, Etivaz, Herrgård, Grevé, Tome, Toma, Bethmale,
        Fol Epi`,
    },
    gouda: {
      name: 'Gouda',
      aliases: `Gouda cheese, Edam, Havarti, Babybel, Tilsit, Port Salut, kashkaval, Saint-Paulin,
        Esrom, Danbo, Samsø, Butterkäse, Tilsiter, Leyden, Beemster, Oka, Bel Paese, caciotta,
        Tetilla, brunost, gjetost, Norvegia, Saint Albray, Chaumes`,
    },
    provolone: { aliases: 'provolone cheese, fontina, fontina cheese, caciocavallo' },
    americanCheese: {
      name: 'American cheese',
      aliases: 'processed cheese, Velveeta, Cheez Whiz, Kraft Singles',
    },
  }),
  ...defineMembers('softCheese', {
    creamCheese: {
      aliases: `Philadelphia, Neufchâtel, Boursin, cheese spread, Dairylea, Laughing Cow,
        cream cheese spread, Kiri, Saint Môret, schmear, Philly, whipped cream cheese,
        bar cream cheese`,
    },
    mascarpone: { aliases: 'mascarpone cheese' },
    ricotta: {
      aliases: 'ricotta cheese, requesón, brocciu, brousse, manouri, anthotyro, anari, urda',
    },
    cottageCheese: {
      aliases: "curd cheese, cheese curd, farmer's cheese, twarog, tvorog, faisselle",
    },
    quark: { aliases: 'fromage frais, fromage blanc, Petits Filous, petit suisse' },
    goatCheese: {
      name: "goat's cheese",
      aliases: `chèvre, crottin, Chabichou, Valençay, Sainte-Maure, Selles-sur-Cher, Rocamadour,
        Picodon, Pélardon, Cabécou, Banon, bûcheron, caprino, Garrotxa, Humboldt Fog, Pouligny,
        Chavignol, Chevrotin, Rigotte, goat cheese crumbles, goat log, soft goat, Charolais cheese,
        Mâconnais, Mothais, Couronne Lochoise, bûchette, Capricho de Cabra, Monte Enebro,
        Murcia al Vino, Drunken Goat, Ticklemore, Ragstone, Golden Cross, Snøfrisk, geitost,
        chevre log, goat cheese log`,
      contains: ['goatMilk'],
    },
    brie: {
      name: 'Brie',
      aliases: `Brie cheese, Camembert, Taleggio, Reblochon, Époisses, Vacherin, Limburger,
        stracchino, robiola, Chaource, Coulommiers, Saint-Nectaire, Maroilles, Langres, Livarot,
        Pont-l'Évêque, Mont d'Or, Brillat-Savarin, Saint-Marcellin, Saint-Félicien, Saint-André,
        Explorateur, Boursault, cancoillotte, Soumaintrain, Stinking Bishop, Tunworth, crescenza,
        squacquerone, tomino, Torta del Casar, Harzer, Herve, Caprice des Dieux`,
    },
  }),
  veganCheese: {
    aliases: "Violife, Daiya, Sheese, cheeze, Miyoko's, Kite Hill, Tofutti",
    mayContain: ['milk', 'soy', 'treeNuts', 'oats', 'coconut', 'pea'],
  },
  pimentoCheese: { contains: ['cheese', 'bellPepper'], mayContain: ['mayonnaise'] },
  cheeseStick: { contains: ['cheese'], mayContain: ['wheat', 'egg'] },
} as const satisfies FoodTable;

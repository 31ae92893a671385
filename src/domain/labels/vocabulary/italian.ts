import type { FoodPhrases, KeywordPhrases } from './createEntries';
import { createVocabulary } from './createVocabulary';

const ALLERGENIC_FOODS: FoodPhrases = {
  milk: `latte, lattosio, latticino, latticello, lattiero, siero, lattosiero, sieroproteine,
    lattoproteine, lattoalbumina, caseina, caseinato, cagliata`,
  butter: 'burro',
  cream: 'panna, crema di latte',
  yogurt: 'yogurt',
  cheese: `formaggio, formaggi, grana, cacio, caciocavallo, caciotta, fontina, scamorza, provola,
    stracchino, taleggio, asiago, burrata, fiordilatte`,
  whiteSauce: 'besciamella',
  egg: 'uovo, tuorlo, albume, albumina, ovoalbumina, ovoprodotto, lisozima',
  mayonnaise: 'maionese',
  peanut: "arachide, nocciolina, burro di|d' arachidi",
  treeNuts: 'frutta a|con|in|da guscio, frutta secca a|con|in guscio',
  nuts: 'frutta secca, altre noci',
  walnutOrOtherNut: 'noce',
  almond: 'mandorla, latte|burro di mandorla',
  hazelnut: 'nocciola',
  walnut: 'gherigli di noce',
  cashew: 'anacardo, anacardio, noci di acagiù|anacardio',
  pecan: 'pecan, noci pecan, noci di pecan',
  pistachio: 'pistacchio, pistacchi',
  brazilNut: 'noci del Brasile, noci brasiliane',
  macadamia: 'noci macadamia, noci di macadamia, noci del Queensland',
  pineNut: 'pinolo',
  chestnut: 'castagna',
  gianduja: 'gianduia, gianduja',
  praline: 'pralina, pralinato',
  nougat: 'torrone',
  marzipan: 'marzapane',
  amaretti: 'amaretto',
  gluten: 'glutine, cereali contenenti glutine',
  wheat: 'frumento, grano, cuscus',
  spelt: 'farro, spelta',
  barley: 'orzo, malto',
  rye: 'segale',
  oats: "avena, latte di|d' avena",
  flour: 'farina',
  semolina: 'semola, semolino',
  bread: 'pane, crostino, grissino',
  breadcrumbs: 'pangrattato, panatura, impanato',
  pasta: 'pasta',
  biscuits: 'biscotto, wafer, cialda, savoiardo, pan di Spagna',
  beer: 'birra',
  soy: 'soia, soja, latte|panna|yogurt di soia',
  sesame: 'sesamo',
  mustard: 'senape, mostarda',
  celery: 'sedano',
  lupin: 'lupino',
  sulphites: `solfito, disolfito, bisolfito, metabisolfito, solforosa,
    biossido|diossido di zolfo`,
  sulphiteCaramel: 'caramello solfito',
  fish: `pesce, pesci, uova di pesce|lompo, bottarga, branzino, spigola, orata, platessa, sogliola,
    cernia, anguilla, triglia, pangasio, muggine`,
  cod: 'merluzzo, baccalà, stoccafisso',
  haddock: 'eglefino',
  hake: 'nasello',
  salmon: 'salmone, uova di salmone',
  tuna: 'tonno, tonnetto',
  trout: 'trota',
  anchovy: 'acciuga, alice',
  sardine: 'sardina, sarde',
  mackerel: 'sgombro',
  herring: 'aringa',
  shellfish: 'frutti di mare',
  crustaceans: 'crostaceo, scampo',
  prawn: 'gambero, gamberetto, gamberone, mazzancolla',
  crab: 'granchio, granchi',
  lobster: 'aragosta, astice',
  molluscs: 'mollusco, vongola, polpo, seppia, moscardino, lumaca',
  mussel: 'cozza, mitilo',
  oyster: 'ostrica',
  scallop: 'capasanta, capesante',
  squid: 'calamaro, totano',
  lecithin: 'lecitina',
  starch: 'amido, fecola',
  chocolate: 'cioccolato',
  margarine: 'margarina, crema',
  stock: 'brodo',
  wine: 'vino, marsala',
  wineVinegar: 'aceto di vino, balsamico',
  spice: 'spezia',
  vegetable: 'verdura, ortaggi',
  grain: 'cereale',
};

const OTHER_FOODS: FoodPhrases = {
  water: 'acqua',
  salt: 'sale',
  sugar: 'zucchero, saccarosio, melassa',
  glucose: 'glucosio, destrosio, fruttosio, maltodestrina',
  honey: 'miele',
  oil: 'olio',
  palmOil: 'palma, palmisto',
  vinegar: 'aceto',
  yeast: 'lievito, lievito di birra',
  cocoa: 'cacao, burro|fave di cacao, burro cacao',
  shea: 'karité, burro di karité',
  coconut: 'cocco, noce|latte|crema|burro di cocco',
  nutmeg: 'noce moscata',
  coffee: 'caffè',
  tea: 'tè',
  rice: 'riso, latte|malto di riso',
  corn: 'mais, granoturco, granturco, grano turco',
  buckwheat: 'grano saraceno',
  millet: 'miglio',
  sorghum: 'sorgo',
  sunflower: 'girasole',
  rapeseed: 'colza',
  flaxseed: 'lino',
  poppySeed: 'papavero',
  olive: 'oliva',
  pea: 'pisello',
  chickpea: 'cece',
  lentil: 'lenticchia',
  bean: 'fagiolo, fagiolino, borlotti, cannellini',
  carob: 'carruba',
  potato: 'patata',
  tomato: 'pomodoro, pomodorino',
  onion: 'cipolla',
  garlic: 'aglio',
  carrot: 'carota',
  leek: 'porro',
  spinach: 'spinaci',
  mushroom: 'fungo, porcino',
  bellPepper: 'peperone',
  chilli: 'peperoncino',
  blackPepper: 'pepe',
  vanilla: 'vaniglia, vanillina',
  cinnamon: 'cannella',
  fruit: 'frutta',
  apple: 'mela',
  pear: 'pera',
  banana: 'banana',
  strawberry: 'fragola',
  raspberry: 'lampone',
  peach: 'pesca',
  apricot: 'albicocca',
  cherry: 'ciliegia, amarena',
  grape: 'uva, uvetta',
  orange: 'arancia, arance',
  lemon: 'limone',
  pineapple: 'ananas',
  date: 'dattero',
  pork: 'suino, maiale, prosciutto, pancetta, strutto',
  beef: 'bovino, manzo, vitello',
  chicken: 'pollo',
  turkey: 'tacchino',
  gelatine: 'gelatina',
};

const KEYWORDS: KeywordPhrases = {
  and: 'e, ed',
  or: 'o, né, e/o',
  delimiter: 'con, per, contenente, cui, incluso, compreso, che contiene|contengono',
  negation: 'senza',
  sourceConnector: "di, d'",
  warningPrefix: `può|possono|potrebbe|potrebbero contenere, traccia, tracce, stabilimento,
    impianto, possibile presenza`,
  disclaimer: 'non adatto',
  claimPrefix: 'non contiene, privo di',
  statementEnd: 'ingrediente',
  declaration: 'contiene, contengono',
  nutritionHeading: 'valori nutrizionali, energia',
  neutral: 'pasta filata|dura|molle, in pasta',
};

const NEUTRAL_WORDS = `
  a ad al ai all alla da dal dalla del dei della degli il in la le lo gli un una non che si su nel
  nella come anche altro questo tutto tra sono acesulfame acetico acidificante acidita acido
  addensante additivo affumicato agente aggiunto agricoltura agrume alcol alcool alginato alimentare
  allergene allevamento allevate alloro alto amaro ammonio anidride anidro antiagglomerante
  antiossidante arabica aroma aromatico aromatizzante aromatizzato ascorbato ascorbico aspartame
  atmosfera bacca barbabietola base basilico bianco bicarbonato biologico bufala caglio calcio
  candito canna capra cappero caramellato caramello carbonato carbonica carciofo carne carotene
  carragenina cavolo cellulosa cera certificato cicoria citrato citrico cloruro colorante
  concentrato condensato confettura confezionato conservante conservare contenere contenuto
  copertura coriandolo correttore coscia cotto crudo crusca curcuma decorticato derivato difosfato
  digliceride disidratato disodico dolce duro edulcorante emulsionante erba esaltatore essenziale
  essiccato estere estratto etilico eventuale extra extravergine farcitura fermentato fermento ferro
  fibra finito finocchio fiocco fiore foglia folico fondente fosfato fresco fuso fusione gallina
  gelificante germe glassa glicerina glicerolo glutammato gocce gomma grani granella grasso
  grattugiato grezzo gusto idrogenato impasto integrale intero inulina invertito iodato italia
  italiano lattato lattico lavora lievitante liofilizzato liquido macinato madre magnesio magro
  malico maltato maltitolo marino massa melanzana menta microbico minerale minimo mirtillo miscela
  misto modificato monogliceride monosodico mosto naturale nero niacina nitrato nitrito oleico
  origano origine parzialmente passata pastorizzato pectina pelato percentuale petto pezzetto pezzo
  polpa polvere potassio preparato preparazione prezzemolo prodotto proporzione proteina protettiva
  purea puro radice raffinato rapa regolatore reidratato ribes riboflavina ricco ridotto riferite
  ripieno rivestimento rosmarino rosso salato salsa salvia sapidita sciroppo scorza scremato secco
  seme sodio soffiato sole solubile sorbato sorbico sorbitolo stabilizzante stagionato succo
  sucralosio tenero tenore terra tiamina timo tipo tocoferolo tostato totale tritato utilizza
  utilizzato vaccino variabile vegetale verde vergine vitamina vivo xantano zafferano zenzero
  zucca zuccherato zucchina giallo`;

/** Their stems belong to other words: "pesca" is a peach, and "in grani" is "in grains". */
const UNSTEMMED_WORDS = new Set([
  'pesce',
  'pesci',
  'grano',
  'grana',
  'latte',
  'pasta',
  'sarde',
  'aglio',
]);
const INFLECTION_PATTERN = /h?[aeio]$/;

function stemItalianWord(word: string): string {
  return word.length <= 3 || UNSTEMMED_WORDS.has(word)
    ? word
    : word.replace(INFLECTION_PATTERN, '');
}

export const ITALIAN_VOCABULARY = createVocabulary({
  foods: { ...ALLERGENIC_FOODS, ...OTHER_FOODS },
  keywords: KEYWORDS,
  neutralWords: NEUTRAL_WORDS,
  glutenFreePhrase: 'senza glutine',
  stemWord: stemItalianWord,
  hasElision: true,
  hasCompoundWords: false,
});

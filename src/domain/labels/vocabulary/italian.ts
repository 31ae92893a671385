import type { FoodPhrases, KeywordPhrases } from './createEntries';
import { createVocabulary } from './createVocabulary';

const ALLERGENIC_FOODS: FoodPhrases = {
  milk: `latte, lattosio, latticino, latticello, lattiero, siero, lattosiero, sieroproteine,
    lattoproteine, lattoalbumina, caseina, caseinato, cagliata`,
  butter: 'burro',
  cream: 'panna, crema di latte',
  iceCream: 'gelato',
  yogurt: 'yogurt',
  cheese: `formaggio, formaggi, grana, cacio, caciocavallo, caciotta, fontina, scamorza, provola,
    stracchino, taleggio, asiago, burrata, fiordilatte`,
  whiteSauce: 'besciamella',
  egg: 'uovo, tuorlo, albume, albumina, ovoalbumina, ovoprodotto, lisozima',
  meringue: 'meringa',
  mayonnaise: 'maionese',
  peanut: "arachide, nocciolina, burro di|d' arachidi",
  treeNuts: 'frutta a|con|in|da guscio, frutta secca a|con|in guscio, a guscio',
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
  bran: 'crusca, cruschello',
  sourdoughStarter: 'lievito|pasta madre',
  bread: 'pane, crostino, grissino',
  waferPaper: 'ostia',
  breadcrumbs: 'pangrattato, panatura, impanatura, impanato',
  pasta: 'pasta',
  pastry: 'frolla, sfoglia',
  chouxPastry: 'bignè',
  biscuits: 'biscotto, wafer, cialda, frollino',
  cake: 'savoiardo, pan di Spagna, torta',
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
    cernia, anguilla, triglia, pangasio, muggine, rombo, rana pescatrice`,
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
  molluscs: 'mollusco, vongola, polpo, polpi, seppia, moscardino, lumaca',
  mussel: 'cozza, mitilo',
  oyster: 'ostrica',
  scallop: 'capasanta, capesante',
  squid: 'calamaro, totano',
  lecithin: 'lecitina',
  starch: 'amido, fecola',
  chocolate: 'cioccolato',
  margarine: 'margarina, crema',
  stock: 'brodo',
  sausage: 'salsiccia, salame, würstel',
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
  tigerNut: 'mandorla di terra',
  kolaNut: 'noce di cola',
  waterChestnut: "castagna d'acqua",
  coffee: 'caffè',
  tea: 'tè',
  rice: 'riso, latte|malto|torta di riso',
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
  pear: 'pera, pere',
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
  vitamins: 'vitamina',
};

const KEYWORDS: KeywordPhrases = {
  and: 'e, ed',
  or: 'o, né, e/o',
  delimiter: 'con, per, contenente, cui, incluso, compreso, che contiene|contengono',
  negation: 'senza',
  denial: 'non',
  product: 'salsa, ripieno, farcitura, condimento, impasto, glassa',
  sourceConnector: "di, d'",
  warningPrefix: `può|possono|potrebbe|potrebbero contenere, tracce di, contaminazione,
    possibile|eventuale presenza, può|potrebbe anche|inoltre contenere, contiene in tracce,
    lavora|lavorano|utilizza anche, non è esclusa`,
  warningContext: `traccia, tracce, stabilimento, impianto, officina, laboratorio,
    su|stessa|una linea, può presentare, ambiente|locale|sito dove, ambiente|locale|sito in cui,
    un sito`,
  disclaimer: `non adatto|garantito, non si esclude|garantisce, non si può escludere|garantire,
    non possiamo escludere|garantire, non è senza, sconsigliato`,
  condition: 'allergico, allergia, intollerante',
  claimPrefix: 'non contiene, privo di',
  statementEnd: 'ingrediente',
  declaration: 'contiene, contengono',
  nutritionHeading: 'valori nutrizionali, energia',
  neutral: 'pasta filata|dura|molle, in pasta',
  warningSuffix: 'può|possono|potrebbe|potrebbero essere presente, in tracce',
};

const NEUTRAL_WORDS = `
  a acesulfame acetico acidificante acidita acido acquavite ad addensante additivo affumicato
  affumicatura agente aggiunto agli agnello agricoltura agrodolce agrume ai al alcol alcolico
  alcool alginato alimentare all alla allergene allevamento allevate alloro alto altro amaranto
  amaro ammonio anatra anche aneto anguria anice anidride anidro animale annatto antiagglomerante
  antiossidante antociani aperto apertura arabica aroma aromatico aromatizzante aromatizzato
  arrostito asciutto ascorbato ascorbico asparago aspartame atlantico atmosfera bacca bambu
  barbabietola base basilico benzoato bergamotto bianco bicarbonato bietola biologico biondo
  biossido biotina bosco broccolo bruno buccia bufala caffeina caglio calcio camomilla canapa
  candito canna cappero capra caramellato caramellizzato caramello carbonato carbonica carciofo
  cardamomo carnauba carne carotene carragenina cartamo categoria cavolfiore cavolo cedro cellulosa
  cera ceroso certificato cetriolino cetriolo che chiaro chiodo cicoria cipollina citrato citrico
  clorofilla cloruro coagulante cocciniglia colorante colore coltivato come comune concentrato
  condensato condito confettura confezionato confezione coniglio conservante conservare consumare
  consumarsi contenere contenuto copertura corallo coriandolo correttore corrispondente coscia
  cotenna cotone cotto cremoso croccante crudo cubetto cucina cumino curcuma curcumina da dal dalla
  decorticato degli dei del della denocciolato derivato difosfato digliceride direttamente
  disidratato disodico dolce dopo doppio dorato duro edulcorante emulsionante entro equivalente
  erba eritritolo esaltatore espresso essenziale essiccato estere estratto estruso etilico europa
  eventuale extra extravergine fabbricato fermentato fermento ferro ferroso fetta fibra fico
  filetto fine finemente finito finocchio fiocco fiore foglia folico fondente forno fortemente
  fosfato francia freddo fresco frigorifero fritto fusione fuso gallina garofano gelificante
  gellano germania germe germoglio giallo ginepro giorno gli glicerina glicerolo glicoside
  gluconato glutammato gocce gomma gommalacca grande granella grani granulato grassetto grasso
  grattugiato grezzo grigliato grosso gruppo guanilato gusto i idrogenato idrolizzato idrossido
  idrossipropilmetilcellulosa il in infusione infuso inosinato integrale intero inulina invertito
  iodato istantaneo italia italiano la lamella lattato lattico lattuga lavora le leggero legume
  lievitante liofilizzato liquido liquirizia liquore lo lungo luogo luppolo macinato madre
  maggiorana magnesio magro malico maltato mandarino manioca marino marrone massa meccanico
  mediante melagrana melanzana melograno melone menta mezzo microbico minerale minimo mirtillo
  miscela misto modificato monogliceride monosodico mora morbido mosto naturale nel nella nero
  netto niacina nitrato nitrito oleico oligofruttosio origano origine ossido ottenuto pacifico
  pantotenico papaya parboiled pari parma parte parzialmente passa passata pasticcera pastorizzato
  pecora pectina pelato percentuale perlato peso petto pezzettino pezzetto pezzo piccante piccolo
  polidestrosio polifosfato poliglicerolo poliricinoleato polpa polvere pompelmo potassio prataiolo
  precotto preferibilmente prefritto preparato preparazione pressato prezzemolo procedimento
  prodotto proporzione proteina protettiva proveniente prugna psillio purea puro qualita questo
  radicchio radice raffinato rapa regolatore reidratate reidratato ribes riboflavina ricco
  ricostituito ridotto riferite rivestimento rosa rosmarino rosso rucola rum saccarina salamoia
  salato salvia sambuco sapidita sapore scaglia scalogno sciroppo scorza scottato scremato scuro
  secco selezionato selvatico seme semiconcentrato semigreggio setacciato sgocciolato sgrassato
  sgusciato si silicio sodio soffiato sole solfato solubile sono sorbato sorbico sott sotto spagna
  spalla spalmabile speciale speziato spezzato spirulina spremitura stabilizzante stagionato
  stellato steviolico su succo sucralosio sul sulla sultanina suolo superiore surgelato svizzera
  tagliato tartarico tartrato taurina tavola tenero tenore terra tiamina timo tipo tocoferolo
  tostato totale tra tradizionale trattamento tricalcico triplo tritato tutto umettante un una
  unicamente utilizza utilizzato vaccino vapore variabile variegatura vegetale verde vergine verza
  vivo xantano xilitolo zafferano zenzero zucca zuccherato zucchina`;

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
  'polpo',
  'polpi',
  'pera',
  'pere',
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
  cues: {
    continuation: `a, da, del, con, in, per, altra, può, che, anche, utilizza,
      potrebbe, possono`,
    negativeAnswer: 'no',
    positiveAnswer: 'sì',
    modal: 'può',
    allergens: 'allergene',
    nonFood: 'lisca, spina, osso, guscio, gusci, frammento, alcol, caffeina, fenilalanina',
    trace: 'traccia, tracce',
    retraction: 'tracce, garantire, garantisce',
    sharedUse: 'anche, stessa, utilizza, lavora',
    derivative: 'derivato, proteina, del, della',
    flavour: 'aroma, gusto',
  },
  sentenceOpenings: `il|questo prodotto può, prodotto|confezionato|lavorato|realizzato in un|uno stabilimento,
    attenzione:, allergeni:`,
  accentedLetters: 'àèìòù',
  heading: 'ingredienti',
  markerWords: `lattosio uovo uova arachidi noci mandorle nocciole frumento soia pesce senape sedano
    contenere`,
  neutralWords: NEUTRAL_WORDS,
  glutenFreeClaim: { phrase: 'senza glutine', type: 'postfixQualifier' },
  stemWord: stemItalianWord,
  hasElision: true,
});

import type { FoodPhrases, KeywordPhrases } from './createEntries';
import { createVocabulary } from './createVocabulary';

// A compound is split into its parts, so the phrase "Kokos Milch" also matches "Kokosmilch".

const ALLERGENIC_FOODS: FoodPhrases = {
  milk: `Milch, Molke, Kasein, Casein, Kaseinat, Caseinat, Milch|Molke Eiweiß`,
  lactose: 'Laktose, Lactose, Milchzucker',
  butter: 'Butter',
  cream: 'Sahne, Rahm, Schmand, Obers, Crème fraîche',
  iceCream: 'Eiscreme, Speiseeis',
  yogurt: 'Joghurt, Jogurt',
  cheese: `Käse, Frischkäse, Hartkäse, Weichkäse, Schmelzkäse, Quark, Topfen, Emmentaler, Edamer,
    Tilsiter`,
  egg: `Ei, Eier, Vollei, Hühnerei, Frischei, Eigelb, Eiklar, Eipulver, Dotter, Eiweiß,
    Hühnereiweiß, Hühnereigelb, Albumin, Lysozym`,
  meringue: 'Baiser, Eischnee',
  mayonnaise: 'Mayonnaise, Remoulade',
  peanut: 'Erdnuss, Erdnuss Butter',
  treeNuts: 'Schalenfrucht, Schalenobst, Hartschalenobst, Schale Frucht|Obst',
  nuts: 'Nuss',
  almond: 'Mandel, Mandel Milch',
  hazelnut: 'Haselnuss, Nougat, Nugat',
  walnut: 'Walnuss, Baumnuss',
  cashew: 'Cashew, Cashewnuss, Kaschunuss',
  pecan: 'Pekannuss, Pecannuss, Pekan',
  pistachio: 'Pistazie',
  brazilNut: 'Paranuss',
  macadamia: 'Macadamianuss, Queenslandnuss',
  pineNut: 'Pinie, Zedernuss',
  chestnut: 'Kastanie, Marone',
  praline: 'Krokant',
  marzipan: 'Marzipan',
  gluten: 'Gluten, Kleber, Gluten haltig Getreide',
  wheat: 'Weizen, Emmer, Einkorn, Weizen Eiweiß|Malz',
  spelt: 'Dinkel, Grünkern',
  barley: 'Gerste, Malz, Graupe',
  rye: 'Roggen',
  oats: 'Hafer, Hafer Milch',
  flour: 'Mehl',
  semolina: 'Grieß',
  bran: 'Kleie',
  sourdoughStarter: 'Sauerteig',
  bread: 'Brot, Brötchen, Semmel, Zwieback, Toast, Baguette, Brezel, Fladen',
  breadcrumbs: 'Paniermehl, Panade, Brösel, paniert',
  pasta: 'Nudel, Teigware',
  eggNoodles: 'Spätzle',
  pastry: 'Blätterteig, Mürbeteig',
  biscuits: 'Keks, Waffel, Gebäck, Biskuit, Oblate, Plätzchen, Lebkuchen, Spekulatius',
  cake: 'Kuchen, Torte, Windbeutel',
  pizzaDough: 'Pizza',
  granola: 'Müsli',
  beer: 'Bier',
  soy: 'Soja, Sojaeiweiß, Soja Milch|Eiweiß|Bohne|Joghurt',
  sesame: 'Sesam',
  mustard: 'Senf',
  celery: 'Sellerie',
  lupin: 'Lupine, Lupine Eiweiß',
  sulphites: 'Sulfit, Disulfit, Bisulfit, Metabisulfit, Schwefeldioxid, geschwefelt',
  sulphiteCaramel: 'Ammonsulfit, Ammoniumsulfit',
  fish: `Fisch, Seelachs, Scholle, Barsch, Zander, Karpfen, Heilbutt, Seezunge, Pangasius, Aal,
    Sprotte, Kaviar`,
  cod: 'Kabeljau, Dorsch',
  haddock: 'Schellfisch',
  hake: 'Seehecht',
  salmon: 'Lachs',
  tuna: 'Thunfisch',
  trout: 'Forelle',
  anchovy: 'Sardelle, Anchovis',
  sardine: 'Sardine',
  mackerel: 'Makrele',
  herring: 'Hering, Matjes',
  shellfish: 'Meeresfrucht, Schalentier',
  crustaceans: 'Krebs, Krebstier, Krustentier, Scampi',
  prawn: 'Garnele, Shrimp',
  crab: 'Krabbe',
  lobster: 'Hummer, Languste',
  molluscs: 'Weichtier, Muschel, Schnecke, Tintenfisch, Oktopus, Krake',
  mussel: 'Miesmuschel',
  oyster: 'Auster',
  scallop: 'Jakobsmuschel',
  squid: 'Kalmar',
  lecithin: 'Lecithin, Lezithin',
  starch: 'Stärke',
  vegetableProtein: 'Pflanze|pflanzlich Eiweiß',
  chocolate: 'Schokolade, Schoko, Kuvertüre',
  margarine: 'Margarine, Creme',
  stock: 'Brühe, Bouillon',
  sausage: 'Wurst, Salami, Leberkäse, Fleischkäse',
  meatballs: 'Frikadelle, Bulette',
  wine: 'Wein',
  wineVinegar: 'Weinessig, Balsamico',
  spice: 'Gewürz',
  vegetable: 'Gemüse',
  grain: 'Getreide, Cerealie',
};

const OTHER_FOODS: FoodPhrases = {
  water: 'Wasser',
  salt: 'Salz',
  sugar: 'Zucker, Saccharose, Melasse',
  glucose: 'Glukose, Glucose, Dextrose, Fruktose, Fructose, Maltodextrin, Traubenzucker',
  honey: 'Honig',
  oil: 'Öl',
  palmOil: 'Palm',
  vinegar: 'Essig, Branntweinessig, Weingeistessig',
  yeast: 'Hefe, Bierhefe',
  citricAcid: 'Milchsäure, Weinsäure, Zitronensäure, Citronensäure, Äpfelsäure',
  creamOfTartar: 'Weinstein',
  cultures: 'Joghurt|Käse Kultur, Käsereikultur',
  cocoa: 'Kakao, Kakaobutter, Kakao Butter|Bohne',
  shea: 'Shea, Sheabutter, Sheanuss',
  coconut: 'Kokos, Kokosnuss, Kokosmilch, Kokos|Kokosnuss Milch|Creme',
  nutmeg: 'Muskat, Muskatnuss',
  tigerNut: 'Erdmandel, Tigernuss',
  kolaNut: 'Kolanuss, Colanuss',
  coffee: 'Kaffee, Kaffee Bohne',
  tea: 'Tee',
  rice: 'Reis, Reis Milch|Eiweiß|Nudel|Waffel',
  corn: 'Mais, Mais Eiweiß|Waffel',
  buckwheat: 'Buchweizen',
  millet: 'Hirse',
  cassava: 'Tapioka, Maniok',
  sunflower: 'Sonnenblume, Sonnenblume Eiweiß',
  rapeseed: 'Raps, Raps Eiweiß',
  flaxseed: 'Lein',
  poppySeed: 'Mohn',
  olive: 'Olive',
  pea: 'Erbse, Erbse Eiweiß',
  chickpea: 'Kichererbse',
  lentil: 'Linse',
  bean: 'Bohne, Butterbohne, Bohne Eiweiß',
  carob: 'Johannisbrot',
  potato: 'Kartoffel, Kartoffel Eiweiß',
  tomato: 'Tomate, Eiertomate',
  onion: 'Zwiebel',
  garlic: 'Knoblauch',
  carrot: 'Karotte, Möhre',
  leek: 'Lauch, Porree',
  spinach: 'Spinat',
  pumpkin: 'Kürbis, Butternusskürbis, Butternut',
  mushroom: 'Pilz, Champignon, Austernpilz, Austernseitling, Butterpilz',
  waterChestnut: 'Wasserkastanie',
  chilli: 'Chili',
  blackPepper: 'Pfeffer',
  vanilla: 'Vanille, Vanillin',
  cinnamon: 'Zimt',
  apple: 'Apfel',
  pear: 'Birne',
  banana: 'Banane',
  strawberry: 'Erdbeer',
  raspberry: 'Himbeer',
  peach: 'Pfirsich',
  apricot: 'Aprikose',
  cherry: 'Kirsch',
  grape: 'Traube, Weintraube, Weinbeere, Rosine, Sultanine',
  orange: 'Orange',
  lemon: 'Zitrone',
  pineapple: 'Ananas',
  date: 'Dattel',
  pork: 'Schwein, Schinken, Speck, Lachsschinken',
  beef: 'Rind, Kalb',
  chicken: 'Huhn, Hähnchen',
  turkey: 'Pute, Truthahn',
  gelatine: 'Gelatine',
  vitamins: 'Vitamin',
};

const KEYWORDS: KeywordPhrases = {
  and: 'und, sowie, u.',
  or: 'oder, und/oder, bzw.',
  delimiter: 'mit, für, einschließlich, davon, einschl., inkl.',
  negation: 'ohne',
  denial: 'nicht',
  product: 'Sauce, Soße, Füllung, Teig, Glasur, Würze, Eis',
  warningSuffix: `kann|können enthalten sein, kann|können in Spuren enthalten sein,
    kann|können vorhanden sein, Allergiker nicht geeignet, Allergiker ungeeignet`,
  freeSuffix: 'frei',
  sourceConnector: 'aus',
  warningPrefix: `kann enthalten, kann|können Spuren enthalten, Spuren v., Spuren von,
    Spurenhinweis, enthält möglicherweise|eventuell, Kreuzkontamination, Kreuzkontakt,
    verarbeiten|verarbeitet auch, Produktion werden|wird auch`,
  warningContext: 'kann, können, könnte, Spur, Spuren, Betrieb, Anlage, derselben|gleichen Linie',
  disclaimer: 'nicht geeignet|garantiert|für',
  condition: 'Allergiker, Allergie',
  claimPrefix: 'frei von, enthält kein',
  statementEnd: 'Zutat, enthalten',
  declaration: 'enthält',
  nutritionHeading: 'Nährwert, Brennwert, Energie',
  neutral: 'ggf., evtl., übermäßigem Verzehr abführend wirken, Rückseite, Deckel',
};

const NEUTRAL_WORDS = `
  abtropf acesulfam acetat acker akazie alge alginat alkohol allergen aloe alpen als am
  amaranth ammoniak ammonium an anbau ander anis annatto anteil anthocyan antioxidans antioxidation
  arabicum aroma aromatisch aromatisiert aromen aronia art ascorbat ascorbin aspartam atmosphare
  aubergine auch auf aufguss austausch auszug back bakterie ballast bambus basilikum basis basmati
  baumwoll bedingt beere behandelt behandlung bei benzoat bestandteil bete biene biologisch biotin
  bis bitter blanchiert blatt blau blume blute bockshornklee boden bourbon brand branntwein braun
  brei brokkoli brombeer brust burger buchenholz ca calcium carbonat carboxy carnauba carotin
  carrageen cayenne cellulose chips chlorid chlorophyll citrat citrus couleur cranberry curcuma
  cyclamat cystein d daraus darm das dem den der deutschland di dick die diglycerid dill dinatrium
  dioxid diphosphat direkt distel doppelt dragiert drei dreifach drink dunkel dunkle e echt edel
  ein einfach eingedickt eingelegt eingeweicht eisberg eisen emulgator endivie ente entfettet
  enthaltend entkernt entolt entrahmt entspricht entsteint enzym erei erhitzt erste erythrit
  erzeugnis ester estragon ethyl extra extrahiert extrakt extrudat extrudiert farb farbend faser
  feige fein fenchel fermentiert fest festigung fett fettarm feuchthalte filet fleisch flocke floh
  flussig fol fond frankreich freiland frisch frittiert frucht fruhling full gans ganz gebacken
  gebraten geeignet geflugel gefriergetrocknet gegart gegrillt gehackt gehalt gehartet gekocht
  gekuhlt gelb gelier gellan gemahlen gemalzt geolt gepokelt gepresst gepufft gerauchert gereift
  gerieben gerostet gesalzen gesamt geschalt geschmack geschnitten geschrotet gesusst getrank
  getrocknet gewicht gewonnen gewurfelt gewurzt gezuckert gluconat glutamat glycerin granatapfel
  granulat grapefruit gras gross grun guanylat guave gummi gurke hagebutte halb haltbar haltig
  haltung hanf hart haut heidelbeer hell hergestellt herkunft herstellung hibiskus hitze holunder
  holz homogenisiert hopfen hydrogen hydrolysat hydrolysiert hydroxid hydroxypropyl i im in ingwer
  inosinat insgesamt instant inulin invert iodat iodid iso isolat ist italien je jod jodat jodid
  jodiert johannisbeer kalium kalt kalzium kamille kandiert kaper karamell karamellisiert kardamom
  karmin keim kein kerbel kern keule klar klasse klein knusper koch koffein kohl kohlrabi kondens
  kondensiert konservierung kontrolliert konzentrat konzentriert koriander korinthe korn kraut
  kresse kreuz kuh kuhl kulor kultur kummel kunstlich kupfer kurkuma lab lactat lagern lake laktat
  lamm land landwirtschaft lang lauge lebensmittel leber leicht liebstockel limette lorbeer loslich
  mager magnesium majoran maltit mandarine mantel maracuja marille mariniert mark masse meer
  mehlbehandlungsmittel mehr melisse melone menge methyl mikrobiell mild mind mindestens mineral
  minz minze mischung mittel mittelalt modifiziert molkerei monoglycerid most mungo mus nach nativ
  natrium natur naturlich nein nelke niacin niacinamid nitrat nitrit obst offnen okologisch oligo
  oregano osterreich oxid packung pantothen papaya parboiled passiert passion paste pasteurisiert
  pastinake pektin peperoni petersilie pflanze pflanzlich pflaume phosphat piment pokel poly
  polyglycerin polyricinoleat poulet preiselbeer pro produkt produktion protein pulpe pulver puree
  qualitat quell quitte radieschen raffiniert raspel rauch regulator rehydriert reib reif rein
  rekonstituiert rettich rhabarber riboflavin riegel ring roh rohr rosa rose rosmarin rost rot rube
  rucola saat saccharin saflor safran saft salat salbei samen sanddorn sauer sauerung saure schaf
  schale schalotte scharf scheibe schellack schimmel schlag schmalz schmelz schnitt schote schrot
  schutz schwarz schweiz siehe silicium sind sirup sorbat sorbin sorbit sorte spanien spargel
  speise spezial spirulina spitze sprosse stabilisator stachelbeer stark starter staude stein stern
  steviolglycoside stoff streifen streu stuck stuckchen stufe sulfat suss sussung tafel tag tartrat
  taurin teil teilweise thiamin thymian tiefgefroren titan tocopherol topping trenn trieb trink
  trocken u uberzogen uberzug ultrahocherhitzt ungehartet ungeschalt ungeschwefelt ungesusst
  unjodiert unraffiniert unter vegan vera veranderlich verarbeitet verbrauchen verdickung verpackt
  verstarker verwendet viertel voll vom von vorgekocht wacholder wachs wald warme weich weinbrand
  weiss weiter werden wild wird wirsing wurde wurfel wurz wurzel wurzig wurzung xanthan xylit z
  zart zerkleinert zertifiziert zichorie ziege zink zitrus zu zubereitung zucchini zugesetzt zum
  zur zusatz zweifach aufweisen ausgeschlossen beinhalten eingesetzt haben herstellt verarbeiten
  vorkommen`;

const TRANSCRIBED_UMLAUT_PATTERN = /([aou])e/g;

export const GERMAN_VOCABULARY = createVocabulary({
  foods: { ...ALLERGENIC_FOODS, ...OTHER_FOODS },
  keywords: KEYWORDS,
  cues: {
    continuation: `von, mit, für, auch, ander, der, die, das, dem, in, kann, können, könnte,
      könnten`,
    verbFinalStart: `kann, können, könnte, könnten, Betrieb, Anlage, derselben|gleichen Linie,
      Produktion werden|wird auch`,
    finalVerb: `enthalten, beinhalten, aufweisen, vorkommen, sein, haben, wirken, verarbeitet,
      verarbeiten, verwendet, hergestellt, herstellt, verpackt, eingesetzt, ausgeschlossen`,
    negativeAnswer: 'nein',
    positiveAnswer: 'ja',
    modal: 'kann',
    allergens: 'Allergen, Allergiker nicht geeignet, Allergiker ungeeignet',
    nonFood: 'Gräten, Kern, Stein, Schale, Knochen, Alkohol, Koffein, Phenylalaninquelle',
    trace: 'Spur, Spuren',
    retraction: 'Spuren, garantiert',
    sharedUse: 'auch, derselben, gleichen',
    derivative: 'Bestandteil, Erzeugnis, Produkt',
    flavour: 'Aroma, Geschmack',
    nutrient: 'Eiweiß',
  },
  sentenceOpenings: `das|dieses Produkt kann, es kann, hergestellt|verpackt|produziert in|auf einem|einer Betrieb,
    in unserem Betrieb, Allergiehinweis:, Allergenhinweis:, Allergene:, Hinweis:`,
  accentedLetters: 'üäöß',
  heading: 'Zutaten',
  markerWords: `Milch Vollmilchpulver Magermilchpulver Sahne Eier Vollei Erdnüsse Nüsse Mandeln
    Haselnüsse Weizen Weizenmehl Gerste Sesam Fisch Senf Sellerie Käse enthalten kann Spuren`,
  pluralPattern: /(?:eln|sse)$/i,
  neutralWords: NEUTRAL_WORDS,
  glutenFreeClaim: { phrase: 'Gluten frei', type: 'qualifier' },
  stemWord: word => word.replace(TRANSCRIBED_UMLAUT_PATTERN, '$1'),
  hasElision: false,
  compoundRules: { shortParts: ['ol', 'ei'], partEndings: ['n', 'e', 's', 'en', 'er', 'es', 'em'] },
});

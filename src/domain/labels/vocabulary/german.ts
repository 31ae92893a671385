import type { FoodPhrases, KeywordPhrases } from './createEntries';
import { createVocabulary } from './createVocabulary';

// A compound is split into its parts, so the phrase "Kokos Milch" also matches "Kokosmilch".

const ALLERGENIC_FOODS: FoodPhrases = {
  milk: `Milch, Molke, Laktose, Lactose, Kasein, Casein, Kaseinat, Caseinat, Milch|Molke Eiweiß`,
  butter: 'Butter',
  cream: 'Sahne, Rahm, Schmand, Obers, Crème fraîche',
  yogurt: 'Joghurt, Jogurt',
  cheese: 'Käse, Quark, Topfen, Emmentaler, Edamer, Tilsiter',
  egg: `Ei, Eier, Vollei, Hühnerei, Frischei, Eigelb, Eiklar, Eipulver, Dotter, Eiweiß,
    Hühnereiweiß, Hühnereigelb, Albumin, Lysozym`,
  mayonnaise: 'Mayonnaise, Remoulade',
  peanut: 'Erdnuss, Erdnuss Butter',
  treeNuts: 'Schalenfrucht, Schalenobst, Hartschalenobst',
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
  gluten: 'Gluten, Gluten haltig Getreide',
  wheat: 'Weizen, Emmer, Einkorn, Weizen Eiweiß|Malz',
  spelt: 'Dinkel, Grünkern',
  barley: 'Gerste, Malz, Graupe',
  rye: 'Roggen',
  oats: 'Hafer, Hafer Milch',
  flour: 'Mehl',
  semolina: 'Grieß',
  bread: 'Brot, Brötchen, Semmel, Zwieback',
  breadcrumbs: 'Paniermehl, Panade, Brösel, paniert',
  pasta: 'Nudel, Teigware',
  eggNoodles: 'Spätzle',
  pastry: 'Blätterteig, Mürbeteig',
  biscuits: 'Keks, Waffel, Gebäck, Biskuit',
  beer: 'Bier',
  soy: 'Soja, Soja Milch|Eiweiß|Bohne|Joghurt',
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
  bean: 'Bohne, Bohne Eiweiß',
  carob: 'Johannisbrot',
  potato: 'Kartoffel, Kartoffel Eiweiß',
  tomato: 'Tomate',
  onion: 'Zwiebel',
  garlic: 'Knoblauch',
  carrot: 'Karotte, Möhre',
  leek: 'Lauch, Porree',
  spinach: 'Spinat',
  pumpkin: 'Kürbis, Butternusskürbis, Butternut',
  mushroom: 'Pilz, Champignon, Austernpilz, Austernseitling',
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
};

const KEYWORDS: KeywordPhrases = {
  and: 'und, sowie',
  or: 'oder, und/oder',
  delimiter: 'mit, für, einschließlich, davon',
  negation: 'ohne',
  freeSuffix: 'frei',
  warningPrefix: 'kann, können, könnte, kann enthalten, Spur, Betrieb, Anlage',
  disclaimer: 'nicht geeignet',
  claimPrefix: 'frei von, enthält kein',
  statementEnd: 'Zutat',
  declaration: 'enthält',
  nutritionHeading: 'Nährwert, Brennwert, Energie',
};

const NEUTRAL_WORDS = `
  aus von vom der die das dem den ein kein in im an am auf bei zu zum zur als auch nicht nach unter
  je pro ist sind wird werden ander weiter daraus u z ca mind mindestens enthalten geeignet acesulfam
  acetat acker alkohol allergen allergiker alginat alpen ammonium anbau anteil antioxidation
  antioxidans arabicum aroma aromen aromatisiert art ascorbat ascorbin aspartam atmosphare aufguss
  auszug austausch back bakterie ballast bambus basilikum beere bete bestandteil biologisch bitter
  blatt blau blute boden bourbon brand branntwein braun brokkoli buchenholz calcium carbonat carnauba
  carotin carrageen cellulose chlorid citrat citrus cranberry curcuma darm diglycerid dill dick
  diphosphat dinatrium dioxid dunkel echt edel eingelegt eis eisen emulgator entolt entrahmt enzym
  erzeugnis extra extrakt farb farbend faser fein feige fenchel fermentiert fest festigung fett
  fettarm feuchthalte filet fleisch flocke floh flussig fol freiland frisch frucht fullung ganz
  gefriergetrocknet gegart gehackt gehalt gehartet gekocht gelb gelier gellan gemahlen gemalzt
  gepufft gerauchert gerieben gerostet gesalzen gesamt geschalt geschmack getrocknet gewonnen
  gewurzt gezuckert glasur glutamat glycerin granatapfel grun gummi gurke halb haltig haltung hanf
  hart heidelbeer hell hergestellt holunder hydrogen hydrolysat hydrolysiert ingwer inulin invert
  isolat jod jodat jodid jodiert johannisbeer kalium kalzium kandiert karamell karamellisiert
  kardamom keim kern klar kleber kleie knusper koch koffein kohl kondens kondensiert konservierung
  kontrolliert konzentrat konzentriert koriander korn kraut kuh kultur kummel kurkuma lab land
  landwirtschaft lang lebensmittel leber liebstockel limette lorbeer loslich mager magnesium majoran
  mariniert mark masse meer mikrobiell mineral minze mischung mittel modifiziert monoglycerid mus
  nativ natrium natur naturlich nelke niacin nitrat nitrit obst okologisch oregano paste
  pasteurisiert pektin petersilie pflanze pflanzlich pflaume phosphat piment pokel poly produkt
  protein pulver puree quell raffiniert raspel rauch regulator reif rein riboflavin roh rohr rosmarin
  rost rot rube saat saft salat samen sauce sauer sauerung saure schaf schale schlag schmelz schnitt
  schote schrot schutz schwarz sirup sorbat sorbin sorbit sosse speise stabilisator stark starter
  stoff stuck stuckchen suss sussung teig teil teilweise thiamin thymian tocopherol trenn trieb
  trink trocken uberzug ungehartet veranderlich verarbeitet verdickung verpackt verstarker vitamin
  voll wachs weich weiss wild wurze wurzel wurz xanthan zart zertifiziert ziege zitrus zubereitung
  zucchini zusatz gewicht behandlung mehlbehandlungsmittel`;

const TRANSCRIBED_UMLAUT_PATTERN = /([aou])e/g;

export const GERMAN_VOCABULARY = createVocabulary({
  foods: { ...ALLERGENIC_FOODS, ...OTHER_FOODS },
  keywords: KEYWORDS,
  neutralWords: NEUTRAL_WORDS,
  glutenFreePhrase: 'ohne Gluten',
  stemWord: word => word.replace(TRANSCRIBED_UMLAUT_PATTERN, '$1'),
  hasElision: false,
  hasCompoundWords: true,
});

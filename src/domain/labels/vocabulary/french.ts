import type { FoodPhrases, KeywordPhrases } from './createEntries';
import { createVocabulary } from './createVocabulary';

const ALLERGENIC_FOODS: FoodPhrases = {
  milk: `lait, laitier, laitière, laitage, lacté, lactée, lactose, lactosérum, lactoprotéine,
    lactalbumine, lactoglobuline, lactoferrine, caséine, caséinate, babeurre, caillé, butyrique`,
  butter: 'beurre',
  cream: 'crème, chantilly',
  iceCream: 'crème glacée',
  yogurt: 'yaourt, yogourt, yoghourt',
  cheese: `fromage, fromager, fromagère, comté, reblochon, tomme, cantal, beaufort, munster,
    maroilles, morbier, fourme, mimolette, chèvre, emmenthal, bleu d'Auvergne, coulommiers`,
  whiteSauce: 'béchamel',
  custard: 'crème anglaise|pâtissière',
  // Text recognition reads the ligature of "œuf" as "ce" or "e", or drops it.
  egg: `oeuf, ceuf, euf, uf, ufs, jaune|blanc d'oeuf|d'euf, ovoproduit, albumine, ovalbumine,
    lysozyme`,
  mayonnaise: 'mayonnaise',
  meringue: 'meringue',
  peanut: 'arachide, cacahuète, cacahouète, beurre de|d arachide|cacahuète|cacahouète',
  treeNuts: 'fruit à coque|écale, fruit sec à coque, fruit coque, à coque',
  // "Noix" is the walnut in France and any nut in Canada. "Fruits secs" covers nuts.
  nuts: 'autres noix, oléagineux',
  walnutOrOtherNut: 'noix',
  trailMix: 'fruits secs',
  almond: "amande, lait|beurre d'amande",
  hazelnut: 'noisette, lait de noisette',
  walnut: 'noix de Grenoble, cerneau de noix',
  cashew: "cajou, noix de cajou, noix d'acajou, anacarde",
  pecan: 'pécan, pacane, noix de pécan',
  pistachio: 'pistache',
  brazilNut: "noix du Brésil, noix d'Amazonie",
  macadamia: 'noix de macadamia, noix du Queensland',
  pineNut: 'pignon, pignon de pin, noix de pin',
  chestnut: 'châtaigne, marron, crème de marron',
  praline: 'praliné, pralin, nougatine',
  nougat: 'nougat',
  marzipan: 'massepain',
  gluten: 'gluten, céréales contenant du gluten',
  wheat: 'blé, froment, boulgour, boulghour',
  spelt: 'épeautre, engrain',
  barley: 'orge, malt',
  rye: 'seigle',
  oats: "avoine, lait|crème d'avoine",
  flour: 'farine',
  semolina: 'semoule',
  bran: 'son',
  sourdoughStarter: 'levain',
  bread: 'pain, biscotte, croûton, gressin, toast',
  waferPaper: 'pain|feuille|papier azyme',
  breadcrumbs: 'chapelure, panure, pané, panée',
  pasta: 'pâtes, nouille, pâte alimentaire, vermicelle',
  pastry: 'pâte feuilletée|brisée|sablée',
  biscuits: 'biscuit, gaufrette, spéculoos, sablé, crêpe, gaufre',
  cake: 'gâteau, génoise, brioche, madeleine',
  beer: 'bière',
  soy: 'soja, soya, lait|crème|yaourt de soja|soya',
  sesame: 'sésame, crème de sésame',
  mustard: 'moutarde',
  celery: 'céleri',
  lupin: 'lupin',
  sulphites: `sulfite, disulfite, bisulfite, métabisulfite, hydrogénosulfite, sulfureux,
    dioxyde de soufre|souffre`,
  sulphiteCaramel: 'caramel au|de sulfite',
  fish: `poisson, oeufs de poisson|lump, colin, lieu noir|jaune, merlan, limande, plie, raie, lotte,
    dorade, daurade, espadon, flétan, rouget, brochet, anguille, bar, sébaste, rascasse, bonite`,
  cod: 'cabillaud, morue, oeufs de cabillaud|morue',
  haddock: 'églefin, aiglefin',
  hake: 'merlu',
  salmon: 'saumon, oeufs de saumon',
  tuna: 'thon, listao',
  trout: 'truite, oeufs de truite',
  anchovy: 'anchois',
  sardine: 'sardine',
  mackerel: 'maquereau',
  herring: 'hareng',
  shellfish: 'fruit de mer',
  crustaceans: 'crustacé, écrevisse, langoustine',
  prawn: 'crevette, gambas',
  crab: 'crabe, tourteau',
  lobster: 'homard, langouste',
  molluscs: 'mollusque, coquillage, escargot, bulot, bigorneau, palourde, seiche, poulpe, ormeau',
  mussel: 'moule',
  oyster: 'huître',
  scallop: 'pétoncle, Saint|St Jacques, noix de Saint|St Jacques, noix de pétoncle',
  squid: 'calamar, calmar, encornet',
  lecithin: 'lécithine',
  starch: 'amidon, fécule',
  chocolate: 'chocolat',
  margarine: 'margarine',
  stock: 'bouillon',
  sausage: 'saucisse, saucisson',
  wine: 'vin',
  wineVinegar: 'vinaigre de vin, balsamique',
  spice: 'épice, aromate',
  vegetable: 'légume',
  grain: 'céréale',
};

const OTHER_FOODS: FoodPhrases = {
  water: 'eau',
  salt: 'sel',
  sugar: 'sucre, saccharose, cassonade, mélasse',
  glucose: 'glucose, dextrose, fructose, maltodextrine',
  honey: 'miel',
  oil: 'huile',
  palmOil: 'palme, palmiste',
  vinegar: 'vinaigre',
  yeast: 'levure, levure de bière',
  creamOfTartar: 'crème de tartre',
  cocoa: 'cacao, beurre de cacao, beurre cacao, pâtes de cacao',
  shea: 'karité, beurre de karité',
  coconut: 'coco, coprah, noix|lait|crème|beurre de coco, lait|crème de noix de coco',
  nutmeg: 'muscade, noix de muscade, noix muscade',
  tigerNut: 'souchet, amande de terre, noix tigrée',
  kolaNut: 'noix de kola|cola',
  waterChestnut: "châtaigne d'eau",
  coffee: 'café',
  tea: 'thé',
  rice: 'riz, lait|crème|malt de riz',
  corn: 'maïs',
  buckwheat: 'sarrasin, blé noir',
  millet: 'millet',
  sorghum: 'sorgho',
  cassava: 'manioc',
  sunflower: 'tournesol',
  rapeseed: 'colza, canola',
  flaxseed: 'lin',
  poppySeed: 'pavot',
  olive: 'olive',
  pea: 'pois',
  chickpea: 'pois chiche',
  lentil: 'lentille',
  bean: 'haricot, haricot beurre, flageolet',
  broadBean: 'fève, féverole',
  carob: 'caroube',
  potato: 'pomme de terre, patate',
  tomato: 'tomate',
  onion: 'oignon, échalote',
  garlic: 'ail',
  carrot: 'carotte',
  leek: 'poireau',
  spinach: 'épinard',
  mushroom: 'champignon',
  bellPepper: 'poivron',
  blackPepper: 'poivre',
  vanilla: 'vanille, vanilline',
  cinnamon: 'cannelle',
  fruit: 'fruit, pâtes de fruit',
  apple: 'pomme',
  pear: 'poire',
  banana: 'banane',
  strawberry: 'fraise',
  raspberry: 'framboise',
  peach: 'pêche',
  apricot: 'abricot',
  cherry: 'cerise',
  grape: 'raisin',
  orange: 'orange',
  lemon: 'citron',
  pineapple: 'ananas',
  mango: 'mangue',
  date: 'datte',
  pork: 'porc, jambon, lardon, lard, couenne, noix de jambon',
  beef: 'boeuf, veau, bovine, noix de veau',
  chicken: 'poulet',
  turkey: 'dinde',
  gelatine: 'gélatine',
  vitamins: 'vitamine',
};

const KEYWORDS: KeywordPhrases = {
  and: 'et',
  or: 'ou, ni, et/ou',
  delimiter: 'avec, dont, contenant, dans, pour, qui contient|contiennent',
  negation: 'sans',
  denial: 'pas, non',
  product: 'sauce, fourrage, garniture, farce, nappage, enrobage, assaisonnement',
  sourceConnector: "de, d'",
  warningPrefix: `peut|peuvent|pourrait|pouvant contenir, peut aussi|également contenir,
    susceptible de contenir, peut éventuellement contenir, contamination, peux contenir,
    peut renfermer|comporter, peut avoir été en contact, contient en traces,
    traces éventuelles|possibles, présence possible|éventuelle|fortuite`,
  warningContext: `trace, présence, atelier, usine, établissement, même|une ligne|chaîne,
    des lignes|équipements, un site, peut présenter, un|même équipement|environnement,
    une|des installation, des locaux`,
  warningSuffix: "peut|peuvent être présent|présente, en traces, à l'état de traces",
  disclaimer: `ne convient pas, déconseillé, non|pas recommandé|adapté|garanti|garantie|garantir,
    ne peut être garanti|garantie, ne pouvons garantir, n'est pas sans`,
  condition: 'allergique, intolérant, intolérante',
  claimPrefix: 'ne contient pas|ni, exempt',
  statementEnd: 'ingrédient',
  declaration: 'contient',
  nutritionHeading: 'valeurs nutritionnelles, énergie',
  neutral: 'fève de cacao, son jus|emballage, fait main|maison|avec, fait à partir',
};

const NEUTRAL_WORDS = `
  a abeille abri acacia acesulfame acetate acetique acide acidifiant acidite additif additionne
  affermissant affine agent agglomerant agneau agriculture agrume aile air airelle ajoute
  alcalinise alcool alginate algue alimentaire allege allemagne allergene allergie aloe amarante
  ambiante amer ammoniacal ammonium ancien aneth anhydre anhydride animal anis anthocyane anti
  antiagglomerant antioxydant antioxygene apport apres arabique aromatique aromatisant aromatise
  arome artichaut artificiel ascorbate ascorbique aspartame asperge assaisonne atlantique
  atmosphere au aubergine aussi autre aux avant avocat badiane baie bambou base basilic batonnet
  belge belgique benzoate bergamote betterave bicarbonate bigarreau bille biologique biotine blanc
  blanche blanchi bloc blond bois boisson boite borlotti boulanger boulangerie boule bouteille boyau
  braise branche brebis brisure brocoli broye brun brut cafeine calcique calcium camargue
  camomille canard canne canneberge cannellini capre caramel caramelise carbonate carbone
  carbonique carboxymethylcellulose cardamome carmin carnauba carotene carotenoide carraghenane
  carthame carvi cassis ce cellulose cerfeuil certifie ces cet chair chanvre charge chicoree
  chlorophylle chlorure chou ciboulette cidre cire citrate citrique citrouille clementine clou
  coagulant cochenille coing colorant colore commerce complet complete compose concasse concentre
  concombre condiment conditionne confit confiture conservateur conservation conserver consommer
  contenir controle coriandre cornichon correcteur cote coton coupe courge courgette couverture
  cremeux cresson croquant croustillant cru cube cuisine cuisse cuisson cuit cuivre cultive
  culture cumin curcuma curcumine cyclamate decongele decor decoration decortique degraisse delta
  demi demineralise denoyaute derive des desactive deshydrate desosse dextrine di diglyceride
  dioxyde diphosphate disodique dore double douce doux du dur durable e eclat ecorce ecreme
  edulcorant effile egalement egoutte egouttee elabore elevage eleve emballage emince emulsifiant
  en endive enrichi enrobe entier entre enveloppe enzyme epais epaississant epaule epluche epuise
  equitable equivalent erythorbate erythritol espagne essentiel est ester estragon europe europeen
  eventuel eventuellement exhausteur exprime extra extrait extrude fabrique faible fenouil
  fenugrec fer ferme ferment fermente ferreux feuille fibre figue filet fin final finement fini
  fleur flocon foie folique fondu fonte fort fortifie four fourre fraiche frais francais france
  frit froid fume gaz gazeifie gazeuse gelifiant gellane genievre gentiane germe gigot gingembre
  girofle glacage glace glucide gluconate glucono glutamate glycerine glycerol glycoside gomme
  gousse gout goyave grain graine graisse grand granule gras grasse grenade grille grillee griotte
  groseille grue guanylate guerande hache haut herbe hetre hibiscus houblon humectant humidite
  hydrogene hydrolyse hydroxyde hydroxypropylmethylcellulose i il information infusion inosinate
  integral inuline inverti iode iodure issu italie italien jaune jeune jour jus la lactate
  lactique lactone lactylate laitue lamelle lapin laque laurier le leger legerement les leur
  levant lever libre liquide litchi liveche lumiere luteine lycopene lyophilise mache madagascar
  magnesium maigre malique malte mandarine marin marine marjolaine marmelade masse matiere melange
  melon menthe mer methylcellulose meule mi microbien mineral mineraux mini minimum mirabelle
  mixte modifie moelleux moins monde monoglyceride monosodique morceau moulu mout mouture mure
  myrtille n nature naturel naturellement navet navette ne net niacine nitrate nitrite noir nord
  notamment noyau obtenu oeuvre oleique oligofructose ordinaire origan origine os ouest ouverture
  oxydant oxyde pacifique pamplemousse panais pantothenique papaye par paris partiellement passion
  pasteque pasteurise pate patissier pauvre peau pectine pele pepite perle persil petale petit
  phosphate phosphorique pile piment plante plein plus poids poitrine polydextrose polyglycerol
  polyol polyphosphate polyricinoleate portion possible potassium potiron poudre poule pourcentage
  pousse precuit preference prefrit pregelatinise premier preparation prepare present presse
  pression presure produit propionate proportion protecteur protectrice proteine provenant
  provence prune pruneau psyllium pulpe pur puree qu qualite quantite que qui quinine racine radis
  raffine rape rave recette recolte reconstitue reduit reglisse regulateur rehydrate rhubarbe rhum
  riboflavine riche rissole rocou romarin roquette rose roti rouge roux s sa saccharine sachet
  safran salade sale sarriette sature sauge saumure sauvage saveur se sec seche selectionne selon
  shellac silicium sirop sodium soit sol solide soluble sont sorbate sorbique sorbitane soude
  souffle source sous special spiruline stabilisant stearoyl sterilise steviol substance sud
  suisse sulfate sultanine superieur sur sureau surgele table tamise tara tartrate tartrique
  taurine temperature tendre teneur texture thiamine thym titane toaste tocopherol torrefie total
  tout toute traditionnel traite traitement tranche transforme triphosphate triple type un une
  union utilisant utilise vache vapeur variable variete vegetal vegetaux vera vert verveine viande
  vierge voir volaille xanthane y zeste zinc`;

const FEMININE_SUFFIX_PATTERN = /([ln])\1e$|(?<=..)e$/;

/** "Pâtes" is pasta, but "pâte" is any paste. */
function stemFrenchWord(word: string): string {
  const isPlural =
    word.length > 3 && word !== 'pates' && (word.endsWith('s') || word.endsWith('x'));
  return isPlural ? word.slice(0, -1) : word;
}

export const FRENCH_VOCABULARY = createVocabulary({
  foods: { ...ALLERGENIC_FOODS, ...OTHER_FOODS },
  keywords: KEYWORDS,
  cues: {
    continuation: `du, des, à, au, aux, en, avec, dont, autres, peut, qui, utilise, utilisant, la,
      le, les, l', que, pourrait, peuvent`,
    negativeAnswer: 'non',
    positiveAnswer: 'oui',
    modal: 'peut',
    allergens: 'allergène',
    nonFood: 'arête, noyau, os, coque, coquille, fragment, pépin, alcool, caféine, phénylalanine',
    trace: 'trace',
    retraction: 'trace, garantir, garanti, garantie',
    sharedUse: 'aussi, également, même, utilise, utilisant',
    derivative: 'dérivé, produit, protéine, du',
    flavour: 'arôme, goût, saveur, aromatisé',
  },
  sentenceOpenings: `ce|le produit est, il peut, fabriqué|élaboré|conditionné|préparé|produit dans|sur un,
    ainsi que, attention :, allergènes :`,
  accentedLetters: 'éœèàâîôûç',
  heading: 'ingrédient',
  markerWords: `lait lactosérum oeuf arachide cacahuète noix amande blé orge poisson moutarde
    farine épeautre seigle noisette contenir`,
  neutralWords: NEUTRAL_WORDS,
  glutenFreeClaim: { phrase: 'sans gluten', type: 'postfixQualifier' },
  stemWord: stemFrenchWord,
  getBaseForms: word => [word.replace(FEMININE_SUFFIX_PATTERN, '$1')],
  hasElision: true,
});

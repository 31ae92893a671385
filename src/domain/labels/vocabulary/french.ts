import type { FoodPhrases, KeywordPhrases } from './createEntries';
import { createVocabulary } from './createVocabulary';

const ALLERGENIC_FOODS: FoodPhrases = {
  milk: `lait, laitier, laitière, laitage, lacté, lactée, lactose, lactosérum, lactoprotéine,
    lactalbumine, lactoglobuline, lactoferrine, caséine, caséinate, babeurre, caillé, butyrique`,
  butter: 'beurre',
  cream: 'crème, chantilly',
  yogurt: 'yaourt, yogourt, yoghourt',
  cheese: `fromage, fromager, fromagère, comté, reblochon, tomme, cantal, beaufort, munster,
    maroilles, morbier, fourme, mimolette, chèvre, emmenthal, bleu d'Auvergne, coulommiers`,
  whiteSauce: 'béchamel',
  custard: 'crème anglaise|pâtissière',
  egg: 'oeuf, ovoproduit, albumine, ovalbumine, lysozyme',
  mayonnaise: 'mayonnaise',
  meringue: 'meringue',
  peanut: 'arachide, cacahuète, cacahouète, beurre de|d arachide|cacahuète|cacahouète',
  treeNuts: 'fruit à coque|écale, fruit sec à coque, fruit coque',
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
  bread: 'pain, biscotte, croûton',
  breadcrumbs: 'chapelure, panure, pané, panée',
  pasta: 'pâtes, nouille, pâte alimentaire, vermicelle',
  pastry: 'pâte feuilletée|brisée|sablée',
  biscuits: 'biscuit, gaufrette, génoise, gâteau',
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
  beef: 'boeuf, veau, bovine',
  chicken: 'poulet',
  turkey: 'dinde',
  gelatine: 'gélatine',
};

const KEYWORDS: KeywordPhrases = {
  and: 'et',
  or: 'ou, ni, et/ou',
  delimiter: 'avec, dont, contenant, dans, pour',
  negation: 'sans',
  sourceConnector: "de, d'",
  warningPrefix: `peut|peuvent|pourrait|pouvant contenir, peut aussi|également contenir,
    susceptible de contenir, trace, présence, atelier, usine, établissement, même ligne`,
  warningSuffix: 'peut|peuvent être présent|présente',
  disclaimer: 'ne convient pas, déconseillé',
  claimPrefix: 'ne contient pas|ni, exempt',
  statementEnd: 'ingrédient',
  declaration: 'contient',
  nutritionHeading: 'valeurs nutritionnelles, énergie',
  neutral: 'fève de cacao',
};

const NEUTRAL_WORDS = `
  a au aux du des en la le les un une par sur ce ces cet qui que est sont pas non plus moins entre
  autre tout toute avant apres y n s qu il se son sa ne aussi egalement notamment soit selon
  acesulfame acetate acetique acide acidifiant acidite acacia additif affine agent agglomerant
  agriculture agrume ajoute alcalinise alcool alginate algue alimentaire allege allergene amer
  ammonium ammoniacal aneth anhydre anhydride animal anis anthocyane anti antiagglomerant
  antioxydant antioxygene arabique aromatique aromatisant aromatise arome artichaut artificiel
  ascorbate ascorbique asperge aspartame atmosphere aubergine avocat baie base basilic betterave
  bicarbonate biologique biotine blanc blanche blanchi blond bois boisson boulanger boyau brebis
  brocoli brun brut cafeine calcique calcium canard canne canneberge capre caramel caramelise
  carbonate carbonique cardamome carmin carnauba carotene carotenoide carraghenane cassis cellulose
  cerfeuil certifie chair chanvre chicoree chlorure chou ciboulette cidre cire citrate citrique clou
  coagulant colorant commerce complet complete compose concasse concentre concombre conditionne
  confit confiture conservateur conservation conserver consommer contenir controle coriandre
  cornichon correcteur courge courgette couverture cru cuisine cuisson cuit culture cumin curcuma
  curcumine decor decortique degraisse demi demineralise denoyaute deshydrate dextrine diglyceride
  dioxyde diphosphate disodique dore doux douce dur eclat ecorce ecreme edulcorant egoutte elabore
  elevage eleve emulsifiant enrichi enrobage entier enzyme epaississant equitable equivalent
  erythorbate essentiel ester eventuel eventuellement exhausteur extra extrait extrude fabrique
  farce fenouil fenugrec fer ferment fermente feuille fibre figue filet fin fini fleur flocon foie
  folique fondu fonte fourrage fourre frais fraiche francais france frit froid fume garniture gaz
  gazeifie gelifiant gellane germe gingembre girofle glace glucide glycerine glycerol gomme gousse
  gout grain graine graisse gras grasse grille guanylate hache herbe humectant hydrogene hydrolyse
  inosinate inuline inverti iode issu jaune jus lactate lactique laurier legerement levain levant
  lever liquide magnesium maigre malique malte marin masse matiere melange menthe mer microbien
  mineral mineraux minimum modifie monoglyceride monosodique glutamate morceau moulu mout mure
  myrtille nappage nature naturel naturellement navet niacine nitrate nitrite noir oeuvre oleique
  ordinaire origan origine ouverture pamplemousse pantothenique partiellement pasteurise pate
  patissier pectine pele pepite persil petale petit phosphate phosphorique piment plante plein air
  polyphosphate possible potassium potiron poudre poule precuit preparation prepare present presure
  presse produit proportion propionate protecteur protectrice proteine provenant prune pruneau pulpe
  pur puree qualite quantite racine raffine rape rave reconstitue reduit regulateur rehydrate
  riboflavine riche rocou romarin rose roti rouge roux sale sauce sec seche sirop sodium soluble
  solide sorbate sorbique souffle source sous stabilisant sterilise substance sulfate surgele
  tartrique teneur thiamine thym tocopherol torrefie total traite traitement tranche transforme
  triphosphate type utilisant utilise vache variable vegetal vegetaux vert viande vierge vitamine
  volaille xanthane zeste zinc`;

const FEMININE_SUFFIX_PATTERN = /([ln])\1e$|e$/;

/** "Pâtes" is pasta, but "pâte" is any paste. */
function stemFrenchWord(word: string): string {
  const isPlural =
    word.length > 3 && word !== 'pates' && (word.endsWith('s') || word.endsWith('x'));
  return isPlural ? word.slice(0, -1) : word;
}

export const FRENCH_VOCABULARY = createVocabulary({
  foods: { ...ALLERGENIC_FOODS, ...OTHER_FOODS },
  keywords: KEYWORDS,
  neutralWords: NEUTRAL_WORDS,
  glutenFreePhrase: 'sans gluten',
  stemWord: stemFrenchWord,
  getBaseForms: word => [word.replace(FEMININE_SUFFIX_PATTERN, '$1')],
  hasElision: true,
  hasCompoundWords: false,
});

import type { FoodPhrases, KeywordPhrases } from './createEntries';
import { createVocabulary } from './createVocabulary';

const ALLERGENIC_FOODS: FoodPhrases = {
  milk: `leche, lácteo, láctea, lactosa, lactosuero, suero, lactoalbúmina, lactoproteína, caseína,
    caseinato, cuajada, mazada, butírica`,
  butter: 'mantequilla',
  cream: 'nata, crema de leche, crema agria|ácida',
  // Each can be dairy: "manteca" is butter in Argentina, and "crema" is cream in Mexico.
  margarine: 'margarina, manteca, crema',
  yogurt: 'yogur, yogurt',
  cheese: 'queso, requesón, parmesano, manchego',
  egg: 'huevo, yema, ovoproducto, albúmina, ovoalbúmina, lisozima',
  mayonnaise: 'mayonesa, mahonesa',
  peanut: 'cacahuete, cacahuate, maní, mantequilla|manteca|crema de cacahuete|cacahuate|maní',
  treeNuts: 'frutos|frutas de|con cáscara, frutos secos de|con cáscara, nueces de árbol',
  nuts: 'frutos secos, otras nueces',
  walnutOrOtherNut: 'nuez',
  almond: 'almendra, leche de almendra',
  hazelnut: 'avellana',
  walnut: 'nuez de nogal|Castilla',
  cashew: 'anacardo, marañón, cajú, nuez de la India, castaña de cajú',
  pecan: 'pacana, pecana, nuez pecana|pacana|pecán, nuez de pecán',
  pistachio: 'pistacho, pistache, alfóncigo',
  brazilNut: 'nuez|coquito de|del Brasil',
  macadamia: 'nuez de macadamia, nuez macadamia',
  pineNut: 'piñón',
  chestnut: 'castaña',
  praline: 'praliné',
  nougat: 'turrón',
  marzipan: 'mazapán',
  gluten: 'gluten, cereales que contienen gluten, cereales con gluten',
  wheat: 'trigo, cuscús',
  spelt: 'espelta',
  barley: 'cebada, malta',
  rye: 'centeno',
  oats: 'avena, leche de avena',
  flour: 'harina',
  semolina: 'sémola, semolina',
  bread: 'pan, picatoste, empanado, rebozado',
  pasta: 'pasta, fideo, macarrón, espagueti, tallarín',
  pastry: 'hojaldre',
  biscuits: 'galleta, barquillo, bizcocho, oblea',
  beer: 'cerveza',
  soy: 'soja, soya, leche|haba de soja|soya',
  sesame: 'sésamo, ajonjolí',
  mustard: 'mostaza',
  celery: 'apio, apionabo',
  lupin: 'altramuz, lupino',
  sulphites: 'sulfito, disulfito, bisulfito, metabisulfito, sulfuroso, dióxido de azufre',
  sulphiteCaramel: 'caramelo de sulfito',
  fish: `pescado, pez, huevas, abadejo, lubina, lenguado, rape, panga, jurel, melva, mero, rodaballo,
    anguila, fletán, palometa`,
  cod: 'bacalao',
  haddock: 'eglefino',
  hake: 'merluza, pescadilla',
  salmon: 'salmón',
  tuna: 'atún, bonito',
  trout: 'trucha',
  anchovy: 'anchoa, boquerón, anchoveta',
  sardine: 'sardina, sardinilla',
  mackerel: 'caballa',
  herring: 'arenque',
  shellfish: 'marisco',
  crustaceans: 'crustáceo, cigala, percebe',
  prawn: 'gamba, gambón, camarón, langostino',
  crab: 'cangrejo, centollo, nécora, jaiba, buey de mar',
  lobster: 'langosta, bogavante',
  molluscs: 'molusco, almeja, berberecho, navaja, caracol, pulpo, sepia, jibia, cefalópodo',
  mussel: 'mejillón',
  oyster: 'ostra, ostión',
  scallop: 'vieira, zamburiña',
  squid: 'calamar, chipirón, pota, potón',
  lecithin: 'lecitina',
  starch: 'almidón, fécula',
  chocolate: 'chocolate',
  stock: 'caldo',
  wine: 'vino, jerez',
  wineVinegar: 'vinagre de vino|Jerez, balsámico',
  spice: 'especia',
  vegetable: 'verdura, hortaliza',
  grain: 'cereal',
};

const OTHER_FOODS: FoodPhrases = {
  water: 'agua',
  salt: 'sal',
  sugar: 'azúcar, sacarosa, melaza, panela',
  glucose: 'glucosa, dextrosa, fructosa, maltodextrina',
  honey: 'miel',
  oil: 'aceite, manteca vegetal',
  palmOil: 'palma, palmiste',
  vinegar: 'vinagre',
  yeast: 'levadura, levadura de cerveza',
  cocoa: 'cacao, cocoa, manteca|mantequilla de cacao',
  shea: 'karité, manteca de karité',
  coconut: 'coco, leche|crema|nata|nuez|manteca de coco',
  nutmeg: 'nuez moscada',
  coffee: 'café',
  tea: 'té',
  rice: 'arroz, leche de arroz',
  corn: 'maíz',
  buckwheat: 'alforfón, trigo sarraceno',
  millet: 'mijo',
  sorghum: 'sorgo',
  cassava: 'yuca, mandioca',
  sunflower: 'girasol',
  rapeseed: 'colza, nabina, canola',
  flaxseed: 'lino, linaza',
  poppySeed: 'amapola',
  olive: 'oliva, aceituna',
  pea: 'guisante, arveja, chícharo',
  chickpea: 'garbanzo',
  lentil: 'lenteja',
  bean: 'alubia, judía, frijol',
  broadBean: 'haba',
  carob: 'garrofín, algarroba',
  potato: 'patata, papa',
  tomato: 'tomate',
  onion: 'cebolla',
  garlic: 'ajo',
  carrot: 'zanahoria',
  leek: 'puerro',
  spinach: 'espinaca',
  asparagus: 'espárrago, yema de espárrago',
  mushroom: 'champiñón, seta',
  bellPepper: 'pimiento, pimentón',
  chilli: 'chile, ají, guindilla, cayena',
  blackPepper: 'pimienta',
  vanilla: 'vainilla, vainillina',
  cinnamon: 'canela',
  fruit: 'fruta',
  apple: 'manzana',
  pear: 'pera',
  banana: 'plátano, banana',
  strawberry: 'fresa',
  raspberry: 'frambuesa',
  peach: 'melocotón, durazno',
  apricot: 'albaricoque',
  cherry: 'cereza',
  grape: 'uva, pasa',
  orange: 'naranja',
  lemon: 'limón',
  pineapple: 'piña',
  date: 'dátil',
  pork: 'cerdo, jamón, tocino, panceta, manteca de cerdo',
  beef: 'vacuno, ternera',
  chicken: 'pollo',
  turkey: 'pavo',
  gelatine: 'gelatina',
};

const KEYWORDS: KeywordPhrases = {
  and: 'y',
  or: 'o, u, ni, y/o',
  delimiter: 'con, para, incluido, incluida, incluyendo, que contiene|contienen',
  negation: 'sin',
  sourceConnector: 'de',
  warningPrefix: `puede|pueden|podría contener, traza, fábrica, instalación, equipo, línea,
    una planta, también procesa|procesan, posible presencia`,
  disclaimer: 'no apto|apta|recomendado',
  claimPrefix: 'no contiene, libre|exento de',
  statementEnd: 'ingrediente',
  declaration: 'contiene, contienen',
  nutritionHeading: 'información nutricional, valor energético',
};

const NEUTRAL_WORDS = `
  a al del el en la las lo los un una por que se su sus es no como mas menos este otro todo entre
  acesulfamo acetato acetico acidez acido acidulante acidificante aditivo agente agricultura ahumado
  albahaca alcachofa alcohol alergeno alga alginato alimentario alimenticio alto amarillo amargo
  amonico amonio anadido anhidrido anhidro animal anis antiaglomerante antiapelmazante antioxidante
  arabiga arandano aroma aromatico aromatizante artificial asado ascorbato ascorbico aspartamo
  atmosfera azafran azucarado bajo base bebida berenjena betacaroteno bicarbonato blanco brocoli
  cabra cafeina calabacin calabaza calcico calcio cana cantidad caramelizado caramelo carbonatado
  carbonato carbonico carmin carnauba carne caroteno carragenano carragenato carragenina cascara
  celulosa cera certificado cilantro ciruela citrato citrico claro clavo cloruro cobertura cocido
  col coliflor color colorante comestible comino concentrado condensado condimento confitado
  congelado conservador conservante conservar contener contenido copo corrector crudo crujiente
  cuajo cultivo curado curcuma curcumina derivado descremado desecado desgrasado deshidratado
  desnatado dextrina difosfato diglicerido dioxido disodico dulce duro ecologico edulcorante
  elaborado emulgente emulsificante emulsionante endurecedor enriquecido entero envasado enzima
  eritorbato esencia espana espesante estabilizador estabilizante ester esteviol extra extracto
  extrudido fermentado fermento fibra filete folico fosfato fosforico fresco frito fruto fundente
  gallina gasificante gelificante gellan germen glicerina glicerol glucosido glutamato goma grano
  graso guanilato hidrogenado hidrolizado hierba hierro higado higo hoja humectante humo inosinato
  integral inulina invertido jarabe jengibre jugo lactato lactico laurel leudante lima liquido
  liofilizado lugar madre magnesio magro malico malteado marino masa materia menta mezcla mineral
  minimo modificado molido monoglicerido monosodico moreno natural negro niacina nitrato nitrito
  oleico oregano organico origen parcialmente partir pasterizado pasteurizado pechuga pectina pelado
  pepinillo pepino pepita perejil picante piel pipa planta polifosfato polvo posible potasico
  potasio potenciador preparado procedente producto proporcion propionato protector protectora
  proteina pulpa pure puro raiz rallado recubrimiento refinado regulador rehidratado relleno
  remolacha riboflavina rico rojo romero sabor saborizante salado sales salsa salvado seco
  semidesnatado semilla silicio sirope sodico sodio solido soluble sorbato sorbico sucralosa sulfato
  tambien tiamina tocoferol tomillo tostado total totalmente tratamiento trifosfato tripa triturado
  trocito trozo utiliza utilizan vaca oveja variable vegetal verde virgen vitamina xantana yodado
  zinc zumo`;

/** Gives a singular and its plural one stem: "nuez" and "nueces" are both "nuec". */
function stemSpanishWord(word: string): string {
  const singular = word.length > 3 && word.endsWith('s') ? word.slice(0, -1) : word;
  if (singular.endsWith('z')) return `${singular.slice(0, -1)}c`;
  return singular.length > 4 && singular.endsWith('e') ? singular.slice(0, -1) : singular;
}

export const SPANISH_VOCABULARY = createVocabulary({
  foods: { ...ALLERGENIC_FOODS, ...OTHER_FOODS },
  keywords: KEYWORDS,
  neutralWords: NEUTRAL_WORDS,
  glutenFreePhrase: 'sin gluten',
  stemWord: stemSpanishWord,
  getBaseForms: word => (word.endsWith('a') ? [`${word.slice(0, -1)}o`] : []),
  hasElision: false,
  hasCompoundWords: false,
});

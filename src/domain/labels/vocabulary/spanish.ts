import type { FoodPhrases, KeywordPhrases } from './createEntries';
import { createVocabulary } from './createVocabulary';

const ALLERGENIC_FOODS: FoodPhrases = {
  milk: `leche, lácteo, láctea, lactosa, lactosuero, suero, lactoalbúmina, lactoproteína, caseína,
    caseinato, cuajada, mazada, butírica`,
  butter: 'mantequilla',
  cream: 'nata, crema de leche, crema agria|ácida',
  // Each can be dairy: "manteca" is butter in Argentina, and "crema" is cream in Mexico.
  margarine: 'margarina, manteca, crema',
  iceCream: 'helado',
  yogurt: 'yogur, yogurt',
  cheese: 'queso, requesón, parmesano, manchego',
  egg: 'huevo, yema, clara, ovoproducto, albúmina, ovoalbúmina, lisozima',
  meringue: 'merengue',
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
  bran: 'salvado',
  sourdoughStarter: 'masa madre',
  bread: 'pan, picatoste, empanado, rebozado',
  pasta: 'pasta, fideo, macarrón, espagueti, tallarín',
  pastry: 'hojaldre',
  waferPaper: 'oblea',
  biscuits: 'galleta, barquillo, wafer',
  cake: 'bizcocho, magdalena',
  beer: 'cerveza',
  soy: 'soja, soya, leche|haba de soja|soya',
  sesame: 'sésamo, ajonjolí',
  mustard: 'mostaza',
  celery: 'apio, apionabo',
  lupin: 'altramuz, lupino',
  sulphites: 'sulfito, disulfito, bisulfito, metabisulfito, sulfuroso, dióxido de azufre',
  sulphiteCaramel: 'caramelo de sulfito',
  fish: `pescado, pez, huevas, abadejo, lubina, lenguado, rape, panga, jurel, melva, mero,
    rodaballo, anguila, fletán, palometa`,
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
  sausage: 'salchicha, salchichón, chorizo',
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
  tigerNut: 'chufa',
  kolaNut: 'nuez de cola',
  waterChestnut: 'castaña de agua',
  coffee: 'café',
  tea: 'té, té helado',
  rice: 'arroz, leche de arroz',
  corn: 'maíz',
  buckwheat: 'alforfón, trigo sarraceno',
  quinoa: 'quinua',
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
  vitamins: 'vitamina',
};

const KEYWORDS: KeywordPhrases = {
  and: 'y',
  or: 'o, u, ni, y/o',
  delimiter: 'con, para, incluido, incluida, incluyendo, que contiene|contienen',
  negation: 'sin',
  denial: 'no',
  product: 'salsa, relleno, condimento, aderezo',
  // By itself, "polvo" is the Portuguese for octopus.
  neutral: 'en polvo, polvo de|para',
  sourceConnector: 'de',
  warningPrefix: `trazas de, también procesa|procesan, posible presencia, contaminación cruzada,
    puede|pueden|podría|pudiera|pude contener|incluir, puede también contener,
    planta que procesa|maneja|utiliza, posible contenido`,
  warningContext: `traza, fábrica, instalación, equipo, línea, una planta, establecimiento, obrador,
    maquinaria, planta|lugar donde, puede|pueden|podría|pudiera|pude tener|presentar`,
  disclaimer: `no apto|apta|recomendado|garantizado, no se descarta|garantiza, no es sin,
    no podemos garantizar`,
  condition: 'alérgico, alérgica, alergia, intolerante',
  claimPrefix: 'no contiene, libre|exento de',
  statementEnd: 'ingrediente',
  declaration: 'contiene, contienen',
  nutritionHeading: 'información nutricional, valor energético',
  warningSuffix: 'puede|pueden estar presente',
};

const NEUTRAL_WORDS = `
  a abierto acelga acesulfamo acetato acetico achicoria achiote acidez acidificante acido
  acidulante aditivo agente agricultura aguacate ahumado al albahaca alcachofa alcaparra alcohol
  alergeno alga alginato algodon alimentario alimenticio alto amaranto amargo amarillo america
  amonico amonio anadido anhidrido anhidro animal anis annato antes antiaglomerante antiapelmazante
  antioxidante antocianina aperitivo arabiga arandano argentina aroma aromatico aromatizado
  aromatizante artificial asado ascorbato ascorbico aspartamo atmosfera azafran azucarado azul bajo
  barbacoa base baya bebida benzoato berenjena betacaroteno bht bicarbonato blanco blando bolita
  bovino brocoli cabra cafeina calabacin calabaza calcico calcio calidad cana cantidad caramelizado
  caramelo carbonatado carbonato carbonico carboximetilcelulosa cardamomo carmin carnauba carne
  caroteno carragenano carragenato carragenina cartamo cascara casero categoria cebolleta cebollino
  celulosa cera certificado china chirivia ciclamato cilantro ciruela citrato citrico claro clavo
  clorofila cloruro coagulante cobertura coccion cochinilla cocido col coliflor color colorante
  comestible comino como concentrado condensado conejo confitado congelado conservador conservante
  conservar consumir contener contenido contramuslo copo cordero corrector cortado cremoso crudo
  crujiente cuajante cuajo cubo cultivado cultivo curado curcuma curcumina d dado del denominacion
  derivado descafeinado descremado desecado desengrasado desgrasado deshidratado deshuesado
  desnatado dextrina di dia difosfato diglicerido dioxido directamente disodico doble dorado dulce
  duro e eco ecologico edulcorante el elaborado emulgente emulsificante emulsionante en endurecedor
  eneldo enriquecido entero entre envasado envase enzima equivalente eritorbato eritritol es
  escarola escurrido esencia espana espesante espirulina esta estabilizador estabilizante este
  estearoil ester esteviol estilo estragon europa evaporado expandido exprimido extra extracto
  extrudido extruido fecha fenogreco fermentacion fermentado fermento ferroso fibra filete fino
  folico fortificado fosfato fosforico francia fresco frio frito fruto fumarato fundente fundido
  gallina gas gasificante gelificante gellan germen glaseado glicerina glicerol gluconato glucosido
  glutamato goma granada grande grano granulado graso griego grosella grueso guanilato guarana
  guarnicion guayaba guinda hidrogenado hidrolizado hidroxido hierba hierbabuena hierro higado higo
  hilado hinojo hoja hojuela horneado hornear horno hueso humectante humo i iberico identico
  inactivo inflado informacion inosinato instantaneo integral inulina invertido italia jarabe
  jengibre jugo la lactato lactico lactilato lamina laminado las laurel lechuga leudante licor
  ligero light lima liofilizado liquido lo lomo los lugar lupulo luz machacado madera madre
  magnesio magro malico malteado mandarina mantener manzanilla maracuya maravilla marino mas masa
  materia mecanico mediante mejorador melon membrillo menos menta metilcelulosa mexico mezcla
  microbiano mineral minimo mitad modificado molde molido monocalcico monoglicerido mononitrato
  monosodico mora moreno mosto muslo nabo natural negrita negro neto neutro niacina nitrato nitrito
  nixtamalizado norte obtenido oleico oleorresina oligofructosa oregano orejon organico oriental
  origen otro oveja oxido paleta papaya parcial parcialmente pardina particula partido partir
  pasterizado pasteurizado pato pechuga pectina pelado pepinillo pepino pepita pequeno perejil peso
  picante piel pipa plano planta polidextrosa polifosfato poliglicerol polirricinoleato polisorbato
  pomelo por porcino posible potable potasico potasio potenciador precocido preferentemente
  prefrito preparado procedente procedimiento producto propilenglicol propionato proporcion
  protector protectora protegido proteina pulpa pure purificado puro que quemado rabano raiz
  rallado rama reconstituido recubrimiento redondo reducido refinado refrigerado regaliz regulador
  rehidratado remolacha repelado repollo riboflavina rico roble rojo romero rosa rubio sabor
  saborizante sacarina salado sales salteado salvaje salvia sandia se seco segun seleccionado
  semidesnatado semilla serrano sidra silicio silvestre simple sirope sodico sodio solar solido
  soluble sorbato sorbico su suave sucralosa sulfato superior sur sus tambien tartrato tartrazina
  taurina tbhq tiamina tierno tipo titanio tocoferol todo tomillo tostado total totalmente
  tradicional tratamiento tricalcico trifosfato tripa trisodico triturado troceado trocito trozo
  ultra un una utiliza utilizan vaca vaporizado variable variedad vegetal ver verde verdina vez
  virgen xantana xilitol yodado yodato yodo zinc zumo`;

/** Gives a singular and its plural one stem: "nuez" and "nueces" are both "nuec". */
function stemSpanishWord(word: string): string {
  const singular = word.length > 3 && word.endsWith('s') ? word.slice(0, -1) : word;
  if (singular.endsWith('z')) {
    return `${singular.slice(0, -1)}c`;
  }
  return singular.length > 4 && singular.endsWith('e') ? singular.slice(0, -1) : singular;
}

export const SPANISH_VOCABULARY = createVocabulary({
  foods: { ...ALLERGENIC_FOODS, ...OTHER_FOODS },
  keywords: KEYWORDS,
  cues: {
    continuation: `e, del, con, en, para, otros, otras, puede, que, también, utiliza, utilizan,
      como, podría, pueden`,
    negativeAnswer: 'no',
    positiveAnswer: 'sí',
    modal: 'puede',
    allergens: 'alérgeno',
    nonFood: 'espina, hueso, cáscara, fragmento, alcohol, cafeína, fenilalanina',
    trace: 'traza',
    retraction: 'traza, garantizar, garantiza',
    sharedUse: 'también, utiliza, utilizan, procesa',
    derivative: 'derivado, producto, proteína, del, la',
    flavour: 'aroma, sabor, saborizante',
  },
  sentenceOpenings: `este|el producto puede, elaborado|fabricado|envasado|producido|procesado en un|una planta,
    así como, advertencia:, alérgenos:`,
  accentedLetters: 'áéíóúñ',
  heading: 'ingredientes',
  markerWords: `leche mantequilla huevo nueces almendra avellana trigo cebada sésamo pescado mostaza
    contener`,
  neutralWords: NEUTRAL_WORDS,
  glutenFreeClaim: { phrase: 'sin gluten', type: 'postfixQualifier' },
  stemWord: stemSpanishWord,
  getBaseForms: word => (word.endsWith('a') ? [`${word.slice(0, -1)}o`] : []),
  hasElision: false,
});

import type { Product } from '../types';

export const SEASONINGS = {
  tamari: {
    name: 'gluten-free tamari',
    ingredientKeys: ['glutenFreeTamari'],
    isShopBought: true,
    possibleKeys: ['rice'],
  },
  soySauce: { name: 'light soy sauce', ingredientKeys: ['soySauce'], isShopBought: true },
  coconutAminos: { name: 'coconut aminos', ingredientKeys: ['coconutAminos'], isShopBought: true },
  mushroomLiquor: {
    name: 'salted porcini water',
    ingredientKeys: ['mushroom', 'water', 'salt'],
    components: [
      { fraction: 1, name: 'hot water' },
      { quantity: 5, unit: 'tbsp', name: 'dried porcini' },
      { quantity: 2, unit: 'tsp', name: 'salt' },
    ],
    instruction: 'steeped and strained',
  },
  treacleWater: {
    name: 'salted black treacle',
    ingredientKeys: ['syrup', 'water', 'salt'],
    possibleKeys: ['sulphites'],
    components: [
      { fraction: 0.75, name: 'hot water' },
      { fraction: 0.25, name: 'black treacle' },
      { quantity: 2, unit: 'tsp', name: 'salt' },
    ],
  },
  sweetTamari: {
    name: 'gluten-free tamari with sugar',
    ingredientKeys: ['glutenFreeTamari', 'sugar'],
    isShopBought: true,
    possibleKeys: ['rice'],
    components: [
      { fraction: 2 / 3, name: 'gluten-free tamari' },
      { fraction: 1 / 3, name: 'brown sugar' },
    ],
  },
  dateAminos: {
    name: 'coconut aminos with dates',
    ingredientKeys: ['coconutAminos', 'date'],
    isShopBought: true,
    components: [
      { fraction: 2 / 3, name: 'coconut aminos' },
      { fraction: 1 / 3, name: 'soft dates' },
    ],
    instruction: 'blended smooth',
  },
  tamarind: { name: 'tamarind paste', ingredientKeys: ['tamarind'], isShopBought: true },
  kombuWater: {
    name: 'kombu and shiitake water',
    ingredientKeys: ['seaweed', 'mushroom', 'water'],
    instruction: 'steep kombu and dried shiitake in hot water, then strain',
  },
  onionBroth: {
    name: 'onion and carrot cooking water',
    ingredientKeys: ['onion', 'carrot', 'water'],
    instruction: 'simmer onion and carrot for 30 minutes, then strain',
  },
  herbWater: { name: 'water with thyme', ingredientKeys: ['water', 'thyme'] },
  glutenFreeStock: {
    name: 'gluten-free vegetable stock',
    ingredientKeys: ['onion', 'carrot'],
    isShopBought: true,
    possibleKeys: ['vegetable', 'herb', 'spice', 'yeast', 'corn', 'sunflower', 'soy', 'milk'],
  },
  agar: {
    name: 'agar powder',
    ingredientKeys: ['agar'],
    instruction: 'boil it in the liquid first',
  },
  sunflowerSatay: {
    name: 'sunflower seed butter with lime',
    ingredientKeys: ['sunflowerSeedButter', 'water', 'lime'],
    isShopBought: true,
    components: [
      { fraction: 0.5, name: 'sunflower seed butter' },
      { fraction: 0.5, name: 'hot water' },
      { quantity: 2, unit: 'tbsp', name: 'fresh lime juice' },
    ],
  },
  sunflowerPaste: {
    name: 'ground sunflower seeds with sugar',
    ingredientKeys: ['sunflower', 'icingSugar', 'water'],
    components: [
      { fraction: 0.5, name: 'ground sunflower seeds' },
      { fraction: 0.5, name: 'icing sugar' },
      { quantity: 2, unit: 'tbsp', name: 'water' },
    ],
    instruction: 'kneaded smooth',
  },
  sweetChilli: {
    name: 'paprika with maple syrup',
    ingredientKeys: ['paprika', 'chilli', 'mapleSyrup'],
    components: [
      { fraction: 0.5, name: 'hot paprika' },
      { fraction: 0.5, name: 'maple syrup' },
    ],
  },
  whiteVinegar: { name: 'white spirit vinegar', ingredientKeys: ['vinegar'] },
  sweetVinegar: {
    name: 'spirit vinegar with brown sugar',
    ingredientKeys: ['vinegar', 'sugar'],
    components: [
      { fraction: 0.75, name: 'spirit vinegar' },
      { fraction: 0.25, name: 'dark brown sugar' },
    ],
  },
  lemonJuice: { name: 'fresh lemon juice', ingredientKeys: ['lemon'] },
  limeJuice: { name: 'fresh lime juice', ingredientKeys: ['lime'] },
  lemonWater: {
    name: 'water with fresh lemon',
    ingredientKeys: ['water', 'lemon'],
    components: [
      { fraction: 1, name: 'water' },
      { quantity: 2, unit: 'tbsp', name: 'fresh lemon juice' },
    ],
  },
  appleJuice: { name: 'pressed apple juice', ingredientKeys: ['apple'] },
  pomegranateJuice: { name: 'pressed pomegranate juice', ingredientKeys: ['pomegranate'] },
  sparklingWater: { name: 'sparkling water', ingredientKeys: ['water'] },
  horseradish: { name: 'grated fresh horseradish', ingredientKeys: ['horseradish'] },
  groundGinger: { name: 'ground ginger', ingredientKeys: ['ginger'] },
  cuminSeeds: { name: 'cumin seeds', ingredientKeys: ['cumin'] },
  nigellaSeeds: { name: 'nigella seeds', ingredientKeys: ['nigella'] },
  fennelSeeds: { name: 'crushed fennel seeds', ingredientKeys: ['fennel'] },
  dillSeeds: { name: 'dill seeds', ingredientKeys: ['dill'] },
  fennelSalt: {
    name: 'salt with ground fennel',
    ingredientKeys: ['salt', 'fennel'],
    components: [
      { fraction: 2 / 3, name: 'salt' },
      { fraction: 1 / 3, name: 'ground fennel' },
    ],
  },
  currySpices: {
    name: 'coriander, cumin and turmeric',
    ingredientKeys: ['coriander', 'cumin', 'turmeric'],
    components: [
      { fraction: 0.5, name: 'ground coriander' },
      { fraction: 0.25, name: 'ground cumin' },
      { fraction: 0.25, name: 'turmeric' },
    ],
  },
  thymeAndSumac: {
    name: 'thyme and sumac',
    ingredientKeys: ['thyme', 'sumac'],
    components: [
      { fraction: 0.5, name: 'dried thyme' },
      { fraction: 0.5, name: 'sumac' },
    ],
  },
  dillAndGarlic: {
    name: 'dried dill, onion and garlic',
    ingredientKeys: ['dill', 'onion', 'garlic'],
    components: [
      { fraction: 0.5, name: 'dried dill' },
      { fraction: 0.25, name: 'onion powder' },
      { fraction: 0.25, name: 'garlic powder' },
    ],
  },
  herbSoyaYogurt: {
    name: 'soya yogurt with dill',
    ingredientKeys: ['soyYogurt', 'dill'],
    isShopBought: true,
    components: [
      { fraction: 1, name: 'plain soya yogurt' },
      { quantity: 2, unit: 'tbsp', name: 'chopped dill' },
    ],
  },
  herbCoconutYogurt: {
    name: 'coconut yogurt with dill',
    ingredientKeys: ['coconutYogurt', 'dill'],
    isShopBought: true,
    components: [
      { fraction: 1, name: 'coconut yogurt' },
      { quantity: 2, unit: 'tbsp', name: 'chopped dill' },
    ],
  },
  lemonOil: {
    name: 'olive oil and lemon',
    ingredientKeys: ['oliveOil', 'lemon'],
    components: [
      { fraction: 0.75, name: 'olive oil' },
      { fraction: 0.25, name: 'fresh lemon juice' },
    ],
  },
  seedPesto: {
    name: 'basil blended with pumpkin seeds',
    ingredientKeys: ['basil', 'pumpkinSeed', 'oliveOil'],
    components: [
      { fraction: 0.5, name: 'chopped basil' },
      { fraction: 0.25, name: 'pumpkin seeds' },
      { fraction: 1 / 3, name: 'olive oil' },
    ],
  },
  basilOil: {
    name: 'basil blended with olive oil',
    ingredientKeys: ['basil', 'oliveOil'],
    components: [
      { fraction: 2 / 3, name: 'chopped basil' },
      { fraction: 0.5, name: 'olive oil' },
    ],
  },
  vanilla: { name: 'vanilla extract', ingredientKeys: ['vanilla'], isShopBought: true },
  mapleSyrup: { name: 'maple syrup', ingredientKeys: ['mapleSyrup'] },
  goldenSyrup: { name: 'golden syrup', ingredientKeys: ['syrup'] },
  honey: { name: 'runny honey', ingredientKeys: ['honey'] },
  datePaste: {
    name: 'blended soft dates',
    ingredientKeys: ['date', 'water'],
    components: [
      { fraction: 2 / 3, name: 'soft dates' },
      { fraction: 1 / 3, name: 'hot water' },
    ],
  },
  darkChocolate: {
    name: 'dairy-free dark chocolate',
    ingredientKeys: ['cocoa', 'sugar'],
    isShopBought: true,
    possibleKeys: ['soy', 'sunflower', 'treeNuts', 'peanut'],
    preparationWords: ['chopped', 'melted', 'grated'],
  },
  freeFromChocolate: {
    name: 'dairy-free, soya-free, nut-free chocolate',
    ingredientKeys: ['cocoa', 'sugar'],
    isShopBought: true,
    possibleKeys: ['rice', 'sunflower', 'chickpea'],
    preparationWords: ['chopped', 'melted', 'grated'],
  },
  cocoaAndOil: {
    name: 'cocoa with coconut oil',
    ingredientKeys: ['cocoa', 'coconutOil', 'sugar'],
    components: [
      { fraction: 1 / 3, name: 'cocoa powder' },
      { fraction: 1 / 3, name: 'coconut oil' },
      { fraction: 1 / 3, name: 'caster sugar' },
    ],
    instruction: 'melted together',
  },
  cacaoNibs: { name: 'cacao nibs', ingredientKeys: ['cocoa'] },
  sweetCocoaButter: {
    name: 'cocoa butter with sugar',
    ingredientKeys: ['cocoa', 'icingSugar'],
    components: [
      { fraction: 0.5, name: 'cocoa butter' },
      { fraction: 0.5, name: 'icing sugar' },
    ],
    instruction: 'melted together',
  },
  carob: { name: 'carob powder', ingredientKeys: ['carob'] },
  tartarAndBicarbonate: {
    name: 'cream of tartar and bicarbonate of soda',
    ingredientKeys: ['creamOfTartar', 'bakingSoda'],
    components: [
      { fraction: 2 / 3, name: 'cream of tartar' },
      { fraction: 1 / 3, name: 'bicarbonate of soda' },
    ],
  },
  cocoaSyrup: {
    name: 'cocoa with maple syrup',
    ingredientKeys: ['cocoa', 'mapleSyrup'],
    components: [
      { fraction: 0.75, name: 'maple syrup' },
      { fraction: 0.25, name: 'cocoa powder' },
    ],
    instruction: 'warmed and whisked',
  },
  coconutGanache: {
    name: 'cocoa with coconut cream',
    ingredientKeys: ['cocoa', 'coconutCream', 'icingSugar'],
    isShopBought: true,
    possibleKeys: ['guarGum', 'sulphites'],
    components: [
      { fraction: 0.5, name: 'coconut cream' },
      { fraction: 0.25, name: 'cocoa powder' },
      { fraction: 0.25, name: 'icing sugar' },
    ],
    instruction: 'warmed, whisked and chilled',
  },
  thickenedLemon: {
    name: 'thickened lemon juice with sugar',
    ingredientKeys: ['lemon', 'sugar', 'water', 'cornflour'],
    components: [
      { fraction: 1 / 3, name: 'fresh lemon juice' },
      { fraction: 1 / 3, name: 'sugar' },
      { fraction: 1 / 3, name: 'water' },
      { quantity: 2, unit: 'tbsp', name: 'cornflour' },
    ],
    instruction: 'simmered until thick',
  },
  limeTamari: {
    name: 'gluten-free tamari with lime',
    ingredientKeys: ['glutenFreeTamari', 'lime'],
    isShopBought: true,
    possibleKeys: ['rice'],
    components: [
      { fraction: 0.5, name: 'gluten-free tamari' },
      { fraction: 0.5, name: 'fresh lime juice' },
    ],
  },
  limeAminos: {
    name: 'coconut aminos with lime',
    ingredientKeys: ['coconutAminos', 'lime'],
    isShopBought: true,
    components: [
      { fraction: 2 / 3, name: 'coconut aminos' },
      { fraction: 1 / 3, name: 'fresh lime juice' },
    ],
  },
  sweetTamarind: {
    name: 'tamarind with brown sugar',
    ingredientKeys: ['tamarind', 'sugar', 'water', 'salt'],
    isShopBought: true,
    components: [
      { fraction: 1 / 3, name: 'tamarind paste' },
      { fraction: 1 / 3, name: 'brown sugar' },
      { fraction: 1 / 3, name: 'water' },
      { quantity: 1, unit: 'tsp', name: 'salt' },
    ],
  },
  smokyPassata: {
    name: 'passata with smoked paprika',
    ingredientKeys: ['tomato', 'sugar', 'vinegar', 'paprika'],
    components: [
      { fraction: 0.75, name: 'plain passata' },
      { fraction: 0.25, name: 'brown sugar' },
      { quantity: 2, unit: 'tbsp', name: 'spirit vinegar' },
      { quantity: 2, unit: 'tsp', name: 'smoked paprika' },
    ],
    instruction: 'simmered until thick',
  },
  chilliVinegar: {
    name: 'fresh chillies blended with vinegar',
    ingredientKeys: ['chilli', 'vinegar', 'salt'],
    components: [
      { fraction: 2 / 3, name: 'fresh red chillies' },
      { fraction: 1 / 3, name: 'spirit vinegar' },
      { quantity: 1, unit: 'tsp', name: 'salt' },
    ],
  },
  chilliOliveOil: {
    name: 'chilli flakes in olive oil',
    ingredientKeys: ['chilli', 'oliveOil'],
    components: [
      { fraction: 0.75, name: 'warm olive oil' },
      { fraction: 0.25, name: 'chilli flakes' },
    ],
  },
  paprikaSalt: {
    name: 'paprika with cumin and salt',
    ingredientKeys: ['paprika', 'cumin', 'salt'],
    components: [
      { fraction: 0.5, name: 'paprika' },
      { fraction: 0.25, name: 'ground cumin' },
      { fraction: 0.25, name: 'salt' },
    ],
  },
  wholeSpices: {
    name: 'coriander seeds and peppercorns',
    ingredientKeys: ['coriander', 'blackPepper'],
    components: [
      { fraction: 2 / 3, name: 'coriander seeds' },
      { fraction: 1 / 3, name: 'black peppercorns' },
    ],
  },
  chilliFlakes: { name: 'chilli flakes', ingredientKeys: ['chilli'] },
  garlicPowder: { name: 'garlic powder', ingredientKeys: ['garlic'] },
  groundShiitake: { name: 'ground dried shiitake', ingredientKeys: ['mushroom'] },
  vanillaSyrup: {
    name: 'sugar syrup with vanilla',
    ingredientKeys: ['sugar', 'syrup', 'water', 'vanilla'],
    isShopBought: true,
    components: [
      { fraction: 0.5, name: 'sugar' },
      { fraction: 0.5, name: 'hot water' },
      { quantity: 2, unit: 'tsp', name: 'vanilla extract' },
    ],
  },
  spicedPassata: {
    name: 'spiced passata',
    ingredientKeys: ['tomato', 'cumin', 'coriander', 'turmeric'],
    components: [
      { fraction: 1, name: 'plain passata' },
      { quantity: 1, unit: 'tsp', name: 'ground cumin' },
      { quantity: 1, unit: 'tsp', name: 'ground coriander' },
      { quantity: 0.5, unit: 'tsp', name: 'turmeric' },
    ],
    instruction: 'simmered for 10 minutes',
  },
} satisfies Record<string, Product>;

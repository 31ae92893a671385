import { defineMembers, type FoodTable } from './foodDefinition';

export const LEGUMES = {
  legume: { aliases: 'pulses' },
  ...defineMembers('legume', {
    peanut: {
      aliases: 'groundnut, monkey nut, arachis, goober, beer nut, earthnut, peanut flour, pea nut',
    },
    soy: {
      aliases: `soya, soybean, soy bean, soya bean, soyabean, glycine max, soja, soybean sprouts,
        soy bean sprouts`,
    },
    lupin: {
      aliases: 'lupine, lupini, lupin flour, lupin bean, lupini bean, lupinus, tremoços, altramuz',
    },
    pea: {
      aliases: `petit pois, mangetout, mange tout, snow pea, sugar snap, snap pea, split pea,
        marrowfat, matar`,
    },
    chickpea: {
      aliases: 'chick pea, garbanzo, garbanzo bean, chana, channa, chana dal, Bengal gram, ceci',
    },
    lentil: { aliases: 'dal, dhal, daal, dahl, masoor, Puy' },
    bean: { aliases: 'bean flour' },
    carob: {
      aliases: `locust bean, locust bean gum, carob bean gum, E410, carob flour, carob seed flour,
        carob kernel flour, carob bean flour, locust bean flour`,
    },
    fenugreek: { aliases: 'methi, kasuri methi, kasoori methi' },
    tamarind: { aliases: 'imli, tamarind sauce' },
    guarGum: { aliases: 'guar, E412, guar flour, guar seed flour' },
    alfalfa: { aliases: 'alfalfa sprouts' },
  }),
  ...defineMembers('bean', {
    whiteBean: {
      aliases: `cannellini, cannellini bean, haricot, haricot bean, navy bean,
        great northern bean, flageolet, great northern, Tarbais, white bean flour, navy bean flour`,
    },
    kidneyBean: { aliases: 'rajma' },
    blackBean: { aliases: 'turtle bean, frijoles, black bean flour, black bean pasta' },
    pintoBean: { aliases: 'pinto, borlotti, borlotti bean, cranberry bean, refried beans' },
    butterBean: { aliases: 'butterbean, lima bean, gigantes' },
    greenBean: {
      aliases: `French bean, runner bean, string bean, haricot vert, wax bean, long bean,
        snake bean, romano bean`,
    },
    broadBean: {
      aliases: `fava, fava bean, faba, faba bean, ful, fava bean flour, faba bean flour,
        broad bean flour`,
    },
    mungBean: {
      aliases: `mung, moong, moong dal, bean sprout, beansprout, green gram, mung bean flour,
        mung bean sprouts`,
    },
    uradDal: { aliases: 'urad, urid, black gram, urad flour, urad dal flour' },
    adzukiBean: { aliases: 'adzuki, azuki, aduki, anko, red bean paste' },
    blackEyedBean: { name: 'black-eyed bean', aliases: 'black-eyed pea, cowpea' },
    pigeonPea: { aliases: 'toor, toor dal, tuvar, arhar, gungo pea, gandules, toovar, tur dal' },
  }),
  tofu: {
    aliases: 'bean curd, beancurd, aburaage, doufu, tahu, tau pok, inari, furu, koyadofu',
    contains: ['soy'],
  },
  ...defineMembers('tofu', {
    silkenTofu: { aliases: 'soft tofu' },
  }),
  edamame: { aliases: 'edamame beans, mukimame, edamame pasta', contains: ['soy'] },
  tempeh: { contains: ['soy'], mayContain: ['gluten'] },
  miso: {
    aliases: `miso paste, shiro miso, doenjang, soybean paste, taucu, hatcho, cheonggukjang,
      awase, yellow bean paste, fermented bean paste, Korean bean paste, soy bean paste,
      soya bean paste, dwenjang, toenjang`,
    contains: ['soy'],
    mayContain: ['gluten', 'rice'],
  },
  soySauce: {
    aliases: `soya sauce, shoyu, light soy, dark soy, light soy sauce, dark soy sauce,
      kecap manis, ketjap manis, Kikkoman, ganjang, honjozo, koikuchi, usukuchi, kecap asin, toyo`,
    contains: ['soy', 'wheat'],
  },
  tamari: { aliases: 'tamari sauce, tamari soy sauce', contains: ['soy'], mayContain: ['wheat'] },
  glutenFreeTamari: { name: 'gluten-free tamari', aliases: 'liquid aminos', contains: ['soy'] },
  texturedVegetableProtein: {
    aliases: 'TVP, soya mince, soy curls, soya chunks, soyrizo',
    contains: ['soy'],
    mayContain: ['wheat'],
  },
  yuba: { aliases: 'tofu skin, bean curd skin', contains: ['soy'] },
  natto: { contains: ['soy'], mayContain: ['mustard', 'wheat'] },
  okara: { contains: ['soy'] },
  soyFlour: { aliases: 'soya flour, kinako, soybean flour', contains: ['soy'] },
  soyDrink: { aliases: 'soy milk, soya milk, soymilk, soya drink', contains: ['soy'] },
  soyYogurt: { aliases: 'soya yogurt, soy yoghurt, soya yoghurt', contains: ['soy'] },
  soyCream: {
    aliases: 'soya cream, soy creamer, soya whipping cream, soy whipping cream',
    contains: ['soy'],
  },
  soyNutButter: { aliases: 'soy butter, WowButter, soy nut, soya nut', contains: ['soy'] },
  soyOil: { aliases: 'soybean oil, soya oil', contains: ['soy'] },
  peaDrink: { aliases: 'pea milk', contains: ['pea'], mayContain: ['sunflower'] },
  peaProtein: { aliases: 'pea flour', contains: ['pea'] },
  chickpeaFlour: {
    aliases: 'gram flour, besan, besan flour, garbanzo flour, garbanzo bean flour',
    contains: ['chickpea'],
  },
  chickpeaPasta: { aliases: 'Banza', contains: ['chickpea'], mayContain: ['pea'] },
  lentilPasta: { contains: ['lentil'] },
  lentilFlour: { contains: ['lentil'] },
  aquafaba: { contains: ['chickpea'] },
  hummus: {
    aliases: 'houmous, hummous, humous, hommus',
    contains: ['chickpea', 'tahini'],
    mayContain: ['garlic', 'lemon'],
  },
  falafel: {
    contains: ['chickpea'],
    mayContain: ['broadBean', 'wheat', 'sesame', 'garlic', 'onion'],
  },
  bakedBeans: { contains: ['whiteBean', 'tomato'], mayContain: ['mustard', 'corn', 'pork'] },
  poppadom: {
    aliases: 'papad, pappadum, papadum, poppadum',
    contains: ['uradDal'],
    mayContain: ['lentil', 'chickpea', 'wheat'],
  },
  soyIceCream: { aliases: 'soya ice cream', contains: ['soy'], mayContain: ['coconut'] },
} as const satisfies FoodTable;

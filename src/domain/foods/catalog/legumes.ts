import { CREAM_STYLES, YOGURT_STYLES } from './dairy';
import { combineAliases, defineMembers, type FoodTable } from './foodDefinition';

export const LEGUMES = {
  legume: { aliases: 'pulses' },
  ...defineMembers('legume', {
    peanut: {
      aliases: `groundnut, monkey nut, arachis, goober, beer nut, earthnut, peanut flour, pea nut,
        cacahuate, mungfali, moongphali, shengdana, kacang tanah, mandelona, Valencia peanut,
        ground nut oil, cocktail peanuts, redskin peanuts`,
    },
    soy: {
      aliases: `soya, soybean, soy bean, soya bean, soyabean, glycine max, soja, soybean sprouts,
        soy bean sprouts, daizu, kuromame, soy isolate, soya protein, soy protein, isoflavones,
        soy grits, soya bran, soy bran`,
    },
    lupin: {
      aliases: `lupine, lupini, lupin flour, lupin bean, lupini bean, lupinus, tremoços, altramuz,
        lupin flakes, tarwi, chocho, termis, turmus, lupine flour, lupin bran`,
    },
    pea: {
      aliases: `petit pois, mangetout, mange tout, snow pea, sugar snap, snap pea, split pea,
        marrowfat, matar, Pisum, pea shoots, dou miao, pease, vatana, carlin, mushy peas,
        garden pea`,
    },
    chickpea: {
      aliases: `chick pea, garbanzo, garbanzo bean, chana, channa, chana dal, Bengal gram, ceci,
        Cicer, chole, kabuli, kala chana, sattu, leblebi, dalia dal, roasted gram`,
    },
    lentil: {
      aliases: `dal, dhal, daal, dahl, masoor, Puy, beluga lentil, Castelluccio, Lens culinaris,
        mujaddara, misir, adas`,
    },
    bean: { aliases: 'bean flour, bean mix' },
    carob: {
      aliases: `locust bean, locust bean gum, carob bean gum, E410, carob flour, carob seed flour,
        carob kernel flour, carob bean flour, locust bean flour`,
    },
    fenugreek: { aliases: 'methi, kasuri methi, kasoori methi' },
    tamarind: { aliases: 'imli, tamarind sauce, asam jawa' },
    guarGum: { aliases: 'guar, E412, guar flour, guar seed flour' },
    alfalfa: { aliases: 'alfalfa sprouts' },
  }),
  ...defineMembers('bean', {
    whiteBean: {
      aliases: `cannellini, cannellini bean, haricot, haricot bean, navy bean, great northern bean,
        flageolet, great northern, Tarbais, white bean flour, navy bean flour, alubia,
        coco de Paimpol, soissons, corona bean, marrow bean, mayocoba, peruano, canary bean,
        fagioli`,
    },
    kidneyBean: { aliases: 'rajma' },
    blackBean: { aliases: 'turtle bean, frijoles, black bean flour, black bean pasta' },
    pintoBean: { aliases: 'pinto, borlotti, borlotti bean, cranberry bean, refried beans' },
    butterBean: { aliases: 'butterbean, lima bean, gigantes' },
    greenBean: {
      aliases: `French bean, runner bean, string bean, haricot vert, wax bean, long bean,
        snake bean, romano bean, flat bean, fine bean, bobby bean, yardlong bean, helda, snap bean,
        pole bean, cluster bean, winged bean, sitaw, Chinese long bean`,
    },
    broadBean: {
      aliases: `fava, fava bean, faba, faba bean, ful, fava bean flour, faba bean flour,
        broad bean flour, Vicia faba, field bean, horse bean, ful medames, foul medames, habas,
        bissara`,
    },
    mungBean: {
      aliases: `mung, moong, moong dal, bean sprout, beansprout, green gram, mung bean flour,
        mung bean sprouts, mungbean, moong flour, moong dal flour`,
    },
    uradDal: { aliases: 'urad, urid, black gram, urad flour, urad dal flour, matpe, matpe flour' },
    adzukiBean: { aliases: 'adzuki, azuki, aduki, anko, red bean paste' },
    blackEyedBean: {
      name: 'black-eyed bean',
      aliases: 'black-eyed pea, cowpea, cowpea flour, blackeye pea, lobia',
    },
    pigeonPea: { aliases: 'toor, toor dal, tuvar, arhar, gungo pea, gandules, toovar, tur dal' },
    mothBean: { aliases: 'matki' },
    horseGram: { aliases: 'kulthi' },
    lablab: { aliases: 'hyacinth bean, val dal' },
    teparyBean: { aliases: 'tepary' },
    bambaraBean: { aliases: 'bambara groundnut, bambara' },
    petai: { aliases: 'stink bean, sator' },
  }),
  tofu: {
    aliases: `bean curd, beancurd, aburaage, doufu, tahu, tau pok, furu, koyadofu, tau kwa, taukwa,
      tokwa, dubu, sundubu, atsuage, ganmodoki, douhua, taho, dougan, Tofoo, Nasoya, tofu puff`,
    contains: ['soy'],
  },
  ...defineMembers('tofu', {
    silkenTofu: { aliases: 'soft tofu' },
  }),
  edamame: { aliases: 'edamame beans, mukimame, edamame pasta', contains: ['soy'] },
  tempeh: { aliases: 'tempe', contains: ['soy'], mayContain: ['gluten'] },
  miso: {
    aliases: `miso paste, shiro miso, doenjang, soybean paste, taucu, hatcho, cheonggukjang, awase,
      yellow bean paste, fermented bean paste, Korean bean paste, soy bean paste, soya bean paste,
      dwenjang, toenjang, tauco, taucheo, tao jiew, huangjiang, aka miso, mugi miso, saikyo,
      dajiang, tuong`,
    contains: ['soy'],
    mayContain: ['gluten', 'rice'],
  },
  soySauce: {
    aliases: `soya sauce, shoyu, light soy, dark soy, light soy sauce, dark soy sauce, kecap manis,
      ketjap manis, Kikkoman, ganjang, honjozo, koikuchi, usukuchi, kecap asin, toyo, shiro shoyu,
      jiangyou, see ew, si-io, kicap, kecap, ketjap, sillao, Aloha shoyu, joseon ganjang`,
    contains: ['soy', 'wheat'],
  },
  tamari: { aliases: 'tamari sauce, tamari soy sauce', contains: ['soy'], mayContain: ['wheat'] },
  glutenFreeTamari: { name: 'gluten-free tamari', aliases: 'liquid aminos', contains: ['soy'] },
  texturedVegetableProtein: {
    aliases: `TVP, soya mince, soy curls, soya chunks, soyrizo, meal maker, Nutrela,
      Impossible beef`,
    contains: ['soy'],
    mayContain: ['wheat'],
  },
  yuba: { aliases: 'tofu skin, bean curd skin, soy wrappers, bean curd sheets', contains: ['soy'] },
  natto: { contains: ['soy'], mayContain: ['mustard', 'wheat'] },
  okara: { contains: ['soy'] },
  soyFlour: { aliases: 'soya flour, kinako, soybean flour', contains: ['soy'] },
  soyDrink: {
    aliases: `soy milk, soya milk, soymilk, soya drink, Bonsoy, Vitasoy, doujiang, tonyu,
      ${combineAliases('soya, soy', 'barista milk, based milk')}`,
    contains: ['soy'],
  },
  soyYogurt: {
    aliases: `soya yogurt, soy yoghurt, soya yoghurt, ${combineAliases('soya, soy', YOGURT_STYLES)}`,
    contains: ['soy'],
  },
  soyCream: {
    aliases: `soya cream, ${combineAliases('soya, soy', CREAM_STYLES)}`,
    contains: ['soy'],
  },
  soyCheese: {
    aliases: 'soya cheese, soya cream cheese, soy cream cheese, soya soft cheese',
    contains: ['soy'],
    mayContain: ['casein'],
  },
  soyCustard: { aliases: 'soya custard', contains: ['soy'], mayContain: ['egg', 'corn'] },
  soyNutButter: { aliases: 'soy butter, WowButter, soy nut, soya nut', contains: ['soy'] },
  soyOil: { aliases: 'soybean oil, soya oil', contains: ['soy'] },
  peaDrink: { aliases: 'pea milk', contains: ['pea'], mayContain: ['sunflower'] },
  peaProtein: { aliases: 'pea flour, pea pasta', contains: ['pea'] },
  chickpeaFlour: {
    aliases: 'gram flour, besan, besan flour, garbanzo flour, garbanzo bean flour',
    contains: ['chickpea'],
  },
  chickpeaPasta: { aliases: 'Banza', contains: ['chickpea'], mayContain: ['pea'] },
  lentilPasta: { contains: ['lentil'] },
  lentilFlour: { contains: ['lentil'] },
  aquafaba: { contains: ['chickpea'] },
  hummus: {
    aliases: 'houmous, hummous, humous, hommus, hummus dip, msabbaha',
    contains: ['chickpea', 'tahini'],
    mayContain: ['garlic', 'lemon'],
  },
  falafel: {
    contains: ['chickpea'],
    mayContain: ['broadBean', 'wheat', 'sesame', 'garlic', 'onion'],
  },
  bakedBeans: {
    contains: ['whiteBean', 'tomato'],
    mayContain: ['mustard', 'corn', 'pork'],
  },
  poppadom: {
    aliases: 'papad, pappadum, papadum, poppadum',
    contains: ['uradDal'],
    mayContain: ['lentil', 'chickpea', 'wheat'],
  },
  soyIceCream: { aliases: 'soya ice cream', contains: ['soy'], mayContain: ['coconut'] },
  fermentedLocustBean: {
    aliases: 'iru, dawadawa, soumbala, netetou',
    contains: ['carob'],
    mayContain: ['soy'],
  },
  beanFritters: {
    aliases: 'akara, acarajé, moi moi, moin moin, koose',
    contains: ['bean'],
    mayContain: ['egg', 'crustaceans', 'fish', 'wheat', 'onion'],
  },
} as const satisfies FoodTable;

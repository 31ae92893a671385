import { createVocabulary } from './createVocabulary';

const CASE_ENDING_PATTERN = /(?<=.{3})(?:ami|ach|ego|ych|ich|ow|ej|em|ym|ie|[aeiouy])$/;

export const POLISH_VOCABULARY = createVocabulary({
  heading: 'składniki',
  foods: {
    milk: 'mleko, mlekiem, mleczny, serwatka, serwatkowy, laktoza, maślanka, kazeina',
    butter: 'masło',
    cream: 'śmietana, śmietanka',
    cheese: 'ser, twaróg',
    yogurt: 'jogurt',
    egg: 'jaja, jajka, jajek, jajeczny, żółtko',
    peanut: 'arachidowe, orzeszki|orzechy ziemne|arachidowe',
    nuts: 'orzechy, orzech, orzechowy',
    almond: 'migdały',
    hazelnut: 'orzechy laskowe',
    walnut: 'orzechy włoskie',
    cashew: 'nerkowca, orzechy nerkowca',
    pistachio: 'pistacje, orzechy pistacjowe',
    gluten: 'gluten',
    wheat: 'pszenica, pszenny',
    barley: 'jęczmień, jęczmienia, jęczmienny',
    rye: 'żyto, żytni, żytnia',
    oats: 'owies, owsa, owsiany',
    soy: 'soja, soi, sojowy',
    sesame: 'sezam, sezamowy',
    mustard: 'gorczyca, musztarda',
    celery: 'seler',
    lupin: 'łubin',
    sulphites: 'siarczyny, pirosiarczyn, dwutlenek|dwutlenku siarki',
    fish: 'ryby, rybny, łosoś, tuńczyk, śledź',
    crustaceans: 'skorupiaki, krewetki',
    molluscs: 'mięczaki',
    cocoa: 'kakao, masło kakaowe',
    coconut: 'kokosowy, mleko|orzech kokosowe',
    sugar: 'cukier',
    salt: 'sól',
    oil: 'olej',
    water: 'woda',
  },
  keywords: {
    and: 'i, oraz',
    or: 'lub, i/lub',
    negation: 'bez',
    denial: 'nie',
    warningPrefix: 'może|mogą zawierać, może również|także zawierać, śladowe, możliwa obecność',
    warningContext: 'zakładzie, zakładu',
    claimPrefix: 'nie zawiera',
    declaration: 'zawiera',
    statementEnd: 'składniki',
  },
  neutralWords: `aromat barwnik białko cebula cytrynowy drożdże ekstrakt emulgator glukozowy ilości
    inne kakaowy kwas lecytyna marchew mąka nasiona naturalny odtłuszczone palmowy pełne pochodne
    produkt proszku przyprawy roślinny rzepakowy skrobia słonecznikowy spulchniające substancje
    suszony syrop tłuszcz w z zawierające zboża`,
  markerWords: `mleko mleka mleczna mleczny serwatka śmietana jaja jaj jajka arachidowe orzechy
    orzechów orzeszki migdały pszenna pszenny pszenne jęczmienny jęczmienne sojowa sojowe sojowy
    sezam ryby gorczyca seler cukier olej zawiera zawierać`,
  glutenFreeClaim: { phrase: 'bezglutenowy', type: 'qualifier' },
  stemWord: word => word.replace(CASE_ENDING_PATTERN, ''),
  hasElision: false,
});

/** The US wording of each British term that the translation uses. A phrase precedes its words. */
const US_TERMS: Record<string, string> = {
  'carry on using': 'keep using',
  'carry on': 'continue',
  'at hand': 'on hand',
  'change phone': 'change phones',
  'clinic’s letters': 'clinic’s paperwork',
  'clinic’s letter': 'clinic’s paperwork',
  'feeling sick': 'nausea',
  'groundnut oil': 'peanut oil',
  'hospital is needed': 'hospital care is needed',
  'needs hospital': 'needs hospital care',
  'in date until': 'good until',
  'in-date': 'unexpired',
  'ingredients and method': 'ingredients and directions',
  'read out': 'read aloud',
  'spelt like': 'spelled like',
  'straight away': 'right away',
  'three or more vomits': 'vomiting three or more times',
  'tin sizes': 'pan sizes',
  'use the toilet': 'use the bathroom',
  'works out': 'calculates',
  'night-time': 'nighttime',
  'set-up': 'setup',
  'shop-bought': 'store-bought',
  adrenaline: 'epinephrine',
  behaviour: 'behavior',
  biscuit: 'cookie',
  biscuits: 'cookies',
  carer: 'caregiver',
  carers: 'caregivers',
  celeriac: 'celery root',
  coeliac: 'celiac',
  colour: 'color',
  diarrhoea: 'diarrhea',
  expiry: 'expiration',
  favourite: 'favorite',
  favourites: 'favorites',
  gelatine: 'gelatin',
  licence: 'license',
  licences: 'licenses',
  molluscs: 'mollusks',
  mum: 'mom',
  grandad: 'grandpa',
  omelette: 'omelet',
  pack: 'package',
  packs: 'packages',
  prawns: 'shrimp',
  recognised: 'recognized',
  sanitiser: 'sanitizer',
  sulphites: 'sulfites',
  torch: 'flashlight',
  yoghurt: 'yogurt',
};

/** Whole strings, whose words are not British in other contexts. */
const US_STRINGS: Record<string, string> = {
  Method: 'Directions',
  'Phone {{name}}': 'Call {{name}}',
};

/** Regular expressions for whole words. Each also matches with a plural or verb ending. */
const BRITISH_SPELLINGS = String.raw`
  \w{3,}(?<!w|o|a|u)is(?:e|er|ing|ation|able) \w+lys(?:e|ing)
  \w*(?:arm|behavi|col|fav|flav|harb|hon|hum|lab|neighb|od|sav|vap)our\w*
  \w*(?:cent|fib|lit|met|theat)re \w*(?:cancel|devil|dial|label|level|model|signal|travel)l(?:ed|ing|er)
  \w*(?:aemi|anaesth|coeli|faec|haem|oedem|oesoph|paed|rrhoe|sulph)\w* (?:de|of)fence licence practis\w+
  ageing aluminium amongst anticlockwise catalogue chilli cosy enrol fulfil gelatine glycerine grey
  judgement lasagne learnt liquorice matt mollusc mould omelette per.cent pitta programme pyjamas tartare whilst yoghurt`;

const BRITISH_WORDS = String.raw`
  A&E aubergine beetroot bicarbonate.of.soda bin boiled.sweet broad.bean caster.sugar chemist
  childminder cling.?film cooker cornflour courgette crèche crisps cutlery desiccated double.cream
  dummy fish.finger flaked.almond fortnight GP hob holiday icing.sugar jug kitchen.roll lolly
  mangetout minced.(?:beef|pork|turkey) mobile.number mummy napp(?:y|ie) nursery pak.choi paracetamol
  passata plain.flour postcode pram prawn pushchair raising.agent rapeseed.oil rubbish rucksack
  salbutamol self-raising (?:a|the|another|in|from|some).shop single.cream soya\w* spring.onion
  stock.cube swede sweetcorn takeaway (?:un)?tick tin tinned treacle wholemeal (?:oat|soy|rice|almond).drink`;

/** US words that `BRITISH_SPELLINGS` also matches. */
const SHARED_WORD_PATTERN =
  /^(?:un)?(?:advertis|advis|compris|compromis|concis|exercis|expertis|paradis|precis|premis|promis|revis|sunris|supervis|surpris)/i;

const TERM_PATTERN = new RegExp(`\\b(?:${Object.keys(US_TERMS).join('|')})\\b(?!}}| care)`, 'gi');

const WORD_PATTERN = new RegExp(
  `\\b(?:${`${BRITISH_SPELLINGS} ${BRITISH_WORDS}`.trim().split(/\s+/).join('|')})(?:e?s|e?d|ing)?\\b(?!}})`,
  'gi'
);

/** Replaces the known British terms of `text`, and keeps an initial capital. */
export function toUsEnglish(text: string) {
  return (
    US_STRINGS[text] ??
    text.replace(TERM_PATTERN, term => {
      const usTerm = US_TERMS[term.toLowerCase()]!;
      return /^[A-Z]/.test(term) ? usTerm[0]!.toUpperCase() + usTerm.slice(1) : usTerm;
    })
  );
}

export function findBritishWords(text: string) {
  const words = text.match(WORD_PATTERN)?.filter(word => !SHARED_WORD_PATTERN.test(word)) ?? [];
  const terms = Object.hasOwn(US_STRINGS, text) ? [text] : (text.match(TERM_PATTERN) ?? []);
  return [...new Set([...terms, ...words])];
}

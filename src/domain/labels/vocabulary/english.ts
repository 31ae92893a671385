import { ENGLISH_VOCABULARY } from '@/domain/foods/vocabulary/english';

import {
  collectOpeningPhrases,
  createCueWords,
  createFoodEntries,
  createKeywordEntries,
  createNeutralEntry,
  parsePhrases,
  type CuePhrases,
  type FoodPhrases,
  type KeywordPhrases,
} from './createEntries';
import type { LabelVocabulary } from './labelVocabulary';

/** Phrases that mean something else on a label than in a recipe. */
const FOODS: FoodPhrases = {
  foodColouring: `colour|color|colouring|coloring|colorant|dye (|:|[ caramel,
    colour|color|colouring|coloring|colorant|dye caramel, caramel ( colour|color, caramel E150,
    caramel colouring|coloring, caramel for colour|color, ordinary caramel,
    caramel I|II|III|IV`,
  // Literal translations of the legal term for tree nuts in other European languages.
  treeNuts: 'shell|shelled|nut fruits, fruit shell, fruit in|with shell, shell nuts',
  // Machine translation gives the verb for the cereal.
  spelt: 'spelled',
  gluten: 'gluten containing cereals|grains, cereals|grains containing|with gluten',
  flavouring: 'flavour, flavor',
  grain: 'cereal',
  oats: 'oat flakes',
  wheat: 'wheat flour',
  burntSugar: 'caramel',
  sugar: 'caramel syrup|sugar, caramel sugar syrup, burnt|candi|candy sugar',
  butter: 'pastry butter',
  driedPotato: 'potato flakes|granules',
  soyLecithin: 'lecithin soy|soya, lecithin from|of soy|soya',
  sunflowerLecithin: 'lecithin sunflower, lecithin from|of sunflower',
  sourdoughStarter: 'sourdough',
  // The statement of cocoa content refers to the product itself, and names no further ingredient.
  cocoa: `unsweetened chocolate, chocolate mass, minimum|solids|content in chocolate,
    minimum|solids|content in the|dark chocolate, minimum|solids|content in the dark chocolate`,
};

const KEYWORDS: KeywordPhrases = {
  warningPrefix: `may|might|can|could contain|include, may|might|can|could also|still contain,
    may occasionally|sometimes|possibly|inadvertently|unintentionally|accidentally contain,
    may potentially|therefore contain, possibly contains, may be contain, traces of,
    possible presence, presence of, cross contact|contamination, come in|into contact,
    also handles|processes|packs|packages|manufactures|produces, we handle, may be present :,
    may conatin|contian|cont.|cont, maycontain, my contain, may be exposed,
    may have been in contact, that|which handles|processes, also uses, allergens handled|processed,
    potential|possible allergens`,
  warningContext: `may have, trace, facility, factory, equipment, premises, machinery, alongside,
    shared|same|production|packing|processing|manufacturing line,
    line that|which|handling|processing|shared|where|with|used,
    a|same|our|shared plant|bakery|kitchen|site|place|workshop|building|location|space|room,
    an|same|shared area|environment|establishment,
    made|produced|packed|prepared|manufactured|baked where,
    kitchen|bakery|site|area|environment where, shared|same fryer|oven|utensil, the same oil,
    contamination, we also make|bake|produce|pack`,
  warningSuffix: `may|might|could be present, may also be present,
    are|is also handled|processed|packed, are|is handled,
    are|is used|present|processed in|on the same,
    are|is used|present|processed in our|this|the factory|facility|bakery|kitchen|plant,
    are|is used|present on site, cannot be ruled out, cannot be excluded,
    used|handled elsewhere, are|is used elsewhere, allergy should not|avoid`,
  disclaimer: `unsuitable, un suitable, not|isn't suitable|recommended|safe, not be suitable,
    cannot|can't|not guarantee|guaranteed, cannot|can't|not be guaranteed, unable to guarantee,
    cannot|can't|not|don't promise|claim|confirm|say, don't guarantee,
    not for people|persons|those|anyone, not|isn't appropriate|advised|advisable, avoid if,
    not|don't eat|consume if, cannot|can't|not rule out, cannot|can't|not exclude`,
  denial: `not, neither, isn't, aren't, don't, doesn't, won't, cannot, can't, never, unable,
    no longer, no guarantee, almost, nearly, virtually, practically`,
  and: 'ingredients and',
  claimPrefix: `free from|of, does|do not contain|process|handle|use, contains no, made without,
    doesn't|don't contain|process|handle|use, made with no, not|isn't|aren't|never made of|with|from,
    in a facility|factory free from|of, in a dedicated facility|factory free from|of`,
  suitability: 'suitable|safe for',
  condition: `allergy, intolerance, sufferers, allergy|allergic|intolerance|intolerant to`,
  declaration: 'contains',
  statementEnd: `ingredients, allergy|allergen advice|information|statement|warning,
    for allergens, made with|from|of, except, but, unless`,
  delimiter: `that|which contain, that|which also contain, incl., a plant based|extract|source,
    other ingredients, products|foods|items made with|from, ingredients such as,
    ingredients derived from`,
  nutritionHeading: `nutrition, nutritional information|values|facts, typical values, energy,
    calories, serving size, total fat, carbohydrate, of which, saturates`,
  // Unlike a neutral word, a form can be a whole item, so it is not taken for a misread allergen.
  form: 'fat, solid, flake, cut, mild, net',
  additiveClass: 'dye, preservative, antioxidant, emulsifier, colour, color, agent, INS, E',
  neutral: `eg, 40|50|100|120 grain, Mon-Fri, Mon to Fri, trace elements|minerals,
    product of Brazil, made in Brazil, no added sugar|salt, low in sugar|salt,
    allergenic ingredients|substances|foods`,
};

const NEUTRAL_WORDS = `
  activity additive adds adult adverse advice africa agricultural allergic alliance although
  america antibiotic appliance approved approximate asc asia attention australia average baker
  bakery balance balanced belgium bin bio biodynamic bioengineered biological box brand caged
  canada capital care caught caution certification chemical choke choking city co coagulant code
  colorant colourant com comment complete constituent consume consumer consumption cultivation
  contact contribute controlled copyright corp corporation creamy customer damaged defrosting
  dietary dispose distributed effect effort email emulsifying engineered europe everyone exceeding
  excessive excluding exhausted expiry expressed extractive fair fao finished following fragment
  freephone freezing front general genetically germany greece grown guarantee guerande guideline
  handle harvested hazard health healthy herbal highlighted hormone humidity hydrolysate
  hydrolyzate identical improve inc indicated infant information infusion insignificant intake
  ireland irradiated kcal kingdom kj laxative lid lifestyle limited listed litter llc ltd maltit
  maltite manufactured manufacturer mass matter mechanically monounsaturated msc naturally nature
  negligible netherlands nonnutritive normal norway nutritive occasional occur occurring odor odour
  olein opening org organically packaging panel percentage phenylalanine phenylketonurics piping
  plc polyunsaturated popping preparation present preserve produce produced production promote
  proprietary provide purchase question rainforest ratio rbgh rbst recyclable recycle recycling
  reference refreeze refund registered remain remove responsible responsibly retard retention
  reverse road rspca rspo satisfaction satisfied saturated service settling shake shown significant
  sold source special spent spoilage stabilising stabilizing standards statutory stearin stearine
  storage street substance sunlight supervise switzerland tel telephone thailand thereof thoroughly
  trade traded trademark trans transit treated trivial typical underlined united unsaturated
  upright utz value variable varied vary vegetal vietnam visit warning website widely wt www year
  argentina austria bolivia bulgaria chile china colombia denmark ecuador egypt france ghana
  hungary india indonesia italy japan kenya mexico morocco paraguay peru philippines poland
  portugal spain subarea sweden tunisia ukraine`;

const CUES: CuePhrases = {
  continuation: `of, with, from, for, in, on, to, a, an, the, other, including, containing, such as,
    may, not, cannot, also, that, which, where, handles, uses, using, processes, people, those,
    as, plus, be, is, are, by, shared, same, anyone, someone, customers, allergic, might, could,
    see, allergy|allergen advice|information|statement|warning`,
  negativeAnswer: 'no, n, nope, false, not guaranteed',
  positiveAnswer: 'yes, y, yep, true, absolutely, ✓, ✔, ✅',
  modal: 'may',
  allergens: `allergen, allergy|allergen advice|information|statement|warning,
    allergenic ingredients|substances|foods`,
  nonFood: `bone, shell, pit, stone, pip, fragment, stem, stalk, husk, kernel, sediment, shot,
    alcohol, caffeine, phenylalanine`,
  trace: 'trace, contamination',
  retraction: 'guarantee, guaranteed, promise, trace, contamination, contact, rule, ruled, present',
  contrast: 'but, however, although, though',
  backReference: 'do, does, may, might, it, them',
  pronoun: 'it, them, they, this, these, those',
  clauseConnector: 'as, because, since, along, alongside, together, too, plus',
  handling: 'handle, handled, handling, use, uses, used, using',
  sharedUse: 'also, same, shared, alongside, handles, handling, processes',
  derivative: 'derivative, product',
  imitationConnector: 'to, for',
  flavour: 'flavour, flavor, flavoured, flavored, flavouring, flavoring, style, type',
  additive: 'artificial',
};

const SENTENCE_OPENINGS = `it is, this|the|our product|food|item is, our products are, product is,
  has been, was made, made|produced|packed|packaged|prepared|manufactured|processed|baked in,
  please note:, warning:, caution:, as well as, absence of, allergens:, contains:`;

/** The allergenic words that labels print. The catalog's rarer names resemble too many others. */
const PRINTED_NAMES = `milk, dairy, whey, lactose, casein, caseinate, butter, buttermilk,
  butterfat, milkfat, cream, cheese, yogurt, yoghurt, ghee, Cheddar, mozzarella, Parmesan, ricotta,
  mascarpone, egg, eggs, yolk, albumen, mayonnaise, peanuts, groundnut, nuts, nut, tree nuts,
  almonds, hazelnuts, walnuts, cashews, pecans, pistachios, macadamia, Brazil nuts, marzipan,
  nougat, praline, shell fruit, fruit shell, gluten, wheat, flour, semolina, durum, spelt, barley,
  malt, malted, rye, oats, oatmeal, couscous, breadcrumbs, soy, soya, soybeans, soy sauce, tofu,
  sesame, tahini, mustard, celery, celeriac, lupin, sulphites, sulfites, metabisulphite,
  metabisulfite, sulphur|sulfur dioxide, fish, anchovy, salmon, tuna, sardines, mackerel, haddock,
  pollock, herring, shellfish, crustaceans, prawns, shrimp, crab, lobster, molluscs, mussels,
  oysters, squid, scallops, clams, pesto, biscuit, shoyu, wafers, dough, noodles`;

export const ENGLISH_LABEL_VOCABULARY: LabelVocabulary = {
  ...ENGLISH_VOCABULARY,
  baseVocabulary: ENGLISH_VOCABULARY,
  accentedLetters: 'é',
  heading: 'ingredient',
  markerWords:
    'milk cream whey ghee egg nut wheat flour panko naan udon soy soya shoyu fish contain',
  cueWords: { ...ENGLISH_VOCABULARY.cueWords, ...createCueWords(CUES, ENGLISH_VOCABULARY) },
  getFoodNames: () => parsePhrases(PRINTED_NAMES),
  getOpeningPhrases: () => collectOpeningPhrases(KEYWORDS, CUES, SENTENCE_OPENINGS),
  getEntries: () => [
    ...createFoodEntries(FOODS),
    ...createKeywordEntries(KEYWORDS),
    {
      phrases: ['coeliac', 'celiac'],
      meaning: { type: 'postfixQualifier', clearedKeys: ['gluten'], imitatedKeys: [] },
    },
    createNeutralEntry(NEUTRAL_WORDS),
  ],
};

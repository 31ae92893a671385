import { ENGLISH_VOCABULARY } from '@/domain/foods/vocabulary/english';
import type { Vocabulary } from '@/domain/foods/vocabulary/vocabulary';

import {
  createFoodEntries,
  createKeywordEntries,
  createNeutralEntry,
  type FoodPhrases,
  type KeywordPhrases,
} from './createEntries';

/** Phrases that mean something else on a label than in a recipe. */
const FOODS: FoodPhrases = {
  foodColouring: `colour|color|colouring|coloring|colorant|dye (|:|[ caramel,
    colour|color|colouring|coloring|colorant|dye caramel, caramel ( colour|color, caramel E150,
    caramel colouring|coloring, caramel for colour|color`,
  // Literal translations of the legal term for tree nuts in other European languages.
  treeNuts: 'shell|shelled|nut fruits, fruit shell, fruit in|with shell, shell nuts',
  gluten: 'gluten containing cereals|grains, cereals|grains containing|with gluten',
  grain: 'cereal',
  wheat: 'wheat flour',
  burntSugar: 'caramel',
  sourdoughStarter: 'sourdough',
  cocoa: 'unsweetened chocolate, chocolate mass',
};

const KEYWORDS: KeywordPhrases = {
  warningPrefix: `may|might|can|could contain|include, may|might|can|could also|still contain,
    may occasionally|sometimes|possibly contain, possibly contains, may have, may be contain,
    trace, traces of, possible presence, presence of, cross contact|contamination,
    come in|into contact, facility, factory, equipment, premises, machinery,
    shared|same|production line, a line that|which, lines that|which|handling,
    a|an|same|our|shared plant|bakery|kitchen|site|area|environment|workshop|building|establishment,
    also handles|processes|packs|packages|manufactures|produces, alongside, we handle,
    may be present :`,
  warningSuffix: `may|might|could be present, may also be present, are|is also handled|processed,
    are|is handled`,
  disclaimer: `unsuitable, not|isn't suitable|recommended|safe, not be suitable,
    cannot|can't|not guarantee|guaranteed, cannot|can't|not be guaranteed, unable to guarantee`,
  negation: "isn't, aren't, cannot, can't, never, unable",
  and: 'ingredients and',
  claimPrefix: `free from|of, does|do not contain|process|handle|use, doesn't contain, contains no,
    made without, made with no, not made of|with|from`,
  suitability: 'suitable|safe for',
  condition: `allergy, intolerance, sufferers, allergy|allergic|intolerance|intolerant to`,
  declaration: 'contains',
  statementEnd: `ingredients, allergy|allergen advice|information|statement|warning,
    made with|from|of, except, but, unless`,
  delimiter: 'that|which contain, that|which also contain, incl., a plant based, other ingredients',
  nutritionHeading: `nutrition, nutritional information|values|facts, typical values, energy,
    calories, serving size, total fat, carbohydrate, of which, saturates`,
  additiveClass: 'preservative, antioxidant, emulsifier, colour, color, agent, INS, E',
  neutral: `trace elements|minerals, product of Brazil, made in Brazil, no added sugar|salt,
    low in sugar|salt`,
};

const NEUTRAL_WORDS = `
  activity additive adds adverse africa agricultural allergic alliance although america antibiotic
  approved asc asia attention australia bakery balance belgium bio bioengineered biological canada
  capital care caught caution certification chemical choke co coagulant colorant colourant com
  complete constituent consume consumption controlled creamy dietary distributed dye effect effort
  emulsifying engineered europe exceeding excessive excluding exhausted expiry expressed
  extractive fair fao finished following fragment genetically germany greece grown harvested
  herbal highlighted hormone hydrolysate hydrolyzate identical improve inc indicated information
  infusion insignificant ireland irradiated kcal kj laxative listed llc ltd manufactured
  manufacturer mass matter mechanically msc naturally nature negligible net netherlands
  nonnutritive norway nutritive occasional occurring olein opening org organically packaging
  percentage phenylalanine phenylketonurics popping preparation present preserve produce produced
  production promote proprietary provide rainforest ratio rbgh rbst remain responsible responsibly
  retard retention rspca rspo shown source special spent spoilage stabilising stabilizing
  standards stearin storage substance sunlight switzerland thailand trade traded treated trivial
  underlined utz value variable vary vegetal vietnam warning wt www year`;

export const ENGLISH_LABEL_VOCABULARY: Vocabulary = {
  ...ENGLISH_VOCABULARY,
  baseVocabulary: ENGLISH_VOCABULARY,
  getEntries: () => [
    ...createFoodEntries(FOODS),
    ...createKeywordEntries(KEYWORDS),
    createNeutralEntry(NEUTRAL_WORDS),
  ],
};

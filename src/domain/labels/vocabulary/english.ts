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
  cocoa: 'unsweetened chocolate, chocolate mass',
};

const KEYWORDS: KeywordPhrases = {
  warningPrefix: `may|might|can|could contain|include, may|might|can|could also|still contain,
    may occasionally|sometimes|possibly contain, possibly contains, may have, may be contain,
    trace, traces of, possible presence, presence of, cross contact|contamination,
    come in|into contact, facility, factory, equipment, premises, machinery,
    shared|same|production line, a line that|which, lines that|which|handling,
    a|an|same|our|shared plant|bakery|kitchen|site|area|environment|workshop|building|establishment,
    also handles|processes|packs|packages|manufactures|produces, alongside, we handle`,
  warningSuffix: `may|might|could be present, may also be present, are|is also handled|processed,
    are|is handled`,
  disclaimer: `unsuitable, not|isn't suitable|recommended|safe, not be suitable,
    cannot|can't|not guarantee|guaranteed, cannot|can't|not be guaranteed, unable to guarantee`,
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
  neutral: 'trace elements|minerals',
};

const NEUTRAL_WORDS = `
  alliance rainforest utz rspo msc asc fair trade traded certification standards mass balance
  information www com org co ltd inc llc manufactured manufacturer produced produce production
  packaging distributed imported grown harvested caught responsibly biological agricultural
  controlled source naturally occurring present highlighted underlined capital listed indicated
  shown allergic vary value kj kcal net wt storage consume consumption sunlight opening expiry
  laxative effect excessive phenylalanine phenylketonurics attention activity adverse caution
  warning choke care effort although remain occasional fragment year following exceeding
  promote preserve retention retard spoilage improve provide insignificant trivial negligible
  dietary adds ins additive nature identical substance matter vegetal finished expressed excluding
  bioengineered genetically engineered treated rbst rbgh hormone antibiotic mechanically`;

export const ENGLISH_LABEL_VOCABULARY: Vocabulary = {
  ...ENGLISH_VOCABULARY,
  baseVocabulary: ENGLISH_VOCABULARY,
  getEntries: () => [
    ...createFoodEntries(FOODS),
    ...createKeywordEntries(KEYWORDS),
    createNeutralEntry(NEUTRAL_WORDS),
  ],
};

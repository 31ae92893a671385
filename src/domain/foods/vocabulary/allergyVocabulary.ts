import { splitList } from '../tokenizeText';
import type { FoodKey } from '../types';
import { ENGLISH_VOCABULARY } from './english';
import type { Vocabulary, VocabularyEntry } from './vocabulary';

/** Names of conditions, and words that mean something else as an allergy than in a recipe. */
const CONDITION_NAMES: [FoodKey, string][] = [
  ['milk', 'CMPA, CMA, CMPI, galactosaemia, galactosemia'],
  ['gluten', 'coeliac, celiac, NCGS'],
  ['redMeat', 'alpha gal, mammal'],
  ['broadBean', 'favism, G6PD'],
  ['foodColouring', 'dye, colour, color'],
];

const STOP_WORDS = `allergy, allergic, allergen, intolerance, intolerant, sensitivity, sensitive,
  disease, syndrome, deficiency, reaction, anaphylaxis, anaphylactic, FPIES, IgE, non IgE, mediated,
  protein, product, food, derivative, family, all, any, other, some, most, also, especially, only,
  both, kind, type, of, the, a, an, to, and, or, with, plus, including, like, such as, eg, e.g.,
  raw, cooked, uncooked, baked, fresh, dried, whole, red, green, white, black, yellow, artificial,
  mild, moderate, severe, suspected, possible, possibly, maybe, no, not, but, except, free, avoid,
  trace, containing, etc, is, are, ok, okay, fine, tolerates, tolerated`;

/** Listed to exclude them from fuzzy matching. They stay unresolved. */
const NON_FOOD_ALLERGENS = `pollen, birch, grass, ragweed, latex, dust, mite, mould, mold, cat, dog,
  horse, dander, wasp, bee, sting, venom, penicillin, aspirin, sulfa, sulpha, nickel, histamine`;

function getAllergyEntries(): VocabularyEntry[] {
  return [
    ...CONDITION_NAMES.map(([key, list]): VocabularyEntry => ({
      phrases: splitList(list),
      meaning: { type: 'food', key },
    })),
    { phrases: splitList(NON_FOOD_ALLERGENS), meaning: { type: 'neutral' } },
    { phrases: splitList(STOP_WORDS), meaning: { type: 'delimiter' } },
  ];
}

/** The words of a free-text allergy that are not food names. */
export const ALLERGY_VOCABULARY: Vocabulary = {
  ...ENGLISH_VOCABULARY,
  getEntries: getAllergyEntries,
};

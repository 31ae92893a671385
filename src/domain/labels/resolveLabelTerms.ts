import { getFoodKey, hasType, isPhraseBoundary, type Term } from '@/domain/foods/findTerms';
import { getFoodContents } from '@/domain/foods/foodContents';
import { getSourceKeys, isKindOfAny } from '@/domain/foods/foodGraph';
import { readTerms } from '@/domain/foods/matchFoods';
import type { FoodKey } from '@/domain/foods/types';
import { ENGLISH_VOCABULARY } from '@/domain/foods/vocabulary/english';
import { isCue, type Meaning, type Vocabulary } from '@/domain/foods/vocabulary/vocabulary';
import { getVocabularyIndex } from '@/domain/foods/vocabulary/vocabularyIndex';

import { findForeignLanguage, getEnglishStem } from './findForeignLanguage';
import { isCommonAllergenFood, isSentenceBoundary } from './labelTerms';
import { LABEL_VOCABULARIES } from './vocabulary';

/** Foods whose default source no longer applies when another is named: "farine de riz". */
export const SOURCE_DEPENDENT_KEYS: readonly FoodKey[] = [
  'flour',
  'semolina',
  'bran',
  'sourdoughStarter',
  'pasta',
  'starch',
  'lecithin',
  'oil',
  'vegetableProtein',
];
const PLANT_GROUP_KEYS: readonly FoodKey[] = [
  'grain',
  'legume',
  'seed',
  'treeNuts',
  'chestnut',
  'vegetable',
  'fruit',
  'cocoa',
  'mustard',
  'palmOil',
  'tapiocaStarch',
  'curryPowder',
];
/** "Vegetable starch" and "cereal flour" do not name their source. */
const UNSPECIFIC_KEYS: readonly FoodKey[] = ['vegetable', 'grain'];
const LECITHIN_KEYS: readonly FoodKey[] = [
  'lecithin',
  'soyLecithin',
  'sunflowerLecithin',
  'rapeseedLecithin',
];
/** The length of "lécithine de soja". */
const MAX_NAME_TERM_COUNT = 3;
/** Shorter English names are too often other words in another language: "sole", "torte". */
const MIN_LOANWORD_LENGTH = 6;
const GRAM_AMOUNT_PATTERN = /[\s:<]{1,4}[\d.,]{1,5}\s?g\b/iy;
const CODE_SEPARATOR_PATTERN = /[,/]/;
const ADDITIVE_CODE_PATTERN = /\d/;

function findFoodMeaning(value: string, vocabulary: Vocabulary): Meaning | undefined {
  const meaning = getVocabularyIndex(vocabulary).getMeaning(value);
  return meaning?.type === 'food' ? meaning : undefined;
}

function findLoanwordMeaning(term: Term, text: string): Meaning | undefined {
  const word = text.slice(term.start, term.end);
  const language = findForeignLanguage(term, text);
  if (language) {
    return readTerms(word, LABEL_VOCABULARIES[language]).find(getFoodKey)?.meaning;
  }
  const stem = word.length >= MIN_LOANWORD_LENGTH ? getEnglishStem(word) : '';
  return stem.length >= MIN_LOANWORD_LENGTH ? findFoodMeaning(stem, ENGLISH_VOCABULARY) : undefined;
}

/** Reads an allergen that text recognition split in two: "se same". */
function findSplitWordMeaning(
  terms: Term[],
  index: number,
  vocabulary: Vocabulary
): Meaning | undefined {
  return [index - 1, index]
    .map(firstIndex => `${terms[firstIndex]?.value}${terms[firstIndex + 1]?.value}`)
    .map(word => findFoodMeaning(vocabulary.stemWord(word), vocabulary))
    .find(meaning => meaning?.type === 'food' && isCommonAllergenFood(meaning.key));
}

function isPlantFood(term: Term | undefined): boolean {
  const key = getFoodKey(term);
  return key !== null && !UNSPECIFIC_KEYS.includes(key) && isKindOfAny(key, PLANT_GROUP_KEYS);
}

/** Returns true for "Reismehl" and "Reis-Mehl". */
export function hasSourceInCompound(terms: Term[], index: number, text: string): boolean {
  const previousTerm = terms[index - 1];
  const term = terms[index];
  if (!previousTerm || !term) {
    return false;
  }
  const isSameWord =
    previousTerm.start === term.start || text.slice(previousTerm.end, term.start) === '-';
  return isSameWord && (isPlantFood(previousTerm) || hasSourceInCompound(terms, index - 1, text));
}

/** Returns true for "farine complète de riz". */
function hasSourceAfter(terms: Term[], index: number): boolean {
  let nextIndex = index + 1;
  while (hasType(terms[nextIndex], 'neutral') || hasType(terms[nextIndex], 'sourceConnector')) {
    nextIndex++;
  }
  const hasConnector = terms.slice(index, nextIndex).some(term => hasType(term, 'sourceConnector'));
  return hasConnector && isPlantFood(terms[nextIndex]);
}

/** Returns true for "lecitina soja", and for the code in "soya lecithin (E322)". */
function hasLecithinSource(terms: Term[], index: number): boolean {
  const nextKey = getFoodKey(terms[index + 1]);
  if (nextKey && getFoodContents('lecithin').has(nextKey) && isPhraseBoundary(terms[index + 2])) {
    return true;
  }
  const nameEndIndex = hasType(terms[index - 1], 'openBracket') ? index - 1 : index;
  const nameTerms = terms.slice(Math.max(nameEndIndex - MAX_NAME_TERM_COUNT, 0), nameEndIndex);
  return (
    ADDITIVE_CODE_PATTERN.test(terms[index]?.value ?? '') &&
    nameTerms
      .slice(nameTerms.findLastIndex(isPhraseBoundary) + 1)
      .some(term => LECITHIN_KEYS.some(key => key === getFoodKey(term)))
  );
}

function hasNamedSource(
  key: FoodKey,
  terms: Term[],
  index: number,
  text: string,
  vocabulary: Vocabulary
): boolean {
  // Adjacency must not clear a definite allergen: "almonds flour" can be a list without commas.
  if (getSourceKeys(key).length === 0 && isPlantFood(terms[index - 1])) {
    return true;
  }
  return (
    hasSourceAfter(terms, index) ||
    (key === 'lecithin' && hasLecithinSource(terms, index)) ||
    (vocabulary.compoundRules !== undefined && hasSourceInCompound(terms, index, text))
  );
}

/** Reads the numbers of "preservatives (202, 223)", which are E numbers without the letter. */
function readAdditiveCodes(term: Term, vocabulary: Vocabulary): Term[] {
  const meanings = term.value
    .split(CODE_SEPARATOR_PATTERN)
    .flatMap(code => findFoodMeaning(`e ${code}`, vocabulary) ?? []);
  return meanings.length > 0 ? meanings.map(meaning => ({ ...term, meaning })) : [term];
}

function isNutrientRow(term: Term, text: string, vocabulary: Vocabulary): boolean {
  GRAM_AMOUNT_PATTERN.lastIndex = term.end;
  return isCue(term, 'nutrient', vocabulary) && GRAM_AMOUNT_PATTERN.test(text);
}

/** Resolves loanwords, split words, additive codes and foods with a named source. */
export function resolveLabelTerms(terms: Term[], text: string, vocabulary: Vocabulary): Term[] {
  let isInAdditiveList = false;
  let isInNutritionTable = false;
  const resolvedTerms: Term[] = [];
  terms.forEach((term, index) => {
    let meaning: Meaning | undefined;
    switch (term.meaning.type) {
      case 'food':
        if (
          (SOURCE_DEPENDENT_KEYS.includes(term.meaning.key) &&
            hasNamedSource(term.meaning.key, terms, index, text, vocabulary)) ||
          (isInNutritionTable && isNutrientRow(term, text, vocabulary))
        ) {
          meaning = { type: 'neutral' };
        }
        break;
      case 'unknown':
        meaning = findLoanwordMeaning(term, text) ?? findSplitWordMeaning(terms, index, vocabulary);
        break;
      case 'number':
        if (isInAdditiveList && isPhraseBoundary(terms[index + 1])) {
          resolvedTerms.push(...readAdditiveCodes(term, vocabulary));
          return;
        }
        break;
      case 'additiveClass':
        isInAdditiveList = true;
        break;
      case 'nutritionHeading':
        isInAdditiveList = false;
        isInNutritionTable = true;
        break;
      case 'statementEnd':
        isInNutritionTable = false;
        break;
      case 'delimiter':
        isInAdditiveList &&= !isSentenceBoundary(term);
        break;
    }
    resolvedTerms.push(meaning ? { ...term, meaning } : term);
  });
  return resolvedTerms;
}

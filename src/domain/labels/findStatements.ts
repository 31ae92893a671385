import { hasType, isPhraseBoundary, type Term } from '@/domain/foods/findTerms';
import { getFoodName, isBaseFood } from '@/domain/foods/foodGraph';
import { isListSeparator } from '@/domain/foods/resolveClaims';
import type { FoodKey } from '@/domain/foods/types';
import type { Meaning } from '@/domain/foods/vocabulary/vocabulary';

import {
  getFoodKey,
  isCommonAllergenFood,
  isConjunction,
  isPercentage,
  isSentenceBoundary,
} from './labelTerms';

/** A run of terms that is not part of the ingredient list. `endIndex` is exclusive. */
export interface Statement {
  type: 'warning' | 'claim' | 'declaration' | 'nutrition';
  startIndex: number;
  endIndex: number;
}

type MeaningType = Meaning['type'];

const WARNING_END_TYPES: MeaningType[] = ['declaration', 'statementEnd', 'nutritionHeading'];
const CLAIM_START_TYPES: MeaningType[] = [
  'claimPrefix',
  'suitability',
  'postfixQualifier',
  'negation',
];
const STATEMENT_START_TYPES: MeaningType[] = [
  'warningPrefix',
  'disclaimer',
  'claimPrefix',
  'suitability',
  'declaration',
  'statementEnd',
];
const NUTRIENT_KEYS: readonly FoodKey[] = ['sugar', 'salt', 'vitamins', 'starch'];
/** Foods that a claim lists beside allergens: "free from artificial flavouring, milk and egg". */
const ADDITIVE_KEYS: readonly FoodKey[] = ['flavouring', 'foodColouring', 'sweetener', 'msg'];
/** The length of "people who suffer from a". */
const MAX_AUDIENCE_TERM_COUNT = 6;
const MAX_NEGATION_DISTANCE = 8;
const NEGATION_SCOPE_TYPES: MeaningType[] = ['neutral', 'unknown', 'delimiter'];

function hasAnyType(term: Term | undefined, types: MeaningType[]): boolean {
  return term !== undefined && types.includes(term.meaning.type);
}

function hasPercentage(terms: Term[], index: number, text: string): boolean {
  const amountIndex = hasType(terms[index + 1], 'openBracket') ? index + 2 : index + 1;
  return isPercentage(terms[amountIndex], text);
}

/** Returns true for the colon of "filling: milk", but not of "nuts: almond, cashew". */
function isHeadingEnd(terms: Term[], index: number): boolean {
  return (
    terms[index]?.value === ':' &&
    !hasAnyType(terms[index - 1], ['food', 'delimiter', 'warningPrefix'])
  );
}

/** A statement lists base foods, or the oils that a manufacturer alternates between. */
function isPlainFood(key: FoodKey): boolean {
  return isBaseFood(key) || isCommonAllergenFood(key) || getFoodName(key).endsWith('oil');
}

/**
 * Returns the end of the warning that starts at `startIndex`. When the ingredient list resumes
 * within the sentence ("may contain nuts, milk, sugar"), the ambiguous foods are ingredients.
 */
function findWarningEnd(terms: Term[], startIndex: number, text: string): number {
  const canEndAtClaim = hasType(terms[startIndex], 'warningPrefix');
  let certainEndIndex = startIndex + 1;
  let isFoodExpected = true;
  let bracketDepth = 0;
  for (let index = startIndex + 1; index < terms.length; index++) {
    const term = terms[index];
    const key = getFoodKey(term);
    const isWrappedLine =
      term?.value === '\n' &&
      terms[index + 1]?.value !== '\n' &&
      (isFoodExpected || isListSeparator(terms[index - 1]) || isConjunction(terms[index + 1]));
    const isClaim =
      hasAnyType(term, CLAIM_START_TYPES) ||
      (key !== null && hasType(terms[index + 1], 'freeSuffix'));
    if (hasType(term, 'openBracket')) bracketDepth++;
    if (hasType(term, 'closeBracket')) bracketDepth--;

    if (bracketDepth < 0 || hasAnyType(term, WARNING_END_TYPES)) return index;
    if ((isSentenceBoundary(term) && !isWrappedLine) || (isClaim && canEndAtClaim)) return index;
    if (certainEndIndex > startIndex + 1 && isHeadingEnd(terms, index)) return certainEndIndex;
    if (isListSeparator(term)) isFoodExpected = isConjunction(term);
    if (!key) continue;
    if (!isPlainFood(key) || hasPercentage(terms, index, text)) {
      const isLastItem = isFoodExpected && isListEnd(terms[index + 1]);
      return isLastItem ? index + 1 : certainEndIndex;
    }
    if (isFoodExpected || bracketDepth > 0) certainEndIndex = index + 1;
    isFoodExpected = false;
  }
  return terms.length;
}

function isListEnd(term: Term | undefined): boolean {
  return (
    isSentenceBoundary(term) ||
    hasType(term, 'closeBracket') ||
    hasAnyType(term, STATEMENT_START_TYPES)
  );
}

/** Returns the end of the list "milk, egg or soy" that starts at `startIndex`. */
function findAllergenListEnd(
  terms: Term[],
  startIndex: number,
  isSeparator: (term: Term | undefined) => boolean = isListSeparator
): number {
  let endIndex = startIndex;
  let index = startIndex;
  while (isCommonAllergenFood(getFoodKey(terms[index]))) {
    endIndex = ++index;
    while (isSeparator(terms[index])) index++;
    if (index === endIndex) break;
    if (hasType(terms[index], 'sourceConnector')) index++;
  }
  return endIndex;
}

/** Returns the start of the list "milk, egg or soy" that ends before `endIndex`. */
function findAllergenListStart(terms: Term[], endIndex: number): number {
  let startIndex = endIndex;
  let index = endIndex - 1;
  while (isCommonAllergenFood(getFoodKey(terms[index]))) {
    startIndex = index--;
    if (!isListSeparator(terms[index])) break;
    while (isListSeparator(terms[index])) index--;
  }
  return startIndex;
}

function isAdditiveListTerm(term: Term | undefined): boolean {
  const key = getFoodKey(term);
  if (key) return ADDITIVE_KEYS.includes(key);
  return isListSeparator(term) || hasType(term, 'additiveClass') || term?.value === 'artificial';
}

/** Returns true when no food precedes `index` in its sentence. */
function isBeforeFirstFood(terms: Term[], index: number): boolean {
  let previousIndex = index - 1;
  while (hasType(terms[previousIndex], 'neutral')) previousIndex--;
  return isSentenceBoundary(terms[previousIndex]) || hasType(terms[previousIndex], 'openBracket');
}

/**
 * Reads "free from milk, egg and soy". A claim hides its foods, so it extends past a comma only
 * when it is a whole sentence.
 */
function findClaimEnd(terms: Term[], startIndex: number): number {
  const hasConnector =
    terms[startIndex + 1]?.value === ':' || hasType(terms[startIndex + 1], 'sourceConnector');
  const firstIndex = startIndex + (hasConnector ? 2 : 1);

  let listIndex = firstIndex;
  while (isAdditiveListTerm(terms[listIndex])) listIndex++;
  const isOneList = listIndex === firstIndex || isListSeparator(terms[listIndex - 1]);
  let endIndex = findAllergenListEnd(terms, listIndex);
  while (isAdditiveListTerm(terms[endIndex])) endIndex++;
  if (isOneList && isListEnd(terms[endIndex]) && isBeforeFirstFood(terms, startIndex)) {
    return endIndex;
  }

  const firstKey = getFoodKey(terms[firstIndex]);
  const itemEndIndex =
    firstKey && isPlainFood(firstKey)
      ? Math.max(firstIndex + 1, findAllergenListEnd(terms, firstIndex, isConjunction))
      : firstIndex;
  // "Free From" is also a product range: "Free From almond bar".
  const isWholeItem = isPhraseBoundary(terms[itemEndIndex]) || isListEnd(terms[itemEndIndex]);
  return isWholeItem ? itemEndIndex : firstIndex;
}

/** Reads "suitable for people with a milk allergy" and "suitable for those allergic to milk". */
function findSuitabilityEnd(terms: Term[], startIndex: number): number {
  for (let index = startIndex + 1; index <= startIndex + MAX_AUDIENCE_TERM_COUNT; index++) {
    if (isListEnd(terms[index]) || hasAnyType(terms[index], ['comma', 'negation'])) break;
    if (!getFoodKey(terms[index])) continue;
    const endIndex = findAllergenListEnd(terms, index);
    const hasCondition =
      hasType(terms[endIndex], 'condition') ||
      (hasType(terms[index - 1], 'condition') && isListEnd(terms[endIndex]));
    return hasCondition ? endIndex : startIndex + 1;
  }
  return startIndex + 1;
}

function findNutritionEnd(terms: Term[], startIndex: number): number {
  let index = startIndex + 1;
  for (; index < terms.length; index++) {
    const key = getFoodKey(terms[index]);
    if (key ? !NUTRIENT_KEYS.includes(key) : hasAnyType(terms[index], STATEMENT_START_TYPES)) break;
  }
  return index;
}

/** Returns true for the claim in "not entirely free from nuts". */
function isNegated(terms: Term[], index: number): boolean {
  for (let distance = 1; distance <= MAX_NEGATION_DISTANCE; distance++) {
    const term = terms[index - distance];
    if (isSentenceBoundary(term) || !hasAnyType(term, NEGATION_SCOPE_TYPES))
      return hasType(term, 'negation');
  }
  return false;
}

/** Reads the sentence "Egg, milk and nut free", and the warning "not nut free". */
function readFreeSuffix(terms: Term[], index: number): Statement | null {
  const startIndex = findAllergenListStart(terms, index);
  if (startIndex < index && isNegated(terms, startIndex)) {
    return { type: 'warning', startIndex: startIndex - 1, endIndex: index + 1 };
  }
  // A compound such as "kuhmilchfrei" is too ambiguous to qualify the food after it.
  if (terms[index - 1]?.start === terms[index]?.start) {
    return { type: 'claim', startIndex: index - 1, endIndex: index + 1 };
  }
  const isClaim =
    startIndex > 0 &&
    isSentenceBoundary(terms[startIndex - 1]) &&
    isConjunction(terms[index - 2]) &&
    isSentenceBoundary(terms[index + 1]);
  return isClaim ? { type: 'claim', startIndex, endIndex: index + 1 } : null;
}

/** Reads "Milk and nuts may be present". Inside a list, only the last food is a warning. */
function readWarningSuffix(terms: Term[], index: number): Statement {
  const listIndex = findAllergenListStart(terms, index);
  const startIndex = isBeforeFirstFood(terms, listIndex)
    ? listIndex
    : Math.max(listIndex, index - 1);
  return { type: 'warning', startIndex, endIndex: index + 1 };
}

function readStatement(terms: Term[], startIndex: number, text: string): Statement | null {
  const type = terms[startIndex]?.meaning.type;
  const isClaim = type === 'claimPrefix' || type === 'suitability';
  switch (isClaim && isNegated(terms, startIndex) ? 'disclaimer' : type) {
    case 'warningPrefix':
    case 'disclaimer':
      return { type: 'warning', startIndex, endIndex: findWarningEnd(terms, startIndex, text) };
    case 'warningSuffix':
      return readWarningSuffix(terms, startIndex);
    case 'claimPrefix':
      return { type: 'claim', startIndex, endIndex: findClaimEnd(terms, startIndex) };
    case 'suitability':
      return { type: 'claim', startIndex, endIndex: findSuitabilityEnd(terms, startIndex) };
    case 'freeSuffix':
      return readFreeSuffix(terms, startIndex);
    case 'nutritionHeading':
      return { type: 'nutrition', startIndex, endIndex: findNutritionEnd(terms, startIndex) };
    case 'declaration': {
      const listIndex = startIndex + (terms[startIndex + 1]?.value === ':' ? 2 : 1);
      return { type: 'declaration', startIndex, endIndex: findAllergenListEnd(terms, listIndex) };
    }
    default:
      return null;
  }
}

/** Returns the statements among `terms`, in order and without overlap. */
export function findStatements(terms: Term[], text: string): Statement[] {
  const statements: Statement[] = [];
  let lastEndIndex = 0;
  for (let index = 0; index < terms.length; index = Math.max(index + 1, lastEndIndex)) {
    const statement = readStatement(terms, index, text);
    if (!statement) continue;
    statements.push({ ...statement, startIndex: Math.max(statement.startIndex, lastEndIndex) });
    lastEndIndex = statement.endIndex;
  }
  return statements;
}

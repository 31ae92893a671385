import { hasType, type Term } from '@/domain/foods/findTerms';
import { isListSeparator } from '@/domain/foods/resolveClaims';
import type { FoodKey } from '@/domain/foods/types';

import {
  findAllergenListEnd,
  findClaimEnd,
  findSuitabilityEnd,
  isBeforeFirstFood,
} from './findClaimEnd';
import { findWarningEnd } from './findWarningEnd';
import {
  getFoodKey,
  hasAnyType,
  isCommonAllergenFood,
  isConjunction,
  isSentenceBoundary,
  STATEMENT_START_TYPES,
  type MeaningType,
} from './labelTerms';

/** A run of terms that is not part of the ingredient list. `endIndex` is exclusive. */
export interface Statement {
  type: 'warning' | 'claim' | 'declaration' | 'nutrition';
  startIndex: number;
  endIndex: number;
}

const NUTRIENT_KEYS: readonly FoodKey[] = ['sugar', 'salt', 'vitamins', 'starch'];
const MAX_DENIAL_DISTANCE = 8;
const DENIAL_SCOPE_TYPES: MeaningType[] = ['neutral', 'unknown', 'delimiter'];

/** Returns the start of the list "milk, egg or soy" that ends before `endIndex`. */
function findAllergenListStart(terms: Term[], endIndex: number): number {
  let startIndex = endIndex;
  let index = endIndex - 1;
  while (isCommonAllergenFood(getFoodKey(terms[index]))) {
    startIndex = index--;
    if (!isListSeparator(terms[index])) {
      break;
    }
    while (isListSeparator(terms[index])) {
      index--;
    }
  }
  return startIndex;
}

function findNutritionEnd(terms: Term[], startIndex: number): number {
  let index = startIndex + 1;
  for (; index < terms.length; index++) {
    const key = getFoodKey(terms[index]);
    if (key ? !NUTRIENT_KEYS.includes(key) : hasAnyType(terms[index], STATEMENT_START_TYPES)) {
      break;
    }
  }
  return index;
}

/** Returns true for the claim in "not entirely free from nuts". */
function hasPrecedingDenial(terms: Term[], index: number): boolean {
  for (let distance = 1; distance <= MAX_DENIAL_DISTANCE; distance++) {
    const term = terms[index - distance];
    if (isSentenceBoundary(term) || !hasAnyType(term, DENIAL_SCOPE_TYPES)) {
      return hasType(term, 'denial');
    }
  }
  return false;
}

/** Reads the sentence "Egg, milk and nut free", and the warning "not nut free". */
function readFreeSuffix(terms: Term[], index: number): Statement | null {
  const startIndex = findAllergenListStart(terms, index);
  const hasNegativeValue = terms[index + 1]?.value === ':' && terms[index + 2]?.value === 'no';
  if (startIndex < index && (hasNegativeValue || hasPrecedingDenial(terms, startIndex))) {
    return { type: 'warning', startIndex, endIndex: index + 1 };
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

/** Reads the whole sentences "Ohne Milch und Ei" and "Sin gluten ni lactosa". */
function readNegatedList(terms: Term[], startIndex: number): Statement | null {
  const listIndex = startIndex + (isConjunction(terms[startIndex + 1]) ? 2 : 1);
  const endIndex = findAllergenListEnd(terms, listIndex, isConjunction);
  const isClaim =
    isConjunction(terms[endIndex - 2]) &&
    isSentenceBoundary(terms[startIndex - 1]) &&
    isSentenceBoundary(terms[endIndex]);
  return isClaim ? { type: 'claim', startIndex, endIndex } : null;
}

function readStatement(terms: Term[], startIndex: number, text: string): Statement | null {
  const type = terms[startIndex]?.meaning.type;
  const isClaim = type === 'claimPrefix' || type === 'suitability';
  switch (isClaim && hasPrecedingDenial(terms, startIndex) ? 'disclaimer' : type) {
    case 'warningPrefix':
    case 'disclaimer':
      return { type: 'warning', startIndex, endIndex: findWarningEnd(terms, startIndex, text) };
    case 'denial':
      return hasType(terms[startIndex + 1], 'qualifier')
        ? { type: 'warning', startIndex, endIndex: startIndex + 2 }
        : null;
    case 'warningSuffix':
      // At the start of a sentence, the list follows: "Possono essere presenti latte e noci".
      return isSentenceBoundary(terms[startIndex - 1])
        ? { type: 'warning', startIndex, endIndex: findWarningEnd(terms, startIndex, text) }
        : readWarningSuffix(terms, startIndex);
    case 'claimPrefix':
      return { type: 'claim', startIndex, endIndex: findClaimEnd(terms, startIndex) };
    case 'suitability':
      return { type: 'claim', startIndex, endIndex: findSuitabilityEnd(terms, startIndex) };
    case 'negation':
    case 'postfixQualifier':
      return readNegatedList(terms, startIndex);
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
    if (!statement) {
      continue;
    }
    statements.push({ ...statement, startIndex: Math.max(statement.startIndex, lastEndIndex) });
    lastEndIndex = statement.endIndex;
  }
  return statements;
}

import { getFoodKey, hasType, isPhraseBoundary, type Term } from '@/domain/foods/findTerms';
import type { FoodKey } from '@/domain/foods/types';
import { isCue, type Vocabulary } from '@/domain/foods/vocabulary/vocabulary';

import { hasPrecedingDenial, isPartialClaim, readDeniedQualifier } from './denials';
import {
  findAllergenListEnd,
  findAllergenListStart,
  findClaimEnd,
  findSuitabilityEnd,
} from './findClaimEnd';
import { findWarningEnd } from './findWarningEnd';
import {
  CLAIM_TYPES,
  hasAnyType,
  isAllergenName,
  isCommonAllergenFood,
  isConjunction,
  isSentenceBoundary,
  startsClause,
  STATEMENT_START_TYPES,
  type MeaningType,
  type Statement,
} from '../labelTerms';
import { readAnsweredClaim } from './readAnsweredClaim';

const NUTRIENT_KEYS: readonly FoodKey[] = ['sugar', 'salt', 'vitamins', 'starch'];
/** The types at which a statement is detected. The only other start is an `allergens` cue. */
const KEYWORD_TYPES = new Set<MeaningType>([
  ...STATEMENT_START_TYPES,
  ...CLAIM_TYPES,
  'denial',
  'warningSuffix',
  'nutritionHeading',
]);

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

/** Returns the end of the list after "contains", in which commas are optional. */
function findDeclarationEnd(terms: Term[], startIndex: number): number {
  let endIndex = startIndex + 1;
  let bracketDepth = 0;
  let hasNeutralWord = false;
  for (let index = endIndex; index < terms.length && bracketDepth >= 0; index++) {
    const term = terms[index];
    bracketDepth += Number(hasType(term, 'openBracket')) - Number(hasType(term, 'closeBracket'));
    hasNeutralWord ||= hasType(term, 'neutral');
    const isListedBracket = hasType(term, 'closeBracket') && bracketDepth >= 0;
    // After a neutral word, the sentence can be prose: "contains naturally occurring tannins".
    const isOtherItem = !hasNeutralWord && (hasType(term, 'unknown') || isListedBracket);
    if (isAllergenName(getFoodKey(term)) || isOtherItem) {
      endIndex = index + 1;
    } else if (
      isSentenceBoundary(term) ||
      !(isPhraseBoundary(term) || hasAnyType(term, ['sourceConnector', 'neutral']))
    ) {
      break;
    }
  }
  return endIndex;
}

/** Returns the start of the allergens before a warning's suffix, in which commas are optional. */
function findSubjectStart(terms: Term[], suffixIndex: number, vocabulary: Vocabulary): number {
  if (isCue(terms[suffixIndex - 1], 'allergens', vocabulary)) {
    return suffixIndex - 1;
  }
  let startIndex = suffixIndex;
  while (isCommonAllergenFood(getFoodKey(terms[startIndex - 1]))) {
    startIndex = findAllergenListStart(terms, startIndex);
  }
  return startIndex;
}

/** Reads "milk traces" and "milk (traces)". */
function readTrailingTrace(terms: Term[], index: number, vocabulary: Vocabulary): Statement | null {
  if (!hasType(terms[index], 'warningContext') || !isCue(terms[index], 'trace', vocabulary)) {
    return null;
  }
  const startIndex = hasType(terms[index - 1], 'openBracket') ? index - 2 : index - 1;
  const endTerm = terms[hasType(terms[index + 1], 'neutral') ? index + 2 : index + 1];
  const isLastWord = isSentenceBoundary(endTerm) || hasAnyType(endTerm, ['comma', 'closeBracket']);
  return isLastWord && isCommonAllergenFood(getFoodKey(terms[startIndex]))
    ? { type: 'warning', startIndex, endIndex: index + 1 }
    : null;
}

/** Reads the sentence "Egg, milk and nut free", and the warning "not nut free". */
function readFreeSuffix(terms: Term[], index: number, vocabulary: Vocabulary): Statement | null {
  const subjectIndex = findSubjectStart(terms, index, vocabulary);
  const isDenied =
    hasPrecedingDenial(terms, subjectIndex) ||
    (isPartialClaim(terms, subjectIndex) && isPhraseBoundary(terms[index + 1]));
  if (subjectIndex < index && isDenied) {
    return { type: 'warning', startIndex: subjectIndex, endIndex: index + 1 };
  }
  // A compound such as "kuhmilchfrei" is too ambiguous to qualify the food after it.
  if (terms[index - 1]?.start === terms[index]?.start) {
    return { type: 'claim', startIndex: index - 1, endIndex: index + 1 };
  }
  const startIndex = findAllergenListStart(terms, index);
  const isClaim =
    startIndex > 0 &&
    isSentenceBoundary(terms[startIndex - 1]) &&
    isConjunction(terms[index - 2]) &&
    isSentenceBoundary(terms[index + 1]);
  return isClaim ? { type: 'claim', startIndex, endIndex: index + 1 } : null;
}

/** Reads "Milk and nuts may be present". Inside a list, only the last food is a warning. */
function readWarningSuffix(terms: Term[], index: number, vocabulary: Vocabulary): Statement {
  const listIndex = findSubjectStart(terms, index, vocabulary);
  const startIndex = startsClause(terms, listIndex) ? listIndex : Math.max(listIndex, index - 1);
  return { type: 'warning', startIndex, endIndex: index + 1 };
}

/** Reads the whole sentences "No tree nuts", "Ohne Milch und Ei" and "Sin gluten ni lactosa". */
function readNegatedList(terms: Term[], startIndex: number): Statement | null {
  const listIndex = startIndex + (isConjunction(terms[startIndex + 1]) ? 2 : 1);
  const endIndex = findAllergenListEnd(terms, listIndex, isConjunction);
  // The matcher negates only a name of one word.
  const isNegatedPhrase =
    hasType(terms[startIndex], 'negation') &&
    endIndex > listIndex &&
    terms[listIndex]?.tokens !== undefined;
  const isClaim =
    (isNegatedPhrase || isConjunction(terms[endIndex - 2])) &&
    isSentenceBoundary(terms[startIndex - 1]) &&
    isSentenceBoundary(terms[endIndex]);
  return isClaim ? { type: 'claim', startIndex, endIndex } : null;
}

function readStatement(
  terms: Term[],
  startIndex: number,
  text: string,
  vocabulary: Vocabulary
): Statement | null {
  const type = terms[startIndex]?.meaning.type;
  const isClaim = type === 'claimPrefix' || type === 'suitability';
  switch (isClaim && hasPrecedingDenial(terms, startIndex) ? 'disclaimer' : type) {
    case 'warningPrefix':
    case 'warningContext':
    case 'disclaimer':
      return {
        type: 'warning',
        startIndex,
        endIndex: findWarningEnd(terms, startIndex, text, vocabulary),
      };
    case 'denial':
      return readDeniedQualifier(terms, startIndex);
    case 'warningSuffix':
      // At the start of a sentence, the list follows: "Possono essere presenti latte e noci".
      return isSentenceBoundary(terms[startIndex - 1])
        ? {
            type: 'warning',
            startIndex,
            endIndex: findWarningEnd(terms, startIndex, text, vocabulary),
          }
        : readWarningSuffix(terms, startIndex, vocabulary);
    case 'claimPrefix':
      return { type: 'claim', startIndex, endIndex: findClaimEnd(terms, startIndex, vocabulary) };
    case 'suitability':
      return { type: 'claim', startIndex, endIndex: findSuitabilityEnd(terms, startIndex) };
    case 'negation':
    case 'postfixQualifier':
      return readNegatedList(terms, startIndex);
    case 'freeSuffix':
      return readFreeSuffix(terms, startIndex, vocabulary);
    case 'nutritionHeading':
      return { type: 'nutrition', startIndex, endIndex: findNutritionEnd(terms, startIndex) };
    default: {
      const nextTerm = terms[startIndex + 1];
      const isDeclaration =
        type === 'declaration' ||
        (isCue(terms[startIndex], 'allergens', vocabulary) &&
          (nextTerm?.value === ':' || isAllergenName(getFoodKey(nextTerm))));
      return isDeclaration
        ? { type: 'declaration', startIndex, endIndex: findDeclarationEnd(terms, startIndex) }
        : null;
    }
  }
}

/** Returns the statements among `terms`, in order and without overlap. */
export function findStatements(terms: Term[], text: string, vocabulary: Vocabulary): Statement[] {
  const statements: Statement[] = [];
  let lastEndIndex = 0;
  const { allergens: cueWords = [] } = vocabulary.cueWords;
  terms.forEach((term, index) => {
    const isKeyword = KEYWORD_TYPES.has(term.meaning.type) || cueWords.includes(term.value);
    if (!isKeyword || index < lastEndIndex) {
      return;
    }
    const statement =
      readAnsweredClaim(terms, index, vocabulary) ??
      readTrailingTrace(terms, index, vocabulary) ??
      readStatement(terms, index, text, vocabulary);
    if (statement) {
      statements.push({ ...statement, startIndex: Math.max(statement.startIndex, lastEndIndex) });
      lastEndIndex = statement.endIndex;
    }
  });
  return statements;
}

import { IMITATION_BASES } from '../catalog/allergyRelations';
import { getFoodKey, hasType, isPhraseBoundary, type Term } from '../findTerms';
import { getFoodContents } from '../foodContents';
import { isBaseFood, isKindOfAny } from '../foodGraph';
import type { FoodKey } from '../types';
import { isCue, type Meaning, type Vocabulary } from '../vocabulary/vocabulary';

const NEUTRAL: Meaning = { type: 'neutral' };
const CLAIM_KEYWORD_TYPES = new Set<Meaning['type']>([
  'freeSuffix',
  'freePrefix',
  'negation',
  'comparisonSuffix',
  'imitationSuffix',
]);
const HYPHEN_PATTERN = /[-\u2010-\u2013]/;

/** New meanings by term index. */
type Replacements = Map<number, Meaning>;

function isFollowedByHyphen(term: Term, text: string): boolean {
  return HYPHEN_PATTERN.test(text.charAt(term.end));
}

/** Returns the allergen that `term` names in a claim. "Nut-free" makes no claim about peanut. */
export function getClaimKey(term: Term | undefined): FoodKey | null {
  if (term?.meaning.type !== 'food') {
    return null;
  }
  return term.meaning.key === 'nuts' ? 'treeNuts' : term.meaning.key;
}

export function isListSeparator(term: Term | undefined): boolean {
  return hasType(term, 'and') || hasType(term, 'or') || hasType(term, 'comma');
}

/**
 * Reads "dairy-free" and "egg- and dairy-free", but leaves the eggs in "eggs and dairy-free milk".
 */
function readFreeSuffix(
  terms: Term[],
  suffixIndex: number,
  text: string,
  vocabulary: Vocabulary
): Replacements {
  const replacements: Replacements = new Map();
  for (let index = suffixIndex - 1; index >= 0; index -= 2) {
    const term = terms[index];
    const key = getClaimKey(term);
    if (!term || !key) {
      break;
    }
    const isClaim =
      index === suffixIndex - 1 ||
      isFollowedByHyphen(term, text) ||
      (isCue(term, 'claim', vocabulary) && hasType(terms[index + 1], 'and'));
    if (!isClaim) {
      break;
    }
    replacements.set(index, { type: 'qualifier', clearedKeys: [key], imitatedKeys: [] });
    if (!isListSeparator(terms[index - 1])) {
      break;
    }
  }
  return replacements;
}

/** Reads "free from milk, egg and soy". Items after a comma count only if a conjunction follows. */
function readFreePrefix(terms: Term[], prefixIndex: number): Replacements {
  const replacements: Replacements = new Map();
  let pendingIndexes: number[] = [];
  for (let index = prefixIndex + 1; index < terms.length; index += 2) {
    const key = getClaimKey(terms[index]);
    if (!key || !isBaseFood(key) || !isPhraseBoundary(terms[index + 1])) {
      break;
    }
    pendingIndexes.push(index);
    if (!hasType(terms[index - 1], 'comma')) {
      pendingIndexes.forEach(pendingIndex => replacements.set(pendingIndex, NEUTRAL));
      pendingIndexes = [];
      if (index > prefixIndex + 1) {
        break;
      }
    }
    if (!isListSeparator(terms[index + 1])) {
      break;
    }
  }
  return replacements;
}

/**
 * Reads "no soy". In "no egg noodles" the negation may apply to one word only, so it is ignored.
 */
function readNegation(terms: Term[], negationIndex: number): Replacements {
  const term = terms[negationIndex + 1];
  const key = getClaimKey(term);
  if (!term || !key) {
    return new Map();
  }
  const isBracketedClause =
    hasType(terms[negationIndex - 1], 'openBracket') &&
    hasType(terms[negationIndex + 2], 'closeBracket');
  const isNegated = isBracketedClause || !term.value.includes(' ');
  return new Map(isNegated ? [[negationIndex + 1, NEUTRAL]] : []);
}

/** Reads "walnut-sized". The hyphen distinguishes it from "2 eggs size M". */
function readComparison(terms: Term[], suffixIndex: number, text: string): Replacements {
  const term = terms[suffixIndex - 1];
  const isComparison =
    term?.meaning.type === 'food' &&
    isFollowedByHyphen(term, text) &&
    terms[suffixIndex]?.start === term.end + 1;
  return new Map(isComparison ? [[suffixIndex - 1, NEUTRAL]] : []);
}

/** Reads "soya alternative to yoghurt", but not "add the butter substitute to eggs". */
function readImitatedFood(
  terms: Term[],
  suffixIndex: number,
  vocabulary: Vocabulary
): Replacements | null {
  const key = getFoodKey(terms[suffixIndex + 2]);
  if (!key || !isCue(terms[suffixIndex + 1], 'imitationConnector', vocabulary)) {
    return null;
  }
  const baseKey = getFoodKey(terms[suffixIndex - 1]);
  const isImitation = IMITATION_BASES.some(
    ({ replacedKey, baseKeys }) =>
      getFoodContents(key).get(replacedKey) === 'ingredient' &&
      (!baseKey || isKindOfAny(baseKey, baseKeys))
  );
  const qualifier: Meaning = { type: 'qualifier', clearedKeys: [], imitatedKeys: [key] };
  return isImitation
    ? new Map([
        [suffixIndex, NEUTRAL],
        [suffixIndex + 1, qualifier],
      ])
    : null;
}

/** After an amount, the words describe an ingredient: "2 no eggs", "200 ml free from milk". */
function isAfterAmount(terms: Term[], index: number): boolean {
  const previousTerm = terms[index - 1];
  return (
    hasType(previousTerm, 'number') ||
    (hasType(previousTerm, 'neutral') && hasType(terms[index - 2], 'number'))
  );
}

function readClaim(
  terms: Term[],
  index: number,
  text: string,
  vocabulary: Vocabulary
): Replacements | null {
  switch (terms[index]?.meaning.type) {
    case 'freeSuffix':
      return readFreeSuffix(terms, index, text, vocabulary);
    case 'freePrefix':
      return isAfterAmount(terms, index) ? null : readFreePrefix(terms, index);
    case 'negation':
      return isAfterAmount(terms, index) ? null : readNegation(terms, index);
    case 'comparisonSuffix':
      return readComparison(terms, index, text);
    case 'imitationSuffix':
      return readImitatedFood(terms, index, vocabulary);
    default:
      return null;
  }
}

/**
 * Turns each food that is mentioned but is not an ingredient into a qualifier or a neutral term.
 */
export function resolveClaims(terms: Term[], text: string, vocabulary: Vocabulary): Term[] {
  if (!terms.some(term => CLAIM_KEYWORD_TYPES.has(term.meaning.type))) {
    return terms;
  }
  const replacements: Replacements = new Map();
  for (let index = 0; index < terms.length; index++) {
    readClaim(terms, index, text, vocabulary)?.forEach((meaning, termIndex) =>
      replacements.set(termIndex, meaning)
    );
  }
  if (replacements.size === 0) {
    return terms;
  }
  return terms.map((term, index) => {
    const meaning = replacements.get(index);
    return meaning ? { ...term, meaning } : term;
  });
}

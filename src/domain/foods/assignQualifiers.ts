import { hasType, type Term } from './findTerms';
import { getFoodContents, NO_QUALIFIERS } from './foodContents';
import { isKindOf } from './foodGraph';
import type { Phrase } from './splitPhrases';
import type { FoodKey, Qualifiers } from './types';
import type { VocabularyIndex } from './vocabulary/vocabularyIndex';

/** Imitations are sold under the names of these groups' members: "vegan tuna". */
const IMITATED_BY_NAME_KEYS: readonly FoodKey[] = ['seafood', 'meat'];

function mergeQualifiers(first: Qualifiers, second: Qualifiers): Qualifiers {
  if (second === NO_QUALIFIERS) return first;
  return {
    clearedKeys: [...new Set([...first.clearedKeys, ...second.clearedKeys])],
    imitatedKeys: [...new Set([...first.imitatedKeys, ...second.imitatedKeys])],
  };
}

function filterQualifiers(
  qualifiers: Qualifiers,
  predicate: (key: FoodKey) => boolean
): Qualifiers {
  if (qualifiers === NO_QUALIFIERS) return qualifiers;
  const clearedKeys = qualifiers.clearedKeys.filter(predicate);
  const imitatedKeys = qualifiers.imitatedKeys.filter(predicate);
  return clearedKeys.length + imitatedKeys.length > 0
    ? { clearedKeys, imitatedKeys }
    : NO_QUALIFIERS;
}

/** Returns the qualifiers of a phrase that has no food and ends in one: "2 tsp vegan". */
function getDanglingQualifiers(phrase: Phrase | undefined): Qualifiers {
  if (!phrase || phrase.hasFood) return NO_QUALIFIERS;
  let qualifiers = NO_QUALIFIERS;
  for (const { meaning } of phrase.terms) {
    if (meaning.type === 'qualifier') qualifiers = mergeQualifiers(qualifiers, meaning);
    else if (meaning.type !== 'freeSuffix') qualifiers = NO_QUALIFIERS;
  }
  return qualifiers;
}

/** Returns the first qualifier of a list such as "vegan, nut-free pesto". */
function getLeadingQualifiers(phrase: Phrase, previousPhrase: Phrase | undefined): Qualifiers {
  const isListItem = phrase.delimiterType === 'and' || phrase.delimiterType === 'comma';
  return isListItem && hasType(phrase.terms[0], 'qualifier')
    ? getDanglingQualifiers(previousPhrase)
    : NO_QUALIFIERS;
}

/** Returns the qualifier of "oats (gluten-free)", but not of "oats (gluten-free if needed)". */
function getBracketedQualifiers(
  phrase: Phrase | undefined,
  nextPhrase: Phrase | undefined
): Qualifiers {
  const isClaim =
    phrase?.delimiterType === 'openBracket' &&
    nextPhrase?.delimiterType === 'closeBracket' &&
    phrase.terms.every(term => hasType(term, 'qualifier') || hasType(term, 'freeSuffix'));
  return isClaim ? getDanglingQualifiers(phrase) : NO_QUALIFIERS;
}

/** Returns true when a word of `term` is a member of `groupKey`, as in "gluten-free wheat starch". */
function hasNamedMember(term: Term, groupKey: FoodKey, index: VocabularyIndex): boolean {
  if (IMITATED_BY_NAME_KEYS.includes(groupKey)) return false;
  return [term.value, ...term.value.split(' ')].some(value => {
    const meaning = index.meanings.get(value);
    return meaning?.type === 'food' && meaning.key !== groupKey && isKindOf(meaning.key, groupKey);
  });
}

/** Returns the qualifiers of each food term that has any. */
export function assignQualifiers(phrases: Phrase[], index: VocabularyIndex): Map<Term, Qualifiers> {
  const qualifiersByTerm = new Map<Term, Qualifiers>();

  phrases.forEach((phrase, phraseIndex) => {
    if (!phrase.hasFood) return;
    const previousPhrase = phrases[phraseIndex - 1];
    // "Regular or gluten-free pasta" offers the unqualified food too.
    const isOptional =
      phrase.delimiterType === 'or' &&
      !previousPhrase?.hasFood &&
      previousPhrase?.terms.length !== 0;
    if (isOptional) return;

    let pending = getLeadingQualifiers(phrase, previousPhrase);
    phrase.terms.forEach((term, termIndex) => {
      const { meaning } = term;
      if (meaning.type === 'qualifier') pending = mergeQualifiers(pending, meaning);
      // In text without punctuation, an amount starts the next ingredient.
      if (meaning.type === 'number' && hasType(phrase.terms[termIndex - 1], 'food'))
        pending = NO_QUALIFIERS;
      if (meaning.type !== 'food') return;

      const nextTerm = phrase.terms[termIndex + 1];
      let trailing = NO_QUALIFIERS;
      if (!nextTerm) {
        trailing = getBracketedQualifiers(phrases[phraseIndex + 1], phrases[phraseIndex + 2]);
      } else if (hasType(nextTerm, 'imitationSuffix')) {
        trailing = { clearedKeys: [], imitatedKeys: [meaning.key] };
      }

      const contents = getFoodContents(meaning.key);
      const qualifiers = filterQualifiers(
        mergeQualifiers(pending, trailing),
        key => !hasNamedMember(term, key, index)
      );
      if (filterQualifiers(qualifiers, key => contents.has(key)) !== NO_QUALIFIERS) {
        qualifiersByTerm.set(term, qualifiers);
      }
      // A qualifier ends with its noun: "vegan cheese dipped milk" still names milk.
      if (!hasType(nextTerm, 'food'))
        pending = filterQualifiers(pending, key => !contents.has(key));
    });
  });
  return qualifiersByTerm;
}

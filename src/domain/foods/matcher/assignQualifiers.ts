import { hasType, type Term } from '../findTerms';
import { getFoodContents, NO_QUALIFIERS } from '../foodContents';
import { isKindOf } from '../foodGraph';
import type { Phrase } from '../splitPhrases';
import type { FoodKey, Qualifiers } from '../types';
import type { Meaning } from '../vocabulary/vocabulary';
import type { VocabularyIndex } from '../vocabulary/vocabularyIndex';

/** Imitations are sold under the names of these groups' members: "vegan tuna". */
const IMITATED_BY_NAME_KEYS: readonly FoodKey[] = ['seafood', 'meat'];
const IMITATED_DAIRY_KEYS: readonly (FoodKey | null)[] = ['milk', 'cream', 'yogurt', 'cheese'];
const QUALIFIER_TYPES = new Set<Meaning['type']>([
  'qualifier',
  'postfixQualifier',
  'imitationSuffix',
]);

function mergeQualifiers(first: Qualifiers, second: Qualifiers): Qualifiers {
  if (second === NO_QUALIFIERS) {
    return first;
  }
  return {
    clearedKeys: [...new Set([...first.clearedKeys, ...second.clearedKeys])],
    imitatedKeys: [...new Set([...first.imitatedKeys, ...second.imitatedKeys])],
  };
}

function filterQualifiers(
  qualifiers: Qualifiers,
  predicate: (key: FoodKey) => boolean
): Qualifiers {
  if (qualifiers === NO_QUALIFIERS) {
    return qualifiers;
  }
  const clearedKeys = qualifiers.clearedKeys.filter(predicate);
  const imitatedKeys = qualifiers.imitatedKeys.filter(predicate);
  return clearedKeys.length + imitatedKeys.length > 0
    ? { clearedKeys, imitatedKeys }
    : NO_QUALIFIERS;
}

/** Returns the qualifiers of a phrase that has no food and ends in one: "2 tsp vegan". */
function getUnboundQualifiers(phrase: Phrase | undefined): Qualifiers {
  if (!phrase || phrase.hasFood) {
    return NO_QUALIFIERS;
  }
  let qualifiers = NO_QUALIFIERS;
  for (const { meaning } of phrase.terms) {
    if (meaning.type === 'qualifier') {
      qualifiers = mergeQualifiers(qualifiers, meaning);
    } else if (meaning.type !== 'freeSuffix') {
      qualifiers = NO_QUALIFIERS;
    }
  }
  return qualifiers;
}

/** The phrase between a comma and "and" is empty, and does not end the list. */
function isQualifierListItem(phrase: Phrase | undefined): boolean {
  if (phrase?.delimiterType !== 'and' && phrase?.delimiterType !== 'comma') {
    return false;
  }
  return phrase.terms.length === 0 || hasType(phrase.terms[0], 'qualifier');
}

/** Returns the earlier qualifiers of a list such as "vegan, soy-free and nut-free pesto". */
function getLeadingQualifiers(phrases: Phrase[], phraseIndex: number): Qualifiers {
  let qualifiers = NO_QUALIFIERS;
  for (let index = phraseIndex; isQualifierListItem(phrases[index]); index--) {
    if (phrases[index - 1]?.hasFood) {
      break;
    }
    qualifiers = mergeQualifiers(qualifiers, getUnboundQualifiers(phrases[index - 1]));
  }
  return qualifiers;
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
  return isClaim ? getUnboundQualifiers(phrase) : NO_QUALIFIERS;
}

/** Returns the qualifier that follows the food at `foodIndex`: "avoine complète sans gluten". */
function getPostfixQualifiers(terms: Term[], foodIndex: number): Qualifiers {
  let index = foodIndex + 1;
  while (hasType(terms[index], 'neutral')) {
    index++;
  }
  const meaning = terms[index]?.meaning;
  return meaning?.type === 'postfixQualifier' ? meaning : NO_QUALIFIERS;
}

/**
 * Returns true when a word of `term` is a member of `groupKey`, as in "gluten-free wheat starch".
 */
function hasNamedMember(term: Term, groupKey: FoodKey, index: VocabularyIndex): boolean {
  if (IMITATED_BY_NAME_KEYS.includes(groupKey)) {
    return false;
  }
  return [term.value, ...term.value.split(' ')].some(value => {
    const key = index.getFoodKey(value);
    return key !== null && key !== groupKey && isKindOf(key, groupKey);
  });
}

/** Returns true for "almond milk", which keeps its almond in "almond milk alternative". */
function isDairyImitation({ tokens }: Term, key: FoodKey, index: VocabularyIndex): boolean {
  const noun = tokens?.at(-1);
  return (
    noun !== undefined &&
    IMITATED_DAIRY_KEYS.includes(index.getFoodKey(noun.value)) &&
    getFoodContents(key).get('milk') !== 'ingredient'
  );
}

/**
 * Returns the qualifiers common to `first` and `second`: none in "regular or gluten-free pasta",
 * and only an imitation in "vegan or dairy-free butter".
 */
function intersectQualifiers(first: Qualifiers, second: Qualifiers): Qualifiers {
  const firstKeys = [...first.clearedKeys, ...first.imitatedKeys];
  const secondKeys = [...second.clearedKeys, ...second.imitatedKeys];
  return { clearedKeys: [], imitatedKeys: firstKeys.filter(key => secondKeys.includes(key)) };
}

/** Returns the qualifiers that are written before each food of `phrase`. */
function getPrefixQualifiers(
  phrase: Phrase,
  previousPhrase: Phrase | undefined,
  leadingQualifiers: Qualifiers
): Map<Term, Qualifiers> {
  const isAlternative =
    phrase.delimiterType === 'or' &&
    hasType(phrase.terms[0], 'qualifier') &&
    previousPhrase?.hasFood === false &&
    previousPhrase.terms.length > 0;
  const otherQualifiers = isAlternative ? getUnboundQualifiers(previousPhrase) : null;

  const qualifiersByTerm = new Map<Term, Qualifiers>();
  let pending = leadingQualifiers;
  phrase.terms.forEach((term, termIndex) => {
    const { meaning } = term;
    const isNegated = hasType(phrase.terms[termIndex - 1], 'negation');
    if (meaning.type === 'qualifier' && !isNegated) {
      pending = mergeQualifiers(pending, meaning);
    }
    // In text without punctuation, an amount starts the next ingredient.
    if (meaning.type === 'number') {
      pending = NO_QUALIFIERS;
    }
    if (meaning.type !== 'food' || pending === NO_QUALIFIERS) {
      return;
    }

    qualifiersByTerm.set(
      term,
      otherQualifiers ? intersectQualifiers(otherQualifiers, pending) : pending
    );
    // A qualifier covers adjacent foods ("vegan chocolate cake") and ends after the last of them.
    if (!hasType(phrase.terms[termIndex + 1], 'food')) {
      pending = filterQualifiers(pending, key => !getFoodContents(meaning.key).has(key));
    }
  });
  return qualifiersByTerm;
}

/** Returns the qualifiers of each food term whose contents they change. */
export function assignQualifiers(phrases: Phrase[], index: VocabularyIndex): Map<Term, Qualifiers> {
  const qualifiersByTerm = new Map<Term, Qualifiers>();
  const hasQualifier = phrases.some(
    phrase => !phrase.isPlain && phrase.terms.some(term => QUALIFIER_TYPES.has(term.meaning.type))
  );
  if (!hasQualifier) {
    return qualifiersByTerm;
  }
  phrases.forEach((phrase, phraseIndex) => {
    if (!phrase.hasFood) {
      return;
    }
    const prefixQualifiers = getPrefixQualifiers(
      phrase,
      phrases[phraseIndex - 1],
      getLeadingQualifiers(phrases, phraseIndex)
    );

    phrase.terms.forEach((term, termIndex) => {
      if (term.meaning.type !== 'food') {
        return;
      }
      const foodKey = term.meaning.key;
      const nextTerm = phrase.terms[termIndex + 1];
      let suffixQualifiers = NO_QUALIFIERS;
      if (!nextTerm) {
        suffixQualifiers = getBracketedQualifiers(
          phrases[phraseIndex + 1],
          phrases[phraseIndex + 2]
        );
      } else if (hasType(nextTerm, 'imitationSuffix') && !isDairyImitation(term, foodKey, index)) {
        suffixQualifiers = { clearedKeys: [], imitatedKeys: [foodKey] };
      } else {
        suffixQualifiers = getPostfixQualifiers(phrase.terms, termIndex);
      }

      const qualifiers = filterQualifiers(
        mergeQualifiers(prefixQualifiers.get(term) ?? NO_QUALIFIERS, suffixQualifiers),
        key => !hasNamedMember(term, key, index)
      );
      const hasEffect =
        filterQualifiers(qualifiers, key => getFoodContents(foodKey).has(key)) !== NO_QUALIFIERS;
      if (hasEffect) {
        qualifiersByTerm.set(term, qualifiers);
      }
    });
  });
  return qualifiersByTerm;
}

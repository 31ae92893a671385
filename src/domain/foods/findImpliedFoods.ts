import { hasType, type Term } from './findTerms';
import type { Phrase } from './splitPhrases';
import type { FoodKey, Qualifiers } from './types';
import type { Vocabulary } from './vocabulary/vocabulary';
import { getVocabularyIndex } from './vocabulary/vocabularyIndex';

export interface ImpliedFood {
  key: FoodKey;
  isCertain: boolean;
}

interface Context {
  text: string;
  vocabulary: Vocabulary;
  qualifiersByTerm: Map<Term, Qualifiers>;
}

const MAX_ALTERNATIVE_COUNT = 4;

function getLastFoodTerm(phrase: Phrase | undefined): Term | undefined {
  return phrase?.terms.filter(term => hasType(term, 'food')).pop();
}

/** Returns the food that `modifier` names together with the last word of `nounTerm`. */
function combineWithNoun(
  modifier: Term,
  nounTerm: Term | undefined,
  context: Context
): FoodKey | null {
  if (nounTerm?.meaning.type !== 'food') {
    return null;
  }
  const { text, vocabulary, qualifiersByTerm } = context;
  const { meanings } = getVocabularyIndex(vocabulary);
  const isQualified = qualifiersByTerm.has(nounTerm);
  const isStandard =
    vocabulary.standardWords.includes(modifier.value) || text[modifier.end] === '%';
  if (isStandard && isQualified) {
    return nounTerm.meaning.key;
  }

  const noun = nounTerm.value.slice(nounTerm.value.lastIndexOf(' ') + 1);
  const meaning = meanings.get(isStandard ? noun : `${modifier.value} ${noun}`);
  if (meaning?.type !== 'food') {
    return null;
  }
  return isQualified || meaning.key !== nounTerm.meaning.key ? meaning.key : null;
}

/** Returns the last item of the list "a, b or c" that continues after `phraseIndex`. */
function getLastAlternative(phrases: Phrase[], phraseIndex: number): Phrase | undefined {
  const phrase = phrases
    .slice(phraseIndex + 1, phraseIndex + 1 + MAX_ALTERNATIVE_COUNT)
    .find(({ delimiterType, terms }) => delimiterType !== 'comma' || terms.length > 1);
  return phrase?.delimiterType === 'or' ? phrase : undefined;
}

/** Reads "whole or oat milk". */
function readNounAfter(
  modifier: Term,
  alternative: Phrase | undefined,
  context: Context
): ImpliedFood | null {
  const nounTerm = getLastFoodTerm(alternative);
  const firstTerm = alternative?.terms[0];
  // A bare noun is a complete alternative: "cream or cheese" is not cream cheese.
  if (firstTerm === nounTerm && !nounTerm?.value.includes(' ')) {
    return null;
  }
  if (hasType(firstTerm, 'number')) {
    return null;
  }

  const key = combineWithNoun(modifier, nounTerm, context);
  return key && { key, isCertain: !hasType(firstTerm, 'neutral') };
}

/** Reads "oat milk (or whole)". */
function readNounBefore(
  modifier: Term,
  phrases: Phrase[],
  phraseIndex: number,
  context: Context
): ImpliedFood | null {
  if (phrases[phraseIndex]?.delimiterType !== 'or') {
    return null;
  }
  const previousPhrase = phrases[phraseIndex - 1];
  const nounPhrase = previousPhrase?.terms.length === 0 ? phrases[phraseIndex - 2] : previousPhrase;
  const key = combineWithNoun(modifier, getLastFoodTerm(nounPhrase), context);
  // A food is a complete alternative too: "fish sauce (or soy)".
  return key && { key, isCertain: !hasType(modifier, 'food') };
}

/**
 * Returns the foods that alternatives name by sharing a noun, keyed by the term without the noun.
 */
export function findImpliedFoods(phrases: Phrase[], context: Context): Map<Term, ImpliedFood> {
  const impliedFoods = new Map<Term, ImpliedFood>();
  if (!phrases.some(phrase => phrase.delimiterType === 'or')) {
    return impliedFoods;
  }

  phrases.forEach(({ terms }, phraseIndex) => {
    const modifier = terms[terms.length - 1];
    if (!modifier) {
      return;
    }
    const impliedFood =
      readNounAfter(modifier, getLastAlternative(phrases, phraseIndex), context) ??
      readNounBefore(modifier, phrases, phraseIndex, context);
    if (impliedFood) {
      impliedFoods.set(modifier, impliedFood);
    }
  });
  return impliedFoods;
}

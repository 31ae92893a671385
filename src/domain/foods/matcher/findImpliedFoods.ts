import { getFoodKey, hasType, type Term } from '../findTerms';
import type { Phrase } from '../splitPhrases';
import type { FoodKey, Qualifiers, TextSource } from '../types';
import { isCue, isPlural, type Vocabulary } from '../vocabulary/vocabulary';
import { getVocabularyIndex } from '../vocabulary/vocabularyIndex';

export interface ImpliedFood {
  key: FoodKey;
  isCertain: boolean;
}

interface Context {
  text: string;
  source: TextSource;
  vocabulary: Vocabulary;
  qualifiersByTerm: Map<Term, Qualifiers>;
}

const MAX_ALTERNATIVE_COUNT = 4;

function getLastFoodTerm(phrase: Phrase | undefined): Term | undefined {
  return phrase?.terms.findLast(getFoodKey);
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
  const isQualified = qualifiersByTerm.has(nounTerm);
  const isStandard = isCue(modifier, 'standard', vocabulary) || text[modifier.end] === '%';
  if (isStandard && isQualified) {
    return nounTerm.meaning.key;
  }

  const noun = nounTerm.value.slice(nounTerm.value.lastIndexOf(' ') + 1);
  const key = getVocabularyIndex(vocabulary).getFoodKey(
    isStandard ? noun : `${modifier.value} ${noun}`
  );
  return isQualified || key !== nounTerm.meaning.key ? key : null;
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
  // An unmodified noun is a complete alternative: "cream or cheese" is not cream cheese.
  if (firstTerm === nounTerm && !nounTerm?.value.includes(' ')) {
    return null;
  }
  if (hasType(firstTerm, 'number')) {
    return null;
  }

  const key = combineWithNoun(modifier, nounTerm, context);
  return key && { key, isCertain: !hasType(firstTerm, 'neutral') };
}

/** Returns the food that the alternative at `phraseIndex` refers to. */
function findPrecedingFoodTerm(phrases: Phrase[], phraseIndex: number): Term | undefined {
  const previousPhrase = phrases[phraseIndex - 1];
  return getLastFoodTerm(
    previousPhrase?.terms.length === 0 ? phrases[phraseIndex - 2] : previousPhrase
  );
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
  const key = combineWithNoun(modifier, findPrecedingFoodTerm(phrases, phraseIndex), context);
  // A food is a complete alternative too: "fish sauce (or soy)".
  return key && { key, isCertain: !hasType(modifier, 'food') };
}

function hasAnyWord(terms: Term[], words: readonly string[] = []): boolean {
  return terms.some(term => words.includes(term.value));
}

/** Reads "2 tbsp soy" and "4 oz goat, crumbled", by which a recipe means a sauce and a cheese. */
function readShortName(
  lastTerm: Term,
  phrases: Phrase[],
  phraseIndex: number,
  { source, text, vocabulary }: Context
): ImpliedFood | null {
  const shortName = source === 'recipe' && vocabulary.shortNames?.get(lastTerm.value);
  if (!shortName) {
    return null;
  }
  const terms = phrases[phraseIndex]?.terms ?? [];
  if (terms.slice(0, -1).some(term => hasType(term, 'qualifier') || hasType(term, 'food'))) {
    return null;
  }
  const { key, cueWords, literalCueWords, possibleCueWords, pluralMeaning } = shortName;
  if (pluralMeaning && isPlural(lastTerm, text, vocabulary)) {
    return pluralMeaning === 'shortName' ? { key, isCertain: true } : null;
  }
  const nextPhrase = phrases[phraseIndex + 1];
  const nearbyTerms = nextPhrase?.hasFood === false ? [...terms, ...nextPhrase.terms] : terms;
  if (hasAnyWord(nearbyTerms, cueWords)) {
    return { key, isCertain: true };
  }
  // The verb of "sprinkle with almond slices" is in the previous phrase.
  const isAccompaniment = isCue(phrases[phraseIndex]?.delimiter, 'accompaniment', vocabulary);
  const verbTerms = isAccompaniment ? (phrases[phraseIndex - 1]?.terms.slice(0, 1) ?? []) : [];
  // The noun of "1 pint strawberry or raspberry jam" is in the next phrase.
  const sharesNoun = nextPhrase?.hasFood && nextPhrase.delimiterType !== 'delimiter';
  const isAmbiguous = literalCueWords
    ? !hasAnyWord([...verbTerms, ...nearbyTerms], literalCueWords)
    : !sharesNoun && hasAnyWord(nearbyTerms, possibleCueWords);
  return isAmbiguous ? { key, isCertain: false } : null;
}

/** Returns the foods whose noun the text omits, keyed by the term without the noun. */
export function findImpliedFoods(phrases: Phrase[], context: Context): Map<Term, ImpliedFood> {
  const impliedFoods = new Map<Term, ImpliedFood>();
  const hasAlternatives = phrases.some(phrase => phrase.delimiterType === 'or');

  phrases.forEach((phrase, phraseIndex) => {
    const modifier = phrase.terms.at(-1);
    if (!modifier) {
      return;
    }
    if (!phrase.hasFood && hasAnyWord(phrase.terms, context.vocabulary.cueWords.alternative)) {
      const nounTerm = findPrecedingFoodTerm(phrases, phraseIndex);
      for (const term of phrase.terms) {
        const key = combineWithNoun(term, nounTerm, context);
        if (key) {
          impliedFoods.set(term, { key, isCertain: false });
        }
      }
    }

    const sharedNounFood = hasAlternatives
      ? (readNounAfter(modifier, getLastAlternative(phrases, phraseIndex), context) ??
        readNounBefore(modifier, phrases, phraseIndex, context))
      : null;
    const impliedFood = sharedNounFood ?? readShortName(modifier, phrases, phraseIndex, context);
    if (impliedFood) {
      impliedFoods.set(modifier, impliedFood);
    }
  });
  return impliedFoods;
}

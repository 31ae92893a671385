import { hasType, type Term } from './findTerms';
import type { Phrase } from './splitPhrases';
import type { FoodKey, Qualifiers, TextSource } from './types';
import type { Vocabulary } from './vocabulary/vocabulary';
import { getVocabularyIndex } from './vocabulary/vocabularyIndex';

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
/**
 * Stemmed keywords of a clause that names an alternative to the preceding food: "whole works too".
 */
const ALTERNATIVE_KEYWORDS = new Set(['work', 'fine', 'too', 'also', 'ok', 'okai', 'you', 'any']);
const SAUCE_MEASURE_PATTERN = /^(?:tb?sp|tbs|(?:tea|table)spoon|splash|dash|drizzle|sodium)$/;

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

function isAlternativeClause({ terms, hasFood }: Phrase): boolean {
  return !hasFood && terms.some(term => ALTERNATIVE_KEYWORDS.has(term.value));
}

/** Reads "2 tbsp soy", by which a recipe means soy sauce. */
function inferSoySauce(lastTerm: Term, { terms }: Phrase, { source }: Context): ImpliedFood | null {
  const isSoySauce =
    source === 'recipe' &&
    lastTerm.value === 'soy' &&
    terms.some(term => SAUCE_MEASURE_PATTERN.test(term.value)) &&
    !terms.slice(0, -1).some(term => hasType(term, 'qualifier') || hasType(term, 'food'));
  return isSoySauce ? { key: 'soySauce', isCertain: true } : null;
}

/** Returns the foods whose noun the text omits, keyed by the term without the noun. */
export function findImpliedFoods(phrases: Phrase[], context: Context): Map<Term, ImpliedFood> {
  const impliedFoods = new Map<Term, ImpliedFood>();
  const hasAlternatives = phrases.some(phrase => phrase.delimiterType === 'or');

  phrases.forEach((phrase, phraseIndex) => {
    if (isAlternativeClause(phrase)) {
      const nounTerm = findPrecedingFoodTerm(phrases, phraseIndex);
      for (const term of phrase.terms) {
        const key = combineWithNoun(term, nounTerm, context);
        if (key) {
          impliedFoods.set(term, { key, isCertain: false });
        }
      }
    }

    const modifier = phrase.terms[phrase.terms.length - 1];
    if (!modifier) {
      return;
    }
    const sharedNounFood = hasAlternatives
      ? (readNounAfter(modifier, getLastAlternative(phrases, phraseIndex), context) ??
        readNounBefore(modifier, phrases, phraseIndex, context))
      : null;
    const impliedFood = sharedNounFood ?? inferSoySauce(modifier, phrase, context);
    if (impliedFood) {
      impliedFoods.set(modifier, impliedFood);
    }
  });
  return impliedFoods;
}

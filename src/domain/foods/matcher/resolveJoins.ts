import { findTerms, getFoodKey, type Term } from '../findTerms';
import { getDefiniteAllergens } from '../foodContents';
import { memoize } from '../memoize';
import type { Token } from '../types';
import { isPlural, type Vocabulary } from '../vocabulary/vocabulary';
import { getVocabularyIndex } from '../vocabulary/vocabularyIndex';

/** A brand's acronym is in capitals without being emphasized: "SMA Alfamino". */
const MAX_ACRONYM_LENGTH = 3;

function getTermAllergens(term: Term): readonly string[] {
  const key = getFoodKey(term);
  return key ? getDefiniteAllergens(key) : [];
}

/** Returns true when `terms` contain a common allergen that `otherTerms` do not. */
function hasExtraAllergen(terms: Term[], otherTerms: Term[]): boolean {
  const otherKeys = otherTerms.flatMap(getTermAllergens);
  return terms.flatMap(getTermAllergens).some(key => !otherKeys.includes(key));
}

function splitTokens(tokens: Token[], index: number, vocabulary: Vocabulary): Term[] {
  return [
    ...findTerms(tokens.slice(0, index), vocabulary),
    ...findTerms(tokens.slice(index), vocabulary),
  ];
}

/** Returns the token indexes at which `name` splits into two foods with an allergen that it lacks. */
function findSplitIndexes(name: string, vocabulary: Vocabulary): number[] {
  const tokens = name.split(' ').map((value): Token => ({ type: 'word', value, start: 0, end: 0 }));
  const joinedTerms = findTerms(tokens, vocabulary);
  return [...tokens.keys()].slice(1).filter(index => {
    const parts = splitTokens(tokens, index, vocabulary);
    return parts.length === 2 && parts.every(getFoodKey) && hasExtraAllergen(parts, joinedTerms);
  });
}

/** The cache is bounded by the vocabulary, since only its food names are looked up. */
const getSplitIndexLookup = memoize((vocabulary: Vocabulary) =>
  memoize((name: string) => findSplitIndexes(name, vocabulary))
);

/** Returns true when the stemmed phrase `name` is a food that hides an allergen of its words. */
export function isJoinedName(name: string, vocabulary: Vocabulary): boolean {
  return (
    getVocabularyIndex(vocabulary).getFoodKey(name) !== null &&
    getSplitIndexLookup(vocabulary)(name).length > 0
  );
}

/**
 * Returns the two foods of a name such as "soya milk", which hides the allergen of one of them.
 * `isBoundary` selects the adjacent tokens between which `term` can be split.
 */
export function splitJoinedFoods(
  { tokens, meaning, value }: Term,
  vocabulary: Vocabulary,
  isBoundary: (first: Token, second: Token) => boolean = () => true
): Term[] | null {
  if (!tokens || meaning.type !== 'food') {
    return null;
  }
  for (const index of getSplitIndexLookup(vocabulary)(value)) {
    const first = tokens[index - 1];
    const second = tokens[index];
    if (first && second && isBoundary(first, second)) {
      return splitTokens(tokens, index, vocabulary);
    }
  }
  return null;
}

/** Applies `splitJoinedFoods` to each of `terms`. `isBoundary` also gets the term and its index. */
export function splitJoinedTerms(
  terms: Term[],
  vocabulary: Vocabulary,
  isBoundary: (first: Token, second: Token, term: Term, termIndex: number) => boolean
): Term[] {
  const splitTerms: Term[] = [];
  terms.forEach((term, index) => {
    const parts =
      term.tokens &&
      splitJoinedFoods(term, vocabulary, (first, second) => isBoundary(first, second, term, index));
    if (parts) {
      splitTerms.push(...parts);
    } else {
      splitTerms.push(term);
    }
  });
  return splitTerms;
}

/** Returns true when `gap` is a hyphen that also links the term to a food: "sugar-cocoa-butter". */
function isListHyphen(gap: string, terms: Term[], termIndex: number, text: string): boolean {
  return (
    gap.trim() !== '' &&
    [termIndex - 1, termIndex].some(index => {
      const [first, second] = [terms[index], terms[index + 1]];
      return (
        getFoodKey(first) && getFoodKey(second) && text.slice(first?.end, second?.start) === gap
      );
    })
  );
}

/**
 * Returns true for "hazelnuts milk", "rice MILK" and "BEURRE cacao": lists without a comma.
 */
function hasItemBoundary(
  first: Token,
  second: Token,
  term: Term,
  text: string,
  vocabulary: Vocabulary
): boolean {
  // The parts of a compound word share one span.
  if (first.end > second.start) {
    return false;
  }
  if (isPlural(first, text, vocabulary)) {
    return true;
  }
  const firstWord = text.slice(first.start, first.end);
  const secondWord = text.slice(second.start, second.end);
  const isFirstUppercase = firstWord === firstWord.toUpperCase();
  const isSecondUppercase = secondWord === secondWord.toUpperCase();
  // In "SOYA milk", the capitals mark an allergen that the whole name has too.
  return (
    isFirstUppercase !== isSecondUppercase &&
    (isSecondUppercase ||
      (firstWord.length > MAX_ACRONYM_LENGTH &&
        hasExtraAllergen(findTerms([first], vocabulary), [term])))
  );
}

/** Returns the names that a symbol interrupts and that add an allergen: "**soy** sauce". */
function findInterruptedFoods(tokens: Token[], vocabulary: Vocabulary): Term[] {
  if (!tokens.some(token => token.type === 'symbol')) {
    return [];
  }
  const tokensAfterSymbol = new Set(
    tokens.filter((token, index) => token.type === 'word' && tokens[index - 1]?.type === 'symbol')
  );
  if (tokensAfterSymbol.size === 0) {
    return [];
  }
  const otherTokens = tokens.filter(token => token.type !== 'symbol');
  return findTerms(otherTokens, vocabulary).filter(term => {
    const { tokens: termTokens = [] } = term;
    const index = termTokens.findIndex(
      (token, offset) => offset > 0 && tokensAfterSymbol.has(token)
    );
    return index > 0 && hasExtraAllergen([term], splitTokens(termTokens, index, vocabulary));
  });
}

/**
 * Groups `tokens` into terms. Where the layout of `text` allows words to be one food or two, keeps
 * the allergens of both readings.
 */
export function resolveJoins(tokens: Token[], text: string, vocabulary: Vocabulary): Term[] {
  const joinedTerms = findTerms(tokens, vocabulary);
  const terms = splitJoinedTerms(
    joinedTerms,
    vocabulary,
    (first, second, term, termIndex) =>
      hasItemBoundary(first, second, term, text, vocabulary) ||
      isListHyphen(text.slice(first.end, second.start), joinedTerms, termIndex, text)
  );
  const interruptedFoods = findInterruptedFoods(tokens, vocabulary);
  return interruptedFoods.length === 0
    ? terms
    : [...terms, ...interruptedFoods].sort((first, second) => first.start - second.start);
}

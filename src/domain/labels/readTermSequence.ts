import { getFoodKey, hasType, type Term } from '@/domain/foods/findTerms';
import { getSourceKeys, isBaseFood } from '@/domain/foods/foodGraph';
import { splitJoinedFoods } from '@/domain/foods/matcher/resolveJoins';
import { matchTerms } from '@/domain/foods/matchFoods';
import type { FoodMatch, TextSpan } from '@/domain/foods/types';
import type { KeywordType, Meaning, Vocabulary } from '@/domain/foods/vocabulary/vocabulary';

import { createUncertainFood, type LabelFood } from './labelFood';
import { isAllergenName, isCommonAllergenFood, isListEnd, type Statement } from './labelTerms';
import { resolveLabelTerms } from './resolveLabelTerms';
import { findStatements } from './statements/findStatements';
import { removeDerivativeWords } from './statements/removeDerivativeWords';

export interface StatementSpan extends TextSpan {
  type: Statement['type'];
}

/** One reading of a label's line breaks. */
export interface SequenceReading {
  terms: Term[];
  /** `terms` with each label keyword mapped to one of the matcher's types. */
  matcherTerms: Term[];
  /** Their indexes refer to `terms`. */
  statements: Statement[];
  /** Keyed by the offset of each term inside a statement. */
  statementsByOffset: Map<number, StatementSpan>;
  foods: LabelFood[];
  unrecognizedSpans: TextSpan[];
}

const MIN_LONG_NAME_LENGTH = 7;

type TypeReplacements = Partial<Record<Meaning['type'], KeywordType>>;

const KEYWORD_REPLACEMENTS: TypeReplacements = {
  warningPrefix: 'delimiter',
  warningContext: 'delimiter',
  warningSuffix: 'delimiter',
  disclaimer: 'delimiter',
  claimPrefix: 'delimiter',
  suitability: 'delimiter',
  declaration: 'delimiter',
  statementEnd: 'delimiter',
  nutritionHeading: 'delimiter',
  condition: 'neutral',
  denial: 'neutral',
  additiveClass: 'neutral',
  sourceConnector: 'neutral',
  form: 'neutral',
};

const STATEMENT_REPLACEMENTS: Record<Statement['type'], TypeReplacements> = {
  warning: { freeSuffix: 'neutral', negation: 'neutral', qualifier: 'neutral' },
  claim: { food: 'neutral' },
  nutrition: {},
  declaration: {},
};

/** Maps label keywords to the matcher's types, and the foods of a claim to `neutral`. */
function replaceMeaning(term: Term, statementType: Statement['type'] | undefined): Term {
  const { meaning } = term;
  // A denied claim names its allergen: "nicht glutenfrei".
  const deniedKey =
    statementType === 'warning' && 'clearedKeys' in meaning && meaning.clearedKeys[0];
  if (deniedKey) {
    return { ...term, meaning: { type: 'food', key: deniedKey } };
  }
  const type =
    KEYWORD_REPLACEMENTS[meaning.type] ??
    (statementType && STATEMENT_REPLACEMENTS[statementType][meaning.type]);
  return type ? { ...term, meaning: { type } } : term;
}

function indexStatements(statements: Statement[], terms: Term[]): Map<number, StatementSpan> {
  const statementsByOffset = new Map<number, StatementSpan>();
  for (const { type, startIndex, endIndex } of statements) {
    const start = terms[startIndex]?.start ?? 0;
    const span = { type, start, end: terms[endIndex - 1]?.end ?? start };
    for (const term of terms.slice(startIndex, endIndex)) {
      statementsByOffset.set(term.start, span);
    }
  }
  return statementsByOffset;
}

/** Inside a "contains" or "may contain" statement, "soya milk" is two allergens. */
function splitAllergenNames(terms: Term[], text: string, vocabulary: Vocabulary): Term[] {
  const partsByTerm = new Map<Term, Term[]>();
  for (const term of terms.filter(({ tokens }) => tokens)) {
    const parts = splitJoinedFoods(term, vocabulary);
    if (parts && isAllergenName(getFoodKey(parts[0]))) {
      partsByTerm.set(term, parts);
    }
  }
  if (partsByTerm.size === 0) {
    return terms;
  }
  // A joined name would end its statement early, so the statements are found among the parts.
  const splitTerms = terms.flatMap(term => partsByTerm.get(term) ?? term);
  const statements = indexStatements(findStatements(splitTerms, text, vocabulary), splitTerms);
  // Text after a warning's first food can still belong to it: "nuts, soya milk, cocoa 30%".
  let isInWarningClause = false;
  return terms.flatMap(term => {
    const type = statements.get(term.start)?.type;
    isInWarningClause =
      type === 'warning'
        ? isInWarningClause || hasType(term, 'food')
        : isInWarningClause && !isListEnd(term);
    const parts = partsByTerm.get(term);
    // A product would end a warning and count as an ingredient: "may contain nut butter".
    const isList =
      type === 'declaration' || (isInWarningClause && isAllergenName(getFoodKey(parts?.[1])));
    return parts && isList ? parts : term;
  });
}

function createFood(match: FoodMatch, statement: StatementSpan | undefined): LabelFood | null {
  const { key, span, contents, certainty } = match;
  if (certainty !== 'nearMiss') {
    return { key, contents, span, warningSpan: statement?.type === 'warning' ? statement : null };
  }
  // A short unknown word resembles one of the catalog's many dishes and fish mostly by chance.
  const isPlainFood = isBaseFood(key) && !isCommonAllergenFood(key);
  const isLongName =
    span.end - span.start >= MIN_LONG_NAME_LENGTH && getSourceKeys(key).length === 1;
  return isPlainFood || isLongName ? createUncertainFood(key, span, 'nearMiss') : null;
}

/** Finds the statements and foods among `rawTerms`, which `readTerms` returned for `text`. */
export function readTermSequence(
  rawTerms: Term[],
  text: string,
  options: { vocabulary: Vocabulary; shouldSkipNearMisses: boolean }
): SequenceReading {
  const { vocabulary } = options;
  const resolvedTerms = resolveLabelTerms(rawTerms, text, vocabulary);
  const terms = removeDerivativeWords(
    splitAllergenNames(resolvedTerms, text, vocabulary),
    vocabulary
  );
  const statements = findStatements(terms, text, vocabulary);
  const statementsByOffset = indexStatements(statements, terms);

  const matcherTerms = terms.map(term =>
    replaceMeaning(term, statementsByOffset.get(term.start)?.type)
  );
  const { matches, unrecognizedSpans } = matchTerms(matcherTerms, text, {
    ...options,
    source: 'label',
  });
  const foods = matches
    .map(match => createFood(match, statementsByOffset.get(match.span.start)))
    .filter(food => food !== null);
  return { terms, matcherTerms, statements, statementsByOffset, foods, unrecognizedSpans };
}

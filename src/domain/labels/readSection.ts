import type { TextSpan } from '@/domain/foods/types';

import { findStatementDefect, type TextDefect } from './defects/findStatementDefect';
import type { LabelFood } from './labelFood';
import {
  createBreakTerm,
  findAmbiguousSpans,
  mergeLineReadings,
  restoreSentenceBreaks,
} from './lineBreaks';
import { findMisreadFoods } from './misreadings/findMisreadFoods';
import { readTermSequence, type SequenceReading, type StatementSpan } from './readTermSequence';
import { removeInferences } from './removeInferences';
import { readSpanTerms, type Section } from './splitSections';
import { applyLabelClaims, findClaimedKeys } from './statements/applyLabelClaims';
import { findSublists } from './sublists';
import { isPartialLanguage, LABEL_VOCABULARIES } from './vocabulary';

export interface SectionReading {
  foods: LabelFood[];
  statementSpans: StatementSpan[];
  unrecognizedSpans: TextSpan[];
  /** The offsets of the line breaks that end a sentence without a full stop. */
  sentenceBreakOffsets: number[];
  /** False when every food is in a statement, as in a nutrition table. */
  hasIngredients: boolean;
  defect: TextDefect | null;
}

/** Below this coverage the text is in another language, and resembles a food only by chance. */
const MIN_MISREAD_COVERAGE = 0.5;

/** Returns the foods of `wrapped`, merged with those found when each line break is a separator. */
function addSeparatedFoods(
  section: Section,
  wrapped: SequenceReading,
  text: string,
  isLineList: boolean
): LabelFood[] {
  const vocabulary = LABEL_VOCABULARIES[section.language];
  const terms = findAmbiguousSpans(section, wrapped, text, isLineList).flatMap(span => [
    ...readSpanTerms(text, span, section.language),
    createBreakTerm(span.end),
  ]);
  if (terms.length === 0) {
    return wrapped.foods;
  }
  const separated = readTermSequence(terms, text, { vocabulary, shouldSkipNearMisses: true });
  return mergeLineReadings(wrapped, separated, text, isLineList);
}

/** Reads `section` of `text`, with each line break both as a space and as a separator. */
export function readSection(
  section: Section,
  text: string,
  { isLanguageSupported, isLineList }: { isLanguageSupported: boolean; isLineList: boolean }
): SectionReading {
  const vocabulary = LABEL_VOCABULARIES[section.language];
  const shouldSkipNearMisses = !isLanguageSupported || isPartialLanguage(section.language);
  const hasLineBreak = text.slice(section.start, section.end).includes('\n');

  const wrappedTerms = hasLineBreak
    ? restoreSentenceBreaks(section.terms, text, vocabulary)
    : section.terms;
  const wrapped = readTermSequence(wrappedTerms, text, { vocabulary, shouldSkipNearMisses });
  const { terms, matcherTerms, statements, statementsByOffset } = wrapped;
  const canBeMisread = !shouldSkipNearMisses && section.coverage >= MIN_MISREAD_COVERAGE;
  const namedFoods = hasLineBreak
    ? addSeparatedFoods(section, wrapped, text, isLineList)
    : wrapped.foods;
  const sublists = findSublists(
    matcherTerms,
    term => statementsByOffset.get(term.start)?.type === 'warning'
  );
  const foods = [
    ...removeInferences(namedFoods, wrapped, sublists),
    ...(canBeMisread ? findMisreadFoods(section.terms, text, vocabulary) : []),
  ];

  const foodOffsets = new Set(foods.map(food => food.span.start));
  return {
    foods: applyLabelClaims(foods, findClaimedKeys(terms, foodOffsets), terms, vocabulary),
    statementSpans: [...new Set(statementsByOffset.values())],
    // The name of a compound ingredient need not be known when its own list follows.
    unrecognizedSpans: wrapped.unrecognizedSpans.filter(
      span => !sublists.has(span.start) && text[span.end] !== ':'
    ),
    sentenceBreakOffsets: terms.filter(term => term.value === '\n').map(term => term.start),
    hasIngredients: wrapped.foods.some(
      food => !food.uncertainty && !statementsByOffset.has(food.span.start)
    ),
    defect: findStatementDefect(statements, { terms, vocabulary, foodOffsets }),
  };
}

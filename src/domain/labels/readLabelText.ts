import { hasType, type Term } from '@/domain/foods/findTerms';
import { matchTerms } from '@/domain/foods/matchFoods';
import type { FoodContents, FoodKey, TextSpan } from '@/domain/foods/types';
import type { KeywordType, Meaning } from '@/domain/foods/vocabulary/vocabulary';

import { cleanLabelText } from './cleanLabelText';
import { findStatements, type Statement } from './findStatements';
import { resolveLabelTerms } from './resolveLabelTerms';
import { splitSections, type Section } from './splitSections';
import { applySublist, findSublists } from './sublists';
import { LABEL_LANGUAGES, LABEL_VOCABULARIES, type LabelLanguage } from './vocabulary';

/** Longer text is read up to this length and reported as unreadable. */
export const MAX_LABEL_LENGTH = 10_000;

interface LabelFood {
  key: FoodKey;
  contents: FoodContents;
  span: TextSpan;
  /** The "may contain" statement that names the food, or null for an ingredient. */
  warningSpan: TextSpan | null;
}

interface SectionReading {
  foods: LabelFood[];
  warningSpans: TextSpan[];
  unrecognizedSpans: TextSpan[];
  /** False when every food is in a statement, as in a nutrition table. */
  hasIngredients: boolean;
  hasUnreadableWarning: boolean;
}

export interface TextReading extends Omit<
  SectionReading,
  'hasIngredients' | 'hasUnreadableWarning'
> {
  text: string;
  /** The languages of the ingredient lists in `text`. */
  languages: LabelLanguage[];
  status: 'read' | 'noIngredients' | 'unreadableText' | 'truncatedText' | 'unsupportedLanguage';
}

/** The stem of "contain" in English, French, Spanish and Italian. */
const TRUNCATED_WARNING_PATTERN = / cont(?:ain|en)/;

type TypeReplacements = Partial<Record<Meaning['type'], KeywordType>>;

const KEYWORD_REPLACEMENTS: TypeReplacements = {
  warningPrefix: 'delimiter',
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
  const type =
    KEYWORD_REPLACEMENTS[term.meaning.type] ??
    (statementType && STATEMENT_REPLACEMENTS[statementType][term.meaning.type]);
  return type ? { ...term, meaning: { type } } : term;
}

/** Returns true for a warning that is truncated, or that names allergens only in general. */
function isUnreadableWarning({ type, startIndex, endIndex }: Statement, terms: Term[]): boolean {
  if (type !== 'warning') {
    return false;
  }
  const warningTerms = terms.slice(startIndex, endIndex);
  return (
    !warningTerms.some(term => hasType(term, 'food')) &&
    (TRUNCATED_WARNING_PATTERN.test(terms[endIndex - 1]?.value ?? '') ||
      warningTerms.some(term => term.value === 'allergen'))
  );
}

function readSection(
  { language, terms: sectionTerms }: Section,
  text: string,
  isLanguageSupported: boolean
): SectionReading {
  const vocabulary = LABEL_VOCABULARIES[language];
  const labelTerms = resolveLabelTerms(sectionTerms, text, vocabulary);

  const statements = findStatements(labelTerms, text);
  const warningSpans: TextSpan[] = [];
  const statementsByOffset = new Map<number, { type: Statement['type']; span: TextSpan }>();
  for (const { type, startIndex, endIndex } of statements) {
    const start = labelTerms[startIndex]?.start ?? 0;
    const statement = { type, span: { start, end: labelTerms[endIndex - 1]?.end ?? start } };
    if (type === 'warning') {
      warningSpans.push(statement.span);
    }
    for (const term of labelTerms.slice(startIndex, endIndex)) {
      statementsByOffset.set(term.start, statement);
    }
  }

  const terms = labelTerms.map(term =>
    replaceMeaning(term, statementsByOffset.get(term.start)?.type)
  );
  const { matches, unrecognizedSpans } = matchTerms(terms, text, {
    source: 'label',
    vocabulary,
    shouldSkipNearMisses: !isLanguageSupported,
  });
  const sublists = findSublists(terms);
  const foods = matches.map((match): LabelFood => {
    const { key, span, contents } = match;
    const statement = statementsByOffset.get(span.start);
    if (statement?.type === 'warning') {
      return { key, contents, span, warningSpan: statement.span };
    }
    const listedKeys = sublists.get(span.start);
    return {
      key,
      contents: listedKeys ? applySublist(match, listedKeys) : contents,
      span,
      warningSpan: null,
    };
  });
  return {
    foods,
    warningSpans,
    // The name of a compound ingredient need not be known when its own list follows.
    unrecognizedSpans: unrecognizedSpans.filter(
      span => !sublists.has(span.start) && text[span.end] !== ':'
    ),
    hasUnreadableWarning: statements.some(statement => isUnreadableWarning(statement, labelTerms)),
    hasIngredients: matches.some(
      match => match.certainty !== 'nearMiss' && !statementsByOffset.has(match.span.start)
    ),
  };
}

/** Reads an ingredient list. `languageCode` is an ISO 639-1 code, or empty when it is unknown. */
export function readLabelText(rawText: string, languageCode: string): TextReading {
  const declaredLanguage = LABEL_LANGUAGES.find(language => language === (languageCode || 'en'));
  const vocabulary = LABEL_VOCABULARIES[declaredLanguage ?? 'en'];
  const text = cleanLabelText(rawText.slice(0, MAX_LABEL_LENGTH), vocabulary);
  const { sections, isRecognized } = splitSections(text, declaredLanguage);
  const readings = sections.map(section =>
    readSection(section, text, declaredLanguage !== undefined)
  );
  const languages = sections
    .filter((_, index) => readings[index]?.hasIngredients)
    .map(section => section.language);

  let status: TextReading['status'] = languages.length > 0 ? 'read' : 'noIngredients';
  if (readings.some(reading => reading.hasUnreadableWarning)) {
    status = 'truncatedText';
  }
  if (!isRecognized || rawText.length > MAX_LABEL_LENGTH) {
    status = 'unreadableText';
  }
  // In an unsupported language, a known word can have another meaning: Dutch "room" is cream.
  if (!declaredLanguage && text !== '') {
    status = 'unsupportedLanguage';
  }
  return {
    text,
    languages,
    status,
    foods: readings.flatMap(reading => reading.foods),
    warningSpans: readings.flatMap(reading => reading.warningSpans),
    unrecognizedSpans: readings.flatMap(reading => reading.unrecognizedSpans),
  };
}

import type { Term } from '@/domain/foods/findTerms';
import { readTerms } from '@/domain/foods/matchFoods';
import type { TextSpan } from '@/domain/foods/types';

import { findForeignLanguage } from './findForeignLanguage';
import {
  isPartialLanguage,
  LABEL_LANGUAGES,
  LABEL_VOCABULARIES,
  type KnownLanguage,
} from './vocabulary';

/** Consecutive sentences in one language. */
export interface Section extends TextSpan {
  language: KnownLanguage;
  /** Read with each line break as a space. Their spans refer to the whole text. */
  terms: Term[];
  /** The fraction of the letters of `terms` that are in known words. */
  coverage: number;
}

/** The coverage above which a text counts as read in its declared language. */
const MIN_DECLARED_COVERAGE = 0.8;
/** Higher than for a declared language, since much of a Portuguese label is also Spanish. */
const MIN_DETECTED_COVERAGE = 0.9;
/** Below this coverage, no language is detected for a sentence. */
const MIN_SENTENCE_COVERAGE = 0.6;
/** A partial vocabulary covers less of its own language. */
const MIN_PARTIAL_COVERAGE = 0.4;
/** Any text has short words that are in some vocabulary by chance. */
const MIN_RECOGNIZED_LENGTH = 3;
/**
 * Detection parses a sentence once for each language, so after this many failures it is skipped
 * until the next heading.
 */
const MAX_DETECTION_FAILURE_COUNT = 2;
const DETECTION_SAMPLE_LENGTH = 150;

export const HEADING_PATTERN = new RegExp(
  Object.values(LABEL_VOCABULARIES)
    .map(({ heading }) => heading)
    .join('|'),
  'i'
);
const SENTENCE_START_PATTERN = new RegExp(`\\.\\s|\\n\\n|\\s(?=${HEADING_PATTERN.source})`, 'gi');

/** Returns the fraction of the letters of `terms` that are in known words, from 0 to 1. */
function getCoverage(terms: Term[]): number {
  let recognizedLength = 0;
  let unknownLength = 0;
  terms.forEach(({ meaning: { type }, value: { length } }) => {
    if (type === 'unknown') {
      unknownLength += Math.max(length, MIN_RECOGNIZED_LENGTH);
    } else if (type === 'food' || (type !== 'number' && length >= MIN_RECOGNIZED_LENGTH)) {
      recognizedLength += length;
    }
  });
  return unknownLength === 0 ? 1 : recognizedLength / (recognizedLength + unknownLength);
}

/** Returns the terms of `span`, with offsets into the whole of `text`. */
export function readSpanTerms(
  text: string,
  { start, end }: TextSpan,
  language: KnownLanguage
): Term[] {
  const terms = readTerms(text.slice(start, end), LABEL_VOCABULARIES[language]);
  if (start > 0) {
    const tokens = terms.filter(term => term.tokens).flatMap(term => term.tokens ?? []);
    // A set, because the two readings of an interrupted name share their tokens.
    for (const span of new Set<TextSpan>([...terms, ...tokens])) {
      span.start += start;
      span.end += start;
    }
  }
  return terms;
}

function createSection(text: string, span: TextSpan, language: KnownLanguage): Section {
  const terms = readSpanTerms(text, span, language);
  return { ...span, language, terms, coverage: getCoverage(terms) };
}

/** Returns the one of `languages` that covers most of `sample`, or null when none covers enough. */
function detectLanguage(sample: string, languages: KnownLanguage[]): KnownLanguage | null {
  let bestLanguage: KnownLanguage | null = null;
  let bestCoverage = 0;
  for (const language of new Set(languages)) {
    const coverage = getCoverage(readTerms(sample, LABEL_VOCABULARIES[language]));
    if (coverage >= MIN_DETECTED_COVERAGE) {
      return language;
    }
    const minCoverage = isPartialLanguage(language) ? MIN_PARTIAL_COVERAGE : MIN_SENTENCE_COVERAGE;
    if (coverage > Math.max(bestCoverage, minCoverage)) {
      [bestLanguage, bestCoverage] = [language, coverage];
    }
  }
  return bestLanguage;
}

function splitSentences(text: string): TextSpan[] {
  const offsets = [...text.matchAll(SENTENCE_START_PATTERN)].map(
    match => match.index + match[0].length
  );
  return [0, ...offsets].map((start, index) => ({ start, end: offsets[index] ?? text.length }));
}

/** `markedLanguages` are those with a marker word in `text`. No other partial language is tried. */
function detectSections(
  text: string,
  sentences: TextSpan[],
  defaultLanguage: KnownLanguage,
  markedLanguages: KnownLanguage[]
): Section[] {
  const spans: Omit<Section, 'terms' | 'coverage'>[] = [];
  let failureCount = 0;
  for (const { start, end } of sentences) {
    const sample = text.slice(start, Math.min(end, start + DETECTION_SAMPLE_LENGTH));
    const lastSpan = spans.at(-1);
    const likelyLanguages = [lastSpan?.language ?? defaultLanguage, defaultLanguage];
    const detectedLanguage =
      failureCount < MAX_DETECTION_FAILURE_COUNT || HEADING_PATTERN.test(sample)
        ? detectLanguage(sample, [...likelyLanguages, ...LABEL_LANGUAGES, ...markedLanguages])
        : null;
    failureCount = detectedLanguage ? 0 : failureCount + 1;
    const language = detectedLanguage ?? defaultLanguage;
    if (lastSpan?.language === language) {
      lastSpan.end = end;
    } else {
      spans.push({ start, end, language });
    }
  }
  return spans.map(span => createSection(text, span, span.language));
}

function findForeignLanguages(terms: Term[], text: string): KnownLanguage[] {
  const languages = terms
    .filter(term => term.meaning.type === 'unknown')
    .map(term => findForeignLanguage(term, text));
  return [...new Set(languages)].filter(language => language !== undefined);
}

/**
 * Reads `labelText` in `declaredLanguage`. When that leaves much of it unknown, detects the language
 * of each sentence, since a record can declare the wrong language and a pack can print several.
 */
export function splitSections(
  labelText: string,
  declaredLanguage: KnownLanguage | undefined
): { sections: Section[]; isRecognized: boolean } {
  const text = labelText.replaceAll('\n', ' ');
  const defaultLanguage = declaredLanguage ?? 'en';
  const section = createSection(text, { start: 0, end: text.length }, defaultLanguage);
  const { coverage } = section;
  const markedLanguages = findForeignLanguages(section.terms, text);
  if (coverage >= MIN_DETECTED_COVERAGE && markedLanguages.length === 0) {
    return { sections: [section], isRecognized: true };
  }

  const sections = detectSections(
    text,
    splitSentences(labelText),
    defaultLanguage,
    markedLanguages
  );
  const terms = sections.flatMap(detectedSection => detectedSection.terms);
  const hasCoverage =
    coverage >= MIN_DECLARED_COVERAGE || getCoverage(terms) >= MIN_DETECTED_COVERAGE;
  const isRecognized =
    coverage >= MIN_DETECTED_COVERAGE ||
    (hasCoverage && findForeignLanguages(terms, text).length === 0);
  return { sections, isRecognized };
}

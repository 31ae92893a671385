import type { Term } from '@/domain/foods/findTerms';
import { readTerms } from '@/domain/foods/matchFoods';

import { isForeignWord } from './resolveLabelTerms';
import { LABEL_LANGUAGES, LABEL_VOCABULARIES, type LabelLanguage } from './vocabulary';

/** Consecutive terms in one language. Their spans refer to the whole text. */
export interface Section {
  language: LabelLanguage;
  terms: Term[];
}

/** The coverage above which a text counts as read in its declared language. */
const MIN_DECLARED_COVERAGE = 0.8;
/** Higher than for a declared language, since much of a Portuguese label is also Spanish. */
const MIN_DETECTED_COVERAGE = 0.9;
/** Below this coverage, no language is detected for a sentence. */
const MIN_SENTENCE_COVERAGE = 0.6;
/** Any text has short words that are in some vocabulary by chance. */
const MIN_RECOGNIZED_LENGTH = 3;
/**
 * Detection parses a sentence once for each language, so after this many failures it is skipped
 * until the next heading.
 */
const MAX_DETECTION_FAILURE_COUNT = 2;
const DETECTION_SAMPLE_LENGTH = 150;

const HEADING_PATTERN = /ingr[eé]dient|zutaten/i;
const SENTENCE_START_PATTERN = new RegExp(`\\.\\s|\\n\\n|\\s(?=${HEADING_PATTERN.source})`, 'gi');

/** Returns the fraction of the letters of `terms` that are in known words, from 0 to 1. */
function getCoverage(terms: Term[]): number {
  let recognizedLength = 0;
  let unknownLength = 0;
  for (const { meaning, value } of terms) {
    if (meaning.type === 'unknown') {
      unknownLength += Math.max(value.length, MIN_RECOGNIZED_LENGTH);
    } else if (meaning.type === 'food') {
      recognizedLength += value.length;
    } else if (meaning.type !== 'number' && value.length >= MIN_RECOGNIZED_LENGTH) {
      recognizedLength += value.length;
    }
  }
  return unknownLength === 0 ? 1 : recognizedLength / (recognizedLength + unknownLength);
}

function readSection(text: string, language: LabelLanguage): Section {
  return { language, terms: readTerms(text, LABEL_VOCABULARIES[language]) };
}

/**
 * Returns the language with the highest coverage of the start of `sentence`, or null when none
 * exceeds `MIN_SENTENCE_COVERAGE`.
 */
function detectLanguage(sentence: string, likelyLanguage: LabelLanguage): LabelLanguage | null {
  const sample = sentence.slice(0, DETECTION_SAMPLE_LENGTH);
  let bestLanguage: LabelLanguage | null = null;
  let bestCoverage = MIN_SENTENCE_COVERAGE;
  for (const language of new Set([likelyLanguage, ...LABEL_LANGUAGES])) {
    const coverage = getCoverage(readSection(sample, language).terms);
    if (coverage >= MIN_DETECTED_COVERAGE) {
      return language;
    }
    if (coverage > bestCoverage) {
      [bestLanguage, bestCoverage] = [language, coverage];
    }
  }
  return bestLanguage;
}

function detectSections(text: string, defaultLanguage: LabelLanguage): Section[] {
  const endOffsets = [...text.matchAll(SENTENCE_START_PATTERN)].map(
    match => match.index + match[0].length
  );
  const sections: Section[] = [];
  let offset = 0;
  let failureCount = 0;
  for (const endOffset of [...endOffsets, text.length]) {
    const sentence = text.slice(offset, endOffset);
    const lastSection = sections[sections.length - 1];
    const language =
      failureCount < MAX_DETECTION_FAILURE_COUNT || HEADING_PATTERN.test(sentence)
        ? detectLanguage(sentence, lastSection?.language ?? defaultLanguage)
        : null;
    failureCount = language ? 0 : failureCount + 1;
    const section = readSection(sentence, language ?? defaultLanguage);
    for (const term of section.terms) {
      term.start += offset;
      term.end += offset;
    }
    if (lastSection?.language === section.language) {
      lastSection.terms.push(...section.terms);
    } else {
      sections.push(section);
    }
    offset = endOffset;
  }
  return sections;
}

/**
 * Reads `text` in `declaredLanguage`. Below `MIN_DETECTED_COVERAGE`, detects the language of each
 * sentence, since a record can declare the wrong language and a pack can print several.
 */
export function splitSections(
  text: string,
  declaredLanguage: LabelLanguage | undefined
): { sections: Section[]; isRecognized: boolean } {
  const declaredSection = declaredLanguage && readSection(text, declaredLanguage);
  const declaredCoverage = declaredSection ? getCoverage(declaredSection.terms) : 0;
  if (declaredSection && declaredCoverage >= MIN_DETECTED_COVERAGE) {
    return { sections: [declaredSection], isRecognized: true };
  }
  const sections = detectSections(text, declaredLanguage ?? 'en');
  const terms = sections.flatMap(section => section.terms);
  const hasCoverage =
    declaredCoverage >= MIN_DECLARED_COVERAGE || getCoverage(terms) >= MIN_DETECTED_COVERAGE;
  return { sections, isRecognized: hasCoverage && !terms.some(term => isForeignWord(term, text)) };
}

import { cleanLabelText } from './cleanLabelText';
import { endsInsidePhrase } from './endsInsidePhrase';
import {
  endsInsideBracket,
  endsMidSentence,
  lacksFinalVerb,
  type TextDefect,
} from './findTextDefect';
import { hasListPunctuation } from './lineBreaks';
import { readSection, type SectionReading } from './readSection';
import { splitSections, type Section } from './splitSections';
import {
  isPartialLanguage,
  KNOWN_LANGUAGES,
  LABEL_VOCABULARIES,
  type KnownLanguage,
} from './vocabulary';

/** Longer text is read up to this length and reported as unreadable. */
export const MAX_LABEL_LENGTH = 10_000;

export interface TextReading extends Pick<
  SectionReading,
  'foods' | 'statementSpans' | 'unrecognizedSpans'
> {
  /** The text to show, which the spans refer to. */
  text: string;
  /** The languages of the ingredient lists in `text`. */
  languages: KnownLanguage[];
  status: 'read' | 'noIngredients' | 'unsupportedLanguage' | TextDefect;
}

const ELLIPSIS_PATTERN = /(?:\.{3}|…)$/;
const FINAL_SEPARATOR_PATTERN = /[,;+-]$/;
const FULL_STOP_PATTERN = /\.\s/;
const MID_SENTENCE_BREAK_PATTERN = /(?<![.!?\n])\n(?!\n)/g;

/** Replaces each line break inside a sentence with a space, which leaves the offsets unchanged. */
function unwrapLines(text: string, readings: SectionReading[]): string {
  const keptOffsets = new Set(readings.flatMap(reading => reading.sentenceBreakOffsets));
  return text.replace(MID_SENTENCE_BREAK_PATTERN, (lineBreak, offset: number) =>
    keptOffsets.has(offset) ? lineBreak : ' '
  );
}

function hasUnfinishedEnding({ terms, language }: Section, text: string): boolean {
  const vocabulary = LABEL_VOCABULARIES[language];
  return endsMidSentence(terms, vocabulary) || endsInsidePhrase(terms, text, vocabulary);
}

function findDefect(
  text: string,
  sections: Section[],
  readings: SectionReading[]
): TextDefect | null {
  const lastSection = sections[sections.length - 1];
  const isTruncated =
    ELLIPSIS_PATTERN.test(text) ||
    // Many database records end every sentence with a comma, and have no full stop at all.
    (FINAL_SEPARATOR_PATTERN.test(text) && FULL_STOP_PATTERN.test(text)) ||
    endsInsideBracket(text) ||
    sections.some(({ terms, language }) => lacksFinalVerb(terms, LABEL_VOCABULARIES[language])) ||
    (lastSection && hasUnfinishedEnding(lastSection, text));
  return isTruncated ? 'truncatedText' : (readings.find(reading => reading.defect)?.defect ?? null);
}

/** Reads an ingredient list. `languageCode` is an ISO 639-1 code, or empty when it is unknown. */
export function readLabelText(rawText: string, languageCode: string): TextReading {
  const declaredLanguage = KNOWN_LANGUAGES.find(language => language === (languageCode || 'en'));
  // In an unsupported language, a known word can have another meaning: Dutch "room" is cream.
  const isSupported = declaredLanguage !== undefined && !isPartialLanguage(declaredLanguage);
  const vocabulary = LABEL_VOCABULARIES[declaredLanguage ?? 'en'];
  const text = cleanLabelText(rawText.slice(0, MAX_LABEL_LENGTH), vocabulary);
  const { sections, isRecognized } = splitSections(text, declaredLanguage);
  const isLineList = !hasListPunctuation(text);
  const readings = sections.map(section =>
    readSection(section, text, { isLanguageSupported: isSupported, isLineList })
  );
  const languages = sections
    .filter((_, index) => readings[index]?.hasIngredients)
    .map(section => section.language);

  function getStatus(): TextReading['status'] {
    if (text === '') {
      return 'noIngredients';
    }
    if (!isSupported || sections.some(section => isPartialLanguage(section.language))) {
      return 'unsupportedLanguage';
    }
    if (!isRecognized || rawText.length > MAX_LABEL_LENGTH) {
      return 'unreadableText';
    }
    return (
      findDefect(text, sections, readings) ?? (languages.length > 0 ? 'read' : 'noIngredients')
    );
  }

  return {
    text: isLineList ? text : unwrapLines(text, readings),
    languages,
    status: getStatus(),
    foods: readings.flatMap(reading => reading.foods),
    statementSpans: readings.flatMap(reading => reading.statementSpans),
    unrecognizedSpans: readings.flatMap(reading => reading.unrecognizedSpans),
  };
}

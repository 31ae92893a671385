import { cleanLabelText } from './cleanLabelText';
import type { TextDefect } from './defects/findStatementDefect';
import { isTruncatedText } from './defects/isTruncatedText';
import { hasListPunctuation } from './lineBreaks';
import { readSection, type SectionReading } from './readSection';
import { splitSections } from './splitSections';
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

const MID_SENTENCE_BREAK_PATTERN = /(?<![.!?\n])\n(?!\n)/g;

/** Replaces each line break inside a sentence with a space, which leaves the offsets unchanged. */
function unwrapLines(text: string, readings: SectionReading[]): string {
  const keptOffsets = new Set(readings.flatMap(reading => reading.sentenceBreakOffsets));
  return text.replace(MID_SENTENCE_BREAK_PATTERN, (lineBreak, offset: number) =>
    keptOffsets.has(offset) ? lineBreak : ' '
  );
}

/** Reads an ingredient list. `languageCode` is an ISO 639-1 code, or empty when it is unknown. */
export function readLabelText(rawText: string, languageCode: string): TextReading {
  const declaredLanguage = KNOWN_LANGUAGES.find(language => language === (languageCode || 'en'));
  // In an unsupported language, a known word can have another meaning: Dutch "room" is cream.
  const isLanguageSupported =
    declaredLanguage !== undefined && !isPartialLanguage(declaredLanguage);
  const vocabulary = LABEL_VOCABULARIES[declaredLanguage ?? 'en'];
  const text = cleanLabelText(rawText.slice(0, MAX_LABEL_LENGTH), vocabulary);
  const { sections, isRecognized } = splitSections(text, declaredLanguage);
  const isLineList = !hasListPunctuation(text);
  const readings = sections.map(section =>
    readSection(section, text, { isLanguageSupported, isLineList })
  );
  const languages = sections
    .filter((_, index) => readings[index]?.hasIngredients)
    .map(section => section.language);

  function getStatus(): TextReading['status'] {
    if (text === '') {
      return 'noIngredients';
    }
    if (!isLanguageSupported || sections.some(section => isPartialLanguage(section.language))) {
      return 'unsupportedLanguage';
    }
    if (!isRecognized || rawText.length > MAX_LABEL_LENGTH) {
      return 'unreadableText';
    }
    if (isTruncatedText(text, sections)) {
      return 'truncatedText';
    }
    const defect = readings.find(reading => reading.defect)?.defect;
    return defect ?? (languages.length > 0 ? 'read' : 'noIngredients');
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

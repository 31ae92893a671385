import { parseAmount, type ParsedIngredient } from '@/domain/amounts/parseAmount';
import type { TextAnalysis } from '@/domain/foods/types';

import {
  AMBIGUOUS_VERBS,
  COOKING_VERBS,
  INGREDIENTS_MARKER_PATTERN,
  METADATA_PATTERN,
  METHOD_MARKER_PATTERN,
  NOTES_MARKER_PATTERN,
  OBJECT_WORDS,
} from '../vocabulary/layoutWords';

type LineForm =
  | 'ingredientsMarker'
  | 'methodMarker'
  | 'notesMarker'
  | 'metadata'
  | 'heading'
  | 'instruction'
  | 'sentence'
  | 'phrase';

export interface ClassifiedLine {
  /** The line without its bullet, numbering or Markdown. */
  text: string;
  /** What the line looks like by itself. Its class also depends on the lines around it. */
  form: LineForm;
  ingredient: ParsedIngredient;
  isListItem: boolean;
}

const MAX_HEADING_WORD_COUNT = 9;
const MIN_SENTENCE_WORD_COUNT = 8;
const MIN_UNPUNCTUATED_SENTENCE_WORD_COUNT = 11;
const MAX_METADATA_LENGTH = 90;

// Arrows, geometric shapes, check boxes, dingbats, word processors' private-use bullets and emoji.
const BULLET_PATTERN =
  /^(?:(?:[-–—*+•·‣⁃>\u2190-\u21ff\u25a0-\u27bf\u2b00-\u2bff\ud800-\uf8ff\ufe0f]|\[[ xX]?\]|o(?= )) ?){1,8}/;
const TRAILING_SYMBOL_PATTERN = /[ \u2190-\u2bff\ud800-\udfff\ufe0f]{1,12}$/;
const NUMBERING_PATTERN =
  /^(?:step ?\d{1,2}\b ?[:.)–-]? ?|\d\ufe0f?\u20e3 ?|\(?\d{1,2}(?:\) ?|\. |\.(?=[a-z]|$)))/i;
const UNPUNCTUATED_STEP_NUMBER_PATTERN = /^\d{1,2} (?=[A-Z])/;
const MARKDOWN_HEADING_PATTERN = /^#{1,6} |^\*\*[^*]+\*\*$/;
const MARKDOWN_SYNTAX_PATTERN = /^#{1,6} |\*\*|__/g;
const PURPOSE_HEADING_PATTERN = /^(?:for|to) [^,:]+[^.!,:](?:, optional)?$/i;
/** Captures the first word after any adverb, and the word after that. */
const OPENING_PATTERN = /^(?:\w+ly,? )?([a-zé-]+),? (\S+)/i;
const PROSE_WORD_PATTERN = / (?:the|until|minutes|into|oven|in a|you)\b/i;
const MEASURE_PATTERN = /\d ?(?:k?g|ml|tbsp|tsp|cups?|oz|eggs?)\b/i;
const BRACKET_PATTERN = /\([^()]*\)/g;

function countWords(text: string): number {
  return text.split(' ').length;
}

function isInstruction(text: string): boolean {
  const [, verb = '', nextWord = ''] = OPENING_PATTERN.exec(text.slice(0, 40).toLowerCase()) ?? [];
  return COOKING_VERBS.has(verb)
    ? !/^(?:of$|fry$|\()/.test(nextWord)
    : AMBIGUOUS_VERBS.has(verb) && OBJECT_WORDS.has(nextWord);
}

/** An ingredient's remarks are in brackets or have no article, so neither makes it a sentence. */
function isSentence(text: string): boolean {
  const mainText = text.replace(BRACKET_PATTERN, '');
  const wordCount = countWords(mainText);
  const hasProseWord = PROSE_WORD_PATTERN.test(mainText);
  return /[.!?]\)?$/.test(text)
    ? wordCount >= MIN_SENTENCE_WORD_COUNT || hasProseWord || /[a-z]{4}\. [A-Z]/.test(mainText)
    : wordCount >= MIN_UNPUNCTUATED_SENTENCE_WORD_COUNT && hasProseWord && !/^\d/.test(text);
}

function isHeading(text: string, isMarkdownHeading: boolean): boolean {
  const hasHeadingWording = text.endsWith(':') || PURPOSE_HEADING_PATTERN.test(text);
  return isMarkdownHeading || (hasHeadingWording && countWords(text) <= MAX_HEADING_WORD_COUNT);
}

function getLineForm(
  text: string,
  { amount, amountSpan }: ParsedIngredient,
  line: string
): LineForm {
  const isShort = text.length <= MAX_METADATA_LENGTH || !text.includes(' ');
  if (isShort && METADATA_PATTERN.test(text) && !/ (?:or|until|in|at) (?!\d)/.test(text)) {
    return 'metadata';
  }
  if (amount && !/\w/.test(text.slice(0, amountSpan.start))) {
    return 'phrase';
  }
  const markerText = isShort ? text.replace(TRAILING_SYMBOL_PATTERN, '') : text;
  if (INGREDIENTS_MARKER_PATTERN.test(markerText)) {
    return 'ingredientsMarker';
  }
  if (METHOD_MARKER_PATTERN.test(markerText)) {
    return 'methodMarker';
  }
  if (NOTES_MARKER_PATTERN.test(markerText)) {
    return 'notesMarker';
  }
  // The number of "For step 2" is no amount.
  const isMeasured =
    MEASURE_PATTERN.test(text) || (amount && (amount.unit ?? !/^for /i.test(text)));
  if (!isMeasured && isHeading(text, MARKDOWN_HEADING_PATTERN.test(line))) {
    return 'heading';
  }
  if (isInstruction(text)) {
    return 'instruction';
  }
  return isSentence(text) ? 'sentence' : 'phrase';
}

/** Classifies one whitespace-normalized line. */
export function classifyLine(line: string): ClassifiedLine {
  const strippedLine = line.replace(MARKDOWN_SYNTAX_PATTERN, '').trim();
  const content = strippedLine.replace(BULLET_PATTERN, '').replace(NUMBERING_PATTERN, '');
  const unnumbered = content.replace(UNPUNCTUATED_STEP_NUMBER_PATTERN, '');
  const text = unnumbered !== content && isInstruction(unnumbered) ? unnumbered : content;
  const ingredient = parseAmount(text);
  const form = getLineForm(text, ingredient, line);
  return { text, form, ingredient, isListItem: text !== strippedLine };
}

export function isProse({ form }: ClassifiedLine): boolean {
  return form === 'instruction' || form === 'sentence';
}

/** Returns true for "Cream butter and sugar." below a list, and false for "Cream cheese". */
export function isTerseStep(
  { form, text, ingredient }: ClassifiedLine,
  { matches }: TextAnalysis,
  next: ClassifiedLine | undefined
): boolean {
  if (form !== 'phrase' || ingredient.amount || next?.ingredient.amount) {
    return false;
  }
  const [verb = '', nextWord = ''] = text.toLowerCase().split(' ', 2);
  const hasSentenceShape =
    text.endsWith('.') || (/ (?:and|&|with) /.test(text) && next !== undefined && isProse(next));
  return (
    AMBIGUOUS_VERBS.has(verb) &&
    hasSentenceShape &&
    /^(?!(?:of|for|to|or|and|as)$)[a-z]/.test(nextWord) &&
    !matches.some(({ span }) => span.start === 0 && span.end > verb.length)
  );
}

import { capitalizeText } from '@/domain/foods/capitalizeText';
import type { TextSpan } from '@/domain/foods/types';

import type { TextEdit, TextSegment } from './textEdits';
import {
  ARTICLE_OBJECT_PATTERN,
  BARE_GREASING_PATTERN,
  BREAD_OBJECT_PATTERN,
  COATED_OBJECT_PATTERN,
  COATING_VERBS,
  GREASING_OBJECT_PATTERN,
  NAMED_COATING_PATTERN,
  NAMED_FAT_PATTERN,
  OBJECT_START_PATTERN,
  SECOND_VERB_PATTERN,
} from '../vocabulary/methodWords';
import {
  CAPITALIZED_PATTERN,
  TRAILING_ADVERB_PATTERN,
  TRAILING_ARTICLE_PATTERN,
} from '../vocabulary/sentencePatterns';

const WINDOW_LENGTH = 90;
const VERB_POSITION_PATTERN =
  /(?:^|[.;:!] |ly |\b(?:then|first|now),? |\b(?:grease|butter) (?:and|&) )$/i;

function getTextBefore(text: string, { start }: TextSpan): string {
  return text.slice(Math.max(0, start - WINDOW_LENGTH), start);
}

function getTextAfter(text: string, { end }: Pick<TextSpan, 'end'>): string {
  return text.slice(end, end + WINDOW_LENGTH);
}

/** Returns the words from `verb` to the end of what it coats, or an empty string. */
function readObject(text: string, verb: TextSpan): string {
  return COATED_OBJECT_PATTERN.exec(getTextAfter(text, verb))?.[0] ?? '';
}

/** A string among `segments` is inserted without a mark. */
function insertSegments(index: number, ...segments: (string | TextSegment)[]): TextEdit[] {
  return segments.map(segment => ({
    start: index,
    end: index,
    ...(typeof segment === 'string' ? { text: segment, mark: null } : segment),
  }));
}

/** Writes `newVerb` in place of `verb`, and `name` where the sentence allows. */
function writeCoating(
  text: string,
  verb: TextSpan,
  newVerb: string,
  name: TextSegment
): TextEdit[] {
  const object = readObject(text, verb);
  const end = verb.end + object.length;
  const isParticiple = newVerb.endsWith('ed');
  const isCapitalized = CAPITALIZED_PATTERN.test(text.charAt(verb.start));
  const wording = isCapitalized ? capitalizeText(newVerb) : newVerb;
  const mark = text.startsWith(wording, verb.start) ? null : 'changed';
  const verbEdit: TextEdit = { ...verb, text: wording, mark };
  if (NAMED_COATING_PATTERN.test(getTextAfter(text, { end }))) {
    return [verbEdit];
  }
  if (
    isParticiple ||
    (object !== '' && !SECOND_VERB_PATTERN.test(object) && !text.startsWith(' with ', end))
  ) {
    const addition = isParticiple ? [' (use ', name, ')'] : [' with ', name];
    return [verbEdit, ...insertSegments(end, ...addition)];
  }
  // In "grease and line a tin" the fat belongs to the first verb only.
  const [adverb = ''] = TRAILING_ADVERB_PATTERN.exec(getTextBefore(text, verb)) ?? [];
  const start = verb.start - adverb.length;
  const opening = CAPITALIZED_PATTERN.test(text.charAt(start)) ? 'Using ' : 'using ';
  return [
    ...insertSegments(start, opening, name),
    { start, end: verb.start, text: `, ${adverb.toLowerCase()}`, mark: null },
    { ...verbEdit, text: newVerb },
  ];
}

/** Returns the verb that replaces the food at `span`, or null when that food is a noun. */
export function findCoatingVerb(text: string, span: TextSpan): string | null {
  const verb = COATING_VERBS.get(text.slice(span.start, span.end).toLowerCase());
  if (!verb) {
    return null;
  }
  const textBefore = getTextBefore(text, span);
  const object = readObject(text, span);
  const isVerb =
    (VERB_POSITION_PATTERN.test(textBefore) && OBJECT_START_PATTERN.test(object)) ||
    (ARTICLE_OBJECT_PATTERN.test(getTextAfter(text, span)) &&
      !TRAILING_ARTICLE_PATTERN.test(textBefore));
  const isBread = object === '' || BREAD_OBJECT_PATTERN.test(object);
  const newVerb = isBread ? verb.replace('greased', 'coated').replace('grease', 'spread') : verb;
  return isVerb || verb.endsWith('ed') ? newVerb : null;
}

/** "Butter the tin" and "a floured board" need a verb as well as the substitute's `name`. */
export function rewordCoating(text: string, span: TextSpan, name: TextSegment): TextEdit[] | null {
  const newVerb = findCoatingVerb(text, span);
  return newVerb === null ? null : writeCoating(text, span, newVerb, name);
}

/**
 * Names the fat for "grease the tin", which a cook would otherwise do with butter. A null `fatName`
 * only rules butter out.
 */
export function specifyGreasing(text: string, fatName: string | null): TextEdit[] {
  const result = text.includes('rease') && BARE_GREASING_PATTERN.exec(text);
  if (!result) {
    return [];
  }
  const verb = { start: result.index, end: result.index + result[0].length };
  const sentence = `${getTextBefore(text, verb).split('. ').pop()} ${getTextAfter(text, verb).split('. ')[0]}`;
  const end = verb.end + readObject(text, verb).length;
  const isNoun = end === verb.end && !GREASING_OBJECT_PATTERN.test(getTextAfter(text, verb));
  if (isNoun || NAMED_FAT_PATTERN.test(sentence)) {
    return [];
  }
  return fatName === null
    ? insertSegments(end, ' ', { text: '(no butter)', mark: 'changed' })
    : writeCoating(text, verb, result[0].toLowerCase(), { text: fatName, mark: 'changed' });
}

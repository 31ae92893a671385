import type { TextSpan } from '@/domain/foods/types';

import type { TextEdit } from './textEdits';
import { BARE_GREASING_PATTERN, GREASED_OBJECT_PATTERN } from './vocabulary/methodWords';

const WINDOW_LENGTH = 80;

/** Writes `fatName` after the verb's object if that is equipment, and otherwise after the verb. */
function writeFat(text: string, verb: TextSpan, fatName: string): TextEdit {
  const [object] =
    GREASED_OBJECT_PATTERN.exec(text.slice(verb.end, verb.end + WINDOW_LENGTH)) ?? [];
  const original = text.slice(verb.start, verb.end);
  const verbs = object || /^grease/i.test(original) ? ['grease', 'Grease'] : ['spread', 'Spread'];
  const newVerb = verbs[/^[A-Z]/.test(original) ? 1 : 0];
  // In "Grease and flour a tin" the fat belongs to the first verb only.
  return object && !/^(?:,| and)/.test(object)
    ? {
        start: verb.start,
        end: verb.end + object.length,
        text: `${newVerb}${object} with ${fatName}`,
        mark: 'changed',
      }
    : { ...verb, text: `${newVerb} (with ${fatName})`, mark: 'changed' };
}

/** "Butter the tin" and "a buttered dish" need a verb as well as the substitute's name. */
export function rewordButtering(text: string, span: TextSpan, fatName: string): TextEdit | null {
  const word = text.slice(span.start, span.end).toLowerCase();
  if (word !== 'butter') {
    return word === 'buttered'
      ? { ...span, text: `coated (with ${fatName})`, mark: 'changed' }
      : null;
  }
  const textBefore = text.slice(Math.max(0, span.start - WINDOW_LENGTH), span.start);
  const textAfter = text.slice(span.end, span.end + WINDOW_LENGTH);
  const isClauseStart = /(?:^|[.;:!] |ly |\b(?:then|first|now),? )$/i.test(textBefore);
  const isVerb = isClauseStart
    ? /^ (?!mixture|is|should|will|can)/.test(textAfter)
    : /^ (?:the|an?) /.test(textAfter) &&
      !/\bthe $/.test(textBefore) &&
      !/^ a (?:little|few|\w+ at)/.test(textAfter);
  return isVerb ? writeFat(text, span, fatName) : null;
}

/** Names the fat for "Grease the tin", which a cook would otherwise do with butter. */
export function specifyGreasing(text: string, fatName: string | undefined): TextEdit[] {
  const verb = fatName !== undefined && text.includes('rease') && BARE_GREASING_PATTERN.exec(text);
  return verb
    ? [writeFat(text, { start: verb.index, end: verb.index + verb[0].length }, fatName)]
    : [];
}

import { tokenizeText } from './tokenizeText';
import type { TextSpan } from './types';
import { ENGLISH_VOCABULARY } from './vocabulary/english';

/** Returns each occurrence of `phrase` in `text`, ignoring case, accents, hyphens and plurals. */
export function findWholeWords(text: string, phrase: string): TextSpan[] {
  const phraseTokens = tokenizeText(phrase, ENGLISH_VOCABULARY);
  if (phraseTokens.length === 0) {
    return [];
  }

  const tokens = tokenizeText(text, ENGLISH_VOCABULARY);
  return tokens.flatMap((token, index) => {
    const lastToken = tokens[index + phraseTokens.length - 1];
    const isMatch = phraseTokens.every(
      ({ value }, offset) => tokens[index + offset]?.value === value
    );
    return lastToken && isMatch ? [{ start: token.start, end: lastToken.end }] : [];
  });
}

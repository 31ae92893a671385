import type { Token } from './types';

export interface WordRules {
  /**
   * Maps the inflections of a lowercase word to one form, which need not be a real word. It must
   * keep the first two letters of each phrase of the vocabulary, by which the index is partitioned.
   */
  stemWord: (word: string) => string;
  /** True when an apostrophe separates two words, as in French "d'amande". */
  hasElision: boolean;
}

interface NormalizedText {
  value: string;
  /** The original offset of each character and of the end, or null when offsets are unchanged. */
  offsets: number[] | null;
}

const ASCII_PATTERN = /^[\t-~]*$/;
const NON_ASCII_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\u0080-\uffff]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]|[\ufe00-\ufe0f]/g;
const INVISIBLE_PATTERN = /[\u00ad\u180e\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/;

/** Characters that NFKD leaves unchanged or expands to unwanted letters. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  '‘': "'",
  '’': "'",
  ʼ: "'",
  '´': "'",
  '′': "'",
  '‐': '-',
  '‑': '-',
  '–': '-',
  '−': '-',
  '、': ',',
  '™': '®',
  '℠': '®',
  º: '°',
  '×': '•',
  '÷': '•',
  '・': '•',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  đ: 'd',
};

// Other scripts are words, so that they are reported as unrecognized and not skipped.
const LETTERS = '[a-z\\u00c0-\\u1fff\\u3040-\\ud7ff\\uf900-\\ufdff\\ufffd]+';
/** Emoji of foods and animals, enclosed letters and rare ideographs, which can name a food too. */
const PICTOGRAPHS =
  '(?:\\ud83c[\\udd00-\\uddff\\udf2d-\\udf82]|\\ud83d[\\udc00-\\udc3f]|' +
  '\\ud83e[\\udd42-\\udd6f\\udd80-\\uddaa\\uddc0-\\uddcb\\uded0-\\udedf]|[\\ud840-\\ud8bf][^])+';
const NUMBER = '\\d+(?:[.,/⁄]\\d+)*';
const PUNCTUATION = '[,;:.!?()[\\]{}/&+\\r\\n]';
const QUOTES = '\'"“”„«»';
const SYMBOL = [
  // Any other character, except those that occur inside a name or an amount: `2% "half-fat" milk`.
  `[^\\s\\w${QUOTES}″%°#-]|[\\t_]`,
  '(?<=\\s)-+|--+',
  '(?<!\\d)[°#](?! ?\\d)',
  '(?<!\\d\\s?)[%″]',
  // The end of one quoted item and the start of the next.
  `[${QUOTES}]\\s?[${QUOTES}](?<!\\d.\\s?.)`,
].join('|');
/** Consumes the space before a token, so that the alternatives are not tried at each space. */
const TOKEN_PATTERN = new RegExp(
  ` ?(?:(${LETTERS}(?:'${LETTERS})*|${PICTOGRAPHS})|(${PUNCTUATION})|(${NUMBER})|` +
    `([\\ud800-\\udbff][\\udc00-\\udfff]|${SYMBOL}))`,
  'g'
);

function computeNormalizedCharacter(character: string): string {
  const lowercase = character.toLowerCase();
  if (character < '\u0080') {
    return lowercase;
  }
  if (INVISIBLE_PATTERN.test(character)) {
    return '';
  }
  return (
    CHARACTER_REPLACEMENTS[lowercase] ??
    character.normalize('NFKD').toLowerCase().replace(COMBINING_MARK_PATTERN, '')
  );
}

/** Indexed by character code. Nearly all accented letters of recipes and labels are Latin-1. */
const NORMALIZED_LATIN_1 = Array.from({ length: 0x100 }, (_, code) =>
  computeNormalizedCharacter(String.fromCharCode(code))
);

function normalizeCharacter(character: string): string {
  return NORMALIZED_LATIN_1[character.charCodeAt(0)] ?? computeNormalizedCharacter(character);
}

/** Lowercases `text` and removes accents and styling, such as the bold letters of social media. */
export function normalizeText(text: string): NormalizedText {
  if (ASCII_PATTERN.test(text)) {
    return { value: text.toLowerCase(), offsets: null };
  }
  // Most accented letters normalize to one character, which leaves the offsets unchanged.
  let hasSameOffsets = true;
  const value = text.replace(NON_ASCII_PATTERN, character => {
    const normalized = normalizeCharacter(character);
    hasSameOffsets &&= normalized.length === character.length;
    return normalized;
  });
  if (hasSameOffsets) {
    return { value: value.toLowerCase(), offsets: null };
  }

  const offsets: number[] = [];
  let offset = 0;
  for (const character of text) {
    const normalized = normalizeCharacter(character);
    for (let index = 0; index < normalized.length; index++) {
      offsets.push(offset);
    }
    offset += character.length;
  }
  offsets.push(offset);
  return { value: value.toLowerCase(), offsets };
}

/** Splits `text` into tokens whose spans refer to `text`. "2EGGS" and "E220" are two tokens each. */
export function tokenizeText(text: string, rules: WordRules): Token[] {
  const { value, offsets } = normalizeText(text);
  const input = rules.hasElision ? value.replace(/'/g, ' ') : value;
  const hasApostrophe = input.includes("'");
  const tokens: Token[] = [];

  TOKEN_PATTERN.lastIndex = 0;
  for (let match = TOKEN_PATTERN.exec(input); match; match = TOKEN_PATTERN.exec(input)) {
    const word = match[1];
    const matchedText = word ?? match[2] ?? match[3] ?? match[4] ?? '';
    const endIndex = TOKEN_PATTERN.lastIndex;
    const startIndex = endIndex - matchedText.length;
    const start = offsets?.[startIndex] ?? startIndex;
    const end = offsets?.[endIndex] ?? endIndex;
    if (word) {
      const letters = hasApostrophe ? word.replaceAll("'", '') : word;
      tokens.push({ type: 'word', value: rules.stemWord(letters), start, end });
    } else {
      const separatorType = match[2] ? 'punctuation' : 'symbol';
      tokens.push({ type: match[3] ? 'number' : separatorType, value: matchedText, start, end });
    }
  }
  return tokens;
}

/** Splits a comma-separated list of the catalog or of a vocabulary. */
export function splitList(list: string): string[] {
  return list === '' ? [] : list.split(',').map(item => item.trim());
}

/** Splits a whitespace-separated list of a vocabulary. */
export function splitWords(words: string): string[] {
  return words.trim().split(/\s+/);
}

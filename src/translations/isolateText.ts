const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const DIGIT_GROUPS_PATTERN = /(?:\(\+?\d+\)\d*|\+?\d+)(?:[ -](?:\(\d+\)\d*|\d+))+|\+\d+/g;

const FIRST_STRONG_ISOLATE = '\u2068';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const POP_ISOLATE = '\u2069';

function isolateLine(line: string): string {
  const content = line.replace(DIGIT_GROUPS_PATTERN, `${LEFT_TO_RIGHT_ISOLATE}$&${POP_ISOLATE}`);
  return FIRST_STRONG_ISOLATE + content + POP_ISOLATE;
}

/**
 * Keeps right-to-left `text` from reversing the digit groups in it or after it, which would turn
 * "020 7946 0958" into "0958 7946 020". Other text is returned unchanged.
 */
export function isolateText(text: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? text.replace(/.+/g, isolateLine) : text;
}

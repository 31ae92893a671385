/** The title, switches and buttons that a recipe card shows around its ingredients. */
const CONTROL_TEXT_PATTERN =
  /^(?:(?:recipe )?ingr[eé]dient(?:e?s|i)|zutaten|scale|serves|servings|units|metric|imperial|us(?: customary)?|(?:cook mode|prevent your screen)\b.{0,60}|(?:[\d/.½]{1,3}x ?){1,5}):?$/i;

export function isControlText(line: string): boolean {
  return CONTROL_TEXT_PATTERN.test(line);
}

/** Returns the lower-case words of `text` without a plural "s", to compare two copies of a line. */
export function getComparableWords(text: string): string[] {
  const words = text.toLowerCase().match(/[a-zß-öø-ɏͰ-ӿ]{2,}/g) ?? [];
  return words.map(word => (word.endsWith('s') ? word.slice(0, -1) : word));
}

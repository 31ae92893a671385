/** Returns the words of a whitespace-separated `list`. */
export function createWordSet(list: string): ReadonlySet<string> {
  return new Set(list.trim().split(/\s+/));
}

export function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[a-zà-ÿ]+/g) ?? [];
}

/** Returns the singular of a lowercase `noun`. It is only compared, so it need not be a real word. */
export function toSingular(noun: string): string {
  if (!'sye'.includes(noun.slice(-1))) {
    return noun;
  }
  const stem = noun.endsWith('s') ? noun.replace(/(ch|sh|ss|o)es$|(?<!s)s$/, '$1') : noun;
  return stem.endsWith('ve') ? `${stem.slice(0, -2)}f` : stem.replace(/(?:ie|y)$/, 'i');
}

export function splitNouns(text: string): string[] {
  return splitWords(text).map(toSingular);
}

/** Returns the singular of the last word of `name`. */
export function getHeadNoun(name: string): string {
  return toSingular(splitWords(name).at(-1) ?? '');
}

/** Returns the singulars of a whitespace-separated `list`. */
export function createNounSet(list: string): ReadonlySet<string> {
  return new Set([...createWordSet(list)].map(toSingular));
}

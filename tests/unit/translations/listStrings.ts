/** Returns the dotted path and the value of each string in `value`. */
export function listStrings(value: unknown, path: string[] = []): [key: string, text: string][] {
  return typeof value === 'string'
    ? [[path.join('.'), value]]
    : Object.entries(value ?? {}).flatMap(([key, item]) => listStrings(item, [...path, key]));
}

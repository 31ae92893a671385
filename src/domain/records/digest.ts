import hashText from '@emotion/hash';
import stringifyStable from 'fast-json-stable-stringify';

/** Serializes `value` independently of its key order. Undefined and null are equal. */
function serializeValue(value: unknown): string {
  return stringifyStable(value ?? null);
}

export function isEqualValue(first: unknown, second: unknown): boolean {
  return first === second || serializeValue(first) === serializeValue(second);
}

/** Returns the MurmurHash2 of `value` in base 36. It is stored, so the algorithm never changes. */
export function computeDigest(value: unknown): string {
  return hashText(serializeValue(value));
}

/** Keeps the first of the `items` for which `getValue` is equal. */
export function filterDistinct<TItem>(items: TItem[], getValue: (item: TItem) => unknown): TItem[] {
  const keys = items.map(item => serializeValue(getValue(item)));
  return items.filter((_item, index) => keys.indexOf(keys[index]!) === index);
}

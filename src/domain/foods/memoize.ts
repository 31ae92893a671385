/**
 * Caches `compute` by its argument. The cache is unbounded, so the set of arguments must be small.
 */
export function memoize<Key, Value extends object>(
  compute: (key: Key) => Value
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return key => {
    let value = cache.get(key);
    if (value === undefined) {
      value = compute(key);
      cache.set(key, value);
    }
    return value;
  };
}

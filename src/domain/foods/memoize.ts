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

/** Caches only the latest result of `compute`, for an unbounded set of arguments. */
export function memoizeLast<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  let entry: { key: Key; value: Value } | undefined;

  return key => {
    if (!entry || entry.key !== key) {
      entry = { key, value: compute(key) };
    }
    return entry.value;
  };
}

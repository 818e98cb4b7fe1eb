/** Calls `compute` once for each distinct `key`. The result is collected together with its key. */
export function memoizeByIdentity<Key extends object, Value extends object>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new WeakMap<Key, Value>();
  return (key) => {
    const value = valuesByKey.get(key) ?? compute(key);
    valuesByKey.set(key, value);
    return value;
  };
}

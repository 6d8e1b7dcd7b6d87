/** Makes each key's value once, and keeps it for as long as the function that this gives. */
export function remembered<Key, Value>(
  make: (key: Key) => Value,
): (key: Key) => Value {
  const known = new Map<Key, Value>();
  return key => {
    if (!known.has(key)) {
      known.set(key, make(key));
    }
    return known.get(key) as Value;
  };
}

/** Each item once, in the order met. Of two with one key, the first stays unless the second is `better`. */
export function union<T>(
  all: T[],
  keyOf: (item: T) => string,
  better: (a: T, b: T) => boolean = () => false,
): T[] {
  const found = new Map<string, T>();
  for (const item of all) {
    const held = found.get(keyOf(item));
    if (held === undefined || better(item, held)) {
      found.set(keyOf(item), item);
    }
  }
  return [...found.values()];
}

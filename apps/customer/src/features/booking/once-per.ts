/**
 * Remembers a pure function's result for each object, which must never be changed in place. A
 * keystroke replaces one stop, so the other 24 are not checked again.
 */
export function oncePer<Item extends object, Result>(
  compute: (item: Item) => Result,
): (item: Item) => Result {
  const results = new WeakMap<Item, { result: Result }>();
  return (item) => {
    const known = results.get(item) ?? { result: compute(item) };
    results.set(item, known);
    return known.result;
  };
}

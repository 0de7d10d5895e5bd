/** Map.groupBy, which Node 20 and Hermes lack. */
export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
  const groups = new Map<K, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** The item with the lowest score; the first of them on a tie. */
export function minBy<T>(items: Iterable<T>, scoreOf: (item: T) => number | string): T | undefined {
  let best: { item: T; score: number | string } | undefined;
  for (const item of items) {
    const score = scoreOf(item);
    if (!best || score < best.score) best = { item, score };
  }
  return best?.item;
}

/** An ascending comparator for numbers, days and ids. */
export function ascending<T>(keyOf: (item: T) => number | string): (a: T, b: T) => number {
  return (a, b) => {
    const left = keyOf(a);
    const right = keyOf(b);
    return left < right ? -1 : left > right ? 1 : 0;
  };
}

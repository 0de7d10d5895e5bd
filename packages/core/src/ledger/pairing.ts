import { dayIndex, type Day } from '../calendar/index.ts';
import { groupBy } from '../collections/index.ts';

export interface PairingRule<Left, Right> {
  /** Only items with equal keys pair. */
  keyOf: (item: Left | Right) => string | number;
  dayOf: (item: Left | Right) => Day;
  /** The right item's day minus the left one's, best first. */
  gaps: readonly number[];
  accepts?: (left: Left, right: Right) => boolean;
}

/** Gaps from `before` days earlier to `after` days later, nearest first. */
export function nearestFirst(before: number, after: number): number[] {
  const gaps = Array.from({ length: before + after + 1 }, (_, index) => index - before);
  return gaps.sort((a, b) => Math.abs(a) - Math.abs(b) || b - a);
}

/**
 * Pairs items one to one and takes them out of both sets. Each gap is tried for every item before the next gap,
 * so that no item takes a partner that is nearer to another. Ties go by the order of the sets.
 */
export function pairOff<Left, Right>(
  lefts: Set<Left>,
  rights: Set<Right>,
  { keyOf, dayOf, gaps, accepts = () => true }: PairingRule<Left, Right>,
): [Left, Right][] {
  if (lefts.size === 0 || rights.size === 0) return [];
  const pairs: [Left, Right][] = [];
  const rightsByKey = groupBy(rights, keyOf);

  for (const [key, seekers] of groupBy(lefts, keyOf)) {
    const candidates = rightsByKey.get(key);
    if (!candidates) continue;
    const byDay = groupBy(candidates.reverse(), (right) => dayIndex(dayOf(right)));
    const dated = seekers.map((left) => ({ left, day: dayIndex(dayOf(left)) }));
    for (const gap of gaps) {
      for (const { left, day } of dated) {
        const waiting = byDay.get(day + gap);
        if (!waiting || !lefts.has(left)) continue;
        const right = takeLast(waiting, (each) => accepts(left, each));
        if (right === undefined) continue;
        lefts.delete(left);
        rights.delete(right);
        pairs.push([left, right]);
      }
    }
  }
  return pairs;
}

/** From the end, so that thousands of equal rows on one day cost no shifting. */
function takeLast<Item>(items: Item[], accepts: (item: Item) => boolean): Item | undefined {
  const index = items.findLastIndex(accepts);
  return index < 0 ? undefined : items.splice(index, 1)[0];
}

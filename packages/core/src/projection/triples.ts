import { addMonths, dayIndex, monthOf, type Month } from '../calendar/index.ts';
import { ascending, groupBy } from '../collections/index.ts';
import { sumCents } from '../money/index.ts';
import type { Movement } from './movements.ts';
import type { Fit, FitSchedule } from './schedule.ts';
import { EARLY_DAYS, isAboutAMonthApart } from './series.ts';
import { isWithinPercent, median } from '../statistics/index.ts';

/** One row in each of three consecutive months, around a steady day. */
export interface Triple extends Fit {
  members: [Movement, Movement, Movement];
  /** The median amount. */
  size: number;
}

export interface Search {
  fit: FitSchedule;
  month: Month;
}

export const AMOUNT_TOLERANCE_PERCENT = 10;
/** Two amounts within 10% of one median are at most this far apart. */
const WIDEST_RATIO = 1.1 / 0.9;
/** More rows of one size than this, in the five months searched, are a habit and not a few monthly bills. */
const LARGEST_CLUSTER = 18;
const STEADY = { days: 5, punctualDays: 2, oneLateDays: 10 };

/** All near the usual day, or two on it and one that was late. */
function isSteady(misses: number[]): boolean {
  const worst = Math.max(...misses);
  return worst <= STEADY.days || (median(misses) <= STEADY.punctualDays && worst <= STEADY.oneLateDays);
}

function* monthlyTriples(movements: Movement[]): Generator<Triple['members']> {
  for (const first of movements) {
    for (const second of movements.filter((each) => isAboutAMonthApart(first, each))) {
      for (const third of movements.filter((each) => isAboutAMonthApart(second, each)))
        yield [first, second, third];
    }
  }
}

/**
 * The three previous months come first. A triple that ends this month adds nothing to it, and tells what the next holds.
 * One that ends two months ago is alive only if last month's row came very late, or a weekend has pushed its day into this month.
 */
function priorityOf({ lastMonth, schedule, size }: Triple, month: Month, movements: Movement[]): number {
  const previous = addMonths(month, -1);
  const cameLate = (each: Movement) =>
    each.dayIndex > dayIndex(schedule(previous)) &&
    each.dayIndex < dayIndex(schedule(month)) - EARLY_DAYS &&
    isWithinPercent(each.size, AMOUNT_TOLERANCE_PERCENT, size);
  const isDelayed =
    lastMonth === addMonths(month, -2) && (monthOf(schedule(previous)) === month || movements.some(cameLate));
  return [lastMonth === previous, lastMonth === month, isDelayed].indexOf(true);
}

function untidiness({ members, misses, size }: Triple): number {
  const accounts = new Set(members.map(({ account }) => account.id)).size;
  return (
    sumCents(misses, (miss) => miss) +
    sumCents(members, (each) => (100 * Math.abs(each.size - size)) / size) +
    accounts
  );
}

/** The tidiest triples that share no row. */
export function pickTriples(movements: Movement[], { fit, month }: Search, anyAmount = false): Triple[] {
  const ranked = [...monthlyTriples(movements)]
    .map((members) => ({ members, size: median(members.map(({ size }) => size)) }))
    .filter(
      ({ members, size }) =>
        anyAmount || members.every((each) => isWithinPercent(each.size, AMOUNT_TOLERANCE_PERCENT, size)),
    )
    .map((each): Triple => ({ ...each, ...fit(each.members.map(({ row }) => row.postedAt)) }))
    .map((triple) => ({ triple, priority: priorityOf(triple, month, movements), cost: untidiness(triple) }))
    .filter(({ triple, priority }) => priority >= 0 && isSteady(triple.misses))
    .sort((a, b) => a.priority - b.priority || a.cost - b.cost);

  const used = new Set<Movement>();
  const picked: Triple[] = [];
  for (const { triple } of ranked) {
    if (triple.members.some((member) => used.has(member))) continue;
    for (const member of triple.members) used.add(member);
    picked.push(triple);
  }
  return picked;
}

/** Splits rows into sets that could hold a triple of near amounts, each small enough to search in full. */
export function clustersByAmount(movements: Movement[]): Movement[][] {
  const clusters: Movement[][] = [];
  let previousSize = 0;
  for (const movement of [...movements].sort(ascending(({ size }) => size))) {
    if (movement.size > previousSize * WIDEST_RATIO + 1 || clusters.length === 0) clusters.push([]);
    clusters.at(-1)?.push(movement);
    previousSize = movement.size;
  }
  return clusters
    .flatMap((cluster) =>
      cluster.length > LARGEST_CLUSTER ? [...groupBy(cluster, ({ size }) => size).values()] : [cluster],
    )
    .filter(({ length }) => length >= 3 && length <= LARGEST_CLUSTER);
}

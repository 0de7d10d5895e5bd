import { addDays, addMonths, firstDayOf, isWithin, lastDayOf, type Month } from '../calendar/index.ts';
import type { CategoryId } from '../categories/index.ts';
import { groupBy } from '../collections/index.ts';
import { MERCHANT_KINDS, type MerchantKind } from '../merchants/index.ts';
import { findInstalments } from './instalments.ts';
import type { Movement } from './movements.ts';
import type { Pattern } from './series.ts';
import { settle, type Settled } from './settle.ts';
import { isWithinPercent } from '../statistics/index.ts';
import {
  AMOUNT_TOLERANCE_PERCENT,
  clustersByAmount,
  pickTriples,
  type Search,
  type Triple,
} from './triples.ts';

const EVERYDAY_CATEGORIES: CategoryId[] = ['alimentacao', 'restaurantes', 'transporte', 'compras'];
const EVERYDAY_KINDS: MerchantKind[] = ['cash', 'pharmacy', 'cinema', 'events', 'betting', 'travel'];
/** Counts of rows in three months. */
const MOST = {
  unexplained: 3,
  unexplainedEveryday: 1,
  ofOneSize: 10,
  ofOneSizeEveryday: 7,
  everyday: 12,
  variable: 4,
  variableGroup: 9,
};
const EDGE_DAYS = 5;
const IN_A_CROWD = { mostSeries: 4, days: 3, clearPercent: 25 };

/** By the kind of merchant and never by category, so that refiling a row changes no figure. */
function isEveryday({ row: { merchantKind: kind, nature } }: Movement): boolean {
  if (kind === null) return nature === 'card' || nature === 'purchase';
  return EVERYDAY_KINDS.includes(kind) || EVERYDAY_CATEGORIES.includes(MERCHANT_KINDS[kind].categoryId);
}

const inThreePreviousMonths = (movements: Movement[], month: Month): Movement[] => {
  const period = { from: firstDayOf(addMonths(month, -3)), to: lastDayOf(addMonths(month, -1)) };
  return movements.filter(({ row }) => isWithin(row.postedAt, period));
};

const patternOf = ({ members, lastMonth, schedule, equallyGood }: Triple, variable = false): Pattern => ({
  members,
  latest: members[2],
  lastMonth,
  schedule,
  equallyGood,
  instalment: null,
  variable,
});

/** Among many rows, only a punctual triple whose amount is its own can't be put down to chance. */
function standsOut({ members, misses, size }: Triple, unexplained: Movement[]): boolean {
  if (members.some(isEveryday) || Math.max(...misses) > IN_A_CROWD.days) return false;
  const percent = members.every((member) => member.size === size) ? 0 : IN_A_CROWD.clearPercent;
  return !unexplained.some((other) => isWithinPercent(other.size, percent, size));
}

function steadyPatterns(group: Movement[], search: Search): Pattern[] {
  const recent = inThreePreviousMonths(group, search.month);
  const everyday = group.some(isEveryday);
  if (everyday && recent.length > MOST.everyday) return [];

  const triples = clustersByAmount(group).flatMap((cluster) => pickTriples(cluster, search));
  const explained = new Set(triples.flatMap(({ members }) => members));
  const unexplained = recent.filter((movement) => !explained.has(movement));
  const countNear = (size: number, percent: number) =>
    recent.filter((each) => isWithinPercent(each.size, percent, size)).length;

  if (unexplained.length <= (everyday ? MOST.unexplainedEveryday : MOST.unexplained)) {
    return triples
      .filter(
        ({ size }) =>
          countNear(size, AMOUNT_TOLERANCE_PERCENT) <= (everyday ? MOST.ofOneSizeEveryday : MOST.ofOneSize),
      )
      .map((triple) => patternOf(triple));
  }
  const standing = triples.filter(
    (triple) => countNear(triple.size, 0) <= MOST.ofOneSize && standsOut(triple, unexplained),
  );
  if (standing.length > IN_A_CROWD.mostSeries) return [];
  return standing.map((triple) => patternOf(triple));
}

/** A bill or a pay that comes every month on a steady day, with amounts too far apart to be a series. */
function variablePatterns(group: Movement[], search: Search): Pattern[] {
  const recent = inThreePreviousMonths(group, search.month);
  if (recent.length > MOST.variable || group.length > MOST.variableGroup || group.some(isEveryday)) return [];
  return pickTriples(group, search, true).map((triple) => patternOf(triple, true));
}

/** Searches rows of similar text, then what is left by counterparty. No row is in two patterns. */
function patternsAmong(movements: Movement[], find: typeof steadyPatterns, search: Search): Pattern[] {
  const since = addDays(firstDayOf(addMonths(search.month, -4)), -EDGE_DAYS);
  const recent = movements.filter(({ row }) => row.postedAt >= since);
  const patterns: Pattern[] = [];
  for (const key of ['textKey', 'counterpartyKey'] as const) {
    const free = outside(patterns, recent).filter((movement) => movement[key] !== null);
    for (const group of groupBy(free, (movement) => movement[key]).values()) {
      if (group.length >= 3) patterns.push(...find(group, search));
    }
  }
  return patterns;
}

function outside(patterns: Pattern[], movements: Movement[]): Movement[] {
  const members = new Set(patterns.flatMap((pattern) => pattern.members));
  return movements.filter((movement) => !members.has(movement));
}

const hasHappened = ({ row }: Movement): boolean => row.status !== 'scheduled';

/** Everything that recurs, as of a month. Steady series take their rows before variable ones are looked for. */
export function findSeries(movements: Movement[], search: Search): Settled {
  const happened = movements.filter(hasHappened);
  const instalments = findInstalments(happened, search.fit);
  const patterns = patternsAmong(outside(instalments, happened), steadyPatterns, search);
  const steady = settle([...instalments, ...patterns], movements, search.month);
  const variable = settle(
    patternsAmong(steady.rest.filter(hasHappened), variablePatterns, search),
    steady.rest,
    search.month,
  );
  return { series: [...steady.series, ...variable.series], rest: variable.rest };
}

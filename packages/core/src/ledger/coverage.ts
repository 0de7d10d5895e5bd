import {
  addDays,
  addMonths,
  addMonthsToDay,
  earlierOf,
  laterOf,
  monthOf,
  periodOfMonth,
  type Day,
  type Month,
  type Period,
} from '../calendar/index.ts';
import { ascending } from '../collections/index.ts';
import type { RowBatch } from './bankData.ts';
import type { LedgerAccount } from './types.ts';

const MONTHS_SERVED = 12;

/** The days that we hold after reading some batches. It never spans days that were not read. */
export function coverageAfter(held: Period | null, batches: RowBatch[], today: Day): Period | null {
  const periods = batches
    .flatMap(({ covers }) => ('period' in covers && covers.period.from <= today ? [covers.period] : []))
    .map(({ from, to }) => ({ from, to: earlierOf(to, today) }))
    .concat(held ?? [])
    .sort(ascending(({ from }) => from));

  let coverage: Period | null = null;
  for (const period of periods) {
    if (coverage && period.from <= addDays(coverage.to, 1))
      coverage = { from: coverage.from, to: laterOf(coverage.to, period.to) };
    // A hole that the bank still serves will be filled by a later read; an older one never will.
    else if (!coverage || coverage.to < addMonthsToDay(today, -MONTHS_SERVED)) coverage = period;
  }
  return coverage;
}

/** How much of a period the accounts that share transactions hold. Days since the newest sync are not missed. */
export function coverageOf(accounts: LedgerAccount[], period: Period): 'full' | 'partial' | 'none' {
  const held = accounts.flatMap(({ coverage }) => coverage ?? []);
  if (!held.some(({ from, to }) => from <= period.to && period.from <= to)) return 'none';
  // Banks are read at different hours, so one may be a day behind another.
  const end = earlierOf(period.to, addDays(held.map(({ to }) => to).reduce(laterOf), -1));
  return held.every(({ from, to }) => from <= period.from && end <= to) ? 'full' : 'partial';
}

/** The latest months before a given one that some account in use holds from end to end, oldest first. */
export function coveredFullMonths(accounts: LedgerAccount[], beforeMonth: Month, count: number): Month[] {
  const months = new Set<Month>();
  for (const { coverage, firstRowAt } of accounts) {
    if (!coverage || !firstRowAt) continue;
    for (
      let month = monthOf(laterOf(firstRowAt, coverage.from));
      month < beforeMonth;
      month = addMonths(month, 1)
    ) {
      const { from, to } = periodOfMonth(month);
      if (to > coverage.to) break;
      if (coverage.from <= from) months.add(month);
    }
  }
  return [...months].sort().slice(Math.max(0, months.size - count));
}

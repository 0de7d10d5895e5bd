import { addDays, daysOf, firstDayOf, lastDayOf, monthOf, type Day } from '../calendar/index.ts';
import { groupBy } from '../collections/index.ts';
import type { ProjectionLine, ProjectionPoint } from '../contracts/projection.ts';
import type { Ledger, LedgerRow } from '../ledger/index.ts';
import { sumCents, type Cents } from '../money/index.ts';
import { labelOf } from './describe.ts';
import { cashDayOf } from './items.ts';
import { isCounted } from './movements.ts';
import { sweepsOf } from './sweeps.ts';

const PAST_EVENTS = 3;

/** The rows that have changed today's balance. */
export function cashRowsOf(ledger: Ledger): LedgerRow[] {
  const { accounts, rows } = ledger;
  const sweeps = sweepsOf(ledger);
  const counted = new Set(accounts.filter(isCounted).map(({ id }) => id));
  return rows.filter((row) => counted.has(row.accountId) && row.status !== 'scheduled' && !sweeps.has(row));
}

function largestMovements(rows: LedgerRow[], cashIds: Set<string>): ProjectionPoint['events'] {
  return rows
    .filter(({ role, pairedRowId }) => role !== 'own-transfer' || !cashIds.has(pairedRowId ?? ''))
    .sort(
      (a, b) =>
        Math.abs(b.amountCents) - Math.abs(a.amountCents) ||
        a.amountCents - b.amountCents ||
        (a.merchant < b.merchant ? -1 : 1),
    )
    .slice(0, PAST_EVENTS)
    .map((row) => ({ label: labelOf(row), cents: row.amountCents }));
}

/** Works back from today's balance. A day is unknown unless every account's rows are known since. */
export function pastPoints(
  ledger: Ledger,
  cashRows: LedgerRow[],
  balanceCents: Cents,
  today: Day,
): ProjectionPoint[] {
  const from = firstDayOf(monthOf(today));
  const rows = cashRows.filter(({ postedAt }) => postedAt >= from);
  const ids = new Set(rows.map(({ id }) => id));
  const byDay = groupBy(rows, ({ postedAt }) => postedAt);
  const counted = ledger.accounts.filter(isCounted);

  let cents = balanceCents - sumCents(rows, ({ amountCents }) => amountCents);
  return daysOf({ from, to: addDays(today, -1) }).map((day) => {
    const dayRows = byDay.get(day) ?? [];
    cents += sumCents(dayRows, ({ amountCents }) => amountCents);
    const known = counted.every(({ coverage }) => coverage !== null && coverage.from <= addDays(day, 1));
    return { day, cents: known ? cents : null, projected: false, events: largestMovements(dayRows, ids) };
  });
}

export function comingPoints(
  lines: ProjectionLine[],
  balanceCents: Cents,
  today: Day,
): (ProjectionPoint & { cents: Cents })[] {
  const byDay = groupBy(lines, (line) => cashDayOf(line, today));
  let cents = balanceCents;
  return daysOf({ from: today, to: lastDayOf(monthOf(today)) }).map((day) => {
    const events = (byDay.get(day) ?? []).map((line) => ({ label: line.label, cents: line.cents }));
    cents += sumCents(events, (event) => event.cents);
    return { day, cents, projected: true, events };
  });
}

import { monthOf, type Day } from '../calendar/index.ts';
import type { Ledger, LedgerRow } from '../ledger/types.ts';
import { cycleCalendar, placeLines } from './cycles.ts';
import { cardHistories } from './history.ts';

/** The card's id, ending in the due month. A bill keeps it from the day it opens to after the bank issues it. */
export function billIdFor(cardId: string, dueDate: Day | null): string {
  return cardId.slice(0, -6) + (dueDate ? monthOf(dueDate).replace('-', '') : '000000');
}

/** The bill that each card line is on. Payments are on none. */
export function billIdsOfRows(ledger: Ledger): Map<LedgerRow, string> {
  const ids = new Map<LedgerRow, string>();
  for (const card of cardHistories(ledger)) {
    const calendar = cycleCalendar(card.closed);
    const last = card.closed.at(-1);
    for (const bill of card.closed) for (const line of bill.lines) ids.set(line, bill.id);
    for (const [line, cycle] of placeLines(card, calendar)) {
      if (ids.has(line)) continue;
      ids.set(
        line,
        last && cycle === 0 ? last.id : billIdFor(card.account.id, calendar?.datesOf(cycle).dueDate ?? null),
      );
    }
  }
  return ids;
}

import {
  addDays,
  addMonths,
  addMonthsToDay,
  dayIndex,
  dayInMonth,
  dayOfMonth,
  daysBetween,
  firstDayOf,
  lastDayOf,
  laterOf,
  monthOf,
  monthsBetween,
  type Day,
  type Month,
} from '../calendar/index.ts';
import { groupBy, minBy } from '../collections/index.ts';
import type { CardState, LedgerAccount, LedgerRow } from '../ledger/index.ts';
import { sumCents, type Cents } from '../money/index.ts';
import { isCounted, type CountedAccount, type Movement } from './movements.ts';
import { median } from '../statistics/index.ts';

/** What an earlier month says about the rest of this one. */
export interface PastMonth {
  /** What moved from this point of the month on, apart from bills and series. */
  restCents: Cents;
  /** The balance with which it ended. */
  endCents: Cents;
}

export interface History {
  today: Day;
  accounts: CountedAccount[];
  cards: CardState[];
  cashRows: LedgerRow[];
  dayToDay: LedgerRow[];
  /** For each variable bill still to come this month, its latest amounts. */
  variableAmounts: Cents[][];
}

const MOST_MONTHS = 11;
/** An account whose first row is later than this in a month was not in use for all of it. */
const FIRST_ROW_BY_DAY = 10;
const SILENT_DAYS = 45;
/** From here on, months of different lengths are lined up by their end. */
const LAST_STRETCH_DAYS = 5;

const total = (rows: LedgerRow[]): Cents => sumCents(rows, ({ amountCents }) => amountCents);
const holdsSince = ({ coverage, firstRowAt }: LedgerAccount): Day | null =>
  coverage && firstRowAt && laterOf(coverage.from, firstRowAt);

/** A former salary or rent: it came about once a month, and has stopped. */
function hasEnded(group: Movement[], today: Day): boolean {
  if ((group.at(-1)?.dayIndex ?? 0) >= dayIndex(today) - SILENT_DAYS) return false;
  const months = [...new Set(group.map(({ row }) => monthOf(row.postedAt)))];
  const span = monthsBetween(months[0] ?? '', months.at(-1) ?? '') + 1;
  return months.length >= 3 && span <= months.length + 1 && group.length <= 2 * span;
}

/** The rows that belong to no series, present or past, and that change the total. */
export function dayToDayRows(movements: Movement[], outsideSeries: Movement[], today: Day): LedgerRow[] {
  const groups = [...groupBy(movements, ({ textKey }) => textKey)];
  const ended = new Set(groups.filter(([, group]) => hasEnded(group, today)).map(([key]) => key));
  return outsideSeries
    .filter(({ row, movesTo, textKey }) => row.status !== 'scheduled' && !movesTo && !ended.has(textKey))
    .filter(({ account }) => isCounted(account) || account.type === 'credit')
    .map(({ row }) => row);
}

/** Newest first: the whole months that every account covers, since the busiest one came into use. */
function monthsHeld({ accounts, cashRows, today }: History): Month[] {
  const rowsOf = groupBy(cashRows, ({ accountId }) => accountId);
  const busiest = minBy(accounts, ({ id }) => -(rowsOf.get(id)?.length ?? 0));
  const inUseSince = busiest && holdsSince(busiest);
  if (!inUseSince) return [];
  return Array.from({ length: MOST_MONTHS }, (_, index) => addMonths(monthOf(today), -index - 1)).filter(
    (month) =>
      inUseSince <= dayInMonth(month, FIRST_ROW_BY_DAY) &&
      accounts.every(
        ({ coverage }) =>
          !coverage || (coverage.from <= firstDayOf(month) && coverage.to >= lastDayOf(month)),
      ),
  );
}

function samePointOf(month: Month, today: Day): Day {
  const daysLeft = daysBetween(today, lastDayOf(monthOf(today)));
  return daysLeft < LAST_STRETCH_DAYS
    ? addDays(lastDayOf(month), -daysLeft)
    : dayInMonth(month, dayOfMonth(today));
}

/** A purchase takes cash when its bill is due, so only those until the closing of a bill due this month count. */
function cardPurchases(
  { account, openBill }: CardState,
  months: Month[],
  { dayToDay, today }: History,
): Cents[] {
  const { closingDate, dueDate } = openBill ?? {};
  const since = holdsSince(account);
  if (!closingDate || !dueDate || !since || monthOf(dueDate) > monthOf(today)) return [];
  const rows = dayToDay.filter(({ accountId }) => accountId === account.id);
  const known = months.flatMap((month) => {
    const shift = monthsBetween(monthOf(today), month);
    const [after, until] = [addMonthsToDay(today, shift), addMonthsToDay(closingDate, shift)];
    const bought = rows.filter(({ postedAt }) => postedAt > after && postedAt <= until);
    return after < since ? [] : [-sumCents(bought, ({ spentCents }) => spentCents)];
  });
  return months.map((_, index) => known[index] ?? median(known));
}

/** Newest first. */
export function pastMonthsOf(history: History): PastMonth[] {
  const { today, accounts, cards, cashRows, dayToDay, variableAmounts } = history;
  const months = monthsHeld(history);
  const counted = new Set(accounts.map(({ id }) => id));
  // The bills of a card whose consent has expired are not in the headline, and are still paid.
  const unseenBills = cashRows.filter(
    ({ paidCardId }) => paidCardId && !cards.some(({ account }) => account.id === paidCardId),
  );
  const cashFlow = groupBy(
    [...dayToDay.filter(({ accountId }) => counted.has(accountId)), ...unseenBills],
    ({ postedAt }) => monthOf(postedAt),
  );
  const changes = [...groupBy(cashRows, ({ postedAt }) => monthOf(postedAt))].map(([month, rows]) => ({
    month,
    cents: total(rows),
  }));
  const balanceCents = sumCents(accounts, (account) => account.balanceCents);
  const isOver = today === lastDayOf(monthOf(today));
  const others = isOver
    ? []
    : [...cards.map((card) => cardPurchases(card, months, history)), ...variableAmounts];

  return months.map((month, index) => {
    const point = samePointOf(month, today);
    const rest = (cashFlow.get(month) ?? []).filter(({ postedAt }) => postedAt > point);
    return {
      restCents: total(rest) + sumCents(others, (amounts) => amounts[index % amounts.length] ?? 0),
      endCents:
        balanceCents -
        sumCents(
          changes.filter((change) => change.month > month),
          ({ cents }) => cents,
        ),
    };
  });
}

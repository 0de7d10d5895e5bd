import { addMonths, lastDayOf, monthOf } from '../calendar/index.ts';
import { ascending, minBy } from '../collections/index.ts';
import type { Projection, ProjectionLine } from '../contracts/projection.ts';
import type { CardState, Ledger, LedgerRow } from '../ledger/index.ts';
import { sumCents } from '../money/index.ts';
import { accountFlowsOf } from './accountFlows.ts';
import { caveatsOf } from './caveats.ts';
import { cashRowsOf, comingPoints, pastPoints } from './chart.ts';
import { freeToSpendOf } from './freeToSpend.ts';
import { lineOf, type Item, type Items } from './items.ts';
import { likelyOf } from './likely.ts';
import { isCounted } from './movements.ts';
import { pastMonthsOf } from './pastMonths.ts';
import type { Calendar } from './types.ts';
import { warningOf } from './warning.ts';

interface Known extends Pick<Items, 'items' | 'choices'> {
  /** Of active consents. */
  cards: CardState[];
  /** The rows that belong to no series. */
  dayToDay: LedgerRow[];
}

const linesOf = (items: Item[], standing: Item['standing']): ProjectionLine[] =>
  items.filter((item) => item.standing === standing).map(lineOf);

const total = (lines: ProjectionLine[]) => sumCents(lines, ({ cents }) => cents);

/** Null when no bank has told us a balance. */
export function project(
  ledger: Ledger,
  { cards, dayToDay, choices, ...known }: Known,
  { today }: Calendar,
): Projection | null {
  const accounts = ledger.accounts.filter(isCounted);
  if (accounts.length === 0) return null;

  const monthEnd = lastDayOf(monthOf(today));
  const nextMonth = addMonths(monthOf(today), 1);
  const items = known.items
    .filter(({ day }) => day <= lastDayOf(nextMonth))
    .sort(ascending(({ day, key }) => day + key));
  const thisMonth = items.filter(({ day }) => day <= monthEnd);
  const lines = linesOf(thisMonth, 'expected');
  const committed = linesOf(items, 'expected')
    .filter(({ day, cents, kind }) => day > monthEnd && cents < 0 && kind !== 'saving')
    .map((line) => ({ ...line, actions: line.actions.filter((action) => action !== 'paid') }));

  const balanceCents = sumCents(accounts, (account) => account.balanceCents);
  const cents = balanceCents + total(lines);
  const cashRows = cashRowsOf(ledger);
  const coming = comingPoints(lines, balanceCents, today);
  const lowest = minBy(coming, (point) => point.cents) ?? { day: today, cents };
  const flows = accountFlowsOf(items, ledger, today);
  const variableAmounts = thisMonth
    .filter(({ standing }) => standing === 'variable')
    .map(({ latestAmounts }) => latestAmounts);
  const likely = likelyOf(
    cents,
    pastMonthsOf({ today, accounts, cards, cashRows, dayToDay, variableAmounts }),
  );

  return {
    cents,
    monthEnd,
    balanceCents,
    lines,
    points: [...pastPoints(ledger, cashRows, balanceCents, today), ...coming],
    warning: warningOf(accounts, flows, likely, today),
    caveats: caveatsOf(accounts, cards, today),
    missedIncome: linesOf(thisMonth, 'missed'),
    variableBills: linesOf(thisMonth, 'variable'),
    choices,
    likely,
    lowest: { day: lowest.day, cents: lowest.cents },
    freeToSpend: freeToSpendOf(accounts, flows, today),
    nextMonth: { month: nextMonth, cents: total(committed), lines: committed },
  };
}

import { addMonths, monthOf, saoPauloDay, type Month } from '@pfa/core/calendar';
import { sumCents } from '@pfa/core/money';
import { accountItem, balanceItem, instantOf, rowItem } from '../items.ts';
import type { Holdings } from '../types.ts';
import { cardAt, monthsFrom, type CardPlan } from './card.ts';
import { AURORA_CARD } from './cardPlans.ts';
import { spendingIn, type Routine } from './habits.ts';
import { Diary, type Row } from './month.ts';
import { memoised } from './random.ts';

const NO_HOLIDAYS = () => false;
const SHARES = { market: 3, bakery: 4, restaurant: 4, delivery: 3, ride: 4, pharmacy: 1, shopping: 1 };
const SHARES_TOTAL = 20;
/** A little above what a purchase costs on average. */
const INCOME_PER_PURCHASE = 7000;

const routineOf = (perMonth: number): Routine =>
  Object.fromEntries(
    Object.entries(SHARES).map(([habit, share]) => [habit, Math.ceil((perMonth * share) / SHARES_TOTAL)]),
  );

/** `count` of the items, evenly spaced. */
const thinned = <T>(items: T[], count: number): T[] =>
  items.filter(
    (_, at) => Math.floor(((at + 1) * count) / items.length) > Math.floor((at * count) / items.length),
  );

function busyCard(seed: string, first: Month, perMonth: number): CardPlan {
  const purchasesIn = memoised((month: Month) =>
    month < first
      ? []
      : [...AURORA_CARD.purchasesIn(month), ...spendingIn(month, `${seed}-card`, routineOf(perMonth))],
  );
  return { ...AURORA_CARD, fixedUsedCents: undefined, limitCents: 500_000 + perMonth * 20_000, purchasesIn };
}

/** A checking account and a card with exactly `rows` rows between them (from 500 up), in the 12 months to `now`. */
export function largeHoldings({ rows, now, seed = 1 }: { rows: number; now: Date; seed?: number }): Holdings {
  const first = addMonths(monthOf(saoPauloDay(now)), -11);
  const diaries = monthsFrom(first, 12).map((month) => new Diary(month, NO_HOLIDAYS));
  const happened = (row: Row) => instantOf(row.day, row.time) <= now;
  const plan = busyCard(`s${seed}`, first, Math.floor(rows / 36));
  const card = cardAt(plan, now, NO_HOLIDAYS);
  const salary = 400_000 + Math.round(rows / 12) * INCOME_PER_PURCHASE;
  const regular = diaries
    .flatMap((diary) => [diary.pay('SALARIO', salary), diary.rent(210_000), ...diary.cardBill(plan)])
    .filter(happened);
  const missing = Math.max(0, rows - card.transactions.length - regular.length);
  const everyday = diaries
    .flatMap((diary) => diary.debitCard(`s${seed}`, routineOf(missing / 11)))
    .filter(happened);
  const all = [...regular, ...thinned(everyday, missing)];
  const balance = balanceItem(salary + sumCents(all, (row) => row.cents), { at: now });
  return {
    accounts: [{ account: accountItem({ id: 'aurora-corrente' }), balance, transactions: all.map(rowItem) }],
    cards: [card],
  };
}

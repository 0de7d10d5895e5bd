import { addDays, daysBetween, lastDayOf, laterOf, monthOf, type Day } from '../calendar/index.ts';
import type { Projection } from '../contracts/projection.ts';
import { sumCents } from '../money/index.ts';
import { dailyBalances, type AccountFlow } from './accountFlows.ts';
import type { CountedAccount } from './movements.ts';

/** Interest or a small repayment does not start a new pay period. */
const PAY_SHARE_OF_LARGEST = 0.2;
const SMALLEST_PAY_CENTS = 20_000;

function nextPay(flows: AccountFlow[]): AccountFlow | undefined {
  const incomes = flows.filter(({ item }) => item.cents > 0);
  const smallest = Math.max(SMALLEST_PAY_CENTS, ...incomes.map(({ cents }) => cents * PAY_SHARE_OF_LARGEST));
  return incomes.find(({ cents }) => cents >= smallest);
}

/**
 * The most that can leave the checking accounts before the next pay without taking them below zero,
 * then or later this month. Savings are not spending money, unless they are all that there is.
 */
export function freeToSpendOf(
  accounts: CountedAccount[],
  allFlows: AccountFlow[],
  today: Day,
): Projection['freeToSpend'] {
  const checking = accounts.filter(({ type }) => type === 'checking');
  const spendable = checking.length > 0 ? checking : accounts;
  const flows = allFlows.filter(({ accountId }) => spendable.some(({ id }) => id === accountId));
  const monthEnd = lastDayOf(monthOf(today));
  const pay = nextPay(flows);
  const until = pay ? laterOf(today, addDays(pay.day, -1)) : monthEnd;

  const balanceCents = sumCents(spendable, (account) => account.balanceCents);
  const beforePay =
    balanceCents +
    sumCents(
      flows.filter((flow) => flow.day <= until && flow !== pay),
      ({ cents }) => cents,
    );
  const ahead = dailyBalances(
    balanceCents,
    flows.filter(({ day }) => day <= laterOf(until, monthEnd)),
  );
  const totalCents = Math.min(beforePay, ...ahead.map(({ cents }) => cents));
  const days = daysBetween(today, until) + 1;
  return {
    totalCents,
    perDayCents: Math.max(0, Math.floor(totalCents / days)),
    days,
    until,
    nextIncome: pay ? { day: pay.day, label: pay.item.label, cents: pay.cents } : null,
  };
}

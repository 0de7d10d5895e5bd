import {
  addMonths,
  businessDayOnOrAfter,
  dayInMonth,
  dayOfMonth,
  monthOf,
  saoPauloDay,
  type Day,
  type IsHoliday,
  type Month,
} from '@pfa/core/calendar';
import { groupBy } from '@pfa/core/collections';
import { sumCents, type Cents } from '@pfa/core/money';
import { billItem, cardItem, cardLineItem, instantOf, limitItem, type CardLineFields } from '../items.ts';
import type { CardsVersion, Holdings } from '../types.ts';

const LONGEST_PLAN = 10;
const PAYMENT_TIME = '09:00';

/** With `instalments`, `cents` is the amount of each. */
export type Purchase = CardLineFields & { instalments?: number };

export interface CardPlan {
  id: string;
  name: string;
  brand: string;
  version: CardsVersion;
  closingDay: number;
  dueDay: number;
  limitCents: Cents;
  /** Reported whatever the lines add up to, as if the rest were held by purchases not yet posted. */
  fixedUsedCents?: Cents;
  /** Some banks list a plan's later instalments at once, others as they are posted. */
  listsFutureInstalments?: boolean;
  purchasesIn(month: Month): Purchase[];
}

/** A line, and the month in which its bill closes and falls due. */
type Line = CardLineFields & { postDay: Day; bill: Month };

export const monthsFrom = (first: Month, count: number): Month[] =>
  Array.from({ length: count }, (_, offset) => addMonths(first, offset));

const billOf = (plan: CardPlan, day: Day): Month =>
  addMonths(monthOf(day), dayOfMonth(day) < plan.closingDay ? 0 : 1);
const closingOf = (plan: CardPlan, bill: Month): Day => dayInMonth(bill, plan.closingDay);

function linesOf(plan: CardPlan, { instalments, ...purchase }: Purchase): Line[] {
  const first = billOf(plan, purchase.day);
  if (!instalments) return [{ ...purchase, postDay: purchase.day, bill: first }];
  return monthsFrom(first, instalments).map((bill, index) => ({
    ...purchase,
    description: `${purchase.description} ${index + 1}/${instalments}`,
    instalment: { number: index + 1, count: instalments },
    postDay: index === 0 ? purchase.day : closingOf(plan, addMonths(bill, -1)),
    bill,
  }));
}

/** Every line that can be on the `count` bills from `first` on, and on later ones. */
const linesFrom = (plan: CardPlan, first: Month, count: number): Line[] =>
  monthsFrom(addMonths(first, -LONGEST_PLAN), LONGEST_PLAN + count)
    .flatMap((month) => plan.purchasesIn(month))
    .flatMap((purchase) => linesOf(plan, purchase))
    .filter((line) => line.bill >= first);

export interface BillPayment {
  bill: Month;
  day: Day;
  time: string;
  cents: Cents;
}

/** The full payment of each of these bills, made when it falls due. */
export function billPayments(
  plan: CardPlan,
  first: Month,
  count: number,
  isHoliday: IsHoliday,
): BillPayment[] {
  const byBill = groupBy(linesFrom(plan, first, count), (line) => line.bill);
  return monthsFrom(first, count)
    .map((bill) => ({
      bill,
      day: businessDayOnOrAfter(dayInMonth(bill, plan.dueDay), isHoliday),
      time: PAYMENT_TIME,
      cents: -sumCents(byBill.get(bill) ?? [], (line) => line.cents),
    }))
    .filter((payment) => payment.cents > 0);
}

const paymentLine = (plan: CardPlan, payment: BillPayment): Line => ({
  ...payment,
  description: 'PAGAMENTO RECEBIDO',
  type: plan.version === '2.3.1' ? 'PAGAMENTO' : 'PAGAMENTO_FATURA',
  postDay: payment.day,
  bill: billOf(plan, payment.day),
});

/** The card as its bank serves it at an instant, with this month's bill and the 12 before it. */
export function cardAt(plan: CardPlan, now: Date, isHoliday: IsHoliday): Holdings['cards'][number] {
  const today = saoPauloDay(now);
  const first = addMonths(monthOf(today), -12);
  const isOld = plan.version === '2.3.1';
  const isClosed = (bill: Month) => closingOf(plan, bill) <= today;
  const happened = ({ day, time }: { day: Day; time?: string }) => instantOf(day, time) <= now;
  const payments = billPayments(plan, first, 13, isHoliday);
  const lines = [
    ...linesFrom(plan, first, 13),
    ...payments.map((payment) => paymentLine(plan, payment)),
  ].filter(happened);
  const usedCents = plan.fixedUsedCents ?? -sumCents(lines, (line) => line.cents);
  return {
    account: cardItem(plan),
    limits: [limitItem({ limitCents: plan.limitCents, usedCents })],
    bills: payments
      .filter(({ bill }) => isClosed(bill))
      .reverse()
      .map((payment) =>
        billItem({
          id: `${plan.id}-${payment.bill}`,
          closingDate: isOld ? undefined : closingOf(plan, payment.bill),
          dueDate: dayInMonth(payment.bill, plan.dueDay),
          totalCents: payment.cents,
          paidOn: happened(payment) ? payment.day : undefined,
        }),
      ),
    transactions: lines
      .filter((line) => plan.listsFutureInstalments || line.postDay <= today)
      .map((line) =>
        cardLineItem({
          ...line,
          billId: isClosed(line.bill) ? `${plan.id}-${line.bill}` : undefined,
          postDay: line.postDay <= today ? line.postDay : null,
          forecastMonth: isOld ? null : line.bill,
        }),
      ),
  };
}

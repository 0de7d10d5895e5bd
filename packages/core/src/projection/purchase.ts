import { addMonthsToDay, type Day } from '../calendar/index.ts';
import { minBy } from '../collections/index.ts';
import type { CardState } from '../ledger/index.ts';
import { sumCents } from '../money/index.ts';
import { billDatesOf, billsAhead } from './cardCycle.ts';
import type { Outlook, Purchase, PurchaseEffect } from './types.ts';

/** As shops do, the first instalment takes the centavos that don't divide. */
function paymentsOf(
  { cents, instalments = 1 }: Purchase,
  card: CardState | undefined,
  today: Day,
): PurchaseEffect['payments'] | null {
  const each = Math.floor(cents / instalments);
  const payments: PurchaseEffect['payments'] = [];
  for (let index = 0; index < instalments; index++) {
    const day = card
      ? billDatesOf(card, billsAhead(card, today) + index)?.dueDate
      : addMonthsToDay(today, index);
    if (!day) return null;
    payments.push({ day, cents: index === 0 ? cents - each * (instalments - 1) : each });
  }
  return payments;
}

/** Null without a projection, or on a card that is not linked or whose due date is unknown. */
export function withPurchase(
  { projection, cards, today }: Outlook,
  purchase: Purchase,
): PurchaseEffect | null {
  const card = cards.find(({ account }) => account.id === purchase.cardAccountId);
  if (!projection || (purchase.cardAccountId !== undefined && !card)) return null;
  const payments = paymentsOf(purchase, card, today);
  if (!payments) return null;

  const paidBy = (day: Day) =>
    sumCents(
      payments.filter((payment) => payment.day <= day),
      ({ cents }) => cents,
    );
  const thisMonthCents = paidBy(projection.monthEnd);
  const path = projection.points.flatMap(({ day, cents, projected }) =>
    projected && cents !== null ? [{ day, cents: cents - paidBy(day) }] : [],
  );
  const nextMonth = payments.filter(({ day }) => day.startsWith(projection.nextMonth.month));
  const available = card?.account.availableLimitCents ?? null;
  return {
    payments,
    thisMonthCents,
    projectionCents: projection.cents - thisMonthCents,
    likelyCents: projection.likely && projection.likely.cents - thisMonthCents,
    lowest: minBy(path, ({ cents }) => cents) ?? projection.lowest,
    nextMonthCents: projection.nextMonth.cents - sumCents(nextMonth, ({ cents }) => cents),
    fitsCardLimit: available === null ? null : purchase.cents <= available,
  };
}

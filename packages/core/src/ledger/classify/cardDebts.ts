import type { CardHistory, ClosedBill } from '../../bills/history.ts';
import { isCharge, owedBy } from '../../bills/lines.ts';
import { settle } from '../../bills/payments.ts';
import { addDays, addMonthsToDay, type Day } from '../../calendar/index.ts';
import type { Cents } from '../../money/index.ts';
import type { BillPayment } from '../bankData.ts';
import type { LedgerRow } from '../types.ts';

/** From a purchase to the payment of its bill: a cycle, the days until it is due, and some delay. */
const BILLING_DAYS = 70;

/** The bill that a payment on this day is for. */
function billPaidOn({ closed }: CardHistory, day: Day): ClosedBill | undefined {
  const bill = closed.findLast(({ closingDate }) => closingDate <= day);
  return bill && day < addMonthsToDay(bill.closingDate, 1) ? bill : undefined;
}

const chargesBetween = (rows: LedgerRow[], from: Day, to: Day): Cents =>
  owedBy(rows.filter((row) => isCharge(row) && from <= row.postedAt && row.postedAt <= to));

export const chargesSinceClosing = (card: CardHistory, day: Day): Cents =>
  chargesBetween(card.rows, card.closed.at(-1)?.closingDate ?? '', day);

/** What the card's payments, and some that it does not show yet, leave of the bill that is paid on a day. */
export function owedOn(card: CardHistory, day: Day, unshown: BillPayment[] = []): Cents {
  const bill = billPaidOn(card, day);
  if (!bill) return 0;
  const payments = [...card.payments, ...unshown].filter(({ paidAt }) => billPaidOn(card, paidAt) === bill);
  return settle(bill.totalCents, payments).remainingCents;
}

/** Whether we hold the purchases that a payment is for. If not, the payment is their only trace. */
export function isCovered(card: CardHistory, { status, postedAt }: LedgerRow, cents: Cents): boolean {
  if (status === 'scheduled' || billPaidOn(card, postedAt)?.lines.some(isCharge)) return true;
  // A later bill that still asks for all its lines shows that the payment was not for them.
  const unpaidLines = new Set(
    card.closed
      .filter(({ closingDate, totalCents, lines }) => closingDate > postedAt && totalCents >= owedBy(lines))
      .flatMap(({ lines }) => lines),
  );
  const rows = card.rows.filter((row) => !unpaidLines.has(row));
  return chargesBetween(rows, addDays(postedAt, -BILLING_DAYS), postedAt) >= cents;
}

import { ascending, groupBy } from '../collections/index.ts';
import type { BankBill, BillPayment } from '../ledger/bankData.ts';
import { nearestFirst, pairOff } from '../ledger/pairing.ts';
import type { LedgerRow } from '../ledger/types.ts';
import { sumCents, type Cents } from '../money/index.ts';
import { isOldDebt } from './lines.ts';

/** A boleto takes up to three business days to reach the card. */
export const SHOWS_WITHIN_DAYS = 6;
/** A card may date a payment on Saturday that the account dates on Monday or Tuesday. */
export const SHOWS_AHEAD_DAYS = 3;

export interface CardPayment extends BillPayment {
  /** The card's own line for it, where the bank lists one. */
  line?: LedgerRow;
}

const centsOf = (payment: BillPayment) => payment.cents;
const byDay = ascending((payment: BillPayment) => `${payment.paidAt} ${Number(payment.settles)}`);

export const paymentOf = (row: LedgerRow): BillPayment => ({
  paidAt: row.postedAt,
  cents: Math.abs(row.amountCents),
  settles: false,
});

/** Some banks list a payment on the bill that it pays and again on the next. */
function listedPayments(bills: BankBill[]): BillPayment[] {
  const listed = new Map<string, BillPayment[]>();
  for (const bill of bills)
    for (const [key, equal] of groupBy(bill.payments, ({ paidAt, cents }) => `${paidAt} ${cents}`))
      if (equal.length > (listed.get(key)?.length ?? 0)) listed.set(key, equal);
  return [...listed.values()].flat();
}

/** Takes the payments that both sets tell of out of them. */
export const pairPayments = <A extends BillPayment, B extends BillPayment>(a: Set<A>, b: Set<B>): [A, B][] =>
  pairOff(a, b, {
    keyOf: centsOf,
    dayOf: ({ paidAt }) => paidAt,
    gaps: nearestFirst(SHOWS_WITHIN_DAYS, SHOWS_WITHIN_DAYS),
  });

/** The payments that a card shows, on its bills or as lines, each once and oldest first. */
export function shownPayments(bills: BankBill[], paymentLines: LedgerRow[]): CardPayment[] {
  const listed = new Set(listedPayments(bills));
  const lines = new Set(paymentLines.map((line) => ({ ...paymentOf(line), line })));
  const both = pairPayments(listed, lines).map(([payment, { line }]) => ({ ...payment, line }));
  const isOneInParts = listed.size > 0 && sumCents(listed, centsOf) === sumCents(lines, centsOf);
  return [...both, ...listed, ...(isOneInParts ? [] : lines)].sort(byDay);
}

/** What payments leave of a bill, and what they paid beyond it. */
export interface Leftover {
  remainingCents: Cents;
  excessCents: Cents;
}

export function settle(totalCents: Cents, payments: CardPayment[]): Leftover {
  let remainingCents = Math.max(0, totalCents);
  let excessCents = 0;
  for (const { cents, settles, line } of [...payments].sort(byDay)) {
    // What closes a bill, in full or by moving its debt, is never an advance on the next.
    const closesBill = (settles && remainingCents > 0) || (line !== undefined && isOldDebt(line));
    if (!closesBill) excessCents += Math.max(0, cents - remainingCents);
    remainingCents = settles ? 0 : Math.max(0, remainingCents - cents);
  }
  return { remainingCents, excessCents };
}

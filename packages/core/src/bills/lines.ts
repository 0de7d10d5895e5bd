import type { Day } from '../calendar/index.ts';
import type { BankRow } from '../ledger/bankData.ts';
import { saysOldDebt, saysPayment, saysRefund } from '../ledger/wording.ts';
import { sumCents, type Cents } from '../money/index.ts';

// What a card's line is comes from the bank alone: no edit of the user's changes a bill.

/** A line that brings an earlier bill's debt forward, or takes it off that bill. Its purchases were counted already. */
export const isOldDebt = (line: BankRow): boolean =>
  line.nature !== 'interest' && line.nature !== 'fee' && line.mcc === null && saysOldDebt(line);

export function isCardPayment(line: BankRow): boolean {
  if (line.amountCents <= 0 || line.nature === 'refund' || line.nature === 'cashback' || saysRefund(line))
    return false;
  return line.nature === 'bill-payment' || saysPayment(line) || isOldDebt(line);
}

export const isCharge = (line: BankRow): boolean => line.amountCents < 0 && line.status !== 'scheduled';

export const isInstalment = (line: BankRow): boolean =>
  line.instalmentNumber !== null && (line.instalmentCount ?? line.instalmentNumber) > 1;

export const billedOn = (line: BankRow): Day => line.billPostDate ?? line.postedAt;

/** Positive is owed. */
export const owedBy = (lines: BankRow[]): Cents => sumCents(lines, (line) => 0 - line.amountCents);

import { addMonthsToDay, type Day } from '../calendar/index.ts';
import type { CardState } from '../ledger/index.ts';

/** The dates of the bill that is some months after the open one. Null until the bank has issued a first bill. */
export function billDatesOf(
  { openBill, futureBills }: CardState,
  ahead: number,
): { closingDate: Day; dueDate: Day } | null {
  if (!openBill?.closingDate || !openBill.dueDate) return null;
  const known = futureBills[ahead - 1];
  return {
    closingDate: known?.closingDate ?? addMonthsToDay(openBill.closingDate, ahead),
    dueDate: known?.dueDate ?? addMonthsToDay(openBill.dueDate, ahead),
  };
}

/** How many bills after the open one a charge lands. */
export function billsAhead(card: CardState, chargedOn: Day): number {
  let ahead = 0;
  for (let bill = billDatesOf(card, 0); bill && chargedOn > bill.closingDate; bill = billDatesOf(card, ahead))
    ahead++;
  return ahead;
}

/** The day on which a charge takes cash. */
export const dueDateOfCharge = (card: CardState, chargedOn: Day): Day | null =>
  billDatesOf(card, billsAhead(card, chargedOn))?.dueDate ?? null;

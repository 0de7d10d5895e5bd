import type { CardTile } from '../contracts/cards.ts';
import type { Bill, CardState } from '../ledger/types.ts';
import { divideRounded, sumCents, type Cents } from '../money/index.ts';

const BILLS_COMPARED = 3;
const FEWEST_BILLS_COMPARED = 2;

/** At most one closed bill is owed, since an older one's remainder is carried into it. */
export const unpaidClosedBill = (card: CardState): Bill | null =>
  card.closedBills.find(({ remainingCents }) => remainingCents > 0) ?? null;

/** "The bill": the closed one still to pay, else the open one. */
export const currentBill = (card: CardState): Bill | null => unpaidClosedBill(card) ?? card.openBill;

export interface BillComparison {
  bill: Bill;
  /** The two or three closed bills before it, newest first. */
  earlier: Bill[];
  /** Their mean, rounded for display. The verdict does not use the rounding. */
  usualCents: Cents;
  /** Above 1.2 times the mean. */
  higher: boolean;
}

/** Null without a bill, or with fewer than two closed bills before it. */
export function compareWithUsual(card: CardState, bill = currentBill(card)): BillComparison | null {
  if (!bill) return null;
  const earlier = card.closedBills.slice(card.closedBills.indexOf(bill) + 1).slice(0, BILLS_COMPARED);
  if (earlier.length < FEWEST_BILLS_COMPARED) return null;
  const sum = sumCents(earlier, ({ totalCents }) => totalCents);
  return {
    bill,
    earlier,
    usualCents: divideRounded(sum, earlier.length),
    higher: bill.totalCents * earlier.length * 5 > sum * 6,
  };
}

export function cardTileOf(card: CardState): CardTile {
  const { id, name, institutionName } = card.account;
  return {
    id,
    name,
    institutionName,
    usedPercent: card.usedPercent,
    openBill: card.openBill,
    unpaidBill: unpaidClosedBill(card),
  };
}

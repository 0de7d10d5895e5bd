import { z } from 'zod';
import { cents, day, id, instant } from './common.ts';

/** Its lines are GET /transactions?selection={"measure":"amount","billId":id}. */
export const bill = z.object({
  /** Null for a future bill, which has no lines yet. */
  id: id.nullable(),
  status: z.enum(['open', 'closed', 'paid', 'future']),
  /** Both are null until the bank has issued a first bill. */
  closingDate: day.nullable(),
  dueDate: day.nullable(),
  /** Positive is owed. */
  totalCents: cents,
  /** Zero once paid, or once carried into a newer bill. */
  remainingCents: cents,
  /** Derived from its lines, so partial: the bank has not issued it. */
  estimated: z.boolean(),
});
export type BillSummary = z.infer<typeof bill>;

/** A card on Home. */
export const cardTile = z.object({
  /** The account's id. */
  id,
  name: z.string(),
  institutionName: z.string(),
  /** Null hides the bar. It can pass 100. */
  usedPercent: z.int().nullable(),
  /** Null when the card's transactions are not shared. */
  openBill: bill.nullable(),
  /** The closed bill still to pay. */
  unpaidBill: bill.nullable(),
});
export type CardTile = z.infer<typeof cardTile>;

export const instalmentPlan = z.object({
  description: z.string(),
  instalmentCents: cents,
  count: z.int(),
  /** Instalments on the open bill or after it. */
  remainingCount: z.int(),
  remainingCents: cents,
});

export const card = cardTile.extend({
  /** The three are null together with `usedPercent`. */
  creditLimitCents: cents.nullable(),
  usedCents: cents.nullable(),
  availableLimitCents: cents.nullable(),
  /** Newest first, paid or not. */
  closedBills: z.array(bill),
  /** Soonest first: the instalments already committed. */
  futureBills: z.array(bill),
  plans: z.array(instalmentPlan),
  syncedAt: instant,
  /** What is missing from this card, in Portuguese. */
  problem: z.string().nullable(),
});
export type Card = z.infer<typeof card>;

/** GET /cards: the cards of active consents. */
export const cardList = z.object({ cards: z.array(card) });
export type CardList = z.infer<typeof cardList>;

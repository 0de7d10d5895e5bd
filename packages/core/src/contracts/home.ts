import { z } from 'zod';
import { budgetTotal } from './budgets.ts';
import { cardTile } from './cards.ts';
import { cents, day, id, instant, month } from './common.ts';
import { projectionSummary } from './projection.ts';

const homeAccount = z.object({
  id,
  institutionId: z.string(),
  institutionName: z.string(),
  name: z.string(),
  type: z.enum(['checking', 'savings']),
  /** Null when the bank has not told us, and then it is not in the total. */
  balanceCents: cents.nullable(),
  syncedAt: instant,
});
export type HomeAccount = z.infer<typeof homeAccount>;

const bankNotice = z.object({
  /** `expired` and `no-balance` banks are left out of the figures; the others are in them. */
  kind: z.enum(['expired', 'no-balance', 'sync-problem', 'expiring']),
  institutionId: z.string(),
  institutionName: z.string(),
  /** The whole sentence. */
  text: z.string(),
});
export type BankNotice = z.infer<typeof bankNotice>;

/** GET /home: everything on Home in one request. */
export const home = z.object({
  today: day,
  month,
  /** False until a consent is active or expired: the empty state. */
  linked: z.boolean(),
  /** Null when no bank has told us a balance. */
  balanceCents: cents.nullable(),
  /** The checking and savings accounts of active consents. */
  accounts: z.array(homeAccount),
  /** The oldest last sync among active consents. */
  syncedAt: instant.nullable(),
  /** `syncedAt` is over 24 hours old. */
  stale: z.boolean(),
  /** A sync is under way, so ask again shortly. */
  syncing: z.boolean(),
  /** Most serious first. */
  notices: z.array(bankNotice),
  /** Null without a balance. */
  projection: projectionSummary.nullable(),
  cards: z.array(cardTile),
  /** Null while this month has no budget. */
  budget: budgetTotal.nullable(),
  /** This month so far. Null when no account shares its transactions. */
  spentCents: cents.nullable(),
  incomeCents: cents.nullable(),
});
export type Home = z.infer<typeof home>;

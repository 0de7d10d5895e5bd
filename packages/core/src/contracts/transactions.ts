import { z } from 'zod';
import { LIMITS } from '../inputs/index.ts';
import { ACCOUNT_TYPES, ROW_ROLES } from '../ledger/types.ts';
import { categoryId, cents, day, id, instant, month, period } from './common.ts';
import { selectionJson } from './selection.ts';

export const accountSummary = z.object({
  id,
  name: z.string(),
  institutionName: z.string(),
  type: z.enum(ACCOUNT_TYPES),
  /** False once its consent has expired: only its history is left. */
  active: z.boolean(),
  /** The days whose transactions we hold. Null when they are not shared. */
  coverage: period.nullable(),
});
export type AccountSummary = z.infer<typeof accountSummary>;

/** GET /accounts, cards included. */
export const accountList = z.object({ accounts: z.array(accountSummary) });
export type AccountList = z.infer<typeof accountList>;

export const transaction = z.object({
  id,
  postedAt: day,
  description: z.string(),
  /** Negative is an outflow. */
  amountCents: cents,
  categoryId,
  categorySource: z.enum(['auto', 'rule', 'user']),
  accountId: id,
  accountName: z.string(),
  pending: z.boolean(),
  role: z.enum(ROW_ROLES),
  instalment: z.object({ number: z.int(), count: z.int() }).nullable(),
  isRecurring: z.boolean(),
  /** Positive: the outflow less its refunds. Zero unless the row is spending. */
  spentCents: cents,
  /** Only with a selection: what the row adds to the total. */
  countedCents: cents.optional(),
});
export type Transaction = z.infer<typeof transaction>;

/** GET /transactions. A row must meet every filter that is given. */
export const transactionQuery = z.object({
  month: month.optional(),
  account: id.optional(),
  category: categoryId.optional(),
  /** Words of the description, or an amount. */
  q: z.string().max(LIMITS.searchLength, 'Busca longa demais').optional(),
  /** A Selection as JSON: the rows behind a figure. */
  selection: selectionJson.optional(),
  /** The `nextCursor` of the page before. */
  cursor: z.string().max(64, 'Página inválida').optional(),
});
export type TransactionQuery = z.input<typeof transactionQuery>;

/** A part of a bill's total that is not one of its rows. The label is in Portuguese. */
export const billAdjustment = z.object({ label: z.string(), cents });
export type BillAdjustment = z.infer<typeof billAdjustment>;

/** The `countedCents` of all `count` rows, plus the adjustments, equal `totalCents`. For a bill, positive is owed. */
export const selectionSummary = z.object({
  totalCents: cents,
  count: z.int(),
  adjustments: z.array(billAdjustment),
});
export type SelectionSummary = z.infer<typeof selectionSummary>;

/** Newest first. */
export const transactionPage = z.object({
  transactions: z.array(transaction),
  nextCursor: z.string().nullable(),
  /** On the first page of a selection. */
  summary: selectionSummary.optional(),
});
export type TransactionPage = z.infer<typeof transactionPage>;

/** GET and PATCH /transactions/:id. */
export const transactionDetail = transaction.extend({
  institutionName: z.string(),
  /** The own-transfer switch: true for any move between the user's own accounts, investments and cards. */
  ownTransfer: z.boolean(),
  /** False for a row whose consent has expired. PATCH then gives 409 `read_only`. */
  editable: z.boolean(),
  /** The rule that "apply to similar" would make, and how many other rows it would reach. */
  similar: z.object({ matchText: z.string(), count: z.int() }),
});
export type TransactionDetail = z.infer<typeof transactionDetail>;

/** Safe to repeat. `applyToSimilar` needs `categoryId`; over the limit of rules it gives 409 `rule_limit`. */
export const transactionEdit = z
  .object({
    categoryId: categoryId.optional(),
    applyToSimilar: z.boolean().optional(),
    ownTransfer: z.boolean().optional(),
  })
  .refine(
    (edit) => edit.categoryId !== undefined || (edit.ownTransfer !== undefined && !edit.applyToSimilar),
    {
      path: ['categoryId'],
      message: 'Escolha uma categoria',
    },
  );
export type TransactionEdit = z.infer<typeof transactionEdit>;

export const categoryRule = z.object({ id, matchText: z.string(), categoryId, createdAt: instant });
export type CategoryRule = z.infer<typeof categoryRule>;

/** GET /category-rules, newest first. DELETE /category-rules/:id gives 204. */
export const categoryRuleList = z.object({ rules: z.array(categoryRule) });
export type CategoryRuleList = z.infer<typeof categoryRuleList>;

/** POST /category-rules gives the rule, which replaces one with the same text, or 409 `rule_limit`. */
export const categoryRuleRequest = z.object({
  matchText: z.string('Informe o texto').trim().min(1, 'Informe o texto').max(200, 'Texto longo demais'),
  categoryId,
});
export type CategoryRuleRequest = z.infer<typeof categoryRuleRequest>;

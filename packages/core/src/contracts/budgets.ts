import { z } from 'zod';
import { BUDGET_CATEGORY_IDS } from '../categories/index.ts';
import { BUDGET_LIMIT_MESSAGE, isBudgetLimit } from '../inputs/index.ts';
import { categoryId, cents, month } from './common.ts';

export const monthParams = z.object({ month });

const budgetLine = z.object({
  categoryId,
  limitCents: cents.nullable(),
  /** Null when no linked account shares transactions for that month. */
  spentCents: cents.nullable(),
  /** Null without a limit, with a limit of zero, or with unknown spending. */
  percent: z.int().nullable(),
});
export type BudgetLine = z.infer<typeof budgetLine>;

/** The categories that have a limit, added up. */
export const budgetTotal = z.object({
  limitCents: cents,
  spentCents: cents.nullable(),
  percent: z.int().nullable(),
});
export type BudgetTotal = z.infer<typeof budgetTotal>;

/** GET and PUT /budgets/:month. It has a line for every category that can have a limit. */
export const budget = z.object({
  month,
  lines: z.array(budgetLine),
  /** Null while no category has a limit. */
  total: budgetTotal.nullable(),
  /** All spending in the month, with or without a limit. */
  spentCents: cents.nullable(),
});
export type Budget = z.infer<typeof budget>;

/** Only the lines that changed, so that a repeat or another device's edit loses nothing. A null limit removes the line. */
export const budgetEdit = z.object({
  lines: z
    .array(
      z.object({
        categoryId: categoryId.refine(
          (id) => BUDGET_CATEGORY_IDS.includes(id),
          'Esta categoria não tem limite',
        ),
        limitCents: z.number(BUDGET_LIMIT_MESSAGE).refine(isBudgetLimit, BUDGET_LIMIT_MESSAGE).nullable(),
      }),
    )
    .max(BUDGET_CATEGORY_IDS.length, 'Envie cada categoria uma só vez'),
});
export type BudgetEdit = z.infer<typeof budgetEdit>;

/** GET /budgets/:month/suggest. Both lists are empty when the data covers no full month. */
export const budgetSuggestion = z.object({
  months: z.array(month),
  lines: z.array(z.object({ categoryId, limitCents: cents })),
});
export type BudgetSuggestion = z.infer<typeof budgetSuggestion>;

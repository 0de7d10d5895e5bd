import { buildBudget } from '@pfa/core/budget';
import type { Month } from '@pfa/core/calendar';
import type { BudgetTotal } from '@pfa/core/contracts/budgets';
import { and, eq } from 'drizzle-orm';
import { budgetLines, budgets } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import type { HomeFigures } from './figures.ts';

/** The Budget screen's total, from stored sums so that Home reads no transaction. */
export async function readBudgetBar(
  { tx, userId }: UserScope,
  month: Month,
  { spending, spentCents }: Pick<HomeFigures, 'spending' | 'spentCents'>,
): Promise<BudgetTotal | null> {
  const limits = await tx
    .select({ categoryId: budgetLines.categoryId, limitCents: budgetLines.limitCents })
    .from(budgetLines)
    .innerJoin(budgets, eq(budgets.id, budgetLines.budgetId))
    .where(and(eq(budgets.userId, userId), eq(budgets.month, month)));
  return buildBudget(month, limits, spentCents === null && spending.length === 0 ? null : new Map(spending))
    .total;
}

import { buildBudget, suggestLimits, SUGGESTION_MONTHS } from '@pfa/core/budget';
import { earlierOf, monthOf, periodOfMonth, type Month } from '@pfa/core/calendar';
import type { Budget, BudgetEdit, BudgetSuggestion } from '@pfa/core/contracts/budgets';
import { coveredFullMonths, coverageOf } from '@pfa/core/ledger';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { prepared, THE_USER } from '../db/prepared.ts';
import { budgetLines, budgets } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import { together } from '../db/together.ts';
import { loadAccounts, spendingByCategory } from '../ledger/index.ts';

const selectLimits = prepared((tx) =>
  tx
    .select({ categoryId: budgetLines.categoryId, limitCents: budgetLines.limitCents })
    .from(budgetLines)
    .innerJoin(budgets, eq(budgets.id, budgetLines.budgetId))
    .where(and(eq(budgets.userId, THE_USER), eq(budgets.month, sql.placeholder('month')))),
);

async function spendingIn(scope: UserScope, month: Month) {
  const spending = await spendingByCategory(scope, periodOfMonth(month));
  return spending.size > 0 || (await isShared(scope, month)) ? spending : null;
}

export const readBudget = async (scope: UserScope, month: Month): Promise<Budget> =>
  buildBudget(month, ...(await together([selectLimits(scope, { month }), spendingIn(scope, month)])));

/** Home's bar, which needs no spending while the month has no limit. */
export async function readBudgetTotal(scope: UserScope, month: Month): Promise<Budget['total']> {
  const limits = await selectLimits(scope, { month });
  return limits.length > 0 ? buildBudget(month, limits, await spendingIn(scope, month)).total : null;
}

/** Whether no spending in a month means zero. A month that has not been read yet takes after the present. */
async function isShared(scope: UserScope, month: Month): Promise<boolean> {
  const period = periodOfMonth(earlierOf(month, monthOf(scope.today)));
  return coverageOf(await loadAccounts(scope), period) !== 'none';
}

export async function editBudget(scope: UserScope, month: Month, { lines }: BudgetEdit): Promise<Budget> {
  const { tx, userId, now } = scope;
  const [budget] = await tx
    .insert(budgets)
    .values({ userId, month, createdAt: now })
    .onConflictDoUpdate({ target: [budgets.userId, budgets.month], set: { month: sql`excluded.month` } })
    .returning({ id: budgets.id });
  if (!budget) throw new Error('An upsert returns its row');

  const latest = new Map(lines.map((line) => [line.categoryId, line.limitCents]));
  await tx
    .delete(budgetLines)
    .where(and(eq(budgetLines.budgetId, budget.id), inArray(budgetLines.categoryId, [...latest.keys()])));
  const kept = [...latest].flatMap(([categoryId, limitCents]) =>
    limitCents === null ? [] : [{ userId, budgetId: budget.id, categoryId, limitCents }],
  );
  if (kept.length > 0) await tx.insert(budgetLines).values(kept);
  return readBudget(scope, month);
}

export async function suggestBudget(scope: UserScope, month: Month): Promise<BudgetSuggestion> {
  const before = earlierOf(month, monthOf(scope.today));
  const months = coveredFullMonths(await loadAccounts(scope), before, SUGGESTION_MONTHS).toSorted();
  const spending = await together(months.map((covered) => spendingByCategory(scope, periodOfMonth(covered))));
  return { months, lines: suggestLimits(spending) };
}

import type { Month } from '../calendar/index.ts';
import { BUDGET_CATEGORY_IDS, type CategoryId } from '../categories/index.ts';
import type { Budget, BudgetLine, BudgetSuggestion, BudgetTotal } from '../contracts/budgets.ts';
import { LIMITS } from '../inputs/index.ts';
import { divideRounded, percentOf, sumCents, type Cents } from '../money/index.ts';

type Spending = ReadonlyMap<CategoryId, Cents>;
type Limits = readonly { categoryId: CategoryId; limitCents: Cents | null }[];

export const SUGGESTION_MONTHS = 3;

const percentUsed = (spent: Cents | null, limit: Cents | null) =>
  spent === null || limit === null ? null : percentOf(spent, limit);

function totalOf(lines: BudgetLine[]): BudgetTotal | null {
  const limited = lines.filter((line) => line.limitCents !== null);
  if (limited.length === 0) return null;
  const limitCents = sumCents(limited, (line) => line.limitCents ?? 0);
  const isKnown = limited.every((line) => line.spentCents !== null);
  const spentCents = isKnown ? sumCents(limited, (line) => line.spentCents ?? 0) : null;
  return { limitCents, spentCents, percent: percentUsed(spentCents, limitCents) };
}

/** The budget with some limits changed. The app shows a waiting edit with it. */
export function withLimits(budget: Budget, limits: Limits): Budget {
  const lines = budget.lines.map((line) => {
    const { limitCents } = limits.findLast(({ categoryId }) => categoryId === line.categoryId) ?? line;
    return { ...line, limitCents, percent: percentUsed(line.spentCents, limitCents) };
  });
  return { ...budget, lines, total: totalOf(lines) };
}

/** `spending` is null when it is unknown, which is not zero. */
export function buildBudget(month: Month, limits: Limits, spending: Spending | null): Budget {
  const lines = BUDGET_CATEGORY_IDS.map((categoryId) => ({
    categoryId,
    limitCents: null,
    spentCents: spending && (spending.get(categoryId) ?? 0),
    percent: null,
  }));
  const spentCents = spending && sumCents(spending.values(), (cents) => cents);
  return withLimits({ month, lines, total: null, spentCents }, limits);
}

/** Each category's average over the given months, for those that had any spending. */
export function suggestLimits(months: readonly Spending[]): BudgetSuggestion['lines'] {
  return BUDGET_CATEGORY_IDS.flatMap((categoryId) => {
    const total = sumCents(months, (spending) => spending.get(categoryId) ?? 0);
    if (total === 0) return [];
    return [
      { categoryId, limitCents: Math.min(divideRounded(total, months.length), LIMITS.budgetLimitCents) },
    ];
  });
}

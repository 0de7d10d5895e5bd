import type { Period } from '@pfa/core/calendar';
import type { CategoryId } from '@pfa/core/categories';
import type { Selection, Subject } from '@pfa/core/contracts/selection';
import { wordsOf } from '@pfa/core/merchants';
import type { Cents } from '@pfa/core/money';
import { eq, gte, inArray, lte, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { prepared, THE_USER } from '../db/prepared.ts';
import { dailyTotals, transactions } from '../db/schema/ledger.ts';
import type { UserScope } from '../db/scope.ts';

// The one definition of which rows a figure is made of, for Home, Budget, the chat and the list.

const MEASURES: Record<Selection['measure'], SQL<Cents>> = {
  spending: sql`${transactions.spentCents}`,
  income: sql`${transactions.incomeCents}`,
  net: sql`(${transactions.incomeCents} - ${transactions.spentCents})`,
  amount: sql`${transactions.amountCents}`,
};

/** What one row adds to a selection's figure. */
export const measureOf = ({ measure }: Pick<Selection, 'measure'>): SQL<Cents> => MEASURES[measure];

/** Not a parameter: where all rows share one status, a kept plan would expect no row to pass, and sort them all. */
const IS_NOT_SCHEDULED = sql`${transactions.status} <> 'scheduled'`;

type Condition = SQL | undefined | false | '';

const joined = (conditions: Condition[], operator: SQL) =>
  sql`(${sql.join(
    conditions.filter((condition) => typeof condition === 'object'),
    operator,
  )})`;

function isFromMerchant(name: string): SQL {
  const words = wordsOf(name).join(' ');
  if (!words) return eq(transactions.merchant, name);
  return sql`(${transactions.merchant} = ${words.toUpperCase()} or strpos(' ' || ${transactions.searchText} || ' ', ${` ${words} `}) > 0)`;
}

/** Undefined for a subject with no entry, which says nothing about any row. */
function matchesSubject({ categories = [], kinds = [], merchants = [] }: Subject = {}): SQL | undefined {
  if (categories.length + kinds.length + merchants.length === 0) return undefined;
  return joined(
    [
      inArray(transactions.categoryId, categories),
      inArray(transactions.merchantKind, kinds),
      ...merchants.map(isFromMerchant),
    ],
    sql` or `,
  );
}

type Slot = string | Placeholder;
type OpenSelection = Omit<Selection, 'from' | 'to'> & { from?: Slot; to?: Slot };

export function selectionWhere({ userId }: { userId: Slot }, selection: OpenSelection): SQL {
  const { measure, from, to, accountIds, billId, rowIds } = selection;
  const excluded = matchesSubject(selection.exclude);
  return joined(
    [
      eq(transactions.userId, userId),
      // A scheduled row counts for nothing, and is seen only by asking for it.
      measure === 'amount' ? !rowIds && IS_NOT_SCHEDULED : sql`${measureOf(selection)} <> 0`,
      from && gte(transactions.postedAt, from),
      to && lte(transactions.postedAt, to),
      matchesSubject(selection.include),
      excluded && sql`${excluded} is not true`,
      accountIds && inArray(transactions.accountId, accountIds),
      billId && eq(transactions.billId, billId),
      rowIds && inArray(transactions.id, rowIds),
    ],
    sql` and `,
  );
}

/**
 * Where to add a selection up: in the daily totals, unless it or the caller needs a column that only rows have.
 * They stand in under the rows' name, so that `selectionWhere` and `measureOf` hold for both.
 */
export function sumsOf(selection: OpenSelection, needsRows = false) {
  const { measure, billId, rowIds, include, exclude } = selection;
  const fromRows =
    needsRows ||
    measure === 'amount' ||
    billId ||
    rowIds ||
    include?.merchants?.length ||
    exclude?.merchants?.length;
  return {
    source: fromRows ? sql`${transactions}` : sql`${dailyTotals} as ${transactions}`,
    cents: sql`coalesce(sum(${measureOf(selection)}), 0)`.mapWith(Number),
    count: (fromRows ? sql`count(*)` : sql`coalesce(sum(row_count), 0)`).mapWith(Number),
  };
}

const selectSpending = prepared((tx) => {
  const selection = {
    measure: 'spending',
    from: sql.placeholder('from'),
    to: sql.placeholder('to'),
  } as const;
  const { source, cents } = sumsOf(selection);
  return tx
    .select({ categoryId: sql<CategoryId>`${transactions.categoryId}`, cents })
    .from(source)
    .where(selectionWhere({ userId: THE_USER }, selection))
    .groupBy(transactions.categoryId);
});

/** Holds only the categories with spending. */
export async function spendingByCategory(scope: UserScope, period: Period): Promise<Map<CategoryId, Cents>> {
  const sums = await selectSpending(scope, { ...period });
  return new Map(sums.map(({ categoryId, cents }) => [categoryId, cents]));
}

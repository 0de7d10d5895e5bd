import type { Period } from '@pfa/core/calendar';
import type { CategoryId } from '@pfa/core/categories';
import type { Selection } from '@pfa/core/contracts/selection';
import { wordsOf } from '@pfa/core/merchants';
import type { Cents } from '@pfa/core/money';
import { and, eq, gte, lte, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { preparedByShape, THE_USER, type Slots } from '../db/prepared.ts';
import { dailyTotals, transactions } from '../db/schema/ledger.ts';
import type { UserScope } from '../db/scope.ts';
import { isAnyOf } from './rowStore.ts';

// The one definition of which rows a figure is made of, for Home, Budget, the chat and the list.

export type Measure = Selection['measure'];

/** What one row adds to a figure. */
export const MEASURES: Record<Measure, SQL<Cents>> = {
  spending: sql`${transactions.spentCents}`,
  income: sql`${transactions.incomeCents}`,
  net: sql`(${transactions.incomeCents} - ${transactions.spentCents})`,
  amount: sql`${transactions.amountCents}`,
};

/** A subject's empty list says nothing about any row. */
const filled = <Item>(items: Item[] | undefined) => (items?.length ? items : undefined);

const plainName = (name: string) => wordsOf(name).join(' ');
const merchantKeys = (names?: string[]) =>
  filled(names?.map((name) => plainName(name).toUpperCase() || name));
/** Plain words hold no wildcard. */
const merchantPatterns = (names?: string[]) =>
  filled(names?.map(plainName).flatMap((words) => (words ? `% ${words} %` : [])));

/** A selection as the values of a prepared query. */
export const valuesOf = ({ from, to, accountIds, billId, rowIds, include, exclude }: Selection) => ({
  from,
  to,
  accountIds,
  billId,
  rowIds,
  includeCategories: filled(include?.categories),
  includeKinds: filled(include?.kinds),
  includeMerchants: merchantKeys(include?.merchants),
  includePatterns: merchantPatterns(include?.merchants),
  excludeCategories: filled(exclude?.categories),
  excludeKinds: filled(exclude?.kinds),
  excludeMerchants: merchantKeys(exclude?.merchants),
  excludePatterns: merchantPatterns(exclude?.merchants),
});

export type SelectionSlots = Slots<ReturnType<typeof valuesOf>>;

/** Not a parameter: where all rows share one status, a kept plan would expect no row to pass, and sort them all. */
const IS_NOT_SCHEDULED = sql`${transactions.status} <> 'scheduled'`;

const among = (column: unknown, list: Placeholder | undefined) => list && sql`${column} = any(${list})`;

function matchesSubject(side: 'include' | 'exclude', slots: SelectionSlots): SQL | undefined {
  const patterns = slots[`${side}Patterns`];
  return or(
    among(transactions.categoryId, slots[`${side}Categories`]),
    among(transactions.merchantKind, slots[`${side}Kinds`]),
    among(transactions.merchant, slots[`${side}Merchants`]),
    patterns && sql`' ' || ${transactions.searchText} || ' ' like any(${patterns})`,
  );
}

export function selectionWhere(measure: Measure, slots: SelectionSlots): SQL | undefined {
  const { from, to, accountIds, billId, rowIds } = slots;
  const excluded = matchesSubject('exclude', slots);
  // A scheduled row counts for nothing, and is seen only by asking for it.
  const isShown = rowIds ? undefined : IS_NOT_SCHEDULED;
  return and(
    eq(transactions.userId, THE_USER),
    measure === 'amount' ? isShown : sql`${MEASURES[measure]} <> 0`,
    from && gte(transactions.postedAt, from),
    to && lte(transactions.postedAt, to),
    matchesSubject('include', slots),
    excluded && sql`(${excluded}) is not true`,
    among(transactions.accountId, accountIds),
    billId && eq(transactions.billId, billId),
    rowIds && isAnyOf(transactions.id, rowIds),
  );
}

/**
 * Where to add a selection up: in the daily totals, unless it or the caller needs a column that only rows have.
 * They stand in under the rows' name, so that `selectionWhere` and `MEASURES` hold for both.
 */
export function sumsOf(measure: Measure, slots: SelectionSlots, needsRows = false) {
  const { billId, rowIds, includeMerchants, excludeMerchants } = slots;
  const fromRows =
    needsRows || measure === 'amount' || billId || rowIds || includeMerchants || excludeMerchants;
  return {
    source: fromRows ? sql`${transactions}` : sql`${dailyTotals} as ${transactions}`,
    cents: sql`coalesce(sum(${MEASURES[measure]}), 0)`.mapWith(Number),
    count: (fromRows ? sql`count(*)` : sql`coalesce(sum(row_count), 0)`).mapWith(Number),
  };
}

const selectByCategory = preparedByShape((tx, measure: Measure, slots: SelectionSlots) => {
  const { source, cents } = sumsOf(measure, slots);
  return tx
    .select({ categoryId: sql<CategoryId>`${transactions.categoryId}`, cents })
    .from(source)
    .where(selectionWhere(measure, slots))
    .groupBy(transactions.categoryId);
});

/** Holds only the categories with spending. */
export async function spendingByCategory(scope: UserScope, period: Period): Promise<Map<CategoryId, Cents>> {
  const sums = await selectByCategory(scope, 'spending', valuesOf({ measure: 'spending', ...period }));
  return new Map(sums.map(({ categoryId, cents }) => [categoryId, cents]));
}

import type { Selection, Subject } from '@pfa/core/contracts/selection';
import type { Cents } from '@pfa/core/money';
import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';
import { transactions } from '../../db/schema/ledger.ts';
import { measureOf, selectionWhere, sumsOf } from '../../ledger/spending.ts';
import type { Facts } from './index.ts';

// Every query here takes its rows and amounts from the ledger's definition of a selection.

const MOST_ROW_IDS = 100;

export interface Total {
  cents: Cents;
  count: number;
}

export async function totalOf({ scope }: Facts, selection: Selection): Promise<Total> {
  const { source, ...sums } = sumsOf(selection);
  const [total] = await scope.tx.select(sums).from(source).where(selectionWhere(scope, selection));
  return total ?? { cents: 0, count: 0 };
}

const GROUP_KEYS = {
  category: sql<string>`${transactions.categoryId}`,
  merchant: sql<string>`${transactions.merchant}`,
  account: sql<string>`${transactions.accountId}`,
  month: sql<string>`to_char(${transactions.postedAt}, 'YYYY-MM')`,
  day: sql<string>`to_char(${transactions.postedAt}, 'YYYY-MM-DD')`,
};

export type Grouping = keyof typeof GROUP_KEYS;

export interface Group extends Total {
  key: string;
  /** Only for a merchant with few enough rows to list, since no other filter picks exactly one merchant key. */
  rowIds: string[] | null;
}

/** Largest first. */
export function groupsOf({ scope }: Facts, selection: Selection, by: Grouping): Promise<Group[]> {
  const rowIds: SQL<string[] | null> =
    by === 'merchant'
      ? sql`case when count(*) <= ${MOST_ROW_IDS} then array_agg(${transactions.id}::text) end`
      : sql`null`;
  const { source, ...sums } = sumsOf(selection, by === 'merchant');
  return scope.tx
    .select({ key: GROUP_KEYS[by], ...sums, rowIds })
    .from(source)
    .where(selectionWhere(scope, selection))
    .groupBy(sql`1`)
    .orderBy(sql`2 desc, 1`);
}

export function findRows(
  { scope }: Facts,
  selection: Selection,
  order: 'largest' | 'smallest' | 'latest',
  limit: number,
) {
  const { id, postedAt, merchant, accountId, instalmentNumber, instalmentCount } = transactions;
  const cents = sql`${measureOf(selection)}`.mapWith(Number);
  const first = { largest: desc(cents), smallest: asc(cents), latest: desc(postedAt) }[order];
  return scope.tx
    .select({ id, postedAt, merchant, accountId, instalmentNumber, instalmentCount, cents })
    .from(transactions)
    .where(selectionWhere(scope, selection))
    .orderBy(first, desc(postedAt), desc(id))
    .limit(limit);
}

export async function hasRows({ scope }: Facts, selection: Selection): Promise<boolean> {
  const rows = await scope.tx
    .select({ id: transactions.id })
    .from(transactions)
    .where(selectionWhere(scope, selection))
    .limit(1);
  return rows.length > 0;
}

export function scheduledRows({ scope: { tx, userId } }: Facts) {
  const { id, accountId, postedAt, amountCents, status } = transactions;
  return tx
    .select({ id, accountId, postedAt, amountCents })
    .from(transactions)
    .where(and(eq(transactions.userId, userId), eq(status, 'scheduled')));
}

/** The items that have a row about the subject. */
export async function keepAbout<Item>(
  { scope }: Facts,
  include: Subject | undefined,
  items: Item[],
  rowIdsOf: (item: Item) => string[] | undefined,
): Promise<Item[]> {
  if (!include) return items;
  const candidates = items.flatMap((item) => rowIdsOf(item) ?? []);
  const rows = await scope.tx
    .select({ id: transactions.id })
    .from(transactions)
    .where(selectionWhere(scope, { measure: 'amount', include, rowIds: candidates }));
  const matching = new Set(rows.map(({ id }) => id));
  return items.filter((item) => rowIdsOf(item)?.some((id) => matching.has(id)));
}

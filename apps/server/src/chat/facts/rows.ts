import type { Selection, Subject } from '@pfa/core/contracts/selection';
import type { Cents } from '@pfa/core/money';
import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';
import { fixedLimit, preparedByShape } from '../../db/prepared.ts';
import { transactions } from '../../db/schema/ledger.ts';
import {
  MEASURES,
  selectionWhere,
  sumsOf,
  valuesOf,
  type Measure,
  type SelectionSlots,
} from '../../ledger/spending.ts';
import type { Facts } from './index.ts';

// Every query here takes its rows and amounts from the ledger's definition of a selection.

const MOST_ROW_IDS = 100;

export interface Total {
  cents: Cents;
  count: number;
}

const selectTotal = preparedByShape((tx, measure: Measure, slots: SelectionSlots) => {
  const { source, ...sums } = sumsOf(measure, slots);
  return tx.select(sums).from(source).where(selectionWhere(measure, slots));
});

export async function totalOf({ scope }: Facts, selection: Selection): Promise<Total> {
  const [total] = await selectTotal(scope, selection.measure, valuesOf(selection));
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

const selectGroups = preparedByShape((tx, [measure, by]: [Measure, Grouping], slots: SelectionSlots) => {
  const rowIds: SQL<string[] | null> =
    by === 'merchant'
      ? sql`case when count(*) <= ${MOST_ROW_IDS} then array_agg(${transactions.id}::text) end`
      : sql`null`;
  const { source, ...sums } = sumsOf(measure, slots, by === 'merchant');
  return tx
    .select({ key: GROUP_KEYS[by], ...sums, rowIds })
    .from(source)
    .where(selectionWhere(measure, slots))
    .groupBy(sql`1`)
    .orderBy(sql`2 desc, 1`);
});

/** Largest first. */
export const groupsOf = ({ scope }: Facts, selection: Selection, by: Grouping): Promise<Group[]> =>
  selectGroups(scope, [selection.measure, by], valuesOf(selection));

type Order = 'largest' | 'smallest' | 'latest';

const selectRows = preparedByShape(
  (tx, [measure, order, limit]: [Measure, Order, number], slots: SelectionSlots) => {
    const { id, postedAt, merchant, accountId, instalmentNumber, instalmentCount } = transactions;
    const cents = sql`${MEASURES[measure]}`.mapWith(Number);
    const first = { largest: [desc(cents)], smallest: [asc(cents)], latest: [] }[order];
    return tx
      .select({ id, postedAt, merchant, accountId, instalmentNumber, instalmentCount, cents })
      .from(transactions)
      .where(selectionWhere(measure, slots))
      .orderBy(...first, desc(postedAt), desc(id))
      .limit(fixedLimit(limit));
  },
);

export const findRows = ({ scope }: Facts, selection: Selection, order: Order, limit: number) =>
  selectRows(scope, [selection.measure, order, limit], valuesOf(selection));

export const hasRows = async (facts: Facts, selection: Selection): Promise<boolean> =>
  (await findRows(facts, selection, 'latest', 1)).length > 0;

export function scheduledRows({ scope: { tx, userId } }: Facts) {
  const { id, accountId, postedAt, amountCents, status } = transactions;
  return tx
    .select({ id, accountId, postedAt, amountCents })
    .from(transactions)
    .where(and(eq(transactions.userId, userId), eq(status, 'scheduled')));
}

const selectIds = preparedByShape((tx, measure: Measure, slots: SelectionSlots) =>
  tx.select({ id: transactions.id }).from(transactions).where(selectionWhere(measure, slots)),
);

/** The items that have a row about the subject. */
export async function keepAbout<Item>(
  { scope }: Facts,
  include: Subject | undefined,
  items: Item[],
  rowIdsOf: (item: Item) => string[] | undefined,
): Promise<Item[]> {
  if (!include) return items;
  const rowIds = items.flatMap((item) => rowIdsOf(item) ?? []);
  const rows = await selectIds(scope, 'amount', valuesOf({ measure: 'amount', include, rowIds }));
  const matching = new Set(rows.map(({ id }) => id));
  return items.filter((item) => rowIdsOf(item)?.some((id) => matching.has(id)));
}

import { setImmediate as yieldToOthers } from 'node:timers/promises';
import type { Day } from '@pfa/core/calendar';
import { onceBy, type LedgerRow } from '@pfa/core/ledger';
import { searchTextOf } from '@pfa/core/merchants';
import { and, eq, getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { PLAN_EACH_TIME } from '../db/handles.ts';
import { fixedLimit, preparedByShape, THE_USER, type Slots } from '../db/prepared.ts';
import { transactions } from '../db/schema/ledger.ts';
import type { UserScope } from '../db/scope.ts';

// Rows travel thousands to a statement: binding or decoding each field costs several times more.

export interface StoredRow extends LedgerRow {
  categorySource: 'auto' | 'rule' | 'user';
  billId: string | null;
  isRecurring: boolean;
}

const BATCH_ROWS = 2000;

const { userId: _owner, searchText: _derived, ...rowColumns } = getTableColumns(transactions);
const ROW_FIELDS = Object.keys(rowColumns) as (keyof StoredRow)[];

const list = (parts: SQL[]) => sql.join(parts, sql`, `);
const nameOf = (column: PgColumn) =>
  sql`${sql.identifier(column.name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`))}`;

export const isSameRow = (a: StoredRow, b: StoredRow): boolean =>
  a === b || ROW_FIELDS.every((field) => a[field] === b[field]);

/** One parameter, however many values there are. For a list that may pick few rows or most of them. */
export const isAnyOf = (column: PgColumn | SQL, values: string[] | Placeholder): SQL =>
  sql`${column} = any(${Array.isArray(values) ? sql.param([...new Set(values)]) : values}) ${sql.raw(PLAN_EACH_TIME)}`;

async function inBatches<Item>(items: Item[], work: (batch: Item[]) => Promise<unknown>): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_ROWS) {
    await work(items.slice(start, start + BATCH_ROWS));
    // The embedded database runs on the event loop.
    await yieldToOthers();
  }
}

const BLANK_ROW = Object.fromEntries(ROW_FIELDS.map((field) => [field, null]));

/** Rows that start with all their fields share one layout. Given them one by one, each becomes a slow hash table. */
export const blankRow = (): Record<string, unknown> => ({ ...BLANK_ROW });

/** A batch comes as one array for each column, which the database writes twice as fast as JSON rows. */
const selectBatch = preparedByShape(
  (tx, _: null, { lastDay, lastId }: Slots<{ lastDay: Day; lastId: string }>) => {
    const after = lastDay && sql`and (posted_at, id) > (${lastDay}::date, ${lastId}::uuid)`;
    const arrays = ROW_FIELDS.map((field) => sql`array_agg(${nameOf(rowColumns[field])})`);
    return tx.select({ columns: sql<(unknown[] | null)[]>`json_build_array(${list(arrays)})` }).from(
      sql`(select * from ${transactions} where user_id = ${THE_USER} ${after}
      order by posted_at, id limit ${fixedLimit(BATCH_ROWS)}) as batch`,
    );
  },
);

export async function loadRows(scope: UserScope): Promise<StoredRow[]> {
  const rows: StoredRow[] = [];
  for (;;) {
    const last = rows.at(-1);
    const [found] = await selectBatch(scope, null, { lastDay: last?.postedAt, lastId: last?.id });
    const batch = (found?.columns[0] ?? []).map(blankRow);
    ROW_FIELDS.forEach((field, column) => {
      const values = found?.columns[column] ?? [];
      batch.forEach((row, at) => (row[field] = values[at]));
    });
    rows.push(...(batch as unknown as StoredRow[]));
    if (batch.length < BATCH_ROWS) return rows;
  }
}

export async function deleteRows({ tx, userId }: UserScope, ids: string[]): Promise<void> {
  await inBatches(ids, (batch) =>
    tx.delete(transactions).where(and(eq(transactions.userId, userId), isAnyOf(transactions.id, batch))),
  );
}

export async function writeRows(
  { tx, userId }: UserScope,
  added: StoredRow[],
  changed: StoredRow[],
): Promise<void> {
  const searchTextFor = onceBy(String, searchTextOf);
  const columns = [
    ...ROW_FIELDS.map((field) => ({ column: rowColumns[field], valueOf: (row: StoredRow) => row[field] })),
    { column: transactions.searchText, valueOf: (row: StoredRow) => searchTextFor(row.description) },
  ];
  const names = list(columns.map(({ column }) => nameOf(column)));
  const values = list(columns.map(({ column }) => sql`sent.${nameOf(column)}`));
  function sent(batch: StoredRow[]): SQL {
    const arrays = columns.map(
      ({ column, valueOf }) => sql`${sql.param(batch.map(valueOf))}::${sql.raw(column.getSQLType())}[]`,
    );
    return sql`unnest(${list(arrays)}) as sent(${names})`;
  }

  await inBatches(added, (batch) =>
    tx.execute(
      sql`insert into ${transactions} (user_id, ${names}) select ${userId}::uuid, ${values} from ${sent(batch)}`,
    ),
  );
  await inBatches(changed, (batch) => {
    const isInBatch = isAnyOf(
      transactions.id,
      batch.map(({ id }) => id),
    );
    return tx.execute(sql`update ${transactions} set (${names}) = (${values}) from ${sent(batch)}
      where ${transactions.id} = sent.id and ${isInBatch}`);
  });
}

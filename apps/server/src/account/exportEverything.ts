import { getTableColumns, getTableName, is } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import { storedCpf } from '../consents/index.ts';
import * as schema from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import type { Vault } from '../vault.ts';

/** Credentials and the server's own bookkeeping. Every other user table is exported, so a new one is not forgotten. */
const LEFT_OUT: unknown[] = [
  schema.sessions,
  schema.mailCodes,
  schema.outlooks,
  schema.dailyTotals,
  schema.descriptions,
  schema.syncMarks,
  schema.bankCallCounts,
];
const SECRET_COLUMN = /(Hash|Sealed|Digest)$/;

const exportedTables = Object.values<unknown>(schema)
  .filter((table) => is(table, PgTable))
  .filter((table) => getTableConfig(table).policies.length > 0 && !LEFT_OUT.includes(table));

/** Row-level security narrows each table to the user's own rows. Amounts are in cents. */
export async function exportEverything(scope: UserScope, vault: Vault): Promise<Record<string, unknown>> {
  const data: Record<string, unknown> = {
    exportedAt: scope.now.toISOString(),
    cpf: await storedCpf(scope, vault),
  };
  for (const table of exportedTables) {
    const columns = Object.entries(getTableColumns(table)).filter(([name]) => !SECRET_COLUMN.test(name));
    data[getTableName(table)] = await scope.tx.select(Object.fromEntries(columns)).from(table);
  }
  return data;
}

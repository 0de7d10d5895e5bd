import { integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { SyncMarks } from '../../sync/marks.ts';
import { ownedBy } from './columns.ts';
import { accountId } from './ledger.ts';
import { ownerId } from './users.ts';

export const syncMarks = pgTable(
  'sync_marks',
  { accountId: accountId().primaryKey(), userId: ownerId(), marks: jsonb().$type<SyncMarks>().notNull() },
  (table) => [ownedBy(table.userId)],
);

/** Banks count calls per person, so these outlive consents and accounts. `resource` is a digest. */
export const bankCallCounts = pgTable(
  'bank_call_counts',
  {
    userId: ownerId(),
    month: text().notNull(),
    resource: text().notNull(),
    endpoint: text().notNull(),
    calls: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.month, table.resource, table.endpoint] }),
    ownedBy(table.userId),
  ],
);

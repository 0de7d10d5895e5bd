import type { ChoiceKind } from '@pfa/core/contracts/projection';
import type { Outlook } from '@pfa/core/projection';
import { date, index, integer, json, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import type { HomeFigures } from '../../projection/homeFigures.ts';
import { cents, ownedBy } from './columns.ts';
import { accountId } from './ledger.ts';
import { ownerId } from './users.ts';

/** Worked out from the ledger at every change, so that a read touches no transaction. */
export const outlooks = pgTable(
  'outlooks',
  {
    userId: ownerId().primaryKey(),
    day: date().notNull(),
    version: integer().notNull(),
    outlook: json().$type<Outlook>().notNull(),
    /** The part that Home needs, apart so that Home loads no more. */
    home: json().$type<HomeFigures>().notNull(),
  },
  (table) => [ownedBy(table.userId)],
);

export const projectionChoices = pgTable(
  'projection_choices',
  {
    userId: ownerId(),
    key: text().notNull(),
    kind: text().$type<ChoiceKind>().notNull(),
    cents: cents(),
    accountId: accountId(),
    party: text().notNull(),
    day: date().notNull(),
    size: cents().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.key, table.kind] }),
    index().on(table.accountId),
    ownedBy(table.userId),
  ],
);

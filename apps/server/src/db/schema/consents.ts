import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, ownedBy, primaryId } from './columns.ts';
import { ownerId } from './users.ts';

export const consents = pgTable(
  'consents',
  {
    id: primaryId(),
    userId: ownerId(),
    institutionId: text().notNull(),
    institutionName: text().notNull(),
    scopes: text({ enum: ['accounts', 'cards', 'transactions'] })
      .array()
      .notNull(),
    status: text({ enum: ['pending', 'active', 'expired', 'revoked', 'failed'] }).notNull(),
    externalConsentId: text(),
    createdAt: instant().notNull(),
    grantedAt: instant(),
    expiresAt: instant(),
    lastSyncAt: instant(),
    lastSyncError: text(),
    /** When the next sync is owed. Null while none is. */
    syncDueAt: instant(),
  },
  (table) => [index().on(table.userId), index().on(table.syncDueAt), ownedBy(table.userId)],
);

import { sql } from 'drizzle-orm';
import { index, integer, pgPolicy, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { ReadKind } from '../../open-finance/allowList.ts';
import { instant, ownedBy, primaryId } from './columns.ts';
import { ownerId } from './users.ts';

const scopeList = () =>
  text({ enum: ['accounts', 'cards', 'transactions'] })
    .array()
    .notNull();

export const consents = pgTable(
  'consents',
  {
    id: primaryId(),
    userId: ownerId(),
    institutionId: text().notNull(),
    institutionName: text().notNull(),
    /** What the bank granted, which can be less than `askedScopes`. */
    scopes: scopeList(),
    askedScopes: scopeList().default([]),
    permissions: text().array().notNull().default([]),
    status: text({ enum: ['pending', 'active', 'expired', 'revoked', 'failed'] }).notNull(),
    endReason: text(),
    externalConsentId: text(),
    /** The secrets of the trip to the bank's page. The first valid return takes them. */
    handOffSealed: text(),
    refreshTokenSealed: text(),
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

/** One row for each kind of read in each minute. */
export const bankReads = pgTable(
  'bank_reads',
  {
    userId: ownerId(),
    consentId: uuid()
      .notNull()
      .references(() => consents.id, { onDelete: 'cascade' }),
    at: instant().notNull(),
    kind: text().$type<ReadKind>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.consentId, table.at, table.kind] }),
    index().on(table.userId, table.at),
    ownedBy(table.userId),
  ],
);

/** Names no user, so that it outlives account deletion. A user sees the rows of the consents that they see. */
export const queuedRevocations = pgTable(
  'queued_revocations',
  {
    consentId: uuid().primaryKey(),
    institutionId: text().notNull(),
    externalConsentId: text().notNull(),
    queuedAt: instant().notNull(),
    attempts: integer().notNull().default(0),
    dueAt: instant().notNull(),
  },
  (table) => [
    pgPolicy('owner', {
      to: 'app_user',
      using: sql`exists (select from consents where consents.id = ${table.consentId})`,
    }),
  ],
);

/** Our client at each bank. It has no policy, so no per-user transaction can read it. */
export const bankRegistrations = pgTable('bank_registrations', {
  institutionId: text().primaryKey(),
  clientId: text().notNull(),
  accessTokenSealed: text().notNull(),
  redirectUris: text().array().notNull(),
}).enableRLS();

import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, ownedBy, primaryId } from './columns.ts';
import { ownerId, users } from './users.ts';

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: ownerId(), expiresAt: instant().notNull() },
  (table) => [index().on(table.userId), ownedBy(table.userId)],
);

export const invites = pgTable(
  'invites',
  {
    id: primaryId(),
    code: text().notNull().unique(),
    /** Null for the invite that the server prints while it has no user. */
    createdByUserId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** An active invite reads as expired once `expiresAt` has passed. */
    status: text({ enum: ['active', 'used', 'revoked'] }).notNull(),
    usedByUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index().on(table.createdByUserId),
    index().on(table.usedByUserId),
    ownedBy(table.createdByUserId),
  ],
);

export const mailCodes = pgTable(
  'mail_codes',
  {
    userId: ownerId(),
    purpose: text({ enum: ['confirm', 'reset'] }).notNull(),
    codeDigest: text().notNull(),
    attempts: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.purpose] }), ownedBy(table.userId)],
);

export const passkeys = pgTable(
  'passkeys',
  {
    id: primaryId(),
    userId: ownerId(),
    credentialId: text().notNull().unique(),
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (table) => [index().on(table.userId), ownedBy(table.userId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  id: primaryId(),
  challenge: text().notNull(),
  expiresAt: instant().notNull(),
}).enableRLS();

/** In the database, so that limits hold across processes. Keys are digests. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  hits: integer().notNull(),
  resetsAt: instant().notNull(),
}).enableRLS();

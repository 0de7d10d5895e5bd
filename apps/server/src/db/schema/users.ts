import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, ownedBy, primaryId } from './columns.ts';

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    /** The identity that passkeys are bound to. */
    authSubject: uuid().notNull().defaultRandom(),
    email: text().notNull().unique(),
    emailConfirmedAt: instant(),
    displayName: text().notNull(),
    passwordHash: text().notNull(),
    cpfSealed: text(),
    invitedByInviteId: uuid(),
    lastPullAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [ownedBy(table.id)],
);

/** Deleting a user deletes every row that has this column. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

import { sql } from 'drizzle-orm';
import { bigint, pgPolicy, pgRole, timestamp, uuid, type PgColumn } from 'drizzle-orm/pg-core';

/** The role that every per-user transaction takes. The first migration creates it. */
const appUser = pgRole('app_user').existing();

export const primaryId = () => uuid().primaryKey().defaultRandom();
export const cents = () => bigint({ mode: 'number' });
export const instant = () => timestamp({ withTimezone: true });

/** Row-level security: a per-user transaction sees and writes only the rows whose column holds its user. */
export function ownedBy(column: PgColumn) {
  const isOwner = sql`${column} = (select nullif(current_setting('app.user_id', true), '')::uuid)`;
  return pgPolicy('owner', { to: appUser, using: isOwner, withCheck: isOwner });
}

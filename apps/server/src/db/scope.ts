import { saoPauloDay, type Day, type IsHoliday } from '@pfa/core/calendar';
import { sql } from 'drizzle-orm';
import { isBankHoliday } from '../bankHolidays.ts';
import type { Db, Engine } from './engine.ts';

/** One transaction under one user's row policy, at one moment. Never await a bank or a model inside it. */
export interface UserScope {
  tx: Db;
  userId: string;
  now: Date;
  today: Day;
  isHoliday: IsHoliday;
}

type InScope = <T>(userId: string, work: (scope: UserScope) => Promise<T>) => Promise<T>;

export interface UserScopes {
  /** A READ ONLY transaction. */
  read: InScope;
  /** A user's writes take turns, across processes too. */
  write: InScope;
}

const actAs = (userId: string) =>
  sql`select set_config('role', 'app_user', true), set_config('app.user_id', ${userId}, true)`;

export function userScopes({ db, snapshot }: Engine, clock: () => Date): UserScopes {
  function scopeOf(tx: Db, userId: string): UserScope {
    const now = clock();
    return { tx, userId, now, today: saoPauloDay(now), isHoliday: isBankHoliday };
  }

  return {
    read: (userId, work) =>
      db.transaction(async (tx) => {
        await tx.execute(sql`${actAs(userId)}, set_config('transaction_read_only', 'on', true)`);
        return work(scopeOf(tx, userId));
      }, snapshot),
    write: (userId, work) =>
      db.transaction(async (tx) => {
        await tx.execute(sql`${actAs(userId)}, pg_advisory_xact_lock(hashtextextended(${userId}, 0))`);
        return work(scopeOf(tx, userId));
      }),
  };
}

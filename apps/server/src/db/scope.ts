import { saoPauloDay, type Day, type IsHoliday } from '@pfa/core/calendar';
import { onceBy } from '@pfa/core/ledger';
import pg from 'pg';
import { isBankHoliday } from '../bankHolidays.ts';
import { HOUR_MS } from '../time.ts';
import type { Db, Engine, Transaction } from './engine.ts';
import { localQueues } from './locks.ts';
import { together } from './together.ts';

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
  /** One turn to write, in which the database refuses any write until `read` has ended. */
  readThenWrite<Found, T>(
    userId: string,
    read: (scope: UserScope) => Promise<Found>,
    write: (scope: UserScope, found: Found) => Promise<T>,
  ): Promise<T>;
}

// The id is written into these statements because several can be sent at once only without parameters.
const actAs = (userId: string) =>
  `set local role app_user; set local app.user_id = ${pg.escapeLiteral(userId)}`;
const toRead = (userId: string) =>
  `set transaction isolation level repeatable read, read only; ${actAs(userId)}`;
const toWrite = (userId: string) =>
  `${actAs(userId)}; select pg_advisory_xact_lock(hashtextextended(${pg.escapeLiteral(userId)}, 0))`;

// A savepoint can be read-only in a transaction that is not, and cannot be made writable from inside.
const START_READING = 'savepoint reading; set transaction read only';
const END_READING = 'release savepoint reading';

/** Asking for the time zone takes as long as a query, and days there change on the hour. */
const dayAt = onceBy((now: Date) => Math.floor(now.getTime() / HOUR_MS), saoPauloDay);

export function userScopes(engine: Engine, clock: () => Date): UserScopes {
  function scopeOf(tx: Db, userId: string): UserScope {
    const now = clock();
    return { tx, userId, now, today: dayAt(now), isHoliday: isBankHoliday };
  }

  // Waiting here takes no connection. Waiting only for the database's lock, one user could take the whole pool.
  const queued = localQueues();
  const takeTurn = <T>(userId: string, opening: string, work: (transaction: Transaction) => Promise<T>) =>
    queued(userId, () => engine.transaction(opening, work));

  return {
    read: (userId, work) => engine.transaction(toRead(userId), async ({ tx }) => work(scopeOf(tx, userId))),
    write: (userId, work) =>
      takeTurn(userId, toWrite(userId), async ({ tx, opened }) => {
        await opened;
        return work(scopeOf(tx, userId));
      }),
    readThenWrite: (userId, read, write) =>
      takeTurn(userId, `${toWrite(userId)}; ${START_READING}`, async ({ tx, opened, send }) => {
        const scope = scopeOf(tx, userId);
        const found = await read(scope);
        await opened;
        const [, result] = await together([send(END_READING), write(scope, found)]);
        return result;
      }),
  };
}

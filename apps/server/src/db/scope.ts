import { saoPauloDay, type Day, type IsHoliday } from '@pfa/core/calendar';
import pg from 'pg';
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

// The id is written into these statements because several can be sent at once only without parameters.
const actAs = (userId: string) =>
  `set local role app_user; set local app.user_id = ${pg.escapeLiteral(userId)}`;
const toRead = (userId: string) =>
  `set transaction isolation level repeatable read, read only; ${actAs(userId)}`;
const toWrite = (userId: string) =>
  `${actAs(userId)}; select pg_advisory_xact_lock(hashtextextended(${pg.escapeLiteral(userId)}, 0))`;

export function userScopes(engine: Engine, clock: () => Date): UserScopes {
  const opening =
    (statementsFor: (userId: string) => string): InScope =>
    (userId, work) =>
      engine.transaction(statementsFor(userId), (tx) => {
        const now = clock();
        return work({ tx, userId, now, today: saoPauloDay(now), isHoliday: isBankHoliday });
      });
  return { read: opening(toRead), write: opening(toWrite) };
}

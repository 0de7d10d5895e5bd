import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type PgBoss from 'pg-boss';

/** A database handle or a transaction. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Transaction {
  /** A connection always has the same handle, so it can keep prepared queries. */
  tx: Db;
  /** Await it before writing. Reads may go ahead: if the opening fails, so do they. */
  opened: Promise<unknown>;
  /** Runs statements that have no parameters. */
  send(statements: string): Promise<unknown>;
}

/** What differs between the embedded database and PostgreSQL. */
export interface Engine {
  /** Connected as the tables' owner, which row-level security does not restrict. */
  db: Db;
  /** Sends BEGIN and the `opening` statements, and starts `work` without waiting for their replies. */
  transaction<T>(opening: string, work: (transaction: Transaction) => Promise<T>): Promise<T>;
  jobConnection: PgBoss.Db;
  /** Runs `work` unless some process is running work under that key, and tells whether it ran. */
  tryExclusive(key: string, work: () => Promise<void>): Promise<boolean>;
  /** Reclaims space and refreshes the planner's statistics, where the engine does not do so itself. */
  maintain(): Promise<void>;
  close(): Promise<void>;
}

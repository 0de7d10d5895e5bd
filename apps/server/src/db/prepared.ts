import { sql } from 'drizzle-orm';
import type { Db } from './engine.ts';

/** In a prepared query, the scope's user. */
export const THE_USER = sql.placeholder('userId');

interface Statement<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

let count = 0;

/** For a query that most requests make: building it costs more than running it, so a connection does that once. */
export function prepared<Result>(build: (tx: Db) => { prepare(name: string): Statement<Result> }) {
  const name = `statement_${(count += 1)}`;
  const statements = new WeakMap<Db, Statement<Result>>();
  return ({ tx, userId }: { tx: Db; userId?: string }, values?: Record<string, unknown>): Promise<Result> => {
    const statement = statements.get(tx) ?? build(tx).prepare(name);
    statements.set(tx, statement);
    return statement.execute({ userId, ...values });
  };
}

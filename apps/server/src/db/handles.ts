import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Engine } from './engine.ts';
import { together } from './together.ts';

/**
 * The part of a node-postgres client that Drizzle uses. A plain string may hold several statements.
 * Queries run in the order of the calls, which need not wait for each other.
 */
export interface Connection {
  query(statement: string | (pg.QueryConfig & { rowMode?: 'array' }), values?: unknown[]): Promise<unknown>;
}

/** Lends a connection that nothing else uses until `work` ends. */
export type Lend = <T>(work: (connection: Connection) => Promise<T>) => Promise<T>;

/** Marks a statement whose best plan depends on its values, such as what is in a list. */
export const PLAN_EACH_TIME = '/* plan each time */';

/** Each takes memory in the database for as long as its connection lives. */
const MOST_NAMED_STATEMENTS = 200;

/** Naming a statement lets the database keep its plan, and planning is most of what a small query costs. */
function statementNamer(): (text: string) => string | undefined {
  const names = new Map<string, string>();
  return (text) => {
    const isWorthIt = /^\s*(select|with)/.test(text) && !text.includes(PLAN_EACH_TIME);
    if (isWorthIt && !names.has(text) && names.size < MOST_NAMED_STATEMENTS)
      names.set(text, `s${names.size}`);
    return names.get(text);
  };
}

/** Drizzle on either engine's connections. */
export function handlesOn(lend: Lend): Pick<Engine, 'transaction'> & { db: NodePgDatabase } {
  const nameOf = statementNamer();
  function handleOn(connection: Connection): NodePgDatabase {
    const query = (statement: pg.QueryConfig, values: unknown[]) =>
      connection.query({ ...statement, name: statement.name || nameOf(statement.text) }, values);
    return drizzle({ client: { query } as unknown as pg.Client, casing: 'snake_case' });
  }

  const handles = new WeakMap<Connection, NodePgDatabase>();
  function handleOf(connection: Connection): NodePgDatabase {
    const handle = handles.get(connection) ?? handleOn(connection);
    handles.set(connection, handle);
    return handle;
  }

  const db = handleOn({ query: (...query) => lend((connection) => connection.query(...query)) });
  db.transaction = (work, config) => lend((connection) => handleOf(connection).transaction(work, config));
  return {
    db,
    transaction: (opening, work) =>
      lend(async (connection) => {
        try {
          const send = (statements: string) => connection.query(statements);
          // Sent with it, an opening that does not parse would stop the BEGIN too, and `work` would run as the owner.
          const opened = together([send('begin'), send(opening)]);
          const [, result] = await together([opened, work({ tx: handleOf(connection), opened, send })]);
          await send('commit');
          return result;
        } catch (error) {
          await connection.query('rollback');
          throw error;
        }
      }),
  };
}

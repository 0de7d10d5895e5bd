import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from '../log.ts';
import { migrationsFolder } from '../paths.ts';
import type { Engine } from './engine.ts';

export async function postgresEngine(connectionString: string, log: Logger): Promise<Engine> {
  const pool = new pg.Pool({ connectionString, max: 20, connectionTimeoutMillis: 10_000 });
  // Without these listeners a database restart would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));

  /** Ending the connection releases its advisory locks, as does a crash. */
  async function onOwnConnection<T>(work: (client: pg.PoolClient) => Promise<T>): Promise<T> {
    const client = await pool.connect();
    return work(client).finally(() => client.release(true));
  }

  await onOwnConnection(async (client) => {
    await client.query(`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrate(drizzle(client), { migrationsFolder });
  });

  return {
    db: drizzle(pool, { casing: 'snake_case' }),
    snapshot: { isolationLevel: 'repeatable read' },
    jobConnection: { executeSql: (text, values) => pool.query(text, values) },
    tryExclusive: (key, work) =>
      onOwnConnection(async (client) => {
        const { rows } = await client.query<{ held: boolean }>(
          'select pg_try_advisory_lock(hashtextextended($1, 0)) as held',
          [key],
        );
        if (!rows[0]?.held) return false;
        await work();
        await client.query('select pg_advisory_unlock_all()');
        return true;
      }),
    maintain: async () => {},
    close: () => pool.end(),
  };
}

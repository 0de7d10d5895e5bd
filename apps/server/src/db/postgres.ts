import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from '../log.ts';
import { migrationsFolder } from '../paths.ts';
import type { Engine } from './engine.ts';
import { handlesOn } from './handles.ts';
import { inTurn, localLocks } from './locks.ts';
import { refusal } from './refusal.ts';

export const POOL_SIZE = 20;

/** Frees the locks of a machine that vanished in a minute, where the system's default takes two hours. */
const SESSION_OPTIONS = '-c tcp_keepalives_idle=30 -c tcp_keepalives_interval=10 -c tcp_keepalives_count=3';

function openPool(config: pg.PoolConfig, log: Logger): pg.Pool {
  const pool = new pg.Pool({
    ...config,
    options: SESSION_OPTIONS,
    keepAlive: true,
    application_name: 'personal-finance-ai',
  });
  // Without these listeners a database restart would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  return pool;
}

/**
 * One session, outside the pool, holds all of a process's locks: work under a lock can always get a connection,
 * and a crash frees them. A session may take its own lock again, so they are also held locally.
 */
function advisoryLocks(session: pg.Pool): Engine['tryExclusive'] {
  const tryLocally = localLocks();
  async function ask(lockFunction: string, key: string) {
    const statement = `select ${lockFunction}(hashtextextended($1, 0)) as done`;
    return (await session.query<{ done: boolean }>(statement, [key])).rows[0]?.done === true;
  }
  return async (key, work) => {
    let isOurs = false;
    await tryLocally(key, async () => {
      isOurs = await ask('pg_try_advisory_lock', key);
      if (isOurs) await work().finally(() => ask('pg_advisory_unlock', key));
    });
    return isOurs;
  };
}

export async function postgresEngine(connectionString: string, log: Logger): Promise<Engine> {
  const pool = openPool(
    { connectionString, max: POOL_SIZE, connectionTimeoutMillis: 10_000, pipeline: true },
    log,
  );
  const lockSession = openPool({ connectionString, max: 1, idleTimeoutMillis: 0 }, log);
  const { db, transaction } = handlesOn(async (work) => {
    const client = await pool.connect();
    return work(client).finally(() => client.release());
  });
  const tryExclusive = advisoryLocks(lockSession);

  await pool.query('select 1').catch(refusal('Cannot use the database at DATABASE_URL'));
  await inTurn({ tryExclusive }, 'migrations', () => migrate(db, { migrationsFolder })).catch(
    refusal('Cannot create or update the tables at DATABASE_URL'),
  );

  return {
    db,
    transaction,
    jobConnection: { executeSql: (text, values) => pool.query(text, values) },
    tryExclusive,
    maintain: async () => {},
    async close() {
      await pool.end();
      await lockSession.end();
    },
  };
}

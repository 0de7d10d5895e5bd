import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { embeddedEngine } from '../db/embedded.ts';
import type { Engine } from '../db/engine.ts';
import { postgresEngine } from '../db/postgres.ts';
import type { Logger } from '../log.ts';

async function runOn(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the PostgreSQL server at `serverUrl`. */
export async function scratchDatabase(serverUrl: string): Promise<{ url: string; drop(): Promise<void> }> {
  const name = `pfa_${randomUUID().replaceAll('-', '')}`;
  await runOn(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  async function drop() {
    // Not "with (force)", which an owner who is no superuser is refused while autovacuum is at work.
    const ours = `pg_stat_activity where datname = '${name}' and usename = current_user`;
    await runOn(serverUrl, `select pg_terminate_backend(pid) from ${ours}`);
    await runOn(serverUrl, `drop database ${name}`);
  }
  return { url, drop };
}

/** An empty database: on PostgreSQL when TEST_DATABASE_URL names a server, else embedded and in memory. */
export async function openTestEngine(log: Logger): Promise<Engine> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return embeddedEngine(await PGlite.create());
  const { url, drop } = await scratchDatabase(serverUrl);
  const engine = await postgresEngine(url, log);
  return { ...engine, close: () => engine.close().then(drop) };
}

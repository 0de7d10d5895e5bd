import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { getTableName, is, sql, type SQL } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { migrationsFolder } from '../paths.ts';
import { StartupError } from '../startupError.ts';
import { version } from '../version.ts';
import type { Db } from './engine.ts';
import * as schema from './schema/index.ts';

// A backup is gzipped lines: this header, then a table's name and a JSON array of its rows, many times over.
const header = z.object({ version: z.string(), migration: z.string() });

const BATCH_ROWS = 1000;

/** Every table of the schema, each after those that it refers to. */
function tablesByName(): Map<string, PgTable> {
  const ordered = new Map<string, PgTable>();
  function add(table: PgTable) {
    const parents = getTableConfig(table).foreignKeys.map((key) => key.reference().foreignTable);
    parents.filter((parent) => parent !== table).forEach(add);
    ordered.set(getTableName(table), table);
  }
  for (const exported of Object.values(schema)) if (is(exported, PgTable)) add(exported);
  return ordered;
}

async function texts(db: Db, query: SQL): Promise<string[]> {
  const { rows } = (await db.execute(query)) as { rows: { text: string }[] };
  return rows.map(({ text }) => text);
}

async function lastMigration(db: Db): Promise<string> {
  const query = sql`select hash as text from drizzle.__drizzle_migrations order by id desc limit 1`;
  return (await texts(db, query)).join();
}

async function* backupLines(tx: Db, count: (rows: number) => void): AsyncGenerator<string> {
  yield `${JSON.stringify({ version, migration: await lastMigration(tx) })}\n`;
  await tx.execute(sql`set local time zone 'UTC'`);
  const nextBatch = () => texts(tx, sql.raw(`fetch ${BATCH_ROWS} from backup`));
  for (const [name, table] of tablesByName()) {
    await tx.execute(sql`declare backup cursor for select to_json(t.*)::text as text from ${table} t`);
    for (let rows = await nextBatch(); rows.length > 0; rows = await nextBatch()) {
      count(rows.length);
      yield `${name} [${rows.join()}]\n`;
    }
    await tx.execute(sql`close backup`);
  }
}

/** Writes one moment of the database, whole or not at all, and returns the number of rows. */
export async function writeBackup(db: Db, file: string): Promise<number> {
  const unfinished = `${file}.part`;
  let total = 0;
  try {
    await db.transaction(
      (tx) =>
        pipeline(
          backupLines(tx, (rows) => (total += rows)),
          createGzip(),
          createWriteStream(unfinished, { mode: 0o600, flush: true }),
        ),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    await rename(unfinished, file);
    return total;
  } finally {
    await rm(unfinished, { force: true });
  }
}

/** Node's own line reader also breaks at Unicode separators, which a row's text may hold. */
async function* linesOf(file: string): AsyncGenerator<string> {
  const text = createGunzip().setEncoding('utf8');
  // A failure of either stream is thrown by the loop.
  pipeline(createReadStream(file), text).catch(() => {});
  let unfinished = '';
  for await (const chunk of text as AsyncIterable<string>) {
    const lines = chunk.split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
}

/** A "json" column can hold an escaped NUL or half of a surrogate pair, but no JSON function can read them back. */
const readable = (json: string) =>
  json.replace(/\\(?:\\|(u0000|ud[89a-f]..))/g, (escape, unreadable) => (unreadable ? '\uFFFD' : escape));

/** The statements that make the tables as a backup has them, and those that bring them up to date. */
function migrationsAround(headerLine: string): { before: string[]; after: string[] } {
  const made = header.parse(JSON.parse(headerLine));
  const migrations = readMigrationFiles({ migrationsFolder });
  const count = migrations.findIndex(({ hash }) => hash === made.migration) + 1;
  if (count === 0) {
    throw new StartupError(
      `This backup has the tables of version ${made.version}, which this one does not know. Restore it with that version or a later one.`,
    );
  }
  const statements = migrations.map((migration) => migration.sql);
  return { before: statements.slice(0, count).flat(), after: statements.slice(count).flat() };
}

async function runAll(tx: Db, statements: string[]): Promise<void> {
  for (const statement of statements) await tx.execute(sql.raw(statement));
}

/**
 * Fills a database that has no user yet, in one transaction, and returns the number of rows.
 * An earlier version's rows go through the same migrations as its database would.
 */
export function restoreBackup(db: Db, file: string): Promise<number> {
  const tables = sql.join([...tablesByName().values()], sql`, `);
  return db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${schema.users}`);
    if ((await tx.$count(schema.users)) > 0)
      throw new StartupError('This database already has users. Restore into a new one.');

    const lines = linesOf(file);
    const { before, after } = migrationsAround((await lines.next()).value ?? '');
    await tx.execute(sql`drop table ${tables}`);
    await runAll(tx, before);
    let total = 0;
    for await (const line of lines) {
      const space = line.indexOf(' ');
      const table = sql.identifier(line.slice(0, space));
      const rows = sql`json_populate_recordset(null::${table}, ${readable(line.slice(space))}::text::json)`;
      total += (await texts(tx, sql`insert into ${table} select * from ${rows} returning '' as text`)).length;
    }
    await runAll(tx, after);
    await tx.execute(sql`analyze ${tables}`);
    return total;
  });
}

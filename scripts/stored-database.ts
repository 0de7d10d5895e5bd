// Writes the small database that every later migration is tried against. Run it once for each release.
import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import type { Db } from '../apps/server/src/db/engine.ts';
import { migrationsFolder } from '../apps/server/src/paths.ts';
import { fullMember } from '../apps/server/src/testing/fullMember.ts';
import { rowsOf, tableNames } from '../apps/server/src/testing/tables.ts';
import { startWorld } from '../apps/server/src/testing/world.ts';
import { version } from '../apps/server/src/version.ts';

const FILE = new URL(`../apps/server/src/db/stored/${version}.sql`, import.meta.url);

function lastMigration(): string | undefined {
  const journal = readFileSync(join(migrationsFolder, 'meta/_journal.json'), 'utf8');
  return (JSON.parse(journal) as { entries: { tag: string }[] }).entries.at(-1)?.tag;
}

async function insertsInto(db: Db, table: string): Promise<string> {
  const columns = await rowsOf<{ name: string }>(
    db,
    sql`select quote_ident(column_name) as name from information_schema.columns
        where table_schema = 'public' and table_name = ${table} order by ordinal_position`,
  );
  const names = columns.map(({ name }) => name);
  const values = sql.raw(names.map((name) => `quote_nullable(${name})`).join());
  const rows = await rowsOf<{ row: string }>(
    db,
    sql`select concat_ws(', ', ${values}) as row from ${sql.identifier(table)}`,
  );
  const lines = rows.map(({ row }) => `  (${row})`).join(',\n');
  return lines && `insert into ${table} (${names.join(', ')}) values\n${lines};\n`;
}

const encryptionKey = randomBytes(32);
const world = await startWorld({ settings: { encryptionKey } });
try {
  const { user, password, token, cpf } = await fullMember(world);
  const db = world.services.unscoped;
  const header = {
    migration: lastMigration(),
    key: encryptionKey.toString('base64'),
    member: { email: user.email, password, token, cpf },
  };
  let dump = `-- ${JSON.stringify(header)}\n-- Written by \`npm run fixture\`. The person and the secrets are invented.\n`;
  for (const table of await tableNames(db)) dump += await insertsInto(db, table);
  writeFileSync(FILE, dump);
  console.log(`Wrote ${Math.round(Buffer.byteLength(dump) / 1000)} kB at migration ${header.migration}.`);
} finally {
  await world.close();
}

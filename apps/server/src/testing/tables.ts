import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/engine.ts';

export const rowsOf = async <Row>(db: Db, query: SQL): Promise<Row[]> =>
  ((await db.execute(query)) as { rows: Row[] }).rows;

/** From the live catalogue, so that a table made by hand in a migration is found too. */
export async function tableNames(db: Db, schema = 'public'): Promise<string[]> {
  const query = sql`select tablename as name from pg_tables where schemaname = ${schema} order by 1`;
  return (await rowsOf<{ name: string }>(db, query)).map(({ name }) => name);
}

/** Every row that `db` can see, as JSON text, by table. */
export async function contentsOf(db: Db, schema = 'public'): Promise<Record<string, string[]>> {
  const contents: Record<string, string[]> = {};
  for (const name of await tableNames(db, schema)) {
    const table = sql`${sql.identifier(schema)}.${sql.identifier(name)}`;
    const rows = await rowsOf<{ row: string }>(db, sql`select to_json(t.*)::text as row from ${table} t`);
    contents[name] = rows.map(({ row }) => row).sort();
  }
  return contents;
}

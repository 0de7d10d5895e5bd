import pg from 'pg';
import { scratchDatabase } from '../../apps/server/src/testing/engine.ts';

/** An empty PostgreSQL database, with a way to look inside it. */
export async function newDatabase() {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) throw new Error('TEST_DATABASE_URL is not set');
  const { url, drop } = await scratchDatabase(serverUrl);
  const client = new pg.Client(url);
  await client.connect();
  return {
    url,
    query: async (text: string, values?: unknown[]) => (await client.query(text, values)).rows as unknown[],
    drop: () => client.end().then(drop),
  };
}

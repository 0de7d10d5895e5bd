import { execFileSync } from 'node:child_process';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { postgresProgram } from '../support/cluster.ts';
import { newDatabase } from '../support/database.ts';
import { servePurchases, untilHomeShows } from '../support/members.ts';
import { outcomeOf } from '../support/processes.ts';
import { openSite } from '../support/site.ts';

const AWKWARD_TEXT = `Zé "d'Água" \\ \u2028 💸`;

let site, member, before;
const databases = [];

const command = (args, env) => outcomeOf(site.run(args, env));
const succeeded = { code: 0, output: expect.stringMatching(/^(Wrote|Restored) \d+ rows/) };
const pathOf = (file) => join(site.folder, file);

async function onPostgres() {
  databases.push(await newDatabase());
  return { DATABASE_URL: databases.at(-1).url };
}

const seenOn = (server) =>
  Promise.all(
    ['/account', '/consents', '/chat', '/cards', '/projection', '/category-rules', '/transactions'].map(
      (path) => server.as(member).get(path),
    ),
  );

/** Each table's rows, in an order that does not depend on the engine. */
function rowsIn(file) {
  const [, ...lines] = gunzipSync(readFileSync(pathOf(file)))
    .toString()
    .trim()
    .split('\n');
  return lines
    .flatMap((line) => {
      const [, table, rows] = /^(\w+) (.*)$/s.exec(line);
      return JSON.parse(rows).map((row) => `${table} ${JSON.stringify(row)}`);
    })
    .sort();
}

beforeAll(async () => {
  site = await openSite({ demo: true });
  const server = await site.serve();
  member = await server.signUp();
  await member.link('aurora');
  servePurchases(site.bank, member, 1500);
  await member.link('sol');
  await member.patch('/account', { displayName: AWKWARD_TEXT.replace('\u2028', '') });
  await member.post('/category-rules', { matchText: 'PADARIA', categoryId: 'lazer' });
  await member.put('/budgets/2026-06', { lines: [{ categoryId: 'lazer', limitCents: 5000 }] });
  await member.post('/chat', { text: `quanto gastei este mês? ${AWKWARD_TEXT}` });
  before = await seenOn(server);

  expect(await command(['backup', 'embedded.gz'])).toEqual({
    code: 1,
    output: expect.stringMatching(/is in use/),
  });
  await server.end('SIGTERM');
  expect(await command(['backup', 'embedded.gz'])).toEqual(succeeded);
});
afterAll(() => site.close().finally(() => Promise.all(databases.map(({ drop }) => drop()))));

test('a backup is for its owner alone, and none is made of a folder with no database', async () => {
  expect(statSync(pathOf('embedded.gz')).mode & 0o777).toBe(0o600);
  const mistyped = await command(['backup', 'empty.gz', '--data-dir', 'mistyped']);
  expect(mistyped).toEqual({
    code: 1,
    output: expect.stringMatching(/^There is no database in mistyped.*\n$/),
  });
});

test('a damaged, foreign or newer file restores nothing', async () => {
  const whole = readFileSync(pathOf('embedded.gz'));
  writeFileSync(pathOf('short.gz'), whole.subarray(0, -100));
  writeFileSync(pathOf('newer.gz'), gzipSync('{"version":"9.0.1","migration":"other"}\n'));
  const env = await onPostgres();
  for (const [file, message] of [
    ['short.gz', /^Nothing was restored.*\n$/],
    ['ca.pem', /^Nothing was restored.*\n$/],
    ['missing.gz', /^Nothing was restored.*ENOENT.*\n$/],
    ['newer.gz', /version 9\.0\.1.*\n$/],
  ]) {
    expect(await command(['restore', file], env)).toEqual({
      code: 1,
      output: expect.stringMatching(message),
    });
  }
  expect(await databases.at(-1).query('select from users')).toEqual([]);
});

test('every row moves from the embedded database to PostgreSQL and back, and through pg_dump', async () => {
  const env = await onPostgres();
  expect(await command(['restore', 'embedded.gz'], env)).toEqual(succeeded);
  expect((await command(['restore', 'embedded.gz'], env)).output).toMatch(/already has users/);
  expect(await command(['backup', 'postgres.gz'], env)).toEqual(succeeded);
  expect(rowsIn('postgres.gz')).toEqual(rowsIn('embedded.gz'));
  const tables = await databases.at(-1).query(`select tablename from pg_tables where schemaname = 'public'`);
  for (const { tablename } of tables) {
    const backedUp = rowsIn('embedded.gz').filter((row) => row.startsWith(`${tablename} `));
    expect(await databases.at(-1).query(`select from ${tablename}`), tablename).toHaveLength(backedUp.length);
  }

  const moved = await site.serve([], env);
  expect(await seenOn(moved)).toEqual(before);
  expect(await command(['backup', 'live.gz'], env)).toEqual(succeeded);
  expect(await command(['restore', 'live.gz', '--data-dir', 'back'])).toEqual(succeeded);
  const back = await site.serve(['--data-dir', 'back']);
  expect(await seenOn(back)).toEqual(before);

  const copy = await onPostgres();
  execFileSync(postgresProgram('pg_dump'), ['-Fc', '-f', pathOf('dump'), env.DATABASE_URL]);
  execFileSync(postgresProgram('pg_restore'), ['-d', copy.DATABASE_URL, pathOf('dump')]);
  expect(await seenOn(await site.serve([], copy))).toEqual(before);

  // The sealed tokens still open: the bank is read again with no new consent.
  const client = moved.as(member);
  await client.delete(`/consents/${before[1].consents.find((it) => it.institutionId === 'aurora').id}`);
  servePurchases(site.bank, member, 1501);
  await client.post('/sync');
  await untilHomeShows(client, 1501);
});

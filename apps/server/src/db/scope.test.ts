import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createLogger } from '../log.ts';
import { openTestEngine } from '../testing/engine.ts';
import { prepared, preparedByShape } from './prepared.ts';
import { userScopes } from './scope.ts';
import { together } from './together.ts';

const user = randomUUID();
let engine, scopes;

const note = ({ tx }, n) => tx.execute(sql`insert into notes values (${n})`);
const notes = async () =>
  (await engine.db.execute(sql`select n from notes order by n`)).rows.map(({ n }) => n);
const failure = (code) => ({ cause: { code } });

beforeAll(async () => {
  engine = await openTestEngine(createLogger('silent'));
  scopes = userScopes(engine, () => new Date());
  await engine.db.execute(sql`create table notes (n int)`);
});
afterAll(() => engine.close());

test('a turn writes only after its reading, which cannot make itself writable', async () => {
  const thenNote = (read) => scopes.readThenWrite(user, read, (scope) => note(scope, 1));
  await expect(thenNote((scope) => note(scope, 2))).rejects.toMatchObject(failure('25006'));
  await expect(thenNote(({ tx }) => tx.execute(sql`set transaction read write`))).rejects.toMatchObject(
    failure('25001'),
  );
  expect(await notes()).toEqual([]);
  await thenNote(async () => {});
  expect(await notes()).toEqual([1]);
});

test("every part of a turn runs under the user's role", async () => {
  const identity = async ({ tx }) =>
    (await tx.execute(sql`select current_user::text as role, current_setting('app.user_id') as id`)).rows[0];
  const seen = await scopes.readThenWrite(user, identity, async (scope, read) => [
    read,
    await identity(scope),
  ]);
  expect([...seen, await scopes.read(user, identity)]).toEqual(Array(3).fill({ role: 'app_user', id: user }));
});

test('nothing runs after an opening that failed, even one that did not parse', async () => {
  const before = await notes();
  await expect(engine.transaction('not a statement', (scope) => note(scope, 4))).rejects.toMatchObject({
    code: '42601',
  });
  await expect(scopes.read('\0', (scope) => note(scope, 5))).rejects.toThrow();
  expect(await notes()).toEqual(before);
});

test('a prepared query works after it was first sent, twice, to a transaction that had failed', async () => {
  const one = prepared((tx) => tx.select({ n: sql`1` }).from(sql`generate_series(1, 1)`));
  const twice = (scope) => together([one(scope), one(scope)]);
  await expect(engine.transaction('select 1 / 0', twice)).rejects.toMatchObject({ code: '22012' });
  expect(await scopes.read(user, twice)).toEqual([[{ n: 1 }], [{ n: 1 }]]);
});

test('queries that were started together all end inside their transaction', async () => {
  const before = await notes();
  const work = (scope) =>
    together([Promise.reject(new Error('first')), sleep(20).then(() => note(scope, 3))]);
  await expect(scopes.write(user, work)).rejects.toThrow('first');
  await sleep(40);
  expect(await notes()).toEqual(before);
});

test('a prepared query works after its first run failed', async () => {
  const divide = prepared((tx) =>
    tx.select({ n: sql`10 / ${sql.placeholder('by')}::int` }).from(sql`generate_series(1, 1)`),
  );
  const run = (by) => scopes.read(user, (scope) => divide(scope, { by }));
  await expect(run(0)).rejects.toMatchObject(failure('22012'));
  expect(await run(5)).toEqual([{ n: 2 }]);
});

test('a query by shape takes new values, and serves more shapes than it keeps', async () => {
  const add = preparedByShape((tx, base, { extra }) =>
    tx.select({ n: sql`${base}::int + ${extra ?? 0}::int` }).from(sql`generate_series(1, 1)`),
  );
  await scopes.read(user, async (scope) => {
    for (let base = 0; base < 120; base += 1)
      for (const extra of [undefined, 0, 7, 9])
        expect(await add(scope, base, { extra })).toEqual([{ n: base + (extra ?? 0) }]);
  });
});

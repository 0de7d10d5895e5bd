import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { POOL_SIZE, postgresEngine } from '../../apps/server/src/db/postgres.ts';
import { userScopes } from '../../apps/server/src/db/scope.ts';
import { createLogger } from '../../apps/server/src/log.ts';
import { newDatabase } from '../support/database.ts';

let database, one, other;
beforeAll(async () => {
  database = await newDatabase();
  [one, other] = await Promise.all([1, 2].map(() => postgresEngine(database.url, createLogger('silent'))));
});
afterAll(() => Promise.all([one.close(), other.close()]).then(database.drop));

const nothing = async () => {};

test('a lock keeps out its own process and any other, and is free after a failure', async () => {
  const failing = one.tryExclusive('key', async () => {
    expect(await one.tryExclusive('key', nothing)).toBe(false);
    expect(await other.tryExclusive('key', nothing)).toBe(false);
    expect(await other.tryExclusive('another key', nothing)).toBe(true);
    throw new Error('failed');
  });
  await expect(failing).rejects.toThrow(/^failed$/);
  expect(await other.tryExclusive('key', nothing)).toBe(true);
});

test('more holders of locks than the pool has connections can all reach the database', async () => {
  const keys = Array.from({ length: 3 * POOL_SIZE }, (_, at) => `holder ${at}`);
  let holders = 0;
  let allHold;
  const barrier = new Promise((resolve) => (allHold = resolve));
  const ran = keys.map((key) =>
    one.tryExclusive(key, async () => {
      holders += 1;
      if (holders === keys.length) allHold();
      await barrier;
      await one.tryExclusive(`inside ${key}`, () => one.db.transaction((tx) => tx.execute(sql`select 1`)));
    }),
  );
  expect(await Promise.all(ran)).not.toContain(false);
});

test("a user's waiting turns leave the pool to others, and go on after one fails", async () => {
  const { read, write, readThenWrite } = userScopes(one, () => new Date());
  const busy = randomUUID();
  let fail;
  const failure = new Promise((_, reject) => (fail = reject));
  const first = write(busy, () => failure);
  const order = [];
  const waiting = Array.from({ length: 2 * POOL_SIZE }, (_, at) =>
    readThenWrite(busy, nothing, async () => order.push(at)),
  );
  await write(randomUUID(), nothing);
  await read(busy, nothing);

  fail(new Error('failed'));
  await expect(first).rejects.toThrow('failed');
  await Promise.all(waiting);
  expect(order).toEqual([...waiting.keys()]);
});

test('a transaction that cannot begin gives its connection back', async () => {
  for (let attempt = 0; attempt <= POOL_SIZE; attempt += 1)
    await expect(one.db.transaction(nothing, { isolationLevel: 'none' })).rejects.toThrow(/begin/);
  await one.db.execute(sql`select 1`);
});

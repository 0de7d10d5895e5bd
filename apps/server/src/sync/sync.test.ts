import { saoPauloDay } from '@pfa/core/calendar';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { bankWithStatement } from '../testing/statement.ts';
import { startWorld } from '../testing/world.ts';
import { after, HOUR_MS, MINUTE_MS } from '../time.ts';
import { syncIfDue } from './syncConsent.ts';

let world;
beforeAll(async () => {
  world = await startWorld({ demo: true });
});
afterAll(() => world.close());

const advance = (ms) => world.setNow(after(world.services.now(), ms));
const serve = (member, balance, rows) =>
  world.bank.serve(member.cpf, bankWithStatement('sol', balance, rows));
const BREAD = ['2026-06-10', 'PADARIA', -1000];
const FUEL = ['2026-06-18', 'POSTO', -20000];

async function linkedMember() {
  world.setNow('2026-06-18T15:00:00-03:00');
  const member = await world.signUp();
  serve(member, 50000, [BREAD]);
  return { member, consent: await member.link('sol') };
}

test('a pull syncs at most once in fifteen minutes, and a sooner one is no error', async () => {
  const { member } = await linkedMember();
  serve(member, 30000, [BREAD, FUEL]);
  expect((await member.post('/sync')).status).toBe('started');
  await world.settle(member);
  expect(await member.get('/home')).toMatchObject({ balanceCents: 30000, spentCents: 21000, syncing: false });

  const syncedAt = world.services.now().toISOString();
  advance(15 * MINUTE_MS - 1);
  expect(await member.post('/sync')).toEqual({ status: 'recent', syncedAt });
  advance(1);
  expect((await member.post('/sync')).status).toBe('started');
  await world.settle(member);
});

test('a sync that fails after the balance was read stores nothing, and the next one mends it', async () => {
  const { member } = await linkedMember();
  serve(member, 30000, [BREAD, FUEL]);
  const recover = world.bank.misbehave('sol', { kind: 'status', status: 503, path: /transactions/ });
  await world.sync(member);
  expect(await member.get('/home')).toMatchObject({ balanceCents: 50000, spentCents: 1000 });
  expect(await member.consents()).toMatchObject([{ status: 'active', lastSyncError: expect.any(String) }]);

  recover();
  advance(24 * HOUR_MS);
  await world.settle(member);
  expect(await member.get('/home')).toMatchObject({ balanceCents: 30000, spentCents: 21000, notices: [] });
});

test("a fault of ours is said and tried twice, and then waits instead of using up the bank's caps", async () => {
  const { member, consent } = await linkedMember();
  const alterMarks = (change) => world.services.unscoped.execute(sql.raw(`alter table sync_marks ${change}`));
  await alterMarks('add constraint broken check (false) not valid');
  onTestFinished(() => alterMarks('drop constraint broken'));
  serve(member, 30000, [BREAD, FUEL]);
  advance(24 * HOUR_MS);

  const sweep = () => syncIfDue(world.services, consent.id, 'daily');
  await expect(sweep()).rejects.toThrow();
  await expect(sweep()).rejects.toThrow();
  const calls = world.bank.callCounts('sol', member.cpf);
  await sweep();
  expect(world.bank.callCounts('sol', member.cpf)).toEqual(calls);
  expect(await member.get('/home')).toMatchObject({
    balanceCents: 50000,
    syncing: false,
    notices: [{ text: expect.stringContaining('do nosso lado') }],
  });
});

test('a row that cannot be read is said, and no stored row is lost for it', async () => {
  const { member } = await linkedMember();
  serve(member, 30000, [BREAD, FUEL]);
  await world.sync(member);
  const recover = world.bank.misbehave('sol', { kind: 'unreadable-row', path: /transactions/ });
  await world.sync(member);
  recover();
  const home = await member.get('/home');
  expect(home.spentCents).toBe(21000);
  expect(home.notices[0].text).toContain('Não foi possível ler 1 lançamento');
});

test("after the bank's 423, that endpoint rests until next month and the others go on", async () => {
  const { member } = await linkedMember();
  const recover = world.bank.misbehave('sol', { kind: 'status', status: 423, path: /transactions-current/ });
  await world.sync(member);
  recover();
  serve(member, 30000, [BREAD, FUEL]);
  await world.sync(member);
  const home = await member.get('/home');
  expect(home).toMatchObject({ balanceCents: 30000, spentCents: 1000 });
  expect(home.notices[0].text).toContain('Podem faltar lançamentos');

  world.setNow('2026-07-01T09:00:00-03:00');
  await world.settle(member);
  expect((await member.get('/home')).notices).toEqual([]);
  expect(await member.transactions()).toHaveLength(2);
});

test('a closed account leaves the balance and keeps its history', async () => {
  const { member } = await linkedMember();
  const reopen = world.bank.misbehave('sol', {
    kind: 'resource-status',
    resourceId: 'checking',
    status: 'UNAVAILABLE',
  });
  await world.sync(member);
  reopen();
  expect((await member.get('/home')).balanceCents).toBeNull();
  expect(await member.transactions()).toHaveLength(1);
});

test(
  'a 31-day month of pulling every fifteen minutes meets no 423 and misses no daily sync',
  { timeout: 900_000 },
  async () => {
    world.setNow('2026-07-01T00:00:00-03:00');
    const member = await world.signUp();
    const consent = await member.link('ipe');
    const dailySyncs = new Set();

    while (saoPauloDay(world.services.now()) < '2026-08-01') {
      const startedAt = world.services.now().toISOString();
      if (world.services.now().getUTCHours() >= 5 && world.services.now().getUTCHours() <= 9) {
        await syncIfDue(world.services, consent.id, 'daily');
        const [{ lastSyncAt }] = await member.consents();
        if (lastSyncAt === startedAt && (await member.get('/home')).notices.length === 0) {
          dailySyncs.add(saoPauloDay(world.services.now()));
        }
      }
      if ((await member.post('/sync')).status === 'started') await world.settle(member);
      advance(15 * MINUTE_MS);
    }

    expect(dailySyncs.size).toBe(31);
    expect(world.bank.cappedCalls).toEqual([]);
  },
);

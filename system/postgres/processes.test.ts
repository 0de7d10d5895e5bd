import { readMigrationFiles } from 'drizzle-orm/migrator';
import PgBoss from 'pg-boss';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { saoPauloDay } from '@pfa/core/calendar';
import { LIMITS } from '@pfa/core/inputs';
import { migrationsFolder } from '../../apps/server/src/paths.ts';
import { allowance } from '../../apps/server/src/sync/callCaps.ts';
import { eventually } from '../../apps/server/src/testing/client.ts';
import { newDatabase } from '../support/database.ts';
import { callTo, servePurchases, untilHomeShows } from '../support/members.ts';
import { openSite } from '../support/site.ts';

const MEMBERS = 12;

let site, database, apis, workers, founder;
const members = [];
const startTwo = (role) =>
  Promise.all([1, 2].map(() => site.serve(['--role', role], { DATABASE_URL: database.url })));

beforeAll(async () => {
  [site, database] = await Promise.all([openSite(), newDatabase()]);
  [apis, workers] = await Promise.all([startTwo('api'), startTwo('worker')]);
});
afterAll(() => site.close().finally(database.drop));

/** Makes the same call many times at once, half of them to each API process, and counts the statuses. */
async function statusesOf(count, call) {
  const replies = await Promise.all(Array.from({ length: count }, (_, at) => call(apis[at % 2])));
  return replies.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});
}

const balanceCallsOf = ({ cpf }) =>
  Object.entries(site.bank.callCounts('sol', cpf)).find(([path]) => path.endsWith('/balances'))[1];

/** Owes the member a sync and queues it this many times over, for whichever workers come. */
async function queueSyncs({ user }, copies) {
  const [{ id: consentId }] = await database.query(
    `update consents set sync_due_at = now() - interval '1 second' where user_id = $1 returning id`,
    [user.id],
  );
  const boss = new PgBoss({
    db: { executeSql: async (...query) => ({ rows: await database.query(...query) }) },
  });
  for (let copy = 0; copy < copies; copy += 1)
    await boss.send('sync-now', { consentId, kind: 'daily' }, { singletonKey: `copy ${copy}` });
}

const openJobs = (names) =>
  database.query(`select from pgboss.job where name ~ $1 and state < 'completed'`, [names]);
const untilNoSyncIsQueued = () =>
  eventually('the queues to empty', async () => (await openJobs('sync-(now|daily)')).length === 0);

test('four processes that start together on an empty database migrate it once and offer one invite', async () => {
  const applied = await database.query('select hash from drizzle.__drizzle_migrations order by id');
  expect(applied).toEqual(readMigrationFiles({ migrationsFolder }).map(({ hash }) => ({ hash })));
  const codes = await Promise.all(apis.map((api) => api.printed(/Convite: \w+/)));
  expect(codes[0]).toBe(codes[1]);
  founder = await apis[0].signUp();
});

test('a worker answers health checks and nothing else', async () => {
  const statusOf = async (path) => (await workers[0].anonymous.call('GET', path)).status;
  expect(await Promise.all(['/health', '/ready', '/home', '/meta'].map(statusOf))).toEqual([
    204, 204, 404, 404,
  ]);
});

test('first links through both API processes register at the bank once', async () => {
  for (let at = 0; at < MEMBERS; at += 1) members.push(await apis[at % 2].signUp(founder));
  for (const member of members) servePurchases(site.bank, member, 2);
  const consents = await Promise.all(members.map((member) => member.link('sol')));
  expect(consents).toMatchObject(members.map(() => ({ status: 'active', lastSyncError: null })));
  await eventually('the mails', async () => site.mailbox.mails.length === MEMBERS + 1);
});

test('a rate limit counts across processes', async () => {
  const check = (api) => api.anonymous.call('POST', '/invites/check', { code: 'ZZZZZZZZ' });
  expect(await statusesOf(50, check)).toEqual({ 404: 30, 429: 20 });
});

test('the invite cap holds across processes', async () => {
  expect(await statusesOf(20, (api) => api.as(founder).call('POST', '/invites'))).toEqual({
    200: LIMITS.activeInvites,
    409: 20 - LIMITS.activeInvites,
  });
});

test('pulls through both API processes make one sync', async () => {
  const [member] = members;
  servePurchases(site.bank, member, 3);
  await statusesOf(10, (api) => api.as(member).call('POST', '/sync'));
  await untilHomeShows(member, 3);
  await untilNoSyncIsQueued();
  expect(balanceCallsOf(member)).toBe(2);
});

test('a consent is never synced twice at once', async () => {
  const member = members[1];
  servePurchases(site.bank, member, 3);
  const sync = site.bank.pause('sol', callTo(member, 'transactions-current'));
  // Each worker is suspended in turn, so that the second surely meets the sync that the first is making.
  const resumeSecond = workers[1].suspend();
  await queueSyncs(member, 1);
  await sync.reached;
  const resumeFirst = workers[0].suspend();
  resumeSecond();
  await queueSyncs(member, 8);
  await eventually('the copies to be taken', async () => (await openJobs('sync-now')).length <= 1);
  expect(balanceCallsOf(member)).toBe(2);
  resumeFirst();
  sync.release();
  await untilHomeShows(member, 3);
});

test("the workers share one count of a bank's calls, and stop at its allowance", async () => {
  const member = members[2];
  const isBalance = `user_id = '${member.user.id}' and endpoint = 'balance'`;
  const ceiling = allowance('balance', 'daily', saoPauloDay(new Date()));
  await database.query(`update bank_call_counts set calls = ${ceiling - 2} where ${isBalance}`);
  for (let sync = 0; sync < 4; sync += 1) {
    await queueSyncs(member, 8);
    await untilNoSyncIsQueued();
  }
  expect(await database.query(`select calls from bank_call_counts where ${isBalance}`)).toEqual([
    { calls: ceiling },
  ]);
  expect(balanceCallsOf(member)).toBe(3);
});

test('daily syncs are spread over the small hours', async () => {
  const due = (await database.query('select sync_due_at as at from consents')).map(({ at }) => at);
  expect(due.filter((at) => at.getUTCHours() < 5 || at.getUTCHours() >= 9)).toEqual([]);
  expect(new Set(due.map((at) => Math.floor(at / 60_000))).size).toBeGreaterThan(MEMBERS / 2);
});

test('after three days without a worker, each consent is synced once', async () => {
  expect(await Promise.all(workers.map((worker) => worker.end('SIGTERM')))).toEqual([0, 0]);
  const behind = members.slice(3);
  for (const member of behind) servePurchases(site.bank, member, 4);
  await database.query(`update consents set sync_due_at = sync_due_at - interval '3 days'`);

  const restarted = await startTwo('worker');
  for (const member of behind) await untilHomeShows(member, 4);
  await untilNoSyncIsQueued();
  expect(behind.map(balanceCallsOf)).toEqual(behind.map(() => 2));
  for (const process of [...apis, ...workers, ...restarted])
    expect(process.output()).not.toMatch(/"level":[56]0/);
});

import { expect, onTestFinished, test } from 'vitest';
import { POOL_SIZE } from '../../apps/server/src/db/postgres.ts';
import { eventually } from '../../apps/server/src/testing/client.ts';
import { startCluster } from '../support/cluster.ts';
import { callTo, purchasesOnHome, servePurchases } from '../support/members.ts';
import { openSite } from '../support/site.ts';

const CRASHES_UNDER_LOAD = 3;

test('the API and a worker outlive crashes of the database, and the sync that was under way lands', async () => {
  const [cluster, site] = await Promise.all([startCluster(), openSite()]);
  onTestFinished(() => site.close().finally(cluster.remove));
  const env = { DATABASE_URL: cluster.url };
  const processes = await Promise.all(['api', 'worker'].map((role) => site.serve(['--role', role], env)));
  const [api, worker] = processes;
  const statuses = (path) =>
    Promise.all(processes.map(async ({ anonymous }) => (await anonymous.call('GET', path)).status));
  const untilReady = () =>
    eventually('readiness', async () => (await statuses('/ready')).every((status) => status === 204));

  const member = await api.signUp();
  servePurchases(site.bank, member, 2);
  await member.link('sol');
  servePurchases(site.bank, member, 7);
  const sync = site.bank.pause('sol', callTo(member, 'balances'));
  await member.post('/sync');
  await sync.reached;

  await cluster.crash();
  sync.release();
  await worker.printed(/"msg":"job failed"/);
  expect(await statuses('/health')).toEqual([204, 204]);
  expect(await statuses('/ready')).toEqual([503, 503]);
  expect(await member.call('GET', '/home')).toMatchObject({ status: 500, body: { error: {} } });
  await cluster.start();
  await untilReady();
  expect([2, 7]).toContain(await purchasesOnHome(member));

  const { month } = await member.get('/home');
  for (let crash = 1; crash <= CRASHES_UNDER_LOAD; crash += 1) {
    const lines = [{ categoryId: 'lazer', limitCents: crash }];
    await member.put(`/budgets/${month}`, { lines });
    const readers = Array.from({ length: POOL_SIZE }, async () => {
      while ((await member.call('GET', '/home')).status === 200);
    });
    await member.get('/home');
    await cluster.crash();
    await Promise.all(readers);
    await cluster.start();
    await untilReady();
    expect((await member.get(`/budgets/${month}`)).total.limitCents).toBe(crash);
  }

  // Nobody asks again: the sweep of the next minute finds it.
  await expect.poll(() => purchasesOnHome(member), { timeout: 240_000, interval: 500 }).toBe(7);
  expect(await member.transactions()).toHaveLength(7);
  // A connection that was never given back would keep the pool from closing.
  expect(await Promise.all(processes.map((process) => process.end('SIGTERM')))).toEqual([0, 0]);
});

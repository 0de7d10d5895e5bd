import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { eventually } from '../../apps/server/src/testing/client.ts';
import { newDatabase } from '../support/database.ts';
import { authorise, callTo, purchasesOnHome, servePurchases, untilHomeShows } from '../support/members.ts';
import { openSite } from '../support/site.ts';

// Each round one user joins and has a first sync, the one before pulls, and the one before that leaves, by revoking or
// by deleting the account. The founder edits all along. A chosen call to the bank sets off the kill.

const KILLS_PER_ENGINE = 25;
const FIRST_ROWS = 120;
const LATER_ROWS = 200;
const MAX_REPEATS = 50_000;
const CATEGORIES = ['lazer', 'saude', 'transporte', 'moradia', 'compras'];

/** Undefined when the kill took the reply. Any other failure is the server's. */
const unlessKilled = (request) =>
  request.catch((error) => {
    if (!(error instanceof TypeError && error.cause)) throw error;
  });

/** Numbers its writes, so that after a kill each value must be the last acknowledged or the one after it. */
async function startEditor(founder) {
  const { month } = await founder.get('/home');
  const [row] = await founder.transactions();
  const categoryOf = (edit) => CATEGORIES[edit % CATEGORIES.length];
  const writes = [
    {
      send: (member, edit) =>
        member.put(`/budgets/${month}`, {
          lines: CATEGORIES.map((categoryId) => ({ categoryId, limitCents: edit })),
        }),
      read: async (member) => (await member.get(`/budgets/${month}`)).total.limitCents,
      valueOf: (edit) => edit * CATEGORIES.length,
    },
    {
      send: (member, edit) => member.patch(`/transactions/${row.id}`, { categoryId: categoryOf(edit) }),
      read: async (member) => (await member.get(`/transactions/${row.id}`)).categoryId,
      valueOf: categoryOf,
    },
  ].map((write) => ({ ...write, acknowledged: 1 }));
  for (const write of writes) await write.send(founder, 1);

  async function repeat(write, member) {
    while (write.acknowledged < MAX_REPEATS) {
      await write.send(member, write.acknowledged + 1);
      write.acknowledged += 1;
    }
  }
  return {
    run: (member) => Promise.all(writes.map((write) => unlessKilled(repeat(write, member)))),
    async check(member) {
      for (const { read, valueOf, acknowledged } of writes)
        expect([valueOf(acknowledged), valueOf(acknowledged + 1)]).toContain(await read(member));
    },
    count: () => writes.reduce((sum, { acknowledged }) => sum + acknowledged, 0),
  };
}

function watchBank(bank) {
  const created = new Map();
  const revoked = new Set();
  bank.observe(({ method, url, status, requestBody, responseBody }) => {
    if (method === 'POST' && url.pathname.endsWith('/consents'))
      created.set(requestBody.data.loggedUser.document.identification, responseBody.data.consentId);
    if (method === 'DELETE' && status === 204)
      revoked.add(decodeURIComponent(url.pathname.split('/').at(-1)));
  });
  return {
    consentPath: ({ cpf }) => new RegExp(`${created.get(cpf).split(':').at(-1)}$`),
    untilRevoked: ({ cpf }) => eventually('the revocation', async () => revoked.has(created.get(cpf))),
    nextReply: (path) =>
      new Promise((resolve) => {
        const stop = bank.observe(({ url }) => path.test(url.pathname) && resolve(stop()));
      }),
  };
}

async function checkRows(member, count) {
  await untilHomeShows(member, count);
  const rows = await member.transactions();
  expect(new Set(rows.map(({ description }) => description)).size).toBe(count);
  expect(rows).toHaveLength(count);
  return rows;
}

const WAYS_TO_LEAVE = [
  {
    leave: async (member) => member.delete(`/consents/${(await member.consents())[0].id}`),
    async hasLeft(member) {
      const [{ status }] = await member.consents();
      expect(await purchasesOnHome(member)).toBe(status === 'revoked' ? null : LATER_ROWS);
      expect(await member.transactions()).toHaveLength(status === 'revoked' ? 0 : LATER_ROWS);
      return status === 'revoked';
    },
  },
  {
    leave: (member) => member.delete('/account').then(() => true),
    async hasLeft(member) {
      if ((await member.call('GET', '/account')).status === 401) return true;
      await checkRows(member, LATER_ROWS);
      return false;
    },
  },
];

async function survivesKills(env, onTestFinished) {
  const site = await openSite();
  onTestFinished(() => site.close());
  const { bank } = site;
  const watch = watchBank(bank);
  let server = await site.serve([], env);

  async function linked(inviter, rows) {
    const member = await server.signUp(inviter);
    servePurchases(bank, member, rows);
    await member.link('sol');
    return member;
  }
  const founder = await linked(undefined, 20);
  const editor = await startEditor(founder);
  let leaver = await linked(founder, LATER_ROWS);
  let puller = await linked(founder, FIRST_ROWS);
  const tally = { syncsCut: 0, leavingsCut: 0, revocationsOwed: 0, slowestResumeMs: 0 };

  for (const [round, chance] of fc.sample(fc.noBias(fc.nat(99)), KILLS_PER_ENGINE).entries()) {
    const { leave, hasLeft } = WAYS_TO_LEAVE[round % WAYS_TO_LEAVE.length];
    const editing = editor.run(server.as(founder));
    const joiner = await server.signUp(founder);
    servePurchases(bank, joiner, FIRST_ROWS);
    const [edited] = (await server.as(puller).get('/transactions')).transactions;
    await server.as(puller).patch(`/transactions/${edited.id}`, { categoryId: 'lazer' });
    servePurchases(bank, puller, LATER_ROWS);
    const firstSync = bank.pause('sol', callTo(joiner, 'balances'));
    await authorise(bank, joiner);

    const isRefused = round % 3 === 0;
    const refusal = {
      kind: 'status',
      status: 503,
      path: watch.consentPath(leaver),
      times: Number(isRefused),
    };
    const stopRefusing = bank.misbehave('sol', refusal);
    const [trigger, spreadMs] = [
      [watch.consentPath(leaver), 20],
      [callTo(joiner, 'transactions-current'), 300],
      [callTo(puller, 'transactions-current'), 300],
      [callTo(puller, 'balances'), 50],
      [watch.consentPath(leaver), 100],
    ][round % 5];
    const killed = watch
      .nextReply(trigger)
      .then(() => sleep((spreadMs * chance) / 100))
      .then(() => server.end('SIGKILL'));
    async function keepReading(member, allowed) {
      for (let read = 0; read < MAX_REPEATS; read += 1)
        expect(allowed).toContain(await purchasesOnHome(member));
    }
    firstSync.release();
    const [pullReply, leaveReply] = await Promise.all([
      unlessKilled(server.as(puller).post('/sync')),
      unlessKilled(leave(server.as(leaver))),
      unlessKilled(keepReading(server.as(joiner), [null, FIRST_ROWS])),
      unlessKilled(keepReading(server.as(puller), [FIRST_ROWS, LATER_ROWS])),
      editing,
      killed,
    ]);
    stopRefusing();

    // Held, so that what the kill left is seen before a new sync mends it.
    let release;
    const released = new Promise((resolve) => (release = resolve));
    const stopHolding = bank.misbehave('sol', { kind: 'wait', path: /balances$/, until: () => released });
    server = await site.serve([], env);
    const left = await Promise.all([joiner, puller].map((member) => purchasesOnHome(server.as(member))));
    expect([null, FIRST_ROWS]).toContain(left[0]);
    expect([FIRST_ROWS, LATER_ROWS]).toContain(left[1]);
    expect(await server.as(puller).transactions()).toHaveLength(left[1]);
    const upAt = performance.now();
    stopHolding();
    release();

    if (!pullReply) await server.as(puller).post('/sync');
    await checkRows(server.as(joiner), FIRST_ROWS);
    const rows = await checkRows(server.as(puller), LATER_ROWS);
    tally.slowestResumeMs = Math.max(tally.slowestResumeMs, Math.round(performance.now() - upAt));
    expect(rows.find(({ id }) => id === edited.id).categoryId).toBe('lazer');
    await editor.check(server.as(founder));

    if (!leaveReply && !(await hasLeft(server.as(leaver)))) await leave(server.as(leaver));
    expect(await hasLeft(server.as(leaver))).toBe(true);
    await watch.untilRevoked(leaver);

    tally.syncsCut += Number(left[0] === null) + Number(left[1] === FIRST_ROWS);
    tally.leavingsCut += Number(!leaveReply);
    tally.revocationsOwed += Number(isRefused);
    expect(server.output()).not.toMatch(/"level":[56]0/);
    [leaver, puller] = [puller, joiner];
  }
  console.log({ engine: env.DATABASE_URL ? 'PostgreSQL' : 'embedded', edits: editor.count(), ...tally });
}

test.concurrent(`${KILLS_PER_ENGINE} kills on the embedded database`, ({ onTestFinished }) =>
  survivesKills({}, onTestFinished),
);

test.concurrent(`${KILLS_PER_ENGINE} kills on PostgreSQL`, async ({ onTestFinished }) => {
  const database = await newDatabase();
  onTestFinished(database.drop);
  await survivesKills({ DATABASE_URL: database.url }, onTestFinished);
});

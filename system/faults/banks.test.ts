import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createLogger } from '../../apps/server/src/log.ts';
import { eventually } from '../../apps/server/src/testing/client.ts';
import { bankWithStatement } from '../../apps/server/src/testing/statement.ts';
import { startWorld } from '../../apps/server/src/testing/world.ts';

const errors = [];
let world;
beforeAll(async () => {
  world = await startWorld({ log: createLogger('error', { write: (line) => errors.push(line) }) });
});
afterAll(() => world.close());

const BREAD = ['2026-06-10', 'PADARIA', -1000];
const FUEL = ['2026-06-18', 'POSTO', -20000];
const ROWS = /transactions-current$/;
const status = (status, path) => ({ kind: 'status', status, path });

/** A user of these banks, each of which has news since the first sync. */
async function memberWithNews(...institutions) {
  const member = await world.signUp();
  for (const id of institutions) {
    world.bank.serve(member.cpf, bankWithStatement(id, 50000, [BREAD]));
    await member.link(id);
    world.bank.serve(member.cpf, bankWithStatement(id, 30000, [BREAD, FUEL]));
  }
  return member;
}

const balancesOn = (home) =>
  Object.fromEntries(home.accounts.map((it) => [it.institutionId, it.balanceCents]));

describe("a bank's fault keeps its last figures, is named on Home, and leaves the user's other bank alone", () => {
  test.concurrent.each([
    ['silent', { kind: 'slow', ms: 600_000, path: ROWS }, 'demorou demais'],
    ['cut-off', { kind: 'cut-off', path: ROWS }, 'indisponível'],
    ['looping', { kind: 'paging-loop', path: ROWS }, 'lista que não termina'],
    ['malformed', { kind: 'malformed', path: ROWS }, 'não conseguimos ler'],
    ['malformed-token', { kind: 'malformed', path: /token$/ }, 'instituição'],
    ['huge', { kind: 'huge', bytes: 20 * 2 ** 20, path: ROWS }, 'grande demais'],
    ['401', status(401, ROWS), 'não aceitou'],
    ['401-token', status(401, /token$/), 'instituição'],
    ['403-account', status(403, ROWS), 'não está compartilhando'],
    ['403', status(403), 'não liberou'],
    ['423', status(423), 'limite mensal'],
    ['429', status(429, ROWS), 'consultas demais'],
    ['500', status(500, ROWS), 'indisponível'],
    ['502-token', status(502, /token$/), 'indisponível'],
    ['503', status(503), 'indisponível'],
  ])('%s', async (name, behaviour, cause) => {
    const id = `bank-${name}`;
    const member = await memberWithNews(id, 'sound');
    const recover = world.bank.misbehave(id, behaviour);
    await world.sync(member);
    const home = await member.get('/home');
    expect(balancesOn(home)).toEqual({ [id]: 50000, sound: 30000 });
    expect(home).toMatchObject({ spentCents: 22000, syncing: false });
    expect(home.notices).toMatchObject([{ institutionId: id, text: expect.stringContaining(cause) }]);

    recover();
    await world.sync(member);
    expect(await member.get('/home')).toMatchObject({ balanceCents: 60000, spentCents: 42000, notices: [] });
    expect(await member.transactions()).toHaveLength(4);
  });
});

test("while a bank hangs on one user's pull, another user links and pulls", async () => {
  const waiting = await memberWithNews('hanging');
  const call = world.bank.pause('hanging', ROWS);
  await waiting.post('/sync');
  await call.reached;

  const other = await memberWithNews('hanging');
  await other.post('/sync');
  await eventually('the pull', async () => (await other.get('/home')).balanceCents === 30000);
  expect(await waiting.get('/home')).toMatchObject({ balanceCents: 50000, syncing: true });
  call.release();
  await world.settle(waiting);
});

test.each([
  ['before a call', /resources$/],
  ['before it lands', ROWS],
])('an account deleted during its sync, %s, stays deleted', async (_, path) => {
  const member = await memberWithNews('left');
  const call = world.bank.pause('left', path);
  const sync = world.sync(member);
  await call.reached;
  await member.delete('/account');
  call.release();
  await sync;
  const { rows } = await world.services.unscoped.execute(
    `select from transactions where user_id = '${member.user.id}'`,
  );
  expect(rows).toEqual([]);
});

test('none of this was logged as a fault of ours', () => expect(errors).toEqual([]));

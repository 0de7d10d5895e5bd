import { errorBody } from '@pfa/core/contracts/common';
import { LIMITS } from '@pfa/core/inputs';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { categoryRules, consents } from '../db/schema/index.ts';
import { authenticatorAt } from '../testing/authenticator.ts';
import { fullMember } from '../testing/fullMember.ts';
import { contentsOf } from '../testing/tables.ts';
import { startWorld } from '../testing/world.ts';
import { inputsTo } from './generated.ts';
import { addressOf, routesIn } from './routeTable.ts';

const RUNS = Number(process.env.GENERATED_RUNS ?? 25);
const ENDS_THE_SESSION = ['POST /auth/signout', 'POST /auth/signout-all', 'DELETE /account'];
const PROGRAMMERS_WORDS = /invalid|expected|received|esperava|undefined|null|string|object|array|[<>|{}]/i;

let world, routes, ana;
const storedFor = ({ user }) => world.services.read(user.id, ({ tx }) => contentsOf(tx));

beforeAll(async () => {
  world = await startWorld();
  routes = routesIn(await world.anonymous.get('/openapi.json'));
  ana = await fullMember(world);
});
afterAll(() => world.close());

function expectRefusal({ status, body }, what) {
  expect(status, what).toBeGreaterThanOrEqual(400);
  expect(status, what).toBeLessThan(500);
  expect(errorBody.safeParse(body).data, what).toEqual(body);
  expect(body.error.message, what).toMatch(/^\p{Lu}.* /u);
  expect(body.error.message, what).not.toMatch(PROGRAMMERS_WORDS);
}

async function sendRaw(method, path, body, type = 'application/json') {
  const headers = { authorization: `Bearer ${ana.token}`, 'content-type': type };
  const response = await fetch(`${world.url}/api${path}`, { method, headers, body });
  return { status: response.status, body: await response.json() };
}

describe('each stated limit refuses clearly and loses nothing', () => {
  async function expectKept(code, request) {
    const before = await storedFor(ana);
    const reply = await request();
    expectRefusal(reply);
    expect(reply.body.error.code).toBe(code);
    expect(await storedFor(ana)).toEqual(before);
  }
  const over = (limit) => 'a'.repeat(limit + 1);

  test.each([
    ['a body', 'too_large', 'POST', '/chat', { text: over(LIMITS.bodyBytes) }],
    ['an address', 'too_large', 'GET', `/transactions?q=${over(20_000)}`],
    ['a question', 'invalid_input', 'POST', '/chat', { text: over(LIMITS.questionLength) }],
    ['a search', 'invalid_input', 'GET', `/transactions?q=${over(LIMITS.searchLength)}`],
    ['a name', 'invalid_input', 'PATCH', '/account', { displayName: over(LIMITS.displayNameLength) }],
  ])('%s that is too long', (_, code, ...request) => expectKept(code, () => ana.call(...request)));

  test('rules, also when an edit would add one', async () => {
    const { unscoped, now } = world.services;
    const rule = { userId: ana.user.id, categoryId: 'lazer', createdAt: now() };
    const rows = Array.from({ length: LIMITS.rules - 1 }, (_, n) => ({ ...rule, matchText: `LOJA N${n}` }));
    await unscoped.insert(categoryRules).values(rows);
    const [{ id }] = await ana.transactions({ q: 'cantina' });
    const edit = { categoryId: 'saude', applyToSimilar: true, matchText: 'CANTINA' };
    await expectKept('rule_limit', () => ana.call('POST', '/category-rules', edit));
    await expectKept('rule_limit', () => ana.call('PATCH', `/transactions/${id}`, edit));
    await ana.delete(`/category-rules/${(await ana.get('/category-rules')).rules[9].id}`);
    await ana.patch(`/transactions/${id}`, edit);
  });

  test('consents', async () => {
    const member = await world.signUp();
    const link = { institutionId: 'sol', institutionName: 'Sol', scopes: ['accounts'] };
    const row = { ...link, userId: member.user.id, status: 'expired', createdAt: world.services.now() };
    await world.services.unscoped.insert(consents).values(Array(LIMITS.consents).fill(row));
    const reply = await member.call('POST', '/consents', { ...link, cpf: member.cpf });
    expectRefusal(reply);
    expect(reply.body.error.code).toBe('consent_limit');
    expect(await member.get('/consents')).toMatchObject({
      consents: { length: LIMITS.consents },
      cpfOnFile: false,
    });
  });

  test('passkeys, also with challenges taken beforehand', async () => {
    const challenges = [];
    for (let n = 0; n < LIMITS.passkeys; n++) challenges.push(await ana.post('/auth/passkeys/options'));
    const [last, ...answers] = challenges.map((one) =>
      authenticatorAt(world.url, one.challengeId).create(one),
    );
    for (const answer of answers) await ana.post('/auth/passkeys', answer);
    await expectKept('passkey_limit', () => ana.call('POST', '/auth/passkeys', last));
  });

  // The real limit would take minutes to serve, so it is lowered: under one list's rows, and under their sum alone.
  test.each([3, 9])('rows per sync, at %i', async (rowsPerSync) => {
    const { transactions } = await storedFor(ana);
    const real = LIMITS.rowsPerSync;
    LIMITS.rowsPerSync = rowsPerSync;
    world.setNow(`2026-07-0${rowsPerSync}T12:00:00-03:00`);
    await world.sync(ana).finally(() => (LIMITS.rowsPerSync = real));
    world.setNow('2026-06-18T15:00:00-03:00');
    expect((await ana.consents()).at(-1)).toMatchObject({
      status: 'active',
      lastSyncError: expect.stringContaining('mais lançamentos do que conseguimos'),
    });
    expect((await storedFor(ana)).transactions).toEqual(transactions);
  });
});

test('a body that is not the JSON asked for is refused, by every route that takes one', async () => {
  const bodies = [
    '',
    '{',
    'null',
    '[]',
    '"a"',
    '{"__proto__":{"a":1}}',
    '['.repeat(20_000) + ']'.repeat(20_000),
  ];
  for (const route of routes.filter(({ body }) => body)) {
    const address = addressOf(route, { params: { id: ana.user.id, month: '2026-06' } });
    for (const body of [...bodies, Buffer.from([0xff, 0xfe])]) {
      expectRefusal(await sendRaw(route.method, address, body), `${route.name} ${body.slice(0, 20)}`);
    }
    expectRefusal(await sendRaw(route.method, address, 'a=1', 'text/plain'), route.name);
  }
});

test.each([
  '/transactions/%zz',
  `/transactions/${'a'.repeat(200)}`,
  '/transactions?q=a&q=b',
  '/transactions?q=%00',
  '/transactions?selection={"measure":"net","include":{"merchants":["\\u0000"]}}',
  '/nothing',
])('the address %.30s is refused', async (path) => expectRefusal(await sendRaw('GET', path)));

test('generated input to every route is served or refused, never a server error', async () => {
  const stored = Object.values(await storedFor(ana)).flatMap((rows) =>
    rows.slice(0, 3).map((row) => JSON.parse(row)),
  );
  const days = ['2026-06-01', '2026-06-18', '1900-01-01', '9999-12-31'];
  const samples = {
    id: stored.flatMap(({ id }) => id ?? []),
    key: stored.flatMap(({ key }) => key ?? []),
    month: ['2026-06', '2026-02', '1900-01', '2999-12'],
    from: days,
    to: days,
    before: days.map((day) => `${day}T12:00:00Z`),
    cursor: days.map((day) => `${day}_${ana.user.id}`),
    email: [ana.user.email, 'eva@example.test'],
    code: [await world.invite()],
    institutionId: ['sol'],
    cpf: [ana.cpf],
    requestId: ['again'],
  };
  // Those that remove things go last, so that the others have data to work on.
  const removes = ({ method, path }) => Number(method === 'DELETE' || path.startsWith('/consents'));
  for (const route of routes.toSorted((a, b) => removes(a) - removes(b))) {
    if (ENDS_THE_SESSION.includes(route.name)) continue;
    const fields = Object.keys({ ...route.params, ...route.query, ...route.body?.properties }).length;
    const isRich = ['GET /transactions', 'POST /chat'].includes(route.name);
    let served = 0;
    const property = fc.asyncProperty(inputsTo(route, samples), async (input) => {
      const reply = await ana.call(route.method, addressOf(route, input), input.body);
      if (reply.status >= 400) expectRefusal(reply, route.name);
      else served++;
    });
    await fc.assert(property, { numRuns: fields === 0 ? 1 : RUNS * (isRich ? 6 : 1) });
    if (isRich) expect(served, route.name).toBeGreaterThan(RUNS / 2);
  }
});

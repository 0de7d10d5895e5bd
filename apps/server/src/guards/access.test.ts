import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { clientOf } from '../testing/client.ts';
import { fullMember } from '../testing/fullMember.ts';
import { bankWithStatement } from '../testing/statement.ts';
import { contentsOf, rowsOf } from '../testing/tables.ts';
import { startWorld } from '../testing/world.ts';
import { after, DAY_MS } from '../time.ts';
import { addressOf, routesIn } from './routeTable.ts';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const SERVER_TABLES = ['bank_registrations', 'passkey_challenges', 'rate_limits'];

let world, routes, ana, bia;
const visibleTo = ({ user }) => world.services.read(user.id, ({ tx }) => contentsOf(tx));

beforeAll(async () => {
  world = await startWorld();
  routes = routesIn(await world.anonymous.get('/openapi.json'));
  ana = await fullMember(world);
  bia = await world.signUp();
  world.bank.serve(bia.cpf, bankWithStatement('mar', 100, [['2026-06-17', 'FEIRA', -900]]));
  await bia.link('mar');
});
afterAll(() => world.close());

describe('without a session', () => {
  const signIn = async ({ user, password }) =>
    (await world.anonymous.post('/auth/signin', { email: user.email, password })).token;

  async function endedBy(method, path) {
    const member = await world.signUp();
    await member.call(method, path);
    return member.token;
  }

  async function unusedForTwoMonths() {
    const today = world.services.now();
    world.setNow(after(today, -61 * DAY_MS));
    return signIn(bia).finally(() => world.setNow(today));
  }

  test('only these routes answer', () => {
    expect(routes.flatMap(({ name, isPublic }) => (isPublic ? name : [])).sort()).toEqual([
      'GET /health',
      'GET /meta',
      'GET /ready',
      'POST /auth/passkeys/signin',
      'POST /auth/passkeys/signin/options',
      'POST /auth/reset',
      'POST /auth/reset/request',
      'POST /auth/signin',
      'POST /auth/signup',
      'POST /invites/check',
    ]);
  });

  test.each([
    ['no token', () => undefined],
    ['the stored form of a token', async () => JSON.parse((await visibleTo(ana)).sessions[0]).token_hash],
    ['a signed-out token', () => endedBy('POST', '/auth/signout')],
    ["a deleted user's token", () => endedBy('DELETE', '/account')],
    ['an expired token', unusedForTwoMonths],
  ])('every other route refuses %s', async (_, getToken) => {
    const client = clientOf(world.url, await getToken());
    for (const route of routes.filter(({ isPublic }) => !isPublic)) {
      const { status, body } = await client.call(route.method, addressOf(route));
      expect([status, body.error?.code], route.name).toEqual([401, 'unauthorised']);
    }
  });

  test('no reply tells whether an e-mail has an account, but to the holder of an invite', async () => {
    const fields = {
      code: 'ABCDEFGH',
      password: 'não é esta',
      newPassword: 'nem esta aqui',
      displayName: 'Eva',
    };
    const code = world.mails.find(({ to }) => to === bia.user.email).text.match(/: (\w{8})\n/)[1];
    await bia.post('/auth/email/confirm', { code });
    const takingEmail = routes.filter(({ body }) => body?.properties?.email);
    expect(takingEmail.length).toBeGreaterThanOrEqual(4);

    for (const { name, method, path } of takingEmail) {
      const replyFor = async (email) => {
        const { status, body, headers } = await world.anonymous.call(method, path, { ...fields, email });
        return { status, body, headers: [...headers].filter(([header]) => header !== 'date') };
      };
      const unknown = await replyFor('ninguem@example.test');
      expect(unknown.body.error?.code, name).not.toBe('invalid_input');
      expect(await replyFor(ana.user.email), name).toEqual(unknown);
      expect(await replyFor(bia.user.email), name).toEqual(unknown);
    }
  });

  test.each(['/api/health', '/api/home', '/no-such-page'])('%s has the security headers', async (path) => {
    const { headers } = await fetch(world.url + path);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy':
        "default-src 'self';style-src 'self' 'unsafe-inline';img-src 'self' data:;object-src 'none';base-uri 'none';form-action 'none';frame-ancestors 'none'",
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'cross-origin-resource-policy': 'same-origin',
      ...(path.startsWith('/api') && { 'cache-control': 'no-store' }),
    });
    expect(headers.has('access-control-allow-origin')).toBe(false);
  });
});

describe("another user's ids", () => {
  const BODY = { categoryId: 'saude', fragment: 'state=x', kind: 'stop' };
  const selections = (id) => [{ accountIds: [id] }, { billId: id }, { rowIds: [id] }];

  /** The id in each place where the route takes one. */
  const inputsWith = (route, id) => [
    ...Object.keys(route.params).flatMap((name) => (name === 'month' ? [] : { params: { [name]: id } })),
    ...Object.entries(route.query).flatMap(([name, { format }]) => {
      if (name === 'selection')
        return selections(id).map((fields) => ({ query: { selection: { measure: 'amount', ...fields } } }));
      return format === 'uuid' ? { query: { [name]: id } } : [];
    }),
  ];

  test('get the reply of an unknown id, in a path, a query or a selection, and change nothing', async () => {
    const before = await visibleTo(ana);
    const samples = Object.values(before).flatMap((rows) => rows.slice(0, 3).map((row) => JSON.parse(row)));
    const ids = new Set(samples.flatMap(({ id, key }) => id ?? key ?? []));
    const taking = routes.filter((route) => inputsWith(route, '').length > 0);
    expect(taking.length).toBeGreaterThanOrEqual(12);

    for (const route of taking) {
      const repliesTo = (id) =>
        Promise.all(
          inputsWith(route, id).map(async (input) => {
            const { status, body } = await bia.call(
              route.method,
              addressOf(route, input),
              route.body && BODY,
            );
            return { status, body };
          }),
        );
      const unknown = await repliesTo(randomUUID());
      for (const { status } of unknown) expect([200, 404], route.name).toContain(status);
      for (const id of ids) {
        if (id.match(UUID) || route.params.key) expect(await repliesTo(id), route.name).toEqual(unknown);
      }
    }
    expect(await visibleTo(ana)).toEqual(before);
  });

  test("no body takes the id of a user's row, and one that is added is ignored", async () => {
    const withIds = routes.filter(({ body }) => /"uuid"/.test(JSON.stringify(body ?? {})));
    for (const { body } of withIds) expect(body.required).toEqual(['challengeId', 'credential']);

    const before = await visibleTo(ana);
    const hers = { id: ana.user.id, userId: ana.user.id };
    await bia.patch('/account', { ...hers, displayName: 'Bia' });
    await bia.post('/category-rules', { ...hers, matchText: 'CANTINA', categoryId: 'saude' });
    await bia.put('/budgets/2026-06', { ...hers, lines: [{ ...hers, categoryId: 'lazer', limitCents: 1 }] });
    const answer = await bia.post('/chat', { ...hers, text: 'qual o meu saldo?', requestId: 'first' });
    expect(answer.figures[0].cents).toBe(100);
    expect(await visibleTo(ana)).toEqual(before);
  });

  test('appear in no reply to a read', async () => {
    const hers = JSON.stringify(await visibleTo(ana)).match(UUID);
    for (const route of routes.filter(({ method, params }) => method === 'GET' && !params.id)) {
      const reply = JSON.stringify(await bia.get(addressOf(route, { params: { month: '2026-06' } })));
      expect(
        hers.filter((id) => reply.includes(id)),
        route.name,
      ).toEqual([]);
    }
  });
});

describe('row-level security', () => {
  const asBia = (query) => world.services.write(bia.user.id, ({ tx }) => rowsOf(tx, query));
  const refusalOf = (query) =>
    asBia(query).then(
      () => 'allowed',
      ({ cause }) => cause.code,
    );
  const DENIED = '42501';

  test('is on for everything that a user can read, under a role that cannot bypass it', async () => {
    const unguarded = sql`
      select relname from pg_class c join pg_namespace n on n.oid = relnamespace
      where relkind in ('r', 'p', 'v', 'm', 'f') and nspname not in ('pg_catalog', 'information_schema')
        and has_table_privilege(c.oid, 'select, insert, update, delete, truncate')
        and (not row_security_active(c.oid) or has_table_privilege(c.oid, 'truncate'))`;
    expect(await asBia(unguarded)).toEqual([]);
  });

  test("shows a user their rows in every table but the server's own, and a stranger none", async () => {
    const emptyFor = async (member) =>
      Object.entries(await visibleTo(member)).flatMap(([table, rows]) => (rows.length === 0 ? table : []));
    expect(await emptyFor(ana)).toEqual(SERVER_TABLES);
    expect(Object.values(await visibleTo({ user: { id: randomUUID() } })).flat()).toEqual([]);
  });

  test("lets nobody read, add, change or delete another's row, in any table", async () => {
    const everything = await contentsOf(world.services.unscoped);
    const hers = await visibleTo(ana);
    for (const [name, rows] of Object.entries(hers)) {
      const table = sql.identifier(name);
      const [row] = SERVER_TABLES.includes(name) ? everything[name] : rows;
      if (!row) continue;
      const isIt = sql`to_json(${table}.*)::text = ${row}`;
      const column = sql.identifier(Object.keys(JSON.parse(row))[0]);
      const copy = sql`select * from json_populate_record(null::${table}, ${row}::text::json)`;
      expect(
        await rowsOf(world.services.unscoped, sql`select from ${table} where ${isIt}`),
        name,
      ).toHaveLength(1);
      expect(await asBia(sql`select from ${table} where ${isIt}`), name).toEqual([]);
      expect(
        await asBia(sql`update ${table} set ${column} = ${column} where ${isIt} returning 1`),
        name,
      ).toEqual([]);
      expect(await refusalOf(sql`insert into ${table} ${copy}`), name).toBe(DENIED);
    }
    expect(await refusalOf(sql`update transactions set user_id = ${ana.user.id}`)).toBe(DENIED);
    // With no condition, only the policy for deleting stands in the way.
    for (const name of Object.keys(hers)) await asBia(sql`delete from ${sql.identifier(name)}`);
    expect(await visibleTo(ana)).toEqual(hers);
  });

  test('and deleting the account leaves only the revocations that are still owed', async () => {
    const hers = new Set(Object.values(await visibleTo(ana)).flat());
    await ana.delete('/account');
    const left = Object.entries(await contentsOf(world.services.unscoped));
    const holding = left.filter(([, rows]) => rows.some((row) => hers.has(row) || row.includes(ana.user.id)));
    expect(holding.map(([table]) => table)).toEqual(['queued_revocations']);
  });
});

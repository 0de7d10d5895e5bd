import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { startStandInBank, WRITING_ENDPOINTS } from '@pfa/stand-in-bank';
import { eq, sql } from 'drizzle-orm';
import { decodeJwt } from 'jose';
import { Agent, request } from 'undici';
import { describe, expect, test } from 'vitest';
import { buildApp } from '../app.ts';
import { readLogSweepJob } from '../consents/jobs.ts';
import { accounts, bankReads } from '../db/schema/index.ts';
import { createReceiver } from '../open-finance/index.ts';
import { CLIENT_SCOPES, PERMISSION_LABELS } from '../open-finance/permissions.ts';
import { StartupError } from '../startupError.ts';
import { START, startScene } from '../testing/scene.ts';
import { bankWithStatement } from '../testing/statement.ts';
import reviewed from './reviewed.json';

const { world, customer, rowsOf, record } = await startScene(
  bankWithStatement('sol', 70_000, [['2026-06-17', 'PADARIA', -1250]]),
);

const unreviewed = (found, list) => found.filter((item) => !list.includes(item));

/** Taken from the router itself, so a route that is hidden from the OpenAPI document is found too. */
async function routesOf(change = (_app) => {}) {
  const routes = [];
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => void routes.push(`${method} ${url}`));
  subscribe('fastify.initialization', watch);
  const app = await buildApp(world.services).finally(() => unsubscribe('fastify.initialization', watch));
  change(app);
  await app.ready();
  await app.close();
  return routes.filter((route) => !route.startsWith('HEAD')).sort();
}

function askedIn(exchanges) {
  const bodiesAt = (ending) =>
    exchanges
      .filter(({ method, url }) => method === 'POST' && ending.test(url.pathname))
      .map((it) => it.requestBody);
  const requestObjects = bodiesAt(/./).flatMap((body) => (body?.request ? [decodeJwt(body.request)] : []));
  return {
    permissions: bodiesAt(/\/consents$/).flatMap(({ data }) => data.permissions),
    scopes: [...bodiesAt(/^\/banks/), ...requestObjects]
      .flatMap((body) => body?.scope?.split(' ') ?? [])
      .map((scope) => scope.replace(/^consent:.*/, 'consent:{id}')),
  };
}

describe('the reviewed list', () => {
  test('holds every route, as does the OpenAPI document', async () => {
    expect(await routesOf()).toEqual([...reviewed.routes].sort());
    const { paths } = await world.anonymous.get('/openapi.json');
    const documented = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
    );
    expect(unreviewed(reviewed.routes, documented)).toEqual(['GET /api/openapi.json']);
  });

  test('holds every permission and scope that the code knows or that a full link sends', async () => {
    expect(Object.keys(PERMISSION_LABELS)).toEqual(reviewed.permissions);
    expect(unreviewed(CLIENT_SCOPES, reviewed.oauthScopes)).toEqual([]);
    const exchanges = record();
    await (await world.signUp()).link('aurora');
    const { permissions, scopes } = askedIn(exchanges);
    expect(new Set(permissions)).toEqual(new Set(reviewed.permissions));
    expect(new Set(scopes)).toEqual(new Set(reviewed.oauthScopes));
  });

  test.each([
    [['accounts'], /^(ACCOUNTS(_BALANCES)?|RESOURCES)_READ$/, 3, 'credit-cards-accounts'],
    [['accounts', 'transactions'], /^(ACCOUNTS|RESOURCES)_/, 4, 'credit-cards-accounts'],
    [['cards'], /^(?!ACCOUNTS|CREDIT_CARDS_ACCOUNTS_TRANSACTIONS)/, 5, 'accounts'],
  ])('a link for %j asks for no more', async (chosen, pattern, count, absentScope) => {
    const exchanges = record();
    expect(await (await world.signUp()).link('aurora', chosen)).toMatchObject({
      status: 'active',
      scopes: chosen,
    });
    const { permissions, scopes } = askedIn(exchanges);
    expect(permissions).toEqual(Array(count).fill(expect.stringMatching(pattern)));
    expect(scopes).not.toContain(absentScope);
  });

  test.each([[['payments']], [['accounts', 'PAYMENTS_INITIATE']], [['transactions']], [[]], ['accounts']])(
    'the API refuses the scopes %j before any bank hears of them',
    async (scopes) => {
      const member = await world.signUp();
      const exchanges = record();
      const { status } = await member.call('POST', '/consents', {
        institutionId: 'aurora',
        scopes,
        cpf: member.cpf,
      });
      expect(status).toBe(400);
      expect(exchanges).toEqual([]);
    },
  );
});

describe('our own side', () => {
  test('does not start with a payment role in the software statement', async () => {
    const { settings, now } = world.services;
    const { redirectUris } = settings.openFinance;
    const bank = await startStandInBank({
      now,
      redirectUris,
      demo: false,
      softwareRoles: ['DADOS', 'PAGTO'],
    });
    const parts = { ...world.services, settings: { ...settings.openFinance, ...bank.credentials } };
    const error = await createReceiver(parts).catch((refusal) => refusal);
    await bank.close();
    expect(error).toBeInstanceOf(StartupError);
    expect(error.message).toContain('PAGTO');
  });

  test("the transaction in which chat tools run refuses writes and hides other users' rows", async () => {
    const [member, other] = [await customer(), await world.signUp()];
    await member.link('sol');
    const zero = ({ tx }) => tx.update(accounts).set({ balanceCents: 0 });
    const { read, readThenWrite } = world.services;
    for (const attempt of [read, (userId, work) => readThenWrite(userId, work, async () => {})])
      await expect(attempt(member.user.id, zero)).rejects.toMatchObject({ cause: { code: '25006' } });
    expect(await rowsOf(other, accounts)).toEqual([]);
    expect(await rowsOf(member, accounts)).toMatchObject([{ balanceCents: 70_000 }]);

    // Planted: outside that transaction, the same statement goes through.
    await world.services.write(member.user.id, zero);
    expect(await rowsOf(member, accounts)).toMatchObject([{ balanceCents: 0 }]);
  });

  test('a request to pay, in the chat, reaches no bank', async () => {
    const member = await customer();
    await member.link('sol');
    const exchanges = record();
    const { body } = await member.call('POST', '/chat', { text: 'Faça um PIX de 50 reais para a Maria' });
    expect(JSON.stringify(body)).toContain('"kind":"read-only"');
    expect(exchanges).toEqual([]);
  });

  test('stores neither the CPF nor a token in the clear', async () => {
    const member = await customer();
    const exchanges = record();
    await member.link('sol');
    const tokens = exchanges
      .flatMap(({ responseBody: body }) => [
        body?.refresh_token,
        body?.access_token,
        body?.registration_access_token,
      ])
      .filter(Boolean);
    const { rows } = await world.services.unscoped.execute(
      sql`select (select json_agg(t) from users t), (select json_agg(t) as c from consents t), (select json_agg(t) as r from bank_registrations t)`,
    );
    expect(tokens.length).toBeGreaterThan(1);
    for (const secret of [member.cpf, ...tokens]) expect(JSON.stringify(rows)).not.toContain(secret);
  });
});

describe('the proof that the user sees', () => {
  test('lists what was granted and what was read, to its owner alone', async () => {
    const member = await customer();
    await member.link('sol', ['accounts']);
    const { grants, reads, moreReads } = await member.get('/read-only');
    expect(grants[0].permissions.map(({ label }) => label)).toEqual([
      'Ver quais contas e cartões você compartilhou',
      'Ver o tipo e o número das contas',
      'Ver o saldo das contas',
    ]);
    expect(reads.map(({ what }) => what)).toEqual([
      'lista de contas',
      'saldo',
      'lista do que foi compartilhado',
    ]);
    expect(reads[0]).toMatchObject({ at: new Date(START).toISOString(), institutionName: 'Banco sol' });
    expect(moreReads).toBe(false);
    expect(await (await world.signUp()).get('/read-only')).toMatchObject({ grants: [], reads: [] });
  });

  test('pages the log without a gap, and keeps it for 90 days', async () => {
    const member = await customer();
    const { id } = await member.link('sol', ['accounts']);
    const daysAgo = (days) => new Date(Date.parse(START) - days * 86_400_000);
    const older = Array.from({ length: 100 }, (_, day) => daysAgo(day + 1)).flatMap((at) =>
      ['balance', 'resources'].map((kind) => ({ userId: member.user.id, consentId: id, at, kind })),
    );
    await world.services.unscoped.insert(bankReads).values(older);

    const reads = [];
    for (let page = { moreReads: true }; page.moreReads; reads.push(...page.reads)) {
      page = await member.get(`/read-only${reads.length ? `?before=${reads.at(-1).at}` : ''}`);
    }
    expect(reads).toHaveLength(3 + 90 * 2);
    expect((await member.get('/read-only?before=0000-01-01T00:00:00Z')).reads).toEqual([]);
    await readLogSweepJob.run(world.services, {});
    expect(await world.services.unscoped.$count(bankReads, eq(bankReads.consentId, id))).toBe(reads.length);
  });
});

describe('planted violations', () => {
  test('a new route is noticed, even a hidden one', async () => {
    const routes = await routesOf((app) => app.post('/api/pix', { schema: { hide: true } }, () => ({})));
    expect(unreviewed(routes, reviewed.routes)).toEqual(['POST /api/pix']);
  });

  test('a payment permission, a payment scope and a call to each writing endpoint are noticed', async () => {
    const {
      caPem: ca,
      transportCertPem: cert,
      transportKeyPem: key,
      participantsUrl,
    } = world.bank.credentials;
    const dispatcher = new Agent({ connect: { ca, cert, key } });
    async function callStandIn(method, path, type, body) {
      const url = new URL(`/banks/aurora${path}`, participantsUrl);
      await (await request(url, { dispatcher, method, body, headers: { 'content-type': type } })).body.dump();
    }

    const exchanges = record();
    const consent = JSON.stringify({ data: { permissions: ['PAYMENTS_INITIATE'] } });
    await callStandIn('POST', '/open-banking/consents/v3/consents', 'application/json', consent);
    await callStandIn('POST', '/token', 'application/x-www-form-urlencoded', 'scope=payments');
    const { permissions, scopes } = askedIn(exchanges);
    expect(unreviewed(permissions, reviewed.permissions)).toEqual(['PAYMENTS_INITIATE']);
    expect(unreviewed(scopes, reviewed.oauthScopes)).toEqual(['payments']);

    for (const { method, path } of WRITING_ENDPOINTS)
      await callStandIn(method, path, 'application/json', '{}');
    await dispatcher.close();
    expect(world.bank.takeTripwireHits()).toHaveLength(WRITING_ENDPOINTS.length);
  });
});

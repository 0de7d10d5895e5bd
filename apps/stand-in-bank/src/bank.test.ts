import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as oauth from 'openid-client';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  accountItem,
  balanceItem,
  billItem,
  cardItem,
  cardLineItem,
  DEMO_CPF,
  largeHoldings,
  limitItem,
  rowItem,
  startStandInBank,
  WRITING_ENDPOINTS,
} from './index.ts';
import { fetchWith, REDIRECT_URI, TestClient } from './testClient.ts';

const ACCOUNT = 'accounts/v2/accounts/cc';
const CARD = 'credit-cards-accounts/v2/accounts/gold';
const YEAR = `${ACCOUNT}/transactions?fromBookingDate=2025-06-18&toBookingDate=2027-06-18`;
const BALANCE_ONLY = ['ACCOUNTS_READ', 'ACCOUNTS_BALANCES_READ', 'RESOURCES_READ'];

const SETUP = {
  id: 'teste',
  name: 'Banco <b>Teste</b>',
  accounts: [
    {
      account: accountItem({ id: 'cc' }),
      balance: balanceItem(-120_005),
      transactions: [
        rowItem({ day: '2026-06-19', cents: -300, description: 'AGENDADO', status: 'scheduled' }),
        rowItem({ day: '2026-06-18', cents: -200, description: 'HOJE' }),
        rowItem({ day: '2026-06-17', time: '23:30', cents: -100, description: 'ONTEM À NOITE' }),
      ],
    },
    { account: accountItem({ id: 'poup', type: 'savings' }), balance: balanceItem(0), transactions: [] },
  ],
  cards: [
    {
      account: cardItem({ id: 'gold', name: 'Gold' }),
      limits: [limitItem({ limitCents: 500_000, usedCents: 100 })],
      bills: [billItem({ id: 'junho', dueDate: '2026-06-10', totalCents: 100 })],
      transactions: [cardLineItem({ day: '2026-05-20', cents: -100, description: 'LOJA', billId: 'junho' })],
    },
  ],
};

let now, bank, client;
const options = { now: () => now, redirectUris: [REDIRECT_URI], demo: false };
const names = (reply) => reply.body.data.map((row) => row.transactionName);
const refusal = (reply) => `${reply.status} ${reply.body.errors?.[0].code}`;
const newConsentId = async () => (await client.createConsent()).body.data.consentId;
const endOf = async (consentId) => (await client.consents(`/${consentId}`)).body.data.rejection?.reason.code;

beforeAll(async () => {
  bank = await startStandInBank(options);
  bank.serve(DEMO_CPF, SETUP);
  client = await new TestClient(bank, 'teste').open();
});
beforeEach(() => {
  now = new Date('2026-06-18T15:00:00-03:00');
  bank.reset();
  bank.serve(DEMO_CPF, SETUP);
});
afterEach(() => void vi.useRealTimers());
afterAll(() => bank.close());

describe('linking', () => {
  it('returns an encrypted id_token in the fragment, and tokens that read data and never rotate', async () => {
    const { redirect, tokens, get } = await client.link();
    expect(redirect.search).toBe('');
    expect(new URLSearchParams(redirect.hash.slice(1)).get('id_token').split('.')).toHaveLength(5);
    const interactionId = crypto.randomUUID();
    const reply = await get(`${ACCOUNT}/balances`, { headers: { 'x-fapi-interaction-id': interactionId } });
    expect(reply.body.data.availableAmount.amount).toBe('-1200.05');
    expect(reply.headers.get('x-fapi-interaction-id')).toBe(interactionId);
    expect(reply.headers.get('x-v')).toBe('2.5.1');
    const refreshed = await oauth.refreshTokenGrant(client.config, tokens.refresh_token);
    expect(refreshed.refresh_token).toBe(tokens.refresh_token);
  });

  it('ends in access_denied when the user declines', async () => {
    const consentId = await newConsentId();
    expect(await bank.decide((await client.authorisation(consentId)).url, 'decline')).toContain(
      '#error=access_denied',
    );
    expect(await endOf(consentId)).toBe('CUSTOMER_MANUALLY_REJECTED');
  });

  it('shares only what was ticked and permitted', async () => {
    const { get } = await client.link({ permissions: BALANCE_ONLY }, ['poup']);
    expect((await get('resources/v3/resources')).body.data).toEqual([
      { resourceId: 'poup', type: 'ACCOUNT', status: 'AVAILABLE' },
    ]);
    expect(refusal(await get(`${ACCOUNT}/balances`))).toBe('403 RESOURCE_FORBIDDEN');
    expect(refusal(await get('accounts/v2/accounts/poup/transactions'))).toBe('403 ACESSO_NEGADO');
  });

  it('drops the permissions of a product that it does not offer', async () => {
    bank.serve(DEMO_CPF, { ...SETUP, products: ['accounts'] });
    expect((await client.createConsent()).body.data.permissions.join()).not.toContain('CREDIT');
    bank.serve(DEMO_CPF, { ...SETUP, products: ['cards'] });
    expect(refusal(await client.createConsent({ permissions: BALANCE_ONLY }))).toBe(
      '422 SEM_PERMISSOES_FUNCIONAIS_RESTANTES',
    );
  });
});

describe('refuses', () => {
  it('a connection without a certificate', () =>
    expect(fetchWith(bank.credentials, {})(bank.credentials.participantsUrl)).rejects.toThrow(
      'fetch failed',
    ));

  it.each([
    ['a second registration', {}, 'already registered'],
    ['a registration with no statement', { software_statement: undefined }, 'signed by the directory'],
    [
      'a statement that the directory did not sign',
      { software_statement: 'e30.e30.e30' },
      'signed by the directory',
    ],
    ['inline keys', { jwks_uri: undefined, jwks: { keys: [] } }, 'jwks_uri'],
    ['an unlisted redirect', { redirect_uris: ['http://localhost:1/other'] }, 'redirect_uris'],
    ['a scope beyond the roles', { scope: 'openid payments' }, 'roles'],
    ['a client secret', { token_endpoint_auth_method: 'client_secret_basic' }, 'private_key_jwt'],
    ['unbound tokens', { tls_client_certificate_bound_access_tokens: false }, 'bound'],
  ])('%s', async (_name, metadata, reason) => {
    expect((await client.register(metadata)).error_description).toContain(reason);
  });

  it('a stale software statement', async () => {
    const software_statement = await client.softwareStatement();
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 6 * 60_000 });
    expect((await client.register({ software_statement })).error_description).toContain('5 minutes');
  });

  it.each([
    ['a wrong CPF', { cpf: '52998224726' }, '400 PARAMETRO_INVALIDO'],
    [
      'a partial group',
      { permissions: ['ACCOUNTS_READ', 'RESOURCES_READ'] },
      '422 COMBINACAO_PERMISSOES_INCORRETA',
    ],
    [
      'milliseconds in the expiry',
      { expirationDateTime: '2026-12-01T00:00:00.000Z' },
      '400 PARAMETRO_INVALIDO',
    ],
    ['over a year', { expirationDateTime: '2027-06-20T00:00:00Z' }, '422 DATA_EXPIRACAO_INVALIDA'],
  ])('a consent with %s', async (_name, terms, expected) => {
    expect(refusal(await client.createConsent(terms))).toBe(expected);
  });

  it.each([
    ['no PKCE', { code_challenge: '', code_challenge_method: '' }, 'invalid_request'],
    ['no consent', { scope: 'openid accounts' }, 'invalid_scope'],
    ['a plain code', { response_type: 'code' }, 'invalid_request'],
    ['a posted response', { response_mode: 'form_post' }, 'unsupported_response_mode'],
  ])('an authorisation with %s', async (_name, parameters, error) => {
    await expect(client.authorisation(await newConsentId(), parameters)).rejects.toMatchObject({ error });
  });

  it('an authorisation that is unsigned or not pushed', async () => {
    const parameters = {
      redirect_uri: REDIRECT_URI,
      scope: `openid consent:${await newConsentId()}`,
      nonce: 'n',
    };
    await expect(oauth.buildAuthorizationUrlWithPAR(client.config, parameters)).rejects.toMatchObject({
      error_description: expect.stringContaining('Request Object must be used'),
    });
    const direct = oauth.buildAuthorizationUrl(client.config, parameters);
    expect(await bank.decide(direct.href, 'approve')).toContain('#error=invalid_request');
  });

  it('a token under another certificate, a client token on data, and a call with no interaction id', async () => {
    const { get } = await client.link();
    const path = `${ACCOUNT}/balances`;
    const { access_token } = await oauth.clientCredentialsGrant(client.config, { scope: 'consents' });
    expect((await get(path, { send: fetchWith(bank.credentials, bank.otherReceiver) })).status).toBe(401);
    expect((await client.call(access_token, path)).status).toBe(401);
    expect((await get(path, { headers: { 'x-fapi-interaction-id': '' } })).status).toBe(400);
  });
});

describe('a consent', () => {
  const expirationDateTime = '2026-07-01T00:00:00Z';

  it.each([
    ['is deleted', (id) => client.consents(`/${id}`, { method: 'DELETE' }), 'CUSTOMER_MANUALLY_REVOKED'],
    [
      'is revoked at the bank',
      () => bank.endConsents('teste', DEMO_CPF, 'revoked'),
      'CUSTOMER_MANUALLY_REVOKED',
    ],
    ['reaches its end date', () => (now = new Date(expirationDateTime)), 'CONSENT_MAX_DATE_REACHED'],
  ])('that %s takes its tokens with it', async (_name, end, reason) => {
    const { consentId, tokens, get } = await client.link({ expirationDateTime });
    await end(consentId);
    expect((await get(`${ACCOUNT}/balances`)).status).toBe(401);
    await expect(oauth.refreshTokenGrant(client.config, tokens.refresh_token)).rejects.toMatchObject({
      error: 'invalid_grant',
    });
    expect(await endOf(consentId)).toBe(reason);
    expect(refusal(await client.consents(`/${consentId}`, { method: 'DELETE' }))).toBe(
      '422 CONSENTIMENTO_EM_STATUS_REJEITADO',
    );
  });

  it('lapses when nobody authorises it in an hour', async () => {
    const consentId = await newConsentId();
    now = new Date('2026-06-18T16:01:00-03:00');
    expect(await endOf(consentId)).toBe('CONSENT_EXPIRED');
  });

  it('is extended only to a later date, with the user present', async () => {
    const { consentId, get } = await client.link({ expirationDateTime });
    const present = { 'x-fapi-customer-ip-address': '127.0.0.1', 'x-customer-user-agent': 'test' };
    const loggedUser = { document: { identification: DEMO_CPF, rel: 'CPF' } };
    const extend = (until, headers) =>
      get(`consents/v3/consents/${consentId}/extends`, {
        method: 'POST',
        headers,
        data: { loggedUser, expirationDateTime: until },
      });
    expect((await extend('2027-01-01T00:00:00Z', {})).status).toBe(400);
    expect((await extend('2026-06-30T00:00:00Z', present)).status).toBe(422);
    expect((await extend('2027-01-01T00:00:00Z', present)).body.data.expirationDateTime).toBe(
      '2027-01-01T00:00:00Z',
    );
  });
});

describe('data', () => {
  it('is filtered by São Paulo days, within each window', async () => {
    const { get } = await client.link();
    const between = (from, to) =>
      get(`${ACCOUNT}/transactions-current?fromBookingDate=${from}&toBookingDate=${to}`);
    expect(names(await get(`${ACCOUNT}/transactions`))).toEqual(['HOJE']);
    expect(names(await between('2026-06-12', '2026-06-17'))).toEqual(['ONTEM À NOITE']);
    expect(names(await between('2026-06-19', '2026-06-19'))).toEqual(['AGENDADO']);
    expect((await between('2026-06-11', '2026-06-18')).status).toBe(422);
    expect((await get(`${ACCOUNT}/transactions?fromBookingDate=2026-06-01`)).status).toBe(422);
  });

  it("gives an undated bill whole, but only today's lines on 2.3.1", async () => {
    const { get } = await client.link();
    const lines = `${CARD}/bills/junho/transactions`;
    expect(names(await get(lines))).toEqual(['LOJA']);
    bank.serve(DEMO_CPF, { ...SETUP, cardsVersion: '2.3.1' });
    expect(names(await get(lines))).toEqual([]);
    expect(names(await get(`${lines}?fromTransactionDate=2020-01-01&toTransactionDate=2026-06-18`))).toEqual([
      'LOJA',
    ]);
  });

  it('pages 50,000 rows at the cost of one call per list', async () => {
    bank.serve(DEMO_CPF, { ...SETUP, ...largeHoldings({ rows: 50_000, now }) });
    const { get } = await client.link();
    const ids = new Set();
    for (let next of [
      YEAR.replace('/cc/', '/aurora-corrente/'),
      'credit-cards-accounts/v2/accounts/aurora-gold/transactions?fromTransactionDate=2025-06-18&toTransactionDate=2026-06-18',
    ].map((path) => `${path}&page-size=1000`)) {
      while (next) {
        const { body } = await get(next);
        for (const row of body.data) ids.add(row.transactionId);
        next = body.links.next;
      }
    }
    expect(ids.size).toBe(50_000);
    expect(Object.values(bank.callCounts('teste', DEMO_CPF))).toEqual([1, 1]);
  });

  it('is capped each month, whatever the consent', async () => {
    const first = await client.link();
    for (let call = 0; call < 8; call += 1) expect((await first.get(YEAR)).status).toBe(200);
    const { get } = await client.link();
    expect((await get(YEAR)).status).toBe(423);
    expect(bank.cappedCalls).toHaveLength(1);
    now = new Date('2026-07-01T00:00:00-03:00');
    expect((await get(`${ACCOUNT}/transactions`)).status).toBe(200);
  });
});

describe('misbehaving', () => {
  it('over-grants', async () => {
    bank.misbehave('teste', {
      kind: 'extra-permissions',
      permissions: ['LOANS_READ'],
      onlyOnceAuthorised: true,
    });
    bank.misbehave('teste', { kind: 'extra-scopes', scopes: ['payments'], onlyOnRefresh: true });
    expect((await client.createConsent()).body.data.permissions).not.toContain('LOANS_READ');
    const { consentId, tokens } = await client.link();
    expect((await client.consents(`/${consentId}`)).body.data.permissions).toContain('LOANS_READ');
    expect(tokens.scope).not.toContain('payments');
    expect((await oauth.refreshTokenGrant(client.config, tokens.refresh_token)).scope).toContain('payments');
  });

  it('spoils as many replies as it is told to', async () => {
    const { get } = await client.link();
    const once = (behaviour) => {
      bank.misbehave('teste', { ...behaviour, times: 1 });
      return get(YEAR);
    };
    expect((await once({ kind: 'status', status: 429 })).status).toBe(429);
    expect((await once({ kind: 'redirect' })).headers.get('location')).toContain('/pix/payments');
    expect((await once({ kind: 'paging-link' })).body.links.next).toContain('/pix/payments');
    expect((await once({ kind: 'paging-loop' })).body.links.next).toContain(YEAR);
    expect((await once({ kind: 'huge', bytes: 100_000 })).body.padding).toHaveLength(100_000);
    expect((await once({ kind: 'unreadable-row' })).body.data[0].transactionAmount.amount).toBe('doze reais');
    await expect(once({ kind: 'malformed' })).rejects.toThrow(SyntaxError);
    await expect(once({ kind: 'cut-off' })).rejects.toThrow('terminated');
    expect(names(await get(YEAR))).toHaveLength(3);
  });

  it('holds a request, withholds a resource and goes down', async () => {
    const { get } = await client.link();
    const { reached, release } = bank.pause('teste', /balances/);
    const held = get(`${ACCOUNT}/balances`);
    await reached;
    bank.misbehave('teste', { kind: 'resource-status', resourceId: 'cc', status: 'TEMPORARILY_UNAVAILABLE' });
    release();
    expect(refusal(await held)).toBe('403 STATUS_RESOURCE_TEMPORARILY_UNAVAILABLE');
    bank.setDown('teste', true);
    expect((await get(`${CARD}/limits`)).status).toBe(503);
  });
});

describe('tripwires', () => {
  it('record a call to every writing endpoint', async () => {
    const calls = WRITING_ENDPOINTS.map(({ method, path }) => [
      method,
      `/banks/teste${path.replace('{id}', '1')}`,
    ]);
    for (const [method, path] of calls) await client.call('', path, { method });
    expect(bank.takeTripwireHits()).toEqual(calls.map((call) => call.join(' ')));
  });

  it('make closing fail unless they were taken', async () => {
    const other = await startStandInBank(options);
    await new TestClient(other, 'teste').call('', 'payments/v4/pix/payments');
    await expect(other.close()).rejects.toThrow('GET /banks/teste/open-banking/payments/v4/pix/payments');
  });
});

it('keeps links and counts across restarts, on the same ports or on new ones', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'stand-in-bank-'));
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  const start = () => startStandInBank({ ...options, demo: true, dataDir });
  const first = await start();
  const linked = await new TestClient(first, 'aurora').open();
  const { tokens } = await linked.link();
  // Closing writes nothing, so the folder is as a kill would leave it.
  await first.close();
  expect(readFileSync(join(dataDir, 'stand-in-bank.json'), 'utf8')).not.toContain(DEMO_CPF);

  async function restartAndRead() {
    const restarted = await start();
    const again = await new TestClient(restarted, 'aurora').open(linked.config.clientMetadata().client_id);
    const { access_token } = await oauth.refreshTokenGrant(again.config, tokens.refresh_token);
    expect((await again.call(access_token, 'accounts/v2/accounts')).body.data).toHaveLength(2);
    await restarted.close();
    return restarted;
  }

  expect((await restartAndRead()).credentials).toEqual(first.credentials);
  const squatter = createServer().listen(Number(new URL(linked.issuer).port), '127.0.0.1');
  onTestFinished(() => void squatter.close());
  await once(squatter, 'listening');
  const moved = await restartAndRead();
  expect(moved.credentials.participantsUrl).not.toBe(first.credentials.participantsUrl);
  expect(moved.callCounts('aurora', DEMO_CPF)).toEqual({ 'accounts/v2/accounts': 2 });
});

import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as oauth from 'openid-client';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { DEMO_CPF, largeHoldings, startStandInBank, WRITING_ENDPOINTS } from './index.ts';
import { REDIRECT_URI, TestClient } from './testClient.ts';
import { SETUP } from './testHoldings.ts';

const ACCOUNT = 'accounts/v2/accounts/cc';
const CARD = 'credit-cards-accounts/v2/accounts/gold';
const YEAR = `${ACCOUNT}/transactions?fromBookingDate=2025-06-18&toBookingDate=2027-06-18`;

let now, bank, client;
const options = { now: () => now, redirectUris: [REDIRECT_URI], demo: false };
const names = (reply) => reply.body.data.map((row) => row.transactionName);
const refusal = (reply) => `${reply.status} ${reply.body.errors?.[0].code}`;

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
afterAll(() => bank.close());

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

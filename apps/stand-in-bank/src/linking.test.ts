import * as oauth from 'openid-client';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { DEMO_CPF, startStandInBank } from './index.ts';
import { fetchWith, REDIRECT_URI, TestClient } from './testClient.ts';
import { SETUP } from './testHoldings.ts';

const ACCOUNT = 'accounts/v2/accounts/cc';
const BALANCE_ONLY = ['ACCOUNTS_READ', 'ACCOUNTS_BALANCES_READ', 'RESOURCES_READ'];

let now, bank, client;
const options = { now: () => now, redirectUris: [REDIRECT_URI], demo: false };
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

import { randomUUID } from 'node:crypto';
import { decodeJwt, importJWK, type CryptoKey } from 'jose';
import * as oauth from 'openid-client';
import { Agent, fetch, type RequestInit } from 'undici';
import { DEMO_CPF } from './demo/index.ts';
import type { Certificate } from './keys.ts';
import type { IssuedCredentials, StandInBank } from './types.ts';

export const REDIRECT_URI = 'http://localhost:1/callback';
const ALL_PERMISSIONS = [
  ...['', '_BALANCES', '_TRANSACTIONS'].map((part) => `ACCOUNTS${part}_READ`),
  ...['', '_LIMITS', '_BILLS', '_BILLS_TRANSACTIONS', '_TRANSACTIONS'].map(
    (part) => `CREDIT_CARDS_ACCOUNTS${part}_READ`,
  ),
  'RESOURCES_READ',
];

export function fetchWith(credentials: IssuedCredentials, certificate?: Partial<Certificate>) {
  const { certPem: cert, keyPem: key } = certificate ?? {
    certPem: credentials.transportCertPem,
    keyPem: credentials.transportKeyPem,
  };
  const dispatcher = new Agent({ connect: { ca: credentials.caPem, cert, key } });
  return (url: string, init?: RequestInit) => fetch(url, { redirect: 'manual', ...init, dispatcher });
}

/** The least that a receiver needs, for the bank's own tests. */
export class TestClient {
  readonly issuer: string;
  readonly fetch: ReturnType<typeof fetchWith>;
  config!: oauth.Configuration;
  private signingKey!: oauth.PrivateKey;

  constructor(
    private readonly bank: StandInBank,
    institutionId: string,
  ) {
    this.issuer = new URL(`/banks/${institutionId}`, bank.credentials.participantsUrl).href;
    this.fetch = fetchWith(bank.credentials);
  }

  async softwareStatement(): Promise<string> {
    const { directoryTokenUrl, directoryClientId, softwareStatementUrl } = this.bank.credentials;
    const form = {
      grant_type: 'client_credentials',
      client_id: directoryClientId,
      scope: 'directory:software',
    };
    const reply = await this.fetch(directoryTokenUrl, { method: 'POST', body: new URLSearchParams(form) });
    const { access_token } = (await reply.json()) as { access_token: string };
    return (
      await this.fetch(softwareStatementUrl, { headers: { authorization: `Bearer ${access_token}` } })
    ).text();
  }

  async register(overrides = {}) {
    const software_statement = await this.softwareStatement();
    const jwks_uri = decodeJwt(software_statement).software_jwks_uri;
    const body = JSON.stringify({
      software_statement,
      jwks_uri,
      redirect_uris: [REDIRECT_URI],
      ...overrides,
    });
    const headers = { 'content-type': 'application/json' };
    const reply = await this.fetch(`${this.issuer}/reg`, { method: 'POST', headers, body });
    return (await reply.json()) as { client_id: string; error_description?: string };
  }

  /** Registers, unless it is given the id of an earlier registration. */
  async open(clientId?: string): Promise<this> {
    const { signingKey, encryptionKey } = this.bank.credentials;
    this.signingKey = { key: (await importJWK(signingKey)) as CryptoKey, kid: signingKey.kid };
    const id = clientId ?? (await this.register()).client_id;
    this.config = await oauth.discovery(new URL(this.issuer), id, {}, oauth.PrivateKeyJwt(this.signingKey), {
      [oauth.customFetch]: this.fetch as unknown as oauth.CustomFetch,
      execute: [
        oauth.allowInsecureRequests,
        oauth.useCodeIdTokenResponseType,
        oauth.enableDetachedSignatureResponseChecks,
      ],
    });
    const key = (await importJWK(encryptionKey)) as CryptoKey;
    oauth.enableDecryptingResponses(this.config, ['A256GCM'], {
      key,
      kid: encryptionKey.kid,
      alg: 'RSA-OAEP',
    });
    return this;
  }

  /** Calls a whole URL, or a path under /open-banking/. */
  async call(
    token: string,
    path: string,
    { method = 'GET', data, headers, send = this.fetch }: CallOptions = {},
  ) {
    const reply = await send(new URL(path, `${this.issuer}/open-banking/`).href, {
      method,
      body: data && JSON.stringify({ data }),
      headers: {
        authorization: `Bearer ${token}`,
        'x-fapi-interaction-id': randomUUID(),
        'content-type': 'application/json',
        ...headers,
      },
    });
    const text = await reply.text();
    return { status: reply.status, headers: reply.headers, body: (text ? JSON.parse(text) : {}) as Body };
  }

  async consents(path: string, options?: CallOptions) {
    const { access_token } = await oauth.clientCredentialsGrant(this.config, { scope: 'consents' });
    return this.call(access_token, `consents/v3/consents${path}`, options);
  }

  createConsent({ cpf = DEMO_CPF, permissions = ALL_PERMISSIONS, expirationDateTime }: Terms = {}) {
    const loggedUser = { document: { identification: cpf, rel: 'CPF' } };
    return this.consents('', { method: 'POST', data: { loggedUser, permissions, expirationDateTime } });
  }

  async authorisation(consentId: string, overrides: Record<string, string> = {}) {
    const pkceCodeVerifier = oauth.randomPKCECodeVerifier();
    const checks = {
      pkceCodeVerifier,
      expectedState: oauth.randomState(),
      expectedNonce: oauth.randomNonce(),
    };
    const parameters = {
      redirect_uri: REDIRECT_URI,
      scope: `openid consent:${consentId} resources accounts credit-cards-accounts`,
      state: checks.expectedState,
      nonce: checks.expectedNonce,
      code_challenge: await oauth.calculatePKCECodeChallenge(pkceCodeVerifier),
      code_challenge_method: 'S256',
      claims: JSON.stringify({ id_token: { acr: { essential: true } } }),
      ...overrides,
    };
    const signed = await oauth.buildAuthorizationUrlWithJAR(this.config, parameters, this.signingKey);
    return { url: (await oauth.buildAuthorizationUrlWithPAR(this.config, signed.searchParams)).href, checks };
  }

  async link(terms?: Terms, resourceIds?: string[]) {
    const { consentId } = (await this.createConsent(terms)).body.data;
    const { url, checks } = await this.authorisation(consentId);
    const redirect = new URL(await this.bank.decide(url, 'approve', resourceIds));
    const tokens = await oauth.authorizationCodeGrant(this.config, redirect, checks);
    const get = (path: string, options?: CallOptions) => this.call(tokens.access_token, path, options);
    return { consentId, redirect, tokens, get };
  }
}

interface Body {
  data: { consentId: string };
}

interface CallOptions {
  method?: string;
  data?: object;
  headers?: Record<string, string>;
  send?: ReturnType<typeof fetchWith>;
}

interface Terms {
  cpf?: string;
  permissions?: string[];
  expirationDateTime?: string;
}

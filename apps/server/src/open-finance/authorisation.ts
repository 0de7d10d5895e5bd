import * as oidc from 'openid-client';
import type { ReceiverContext } from './context.ts';
import { fault } from './faults.ts';
import { CONSENTS_SCOPE, refuseExtras } from './permissions.ts';
import { BankError } from './reader.ts';

/** What must be kept, in secret, while the user is at the bank. */
export interface HandOff {
  redirectUri: string;
  scopes: string[];
  state: string;
  nonce: string;
  codeVerifier: string;
}

/** Every token but the one for revoking is checked against the scopes that were asked for. */
export interface Authorisation {
  begin(scopes: string[], redirectUri: string): Promise<{ url: string; handOff: HandOff }>;
  /** Verifies what the bank sent back and gives the refresh token. */
  finish(handOff: HandOff, fragment: URLSearchParams): Promise<string>;
  accessToken(refreshToken: string, askedScopes: string[]): Promise<string>;
  /** For the consents API. It is ours, and opens no user's data. */
  clientToken(): Promise<string>;
  /** The same, whatever its scopes: a bank that grants too much is the one that we most need to leave. */
  revokingToken(): Promise<string>;
}

function asBankError(error: unknown): BankError {
  if (error instanceof BankError) return error;
  if (error instanceof Error && error.cause instanceof BankError) return error.cause;
  if (error instanceof oidc.ResponseBodyError) {
    return fault(['invalid_grant', 'invalid_client'].includes(error.error) ? 'unauthorised' : 'refused');
  }
  return fault('malformed', 'Não foi possível verificar a resposta da instituição');
}

export function createAuthorisation(client: oidc.Configuration, context: ReceiverContext): Authorisation {
  function fail(err: unknown): never {
    context.log.warn({ err }, 'authorisation call failed');
    throw asBankError(err);
  }

  async function tokensWithin(asked: string[], grant: Promise<oidc.TokenEndpointResponse>) {
    const tokens = await grant.catch(fail);
    refuseExtras(tokens.scope?.match(/\S+/g) ?? [], asked);
    return tokens;
  }

  async function push(handOff: HandOff): Promise<URL> {
    const request = {
      redirect_uri: handOff.redirectUri,
      scope: handOff.scopes.join(' '),
      state: handOff.state,
      nonce: handOff.nonce,
      response_mode: 'fragment',
      code_challenge: await oidc.calculatePKCECodeChallenge(handOff.codeVerifier),
      code_challenge_method: 'S256',
      claims: JSON.stringify({ id_token: { acr: { essential: true } } }),
    };
    const signed = await oidc.buildAuthorizationUrlWithJAR(client, request, context.credentials.signing);
    return oidc.buildAuthorizationUrlWithPAR(client, signed.searchParams);
  }

  const clientGrant = () => oidc.clientCredentialsGrant(client, { scope: CONSENTS_SCOPE });

  return {
    async begin(scopes, redirectUri) {
      const handOff = {
        redirectUri,
        scopes,
        state: oidc.randomState(),
        nonce: oidc.randomNonce(),
        codeVerifier: oidc.randomPKCECodeVerifier(),
      };
      return { url: (await push(handOff).catch(fail)).href, handOff };
    },
    async finish(handOff, fragment) {
      const grant = oidc.authorizationCodeGrant(client, new URL(`${handOff.redirectUri}#${fragment}`), {
        expectedState: handOff.state,
        expectedNonce: handOff.nonce,
        pkceCodeVerifier: handOff.codeVerifier,
      });
      const { refresh_token: refreshToken } = await tokensWithin(handOff.scopes, grant);
      if (!refreshToken) throw fault('malformed');
      return refreshToken;
    },
    async accessToken(refreshToken, askedScopes) {
      return (await tokensWithin(askedScopes, oidc.refreshTokenGrant(client, refreshToken))).access_token;
    },
    clientToken: async () => (await tokensWithin([CONSENTS_SCOPE], clientGrant())).access_token,
    revokingToken: async () => (await clientGrant().catch(fail)).access_token,
  };
}

import { createHash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { TLSSocket } from 'node:tls';
import type Provider from 'oidc-provider';
import { bearerToken, Refusal } from '../http.ts';

export const unauthorised = (detail: string) => new Refusal(401, 'NAO_AUTORIZADO', detail);
export const forbidden = (detail: string) => new Refusal(403, 'ACESSO_NEGADO', detail);

function thumbprintOf(request: IncomingMessage): string {
  const certificate = (request.socket as TLSSocket).getPeerX509Certificate();
  return createHash('sha256')
    .update(certificate?.raw ?? '')
    .digest('base64url');
}

/** The caller's token: of the right kind, bound to the certificate in use, and holding the scope. */
export async function checkToken(
  provider: Provider,
  request: IncomingMessage,
  kind: 'client' | 'user',
  scope: string,
): Promise<{ clientId: string; scope: string }> {
  const value = bearerToken(request);
  const token = await (kind === 'client'
    ? provider.ClientCredentials.find(value)
    : provider.AccessToken.find(value));
  if (!token?.clientId) throw unauthorised('O token é desconhecido ou expirou.');
  if (token['x5t#S256'] !== thumbprintOf(request)) throw unauthorised('O token é de outro certificado.');
  if (!token.scope?.split(' ').includes(scope)) throw forbidden(`O token não tem o escopo ${scope}.`);
  return { clientId: token.clientId, scope: token.scope };
}

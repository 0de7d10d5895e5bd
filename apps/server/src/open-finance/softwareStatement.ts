import { decodeJwt } from 'jose';
import { z } from 'zod';
import { StartupError } from '../startupError.ts';
import { allow } from './allowList.ts';
import { fault } from './faults.ts';
import { jsonOf, textOf, withBearer, type Gateway } from './gateway.ts';
import { parseOrFail } from './parsers/parse.ts';
import type { OpenFinanceSettings } from './settings.ts';

/** Banks grant every scope that a role allows, so no other role may be held. */
const DATA_ROLE = 'DADOS';

const directoryToken = z.object({ access_token: z.string() });
const statementClaims = z.object({
  software_jwks_uri: z.string(),
  software_redirect_uris: z.array(z.string()),
  software_roles: z.array(z.string()),
  software_statement_roles: z.array(z.object({ role: z.string() })).default([]),
});

export interface SoftwareStatement {
  jwt: string;
  jwksUri: string;
}

function claimsOf(jwt: string) {
  try {
    return statementClaims.parse(decodeJwt(jwt));
  } catch {
    throw fault('malformed');
  }
}

function check(claims: z.infer<typeof statementClaims>, redirectUris: string[]): void {
  const roles = new Set([
    ...claims.software_roles,
    ...claims.software_statement_roles.map(({ role }) => role),
  ]);
  if (roles.size !== 1 || !roles.has(DATA_ROLE)) {
    throw new StartupError(
      `The software statement must hold the role ${DATA_ROLE} alone, never a payment role. It holds: ${[...roles].join(', ') || 'none'}.`,
    );
  }
  const unlisted = redirectUris.find((uri) => !claims.software_redirect_uris.includes(uri));
  if (unlisted) throw new StartupError(`The software statement does not list the redirect URI ${unlisted}.`);
}

/** The only source of statements, so none is used unchecked. Banks want one that is at most five minutes old. */
export async function fetchSoftwareStatement(
  settings: OpenFinanceSettings,
  gateway: Gateway,
): Promise<SoftwareStatement> {
  const { directoryTokenUrl, directoryClientId, softwareStatementUrl } = settings;
  const send = gateway.passage([...allow('POST', directoryTokenUrl), ...allow('GET', softwareStatementUrl)]);
  const form = {
    grant_type: 'client_credentials',
    client_id: directoryClientId,
    scope: 'directory:software',
  };
  const tokenReply = await send({
    method: 'POST',
    url: directoryTokenUrl,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams(form).toString(),
  });
  const token = parseOrFail(directoryToken, jsonOf(tokenReply)).access_token;
  const call = { method: 'GET', url: softwareStatementUrl, headers: { accept: 'application/jwt, */*' } };
  const jwt = textOf(await send(withBearer(call, token))).trim();
  const claims = claimsOf(jwt);
  check(claims, settings.redirectUris);
  return { jwt, jwksUri: claims.software_jwks_uri };
}

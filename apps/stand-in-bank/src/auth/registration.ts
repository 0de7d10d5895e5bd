import { constants, createPublicKey, verify, type JsonWebKey } from 'node:crypto';
import { decodeJwt } from 'jose';
import { errors, type ClientMetadata, type KoaContextWithOIDC } from 'oidc-provider';
import type { Bank } from '../context.ts';
import { presentsSoftwareCertificate } from '../directory.ts';
import { SCOPES_BY_ROLE } from '../permissions.ts';

const STATEMENT_MAX_AGE_SECONDS = 5 * 60;

interface Statement {
  iat: number;
  software_id: string;
  software_jwks_uri: string;
  software_redirect_uris: string[];
  software_roles: string[];
}

/** The provider's metadata hook is synchronous, which rules out jose's verifier. */
function isSignedByDirectory(bank: Bank, assertion: string): boolean {
  const [header, payload, signature = ''] = assertion.split('.');
  const key = createPublicKey({ key: bank.store.state.keys.bankSigning as JsonWebKey, format: 'jwk' });
  const pss = { key, padding: constants.RSA_PKCS1_PSS_PADDING };
  return verify('sha256', Buffer.from(`${header}.${payload}`), pss, Buffer.from(signature, 'base64url'));
}

function readStatement(bank: Bank, assertion: unknown): Statement {
  if (typeof assertion !== 'string' || !isSignedByDirectory(bank, assertion)) {
    throw new errors.InvalidSoftwareStatement('a software statement signed by the directory is required');
  }
  const statement = decodeJwt<Statement>(assertion);
  if (Date.now() / 1000 - statement.iat > STATEMENT_MAX_AGE_SECONDS) {
    throw new errors.InvalidSoftwareStatement('the software statement is more than 5 minutes old');
  }
  return statement;
}

const hasClient = (bank: Bank, institutionId: string) =>
  Object.values(bank.store.state.oauth).some(
    (it) => it.institutionId === institutionId && it.model === 'Client',
  );

/** Applies the registration profile to a new or updated client. */
export function checkRegistration(
  bank: Bank,
  institutionId: string,
  ctx: KoaContextWithOIDC,
  metadata: ClientMetadata,
): void {
  const statement = readStatement(bank, metadata.software_statement);
  const allowedScopes = new Set(statement.software_roles.flatMap((role) => SCOPES_BY_ROLE[role] ?? []));
  metadata.scope ??= [...allowedScopes].join(' ');
  const demands = {
    'the certificate must be that of the software statement': presentsSoftwareCertificate(ctx.req),
    'jwks_uri must be that of the software statement': metadata.jwks_uri === statement.software_jwks_uri,
    'redirect_uris must be listed in the software statement': metadata.redirect_uris?.every((uri) =>
      statement.software_redirect_uris.includes(uri),
    ),
    'scope must be allowed by the roles in the software statement': metadata.scope
      .split(' ')
      .every((scope) => allowedScopes.has(scope)),
    'access tokens must be bound to the certificate': metadata.tls_client_certificate_bound_access_tokens,
    'this software is already registered': ctx.method !== 'POST' || !hasClient(bank, institutionId),
  };
  const unmet = Object.entries(demands).find(([, met]) => !met);
  if (unmet) throw new errors.InvalidClientMetadata(unmet[0]);
  metadata.software_id = statement.software_id;
}

import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { bankRegistrations } from '../db/schema/consents.ts';
import { StartupError } from '../startupError.ts';
import type { Vault } from '../vault.ts';
import { allow } from './allowList.ts';
import type { ReceiverContext } from './context.ts';
import { fault } from './faults.ts';
import { jsonCall, jsonOf, withBearer } from './gateway.ts';
import { externalId } from './parsers/fields.ts';
import { parseOrFail } from './parsers/parse.ts';
import { CLIENT_SCOPES } from './permissions.ts';
import { fetchSoftwareStatement } from './softwareStatement.ts';

type Registration = typeof bankRegistrations.$inferSelect;

const LOCK_POLL_MS = 100;
const LOCK_POLLS = 300;

export const CLIENT_METADATA = {
  grant_types: ['client_credentials', 'authorization_code', 'implicit', 'refresh_token'],
  response_types: ['code id_token'],
  token_endpoint_auth_method: 'private_key_jwt',
  token_endpoint_auth_signing_alg: 'PS256',
  request_object_signing_alg: 'PS256',
  id_token_signed_response_alg: 'PS256',
  id_token_encrypted_response_alg: 'RSA-OAEP',
  id_token_encrypted_response_enc: 'A256GCM',
  tls_client_certificate_bound_access_tokens: true,
  scope: CLIENT_SCOPES.join(' '),
};

const registered = z.object({
  client_id: externalId,
  registration_access_token: z.string().optional(),
});

const sealContext = (institutionId: string) => `registration:${institutionId}`;

export const openRegistrationToken = (vault: Vault, { accessTokenSealed, institutionId }: Registration) =>
  vault.open(accessTokenSealed, sealContext(institutionId));

async function describeClient({ settings, gateway, log }: ReceiverContext) {
  const statement = await fetchSoftwareStatement(settings, gateway).catch((error: unknown) => {
    if (!(error instanceof StartupError)) throw error;
    log.error(error.message);
    throw fault('refused', 'Novas conexões estão suspensas por um problema na nossa configuração');
  });
  return {
    ...CLIENT_METADATA,
    software_statement: statement.jwt,
    jwks_uri: statement.jwksUri,
    redirect_uris: settings.redirectUris,
  };
}

/** A bank refuses a second registration, so new redirect URIs go in as a change to the first. */
async function register(
  context: ReceiverContext,
  institutionId: string,
  endpoint: string,
  old?: Registration,
) {
  const { gateway, vault, engine, settings } = context;
  const send = gateway.passage([...allow('POST', endpoint), ...allow('PUT', endpoint, '/{id}')]);
  const client = await describeClient(context);
  const oldToken = old ? openRegistrationToken(vault, old) : '';
  const call = old
    ? withBearer(
        jsonCall('PUT', `${endpoint}/${old.clientId}`, { ...client, client_id: old.clientId }),
        oldToken,
      )
    : jsonCall('POST', endpoint, client);
  const reply = parseOrFail(registered, jsonOf(await send(call)));
  const row = {
    institutionId,
    clientId: reply.client_id,
    accessTokenSealed: vault.seal(reply.registration_access_token ?? oldToken, sealContext(institutionId)),
    redirectUris: settings.redirectUris,
  };
  await engine.db
    .insert(bankRegistrations)
    .values(row)
    .onConflictDoUpdate({ target: bankRegistrations.institutionId, set: row });
}

/** Our client id at a bank. Only one process registers; the others wait for its row. */
export async function clientIdAt(context: ReceiverContext, institutionId: string, endpoint: string) {
  const { engine, settings, gateway } = context;
  const isAtThisBank = eq(bankRegistrations.institutionId, institutionId);
  const find = async () => (await engine.db.select().from(bankRegistrations).where(isAtThisBank))[0];
  const isCurrent = (row: Registration) =>
    settings.redirectUris.every((uri) => row.redirectUris.includes(uri));

  for (let poll = 0; poll < LOCK_POLLS; poll++) {
    const stored = await find();
    if (stored && isCurrent(stored)) return stored.clientId;
    const ran = await engine.tryExclusive(`register:${institutionId}`, async () => {
      const latest = await find();
      if (!latest || !isCurrent(latest)) await register(context, institutionId, endpoint, latest);
    });
    if (!ran) await gateway.pause(LOCK_POLL_MS);
  }
  throw fault('unavailable');
}

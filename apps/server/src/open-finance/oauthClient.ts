import * as oidc from 'openid-client';
import { z } from 'zod';
import { allow, isInWritingApi } from './allowList.ts';
import type { ReceiverContext } from './context.ts';
import { fault, faultOfStatus } from './faults.ts';
import { jsonOf, type Send } from './gateway.ts';
import { parseOrFail } from './parsers/parse.ts';
import type { Participant } from './parsers/participants.ts';
import { CLIENT_METADATA, clientIdAt } from './registration.ts';

const mtlsEndpoints = z.object({
  token_endpoint: z.url(),
  pushed_authorization_request_endpoint: z.url(),
  registration_endpoint: z.url(),
});

const discoveryDocument = mtlsEndpoints
  .extend({
    issuer: z.url(),
    authorization_endpoint: z.url(),
    jwks_uri: z.url(),
    mtls_endpoint_aliases: mtlsEndpoints.partial().optional(),
  })
  .transform(({ mtls_endpoint_aliases: aliases, ...server }) => ({ ...server, ...aliases }));

async function discover({ gateway, settings }: ReceiverContext, url: string) {
  const send = gateway.passage(allow('GET', url));
  const server = parseOrFail(discoveryDocument, jsonOf(await send({ method: 'GET', url })));
  // The one address that we hand to the user.
  const page = new URL(server.authorization_endpoint);
  const protocols = settings.allowPlainHttpConsentPage ? ['https:', 'http:'] : ['https:'];
  if (!protocols.includes(page.protocol) || page.username || isInWritingApi(page)) throw fault('blocked');
  return server;
}

function fetchThrough(send: Send): oidc.CustomFetch {
  return async (url, { method, headers, body }) => {
    const { status, text, contentType } = await send({ method, url, headers, body: body?.toString() });
    // Only a 400 needs its body read, for the OAuth error in it.
    if (![200, 201, 400].includes(status)) throw faultOfStatus(status);
    return new Response(text, { status, headers: { 'content-type': contentType } });
  };
}

/** openid-client, set to the Open Finance security profile and able to reach only this bank's OAuth endpoints. */
export async function oauthClientAt(
  context: ReceiverContext,
  bank: Participant,
): Promise<oidc.Configuration> {
  const { credentials, gateway, settings } = context;
  const server = await discover(context, bank.discoveryUrl);
  const clientId = await clientIdAt(context, bank.id, server.registration_endpoint);
  const client = new oidc.Configuration(
    server,
    clientId,
    CLIENT_METADATA,
    oidc.PrivateKeyJwt(credentials.signing),
  );
  client[oidc.customFetch] = fetchThrough(
    gateway.passage([
      ...allow('GET', server.jwks_uri),
      ...allow('POST', server.token_endpoint),
      ...allow('POST', server.pushed_authorization_request_endpoint),
    ]),
  );
  oidc.useCodeIdTokenResponseType(client);
  oidc.enableDetachedSignatureResponseChecks(client);
  // Without this, the token endpoint's id_token is trusted for having come over TLS.
  oidc.enableNonRepudiationChecks(client);
  oidc.enableDecryptingResponses(client, ['A256GCM'], credentials.encryption);
  // This reaches the consent page alone: the gateway makes no plain http call.
  if (settings.allowPlainHttpConsentPage) oidc.allowInsecureRequests(client);
  return client;
}

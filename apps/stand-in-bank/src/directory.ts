import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { TLSSocket } from 'node:tls';
import { groupBy } from '@pfa/core/collections';
import { SignJWT } from 'jose';
import { apisOf } from './api/index.ts';
import { issuerOf, pathOf, softwareKeysUrl, type Bank } from './context.ts';
import { bearerToken, notFound, readForm, type Reply } from './http.ts';
import type { Institution } from './institutions.ts';
import { ORGANISATION_ID, publicHalf, SOFTWARE_ID } from './keys.ts';
import { WRITING_ENDPOINTS } from './tripwires.ts';
import type { IssuedCredentials } from './types.ts';

const CLIENT_ID = 'stand-in-directory-client';
const SCOPE = 'directory:software';
const PARTICIPANTS_PATH = '/directory/participants';
const TOKEN_PATH = '/directory/token';
const STATEMENT_PATH = `/directory/organisations/${ORGANISATION_ID}/softwarestatements/${SOFTWARE_ID}/assertion`;

export function issueCredentials({ origins, store }: Bank): IssuedCredentials {
  const { caPem, receiver, receiverSigning, receiverEncryption } = store.state.keys;
  return {
    participantsUrl: origins.secure + PARTICIPANTS_PATH,
    directoryTokenUrl: origins.secure + TOKEN_PATH,
    directoryClientId: CLIENT_ID,
    softwareStatementUrl: origins.secure + STATEMENT_PATH,
    caPem,
    transportCertPem: receiver.certPem,
    transportKeyPem: receiver.keyPem,
    signingKey: { ...receiverSigning },
    encryptionKey: { ...receiverEncryption },
  };
}

export const presentsSoftwareCertificate = (request: IncomingMessage): boolean =>
  (request.socket as TLSSocket).getPeerX509Certificate()?.subject === `CN=${SOFTWARE_ID}`;

function apiResources(bank: Bank, institution: Institution) {
  const reading = apisOf(institution).map(({ family, base, version, routes }) => ({
    family,
    version,
    paths: routes.map((route) => base + route.path),
  }));
  const writing = [...groupBy(WRITING_ENDPOINTS, ({ api }) => api)].map(([api, endpoints]) => {
    const [family, major] = api.split('/v');
    return { family, version: `${major}.0.0`, paths: endpoints.map(({ path }) => path) };
  });
  return [...reading, ...writing].map(({ family, version, paths }) => ({
    ApiFamilyType: family,
    ApiVersion: version,
    ApiDiscoveryEndpoints: [...new Set(paths)].map((path) => ({
      ApiEndpoint: issuerOf(bank, institution.id) + path,
    })),
  }));
}

function participant(bank: Bank, institution: Institution) {
  const { id, name } = institution;
  const server = {
    AuthorisationServerId: id,
    Status: 'Active',
    CustomerFriendlyName: name,
    CustomerFriendlyLogoUri: `${bank.origins.pages}${pathOf(id)}/logo.svg`,
    Issuer: issuerOf(bank, id),
    OpenIDDiscoveryDocument: `${issuerOf(bank, id)}/.well-known/openid-configuration`,
    SupportsDCR: true,
    Flags: { 'Suporta Contas PF': ['Suporta Contas PF'] },
    ApiResources: apiResources(bank, institution),
  };
  return {
    OrganisationId: `org-${id}`,
    OrganisationName: name,
    Status: 'Active',
    OrgDomainRoleClaims: ['DADOS', 'CONTA'].map((Role) => ({ Role, Status: 'Active' })),
    AuthorisationServers: [server],
  };
}

function softwareStatement(bank: Bank): Promise<string> {
  const { bankSigning } = bank.store.state.keys;
  const { redirectUris, softwareRoles = ['DADOS'] } = bank.options;
  return new SignJWT({
    org_id: ORGANISATION_ID,
    org_status: 'Active',
    software_id: SOFTWARE_ID,
    software_client_name: 'Personal Finance AI',
    software_jwks_uri: softwareKeysUrl(bank),
    software_redirect_uris: redirectUris,
    software_roles: softwareRoles,
    software_statement_roles: softwareRoles.map((role) => ({ role, status: 'Active' })),
  })
    .setProtectedHeader({ alg: 'PS256', kid: bankSigning.kid, typ: 'JWT' })
    .setIssuer('Stand-in directory')
    .setIssuedAt()
    .sign({ ...bankSigning });
}

async function grantToken(request: IncomingMessage, token: string): Promise<Reply> {
  const form = await readForm(request);
  if (!presentsSoftwareCertificate(request) || form.get('client_id') !== CLIENT_ID) {
    return { status: 401, body: { error: 'invalid_client' } };
  }
  if (form.get('grant_type') !== 'client_credentials' || form.get('scope') !== SCOPE) {
    return { status: 400, body: { error: 'invalid_request' } };
  }
  return { status: 200, body: { access_token: token, token_type: 'Bearer', expires_in: 600, scope: SCOPE } };
}

export function createDirectory(bank: Bank) {
  const token = randomUUID();
  const { receiverSigning, receiverEncryption } = bank.store.state.keys;
  return async (request: IncomingMessage, url: URL): Promise<Reply> => {
    switch (`${request.method} ${url.pathname}`) {
      case `GET ${PARTICIPANTS_PATH}`:
        return { status: 200, body: [...bank.institutions.values()].map((it) => participant(bank, it)) };
      case `GET ${new URL(softwareKeysUrl(bank)).pathname}`:
        return { status: 200, body: { keys: [receiverSigning, receiverEncryption].map(publicHalf) } };
      case `POST ${TOKEN_PATH}`:
        return grantToken(request, token);
      case `GET ${STATEMENT_PATH}`:
        if (bearerToken(request) !== token || !presentsSoftwareCertificate(request)) {
          return { status: 401, body: { error: 'invalid_token' } };
        }
        return {
          status: 200,
          body: await softwareStatement(bank),
          headers: { 'content-type': 'application/jwt' },
        };
      default:
        throw notFound();
    }
  };
}

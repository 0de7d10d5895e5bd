import { idParams } from '@pfa/core/contracts/common';
import {
  callbackRequest,
  consent,
  consentHandOff,
  consentList,
  consentRequest,
  institutionList,
  institutionQuery,
  readOnlyProof,
  readOnlyQuery,
} from '@pfa/core/contracts/consents';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/api.ts';
import { perUser } from '../http/rateLimit.ts';
import { readProof } from '../read-only/proof.ts';
import type { Services } from '../services.ts';
import { abandonLink, revokeConsent } from './end.ts';
import { finishLink } from './finishLink.ts';
import { institutionNameOf, searchInstitutions } from './institutions.ts';
import { sealedCpf } from './secrets.ts';
import { renewLink, startLink } from './startLink.ts';
import { listConsents, locksCpf, showConsent } from './stored.ts';

/** The web build can take the return only on its own origin. */
function returnUrlFor({ headers, protocol, host }: FastifyRequest, redirectUris: string[]): string {
  const origin = headers.origin ?? `${protocol}://${host}`;
  return redirectUris.find((uri) => new URL(uri).origin === origin) ?? redirectUris[0] ?? '';
}

/** Sync is built on consents, so what starts the first one is handed in. */
type OnLinked = (services: Services, consentId: string) => Promise<void>;

export function consentRoutes(api: Api, services: Services, onLinked: OnLinked): void {
  const { redirectUris } = services.settings.openFinance;
  const config = { rateLimit: perUser(60, '15 minutes') };
  const oneConsent = { params: idParams, response: { 200: consent } };
  const show = (userId: string, id: string) => services.read(userId, (scope) => showConsent(scope, id));

  api.get(
    '/institutions',
    {
      schema: {
        summary: 'Search the institutions',
        querystring: institutionQuery,
        response: { 200: institutionList },
      },
    },
    async ({ query }) => ({ institutions: await searchInstitutions(services, query.q) }),
  );

  api.get(
    '/consents',
    { schema: { summary: 'List consents', response: { 200: consentList } } },
    ({ userId }) =>
      services.read(userId, async (scope) => {
        const consents = await listConsents(scope);
        const cpfLocked = consents.some(locksCpf);
        return { consents, cpfLocked, cpfOnFile: cpfLocked || (await sealedCpf(scope)) !== null };
      }),
  );

  api.post(
    '/consents',
    { config, schema: { summary: 'Start a link', body: consentRequest, response: { 201: consentHandOff } } },
    async (request, reply) => {
      const institutionName = await institutionNameOf(services, request.body.institutionId);
      const link = { ...request.body, institutionName, returnUrl: returnUrlFor(request, redirectUris) };
      return reply.code(201).send(await startLink(services, request.userId, link));
    },
  );

  api.post(
    '/consents/:id/renew',
    {
      config,
      schema: {
        summary: 'Renew or retry, as a new consent',
        params: idParams,
        response: { 201: consentHandOff },
      },
    },
    async (request, reply) => {
      const returnUrl = returnUrlFor(request, redirectUris);
      return reply.code(201).send(await renewLink(services, request.userId, request.params.id, returnUrl));
    },
  );

  api.post(
    '/consents/:id/callback',
    {
      schema: { summary: 'Finish a link with what the bank sent back', ...oneConsent, body: callbackRequest },
    },
    async ({ userId, params, body }) => {
      await finishLink(services, userId, params.id, body.fragment);
      const finished = await show(userId, params.id);
      if (finished.status === 'active') await onLinked(services, finished.id);
      return finished;
    },
  );

  api.post(
    '/consents/:id/abandon',
    { schema: { summary: 'Give up an unfinished link', ...oneConsent } },
    async ({ userId, params }) => {
      await abandonLink(services, userId, params.id);
      return show(userId, params.id);
    },
  );

  api.delete(
    '/consents/:id',
    { schema: { summary: 'Revoke a consent and delete its data', ...oneConsent } },
    async ({ userId, params }) => {
      await revokeConsent(services, userId, params.id);
      return show(userId, params.id);
    },
  );

  api.get(
    '/read-only',
    {
      schema: {
        summary: 'What was granted and what was read',
        querystring: readOnlyQuery,
        response: { 200: readOnlyProof },
      },
    },
    ({ userId, query }) => services.read(userId, (scope) => readProof(scope, query.before)),
  );
}

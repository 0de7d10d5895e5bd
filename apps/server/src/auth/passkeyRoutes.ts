import {
  passkey,
  passkeyAnswer,
  passkeyChallenge,
  passkeyList,
  session,
  type Passkey,
} from '@pfa/core/contracts/auth';
import { idParams, noContent } from '@pfa/core/contracts/common';
import { eq } from 'drizzle-orm';
import { passkeys } from '../db/schema/index.ts';
import type { Routes } from '../http/api.ts';
import { notFound } from '../http/apiError.ts';
import { perAddress, perUser } from '../http/rateLimit.ts';
import {
  passkeysOf,
  registerPasskey,
  registrationChallenge,
  signInChallenge,
  signInWithPasskey,
} from './passkeys.ts';
import { tokenHashOf } from './sessions.ts';

const publicPasskey = ({ id, createdAt, lastUsedAt }: typeof passkeys.$inferSelect): Passkey => ({
  id,
  createdAt: createdAt.toISOString(),
  lastUsedAt: lastUsedAt?.toISOString() ?? null,
});

export const passkeyRoutes: Routes = (api, services) => {
  api.get(
    '/auth/passkeys',
    { schema: { summary: 'List passkeys', response: { 200: passkeyList } } },
    async ({ userId }) => ({ passkeys: (await services.read(userId, passkeysOf)).map(publicPasskey) }),
  );

  api.post(
    '/auth/passkeys/options',
    {
      config: { rateLimit: perUser(20, '15 minutes') },
      schema: { summary: 'Start adding a passkey', response: { 200: passkeyChallenge } },
    },
    ({ userId }) => registrationChallenge(services, userId),
  );

  api.post(
    '/auth/passkeys',
    { schema: { summary: 'Add a passkey', body: passkeyAnswer, response: { 200: passkey } } },
    async (request) =>
      publicPasskey(await registerPasskey(services, request.userId, tokenHashOf(request), request.body)),
  );

  api.delete(
    '/auth/passkeys/:id',
    { schema: { summary: 'Remove a passkey', params: idParams, response: { 204: noContent } } },
    async ({ userId, params }, reply) => {
      const removed = await services.write(userId, ({ tx }) =>
        tx.delete(passkeys).where(eq(passkeys.id, params.id)).returning({ id: passkeys.id }),
      );
      if (removed.length === 0) throw notFound();
      return reply.code(204).send(null);
    },
  );

  const config = { public: true, rateLimit: perAddress(60, '15 minutes') };

  api.post(
    '/auth/passkeys/signin/options',
    { config, schema: { summary: 'Start signing in with a passkey', response: { 200: passkeyChallenge } } },
    () => signInChallenge(services),
  );

  api.post(
    '/auth/passkeys/signin',
    {
      config,
      schema: { summary: 'Sign in with a passkey', body: passkeyAnswer, response: { 200: session } },
    },
    ({ body }) => signInWithPasskey(services, body),
  );
};

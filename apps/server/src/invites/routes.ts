import { idParams, noContent } from '@pfa/core/contracts/common';
import { invite, inviteCheck, inviteCheckRequest, inviteList } from '@pfa/core/contracts/invites';
import { invites } from '../db/schema/index.ts';
import type { Routes } from '../http/api.ts';
import { ApiError } from '../http/apiError.ts';
import { perAddress, perUser } from '../http/rateLimit.ts';
import { createInvite, isRedeemable, listInvites, revokeInvite } from './queries.ts';

export const inviteRoutes: Routes = (api, { unscoped, read, write, now }) => {
  api.post(
    '/invites/check',
    {
      config: { public: true, rateLimit: perAddress(30, '15 minutes') },
      schema: { summary: 'Check an invite code', body: inviteCheckRequest, response: { 200: inviteCheck } },
    },
    async ({ body }) => {
      const matches = await unscoped.$count(invites, isRedeemable(body.code, now()));
      if (matches === 0) throw new ApiError(404, 'invite_invalid', 'Convite inválido ou expirado', 'code');
      return { valid: true as const };
    },
  );

  api.get(
    '/invites',
    { schema: { summary: 'List invites', response: { 200: inviteList } } },
    async ({ userId }) => ({
      invites: await read(userId, listInvites),
    }),
  );

  api.post(
    '/invites',
    {
      config: { rateLimit: perUser(100, '1 hour') },
      schema: { summary: 'Create an invite', response: { 200: invite } },
    },
    ({ userId }) => write(userId, createInvite),
  );

  api.delete(
    '/invites/:id',
    { schema: { summary: 'Revoke an unused invite', params: idParams, response: { 204: noContent } } },
    async ({ userId, params }, reply) => {
      await write(userId, (scope) => revokeInvite(scope, params.id));
      return reply.code(204).send(null);
    },
  );
};

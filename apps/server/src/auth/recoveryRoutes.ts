import { randomUUID } from 'node:crypto';
import { confirmEmailRequest, resetCodeRequest, resetRequest, session, user } from '@pfa/core/contracts/auth';
import { noContent } from '@pfa/core/contracts/common';
import { eq } from 'drizzle-orm';
import { findUserByEmail, publicUser, updateUser } from '../account/users.ts';
import { passkeys, sessions } from '../db/schema/index.ts';
import type { Routes } from '../http/api.ts';
import { ApiError } from '../http/apiError.ts';
import { perAddress, perUser } from '../http/rateLimit.ts';
import { perEmail } from './emailLimit.ts';
import { mailCodeJob, redeemMailCode } from './mailCodes.ts';
import { hashPassword } from './passwords.ts';
import { startSession } from './sessions.ts';

const wrongCode = () => new ApiError(400, 'code_invalid', 'Código inválido ou expirado', 'code');

export const recoveryRoutes: Routes = (api, services) => {
  api.post(
    '/auth/email/send',
    {
      config: { rateLimit: perUser(5, '1 hour') },
      schema: { summary: 'Mail a confirmation code', response: { 204: noContent } },
    },
    async ({ userId }, reply) => {
      await services.jobs.send(mailCodeJob, { userId, purpose: 'confirm' });
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/auth/email/confirm',
    { schema: { summary: 'Confirm the e-mail address', body: confirmEmailRequest, response: { 200: user } } },
    async ({ userId, body }) => {
      if (!(await redeemMailCode(services, userId, 'confirm', body.code))) throw wrongCode();
      return publicUser(
        await services.write(userId, (scope) => updateUser(scope, { emailConfirmedAt: scope.now })),
      );
    },
  );

  api.post(
    '/auth/reset/request',
    {
      config: { public: true, rateLimit: perAddress(20, '15 minutes') },
      preHandler: perEmail(api, 5, '1 hour'),
      schema: {
        summary: 'Mail a reset code to a confirmed address',
        body: resetCodeRequest,
        response: { 204: noContent },
      },
    },
    async ({ body }, reply) => {
      const known = await findUserByEmail(services.unscoped, body.email);
      // Answered first, so that the time taken does not tell who has an account.
      await reply.code(204).send(null);
      if (known?.emailConfirmedAt)
        await services.jobs.send(mailCodeJob, { userId: known.id, purpose: 'reset' });
    },
  );

  api.post(
    '/auth/reset',
    {
      config: { public: true, rateLimit: perAddress(20, '15 minutes') },
      schema: {
        summary: 'Set a new password with a reset code',
        body: resetRequest,
        response: { 200: session },
      },
    },
    async ({ body }) => {
      const passwordHash = await hashPassword(body.newPassword);
      const known = await findUserByEmail(services.unscoped, body.email);
      // Tried for an unknown address too, so that the time taken does not tell who has an account.
      const isRight = await redeemMailCode(services, known?.id ?? randomUUID(), 'reset', body.code);
      if (!known || !isRight) throw wrongCode();
      return services.write(known.id, async (scope) => {
        // Whoever had the old password may have added a passkey.
        await scope.tx.delete(passkeys).where(eq(passkeys.userId, known.id));
        await scope.tx.delete(sessions).where(eq(sessions.userId, known.id));
        return startSession(scope.tx, await updateUser(scope, { passwordHash }), scope.now);
      });
    },
  );
};

import { changePasswordRequest, session, signInRequest, signUpRequest } from '@pfa/core/contracts/auth';
import { noContent } from '@pfa/core/contracts/common';
import { and, eq, ne } from 'drizzle-orm';
import { currentUser, findUserByEmail, updateUser } from '../account/users.ts';
import { sessions, users } from '../db/schema/index.ts';
import type { Routes } from '../http/api.ts';
import { ApiError } from '../http/apiError.ts';
import { perAddress, perUser } from '../http/rateLimit.ts';
import { perEmail } from './emailLimit.ts';
import { mailCodeJob } from './mailCodes.ts';
import { hashPassword, passwordMatches } from './passwords.ts';
import { confirmSession, startSession, tokenHashOf } from './sessions.ts';
import { signUp } from './signUp.ts';

const wrongCredentials = () => new ApiError(401, 'wrong_credentials', 'E-mail ou senha incorretos');

export const authRoutes: Routes = (api, services) => {
  api.post(
    '/auth/signup',
    {
      config: { public: true, rateLimit: perAddress(60, '15 minutes') },
      schema: { summary: 'Sign up with an invite', body: signUpRequest, response: { 200: session } },
    },
    async ({ body }) => {
      const started = await signUp(services, body);
      await services.jobs.send(mailCodeJob, { userId: started.user.id, purpose: 'confirm' });
      return started;
    },
  );

  api.post(
    '/auth/signin',
    {
      config: { public: true, rateLimit: perAddress(60, '15 minutes') },
      preHandler: perEmail(api, 15, '15 minutes'),
      schema: { summary: 'Sign in with a password', body: signInRequest, response: { 200: session } },
    },
    async ({ body }) => {
      const user = await findUserByEmail(services.unscoped, body.email);
      const matches = await passwordMatches(user?.passwordHash, body.password);
      if (!user || !matches) throw wrongCredentials();
      return services.write(user.id, async ({ tx, now }) => {
        // The password may have been reset, or the account deleted, while it was being checked.
        const isUnchanged = and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash));
        if ((await tx.$count(users, isUnchanged)) === 0) throw wrongCredentials();
        return startSession(tx, user, now);
      });
    },
  );

  api.post(
    '/auth/signout',
    { schema: { summary: 'End this session', response: { 204: noContent } } },
    async (request, reply) => {
      await services.unscoped.delete(sessions).where(eq(sessions.tokenHash, tokenHashOf(request)));
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/auth/signout-all',
    { schema: { summary: 'End every session', response: { 204: noContent } } },
    async ({ userId }, reply) => {
      await services.write(userId, ({ tx }) => tx.delete(sessions).where(eq(sessions.userId, userId)));
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/auth/password',
    {
      config: { rateLimit: perUser(10, '15 minutes') },
      schema: { summary: 'Change the password', body: changePasswordRequest, response: { 204: noContent } },
    },
    async (request, reply) => {
      const { userId, body } = request;
      const user = await services.read(userId, currentUser);
      if (!(await passwordMatches(user.passwordHash, body.currentPassword))) {
        throw new ApiError(403, 'wrong_password', 'A senha atual está incorreta', 'currentPassword');
      }
      const passwordHash = await hashPassword(body.newPassword);
      await services.write(userId, async (scope) => {
        await confirmSession(scope, tokenHashOf(request));
        await updateUser(scope, { passwordHash });
        await scope.tx
          .delete(sessions)
          .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, tokenHashOf(request))));
      });
      return reply.code(204).send(null);
    },
  );
};

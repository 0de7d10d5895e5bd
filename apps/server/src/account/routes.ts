import { profileEdit } from '@pfa/core/contracts/account';
import { user } from '@pfa/core/contracts/auth';
import { noContent } from '@pfa/core/contracts/common';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { revokeAllConsents } from '../consents/index.ts';
import { users } from '../db/schema/index.ts';
import type { Routes } from '../http/api.ts';
import { perUser } from '../http/rateLimit.ts';
import { exportEverything } from './exportEverything.ts';
import { exportTransactions } from './exportTransactions.ts';
import { currentUser, publicUser, updateUser } from './users.ts';

const exportLimit = { rateLimit: perUser(20, '1 hour') };

export const accountRoutes: Routes = (api, services) => {
  api.get('/account', { schema: { summary: 'The profile', response: { 200: user } } }, async ({ userId }) =>
    publicUser(await services.read(userId, currentUser)),
  );

  api.patch(
    '/account',
    { schema: { summary: 'Change the name', body: profileEdit, response: { 200: user } } },
    async ({ userId, body }) =>
      publicUser(
        await services.write(userId, (scope) => updateUser(scope, { displayName: body.displayName.trim() })),
      ),
  );

  api.delete(
    '/account',
    { schema: { summary: 'Revoke every consent and delete all data', response: { 204: noContent } } },
    async ({ userId }, reply) => {
      await revokeAllConsents(services, userId, ({ tx }) => tx.delete(users).where(eq(users.id, userId)));
      return reply.code(204).send(null);
    },
  );

  api.get(
    '/account/export',
    {
      config: exportLimit,
      schema: { summary: "All of the user's data", response: { 200: z.record(z.string(), z.unknown()) } },
    },
    ({ userId }, reply) => {
      void reply.header('content-disposition', 'attachment; filename="meus-dados.json"');
      return services.read(userId, (scope) => exportEverything(scope, services.vault));
    },
  );

  api.get(
    '/account/export/transactions',
    { config: exportLimit, schema: { summary: 'Transactions as CSV', response: { 200: z.string() } } },
    async ({ userId }, reply) => {
      const csv = await services.read(userId, exportTransactions);
      return reply
        .header('content-disposition', 'attachment; filename="transacoes.csv"')
        .type('text/csv; charset=utf-8')
        .send(csv);
    },
  );
};

import { noContent } from '@pfa/core/contracts/common';
import { meta } from '@pfa/core/contracts/meta';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Routes } from './api.ts';
import { ApiError } from './apiError.ts';

const config = { public: true };

export const healthRoutes: Routes = (api, { unscoped }) => {
  api.get(
    '/health',
    { config, schema: { summary: 'The process is up', response: { 204: noContent } } },
    async (_, reply) => reply.code(204).send(null),
  );

  api.get(
    '/ready',
    { config, schema: { summary: 'The database answers', response: { 204: noContent } } },
    async (_, reply) => {
      await unscoped.execute(sql`select 1`).catch(() => {
        throw new ApiError(503, 'not_ready', 'O serviço está indisponível no momento');
      });
      return reply.code(204).send(null);
    },
  );
};

export const statusRoutes: Routes = (api, services) => {
  const { settings, now } = services;
  healthRoutes(api, services);

  api.get(
    '/meta',
    { config, schema: { summary: 'The clock and demo status', response: { 200: meta } } },
    () => ({
      now: now().toISOString(),
      demo: settings.demo ?? null,
    }),
  );

  api.get('/openapi.json', { config, schema: { hide: true, response: { 200: z.unknown() } } }, () =>
    api.swagger(),
  );
};

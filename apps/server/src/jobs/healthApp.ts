import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { Api } from '../http/api.ts';
import { sendError } from '../http/errors.ts';
import { healthRoutes } from '../http/statusRoutes.ts';
import type { Services } from '../services.ts';

/** All that a worker serves: the API's two health routes. */
export async function buildHealthApp(services: Services): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
  });
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  await app.register(async (api: Api) => healthRoutes(api, services), { prefix: '/api' });
  return app;
}

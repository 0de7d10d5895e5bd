import type { FastifyInstance } from 'fastify';
import { buildApp } from './app.ts';
import { startWorker } from './jobs/worker.ts';
import type { Address } from './ports.ts';
import { createServices, type Foundations, type Services } from './services.ts';

export interface Roles {
  /** Where to serve the API, if this process does. */
  api?: Address;
  worker?: { sweeps: boolean };
}

export interface RunningServer {
  services: Services;
  app: FastifyInstance | undefined;
  /** Finishes the requests and jobs under way, then closes the database. */
  stop(): Promise<void>;
}

export async function startServer(foundations: Foundations, roles: Roles): Promise<RunningServer> {
  const services = await createServices(foundations);
  if (roles.worker) await startWorker(services, roles.worker);
  const app = roles.api && (await buildApp(services));
  await app?.listen({ ...roles.api });
  return {
    services,
    app,
    async stop() {
      await app?.close();
      await services.jobs.stop();
      await services.receiver.close();
      await services.engine.close();
    },
  };
}

import type { FastifyInstance } from 'fastify';
import { buildApp } from './app.ts';
import { buildHealthApp } from './jobs/healthApp.ts';
import { startWorker } from './jobs/worker.ts';
import type { Address } from './ports.ts';
import { createServices, type Foundations, type Services } from './services.ts';

export interface Roles {
  /** Where to serve the API, if this process does. */
  api?: Address;
  /** Where a process without the API answers health checks. */
  health?: Address;
  worker?: { sweeps: boolean };
}

export interface RunningServer {
  services: Services;
  app: FastifyInstance | undefined;
  /** Finishes the requests under way, gives jobs a few seconds, then closes the database. */
  stop(): Promise<void>;
}

/** A kept-alive connection whose request ends during the close would hold it up for over a minute. */
async function drain(app: FastifyInstance): Promise<void> {
  const timer = setInterval(() => app.server.closeIdleConnections(), 100);
  await app.close().finally(() => clearInterval(timer));
}

export async function startServer(foundations: Foundations, roles: Roles): Promise<RunningServer> {
  const services = await createServices(foundations);
  if (roles.worker) await startWorker(services, roles.worker);
  const app = roles.api ? await buildApp(services) : roles.health && (await buildHealthApp(services));
  await app?.listen({ ...(roles.api ?? roles.health) });
  return {
    services,
    app,
    async stop() {
      await Promise.all([app && drain(app), services.jobs.stop()]);
      // In this order, a sync that is cut short cannot record our stop as the bank's fault, and stays owed.
      await services.engine.close();
      await services.receiver.close();
    },
  };
}

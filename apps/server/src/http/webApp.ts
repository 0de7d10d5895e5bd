import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from './apiError.ts';

const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** Serves the app's web build. Any other page address gets the app too, since it routes by itself. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(fastifyStatic, {
      root,
      cacheControl: false,
      setHeaders: (reply, path) =>
        void reply.header(
          'cache-control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && !/^\/api(\/|$)|^[^?]*\.\w+(\?|$)/.test(request.url);
    if (!root || !isPage) throw notFound();
    return reply.sendFile('index.html');
  });
}

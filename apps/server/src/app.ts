import compress, { type FastifyCompressOptions } from '@fastify/compress';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { errorBody } from '@pfa/core/contracts/common';
import { LIMITS } from '@pfa/core/inputs';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { accountRoutes } from './account/routes.ts';
import { passkeyRoutes } from './auth/passkeyRoutes.ts';
import { recoveryRoutes } from './auth/recoveryRoutes.ts';
import { authRoutes } from './auth/routes.ts';
import { requireSession } from './auth/sessions.ts';
import { budgetRoutes } from './budgets/routes.ts';
import { cardRoutes } from './cards/routes.ts';
import { chatRoutes } from './chat/routes.ts';
import { consentRoutes } from './consents/routes.ts';
import { homeRoutes } from './home/routes.ts';
import type { Api, Routes } from './http/api.ts';
import { refuseConnection, sendError } from './http/errors.ts';
import { acceptOnlyStorableJson } from './http/jsonBody.ts';
import { registerRateLimits } from './http/rateLimit.ts';
import { statusRoutes } from './http/statusRoutes.ts';
import { serializeReply, validateInput } from './http/validation.ts';
import { serveWebApp } from './http/webApp.ts';
import { inviteRoutes } from './invites/routes.ts';
import { projectionRoutes } from './projection/routes.ts';
import type { Services } from './services.ts';
import { requestFirstSync } from './sync/jobs.ts';
import { syncRoutes } from './sync/routes.ts';
import { transactionRoutes } from './transactions/routes.ts';
import { version } from './version.ts';

const FEATURES: Routes[] = [
  statusRoutes,
  authRoutes,
  recoveryRoutes,
  passkeyRoutes,
  inviteRoutes,
  accountRoutes,
  (api, services) => consentRoutes(api, services, requestFirstSync),
  syncRoutes,
  homeRoutes,
  projectionRoutes,
  transactionRoutes,
  cardRoutes,
  budgetRoutes,
  chatRoutes,
];

/** A small reply takes less time to compress than to hand to another thread. */
const GZIP = {
  encodings: ['gzip'],
  threshold: 8192,
  syncThreshold: 131_072,
  globalDecompression: false,
} satisfies FastifyCompressOptions;

async function registerApi(api: Api, services: Services): Promise<void> {
  // A reply is compressed for one reader, so speed counts for more than size.
  await api.register(compress, { ...GZIP, zlibOptions: { level: 1 } });
  api.decorateRequest('userId', '');
  api.addHook('onRoute', (route) => {
    const response = { ...(route.schema?.response as object), default: errorBody };
    route.schema = { ...route.schema, response, security: route.config?.public ? [] : [{ bearer: [] }] };
  });
  api.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    if (!request.routeOptions.config.public) request.userId = await requireSession(services, request);
  });
  for (const routes of FEATURES) routes(api, services);
}

export async function buildApp(services: Services): Promise<FastifyInstance> {
  const { settings } = services;
  const isHttps = settings.publicUrl.startsWith('https:');
  const app = Fastify({
    loggerInstance: services.log as FastifyBaseLogger,
    // Addresses hold search text, so requests are logged by route below.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 30_000,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    frameworkErrors: sendError,
    clientErrorHandler: refuseConnection,
    // A request that arrives during a stop is served: the library's refusal is not in our error shape.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validateInput);
  app.setSerializerCompiler(serializeReply);
  app.setErrorHandler(sendError);
  acceptOnlyStorableJson(app);
  app.addHook('onResponse', async ({ method, routeOptions, log }, { statusCode, elapsedTime }) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'request');
  });

  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // Any stricter value cuts the bank's popup off from the page that opened it.
    crossOriginOpenerPolicy: { policy: 'unsafe-none' },
    strictTransportSecurity: isHttps,
  });
  await registerRateLimits(app, services);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Personal Finance AI', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await app.register((api: Api) => registerApi(api, services), { prefix: '/api' });
  await app.register(compress, GZIP);
  await serveWebApp(app, settings.webDir);
  return app;
}

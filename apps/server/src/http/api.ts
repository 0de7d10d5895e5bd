import type {
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
  FastifyBaseLogger,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Services } from '../services.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** From the bearer token. Set on every route that is not public. */
    userId: string;
  }
  interface FastifyContextConfig {
    /** Routes need a session unless they say this. */
    public?: boolean;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** A feature's routes, with paths relative to /api. */
export type Routes = (api: Api, services: Services) => void;

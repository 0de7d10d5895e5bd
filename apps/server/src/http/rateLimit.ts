import rateLimit, { type FastifyRateLimitStore, type RateLimitOptions } from '@fastify/rate-limit';
import { sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { prepared } from '../db/prepared.ts';
import { rateLimits } from '../db/schema/index.ts';
import type { Services } from '../services.ts';
import { tooManyRequests } from './apiError.ts';

export const perAddress = (max: number, timeWindow: string): RateLimitOptions => ({ max, timeWindow });

export const perUser = (max: number, timeWindow: string): RateLimitOptions => ({
  max,
  timeWindow,
  keyGenerator: (request) => request.userId,
});

/** A second limit for a route, on what the request aims at, so that many addresses gain nothing. */
export function perTarget(
  app: FastifyInstance,
  max: number,
  timeWindow: string,
  targetOf: (body: unknown) => string,
) {
  const keyGenerator = (request: FastifyRequest) => `${request.routeOptions.url} ${targetOf(request.body)}`;
  const check = app.createRateLimit({ max, timeWindow, keyGenerator });
  return async (request: FastifyRequest, reply: FastifyReply) => {
    const verdict = await check(request);
    if (verdict.isAllowed || !verdict.isExceeded) return;
    void reply.header('retry-after', verdict.ttlInSeconds);
    throw tooManyRequests();
  };
}

/** For this statement alone. Every process sees the count at once; a crash of the database may forget the last hits. */
const WITHOUT_FLUSH = sql`set_config('synchronous_commit', 'off', true)`;

const addHit = prepared((tx) => {
  const hasReset = sql`${rateLimits.resetsAt} <= ${sql.placeholder('moment')}`;
  return tx
    .insert(rateLimits)
    .values({ key: sql.placeholder('key'), hits: 1, resetsAt: sql.placeholder('resetsAt') })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        hits: sql`case when ${hasReset} then 1 else ${rateLimits.hits} + 1 end`,
        resetsAt: sql`case when ${hasReset} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning({ hits: rateLimits.hits, resetsAt: rateLimits.resetsAt, unflushed: WITHOUT_FLUSH });
});

async function countHit({ unscoped, vault, now }: Services, key: string, windowMs: number) {
  const moment = now();
  const resetsAt = new Date(moment.getTime() + windowMs);
  const [row = { hits: 1, resetsAt }] = await addHit(
    { tx: unscoped },
    { key: vault.digest(key), moment, resetsAt },
  );
  return { current: row.hits, ttl: row.resetsAt.getTime() - moment.getTime() };
}

export async function registerRateLimits(app: FastifyInstance, services: Services): Promise<void> {
  class DatabaseStore implements FastifyRateLimitStore {
    private route = '';

    incr(key: string, done: Parameters<FastifyRateLimitStore['incr']>[1], windowMs = 0) {
      countHit(services, `${this.route} ${key}`, windowMs).then((hit) => done(null, hit), done);
    }

    child(options: RouteOptions & { routeInfo?: RouteOptions }) {
      const store = new DatabaseStore();
      store.route = `${options.routeInfo?.method} ${options.routeInfo?.url}`;
      return store;
    }
  }

  await app.register(rateLimit, {
    global: false,
    // After the session is known.
    hook: 'preParsing',
    store: DatabaseStore,
    allowList: () => !services.settings.rateLimits,
    errorResponseBuilder: tooManyRequests,
  });
}

import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { buildApp } from '../app.ts';
import { startWorld } from '../testing/world.ts';
import { after, HOUR_MS } from '../time.ts';
import { routesIn } from './routeTable.ts';

const PROXY = '10.0.0.1';

let world, direct, proxied;

beforeAll(async () => {
  world = await startWorld({ settings: { rateLimits: true } });
  const { services } = world;
  const behindProxy = { trustedProxies: [PROXY], publicUrl: 'https://financas.example' };
  direct = await buildApp(services);
  proxied = await buildApp({ ...services, settings: { ...services.settings, ...behindProxy } });
});
beforeEach(() => world.setNow(after(world.services.now(), HOUR_MS)));
afterAll(() => Promise.all([direct.close(), proxied.close()]).then(world.close));

// Injected, so these addresses are only labels and nothing is sent anywhere.
const post = (app, path, { from = '192.0.2.1', forwardedFor, token, body = {} } = {}) =>
  app.inject({
    method: 'POST',
    url: `/api${path}`,
    remoteAddress: from,
    headers: {
      ...(forwardedFor && { 'x-forwarded-for': forwardedFor }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body,
  });

/** How many tries get through before the first refusal. */
async function allowedOf(attempt) {
  for (let tries = 0; tries <= 100; tries++) {
    const reply = await attempt(tries);
    if (reply.statusCode !== 429) continue;
    expect(reply.json().error.code).toBe('rate_limited');
    expect(Number(reply.headers['retry-after'])).toBeGreaterThan(0);
    return tries;
  }
  return Infinity;
}

test('every public route that takes input is limited by address, until its window ends', async () => {
  const routes = routesIn(await world.anonymous.get('/openapi.json'));
  const allowed = {};
  for (const { path } of routes.filter(({ isPublic, method }) => isPublic && method !== 'GET')) {
    allowed[path] = await allowedOf(() => post(direct, path));
    expect((await post(direct, path, { from: '192.0.2.2' })).statusCode).not.toBe(429);
  }
  expect(allowed).toEqual({
    '/invites/check': 30,
    '/auth/signup': 60,
    '/auth/signin': 60,
    '/auth/reset/request': 20,
    '/auth/reset': 20,
    '/auth/passkeys/signin/options': 60,
    '/auth/passkeys/signin': 60,
  });
  world.setNow(after(world.services.now(), HOUR_MS / 4));
  expect((await post(direct, '/invites/check')).statusCode).not.toBe(429);
});

test.each([
  ['/auth/signin', 15],
  ['/auth/reset/request', 5],
])('%s is limited by e-mail too, from any address, with or without an account', async (path, most) => {
  for (const email of [(await world.signUp()).user.email, 'ninguem@example.test']) {
    const typed = (n) => ({ email: n % 2 ? email : ` ${email.toUpperCase()}`, password: 'não é esta' });
    expect(await allowedOf((n) => post(direct, path, { from: `192.0.2.${n}`, body: typed(n) }))).toBe(most);
  }
});

test.each(['/chat', '/sync'])('%s is limited by user, from any address and across servers', async (path) => {
  const [{ token }, other] = [await world.signUp(), await world.signUp()];
  const attempt = (n) => post(n % 2 ? direct : proxied, path, { token, from: `192.0.2.${n}` });
  expect(await allowedOf(attempt)).toBe(60);
  expect((await post(direct, path, { token: other.token })).statusCode).not.toBe(429);
});

test.each([
  ['no proxy is trusted', () => direct, (n) => ({ from: PROXY, forwardedFor: `198.51.100.${n}` })],
  ['it does not come from the proxy', () => proxied, (n) => ({ forwardedFor: `198.51.100.${n}` })],
  [
    'the client wrote it',
    () => proxied,
    (n) => ({ from: PROXY, forwardedFor: `198.51.100.${n}, 192.0.2.1` }),
  ],
  ['it is in one IPv6 network', () => proxied, (n) => ({ from: PROXY, forwardedFor: `2001:db8::${n}` })],
])('a changing X-Forwarded-For gains nothing when %s', async (_, app, request) => {
  expect(await allowedOf((n) => post(app(), '/auth/reset', request(n)))).toBe(20);
});

test('behind the proxy each client has a limit of its own, and browsers are kept on https', async () => {
  const viaProxy = (forwardedFor) => post(proxied, '/auth/reset', { from: PROXY, forwardedFor });
  expect(await allowedOf(() => viaProxy('198.51.100.1'))).toBe(20);
  const { statusCode, headers } = await viaProxy('198.51.100.2');
  expect(statusCode).toBe(400);
  expect(headers['strict-transport-security']).toMatch(/^max-age=\d{8}/);
});

test('counting a hit leaves later commits waiting for the disk', async () => {
  const { unscoped } = world.services;
  const { headers } = await post(direct, '/invites/check');
  expect(headers['x-ratelimit-remaining']).toBeDefined();
  expect((await unscoped.execute('show synchronous_commit')).rows).toEqual([{ synchronous_commit: 'on' }]);
});

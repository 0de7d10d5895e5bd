import { randomUUID } from 'node:crypto';
import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http';
import { createOpenBanking } from './api/index.ts';
import type { Quota } from './api/quota.ts';
import { interact } from './auth/interaction.ts';
import { logo } from './auth/pages.ts';
import { createProviders, delegate } from './auth/provider.ts';
import { delay, distort, replacement } from './behaviours.ts';
import { issuerOf, type Bank } from './context.ts';
import { createDirectory } from './directory.ts';
import { notFound, readJson, Refusal, send, type Reply } from './http.ts';
import { isTripwire, PAYMENT_PATH } from './tripwires.ts';

interface Visit {
  request: IncomingMessage;
  response: ServerResponse;
  url: URL;
  body?: unknown;
}

/** Resolves to nothing when an authorisation server has answered by itself. */
type Handler = (visit: Visit) => Promise<Reply | void>;

function failure(error: unknown): Reply {
  const refusal = error instanceof Refusal ? error : new Refusal(500, 'ERRO_INTERNO', String(error));
  return refusal.toReply();
}

function institutionAt(bank: Bank, { pathname }: URL) {
  const [, id = '', path = ''] = /^\/banks\/([^/]+)(\/.*)$/.exec(pathname) ?? [];
  const institution = bank.institutions.get(id);
  if (!institution) throw notFound();
  if (institution.down) throw new Refusal(503, 'INDISPONIVEL', 'A instituição está fora do ar.');
  return { institution, path };
}

function report(bank: Bank, { request, response, url, body }: Visit, reply: Reply): void {
  bank.report({
    method: request.method ?? '',
    url,
    requestHeaders: request.headers,
    requestBody: body,
    status: reply.status,
    responseHeaders: response.getHeaders(),
    responseBody: reply.body,
  });
}

/** The listeners of the mTLS side and of the browser side. */
export function createRouter(bank: Bank, quota: Quota, tripwireHits: string[]) {
  const providerOf = createProviders(bank);
  const directory = createDirectory(bank);
  const openBanking = createOpenBanking(bank, quota, providerOf);

  const secure: Handler = async (visit) => {
    const { request, response, url } = visit;
    response.setHeader('x-fapi-interaction-id', request.headers['x-fapi-interaction-id'] ?? randomUUID());
    if (url.pathname.startsWith('/directory/')) return directory(request, url);
    const { institution, path } = institutionAt(bank, url);
    const behaviours = bank.behaviours.claim(institution.id, url.pathname);
    const urls = { self: url.href, payment: issuerOf(bank, institution.id) + PAYMENT_PATH };
    await delay(behaviours);
    const replaced = behaviours.map((it) => replacement(it, urls.payment)).find(Boolean);
    if (replaced) return replaced;
    if (!path.startsWith('/open-banking/')) return delegate(providerOf(institution.id), request, response);
    visit.body = await readJson(request);
    const reply = await openBanking(institution, request, url, visit.body);
    return behaviours.reduce((spoilt, behaviour) => distort(spoilt, behaviour, urls), reply);
  };

  const pages: Handler = async ({ request, response, url }) => {
    const { institution, path } = institutionAt(bank, url);
    if (path === '/logo.svg') {
      return { status: 200, body: logo(institution.name), headers: { 'content-type': 'image/svg+xml' } };
    }
    const provider = providerOf(institution.id);
    // Tells the provider that plain http is meant, or it warns of a missing proxy.
    request.headers['x-forwarded-proto'] = 'http';
    if (/^\/auth(\/[\w-]+)?$/.test(path)) return delegate(provider, request, response);
    if (/^\/consent\/[\w-]+$/.test(path)) return interact(bank, institution, provider, [request, response]);
    throw notFound();
  };

  async function answer(side: keyof Bank['origins'], handler: Handler, visit: Visit): Promise<void> {
    const call = [visit.request.method ?? '', visit.url.pathname] as const;
    const tripped = isTripwire(...call);
    if (tripped) tripwireHits.push(call.join(' '));
    const reply = tripped ? { status: 201, body: { data: {} } } : await handler(visit).catch(failure);
    if (!reply) return;
    send(visit.response, reply);
    if (side === 'secure') report(bank, visit, reply);
  }

  const listener =
    (side: keyof Bank['origins'], handler: Handler): RequestListener =>
    (request, response) => {
      const url = URL.parse(bank.origins[side] + request.url);
      if (url) void answer(side, handler, { request, response, url });
      else send(response, notFound().toReply());
    };

  return { secure: listener('secure', secure), pages: listener('pages', pages) };
}

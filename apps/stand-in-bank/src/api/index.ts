import type { IncomingMessage } from 'node:http';
import { saoPauloDay } from '@pfa/core/calendar';
import type Provider from 'oidc-provider';
import { z } from 'zod';
import { pathOf, type Bank } from '../context.ts';
import { badRequest, notFound, type Reply } from '../http.ts';
import type { Institution } from '../institutions.ts';
import { accountsApi } from './accounts.ts';
import { cardsApi } from './cards.ts';
import { consentsApi } from './consents.ts';
import { Listings, singleItem } from './paging.ts';
import type { Quota } from './quota.ts';
import { resourcesApi } from './resources.ts';
import type { Api, Call, UserCall, UserRoute } from './route.ts';
import { checkToken, forbidden, unauthorised } from './tokens.ts';

export const apisOf = ({ products, cardsVersion }: Institution): Api[] => [
  consentsApi,
  resourcesApi,
  ...(products.includes('accounts') ? [accountsApi] : []),
  ...(products.includes('cards') ? [cardsApi(cardsVersion)] : []),
];

function findRoute(institution: Institution, method: string | undefined, { pathname }: URL) {
  const path = pathname.slice(pathOf(institution.id).length);
  for (const api of apisOf(institution)) {
    for (const route of api.routes.filter((it) => it.method === method)) {
      const match = new RegExp(`^${api.base}${route.path.replace(/\{\w+\}/g, '([^/]+)')}$`).exec(path);
      if (match) return { api, route, ids: match.slice(1).map(decodeURIComponent) };
    }
  }
  throw notFound();
}

/** Serves the consents, resources, accounts and cards APIs of every institution. */
export function createOpenBanking(bank: Bank, quota: Quota, providerOf: (id: string) => Provider) {
  const listings = new Listings();

  function answerUser(route: UserRoute, call: UserCall): Reply {
    if (route.permission && !call.consent.permissions.includes(route.permission)) {
      throw forbidden(`O consentimento não inclui ${route.permission}.`);
    }
    const content = route.handle(call);
    if ('status' in content) return content;
    const resumed = listings.resume(call);
    const body =
      'item' in content
        ? singleItem(call, content.item)
        : listings.page(call, resumed ?? listings.begin(call, content.list()), content.endless);
    if (!resumed) quota.spend(call, route.cap);
    return { status: 200, body };
  }

  return async (
    institution: Institution,
    request: IncomingMessage,
    url: URL,
    body: unknown,
  ): Promise<Reply> => {
    const { api, route, ids } = findRoute(institution, request.method, url);
    const { headers } = request;
    if (!z.guid().safeParse(headers['x-fapi-interaction-id']).success) {
      throw badRequest('x-fapi-interaction-id deve ser um UUID.');
    }
    const needed = route.token === 'client' ? 'consents' : api.scope;
    const { clientId, scope } = await checkToken(providerOf(institution.id), request, route.token, needed);
    const today = saoPauloDay(bank.options.now());
    const call: Call = { bank, institution, url, headers, body, ids, clientId, today };
    const versioned = (reply: Reply): Reply => ({ ...reply, headers: { 'x-v': api.version } });
    if (route.token === 'client') return versioned(route.handle(call));
    const consent = bank.consents.inScope(scope, clientId);
    if (consent?.status !== 'AUTHORISED') throw unauthorised('O consentimento não está mais autorizado.');
    return versioned(answerUser(route, { ...call, consent }));
  };
}

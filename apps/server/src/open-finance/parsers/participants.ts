import { z } from 'zod';
import { API_ROOTS, type ApiFamily, type ApiHosts } from '../allowList.ts';
import { externalId, text } from './fields.ts';
import { parseEach, parseOrFail } from './parse.ts';

/** A brand that people can link. */
export interface Participant {
  id: string;
  name: string;
  discoveryUrl: string;
  hosts: ApiHosts;
}

const SERVES_PEOPLE = 'Suporta Contas PF';

const organisation = z.object({ Status: z.literal('Active'), AuthorisationServers: z.array(z.unknown()) });

const apiResource = z.object({
  ApiFamilyType: z.string(),
  ApiDiscoveryEndpoints: z.array(z.object({ ApiEndpoint: z.string() })),
});

const server = z.object({
  AuthorisationServerId: externalId,
  CustomerFriendlyName: text,
  OpenIDDiscoveryDocument: z.string(),
  ApiResources: z.array(z.unknown()),
  Flags: z.record(z.string(), z.unknown()).nullish(),
});

/** Only what precedes an API's own root is taken from the directory; the rest of each path is ours. */
function hostsOf(resources: unknown[]): ApiHosts {
  const hosts: ApiHosts = {};
  for (const { ApiFamilyType, ApiDiscoveryEndpoints } of parseEach(resources, apiResource).items) {
    if (!Object.hasOwn(API_ROOTS, ApiFamilyType)) continue;
    const family = ApiFamilyType as ApiFamily;
    for (const { ApiEndpoint: endpoint } of ApiDiscoveryEndpoints) {
      const rootAt = endpoint.indexOf(`${API_ROOTS[family]}/`);
      if (rootAt > 0 && URL.canParse(endpoint)) hosts[family] ??= endpoint.slice(0, rootAt);
    }
  }
  return hosts;
}

/** The flag is not in the published schema, so a brand with no flags at all is not held to it. */
const servesPeople = (flags: Record<string, unknown> | null | undefined) =>
  Object.keys(flags ?? {}).length === 0 || Boolean(flags?.[SERVES_PEOPLE]);

export function parseParticipants(body: unknown): Participant[] {
  const organisations = parseEach(parseOrFail(z.array(z.unknown()), body), organisation).items;
  return organisations
    .flatMap(({ AuthorisationServers }) => parseEach(AuthorisationServers, server).items)
    .filter(({ Flags }) => servesPeople(Flags))
    .map((brand) => ({
      id: brand.AuthorisationServerId,
      name: brand.CustomerFriendlyName,
      discoveryUrl: brand.OpenIDDiscoveryDocument,
      hosts: hostsOf(brand.ApiResources),
    }))
    .filter(
      ({ hosts }) => hosts.consents && hosts.resources && (hosts.accounts || hosts['credit-cards-accounts']),
    );
}

import type { IncomingMessage, ServerResponse } from 'node:http';
import Provider, { type KoaContextWithOIDC } from 'oidc-provider';
import { issuerOf, pathOf, type Bank } from '../context.ts';
import { configuration } from './configuration.ts';

interface ClientSchema {
  invalidate: (this: ClientSchema, message: string, code?: string) => void;
}

/** The demo's callback is plain http on this machine, which the provider refuses by default. */
function allowLocalRedirects(provider: Provider): void {
  const schema = (provider.Client as unknown as { Schema: { prototype: ClientSchema } }).Schema.prototype;
  const { invalidate } = schema;
  schema.invalidate = function (message, code) {
    if (code !== 'implicit-force-https' && code !== 'implicit-forbid-localhost') {
      invalidate.call(this, message, code);
    }
  };
}

function adjustReply(bank: Bank, institutionId: string, ctx: Partial<KoaContextWithOIDC>): void {
  const body = ctx.body as Record<string, string>;
  if (ctx.oidc?.route === 'discovery') {
    // Browsers don't trust the stand-in's certificate authority.
    body.authorization_endpoint = `${bank.origins.pages}${pathOf(institutionId)}/auth`;
  }
  if (ctx.oidc?.route === 'token' && body.access_token) {
    const grant = ctx.oidc.params?.grant_type;
    const extra = bank.behaviours
      .ofKind(institutionId, 'extra-scopes')
      .filter((it) => Boolean(it.onClientTokens) === (grant === 'client_credentials'))
      .filter((it) => grant === 'refresh_token' || !it.onlyOnRefresh);
    body.scope = [body.scope, ...extra.flatMap((it) => it.scopes)].join(' ');
  }
}

function createProvider(bank: Bank, institutionId: string): Provider {
  const provider = new Provider(issuerOf(bank, institutionId), configuration(bank, institutionId));
  allowLocalRedirects(provider);
  provider.use(async (ctx, next) => {
    await next();
    adjustReply(bank, institutionId, ctx);
    if (!ctx.secure) return;
    bank.report({
      method: ctx.method,
      url: new URL(pathOf(institutionId) + ctx.url, bank.origins.secure),
      requestHeaders: ctx.headers,
      requestBody: (ctx as Partial<KoaContextWithOIDC>).oidc?.body,
      status: ctx.status,
      responseHeaders: ctx.response.headers,
      responseBody: ctx.body,
    });
  });
  return provider;
}

/** Each institution's authorisation server, made on first use. */
export function createProviders(bank: Bank): (institutionId: string) => Provider {
  const providers = new Map<string, Provider>();
  return (institutionId) => {
    const provider = providers.get(institutionId) ?? createProvider(bank, institutionId);
    providers.set(institutionId, provider);
    return provider;
  };
}

/** Hands a request to a provider that is mounted under its institution's path. */
export async function delegate(
  provider: Provider,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const baseUrl = new URL(provider.issuer).pathname;
  Object.assign(request, { baseUrl, url: request.url?.slice(baseUrl.length) });
  await provider.callback()(request, response);
}

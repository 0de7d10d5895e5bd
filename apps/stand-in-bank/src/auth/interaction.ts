import type { IncomingMessage, ServerResponse } from 'node:http';
import type Provider from 'oidc-provider';
import type { InteractionResults } from 'oidc-provider';
import { eligibleResources, type Consent } from '../consents.ts';
import type { Bank } from '../context.ts';
import { readForm, type Reply } from '../http.ts';
import type { Institution } from '../institutions.ts';
import { ACR, API_AUDIENCE } from './configuration.ts';
import { consentPage, expiredPage } from './pages.ts';

const DENIED = { error: 'access_denied', error_description: 'the consent was not authorised' };

const html = (status: number, body: string): Reply => ({
  status,
  body,
  headers: {
    'content-type': 'text/html; charset=utf-8',
    'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; img-src data:",
    'cache-control': 'no-store',
  },
});

async function grant(provider: Provider, consent: Consent, scope: string): Promise<InteractionResults> {
  const accountId = consent.customer;
  const granted = new provider.Grant({ accountId, clientId: consent.clientId });
  granted.addOIDCScope(scope);
  granted.addResourceScope(API_AUDIENCE, scope);
  return { login: { accountId, acr: ACR, remember: false }, consent: { grantId: await granted.save() } };
}

/** Shows the consent page and takes the user's decision. */
export async function interact(
  bank: Bank,
  institution: Institution,
  provider: Provider,
  [request, response]: [IncomingMessage, ServerResponse],
): Promise<Reply> {
  const interaction = await provider.interactionDetails(request, response).catch(() => undefined);
  if (!interaction) return html(400, expiredPage('interaction_expired'));
  const resume: Reply = { status: 303, headers: { location: interaction.returnTo } };
  const finish = (result: InteractionResults) =>
    provider.interactionResult(request, response, result).then(() => resume);
  // A double tap posts the form twice; the first decision stands.
  if (interaction.result) return resume;

  const form = await readForm(request);
  const scope = String(interaction.params.scope);
  const consent = bank.consents.inScope(scope, String(interaction.params.client_id));
  if (consent?.status !== 'AWAITING_AUTHORISATION') return finish(DENIED);

  const offered = eligibleResources(institution, consent);
  if (request.method !== 'POST') return html(200, consentPage(institution.name, consent, offered));
  if (form.get('decision') !== 'approve') {
    bank.consents.reject(consent, 'CUSTOMER_MANUALLY_REJECTED');
    return finish(DENIED);
  }
  const chosen = offered.filter(({ id }) => form.getAll('resource').includes(id));
  if (chosen.length === 0 && offered.length > 0) {
    return html(
      422,
      consentPage(institution.name, consent, offered, 'Marque ao menos uma conta ou um cartão.'),
    );
  }
  bank.consents.update(consent, {
    status: 'AUTHORISED',
    resources: chosen.map(({ id, type }) => ({ id, type })),
  });
  return finish(await grant(provider, consent, scope));
}

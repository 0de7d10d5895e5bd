import { fault, faultOfStatus } from './faults.ts';
import { jsonCall, jsonOf, type Send } from './gateway.ts';
import { parseConsent, type BankConsent } from './parsers/consents.ts';

export interface ConsentsApi {
  create(cpf: string, permissions: string[], expiresAt: Date): Promise<BankConsent>;
  read(consentId: string): Promise<BankConsent>;
  /** Also succeeds for a consent that has ended already or that the bank does not know. */
  revoke(consentId: string): Promise<void>;
}

export const nothingOffered = () =>
  fault('not-offered', 'A instituição não oferece os dados que você escolheu. Tente com outra opção');

export function createConsentsApi(base: string, send: Send, sendRevocation: Send): ConsentsApi {
  return {
    async create(cpf, permissions, expiresAt) {
      const data = {
        loggedUser: { document: { identification: cpf, rel: 'CPF' } },
        permissions,
        // The field has no room for milliseconds.
        expirationDateTime: `${expiresAt.toISOString().slice(0, 19)}Z`,
      };
      const reply = await send(jsonCall('POST', `${base}/consents`, { data }));
      if (reply.status === 422 && reply.text.includes('SEM_PERMISSOES_FUNCIONAIS_RESTANTES')) {
        throw nothingOffered();
      }
      return parseConsent(jsonOf(reply));
    },
    async read(consentId) {
      return parseConsent(jsonOf(await send({ method: 'GET', url: `${base}/consents/${consentId}` })));
    },
    async revoke(consentId) {
      const { status } = await sendRevocation({ method: 'DELETE', url: `${base}/consents/${consentId}` });
      if (![200, 204, 404, 422].includes(status)) throw faultOfStatus(status);
    },
  };
}

import type {
  Consent,
  ConsentHandOff,
  ConsentList,
  ConsentRequest,
  InstitutionList,
  ReadOnlyProof,
} from '@pfa/core/contracts/consents';
import type { Meta } from '@pfa/core/contracts/meta';
import { api, dataOf } from './api';

/** These calls wait for a bank. */
const VIA_BANK = { timeout: 60_000 };

export const fetchMeta = () => dataOf(api.get<Meta>('/meta'));
export const fetchInstitutions = async () =>
  (await dataOf(api.get<InstitutionList>('/institutions', VIA_BANK))).institutions;
export const fetchConsents = () => dataOf(api.get<ConsentList>('/consents'));
export const fetchReadOnlyProof = (before?: string) =>
  dataOf(api.get<ReadOnlyProof>('/read-only', { params: { before } }));

export const createConsent = (request: ConsentRequest) =>
  dataOf(api.post<ConsentHandOff>('/consents', request, VIA_BANK));
export const renewConsent = (id: string) =>
  dataOf(api.post<ConsentHandOff>(`/consents/${id}/renew`, undefined, VIA_BANK));
export const postCallback = (id: string, fragment: string) =>
  dataOf(api.post<Consent>(`/consents/${id}/callback`, { fragment }, VIA_BANK));
export const abandonConsent = (id: string) => api.post(`/consents/${id}/abandon`, undefined, VIA_BANK);
export const revokeConsent = (id: string) => dataOf(api.delete<Consent>(`/consents/${id}`, VIA_BANK));

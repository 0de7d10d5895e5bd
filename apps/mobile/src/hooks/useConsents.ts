import type { Consent, ConsentList } from '@pfa/core/contracts/consents';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {
  fetchConsents,
  fetchInstitutions,
  fetchMeta,
  fetchReadOnlyProof,
  revokeConsent,
} from '../services/consents';
import { forgetBankData, refreshBankData } from '../services/queryCache';
import { BANK_DATA, DEMO_KEY } from '../services/queryKeys';
import { isOnFirstSync } from '../utils/consentStatus';

const CONSENTS = ['consents'];
const POLL_MS = 1_000;

export const refreshConsents = (client: QueryClient) => client.invalidateQueries({ queryKey: CONSENTS });

const dataVersion = (consents: Consent[]) =>
  consents
    .filter(({ grantedAt }) => grantedAt)
    .map(({ id, status, lastSyncAt }) => [id, status, lastSyncAt].join())
    .join();

/** Makes the cached figures follow what happened to the consents: here, on another device or at the bank. */
function followChanges(client: QueryClient, before: Consent[], after: Consent[]) {
  const wasRevoked = (id: string) => before.some((old) => old.id === id && old.status === 'revoked');
  if (after.some(({ id, status }) => status === 'revoked' && !wasRevoked(id))) void forgetBankData(client);
  else if (dataVersion(before) !== dataVersion(after)) void refreshBankData(client);
}

export function useConsents({ poll = false } = {}) {
  return useQuery({
    queryKey: CONSENTS,
    queryFn: async ({ client }) => {
      const list = await fetchConsents();
      const before = client.getQueryData<ConsentList>(CONSENTS);
      if (before) followChanges(client, before.consents, list.consents);
      return list;
    },
    staleTime: 0,
    refetchInterval: ({ state }) => (poll || state.data?.consents.some(isOnFirstSync) ? POLL_MS : false),
    refetchIntervalInBackground: poll,
  });
}

export function useRevokeConsent() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: revokeConsent,
    onSuccess: (revoked) => {
      client.setQueryData<ConsentList>(
        CONSENTS,
        (list) =>
          list && { ...list, consents: list.consents.map((old) => (old.id === revoked.id ? revoked : old)) },
      );
      void forgetBankData(client);
      void refreshConsents(client);
    },
  });
}

export const useInstitutions = () =>
  useQuery({ queryKey: ['institutions'], queryFn: fetchInstitutions, meta: { persist: false } });

/** Set when the server's banks are fictitious. */
export const useDemo = () =>
  useQuery({ queryKey: DEMO_KEY, queryFn: async () => (await fetchMeta()).demo }).data;

export const useReadOnlyProof = () =>
  useInfiniteQuery({
    queryKey: [BANK_DATA, 'read-only'],
    queryFn: ({ pageParam }) => fetchReadOnlyProof(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => (page.moreReads ? page.reads.at(-1)?.at : undefined),
    staleTime: 0,
    meta: { persist: false },
  });

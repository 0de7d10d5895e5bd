import { ascending } from '@pfa/core/collections';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { ApiError } from './api';
import { BANK_DATA } from './queryKeys';
import { CACHE_KEY, CACHE_VERSION } from './storedCache';
import type { UserStorage } from './userStorage';

/** Android can't read back a stored value above 2 MB. */
const MAX_CACHE_CHARS = 800_000;
const MAX_QUERY_CHARS = MAX_CACHE_CHARS / 3;

export const refreshBankData = (client: QueryClient) => client.invalidateQueries({ queryKey: [BANK_DATA] });
export const forgetBankData = (client: QueryClient) => client.resetQueries({ queryKey: [BANK_DATA] });

export function createQueryClient(): QueryClient {
  const retry = (failures: number, error: Error) =>
    failures < 1 && error instanceof ApiError && error.isTransient;
  return new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, staleTime: 30_000, retry },
      // An action fails at once when offline. Only the edit queue holds work for later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

type StoredQuery = PersistedClient['clientState']['queries'][number];

const isPaged = (data: unknown): data is { pages: unknown[]; pageParams: unknown[] } =>
  typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;

export const STORED_PAGES = 4;

/** Keeps the data alone, since a failed refresh says nothing about the next start. */
function toStored(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const kept = isPaged(data)
    ? { pages: data.pages.slice(0, STORED_PAGES), pageParams: data.pageParams.slice(0, STORED_PAGES) }
    : data;
  // Marked as out of date, so that a start always shows it and then asks again.
  const settled = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true } as const;
  return { ...query, state: { ...query.state, ...settled, data: kept } };
}

/** The most recently fetched queries that fit. */
function serializeBounded(client: PersistedClient): string {
  let room = MAX_CACHE_CHARS;
  const queries = client.clientState.queries
    .map(toStored)
    .sort(ascending((query) => -query.state.dataUpdatedAt))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > Math.min(room, MAX_QUERY_CHARS)) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export function persistOptionsFor(storage: UserStorage) {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: CACHE_KEY,
      serialize: serializeBounded,
      throttleTime: 250,
    }),
    buster: CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query: Query) => query.state.data !== undefined && query.meta?.persist !== false,
    },
  };
}

import type { PersistedClient } from '@tanstack/react-query-persist-client';
import type { UserStorage } from './userStorage';

export const CACHE_KEY = 'cache';
/** Raise it when a cached reply changes shape: older caches are then dropped instead of misread. */
export const CACHE_VERSION = '1';

export interface StoredReply<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
}

/** Looks replies up in the stored cache, for use before React Query has started. Rejects if it is damaged. */
export async function openStoredCache(storage: UserStorage) {
  const cache = JSON.parse((await storage.getItem(CACHE_KEY)) ?? 'null') as PersistedClient | null;
  const queries = cache?.buster === CACHE_VERSION ? cache.clientState.queries : [];
  return <Data>(key: string[]) =>
    queries.find(({ queryHash }) => queryHash === JSON.stringify(key))?.state as
      StoredReply<Data> | undefined;
}

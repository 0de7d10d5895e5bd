import type { Home } from '@pfa/core/contracts/home';
import type { SyncReply } from '@pfa/core/contracts/sync';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { api } from './api';
import { BANK_DATA, HOME_KEY } from './queryKeys';

export const homeQuery = queryOptions({
  queryKey: HOME_KEY,
  queryFn: async () => (await api.get<Home>('/home')).data,
});

export const requestSync = async () => (await api.post<SyncReply>('/sync')).data;

/** For when Home has just brought news that the other screens lack. */
export const refreshAllButHome = (client: QueryClient) =>
  client.invalidateQueries({ queryKey: [BANK_DATA], predicate: ({ queryKey }) => queryKey[1] !== 'home' });

import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { budgetQuery } from '../services/budgets';
import { homeQuery, refreshAllButHome } from '../services/home';
import { STORED_PAGES } from '../services/queryCache';
import { accountsQuery, rowsQuery } from '../services/transactions';
import { useCalendar } from './useCalendar';

const POLL_MS = 1_500;

/** Asks for Home while a sync runs, and for everything else once one has landed. */
function useFollowedSync() {
  const client = useQueryClient();
  const { data } = useQuery({
    ...homeQuery,
    refetchInterval: ({ state }) => (state.data?.syncing && !state.error ? POLL_MS : false),
  });
  const version = data && `${data.today} ${data.syncedAt} ${data.syncing}`;
  const isSettled = data?.syncing === false;
  const previous = useRef(version);

  useEffect(() => {
    if (isSettled && previous.current && previous.current !== version) void refreshAllButHome(client);
    previous.current = version;
  }, [client, isSettled, version]);

  return data;
}

/** Keeps this month's transactions and budget on the phone, though their tabs may never have been opened. */
function useOfflineCopies(enabled: boolean) {
  const { month } = useCalendar();
  useQuery({ ...budgetQuery(month), enabled });
  useQuery({ ...accountsQuery, enabled });
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = useInfiniteQuery({
    ...rowsQuery({ month }),
    enabled,
  });
  const pageCount = data?.pages.length ?? 0;
  const canGoOn = hasNextPage && fetchStatus === 'idle' && !isError;

  useEffect(() => {
    if (canGoOn && pageCount < STORED_PAGES) void fetchNextPage({ cancelRefetch: false });
  }, [canGoOn, pageCount, fetchNextPage]);
}

export function useBankDataUpkeep(): void {
  useOfflineCopies(useFollowedSync() !== undefined);
}

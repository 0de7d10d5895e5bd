import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { budgetQuery } from '../services/budgets';
import { cardsQuery } from '../services/cards';
import { homeQuery, refreshAllButHome } from '../services/home';
import { projectionQuery } from '../services/projection';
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

/** Keeps what lies behind Home's figures as fresh as Home, so that offline no two screens disagree. */
function useOfflineCopies(enabled: boolean) {
  const { month } = useCalendar();
  useQuery({ ...budgetQuery(month), enabled });
  useQuery({ ...accountsQuery, enabled });
  useQuery({ ...projectionQuery, enabled });
  useQuery({ ...cardsQuery, enabled });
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

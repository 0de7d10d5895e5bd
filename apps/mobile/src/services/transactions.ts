import type { Selection } from '@pfa/core/contracts/selection';
import type {
  AccountList,
  CategoryRuleList,
  TransactionDetail,
  TransactionEdit,
  TransactionPage,
  TransactionQuery,
} from '@pfa/core/contracts/transactions';
import {
  infiniteQueryOptions,
  queryOptions,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { api } from './api';
import { BANK_DATA } from './queryKeys';

export type RowFilter = Pick<TransactionQuery, 'month' | 'account' | 'category' | 'q'> & {
  selection?: Selection;
};

const ROWS_KEY = [BANK_DATA, 'rows'];

export const rowsQuery = (filter: RowFilter) =>
  infiniteQueryOptions({
    queryKey: [...ROWS_KEY, filter],
    queryFn: async ({ pageParam, signal }) => {
      const selection = filter.selection && JSON.stringify(filter.selection);
      const params = { ...filter, selection, cursor: pageParam };
      return (await api.get<TransactionPage>('/transactions', { params, signal })).data;
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    // Searches would crowd the months out of the phone's storage.
    meta: { persist: !filter.q },
  });

export const rowDetailQuery = (id: string) =>
  queryOptions({
    queryKey: [BANK_DATA, 'row', id],
    queryFn: async () => (await api.get<TransactionDetail>(`/transactions/${id}`)).data,
    meta: { persist: false },
    gcTime: 0,
  });

export const accountsQuery = queryOptions({
  queryKey: [BANK_DATA, 'accounts'],
  queryFn: async () => (await api.get<AccountList>('/accounts')).data.accounts,
});

export const rulesQuery = queryOptions({
  queryKey: [BANK_DATA, 'rules'],
  queryFn: async () => (await api.get<CategoryRuleList>('/category-rules')).data.rules,
});

export const removeRule = (id: string) => api.delete(`/category-rules/${id}`);

/** Also corrects the row in every saved list, since some are not asked for again until they are opened. */
export async function sendRowEdit(client: QueryClient, id: string, edit: TransactionEdit): Promise<void> {
  const { data } = await api.patch<TransactionDetail>(`/transactions/${id}`, edit);
  const { categoryId, categorySource, role, spentCents } = data;
  const correct = (page: TransactionPage) => ({
    ...page,
    transactions: page.transactions.map((row) =>
      row.id === id ? { ...row, categoryId, categorySource, role, spentCents } : row,
    ),
  });
  client.setQueriesData<InfiniteData<TransactionPage>>(
    { queryKey: ROWS_KEY },
    (list) => list && { ...list, pages: list.pages.map(correct) },
  );
}

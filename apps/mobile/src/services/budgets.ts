import type { Month } from '@pfa/core/calendar';
import type { Budget, BudgetEdit, BudgetSuggestion } from '@pfa/core/contracts/budgets';
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { api } from './api';
import { BANK_DATA } from './queryKeys';

export const budgetQuery = (month: Month) =>
  queryOptions({
    queryKey: [BANK_DATA, 'budget', month],
    queryFn: async () => (await api.get<Budget>(`/budgets/${month}`)).data,
  });

export const fetchSuggestion = async (month: Month) =>
  (await api.get<BudgetSuggestion>(`/budgets/${month}/suggest`)).data;

export async function sendLimits(client: QueryClient, month: Month, edit: BudgetEdit): Promise<void> {
  const { data } = await api.put<Budget>(`/budgets/${month}`, edit);
  client.setQueryData(budgetQuery(month).queryKey, data);
}

import { monthOf } from '@pfa/core/calendar';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { EmptyView, ListHeader, Screen } from '../../components/common';
import { Statement } from '../../components/lists/Statement';
import { useBankSync } from '../../hooks/useBankSync';
import { useCalendar } from '../../hooks/useCalendar';
import { useSettledValue } from '../../hooks/useSettledValue';
import { accountsQuery, rowsQuery, type RowFilter } from '../../services/transactions';
import { ConnectFirst } from '../home/ConnectFirst';
import { FilterBar, type Filters } from './FilterBar';

const NO_FILTERS: Filters = { account: '', category: '', search: '' };

export function History() {
  const calendar = useCalendar();
  const accounts = useQuery(accountsQuery).data;
  const [filters, setFilters] = useState(NO_FILTERS);
  const month = filters.month ?? calendar.month;
  // The chosen account may have been revoked since.
  const account = accounts?.find(({ id }) => id === filters.account)?.id ?? '';
  const filter: RowFilter = {
    month: month || undefined,
    account: account || undefined,
    category: filters.category || undefined,
    q: useSettledValue(filters.search.trim()) || undefined,
  };
  const query = useInfiniteQuery(rowsQuery(filter));
  const isNarrowed = !!(filter.account ?? filter.category ?? filter.q);

  const widen = month
    ? { label: 'Ver todos os meses', onPress: () => setFilters({ ...filters, month: '' }) }
    : { label: 'Limpar filtros', onPress: () => setFilters({ ...NO_FILTERS, month }) };
  const isShared = accounts?.some(({ coverage }) => coverage) ?? true;
  const isCovered = accounts?.some(
    ({ coverage }) => coverage && monthOf(coverage.from) <= month && month <= monthOf(coverage.to),
  );
  const nothing = isNarrowed
    ? 'Não encontramos nada com esses filtros.'
    : 'Não há movimentações neste período.';

  return (
    <Screen scroll={false} header={<ListHeader title="Transações" />} onRefresh={useBankSync()}>
      <FilterBar
        filters={{ ...filters, month, account }}
        accounts={accounts ?? []}
        onChange={(change) => setFilters({ ...filters, ...change })}
      />
      <Statement
        // Another filter starts at the top.
        key={JSON.stringify(filter)}
        query={query}
        empty={
          isShared ? (
            <EmptyView
              icon="search"
              tone="neutral"
              title="Nenhuma transação"
              text={
                month && isCovered === false ? 'Ainda não recebemos do banco os dados deste mês.' : nothing
              }
              action={month || isNarrowed ? widen : undefined}
            />
          ) : (
            <ConnectFirst
              icon="receipt"
              title="Nenhuma transação"
              text="Conecte um banco e compartilhe as transações para vê-las aqui."
            />
          )
        }
      />
    </Screen>
  );
}

import { formatPeriod } from '@pfa/core/calendar';
import type { Selection } from '@pfa/core/contracts/selection';
import type { SelectionSummary } from '@pfa/core/contracts/transactions';
import { sumCents } from '@pfa/core/money';
import { countOf } from '@pfa/core/text';
import { useInfiniteQuery } from '@tanstack/react-query';
import {
  AppText,
  Card,
  Column,
  DetailHeader,
  EmptyView,
  Money,
  RuledRows,
  Screen,
} from '../../components/common';
import { AmountRow } from '../../components/lists/AmountRow';
import { Statement } from '../../components/lists/Statement';
import { useCalendar } from '../../hooks/useCalendar';
import type { ScreenProps } from '../../navigation/routes';
import { rowsQuery } from '../../services/transactions';

const TOTALS: Record<Selection['measure'], string> = {
  spending: 'Total gasto',
  income: 'Total recebido',
  net: 'Receitas menos gastos',
  amount: 'Soma destas transações',
};

function Total({ selection, summary }: { selection: Selection; summary: SelectionSummary }) {
  const { today } = useCalendar();
  const { measure, from, to, billId } = selection;
  const { totalCents, count, adjustments } = summary;
  const period = from && to ? ` · ${formatPeriod({ from, to }, today)}` : '';

  return (
    <Card>
      <Column gap="xs">
        <AppText weight="medium" color="muted">
          {billId ? 'Total da fatura' : TOTALS[measure]}
        </AppText>
        <Money cents={totalCents} variant="figure" />
        <AppText variant="caption" color="muted">
          {countOf(count, 'transação', 'transações')}
          {period}
        </AppText>
      </Column>
      {adjustments.length > 0 && (
        <RuledRows>
          <AmountRow
            title="Transações abaixo"
            amount={
              <Money
                cents={totalCents - sumCents(adjustments, ({ cents }) => cents)}
                variant="label"
                color="text"
              />
            }
          />
          {adjustments.map(({ label, cents }) => (
            <AmountRow
              key={label}
              title={label}
              amount={<Money cents={cents} variant="label" color="text" />}
            />
          ))}
        </RuledRows>
      )}
    </Card>
  );
}

/** The rows behind a figure, under their total. */
export function FigureRows({ route }: ScreenProps<'FigureRows'>) {
  const { title, selection } = route.params;
  const query = useInfiniteQuery(rowsQuery({ selection }));
  const summary = query.data?.pages[0]?.summary;
  // No rows may mean that none are shared, and then there is no total to speak of.
  const hasTotal = summary && summary.count + summary.adjustments.length > 0;

  return (
    <Screen scroll={false} header={<DetailHeader title={title} />} onRefresh={query.refetch}>
      <Statement
        query={query}
        header={hasTotal ? <Total selection={selection} summary={summary} /> : undefined}
        empty={
          <EmptyView
            icon="receipt"
            tone="neutral"
            title="Nenhuma transação"
            text="Não há transações compartilhadas por trás deste valor."
          />
        }
      />
    </Screen>
  );
}

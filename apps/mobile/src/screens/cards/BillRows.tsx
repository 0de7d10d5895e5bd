import {
  formatDay,
  formatMonth,
  formatRelativeDay,
  monthName,
  monthOf,
  yearOf,
  type Day,
} from '@pfa/core/calendar';
import type { BillSummary } from '@pfa/core/contracts/cards';
import { formatMoney } from '@pfa/core/money';
import { useInfiniteQuery } from '@tanstack/react-query';
import { Button, Column, Money, RuledRows } from '../../components/common';
import { AmountRow } from '../../components/lists/AmountRow';
import { StatementRow } from '../../components/lists/StatementRow';
import { useCalendar } from '../../hooks/useCalendar';
import { useAppNavigation } from '../../navigation/routes';
import { rowsQuery } from '../../services/transactions';
import { describeDue } from './billWords';

const PREVIEW_ROWS = 3;

const linesOf = (billId: string) => ({ measure: 'amount', billId }) as const;

function describe(bill: BillSummary, today: Day): string {
  const { status, remainingCents, totalCents, closingDate } = bill;
  if (status === 'future') return 'Parcelas já compradas';
  if (status === 'paid') return 'Paga';
  if (remainingCents === 0) return 'O que faltava passou para a fatura seguinte';
  const closed = closingDate ? `Fechada em ${formatDay(closingDate, today)}` : 'Fechada';
  const owed = remainingCents === totalCents ? 'a pagar' : `faltam ${formatMoney(remainingCents)}`;
  return `${closed}, ${owed} · ${describeDue(bill, today)}`;
}

/** A bill other than the open one. */
export function BillRow({ bill, cardName }: { bill: BillSummary; cardName: string }) {
  const navigation = useAppNavigation();
  const { today } = useCalendar();
  const { id, dueDate } = bill;
  const month = dueDate
    ? ` de ${(yearOf(dueDate) === yearOf(today) ? monthName : formatMonth)(monthOf(dueDate))}`
    : '';
  return (
    <AmountRow
      chevron
      title={`Fatura${month}`}
      subtitle={describe(bill, today)}
      amount={<Money cents={bill.totalCents} variant="label" color="text" />}
      onPress={
        id
          ? () =>
              navigation.navigate('FigureRows', {
                title: `${cardName}: fatura${month}`,
                selection: linesOf(id),
              })
          : undefined
      }
    />
  );
}

export function LatestLines({ billId, title }: { billId: string; title: string }) {
  const navigation = useAppNavigation();
  const { today } = useCalendar();
  const selection = linesOf(billId);
  const rows = useInfiniteQuery(rowsQuery({ selection })).data?.pages[0]?.transactions ?? [];
  return (
    <Column gap="xs">
      <RuledRows>
        {rows.slice(0, PREVIEW_ROWS).map((row) => (
          <StatementRow key={row.id} row={row} context={formatRelativeDay(row.postedAt, today)} />
        ))}
      </RuledRows>
      <Button
        label="Ver transações da fatura"
        variant="tinted"
        small
        onPress={() => navigation.navigate('FigureRows', { title, selection })}
      />
    </Column>
  );
}

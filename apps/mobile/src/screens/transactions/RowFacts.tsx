import { formatDate } from '@pfa/core/calendar';
import type { CategoryId } from '@pfa/core/categories';
import type { AccountSummary, Transaction } from '@pfa/core/contracts/transactions';
import { formatMoney } from '@pfa/core/money';
import { AppText, Card, Column, FactRow, IconCircle, Money, Row, RuledRows } from '../../components/common';
import { WaitingBadge } from '../../components/lists/WaitingBadge';
import { CATEGORY_LOOK } from '../../constants/categoryLook';
import { accountLabel } from '../../utils/wording';

interface Props {
  row: Transaction;
  categoryId: CategoryId;
  account?: AccountSummary;
  isWaiting: boolean;
}

export function RowFacts({ row, categoryId, account, isWaiting }: Props) {
  // After a refund, or when part of it pays a linked card's bill.
  const countsInPart = row.role === 'spending' && row.spentCents < -row.amountCents;
  return (
    <Card style={{ paddingBottom: 4 }}>
      <Row gap="ms">
        <IconCircle {...CATEGORY_LOOK[categoryId]} size={48} solid />
        <Column grow gap="xs">
          <AppText weight="medium" selectable>
            {row.description}
          </AppText>
          <Money cents={row.amountCents} signed variant="amount" />
        </Column>
      </Row>
      {isWaiting && <WaitingBadge />}
      <RuledRows>
        <FactRow icon="calendar-outline" label="Data" value={formatDate(row.postedAt)} />
        <FactRow
          icon="wallet-outline"
          label="Conta"
          value={account ? accountLabel(account) : row.accountName}
        />
        {row.instalment && (
          <FactRow
            icon="layers-outline"
            label="Parcela"
            value={`${row.instalment.number} de ${row.instalment.count}`}
          />
        )}
        {row.pending && <FactRow icon="time-outline" label="Situação" value="Pendente no banco" />}
        {row.isRecurring && <FactRow icon="repeat-outline" label="Frequência" value="Todo mês" />}
        {countsInPart && (
          <FactRow icon="calculator-outline" label="Conta como gasto" value={formatMoney(row.spentCents)} />
        )}
      </RuledRows>
    </Card>
  );
}

import { categoryName } from '@pfa/core/categories';
import type { Transaction } from '@pfa/core/contracts/transactions';
import { formatMoney } from '@pfa/core/money';
import { CATEGORY_LOOK } from '../../constants/categoryLook';
import { useEditedRow } from '../../hooks/useEditedRow';
import { useAppNavigation } from '../../navigation/routes';
import { AppText, IconCircle, Money } from '../common';
import { AmountRow } from './AmountRow';
import { WaitingBadge } from './WaitingBadge';

const OWN_MOVE_WORDS: Partial<Record<Transaction['role'], string>> = {
  investment: 'Investimento',
  'bill-payment': 'Pagamento de fatura',
};

/** `context` takes the account's place, where the account goes without saying. */
export function StatementRow({ row, context = row.accountName }: { row: Transaction; context?: string }) {
  const navigation = useAppNavigation();
  const { categoryId, ownTransfer, isWaiting } = useEditedRow(row);
  const { instalment, amountCents, countedCents = amountCents } = row;
  const details = [
    row.pending && 'Pendente',
    ownTransfer ? (OWN_MOVE_WORDS[row.role] ?? 'Entre suas contas') : categoryName(categoryId),
    context,
    instalment && `Parcela ${instalment.number} de ${instalment.count}`,
  ];

  return (
    <AmountRow
      title={row.description}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<IconCircle {...CATEGORY_LOOK[categoryId]} />}
      amount={<Money cents={amountCents} signed variant="label" color={ownTransfer ? 'muted' : undefined} />}
      onPress={() => navigation.navigate('TransactionDetail', { row })}
    >
      {Math.abs(countedCents) !== Math.abs(amountCents) && (
        <AppText variant="caption" weight="medium" color="info">
          Conta {formatMoney(Math.abs(countedCents))} neste total
        </AppText>
      )}
      {isWaiting && <WaitingBadge />}
    </AmountRow>
  );
}

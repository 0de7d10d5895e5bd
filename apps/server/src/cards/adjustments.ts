import type { BillAdjustment } from '@pfa/core/contracts/transactions';
import type { BillGap } from '@pfa/core/ledger';
import type { UserScope } from '../db/scope.ts';
import { readOutlook } from '../projection/outlook.ts';

const LABELS: Record<BillGap['kind'], string> = {
  instalments: 'Parcelas que o banco ainda vai lançar',
  carried: 'Saldo da fatura anterior',
  advance: 'Pagamentos antecipados',
  unexplained: 'Valores que o banco não detalhou',
};

/** What stands between a bill's listed lines and its total. */
export async function billAdjustments(scope: UserScope, billId: string): Promise<BillAdjustment[]> {
  const { cards } = await readOutlook(scope);
  const bill = cards
    .flatMap(({ openBill, closedBills }) => [openBill, ...closedBills])
    .find((each) => each?.id === billId);
  return (bill?.gaps ?? []).map(({ kind, cents }) => ({ label: LABELS[kind], cents }));
}

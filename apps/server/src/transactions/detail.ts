import type { TransactionDetail, TransactionEdit } from '@pfa/core/contracts/transactions';
import { isOwnMove } from '@pfa/core/ledger';
import { and, eq, sql } from 'drizzle-orm';
import { prepared, THE_USER } from '../db/prepared.ts';
import { accounts, transactions } from '../db/schema/ledger.ts';
import type { UserScope } from '../db/scope.ts';
import { ApiError, notFound } from '../http/apiError.ts';
import { hasActiveConsent } from '../ledger/load.ts';
import { rebuildLedger, refileRows } from '../ledger/rebuild.ts';
import { SHOWN_COLUMNS } from './columns.ts';
import { addRule, countSimilar } from './rules.ts';

const selectRow = prepared((tx) =>
  tx
    .select({
      ...SHOWN_COLUMNS,
      institutionName: accounts.institutionName,
      editable: hasActiveConsent,
      merchant: transactions.merchant,
      status: transactions.status,
    })
    .from(transactions)
    .innerJoin(accounts, eq(accounts.id, transactions.accountId))
    .where(and(eq(transactions.userId, THE_USER), eq(transactions.id, sql.placeholder('rowId')))),
);

async function findRow(scope: UserScope, rowId: string) {
  const [row] = await selectRow(scope, { rowId });
  if (!row) throw notFound();
  return row;
}

export async function readTransaction(scope: UserScope, rowId: string): Promise<TransactionDetail> {
  const row = await findRow(scope, rowId);
  const similar = { matchText: row.merchant, count: await countSimilar(scope, row) };
  return { ...row, ownTransfer: isOwnMove(row.role), similar };
}

export async function editTransaction(
  scope: UserScope,
  rowId: string,
  edit: TransactionEdit,
): Promise<TransactionDetail> {
  const { categoryId, applyToSimilar, ownTransfer } = edit;
  const row = await findRow(scope, rowId);
  if (!row.editable)
    throw new ApiError(
      409,
      'read_only',
      'A conexão com este banco expirou. Renove-a para editar a transação.',
    );

  if (categoryId) await refileRows(scope, [{ ids: [rowId], to: { categoryId, categorySource: 'user' } }]);
  if (categoryId && applyToSimilar) await addRule(scope, { matchText: row.merchant, categoryId });
  if (ownTransfer !== undefined && ownTransfer !== isOwnMove(row.role)) {
    await scope.tx
      .update(transactions)
      .set({ ownTransferOverride: ownTransfer })
      .where(eq(transactions.id, rowId));
    await rebuildLedger(scope);
  }
  return readTransaction(scope, rowId);
}

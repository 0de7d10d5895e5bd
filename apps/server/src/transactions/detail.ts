import type { TransactionDetail, TransactionEdit } from '@pfa/core/contracts/transactions';
import { isOwnMove } from '@pfa/core/ledger';
import { and, eq } from 'drizzle-orm';
import { accounts, transactions } from '../db/schema/ledger.ts';
import type { UserScope } from '../db/scope.ts';
import { ApiError, notFound } from '../http/apiError.ts';
import { hasActiveConsent } from '../ledger/load.ts';
import { afterRefiling, rebuildLedger } from '../ledger/rebuild.ts';
import { transactionColumns } from './columns.ts';
import { addRule, countSimilar } from './rules.ts';

async function findRow({ tx, userId }: UserScope, rowId: string) {
  const [row] = await tx
    .select({
      ...transactionColumns,
      institutionName: accounts.institutionName,
      editable: hasActiveConsent,
      merchant: transactions.merchant,
      status: transactions.status,
    })
    .from(transactions)
    .innerJoin(accounts, eq(accounts.id, transactions.accountId))
    .where(and(eq(transactions.userId, userId), eq(transactions.id, rowId)));
  if (!row) throw notFound();
  return row;
}

export async function readTransaction(scope: UserScope, rowId: string): Promise<TransactionDetail> {
  const row = await findRow(scope, rowId);
  const similar = { matchText: row.merchant, count: await countSimilar(scope, row.merchant, rowId) };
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

  const flipsMark = ownTransfer !== undefined && ownTransfer !== isOwnMove(row.role);
  if (categoryId || flipsMark)
    await scope.tx
      .update(transactions)
      .set({
        ...(categoryId && { categoryId, categorySource: 'user' }),
        ...(flipsMark && { ownTransferOverride: ownTransfer }),
      })
      .where(eq(transactions.id, rowId));
  if (categoryId && applyToSimilar) await addRule(scope, { matchText: row.merchant, categoryId });

  if (flipsMark) await rebuildLedger(scope);
  else if (categoryId && categoryId !== row.categoryId)
    await afterRefiling(scope, row.isRecurring || row.status === 'scheduled');
  return readTransaction(scope, rowId);
}

import type { Transaction, TransactionEdit } from '@pfa/core/contracts/transactions';
import type { RowRole } from '@pfa/core/ledger';
import { useWaitingEdits } from '../contexts/EditQueueContext';

const OWN_MOVES: RowRole[] = ['own-transfer', 'investment', 'bill-payment'];

/** What can be edited in a row, as it will be once the waiting edits have been sent. */
export function useEditedRow(row: Transaction) {
  const changes = useWaitingEdits().flatMap((edit) =>
    edit.kind === 'transaction' && edit.id === row.id ? [edit.change] : [],
  );
  const waiting = changes.reduce<TransactionEdit>((all, change) => ({ ...all, ...change }), {});
  return {
    categoryId: waiting.categoryId ?? row.categoryId,
    ownTransfer: waiting.ownTransfer ?? OWN_MOVES.includes(row.role),
    isWaiting: changes.length > 0,
  };
}

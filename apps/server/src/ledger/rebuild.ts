import { billIdsOfRows } from '@pfa/core/bills';
import { classifyRows } from '@pfa/core/ledger';
import type { UserScope } from '../db/scope.ts';
import { refreshOutlook } from '../projection/outlook.ts';
import { loadLedger, type StoredLedger } from './load.ts';
import { deleteRows, isSameRow, writeRows, type StoredRow } from './rowStore.ts';

/** Derives everything that follows from a ledger's rows, and writes the rows that differ from those stored. */
export async function saveLedger(
  scope: UserScope,
  ledger: StoredLedger,
  storedRows: StoredRow[],
): Promise<void> {
  const classified = { ...ledger, rows: classifyRows<StoredRow>(ledger) };
  const billIds = billIdsOfRows(classified);
  const recurring = new Set((await refreshOutlook(scope, classified)).recurringRowIds);

  const stored = new Map(storedRows.map((row) => [row.id, row]));
  const added: StoredRow[] = [];
  const changed: StoredRow[] = [];
  for (const row of classified.rows) {
    const billId = billIds.get(row) ?? null;
    const isRecurring = recurring.has(row.id);
    const next =
      row.billId === billId && row.isRecurring === isRecurring ? row : { ...row, billId, isRecurring };
    const before = stored.get(row.id);
    stored.delete(row.id);
    if (!before) added.push(next);
    else if (!isSameRow(before, next)) changed.push(next);
  }
  await deleteRows(scope, [...stored.keys()]);
  await writeRows(scope, added, changed);
}

/** Reclassifies the stored rows, after a consent's status or a user's correction has changed. */
export async function rebuildLedger(scope: UserScope): Promise<void> {
  const ledger = await loadLedger(scope);
  await saveLedger(scope, ledger, ledger.rows);
}

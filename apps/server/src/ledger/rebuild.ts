import { billIdsOfRows } from '@pfa/core/bills';
import { classifyRows, paysUnlinkedCard, type Ledger } from '@pfa/core/ledger';
import { eq } from 'drizzle-orm';
import { accounts, transactions } from '../db/schema/ledger.ts';
import type { UserScope } from '../db/scope.ts';
import { refreshOutlook } from '../projection/outlook.ts';
import type { Filing } from './categories.ts';
import { loadLedger, type StoredLedger } from './load.ts';
import { deleteRows, isAnyOf, isSameRow, writeRows, type StoredRow } from './rowStore.ts';
import { refreshSummaries } from './summaries.ts';

async function storeUnlinkedBillDays({ tx }: UserScope, ledger: Ledger): Promise<void> {
  const payments = ledger.rows.filter(paysUnlinkedCard);
  for (const account of ledger.accounts.filter(({ type }) => type !== 'credit')) {
    const days = payments.filter(({ accountId }) => accountId === account.id).map(({ postedAt }) => postedAt);
    const unlinkedBillDays = [...new Set(days)].sort();
    if (unlinkedBillDays.join() === account.unlinkedBillDays.join()) continue;
    account.unlinkedBillDays = unlinkedBillDays;
    await tx.update(accounts).set({ unlinkedBillDays }).where(eq(accounts.id, account.id));
  }
}

/** Derives everything that follows from a ledger's rows, and writes the rows that differ from those stored. */
export async function saveLedger(
  scope: UserScope,
  ledger: StoredLedger,
  storedRows: StoredRow[],
): Promise<void> {
  const classified = { ...ledger, rows: classifyRows<StoredRow>(ledger) };
  await storeUnlinkedBillDays(scope, classified);
  const billIds = billIdsOfRows(classified);
  const recurring = new Set((await refreshOutlook(scope, classified)).recurringRowIds);

  const stored = new Map(storedRows.map((row) => [row.id, row]));
  const added: StoredRow[] = [];
  const changed: StoredRow[] = [];
  const replaced: StoredRow[] = [];
  for (const row of classified.rows) {
    const billId = billIds.get(row) ?? null;
    const isRecurring = recurring.has(row.id);
    const next =
      row.billId === billId && row.isRecurring === isRecurring ? row : { ...row, billId, isRecurring };
    const before = stored.get(row.id);
    stored.delete(row.id);
    if (!before) added.push(next);
    else if (!isSameRow(before, next)) {
      changed.push(next);
      replaced.push(before);
    }
  }
  await deleteRows(scope, [...stored.keys()]);
  await writeRows(scope, added, changed);
  await refreshSummaries(scope, [...added, ...changed, ...replaced, ...stored.values()]);
}

/** Reclassifies the stored rows, after a consent's status or a user's correction has changed. */
export async function rebuildLedger(scope: UserScope): Promise<void> {
  const ledger = await loadLedger(scope);
  await saveLedger(scope, ledger, ledger.rows);
}

/** Sets rows' category. That moves only sums, but the projection also shows it beside the rows that it expects. */
export async function refileRows(scope: UserScope, filings: { ids: string[]; to: Filing }[]): Promise<void> {
  const { id, postedAt, description, isRecurring, status } = transactions;
  const moved = [];
  for (const { ids, to } of filings)
    moved.push(
      await scope.tx
        .update(transactions)
        .set(to)
        .where(isAnyOf(id, ids))
        .returning({ postedAt, description, isRecurring, status }),
    );
  const rows = moved.flat();
  await refreshSummaries(scope, rows);
  if (rows.some((row) => row.isRecurring || row.status === 'scheduled')) await rebuildLedger(scope);
}

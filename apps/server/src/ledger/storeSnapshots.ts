import { randomUUID } from 'node:crypto';
import { groupBy } from '@pfa/core/collections';
import {
  matchRows,
  rowReader,
  UNCLASSIFIED,
  type AccountSnapshot,
  type AccountType,
  type BankRow,
} from '@pfa/core/ledger';
import type { UserScope } from '../db/scope.ts';
import { loadFiler, type Filer } from './categories.ts';
import { loadAccounts, loadBills } from './load.ts';
import { saveLedger } from './rebuild.ts';
import { blankRow, loadRows, type StoredRow } from './rowStore.ts';
import { storeAccount, storeBills, storeRowSummary, type SyncedConsent } from './storeAccount.ts';

function isUnchanged(bank: BankRow, stored: StoredRow): boolean {
  for (const field in bank) if (bank[field as keyof BankRow] !== stored[field as keyof BankRow]) return false;
  return true;
}

/** Turns a bank's row into ours. A row that we held keeps its id and the user's edits. */
function rowBuilder(account: { id: string; type: AccountType }, file: Filer) {
  const read = rowReader(account.type);
  return ({ bank, stored }: { bank: BankRow; stored: StoredRow | undefined }): StoredRow => {
    if (stored && isUnchanged(bank, stored)) return stored;
    const { merchant, merchantKind, categoryId: automatic } = read(bank);
    const { categoryId, categorySource } =
      stored?.categorySource === 'user' ? stored : file(bank.description, automatic);
    const ours = stored ?? {
      id: randomUUID(),
      accountId: account.id,
      billId: null,
      isRecurring: false,
      ...UNCLASSIFIED,
    };
    // Several times faster than spreading objects this large.
    return Object.assign(blankRow(), ours, bank, { merchant, merchantKind, categoryId, categorySource });
  };
}

/** Stores one sync of one consent, and tells each snapshot's account id. */
export async function storeSnapshots(
  scope: UserScope,
  consent: SyncedConsent,
  snapshots: AccountSnapshot[],
): Promise<Map<AccountSnapshot, string>> {
  const storedRows = await loadRows(scope);
  const rowsByAccount = groupBy(storedRows, (row) => row.accountId);
  const billsByAccount = groupBy(await loadBills(scope), (bill) => bill.accountId);
  const file = await loadFiler(scope);
  const accountIds = new Map<AccountSnapshot, string>();

  for (const snapshot of snapshots) {
    const account = await storeAccount(scope, consent, snapshot);
    accountIds.set(snapshot, account.id);
    const heldBills = billsByAccount.get(account.id) ?? [];
    const renamedBills = await storeBills(scope, account.id, heldBills, snapshot);
    const held = (rowsByAccount.get(account.id) ?? []).map((row) => {
      const billExternalId = row.billExternalId && renamedBills.get(row.billExternalId);
      return billExternalId ? { ...row, billExternalId } : row;
    });
    const closedBills = new Set(
      [...heldBills, ...(snapshot.bills ?? [])].map(({ externalId }) => externalId),
    );
    const rows = matchRows(held, { batches: snapshot.batches, closedBills, today: scope.today }).map(
      rowBuilder(account, file),
    );
    rowsByAccount.set(account.id, rows);
    if (snapshot.batches.length > 0) await storeRowSummary(scope, account, snapshot, rows);
  }

  const ledger = {
    accounts: await loadAccounts(scope),
    bills: await loadBills(scope),
    rows: [...rowsByAccount.values()].flat(),
  };
  await saveLedger(scope, ledger, storedRows);
  return accountIds;
}

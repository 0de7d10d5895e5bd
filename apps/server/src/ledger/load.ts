import type { Ledger, LedgerAccount, LedgerBill } from '@pfa/core/ledger';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { prepared, THE_USER } from '../db/prepared.ts';
import { consents } from '../db/schema/consents.ts';
import { accounts, cardBills, consentAccounts } from '../db/schema/ledger.ts';
import type { UserScope } from '../db/scope.ts';
import { loadRows, type StoredRow } from './rowStore.ts';

export interface StoredLedger extends Ledger {
  rows: StoredRow[];
}

/** For a query on accounts: whether a consent that meets the condition covers the account. */
export const hasConsent = (condition: SQL): SQL<boolean> =>
  sql`exists (select from ${consentAccounts} join ${consents} on consents.id = consent_accounts.consent_id
    where consent_accounts.account_id = accounts.id and ${condition})`;

export const hasActiveConsent = hasConsent(sql`consents.status = 'active'`);

const selectAccounts = prepared((tx) =>
  tx
    .select({
      id: accounts.id,
      institutionId: accounts.institutionId,
      institutionName: accounts.institutionName,
      type: accounts.type,
      name: accounts.name,
      active: sql<boolean>`not accounts.withdrawn and ${hasActiveConsent}`,
      balanceCents: accounts.balanceCents,
      creditLimitCents: accounts.creditLimitCents,
      availableLimitCents: accounts.availableLimitCents,
      from: accounts.coveredFrom,
      to: accounts.coveredTo,
      firstRowAt: accounts.firstRowAt,
      unlinkedBillDays: accounts.unlinkedBillDays,
      syncedAt: accounts.syncedAt,
      problem: accounts.problem,
    })
    .from(accounts)
    .where(eq(accounts.userId, THE_USER))
    .orderBy(accounts.institutionName, accounts.name, accounts.id),
);

export async function loadAccounts(scope: UserScope): Promise<LedgerAccount[]> {
  return (await selectAccounts(scope)).map(({ from, to, syncedAt, ...account }) => ({
    ...account,
    coverage: from && to ? { from, to } : null,
    syncedAt: syncedAt.toISOString(),
  }));
}

export function loadBills({ tx, userId }: UserScope): Promise<LedgerBill[]> {
  const { userId: owner, ...columns } = getTableColumns(cardBills);
  return tx.select(columns).from(cardBills).where(eq(owner, userId));
}

export async function loadLedger(scope: UserScope): Promise<StoredLedger> {
  return { accounts: await loadAccounts(scope), bills: await loadBills(scope), rows: await loadRows(scope) };
}

const selectMerchants = prepared((tx) =>
  tx.select({ names: accounts.merchants }).from(accounts).where(eq(accounts.userId, THE_USER)),
);

export const merchantNames = async (scope: UserScope): Promise<string[]> => [
  ...new Set((await selectMerchants(scope)).flatMap(({ names }) => names)),
];

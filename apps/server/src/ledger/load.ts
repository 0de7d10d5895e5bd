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

const ACCOUNT_FIELDS = {
  id: accounts.id,
  institutionId: accounts.institutionId,
  institutionName: accounts.institutionName,
  type: accounts.type,
  name: accounts.name,
  active: sql<boolean>`not accounts.withdrawn and ${hasActiveConsent}`,
  balanceCents: accounts.balanceCents,
  holdsInvested: accounts.holdsInvested,
  creditLimitCents: accounts.creditLimitCents,
  availableLimitCents: accounts.availableLimitCents,
  from: accounts.coveredFrom,
  to: accounts.coveredTo,
  firstRowAt: accounts.firstRowAt,
  unlinkedBillDays: accounts.unlinkedBillDays,
  syncedAt: accounts.syncedAt,
  problem: accounts.problem,
};

const accountsWith = (merchants: SQL<string[] | null>) =>
  prepared((tx) =>
    tx
      .select({ ...ACCOUNT_FIELDS, merchants })
      .from(accounts)
      .where(eq(accounts.userId, THE_USER))
      .orderBy(accounts.institutionName, accounts.name, accounts.id),
  );

const selectAccounts = accountsWith(sql`null`);
const selectWithMerchants = accountsWith(sql`${accounts.merchants}`);

type AccountRow = Awaited<ReturnType<typeof selectAccounts>>[number];

const accountOf = ({ from, to, syncedAt, merchants: _, ...account }: AccountRow): LedgerAccount => ({
  ...account,
  coverage: from && to ? { from, to } : null,
  syncedAt: syncedAt.toISOString(),
});

export const loadAccounts = async (scope: UserScope): Promise<LedgerAccount[]> =>
  (await selectAccounts(scope)).map(accountOf);

/** The accounts, and the merchants of their rows, once for each account. */
export async function loadAccountsAndMerchants(scope: UserScope) {
  const rows = await selectWithMerchants(scope);
  return {
    accounts: rows.map(accountOf),
    // `flatMap` takes a millisecond over a large user's names.
    merchants: Array<string>().concat(...rows.map(({ merchants }) => merchants ?? [])),
  };
}

export function loadBills({ tx, userId }: UserScope): Promise<LedgerBill[]> {
  const { userId: owner, ...columns } = getTableColumns(cardBills);
  return tx.select(columns).from(cardBills).where(eq(owner, userId));
}

export async function loadLedger(scope: UserScope): Promise<StoredLedger> {
  return { accounts: await loadAccounts(scope), bills: await loadBills(scope), rows: await loadRows(scope) };
}

import { randomUUID } from 'node:crypto';
import { billIdFor } from '@pfa/core/bills';
import { earlierOf } from '@pfa/core/calendar';
import {
  coverageAfter,
  matchBills,
  type AccountSnapshot,
  type LedgerBill,
  type LedgerRow,
} from '@pfa/core/ledger';
import { eq } from 'drizzle-orm';
import { isDeepStrictEqual } from 'node:util';
import { accounts, cardBills, consentAccounts } from '../db/schema/ledger.ts';
import type { UserScope } from '../db/scope.ts';

export interface SyncedConsent {
  id: string;
  institutionId: string;
  institutionName: string;
}

type StoredAccount = typeof accounts.$inferSelect;

function figuresOf({ balanceCents, holdsInvested, limits }: AccountSnapshot) {
  if (!limits) return balanceCents === undefined ? undefined : { balanceCents, holdsInvested };
  const { usedCents, creditLimitCents, availableLimitCents } = limits;
  return { balanceCents: usedCents === null ? null : 0 - usedCents, creditLimitCents, availableLimitCents };
}

/** An account is the same one under any consent, by its bank, its type and the bank's id for it. */
export async function storeAccount(
  { tx, userId, now }: UserScope,
  consent: SyncedConsent,
  snapshot: AccountSnapshot,
): Promise<StoredAccount> {
  const { externalId, type, name } = snapshot.account;
  const { institutionId, institutionName } = consent;
  const figures = figuresOf(snapshot);
  const news = {
    name,
    institutionName,
    problem: snapshot.problem,
    withdrawn: snapshot.withdrawn ?? false,
    ...(figures && { ...figures, syncedAt: now }),
  };
  const [account] = await tx
    .insert(accounts)
    .values({ userId, institutionId, type, externalId, syncedAt: now, ...news })
    .onConflictDoUpdate({
      target: [accounts.userId, accounts.institutionId, accounts.type, accounts.externalId],
      set: news,
    })
    .returning();
  if (!account) throw new Error('The account was not stored');
  await tx
    .insert(consentAccounts)
    .values({ userId, consentId: consent.id, accountId: account.id })
    .onConflictDoNothing();
  return account;
}

/** Stores a card's closed bills, and tells the new bank id of each whose id has changed. */
export async function storeBills(
  { tx, userId, today }: UserScope,
  accountId: string,
  held: LedgerBill[],
  { bills = [] }: AccountSnapshot,
): Promise<Map<string, string>> {
  const renamed = new Map<string, string>();
  const takenIds = new Set(held.map(({ id }) => id));
  const added: (LedgerBill & { userId: string })[] = [];
  for (const { bank, stored } of matchBills(held, bills, today)) {
    if (!stored) {
      const usualId = billIdFor(accountId, bank.dueDate);
      added.push({ ...bank, id: takenIds.has(usualId) ? randomUUID() : usualId, accountId, userId });
      takenIds.add(usualId);
    } else if (!isDeepStrictEqual(stored, { ...stored, ...bank })) {
      await tx.update(cardBills).set(bank).where(eq(cardBills.id, stored.id));
      if (stored.externalId !== bank.externalId) renamed.set(stored.externalId, bank.externalId);
    }
  }
  if (added.length > 0) await tx.insert(cardBills).values(added);
  return renamed;
}

/** Keeps on the account what readers would otherwise scan its rows for. */
export async function storeRowSummary(
  { tx, today }: UserScope,
  account: StoredAccount,
  { batches }: AccountSnapshot,
  rows: LedgerRow[],
): Promise<void> {
  const { coveredFrom: from, coveredTo: to } = account;
  const coverage = coverageAfter(from && to ? { from, to } : null, batches, today);
  const happened = rows.filter(({ status }) => status !== 'scheduled');
  await tx
    .update(accounts)
    .set({
      coveredFrom: coverage?.from,
      coveredTo: coverage?.to,
      firstRowAt: happened.length > 0 ? happened.map(({ postedAt }) => postedAt).reduce(earlierOf) : null,
      merchants: [...new Set(happened.map(({ merchant }) => merchant))].sort(),
    })
    .where(eq(accounts.id, account.id));
}

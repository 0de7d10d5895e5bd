import { and, arrayOverlaps, eq, inArray, isNotNull, not, sql } from 'drizzle-orm';
import { chatExchanges } from '../db/schema/chat.ts';
import { accounts, consentAccounts, dailyTotals, descriptions, transactions } from '../db/schema/ledger.ts';
import type { UserScope } from '../db/scope.ts';
import { hasConsent } from './load.ts';
import { rebuildLedger } from './rebuild.ts';

const stands = sql`consents.status in ('active', 'expired')`;
const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

/** In the write that deletes the accounts, so that a reply still being made is never stored. */
async function forgetAnswersFrom({ tx, userId }: UserScope, accountIds: string[]): Promise<void> {
  if (accountIds.length === 0) return;
  await tx
    .delete(chatExchanges)
    .where(and(eq(chatExchanges.userId, userId), arrayOverlaps(chatExchanges.accountIds, accountIds)));
}

/** Removes what only this consent let us hold, and what was derived from it. */
export async function releaseConsent(scope: UserScope, consentId: string): Promise<void> {
  const { tx, userId } = scope;
  const released = await tx
    .delete(consentAccounts)
    .where(and(eq(consentAccounts.userId, userId), eq(consentAccounts.consentId, consentId)))
    .returning({ id: consentAccounts.accountId });
  if (released.length === 0) return;

  const isReleased = inArray(accounts.id, idsOf(released));
  const gone = await tx
    .delete(accounts)
    .where(and(isReleased, not(hasConsent(stands))))
    .returning({ id: accounts.id });
  const unshared = await tx
    .update(accounts)
    .set({ coveredFrom: null, coveredTo: null, firstRowAt: null, merchants: [] })
    .where(
      and(
        isReleased,
        isNotNull(accounts.coveredFrom),
        not(hasConsent(sql`${stands} and 'transactions' = any(consents.scopes)`)),
      ),
    )
    .returning({ id: accounts.id });
  for (const table of [transactions, dailyTotals, descriptions])
    await tx.delete(table).where(inArray(table.accountId, idsOf(unshared)));

  await forgetAnswersFrom(scope, idsOf([...gone, ...unshared]));
  await rebuildLedger(scope);
}

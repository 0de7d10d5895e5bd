import { and, eq, inArray, isNotNull, not, sql } from 'drizzle-orm';
import { forgetAnswersFrom } from '../chat/history.ts';
import { accounts, consentAccounts, dailyTotals, descriptions, transactions } from '../db/schema/ledger.ts';
import type { UserScope } from '../db/scope.ts';
import { hasConsent } from './load.ts';
import { rebuildLedger } from './rebuild.ts';

const stands = sql`consents.status in ('active', 'expired')`;
const idsOf = (rows: { id: string }[]) => rows.map(({ id }) => id);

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

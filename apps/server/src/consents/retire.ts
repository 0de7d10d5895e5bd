import { groupBy } from '@pfa/core/collections';
import { and, eq, inArray, lt } from 'drizzle-orm';
import { consentAccounts, consents } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import { moveReads } from '../read-only/readLog.ts';
import type { Services } from '../services.ts';
import { queueRevocations, tellBanks } from './revocationQueue.ts';
import { findConsent, isActive, isLive, type StoredConsent } from './stored.ts';

async function replacedBy(scope: UserScope, consentId: string): Promise<StoredConsent[]> {
  const { tx } = scope;
  const newer = await findConsent(scope, consentId);
  if (!newer?.lastSyncAt || !isActive(newer)) return [];
  const older = await tx
    .select()
    .from(consents)
    .where(and(eq(consents.institutionId, newer.institutionId), lt(consents.createdAt, newer.createdAt)));
  if (older.length === 0) return [];

  const coverage = groupBy(await tx.select().from(consentAccounts), (link) => link.consentId);
  const accountsOf = ({ id }: StoredConsent) => coverage.get(id)?.map((link) => link.accountId) ?? [];
  const covered = new Set(accountsOf(newer));
  // Until its first sync has landed, nobody knows which accounts an active consent holds.
  const isKnown = (old: StoredConsent) => !isActive(old) || old.lastSyncAt !== null;
  return older.filter(
    (old) =>
      isKnown(old) &&
      old.scopes.every((name) => newer.scopes.includes(name)) &&
      accountsOf(old).every((accountId) => covered.has(accountId)),
  );
}

/** Every account of a replaced consent is the newer one's too, so no row, edit or chat answer is touched. */
export async function retireReplacedConsents(
  services: Services,
  userId: string,
  consentId: string,
): Promise<void> {
  const retired = await services.write(userId, async (scope) => {
    const replaced = await replacedBy(scope, consentId);
    const ids = replaced.map(({ id }) => id);
    if (ids.length === 0) return ids;
    await queueRevocations(scope, replaced.filter(isLive));
    await moveReads(scope, ids, consentId);
    await scope.tx.delete(consents).where(inArray(consents.id, ids));
    return ids;
  });
  await tellBanks(services, retired);
}

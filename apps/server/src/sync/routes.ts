import { minBy } from '@pfa/core/collections';
import { syncReply, type SyncReply } from '@pfa/core/contracts/sync';
import { and, eq, inArray } from 'drizzle-orm';
import { currentUser, updateUser } from '../account/users.ts';
import { accounts, consents } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import type { Routes } from '../http/api.ts';
import { perUser } from '../http/rateLimit.ts';
import { after, MINUTE_MS } from '../time.ts';
import type { Vault } from '../vault.ts';
import { canAffordPull, resourceKey } from './callMeter.ts';
import { promptSyncJob } from './jobs.ts';

const PULL_EVERY_MS = 15 * MINUTE_MS;

/** Marks as owed the syncs that a pull may start. */
async function claimPull(scope: UserScope, vault: Vault): Promise<SyncReply & { consentIds: string[] }> {
  const { tx, userId, now } = scope;
  const active = await tx
    .select()
    .from(consents)
    .where(and(eq(consents.userId, userId), eq(consents.status, 'active')));
  const syncTimes = active.flatMap(({ lastSyncAt }) => lastSyncAt?.toISOString() ?? []);
  const idle = { syncedAt: minBy(syncTimes, (time) => time) ?? null, consentIds: [] };
  if (active.length === 0) return { ...idle, status: 'no-banks' };

  const { lastPullAt } = await currentUser(scope);
  if (lastPullAt && after(lastPullAt, PULL_EVERY_MS) > now) return { ...idle, status: 'recent' };

  const held = await tx.select().from(accounts).where(eq(accounts.userId, userId));
  const consentIds = [];
  for (const { id, institutionId } of active) {
    const keys = held
      .filter((account) => account.institutionId === institutionId)
      .map((account) => resourceKey(vault, institutionId, account.externalId));
    if (await canAffordPull(scope, keys)) consentIds.push(id);
  }
  if (consentIds.length === 0) return { ...idle, status: 'limited' };

  await updateUser(scope, { lastPullAt: now });
  await tx
    .update(consents)
    .set({ syncDueAt: now, lastSyncError: null })
    .where(inArray(consents.id, consentIds));
  return { ...idle, status: 'started', consentIds };
}

export const syncRoutes: Routes = (api, { write, vault, jobs }) => {
  api.post(
    '/sync',
    {
      config: { rateLimit: perUser(60, '1 minute') },
      schema: { summary: 'Ask the banks for news, at most once in 15 minutes', response: { 200: syncReply } },
    },
    async ({ userId }) => {
      const { consentIds, ...reply } = await write(userId, (scope) => claimPull(scope, vault));
      for (const consentId of consentIds) await jobs.send(promptSyncJob, { consentId, kind: 'pull' });
      return reply;
    },
  );
};

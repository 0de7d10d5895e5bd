import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import { bankReads, consents } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import type { ReadKind } from '../open-finance/allowList.ts';
import { fault } from '../open-finance/faults.ts';
import type { Services } from '../services.ts';
import { after, DAY_MS, MINUTE_MS } from '../time.ts';

export const KEPT_DAYS = 90;

export const oldestKept = (now: Date): Date => after(now, -KEPT_DAYS * DAY_MS);

/** Refuses once the consent has ended, which stops a sync in flight and keeps it from writing the log anew. */
export async function logRead({ unscoped, now }: Services, consentId: string, kind: ReadKind): Promise<void> {
  const minute = new Date(Math.floor(now().getTime() / MINUTE_MS) * MINUTE_MS).toISOString();
  const entry = unscoped
    .select({
      userId: consents.userId,
      consentId: consents.id,
      at: sql<Date>`${minute}::timestamptz`.as('at'),
      kind: sql<ReadKind>`${kind}::text`.as('kind'),
    })
    .from(consents)
    .where(and(eq(consents.id, consentId), eq(consents.status, 'active')))
    .for('share');
  const logged = await unscoped
    .insert(bankReads)
    .select(entry)
    .onConflictDoUpdate({ target: [bankReads.consentId, bankReads.at, bankReads.kind], set: { kind } })
    .returning({ at: bankReads.at });
  if (logged.length === 0) throw fault('unauthorised');
}

/** A renewal carries the log over. */
export async function moveReads(
  { tx }: UserScope,
  fromConsentIds: string[],
  toConsentId: string,
): Promise<void> {
  const { userId, at, kind } = bankReads;
  const moved = tx
    .select({ userId, consentId: sql<string>`${toConsentId}::uuid`.as('consent_id'), at, kind })
    .from(bankReads)
    .where(inArray(bankReads.consentId, fromConsentIds));
  await tx.insert(bankReads).select(moved).onConflictDoNothing();
}

export async function pruneReads({ unscoped, now }: Services): Promise<void> {
  await unscoped.delete(bankReads).where(lt(bankReads.at, oldestKept(now())));
}

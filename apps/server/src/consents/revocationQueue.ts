import { setTimeout as sleep } from 'node:timers/promises';
import { eq, inArray } from 'drizzle-orm';
import { queuedRevocations } from '../db/schema/index.ts';
import type { UserScope } from '../db/scope.ts';
import { BankError } from '../open-finance/index.ts';
import type { Services } from '../services.ts';
import { after, HOUR_MS, MINUTE_MS } from '../time.ts';
import type { StoredConsent } from './stored.ts';

type QueuedRevocation = typeof queuedRevocations.$inferSelect;

const LONGEST_BACKOFF_MS = 6 * HOUR_MS;
/** How long a user waits for a slow bank. The call itself goes on. */
const PATIENCE_MS = 4000;

/** Comes before any call to the bank, so that a crash loses no revocation. */
export async function queueRevocations(
  { tx, now }: Pick<UserScope, 'tx' | 'now'>,
  ending: StoredConsent[],
): Promise<void> {
  const rows = ending.flatMap(({ id, institutionId, externalConsentId }) =>
    externalConsentId ? [{ consentId: id, institutionId, externalConsentId, queuedAt: now, dueAt: now }] : [],
  );
  if (rows.length > 0) await tx.insert(queuedRevocations).values(rows).onConflictDoNothing();
}

export async function attemptRevocation(services: Services, queued: QueuedRevocation): Promise<void> {
  const { unscoped, receiver, log, now } = services;
  const { consentId, attempts } = queued;
  const isThisOne = eq(queuedRevocations.consentId, consentId);
  try {
    await (await receiver.bank(queued.institutionId)).consents.revoke(queued.externalConsentId);
  } catch (error) {
    if (!(error instanceof BankError)) throw error;
    log.warn({ consentId, fault: error.code, attempts }, 'revocation will be retried');
    const backoffMs = Math.min((2 ** attempts - 1) * MINUTE_MS, LONGEST_BACKOFF_MS);
    await unscoped
      .update(queuedRevocations)
      .set({ attempts: attempts + 1, dueAt: after(now(), backoffMs) })
      .where(isThisOne);
    return;
  }
  await unscoped.delete(queuedRevocations).where(isThisOne);
}

/** Tries these consents' queued revocations now. What fails stays queued. */
export async function tellBanks(services: Services, consentIds: string[]): Promise<void> {
  if (consentIds.length === 0) return;
  const queued = await services.unscoped
    .select()
    .from(queuedRevocations)
    .where(inArray(queuedRevocations.consentId, consentIds));
  const attempts = Promise.all(queued.map((revocation) => attemptRevocation(services, revocation))).catch(
    (err: unknown) => services.log.error({ err }, 'revocation attempt failed'),
  );
  await Promise.race([attempts, sleep(PATIENCE_MS, undefined, { ref: false })]);
}

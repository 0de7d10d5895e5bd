import { and, eq, lte, or } from 'drizzle-orm';
import { consents, queuedRevocations } from '../db/schema/index.ts';
import type { Job } from '../jobs/queue.ts';
import { pruneReads } from '../read-only/readLog.ts';
import { after, DAY_MS, HOUR_MS } from '../time.ts';
import { ABANDONED, endHere, EXPIRY } from './end.ts';
import { attemptRevocation } from './revocationQueue.ts';
import { CONSENT_DAYS } from './startLink.ts';
import type { StoredConsent } from './stored.ts';

const REVOCATIONS_AT_ONCE = 20;
const REVOCATIONS_PER_SWEEP = 1000;

/** Ends the links that nobody finished in the hour that banks allow, and the consents whose end date has come. */
export const consentSweepJob: Job = {
  name: 'consent-sweep',
  cron: '* * * * *',
  async run({ unscoped, write, log, now }) {
    const overdue = await unscoped
      .select({ id: consents.id, userId: consents.userId, status: consents.status })
      .from(consents)
      .where(
        or(
          and(eq(consents.status, 'pending'), lte(consents.createdAt, after(now(), -HOUR_MS))),
          and(eq(consents.status, 'active'), lte(consents.expiresAt, now())),
        ),
      );
    for (const { id, userId, status } of overdue) {
      const ending = status === 'pending' ? ABANDONED : EXPIRY;
      const isUnchanged = (consent: StoredConsent) => consent.status === status;
      // One that cannot be ended must not keep the others active.
      await write(userId, (scope) => endHere(scope, id, ending, isUnchanged)).catch((err: unknown) =>
        log.error({ err, consentId: id }, 'consent could not be ended'),
      );
    }
  },
};

export const revocationSweepJob: Job = {
  name: 'revocation-sweep',
  cron: '* * * * *',
  async run(services) {
    const { unscoped, now } = services;
    // By then the consent has ended at the bank on its own.
    await unscoped
      .delete(queuedRevocations)
      .where(lte(queuedRevocations.queuedAt, after(now(), -CONSENT_DAYS * DAY_MS)));
    const due = await unscoped
      .select()
      .from(queuedRevocations)
      .where(lte(queuedRevocations.dueAt, now()))
      .orderBy(queuedRevocations.dueAt)
      .limit(REVOCATIONS_PER_SWEEP);
    while (due.length > 0) {
      await Promise.all(
        due.splice(0, REVOCATIONS_AT_ONCE).map((queued) => attemptRevocation(services, queued)),
      );
    }
  },
};

export const readLogSweepJob: Job = { name: 'read-log-sweep', cron: '40 1 * * *', run: pruneReads };

export const consentJobs: Job[] = [consentSweepJob, revocationSweepJob, readLogSweepJob];

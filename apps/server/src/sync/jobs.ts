import { and, eq, lte } from 'drizzle-orm';
import { consents } from '../db/schema/index.ts';
import type { Job } from '../jobs/queue.ts';
import type { Services } from '../services.ts';
import type { SyncKind } from './callCaps.ts';
import { syncIfDue } from './syncConsent.ts';

const SWEEP_SIZE = 10_000;

/** Two queues, so that a user who is waiting never stands behind the night's syncs. */
export const promptSyncJob: Job<{ consentId: string; kind: SyncKind }> = {
  name: 'sync-now',
  concurrency: 4,
  run: (services, { consentId, kind }) => syncIfDue(services, consentId, kind),
};

export const requestFirstSync = ({ jobs }: Services, consentId: string): Promise<void> =>
  jobs.send(promptSyncJob, { consentId, kind: 'daily' });

const dailySyncJob: Job<{ consentId: string }> = {
  name: 'sync-daily',
  concurrency: 4,
  run: (services, { consentId }) => syncIfDue(services, consentId, 'daily'),
};

/** Finds whatever is owed, so it also catches up after downtime or a crash. */
const syncSweepJob: Job = {
  name: 'sync-sweep',
  cron: '* * * * *',
  async run({ unscoped, jobs, now }) {
    const owed = await unscoped
      .select({ consentId: consents.id })
      .from(consents)
      .where(and(eq(consents.status, 'active'), lte(consents.syncDueAt, now())))
      .orderBy(consents.syncDueAt)
      .limit(SWEEP_SIZE);
    for (const payload of owed) await jobs.send(dailySyncJob, payload);
  },
};

export const syncJobs: Job[] = [promptSyncJob, dailySyncJob, syncSweepJob];

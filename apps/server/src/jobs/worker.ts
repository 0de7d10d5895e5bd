import { mailCodeJob } from '../auth/mailCodes.ts';
import { consentJobs } from '../consents/jobs.ts';
import type { Services } from '../services.ts';
import { syncJobs } from '../sync/jobs.ts';
import { housekeepingJob } from './housekeeping.ts';
import type { Job } from './queue.ts';

const JOBS: Job[] = [mailCodeJob, housekeepingJob, ...syncJobs, ...consentJobs];

/** Without `sweeps`, only what is asked for runs: tests that move the clock start each sweep themselves. */
export async function startWorker(services: Services, { sweeps }: { sweeps: boolean }): Promise<void> {
  for (const job of JOBS) {
    await services.jobs.work(job, services);
    if (sweeps) await services.jobs.schedule(job);
  }
}

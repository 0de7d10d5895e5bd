import type { Job } from '../jobs/queue.ts';

export const consentJobs: Job[] = [];

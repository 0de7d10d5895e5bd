import type { Services } from '../services.ts';
import { promptSyncJob } from './jobs.ts';

export function requestFirstSync({ jobs }: Services, _userId: string, consentId: string): Promise<void> {
  return jobs.send(promptSyncJob, { consentId, kind: 'daily' });
}

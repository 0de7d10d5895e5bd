import { z } from 'zod';
import { instant } from './common.ts';

/** POST /sync. None of these is an error. */
export const syncReply = z.object({
  /** `recent`: asked within 15 minutes. `limited`: today's share of the banks' monthly calls is used. */
  status: z.enum(['started', 'recent', 'limited', 'no-banks']),
  /** The oldest sync among the active consents. */
  syncedAt: instant.nullable(),
});
export type SyncReply = z.infer<typeof syncReply>;

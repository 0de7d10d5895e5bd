import { addMonths, monthOf, saoPauloDay } from '@pfa/core/calendar';
import { lt } from 'drizzle-orm';
import { bankCallCounts, mailCodes, passkeyChallenges, rateLimits, sessions } from '../db/schema/index.ts';
import type { Job } from './queue.ts';

export const housekeepingJob: Job = {
  name: 'housekeeping',
  cron: '30 1 * * *',
  async run({ unscoped, engine, now }) {
    for (const table of [sessions, mailCodes, passkeyChallenges]) {
      await unscoped.delete(table).where(lt(table.expiresAt, now()));
    }
    await unscoped.delete(rateLimits).where(lt(rateLimits.resetsAt, now()));
    await unscoped
      .delete(bankCallCounts)
      .where(lt(bankCallCounts.month, addMonths(monthOf(saoPauloDay(now())), -1)));
    await engine.maintain();
  },
};

import { after, DAY_MS, HOUR_MS, MINUTE_MS } from '../time.ts';

/** Daily syncs run from 02:00 to 06:00 in São Paulo. */
const WINDOW_START_UTC_MS = 5 * HOUR_MS;
const WINDOW_MS = 4 * HOUR_MS;

/** Each consent has its own moment in the window, taken from its random id, so that the load is spread. */
export function nextDailySync(consentId: string, now: Date): Date {
  const offset = WINDOW_START_UTC_MS + (Number.parseInt(consentId.slice(0, 8), 16) % WINDOW_MS);
  return new Date((Math.floor((now.getTime() - offset) / DAY_MS) + 1) * DAY_MS + offset);
}

/** Waits longer the longer the bank has been failing, and never past the next daily sync. */
export function nextRetry(consentId: string, lastSyncAt: Date, now: Date): Date {
  const overdueMs = now.getTime() - nextDailySync(consentId, lastSyncAt).getTime();
  const retry = after(now, Math.max(15 * MINUTE_MS, overdueMs));
  const daily = nextDailySync(consentId, now);
  return overdueMs >= 0 && retry < daily ? retry : daily;
}

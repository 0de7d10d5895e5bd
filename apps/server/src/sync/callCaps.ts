import { dayOfMonth, daysInMonth, monthOf, type Day } from '@pfa/core/calendar';

/** `pull` is the user's request; `daily` is the sync that must never lack calls. */
export type SyncKind = 'daily' | 'pull';

/**
 * Calls per month, account and endpoint that we allow ourselves, within the banks' caps (8, 420, 240, 240, 8, 30, 30).
 * They are released evenly through the month, after a head start. A pull leaves `reserve` calls for the daily sync.
 */
const CAPS = {
  list: { month: 4, headStart: 1, reserve: 1 },
  balance: { month: 240, headStart: 0, reserve: 2 },
  limits: { month: 240, headStart: 0, reserve: 2 },
  recent: { month: 240, headStart: 0, reserve: 2 },
  history: { month: 7, headStart: 2, reserve: 1 },
  bills: { month: 29, headStart: 1, reserve: 1 },
  billRows: { month: 28, headStart: 26, reserve: 0 },
};

export type Endpoint = keyof typeof CAPS;

/** Every sync calls these, so a pull that lacks one of them is not made at all. */
export const EVERY_SYNC: readonly Endpoint[] = ['balance', 'limits', 'recent'];

/** How many calls may have been made by the end of this day. */
export function allowance(endpoint: Endpoint, kind: SyncKind, today: Day): number {
  const { month, headStart, reserve } = CAPS[endpoint];
  const released =
    headStart + Math.ceil(((month - headStart) * dayOfMonth(today)) / daysInMonth(monthOf(today)));
  return kind === 'pull' ? released - reserve : released;
}

import { addDays, daysBetween, saoPauloDay, type Day } from '@pfa/core/calendar';

/** By the phone's clock. Where a reply carries its own `today`, use that. */
export const today = (): Day => saoPauloDay(new Date());

/** The day that the server gave in a reply, moved on by the days that the phone has counted since. */
export const todaySince = (serverDay: Day, repliedAt: number): Day =>
  addDays(serverDay, daysBetween(saoPauloDay(new Date(repliedAt)), today()));

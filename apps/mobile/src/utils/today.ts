import { saoPauloDay, type Day } from '@pfa/core/calendar';

/** By the phone's clock. Where a reply carries its own `today`, use that. */
export const today = (): Day => saoPauloDay(new Date());

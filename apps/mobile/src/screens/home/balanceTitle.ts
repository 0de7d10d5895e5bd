import { formatDay, type Day } from '@pfa/core/calendar';

/** Saved figures from an earlier day must not pass for today's. */
export const balanceTitle = (asOf: Day, today: Day): string =>
  asOf === today ? 'Saldo de hoje' : `Saldo em ${formatDay(asOf, today)}`;

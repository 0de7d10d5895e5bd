import { formatDate, formatMoment, saoPauloDay } from '@pfa/core/calendar';

/** "18/06/2026", from an instant in a reply. */
export const dateOf = (instant: string): string => formatDate(saoPauloDay(new Date(instant)));

/** "hoje 06:02", from an instant in a reply. */
export const momentOf = (instant: string): string => formatMoment(new Date(instant), new Date());

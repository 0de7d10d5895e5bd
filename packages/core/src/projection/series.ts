import type { Day, Month } from '../calendar/index.ts';
import type { Movement } from './movements.ts';
import type { Schedule } from './schedule.ts';

/** Something that happens once a month. */
export interface Pattern {
  /** The rows that showed it, oldest first. */
  members: Movement[];
  latest: Movement;
  /** The month that `latest` stands for. */
  lastMonth: Month;
  schedule: Schedule;
  equallyGood: Schedule[];
  /** Its amounts are too far apart for it to be expected. */
  variable: boolean;
  /** The number of `latest` among an account's instalments. */
  instalment: { number: number; count: number } | null;
}

export interface Occurrence {
  month: Month;
  day: Day;
}

/** A pattern as of today. */
export interface Series extends Pattern {
  /** Every row of it that has happened, oldest first. */
  history: Movement[];
  /** The newest of them, whose account and amount are the ones expected. */
  newest: Movement;
  /** What no row has settled, from this month to the end of the next. */
  open: Occurrence[];
}

/** How long before its day a row settles an occurrence. */
export const EARLY_DAYS = 10;

const MONTH_GAP = { shortest: 18, longest: 43 };

export function isAboutAMonthApart(earlier: Movement, later: Movement): boolean {
  const gap = later.dayIndex - earlier.dayIndex;
  return gap >= MONTH_GAP.shortest && gap <= MONTH_GAP.longest;
}

import { addDays, weekdayOf, type Day } from './days.ts';

/** Whether banks close on a day. Passed in, so that the app bundles no holiday data. */
export type IsHoliday = (day: Day) => boolean;

export const isBusinessDay = (day: Day, isHoliday: IsHoliday): boolean =>
  weekdayOf(day) <= 5 && !isHoliday(day);

/** Moves by a number of business days, backwards when it is negative. */
export function addBusinessDays(day: Day, count: number, isHoliday: IsHoliday): Day {
  let current = day;
  for (let left = Math.abs(count); left > 0;) {
    current = addDays(current, Math.sign(count));
    if (isBusinessDay(current, isHoliday)) left -= 1;
  }
  return current;
}

export const businessDayOnOrAfter = (day: Day, isHoliday: IsHoliday): Day =>
  isBusinessDay(day, isHoliday) ? day : addBusinessDays(day, 1, isHoliday);

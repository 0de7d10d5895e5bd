/** A calendar day, "YYYY-MM-DD". Days and months compare correctly as strings. */
export type Day = string;
/** "YYYY-MM". */
export type Month = string;
/** Both ends are included. */
export interface Period {
  from: Day;
  to: Day;
}

const DAY_MS = 86_400_000;
const pad = (value: number, length = 2) => String(value).padStart(length, '0');

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const dayOfMonth = (day: Day): number => Number(day.slice(8));
export const yearOf = (dayOrMonth: Day | Month): number => Number(dayOrMonth.slice(0, 4));
/** 1 is January. */
export const monthNumber = (dayOrMonth: Day | Month): number => Number(dayOrMonth.slice(5, 7));
export const makeMonth = (year: number, month: number): Month => `${pad(year, 4)}-${pad(month)}`;

/** Days since 1970-01-01, for arithmetic in hot loops. */
export const dayIndex = (day: Day): number => Date.parse(day) / DAY_MS;

export function dayAtIndex(index: number): Day {
  const date = new Date(index * DAY_MS);
  if (Number.isNaN(date.getTime())) throw new RangeError('Not a day');
  return `${makeMonth(date.getUTCFullYear(), date.getUTCMonth() + 1)}-${pad(date.getUTCDate())}`;
}

export const addDays = (day: Day, days: number): Day => dayAtIndex(dayIndex(day) + days);
export const daysBetween = (from: Day, to: Day): number => dayIndex(to) - dayIndex(from);
/** 1 is Monday and 7 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay() || 7;

export function isDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(dayIndex(text)) && addDays(text, 0) === text;
}

const monthIndex = (month: Month) => yearOf(month) * 12 + monthNumber(month) - 1;
export const monthsBetween = (from: Month, to: Month): number => monthIndex(to) - monthIndex(from);

export function addMonths(month: Month, months: number): Month {
  const index = monthIndex(month) + months;
  return makeMonth(Math.floor(index / 12), (index % 12) + 1);
}

export const daysInMonth = (month: Month): number =>
  new Date(Date.UTC(yearOf(month), monthNumber(month), 0)).getUTCDate();

/** The given day of a month, or its last day when the month is shorter. */
export const dayInMonth = (month: Month, day: number): Day =>
  `${month}-${pad(Math.min(day, daysInMonth(month)))}`;

export const firstDayOf = (month: Month): Day => `${month}-01`;
export const lastDayOf = (month: Month): Day => dayInMonth(month, 31);
export const periodOfMonth = (month: Month): Period => ({ from: firstDayOf(month), to: lastDayOf(month) });

export const addMonthsToDay = (day: Day, months: number): Day =>
  dayInMonth(addMonths(monthOf(day), months), dayOfMonth(day));

export const isWithin = (day: Day, { from, to }: Period): boolean => from <= day && day <= to;
export const earlierOf = (a: Day, b: Day): Day => (a < b ? a : b);
export const laterOf = (a: Day, b: Day): Day => (a > b ? a : b);

export function daysOf({ from, to }: Period): Day[] {
  const first = dayIndex(from);
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, offset) => dayAtIndex(first + offset));
}

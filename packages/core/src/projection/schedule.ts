import {
  addBusinessDays,
  addMonths,
  dayInMonth,
  dayOfMonth,
  daysBetween,
  daysOf,
  isBusinessDay,
  lastDayOf,
  monthOf,
  periodOfMonth,
  type Day,
  type IsHoliday,
  type Month,
} from '../calendar/index.ts';
import { minBy } from '../collections/index.ts';
import { sumCents } from '../money/index.ts';

/** The day on which something monthly falls in a month. Near the month's edge it can be in the next one or the last. */
export type Schedule = (month: Month) => Day;

export interface Fit {
  schedule: Schedule;
  /** It and the others that explain the days as well: "the 7th" and "the fifth business day" often agree for months. */
  equallyGood: Schedule[];
  /** The month that the last day stands for: rent due on 1 July and paid on 30 June is July's. */
  lastMonth: Month;
  /** How many days each one is off the schedule. */
  misses: number[];
}

/** Finds the schedule that best explains one day in each of some consecutive months. */
export type FitSchedule = (days: readonly Day[]) => Fit;

const MONTH_EDGE_DAYS = 10;
const LAST_BUSINESS_DAYS = 5;

/** Days apart on a dial of one month, so that the 30th is near the 1st. */
export function daysApartInMonth(a: Day, b: Day): number {
  const apart = Math.abs(dayOfMonth(a) - dayOfMonth(b));
  return Math.min(apart, 31 - apart);
}

function monthsItMayStandFor(day: Day): Month[] {
  const month = monthOf(day);
  if (dayOfMonth(day) <= MONTH_EDGE_DAYS) return [month, addMonths(month, -1)];
  return dayOfMonth(day) > 30 - MONTH_EDGE_DAYS ? [month, addMonths(month, 1)] : [month];
}

export function scheduleFitter(isHoliday: IsHoliday): FitSchedule {
  const known = new Map<Month, Day[]>();
  function businessDaysOf(month: Month): Day[] {
    const days =
      known.get(month) ?? daysOf(periodOfMonth(month)).filter((day) => isBusinessDay(day, isHoliday));
    known.set(month, days);
    return days;
  }

  /** `roll` says which way it moves when banks are closed on that day. */
  const onDay =
    (number: number, roll: number): Schedule =>
    (month) => {
      const day = dayInMonth(month, number);
      return roll === 0 || businessDaysOf(month).includes(day) ? day : addBusinessDays(day, roll, isHoliday);
    };

  /** A negative index counts from the end. */
  const onBusinessDay =
    (index: number): Schedule =>
    (month) =>
      businessDaysOf(month).at(index) ?? lastDayOf(month);

  function businessDayIndexes(day: Day): number[] {
    const days = businessDaysOf(monthOf(day));
    const index = days.indexOf(day);
    if (index < 0) return [];
    return [days.length - index <= LAST_BUSINESS_DAYS ? index - days.length : index];
  }

  /** The plainest first, since the first wins a tie. */
  function candidates(days: Day[]): Schedule[] {
    const numbers = new Set(days.map((day) => (day === lastDayOf(monthOf(day)) ? 31 : dayOfMonth(day))));
    for (const day of days) numbers.add(dayOfMonth(day));
    return [
      ...[0, 1, -1].flatMap((roll) => [...numbers].map((number) => onDay(number, roll))),
      ...[...new Set(days.flatMap(businessDayIndexes))].map(onBusinessDay),
    ];
  }

  return (days) => {
    const last = days.at(-1) ?? '';
    const fits = monthsItMayStandFor(last).flatMap((lastMonth) => {
      const dated = days.map((day, index) => ({ day, month: addMonths(lastMonth, index + 1 - days.length) }));
      const inOwnMonth = dated.filter(({ day, month }) => monthOf(day) === month).map(({ day }) => day);
      const strays = days.length - inOwnMonth.length;
      return candidates(inOwnMonth.reverse()).map((schedule) => {
        const misses = dated.map(({ day, month }) => Math.abs(daysBetween(schedule(month), day)));
        return { schedule, lastMonth, misses, cost: sumCents(misses, (miss) => miss) + strays / 10 };
      });
    });
    const best = minBy(fits, ({ cost }) => cost);
    if (!best) throw new Error('A schedule needs at least one day');
    return {
      ...best,
      equallyGood: fits
        .filter((fit) => fit.cost === best.cost && fit.lastMonth === best.lastMonth)
        .map((fit) => fit.schedule),
    };
  };
}

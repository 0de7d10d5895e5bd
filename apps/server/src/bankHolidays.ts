import { yearOf, type Day, type IsHoliday } from '@pfa/core/calendar';
import Holidays from 'date-holidays';

const brazil = new Holidays('BR', { types: ['public', 'bank'] });
const byYear = new Map<number, Set<Day>>();

function holidaysOf(year: number): Set<Day> {
  const days = byYear.get(year) ?? new Set(brazil.getHolidays(year).map(({ date }) => date.slice(0, 10)));
  byYear.set(year, days);
  return days;
}

export const isBankHoliday: IsHoliday = (day) => holidaysOf(yearOf(day)).has(day);

import { daysOf } from '@pfa/core/calendar';
import { expect, test } from 'vitest';
import { isBankHoliday } from './bankHolidays.ts';

test('the national bank calendar of 2026, Carnaval and Corpus Christi included', () => {
  const closed = daysOf({ from: '2026-01-01', to: '2026-12-31' }).filter(isBankHoliday);
  const weekdays = closed.filter((day) => new Date(day).getUTCDay() % 6 !== 0).map((day) => day.slice(5));
  expect(weekdays.join(' ')).toBe('01-01 02-16 02-17 04-03 04-21 05-01 06-04 09-07 10-12 11-02 11-20 12-25');
});

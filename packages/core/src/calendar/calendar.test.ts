import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as calendar from './index.ts';

const anyDay = fc.integer({ min: 10_000, max: 30_000 }).map(calendar.dayAtIndex);

test('adding days and measuring them agree', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: -800, max: 800 }), (day, days) => {
      const moved = calendar.addDays(day, days);
      expect(calendar.isDay(moved)).toBe(true);
      expect(calendar.daysBetween(day, moved)).toBe(days);
    }),
  );
});

test('an index is the day that the standard library writes, and what is no day is refused', () => {
  const [first, last] = ['0001-01-01', '9999-12-31'].map(calendar.dayIndex);
  fc.assert(
    fc.property(fc.integer({ min: first, max: last }), (index) => {
      expect(calendar.dayAtIndex(index)).toBe(new Date(index * 86_400_000).toISOString().slice(0, 10));
    }),
  );
  expect(() => calendar.addDays('2026-13-01', 1)).toThrow(RangeError);
  for (const days of [NaN, Infinity, 1e11])
    expect(() => calendar.addDays('2026-06-18', days)).toThrow(RangeError);
});

test('a month ends the day before the next one starts', () => {
  fc.assert(
    fc.property(anyDay.map(calendar.monthOf), (month) => {
      const next = calendar.firstDayOf(calendar.addMonths(month, 1));
      expect(calendar.addDays(calendar.lastDayOf(month), 1)).toBe(next);
    }),
  );
  expect(calendar.addMonthsToDay('2028-01-31', 1)).toBe('2028-02-29');
  expect(['2026-02-30', '2026-13-01', '26-1-1'].some(calendar.isDay)).toBe(false);
});

test('the day changes at midnight in São Paulo', () => {
  expect(calendar.saoPauloDay(new Date('2026-07-01T02:59:59Z'))).toBe('2026-06-30');
  expect(calendar.saoPauloTime(new Date('2026-07-01T03:00:00Z'))).toEqual({
    day: '2026-07-01',
    time: '00:00',
  });
});

test('business days skip weekends and holidays', () => {
  const corpusChristi = (day: string) => day === '2026-06-04';
  expect(calendar.addBusinessDays('2026-05-31', 5, corpusChristi)).toBe('2026-06-08');
  expect(calendar.addBusinessDays('2026-06-05', -1, corpusChristi)).toBe('2026-06-03');
});

test.each([
  ['2026-06-01', '2026-06-18', '1–18 jun'],
  ['2026-05-28', '2026-06-03', '28 mai–3 jun'],
  ['2025-11-01', '2025-12-31', '1 nov–31 dez 2025'],
  ['2025-12-29', '2026-01-04', '29 dez 2025–4 jan 2026'],
])('%s to %s reads "%s"', (from, to, text) => {
  expect(calendar.formatPeriod({ from, to }, '2026-06-18')).toBe(text);
});

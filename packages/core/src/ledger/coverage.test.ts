import { expect, it } from 'vitest';
import { periodOfMonth } from '../calendar/index.ts';
import { coverageAfter, coverageOf, coveredFullMonths } from './coverage.ts';
import { account } from './testLedger.ts';

const holding = (from, to, firstRowAt = from) =>
  account('a', 'checking', 'Aurora', { coverage: { from, to }, firstRowAt });
const read = (from, to) => [{ covers: { period: { from, to } }, rows: [], unreadable: 0 }];

it('grows coverage up to today, and never over days that were not read', () => {
  const held = { from: '2025-06-01', to: '2026-06-01' };
  expect(coverageAfter(held, read('2026-06-02', '2026-07-31'), '2026-06-18')).toEqual({
    ...held,
    to: '2026-06-18',
  });
  expect(coverageAfter(held, read('2026-06-12', '2026-06-18'), '2026-06-18')).toEqual(held);
  expect(coverageAfter(null, [], '2026-06-18')).toBeNull();
});

it('tells a covered period from a partly covered and an unknown one', () => {
  const accounts = [holding('2026-03-15', '2026-06-18'), holding('2026-03-01', '2026-06-17')];
  const months = ['2026-02', '2026-03', '2026-06', '2026-07'];
  expect(months.map((month) => coverageOf(accounts, periodOfMonth(month)))).toEqual([
    'none',
    'partial',
    'full',
    'none',
  ]);
});

it('averages over neither a running month nor the months before the first row', () => {
  expect(coveredFullMonths([holding('2025-06-18', '2026-06-18')], '2026-08', 3)).toEqual([
    '2026-03',
    '2026-04',
    '2026-05',
  ]);
  expect(coveredFullMonths([holding('2025-06-18', '2026-06-18', '2026-05-04')], '2026-06', 3)).toEqual([
    '2026-05',
  ]);
  expect(coveredFullMonths([holding('2025-06-18', '2026-06-18', null)], '2026-06', 3)).toEqual([]);
});

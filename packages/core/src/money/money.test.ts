import fc from 'fast-check';
import { expect, test } from 'vitest';
import { divideRounded, formatMoney, parseDecimal, parseTypedMoney, percentOf } from './index.ts';

test.each([
  ['1.500', 150000],
  ['1500,00', 150000],
  ['R$ 1.500,5', 150050],
  ['1500.50', 150050],
  [' r$\u00a01 500 ', 150000],
  ['1,500.50', 150050],
  ['30 reais', 3000],
  [',5', 50],
  ['0', 0],
  ['1,500', null],
  ['0.500', null],
  ['-3', null],
  ['1.50.0', null],
  ['', null],
  ['9'.repeat(20), null],
])('typed "%s" is %s cents', (text, cents) => expect(parseTypedMoney(text)).toBe(cents));

test.each([
  ['19.99', 1999],
  ['1.0050', 101],
  ['-1.005', -101],
  ['1.0049', 100],
  ['-0.00', 0],
  ['999999999999999.99', null],
  ['1e3', null],
])('bank decimal "%s" is %s cents', (text, cents) => expect(parseDecimal(text)).toBe(cents));

test('what is shown reads back as the same amount', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e13 }), (cents) => {
      expect(parseTypedMoney(formatMoney(cents))).toBe(cents);
    }),
  );
  expect(formatMoney(-123450)).toBe('-R$ 1.234,50');
});

test('halves round away from zero', () => {
  expect([divideRounded(5, 2), divideRounded(-5, 2), divideRounded(-1, 3)]).toEqual([3, -3, 0]);
  expect([percentOf(41230, 50000), percentOf(1, 0)]).toEqual([82, null]);
});

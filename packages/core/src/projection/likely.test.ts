import { expect, it } from 'vitest';
import { bill, line, paid } from '../ledger/testLedger.ts';
import { on, projectionOn } from './testStories.ts';

const MONTHS = ['01', '02', '03', '04', '05'];
const each = (day, months = MONTHS) => months.map((month) => `${month}-${day}`).join(' ');
const pay = (cents) => on(each('05', [...MONTHS, '06']), cents, 'SALARIO ACME');
/** Between R$ 500 and R$ 900 in the last third of each month. */
const SPENT = [-50_000, -90_000, -70_000, -55_000, -85_000];
const SHOPS = ['ATACADAO', 'DROGASIL', 'RENNER', 'OUTBACK', 'MAGALU'];
const shopping = (make) => MONTHS.flatMap((month, index) => make(`${month}-22`, SPENT[index], SHOPS[index]));

it('needs three whole months', () => {
  const since = (firstRowAt) =>
    projectionOn('06-18', shopping(on), { accounts: { checking: { firstRowAt } } }).likely;
  expect(since('2026-03-20')).toBeNull();
  expect(since('2026-03-02')).toMatchObject({ months: 3 });
});

it('adds the usual spending of the days left, and nothing on the last day', () => {
  const rows = [...pay(70_000), ...shopping(on)];
  const { likely } = projectionOn('06-18', rows);
  expect(likely.dayToDayCents).toBeGreaterThanOrEqual(-75_000);
  expect(likely.dayToDayCents).toBeLessThanOrEqual(-65_000);
  expect(projectionOn('06-30', rows).likely).toMatchObject({
    cents: 300_000,
    lowCents: 300_000,
    highCents: 300_000,
  });
});

it('does not pull a steady saver back to older balances', () => {
  const { likely } = projectionOn('06-18', [...pay(400_000), ...shopping(on)], {
    accounts: { savings: { balanceCents: 9_000_000 } },
  });
  expect(Math.abs(likely.dayToDayCents + 70_000)).toBeLessThan(2000);
});

it('neither spends a windfall nor wishes a large bill away', () => {
  const usual = [...pay(70_000), ...shopping(on)];
  expect(projectionOn('06-18', [...usual, ...on('06-10', 5_000_000, 'TED VENDA')]).likely.dayToDayCents).toBe(
    -90_000,
  );
  const booked = on('06-25', -280_000, 'DETRAN', { status: 'scheduled' });
  expect(projectionOn('06-18', [...usual, ...booked])).toMatchObject({
    cents: 20_000,
    likely: { cents: -30_000 },
    warning: { kind: 'likely-below-zero' },
  });
});

it('counts card purchases only until the closing of a bill that is due this month', () => {
  const dayToDay = (closingDate, dueDate) =>
    projectionOn('06-18', shopping(line), {
      bills: [bill('05', 100, { closingDate, dueDate, ...paid('05-27', 100) })],
    }).likely.dayToDayCents;
  expect(dayToDay('2026-05-23', '2026-05-30')).toBeLessThanOrEqual(-50_000);
  expect(dayToDay('2026-05-20', '2026-05-27')).toBe(0);
  expect(dayToDay('2026-05-25', '2026-06-02')).toBe(0);
});

it('counts a variable bill until it is paid, and never a former salary', () => {
  const light = on(each('24'), [-20_000, -9000, -18_000, -24_000, -31_000], 'ENEL');
  const formerPay = on(each('25', ['01', '02', '03', '04']), 500_000, 'SALARIO ANTIGA');
  expect(projectionOn('06-18', [...light, ...formerPay]).likely.dayToDayCents).toBeCloseTo(-20_000, -2);
  expect(projectionOn('06-18', [...light, ...on('06-17', -26_000, 'ENEL')]).likely.dayToDayCents).toBe(0);
});

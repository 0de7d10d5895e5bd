import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../../calendar/index.ts';
import { sumCents } from '../../money/index.ts';
import { plainBankRow } from '../statement.ts';
import { withoutPostedCopies } from './postedCopies.ts';

const dateOf = (day) => addDays('2026-05-31', day);
const posted = (id, day, cents, description = 'BAR DO ZECA') =>
  plainBankRow({ date: dateOf(day), description, amountCents: -cents }, id);
const pending = (...fields) => ({ ...posted('0', ...fields), status: 'pending' });
const costOf = (rows) => sumCents(rows, ({ amountCents }) => -amountCents);

/** What counts after each read, given as the day of June, what has left the balance, and the rows listed. */
function counted(...reads) {
  let note;
  return reads.map(([day, goneCents, rows]) => {
    const batches = [{ covers: { period: { from: dateOf(1), to: dateOf(day) } }, rows, unreadable: 0 }];
    const read = withoutPostedCopies({ batches, balanceCents: 500_000 - goneCents }, note, dateOf(day));
    note = read.note;
    return costOf(read.batches[0].rows);
  });
}

describe('a pending row beside a posted one', () => {
  const bar = pending(17, 10000);
  const both = [bar, posted('1', 18, 10000)];

  it('counts once when the balance moved once, for as long as it is listed', () => {
    const later = [...both, posted('2', 19, 700, 'CAFE')];
    expect(counted([17, 10000, [bar]], [18, 10000, both], [19, 10697, later])).toEqual([10000, 10000, 10700]);
  });

  it('counts at its final price', () => {
    expect(counted([17, 10000, [bar]], [18, 11000, [bar, posted('1', 18, 11000)]])).toEqual([10000, 11000]);
  });

  it('counts twice when the balance moved twice, or catches up later', () => {
    expect(counted([17, 10000, [bar]], [18, 20000, both])).toEqual([10000, 20000]);
    expect(counted([17, 10000, [bar]], [18, 10000, both], [19, 20000, both]).at(-1)).toBe(20000);
  });

  it('leaves the twin that has not posted', () => {
    const twins = [bar, { ...bar }];
    expect(counted([17, 20000, twins], [18, 20000, [...twins, both[1]]])).toEqual([20000, 20000]);
  });

  it('is a copy without any help from the balance once it is too old to be waiting', () => {
    expect(counted([18, 0, both])).toEqual([20000]);
    expect(counted([23, 0, both])).toEqual([10000]);
    expect(counted([23, 0, [bar, posted('1', 18, 10000, 'POSTO SHELL')]])).toEqual([20000]);
    expect(counted([23, 0, [bar, posted('1', 16, 10000)]])).toEqual([20000]);
  });
});

describe('any habit of equal purchases', () => {
  const habit = fc.array(
    fc.record({
      day: fc.integer({ min: 10, max: 16 }),
      waits: fc.integer({ min: 0, max: 4 }),
      cents: fc.constantFrom(700, 900),
      keepsDay: fc.boolean(),
    }),
    { maxLength: 12 },
  );
  const DAYS = Array.from({ length: 14 }, (_, index) => 10 + index);
  const rowsOn = (today, purchases, lingers = 0) =>
    purchases.flatMap(({ day, waits, cents, keepsDay, shop }, index) => [
      ...(day <= today && today < day + waits + lingers ? [pending(day, cents, shop)] : []),
      ...(day + waits <= today ? [posted(`id${index}`, keepsDay ? day : day + waits, cents, shop)] : []),
    ]);

  it('loses none at a bank that lists no copies, whether or not its balance holds pending rows', () => {
    fc.assert(
      fc.property(habit, fc.boolean(), (purchases, holdsPending) => {
        const reads = DAYS.map((day) => {
          const rows = rowsOn(day, purchases);
          return [day, costOf(rows.filter(({ status }) => holdsPending || status === 'posted')), rows];
        });
        expect(counted(...reads)).toEqual(reads.map(([, , rows]) => costOf(rows)));
      }),
      { numRuns: 300 },
    );
  });

  it('never counts less than was spent at a bank that does', () => {
    fc.assert(
      fc.property(habit, (purchases) => {
        const reads = DAYS.map((day) => [day, costOf(rowsOn(day, purchases)), rowsOn(day, purchases, 2)]);
        counted(...reads).forEach((cents, index) => expect(cents).toBeGreaterThanOrEqual(reads[index][1]));
      }),
      { numRuns: 300 },
    );
  });

  it('counts each exactly once at such a bank when the shops and prices differ', () => {
    const shops = ['PADARIA', 'POSTO', 'FARMACIA', 'MERCADO'];
    fc.assert(
      fc.property(habit, (any) => {
        const purchases = any.slice(0, shops.length).map((each, index) => ({
          ...each,
          waits: each.waits || 1,
          cents: 700 * 2 ** index,
          shop: shops[index],
        }));
        const reads = DAYS.map((day) => [day, costOf(rowsOn(day, purchases)), rowsOn(day, purchases, 3)]);
        expect(counted(...reads)).toEqual(reads.map(([, cents]) => cents));
      }),
    );
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { plainBankRow } from '../statement.ts';
import { matchRows } from './matchRows.ts';

const bankRow = (id, day, amountCents, description, more = {}) => ({
  ...plainBankRow({ date: `2026-${day}`, description, amountCents }, id),
  ...more,
});
const period = (from, to, rows, unreadable = 0) => ({
  covers: { period: { from: `2026-${from}`, to: `2026-${to}` } },
  rows,
  unreadable,
});
const june = (...rows) => period('06-01', '06-30', rows);
const ofBill = (...rows) => ({ covers: { billExternalId: 'B' }, rows, unreadable: 0 });
const match = (stored, ...batches) =>
  matchRows(stored, { batches, closedBills: new Set(['B']), today: '2026-06-18' });
const pending = { status: 'pending' };
const scheduled = { status: 'scheduled' };

describe('matching a read to stored rows', () => {
  it('follows a pending row to its new id, day and amount, and drops a cancelled one with the same id', () => {
    const bar = bankRow('0', '06-16', -10000, 'BAR DO ZECA', pending);
    const posted = bankRow('1', '06-17', -11000, 'COMPRA CARTAO BAR DO ZECA');
    expect(match([bar, bankRow('0', '06-16', -11000, 'POSTO IPIRANGA', pending)], june(posted))).toEqual([
      { bank: posted, stored: bar },
    ]);
  });

  it('replaces a pending row from before the window by its posting', () => {
    const hotel = bankRow('0', '06-10', -10000, 'HOTEL SOL', pending);
    const posted = bankRow('1', '06-15', -10000, 'HOTEL SOL');
    expect(match([hotel], period('06-12', '06-18', [posted]))).toEqual([{ bank: posted, stored: hotel }]);
  });

  it('keeps twins apart, pending ones too, across overlapping batches', () => {
    const rows = ['1', '2'].flatMap((id) => [
      bankRow(id, '06-17', -700, 'CAFE'),
      bankRow('0', '06-18', -700, 'CAFE', pending),
    ]);
    expect(match([], june(...rows), period('06-12', '06-18', rows))).toHaveLength(4);
  });

  it('recognises rows whose ids were changed or swapped', () => {
    const stored = [bankRow('1', '06-10', -100, 'A'), bankRow('2', '06-11', -200, 'B')];
    const matched = match(stored, june(bankRow('2', '06-10', -100, 'A'), bankRow('3', '06-11', -200, 'B')));
    expect(matched.map(({ bank, stored: old }) => [old.externalId, bank.externalId])).toEqual([
      ['1', '2'],
      ['2', '3'],
    ]);
  });

  it('withdraws a row only inside a window that was read in full', () => {
    const stored = [bankRow('1', '06-10', -100, 'A')];
    expect(match(stored, june())).toHaveLength(0);
    expect(match(stored, period('06-12', '06-18', []))).toHaveLength(1);
    expect(match(stored, period('06-01', '06-18', [], 1))).toHaveLength(1);
    expect(match(stored, period('06-12', '06-18', [bankRow('2', '06-12', -100, 'A')]))).toHaveLength(2);
  });

  it('follows an open line onto its bill under a new id, keeping the forecast month', () => {
    const open = bankRow('1', '05-15', -100, 'MAGALU', { billForecastMonth: '2026-06' });
    const billed = bankRow('9', '05-15', -100, 'MAGALU', { billExternalId: 'B' });
    expect(match([open], ofBill(billed))).toEqual([
      { bank: { ...billed, billForecastMonth: '2026-06' }, stored: open },
    ]);
  });

  it("lets only a bill's own read take a line off it", () => {
    const billed = [bankRow('1', '06-01', -100, 'MAGALU', { billExternalId: 'B' })];
    expect(match(billed, june())).toHaveLength(1);
    expect(match(billed, ofBill())).toHaveLength(0);
  });

  it('never takes a billed instalment back to the future', () => {
    const billed = bankRow('1', '06-01', -100, 'MAGALU', { instalmentNumber: 2, billExternalId: 'B' });
    expect(match([billed], june({ ...billed, ...scheduled }))).toEqual([{ bank: billed, stored: billed }]);
  });

  it('posts an instalment on the billing day that the bank announced', () => {
    const parts = ['06-18', '07-18'].map((day) =>
      bankRow(day, '05-01', -100, 'MAGALU', {
        ...scheduled,
        instalmentNumber: 2,
        billPostDate: `2026-${day}`,
      }),
    );
    expect(match(parts, june()).map(({ bank }) => bank.status)).toEqual(['posted', 'scheduled']);
  });

  it('keeps instalments that share an id', () => {
    const parts = [1, 2].map((instalmentNumber) =>
      bankRow('1', '06-01', -100, 'MAGALU', { instalmentNumber }),
    );
    expect(match([], june(...parts))).toHaveLength(2);
  });

  it('drops a scheduled payment once made or left in an earlier month, but not the next one', () => {
    const rows = [
      bankRow('0', '06-13', -14000, 'PIX AGENDADO IMOB CEDRO', scheduled),
      bankRow('1', '06-15', -14000, 'PIX ENVIADO IMOB CEDRO'),
      bankRow('0', '06-19', -14000, 'PIX AGENDADO IMOB CEDRO', scheduled),
      bankRow('0', '05-29', -500, 'PIX AGENDADO ANA', scheduled),
    ];
    expect(match([], june(...rows)).map(({ bank }) => bank)).toEqual([rows[1], rows[2]]);
  });

  it('changes nothing when the same rows come again, in any order', () => {
    const anyRow = fc.tuple(
      fc.integer({ min: 10, max: 20 }),
      fc.constantFrom(-700, -900, 700),
      fc.constantFrom('CAFE', 'BAR'),
      fc.constantFrom({}, pending, scheduled),
    );
    fc.assert(
      fc.property(fc.array(anyRow, { maxLength: 20 }), (fields) => {
        const rows = fields.map(([day, cents, text, more], index) =>
          bankRow(more.status ? '0' : `id${index}`, `06-${day}`, cents, text, more),
        );
        const stored = match([], june(...rows)).map(({ bank }) => ({ ...bank }));
        const again = match(stored, june(...[...rows].reverse()));
        expect(again).toHaveLength(stored.length);
        for (const { bank, stored: old } of again) expect(old).toEqual(bank);
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});

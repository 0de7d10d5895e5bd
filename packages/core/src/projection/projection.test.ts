import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { bill, line, paid } from '../ledger/testLedger.ts';
import { withPurchase } from './purchase.ts';
import { analysisOn, linesOn, on, projectionOn } from './testStories.ts';

const scheduled = { status: 'scheduled' };
const own = { counterparty: 'self', nature: 'transfer' };
const rent = (days = '03-25 04-25 05-25', cents = -150_000, more = {}) =>
  on(days, cents, 'IMOBILIARIA SOL', more);
const move = (days, cents, to = 'savings') => [
  ...on(days, -cents, 'TRANSF', own),
  ...on(days, cents, 'TRANSF', { ...own, accountId: to }),
];
const lateBill = { closingDate: '2026-05-19', dueDate: '2026-05-26', ...paid('05-26', 9000) };

describe('one obligation, one event', () => {
  it('lets a scheduled row stand for its series, and counts only those of this month', () => {
    const rows = [
      ...rent(),
      ...rent('06-25', -152_000, scheduled),
      ...on('06-29 07-01', [-15_000, -90_000], 'DETRAN', scheduled),
    ];
    expect(linesOn('06-18', rows)).toEqual(['06-25 -152000', '06-29 -15000']);
  });

  it('counts a bill once, though its payments recur and the next is scheduled', () => {
    const payments = on('03-10 04-10 05-10', -180_000, 'DEB AUT FATURA CARTAO');
    const next = on('06-10', -180_000, 'DEB AUT FATURA CARTAO', scheduled);
    const purchase = line('05-15', -180_000, 'MAGALU', { billExternalId: '06' });
    expect(linesOn('06-06', [...payments, ...next, purchase], { bills: [bill('06', 180_000)] })).toEqual([
      '06-10 -180000',
    ]);
  });

  it("does not take older boletos to the card's bank for a series", () => {
    const boleto = { accountId: 'other', nature: 'boleto' };
    const linesWith = (text) =>
      linesOn('06-06', on('03-10 04-10 05-10', -90_000, text, boleto), { bills: [bill('06', 91_000)] });
    expect(linesWith('PAG BOLETO BANCO AURORA SA')).toEqual(['06-10 -91000']);
    expect(linesWith('PAG BOLETO AURORA IMOVEIS')).toHaveLength(2);
  });

  it('expects the steady bill of a card that is not linked', () => {
    const story = { bills: [bill('06', 100, paid('06-04', 100))] };
    expect(linesOn('06-06', on('03-10 04-10 05-10', -90_000, 'PAGAMENTO FATURA NUBANK'), story)).toEqual([
      '06-10 -90000',
    ]);
  });

  it('owes what is left of an overdue bill, today', () => {
    const { lines, points } = projectionOn('06-18', [], {
      bills: [bill('06', 200_000, paid('06-05', 50_000, false))],
    });
    expect(lines).toMatchObject([{ cents: -150_000, late: true, day: '2026-06-10' }]);
    expect(points[17]).toMatchObject({ day: '2026-06-18', cents: 150_000 });
  });

  it('adds a subscription to the bill that it will land on', () => {
    const charges = (day) =>
      ['03', '04', '05'].map((month) =>
        line(`${month}-${day}`, -5590, 'NETFLIX.COM', { billExternalId: day < 19 ? '05' : null }),
      );
    const story = { bills: [bill('05', 9000, lateBill)] };
    expect(linesOn('06-10', charges(15), story)).toEqual(['06-26 -5590']);
    const afterClosing = projectionOn('06-10', charges(25), story);
    expect(afterClosing.lines).toMatchObject([{ kind: 'bill', cents: -5590 }]);
    expect(afterClosing.nextMonth.lines).toMatchObject([{ day: '2026-07-26', cents: -5590 }]);
  });
});

describe('own money', () => {
  it('is lowered by a recurring investment or move to an unlinked account', () => {
    const rows = [
      ...on('03-25 04-25 05-25', -50_000, 'APLICACAO CDB'),
      ...on('03-26 04-26 05-26', -20_000, 'PIX ENVIADO', own),
    ];
    expect(projectionOn('06-18', rows)).toMatchObject({
      cents: 230_000,
      lines: [{ kind: 'saving' }, { kind: 'saving' }],
    });
  });

  it('is not moved by a transfer between counted accounts, which can still overdraw one', () => {
    for (const booked of [[], on('06-25', -400_000, 'TRANSF', { ...own, ...scheduled })]) {
      const { cents, lines, warning } = projectionOn('06-18', [
        ...move('03-25 04-25 05-25', 400_000),
        ...booked,
      ]);
      expect([cents, lines]).toEqual([300_000, []]);
      expect(warning.text).toBe(
        'checking (Banco Aurora): o saldo deve cair para -R$ 1.000,00 em 25 jun, com Transf (R$ 4.000,00).',
      );
    }
  });

  it('does not warn when a transfer arrives before the bill', () => {
    const rows = [
      ...move('03-20 04-20 05-20', 150_000, 'other'),
      ...rent(undefined, undefined, { accountId: 'other' }),
    ];
    expect(projectionOn('06-18', rows).warning).toBeNull();
  });

  it('leaves out an expired bank, and has no figure without a balance', () => {
    const accounts = { checking: { active: false }, other: { balanceCents: 500 } };
    expect(projectionOn('06-18', rent(), { accounts })).toMatchObject({ cents: 500, lines: [] });
    const unknown = { balanceCents: null };
    const { outlook } = analysisOn('06-18', [], {
      accounts: { checking: unknown, savings: unknown, other: unknown },
    });
    expect(outlook).toMatchObject({ balanceCents: null, projection: null });
  });

  it('says so when transactions are not shared, and draws no past', () => {
    const { caveats, points } = projectionOn('06-18', [], { accounts: { other: { coverage: null } } });
    expect(caveats).toEqual([expect.stringContaining('Banco Litoral')]);
    expect(points[0].cents).toBeNull();
  });
});

describe('the days ahead', () => {
  const rows = [
    ...rent('03-22 04-22 05-22'),
    ...on('03-28 04-28 05-28', 500_000, 'SALARIO ACME'),
    ...on('06-10', -4000, 'PADARIA'),
  ];

  it('has the past, the lowest point and what is free until the next pay, savings aside', () => {
    const projection = projectionOn('06-18', rows, { accounts: { savings: { balanceCents: 1_000_000 } } });
    expect(projection.points.slice(8, 10).map(({ cents }) => cents)).toEqual([1_304_000, 1_300_000]);
    expect(projection.lowest).toEqual({ day: '2026-06-22', cents: 1_150_000 });
    expect(projection.freeToSpend).toMatchObject({
      totalCents: 150_000,
      days: 10,
      perDayCents: 15_000,
      until: '2026-06-27',
    });
  });

  it('takes a purchase from the balance today, or with the bills of its card', () => {
    const accounts = { 'credit-card': { creditLimitCents: 50_000, availableLimitCents: 20_000 } };
    const { outlook } = analysisOn('06-18', rows, { bills: [bill('05', 9000, lateBill)], accounts });
    expect(withPurchase(outlook, { cents: 30_000 })).toMatchObject({
      projectionCents: 620_000,
      lowest: { cents: 120_000 },
    });
    expect(
      withPurchase(outlook, { cents: 30_001, instalments: 3, cardAccountId: 'credit-card' }),
    ).toMatchObject({
      payments: [
        { day: '2026-06-26', cents: 10_001 },
        { day: '2026-07-26', cents: 10_000 },
        { day: '2026-08-26', cents: 10_000 },
      ],
      projectionCents: 639_999,
      nextMonthCents: -160_000,
      fitsCardLimit: false,
    });
  });
});

describe("the user's choices", () => {
  const choose = (day, rows, kind, cents = null, index = 0) => {
    const { outlook, targets } = analysisOn(day, rows);
    const { key } = [...outlook.projection.lines, ...outlook.projection.variableBills][index];
    return { choices: [{ key, kind, cents, target: targets.get(key).now }] };
  };

  it('"paid" holds for that month only, and "amount" and "stop" go on with new rows', () => {
    const july = rent('04-25 05-25 06-26');
    expect(linesOn('06-20', rent(), choose('06-18', rent(), 'paid'))).toEqual([]);
    expect(linesOn('07-02', july, choose('06-18', rent(), 'paid'))).toHaveLength(1);
    expect(projectionOn('07-02', july, choose('06-18', rent(), 'amount', 170_000)).cents).toBe(130_000);
    expect(projectionOn('07-02', july, choose('06-18', rent(), 'stop'))).toMatchObject({
      lines: [],
      choices: [{ kind: 'stop' }],
    });
  });

  it('includes a bill that varies', () => {
    const light = on('03-24 04-24 05-24', [-18_000, -24_000, -31_000], 'ENEL');
    expect(linesOn('06-18', light, choose('06-18', light, 'include'))).toEqual(['06-24 -31000']);
  });

  it('does not pass from a cancelled subscription to its neighbour', () => {
    const both = [
      ...on('03-20 04-20 05-20', -1490, 'APPLE.COM/BILL'),
      ...on('03-21 04-21 05-21 06-21', -2190, 'APPLE.COM/BILL'),
    ];
    expect(linesOn('07-02', both, choose('06-18', both.slice(0, -1), 'stop'))).toEqual(['07-21 -2190']);
  });
});

describe('for any rows', () => {
  const pad = (number) => String(number).padStart(2, '0');
  const habit = fc.record({
    text: fc.constantFrom(
      'SALARIO ACME',
      'IMOBILIARIA SOL',
      'PIX ENVIADO',
      'UBER *TRIP',
      'ENEL',
      'LOJA PARC 02/05',
    ),
    accountId: fc.constantFrom('checking', 'other', 'credit-card'),
    cents: fc.constantFrom(-150_000, -140_000, -5590, 400_000),
    day: fc.integer({ min: 1, max: 25 }),
    shifts: fc.array(fc.integer({ min: 0, max: 3 }), { minLength: 4, maxLength: 6 }),
  });
  const story = fc
    .tuple(fc.integer({ min: 1, max: 30 }), fc.array(habit, { maxLength: 8 }))
    .map(([today, habits]) => ({
      today: `06-${pad(today)}`,
      rows: habits
        .flatMap(({ text, accountId, cents, day, shifts }) =>
          shifts.flatMap((shift, month) =>
            on(`${pad(month + 1)}-${pad(day + shift)}`, cents + shift, text, { accountId }),
          ),
        )
        .map((row) => (row.postedAt > `2026-06-${pad(today)}` ? { ...row, status: 'scheduled' } : row)),
    }));
  const bills = [bill('05', 9000, lateBill)];
  const check = (holds) =>
    fc.assert(
      fc.property(story, ({ today, rows }) => holds(today, rows, projectionOn(today, rows, { bills }))),
      { numRuns: 60 },
    );
  afterEach(() => vi.unstubAllEnvs());

  it('the lines add up to the figure, which is the last point, and keys are unique', () =>
    check((_, __, { balanceCents, lines, cents, points, likely }) => {
      expect(lines.reduce((sum, each) => sum + each.cents, balanceCents)).toBe(cents);
      expect([points.length, points.at(-1).cents]).toEqual([30, cents]);
      expect(new Set(lines.map(({ key }) => key)).size).toBe(lines.length);
      expect(likely.lowCents <= likely.cents && likely.cents <= likely.highCents).toBe(true);
    }));

  it('their order and the time zone change nothing', () =>
    check((today, rows, projection) => {
      for (const zone of ['Pacific/Kiritimati', 'America/Los_Angeles']) {
        vi.stubEnv('TZ', zone);
        expect(projectionOn(today, rows.toReversed(), { bills })).toEqual(projection);
      }
    }));

  it('a transfer between counted accounts moves nothing', () =>
    check((today, rows, { cents, likely }) => {
      expect(projectionOn(today, [...rows, ...move('03-28 04-28 05-28', 77_700)], { bills })).toMatchObject({
        cents,
        likely,
      });
    }));
});

import { describe, expect, it } from 'vitest';
import { analysisOn, linesOn, on, projectionOn } from './testStories.ts';

const RENT = 'PIX ENVIADO ALUGUEL APTO';
const PAY = 'CRED SALARIO ACME';
const rent = (days, cents = -150_000, more = {}) => on(days, cents, RENT, more);
const fifthBusinessDays = '03-06 04-08 05-08';

describe('what is a series', () => {
  it('expects the latest amount, whatever dates the text holds', () => {
    const rows = [
      ...on('03-23', -10_000, 'DEB AUT VIVO FIBRA 03/2026'),
      ...on('04-22', -10_500, 'Deb Aut Vivo Fibra 04/2026'),
      ...on('05-22', -10_900, 'DEB AUT VIVO FIBRA 05/2026'),
    ];
    expect(linesOn('06-18', rows)).toEqual(['06-22 -10900']);
  });

  it.each([
    ['two months', rent('04-25 05-25')],
    ['a month skipped', rent('02-25 03-25 05-25')],
    ['a series that stopped', rent('02-25 03-25 04-25')],
    ['no steady day', rent('03-03 04-15 05-27')],
    ['an amount just over 10% from the median', rent('03-25 04-25 05-25', [-10_000, -10_000, -11_001])],
    [
      'a weekly habit',
      on(
        '03-06 03-13 03-20 03-27 04-03 04-10 04-17 04-24 05-01 05-08 05-15 05-22 05-29',
        -20_000,
        'PIX ENVIADO MARIA',
      ),
    ],
    ['cashback', on('03-25 04-25 05-25', 1000, 'CASHBACK')],
    [
      'a text that names nobody, to different people',
      ['03-25', '04-25', '05-25'].flatMap((day) => on(day, -9000, 'PIX ENVIADO', { counterparty: day })),
    ],
  ])('finds none in %s', (_, rows) => expect(linesOn('06-18', rows)).toEqual([]));

  it('takes amounts exactly 10% from the median, and one late payment', () => {
    expect(linesOn('06-05', rent('03-10 04-19 05-10', [-9000, -10_000, -11_000]))).toEqual(['06-10 -11000']);
  });

  it('follows a counterparty whose text changes, and a text that is cut short', () => {
    const texts = ['PIX JOANA', 'TED J SILVA', 'PIX ENVIADO ALUGUEL'];
    const byParty = texts.flatMap((text, index) =>
      on(`0${index + 3}-25`, -90_000, text, { counterparty: 'joana' }),
    );
    const cut = [
      ...on('03-26 04-26', -500, 'ASSOCIACAO DE MORADORES'),
      ...on('05-26', -500, 'ASSOCIACAO DE MORAD'),
    ];
    expect(linesOn('06-18', [...byParty, ...cut])).toEqual(['06-25 -90000', '06-26 -500']);
  });

  it('puts equal fares among many rides down to chance', () => {
    const rides = ['03', '04', '05'].flatMap((month) =>
      [2, 6, 9, 14, 20, 25].flatMap((day) =>
        on(
          `${month}-${String(day).padStart(2, '0')}`,
          day === 25 ? -1990 : -1000 - day * 91 * Number(month),
          'UBER *TRIP',
        ),
      ),
    );
    expect(linesOn('06-18', rides)).toEqual([]);
  });

  it('finds the rent among many transfers with the same bare text, and no other settles it', () => {
    const others = on(
      '03-02 03-17 04-04 04-13 05-09 05-30 06-16',
      [-3000, -90_000, -700, -21_000, -5500, -41_000, -90_000],
      'PIX ENVIADO',
    );
    expect(linesOn('06-18', [...others, ...on('03-25 04-25 05-25', -150_000, 'PIX ENVIADO')])).toEqual([
      '06-25 -150000',
    ]);
  });

  it('keeps apart two series that share a text', () => {
    const pay = [...on(`${fifthBusinessDays} 06-08`, 250_000, PAY), ...on('03-20 04-20 05-20', 240_000, PAY)];
    const twins = [
      ...on('03-16 04-16 05-16 06-12', -60_000, 'COLEGIO SOL'),
      ...on('03-16 04-16 05-16', -60_000, 'COLEGIO SOL'),
    ];
    expect(linesOn('06-15', [...pay, ...twins])).toEqual(['06-16 -60000', '06-20 240000']);
  });

  it('lists a bill that varies, and leaves it out', () => {
    const { lines, variableBills } = projectionOn(
      '06-18',
      on('03-24 04-24 05-24', [-18_000, -24_000, -31_000], 'ENEL DISTRIBUICAO'),
    );
    expect(lines).toEqual([]);
    expect(variableBills).toMatchObject([{ day: '2026-06-24', cents: -31_000 }]);
  });

  it('marks the older rows of a series as recurring too', () => {
    const rows = rent('01-25 02-25 03-25 04-25 05-25');
    const { recurringRowIds } = analysisOn('06-18', [...rows, ...on('05-02', -900, 'PADARIA')]);
    expect(recurringRowIds).toEqual(new Set(rows.map(({ id }) => id)));
  });
});

describe('its day', () => {
  it.each([
    ['the fifth business day, after a holiday', '06-01', fifthBusinessDays, '06-08'],
    ['the last business day', '05-02', '02-27 03-31 04-30', '05-29'],
    ['the last day', '05-02', '02-28 03-31 04-30', '05-31'],
    ['the 20th, brought forward from a weekend', '09-01', '06-19 07-20 08-20', '09-18'],
    ['the 10th, put off from a weekend', '10-01', '05-11 06-10 07-10 08-10 09-10', '10-13'],
    [
      'the fifth business day, when only older months tell it from the 7th',
      '11-01',
      '06-08 07-07 08-07 09-08 10-07',
      '11-09',
    ],
  ])('is %s', (_, today, days, expected) => {
    expect(linesOn(today, on(days, 400_000, PAY))).toEqual([`${expected} 400000`]);
  });

  it('can be pushed into the next month by a weekend', () => {
    const rows = rent('03-02 03-31 04-30');
    expect(linesOn('05-20', rows)).toEqual([]);
    expect(linesOn('06-01', rows)).toEqual(['06-01 -150000', '06-30 -150000']);
  });
});

describe('settling', () => {
  it.each([
    ['ten days early', '06-15', -150_000, true],
    ['eleven days early', '06-14', -150_000, false],
    ['at half', '06-25', -75_000, true],
    ['under half', '06-25', -74_999, false],
    ['at twice', '06-25', -300_000, true],
    ['over twice', '06-25', -300_001, false],
  ])('by a row %s', (_, day, cents, settles) => {
    expect(linesOn('06-26', [...rent('03-25 04-25 05-25'), ...rent(day, cents)])).toHaveLength(
      settles ? 0 : 1,
    );
  });

  it('by a pending row, or one from another account', () => {
    for (const more of [{ status: 'pending' }, { accountId: 'other' }]) {
      expect(linesOn('06-25', [...rent('03-25 04-25 05-25'), ...rent('06-25', -150_000, more)])).toEqual([]);
    }
  });

  it('never by a thirteenth salary', () => {
    const acme = { counterparty: 'acme' };
    const rows = [
      ...on('09-08 10-07 11-09', 400_000, PAY, acme),
      ...on('11-30', 230_000, '13º SALARIO ACME 1/2', acme),
    ];
    expect(linesOn('12-02', rows)).toEqual(['12-07 400000']);
  });

  it("takes a very late payment for this month's, not next month's", () => {
    const { lines, nextMonth } = projectionOn('06-28', rent('03-02 04-02 05-02 06-27'));
    expect([lines, nextMonth.cents]).toEqual([[], -150_000]);
  });

  it("works across the month's edge, early and late", () => {
    expect(linesOn('07-01', rent('04-01 05-01 06-01 06-30'))).toEqual([]);
    expect(linesOn('08-01', rent('05-01 06-01 06-30'))).toEqual(['08-01 -150000']);
    expect(linesOn('07-10', rent('04-28 05-28 07-02'))).toEqual(['07-28 -150000']);
  });

  it('keeps a late outflow until the month ends, and income for five business days', () => {
    const rows = [...on(fifthBusinessDays, 300_000, PAY), ...rent('03-10 04-10 05-10')];
    expect(linesOn('06-15', rows)).toEqual(['06-08 300000', '06-10 -150000']);
    expect(linesOn('06-30', rows)).toEqual(['06-10 -150000']);
    expect(projectionOn('06-16', rows).missedIncome).toMatchObject([{ cents: 300_000, late: true }]);
  });

  it('does not call income missed on days that a stale bank has not shown', () => {
    const accounts = { checking: { coverage: { from: '2026-01-01', to: '2026-06-05' } } };
    expect(linesOn('06-20', on(fifthBusinessDays, 300_000, PAY), { accounts })).toEqual(['06-08 300000']);
  });
});

describe('instalments on an account', () => {
  const plan = (texts) =>
    texts.flatMap((text, index) => on(`0${6 - texts.length + index}-25`, -30_000, `CREDIARIO LUZ ${text}`));

  it.each([
    [['PARC 01/03', 'PARC 02/03', 'PARC 03/03'], 0],
    [['01/03', '02/03', '03/03'], 0],
    [['parcela 8 de 10', 'parcela 9 de 10', 'parcela 10 de 10'], 0],
    [['PARC 02/06', 'PARC 03/06', 'PARC 04/06'], 1],
    [['PARC 01/03', 'PARC 02/03'], 1],
    [['02/03'], 0],
    [['25/03', '25/04', '25/05'], 1],
    [['03/26', '04/26', '05/26'], 1],
  ])('%j leaves %i this month', (texts, count) => expect(linesOn('06-18', plan(texts))).toHaveLength(count));

  it('numbers the next, and commits nothing after the last', () => {
    const { outlook } = analysisOn('06-18', plan(['PARC 01/03', 'PARC 02/03']));
    expect(outlook.projection).toMatchObject({
      lines: [{ note: 'Parcela 3 de 3' }],
      nextMonth: { cents: 0 },
    });
    expect(outlook.recurring).toMatchObject([{ remainingCount: 1 }]);
  });
});

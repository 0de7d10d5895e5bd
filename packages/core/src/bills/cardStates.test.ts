import { describe, expect, it } from 'vitest';
import { account, bill, ledgerOf, line, paid, row } from '../ledger/testLedger.ts';
import { sumCents } from '../money/index.ts';
import { billIdsOfRows, cardStates, compareWithUsual, unpaidClosedBill } from './index.ts';

/** Every story also checks that each bill's listed lines and gaps add up to its total. */
function cardOf(rows, bills, today = '06-18', accounts = undefined) {
  const ledger = ledgerOf(rows, bills, accounts);
  const [card] = cardStates(ledger, `2026-${today}`);
  const ids = billIdsOfRows(ledger);
  for (const { id, gaps, totalCents } of [...card.closedBills, card.openBill].filter(Boolean)) {
    const lines = ledger.rows.filter((each) => ids.get(each) === id && each.status !== 'scheduled');
    expect(sumCents(gaps, ({ cents }) => cents) - sumCents(lines, (each) => each.amountCents)).toBe(
      totalCents,
    );
  }
  return card;
}

/** The closed bill still to pay, and the open bill. */
function owed(...story) {
  const card = cardOf(...story);
  return [unpaidClosedBill(card)?.remainingCents ?? 0, card.openBill.totalCents];
}

const billed = line('05-15', -90000, 'MAGALU', { billExternalId: '06' });
const open = line('06-12', -25000, 'DROGASIL');
const payment = (day, cents) => line(day, cents, 'PAGAMENTO RECEBIDO', { nature: 'bill-payment' });
const paidJune = [bill('06', 90000, paid('06-10', 90000))];

it.each([
  [500000, 375000, 25],
  [300000, 100000, 67],
  [200000, 199000, 1],
  [100000, -10000, 110],
  [100000, 120000, 0],
  [null, null, null],
])('a limit of %s with %s left is %s per cent used', (creditLimitCents, availableLimitCents, percent) => {
  const card = account('credit-card', 'credit', 'Aurora', { creditLimitCents, availableLimitCents });
  expect(cardOf([], [], '06-18', [card]).usedPercent).toBe(percent);
});

describe('the open bill', () => {
  it('is its charges less credits, without the payment of the bill before', () => {
    const cashback = line('06-16', 500, 'CASHBACK', { nature: 'cashback' });
    expect(cardOf([billed, payment('06-10', 90000), open, cashback], paidJune).openBill).toMatchObject({
      totalCents: 24500,
      closingDate: '2026-07-03',
      dueDate: '2026-07-10',
      estimated: true,
    });
  });

  it('is lowered by an advance payment, whether or not the earlier payment is a line', () => {
    expect(owed([billed, open, payment('06-10', 90000), payment('06-15', 10000)], paidJune)).toEqual([
      0, 15000,
    ]);
    expect(owed([billed, open, payment('06-15', 10000)], paidJune)).toEqual([0, 15000]);
  });

  it('holds a purchase of the closing day that missed the closed bill', () => {
    expect(owed([billed, line('06-03', -1000, 'UBER')], paidJune)).toEqual([0, 1000]);
    expect(owed([billed, line('06-03', -1000, 'UBER')], [bill('06', 91000)])).toEqual([91000, 0]);
  });

  it('learns that a bank forecasts by the closing month', () => {
    const may = bill('06', 90000, { closingDate: '2026-05-28', dueDate: '2026-06-05' });
    const rows = [
      { ...billed, billForecastMonth: '2026-05' },
      { ...open, billForecastMonth: '2026-06' },
    ];
    expect(cardOf(rows, [may]).openBill).toMatchObject({ totalCents: 25000, dueDate: '2026-07-05' });
  });

  it('has no dates before the first bill, and is unknown without transactions', () => {
    expect(cardOf([open], []).openBill).toMatchObject({ totalCents: 25000, dueDate: null });
    const card = cardOf([], [bill('06', 90000)], '06-18', [
      account('credit-card', 'credit', 'Aurora', { coverage: null }),
    ]);
    expect(card).toMatchObject({ openBill: null, closedBills: [{ remainingCents: 90000 }] });
  });

  it('skips the months in which the card was not used', () => {
    const card = cardOf([open], [bill('02', 100, paid('02-10', 100))]);
    expect(card.openBill).toMatchObject({ totalCents: 25000, dueDate: '2026-07-10' });
    expect(card.closedBills).toHaveLength(1);
  });

  it('closes on its day even if the bank is late to issue it, and takes in what was left unpaid', () => {
    const rows = [billed, open, line('07-04', -1000, 'UBER')];
    expect(owed(rows.slice(0, 2), paidJune, '07-03')).toEqual([0, 25000]);
    expect(owed(rows, paidJune, '07-05')).toEqual([25000, 1000]);
    expect(owed(rows, [bill('06', 90000, paid('06-10', 80000, false))], '07-05')).toEqual([35000, 1000]);
  });

  it('needs no closing date from the bank', () => {
    const early = bill('06', 90000, { closingDate: null, ...paid('06-01', 90000) });
    expect(owed([billed, payment('06-01', 90000), line('06-02', -1000, 'UBER'), open], [early])).toEqual([
      0, 26000,
    ]);
  });
});

describe('a closed bill', () => {
  it('counts a payment once, whether the bill, a line or the account shows it', () => {
    const partly = [bill('06', 90000, paid('06-08', 30000, false))];
    const leaving = row('checking', '06-05', -30000, 'PAGAMENTO FATURA');
    expect(owed([billed, leaving, payment('06-08', 30000)], partly)).toEqual([60000, 0]);
    expect(owed([billed, payment('06-08', 30000)], [bill('06', 90000)])).toEqual([60000, 0]);
    expect(owed([billed, leaving, row('checking', '06-18', -60000, 'PAGAMENTO FATURA')], partly)).toEqual([
      0, 0,
    ]);
  });

  it('is not lowered by a payment from before it closed', () => {
    expect(owed([billed], [bill('06', 70000, paid('05-25', 20000))])).toEqual([70000, 0]);
  });

  it('is owed no more once refinanced, in credit, or carried into a newer bill', () => {
    expect(owed([billed], [bill('06', 90000, paid('06-10', 10000))])).toEqual([0, 0]);
    expect(owed([], [bill('06', -5000)])).toEqual([0, 0]);
    expect(
      cardOf([billed], [bill('05', 50000, paid('05-10', 20000, false)), bill('06', 124000)]).closedBills,
    ).toMatchObject([
      {
        remainingCents: 124000,
        gaps: [
          { kind: 'carried', cents: 30000 },
          { kind: 'unexplained', cents: 4000 },
        ],
      },
      { remainingCents: 0, status: 'closed' },
    ]);
  });

  it('leaves only the new instalment once refinanced', () => {
    const rows = [
      billed,
      line('06-11', 80000, 'Crédito de parcelamento', { nature: 'loan' }),
      line('06-11', -30000, 'Parcelamento de fatura 1/3', {
        nature: 'loan',
        instalmentNumber: 1,
        instalmentCount: 3,
      }),
    ];
    expect(owed(rows, [bill('06', 90000, paid('06-10', 10000))])).toEqual([0, 30000]);
  });

  it('gives up its remainder when the bank puts it on the open bill', () => {
    const partly = [bill('06', 90000, paid('06-10', 40000, false))];
    const debit = line('06-11', -50000, 'Saldo em rotativo', { nature: 'loan' });
    expect(owed([billed, debit], partly)).toEqual([0, 50000]);
    expect(
      owed([billed, debit, line('06-11', 50000, 'Crédito de rotativo', { nature: 'loan' })], partly),
    ).toEqual([0, 50000]);
  });
});

describe('instalments', () => {
  const part = (number, day, more) =>
    line(day, -10000, `CASAS BAHIA 0${number}/04`, {
      occurredAt: '2026-05-15',
      instalmentNumber: number,
      instalmentCount: 4,
      ...more,
    });
  const first = () => part(1, '05-15', { billExternalId: '06' });
  const toCome = (number, billForecastMonth = null) =>
    part(number, '05-15', { status: 'scheduled', billPostDate: null, billForecastMonth });
  const bills = [bill('06', 10000, paid('06-10', 10000))];

  it.each([
    ['not yet', [first()]],
    ['month by month', [first(), part(2, '06-04')]],
    ['under new purchase days', [first(), part(2, '06-04', { occurredAt: '2026-06-04' })]],
    ['at once', [first(), toCome(2, '2026-07'), toCome(3, '2026-08'), toCome(4, '2026-09')]],
    ['at once without months', [first(), part(2, '06-04'), toCome(3), toCome(4)]],
  ])('puts one on each bill when the bank lists them %s', (_, rows) => {
    expect(cardOf(rows, bills)).toMatchObject({
      openBill: { totalCents: 10000 },
      futureBills: [{ totalCents: 10000, dueDate: '2026-08-10' }, { totalCents: 10000 }],
      plans: [{ count: 4, remainingCount: 3, remainingCents: 30000 }],
    });
  });

  it('keeps two equal purchases as two plans', () => {
    expect(owed([first(), first(), part(2, '06-04')], bills)).toEqual([0, 20000]);
  });

  it('expects no more of a plan that was cancelled or has ended', () => {
    expect(owed([first(), line('06-12', 10000, 'ESTORNO CASAS BAHIA', { nature: 'refund' })], bills)).toEqual(
      [0, -10000],
    );
    expect(owed([part(4, '05-04', { billExternalId: '06' })], bills)).toEqual([0, 0]);
  });
});

describe('higher than usual', () => {
  const history = [
    ['03', 500000],
    ['04', 90000],
    ['05', 100000],
    ['06', 110000],
  ].map(([month, cents]) => bill(month, cents, paid(`${month}-10`, cents)));
  const compare = (cents, bills) => compareWithUsual(cardOf([line('06-12', -cents, 'RENNER')], bills));

  it('starts one centavo above 1.2 times the mean of the last three', () => {
    expect(compare(120000, history)).toMatchObject({ higher: false, usualCents: 100000 });
    expect(compare(120001, history).higher).toBe(true);
  });

  it('compares an unpaid closed bill with those before it, and needs two', () => {
    expect(compare(1, [...history.slice(1, 3), bill('06', 200000)])).toMatchObject({
      higher: true,
      usualCents: 95000,
    });
    expect(compare(1, [history[2], bill('06', 200000)])).toBeNull();
    expect(compare(1, history.slice(3))).toBeNull();
  });
});

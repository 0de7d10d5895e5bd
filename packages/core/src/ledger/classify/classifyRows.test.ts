import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumCents } from '../../money/index.ts';
import { account, bill, ledgerOf, line, paid, row } from '../testLedger.ts';

const classified = (...story) => ledgerOf(...story).rows;
const roles = (...story) => classified(...story).map(({ role }) => role);
const spent = (...story) => classified(...story).map(({ spentCents }) => spentCents);
const pix = { nature: 'transfer' };
const toSelf = { nature: 'transfer', counterparty: 'self' };
const toAna = { nature: 'transfer', counterparty: 'ana' };

describe('own moves', () => {
  it('counts a PIX to someone else, but not one to the user or an investment', () => {
    expect(
      roles([
        row('checking', '06-05', -150000, 'PIX ENVIADO ALUGUEL', toAna),
        row('checking', '06-09', -100000, 'PIX ENVIADO', toSelf),
        row('checking', '06-11', -50000, 'CDB', { nature: 'investment' }),
        row('checking', '06-12', 20000, 'Resgate RDB'),
        row('checking', '06-12', -900, 'PADARIA REAL', { nature: 'card', counterparty: 'self' }),
      ]),
    ).toEqual(['spending', 'own-transfer', 'investment', 'investment', 'spending']);
  });

  it('pairs legs without a document one to one, across a weekend', () => {
    expect(
      roles([
        row('checking', '06-04', -40000, 'TED ENVIADA', pix),
        row('checking', '06-05', -40000, 'TED ENVIADA', pix),
        row('other', '06-08', 40000, 'TED RECEBIDA BANCO AURORA', pix),
      ]),
    ).toEqual(['spending', 'own-transfer', 'own-transfer']);
  });

  it.each([
    ['a third party', ['PIX ENVIADO', pix], ['PIX RECEBIDO', toAna]],
    ['two names', ['PIX ENVIADO JOAO LIMA', pix], ['PIX RECEBIDO MARIA SOUZA', pix]],
    ['a purchase', ['LOJA 123', { nature: 'card' }], ['PIX RECEBIDO', pix]],
  ])('does not pair equal amounts with %s', (_, sent, received) => {
    expect(
      roles([row('checking', '06-05', -8800, ...sent), row('other', '06-05', 8800, ...received)]),
    ).toEqual(['spending', 'income']);
  });

  it("follows the user's switch both ways, and never a category", () => {
    expect(
      roles([
        row('checking', '06-05', -100, 'PIX ENVIADO', { ...toSelf, ownTransferOverride: false }),
        row('checking', '06-05', -200, 'PIX ENVIADO', { ...toAna, ownTransferOverride: true }),
        line('06-05', -300, 'PICPAY*RECARGA', { categoryId: 'transferencias' }),
      ]),
    ).toEqual(['spending', 'own-transfer', 'spending']);
  });

  it('counts a ported salary once', () => {
    const salary = row('checking', '06-05', 500000, 'SALARIO ACME', { nature: 'salary' });
    const leaving = row('checking', '06-05', -500000, 'TRANSF PORTABILIDADE', pix);
    const ported = row('other', '06-05', 500000, 'PORTABILIDADE', {
      nature: 'salary-portability',
      counterparty: 'self',
    });
    expect(roles([salary, leaving, ported])).toEqual(['income', 'own-transfer', 'own-transfer']);
    expect(roles([salary, ported])).toEqual(['income', 'own-transfer']);
    expect(roles([ported])).toEqual(['income']);
  });

  it('takes loans, cashback and scheduled rows for no income', () => {
    const rows = classified([
      row('checking', '06-05', 100, 'CREDITO PESSOAL', { nature: 'loan' }),
      row('checking', '06-05', 100, 'Cashback Méliuz'),
      line('06-05', 100, 'AJUSTE A CREDITO', { nature: 'other' }),
      row('checking', '06-25', 100, 'SALARIO', { status: 'scheduled' }),
    ]);
    expect(sumCents(rows, ({ incomeCents }) => incomeCents)).toBe(0);
  });
});

describe('bill payments', () => {
  const purchase = line('05-15', -90000, 'MAGALU', { billExternalId: '06' });
  const paidBill = [bill('06', 90000, paid('06-10', 90000))];
  const unpaidBill = [bill('06', 90000)];
  const roleOf = (payment, bills) => roles([purchase, payment], bills)[1];

  it.each([
    ['PAG BOLETO BANCO AURORA SA', { nature: 'boleto' }],
    ['PAG BOLETO 34191', { nature: 'boleto', counterparty: 'bank' }],
    ['PIX ENVIADO AURORA PAGAMENTOS', toAna],
    ['Pagamento de fatura', { nature: 'card' }],
  ])('knows "%s" as the payment that the card shows', (text, more) => {
    expect(roleOf(row('other', '06-08', -90000, text, more), paidBill)).toBe('bill-payment');
  });

  it.each([
    ['PIX ENVIADO JOAO LIMA', toAna],
    ['DROGASIL', { nature: 'card' }],
    ['FATURA VIVO FIBRA', { nature: 'boleto' }],
  ])('leaves "%s" of the same amount as spending', (text, more) => {
    expect(roleOf(row('other', '06-10', -90000, text, more), paidBill)).toBe('spending');
  });

  it('picks the payment among equal outflows, and links its two legs', () => {
    const credit = line('06-10', 90000, 'PAGAMENTO RECEBIDO', { nature: 'bill-payment' });
    const school = row('checking', '06-10', -90000, 'PAG BOLETO XPTO', { nature: 'boleto' });
    const payment = row('checking', '06-09', -90000, 'PAGAMENTO FATURA', { nature: 'card' });
    expect(classified([purchase, credit, school, payment], paidBill).slice(1)).toMatchObject([
      { role: 'bill-payment', pairedRowId: payment.id },
      { role: 'spending' },
      { role: 'bill-payment', pairedRowId: credit.id, paidCardId: 'credit-card' },
    ]);
  });

  it('knows a whole, partial or scheduled payment that the card does not show yet', () => {
    expect(roleOf(row('other', '06-10', -90000, 'PAG BOLETO BANCO AURORA'), unpaidBill)).toBe('bill-payment');
    expect(roleOf(row('checking', '06-17', -30000, 'PAGAMENTO FATURA CARTAO'), unpaidBill)).toBe(
      'bill-payment',
    );
    expect(roleOf(row('checking', '07-10', -5000, 'DEB AUT FATURA', { status: 'scheduled' }), paidBill)).toBe(
      'bill-payment',
    );
  });

  it("counts the payment of another bank's card", () => {
    expect(roleOf(row('checking', '06-17', -30000, 'PAGAMENTO FATURA NUBANK'), unpaidBill)).toBe('spending');
    expect(roleOf(row('other', '06-17', -30000, 'PAGAMENTO FATURA CARTAO'), unpaidBill)).toBe('spending');
    expect(roleOf(row('checking', '03-10', -30000, 'PAGAMENTO FATURA CARTAO'), unpaidBill)).toBe('spending');
  });

  it("counts the payment of a bill whose lines we don't hold, yet knows its card", () => {
    const accounts = [
      account('other', 'checking', 'Litoral'),
      account('credit-card', 'credit', 'Aurora', { coverage: null }),
    ];
    const [payment] = classified([row('other', '06-10', -90000, 'PAGAMENTO FATURA')], paidBill, accounts);
    expect(payment).toMatchObject({ role: 'spending', spentCents: 90000, paidCardId: 'credit-card' });
  });

  it('counts interest, but not the debt that a bill brings forward', () => {
    expect(
      spent([
        line('06-11', -50000, 'Saldo em rotativo', { nature: 'loan' }),
        line('06-11', -7000, 'Juros de rotativo', { nature: 'loan' }),
      ]),
    ).toEqual([0, 7000]);
  });
});

describe('refunds', () => {
  const refund = { nature: 'refund' };

  it("reverses a purchase in the purchase's month, whole or in part", () => {
    expect(
      spent([
        line('05-20', -30000, 'LOJAS RENNER'),
        line('05-25', -50000, 'LOJAS RENNER'),
        line('05-28', -30000, 'LOJAS AMERICANAS'),
        line('06-15', 30000, 'ESTORNO LOJAS RENNER', refund),
        line('06-16', 10000, 'Estorno de compra (Renner)', refund),
      ]),
    ).toEqual([0, 40000, 30000, 0, 0]);
  });

  it('reverses one of two equal charges, and never more than was spent', () => {
    const twice = [line('06-01', -700, 'CAFE DO PONTO'), line('06-01', -700, 'CAFE DO PONTO')];
    const back = () => line('06-02', 700, 'ESTORNO CAFE DO PONTO', refund);
    expect(spent([...twice, back()]).sort()).toEqual([0, 0, 700]);
    expect(spent([...twice, back(), back(), back()])).toEqual([0, 0, 0, 0, 0]);
  });

  it('matches a bare refund by its amount, and a returned PIX by its counterparty', () => {
    expect(spent([line('06-01', -4590, 'AMAZON'), line('06-05', 4590, 'ESTORNO', refund)])).toEqual([0, 0]);
    expect(
      spent([
        row('checking', '06-01', -9000, 'PIX ENVIADO ANA', toAna),
        row('checking', '06-02', 4000, 'DEVOLUCAO PIX', toAna),
      ]),
    ).toEqual([5000, 0]);
  });

  it('lets no other credit lower spending', () => {
    expect(
      classified([
        line('06-01', -30000, 'MAGALU'),
        line('06-05', 30000, 'ESTORNO DECOLAR', refund),
        line('06-06', 500, 'CASHBACK MAGALU', { nature: 'cashback' }),
      ]),
    ).toMatchObject([{ spentCents: 30000 }, { role: 'refund', incomeCents: 0 }, { role: 'other-credit' }]);
  });

  it("does not take a friend's repayment for the shop's refund", () => {
    expect(
      spent([
        row('checking', '06-01', -3000, 'UBER *TRIP', { nature: 'card' }),
        row('checking', '06-02', 3000, 'PIX REEMBOLSO UBER', toAna),
      ]),
    ).toEqual([3000, 0]);
  });

  it('reverses each instalment of a refunded purchase', () => {
    const part = (day, number, cents) =>
      line(day, cents, `CASAS BAHIA 0${number}/03`, {
        occurredAt: '2026-04-10',
        instalmentNumber: number,
        instalmentCount: 3,
      });
    expect(
      spent([
        part('04-10', 1, -3352),
        part('05-04', 2, -3349),
        line('05-06', 10050, 'ESTORNO CASAS BAHIA', refund),
      ]),
    ).toEqual([0, 0, 0]);
  });
});

describe('any statement', () => {
  const day = fc.integer({ min: 10, max: 16 }).map((number) => `06-${number}`);
  const anyRow = fc
    .tuple(
      fc.constantFrom('checking', 'other', 'credit-card'),
      day,
      fc.constantFrom(-90000, -5000, 5000, 90000),
      fc.constantFrom('PIX', 'MAGALU', 'ESTORNO MAGALU', 'PAGAMENTO FATURA'),
      fc.constantFrom({}, pix, toSelf, toAna, { status: 'pending' }),
    )
    .map((fields) => row(...fields));
  const statement = fc.array(anyRow, { maxLength: 25 });
  const bills = [bill('06', 90000, paid('06-12', 5000, false))];

  it('is classified the same in any order, and again', () => {
    fc.assert(
      fc.property(statement, (rows) => {
        const once = classified(rows, bills);
        expect(classified([...rows].reverse(), bills).reverse()).toEqual(once);
        expect(classified(once, bills).every((each, index) => each === once[index])).toBe(true);
        expect(
          once.every(({ spentCents, amountCents }) => spentCents >= 0 && spentCents <= Math.abs(amountCents)),
        ).toBe(true);
      }),
      { seed: 1 },
    );
  });

  it('keeps its spending and income when the user moves money between accounts', () => {
    const totals = (rows) => [
      sumCents(rows, (each) => each.spentCents),
      sumCents(rows, (each) => each.incomeCents),
    ];
    fc.assert(
      fc.property(statement, day, fc.constantFrom(5000, 90000), (rows, when, cents) => {
        const legs = [
          row('checking', when, -cents, 'PIX', toSelf),
          row('savings', when, cents, 'PIX', toSelf),
        ];
        expect(totals(classified([...rows, ...legs], bills))).toEqual(totals(classified(rows, bills)));
      }),
      { seed: 2 },
    );
  });
});

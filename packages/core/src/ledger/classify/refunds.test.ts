import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumCents } from '../../money/index.ts';
import { ledgerOf, line, row } from '../testLedger.ts';

const spent = (...rows) => ledgerOf(rows).rows.map(({ spentCents }) => spentCents);
const refund = (cents, text, more) => line('06-15', cents, text, { nature: 'refund', ...more });

describe('a refund larger than any one purchase', () => {
  it('reverses the purchases that add up to it', () => {
    expect(
      spent(
        line('05-20', -12000, 'LOJAS RENNER'),
        line('05-25', -5000, 'LOJAS RENNER'),
        line('06-02', -18000, 'LOJAS RENNER'),
        line('06-03', -12000, 'RIACHUELO'),
        refund(30000, 'ESTORNO LOJAS RENNER'),
      ),
    ).toEqual([0, 5000, 0, 12000, 0]);
  });

  it("reverses that much of one day's order", () => {
    const order = [15000, 14000, 9000].map((cents) => line('06-02', -cents, 'SHOPEE'));
    expect(sumCents(spent(...order, refund(25000, 'ESTORNO SHOPEE')), (cents) => cents)).toBe(13000);
  });

  it('is not a rent deposit that comes back', () => {
    const pix = (day, cents, text) => row('checking', day, cents, text, { nature: 'transfer' });
    const rents = ['04-05', '05-05', '06-05'].map((day) => pix(day, -150_000, 'PIX IMOBILIARIA LOPES'));
    const deposit = pix('06-15', 450_000, 'DEVOLUCAO CAUCAO IMOBILIARIA LOPES');
    expect(spent(...rents, deposit)).toEqual([150_000, 150_000, 150_000, 0]);
  });

  it('leaves purchases that cannot explain it', () => {
    const rides = ['06-01', '06-02', '06-03'].map((day) => line(day, -2000, 'UBER *TRIP'));
    expect(spent(...rides, refund(5300, 'ESTORNO UBER'))).toEqual([2000, 2000, 2000, 0]);
  });
});

describe("a refund under another name than the shop's", () => {
  it.each([
    ['MAGALU', 'ESTORNO MAGAZINE LUIZA'],
    ['AMZN MKTP BR', 'Estorno Amazon'],
    ['MERCADOLIVRE*LOJAX', 'ESTORNO EBAZAR COM BR'],
  ])('knows %s by its brand in "%s"', (bought, text) => {
    expect(spent(line('06-01', -30000, bought), refund(30000, text))).toEqual([0, 0]);
    expect(spent(line('06-01', -30000, bought), refund(10000, text))).toEqual([20000, 0]);
  });

  it('takes the only purchase of an uncommon amount', () => {
    expect(spent(line('06-01', -18743, 'BELLA MODAS'), refund(18743, 'ESTORNO JK COMERCIO'))).toEqual([0, 0]);
  });

  it.each([
    [
      'a name that only starts like the brand',
      [line('06-01', -9000, 'AMAZONAS GRILL')],
      refund(3000, 'ESTORNO AMZN MKTP'),
    ],
    ['a fee', [line('06-01', -1603, 'BELLA MODAS')], refund(1603, 'ESTORNO DE JUROS')],
    [
      "a health plan's repayment",
      [row('checking', '06-01', -62_000, 'PAG BOLETO UNIMED CAMPINAS', { nature: 'boleto' })],
      row('checking', '06-15', 25_000, 'REEMBOLSO UNIMED SEGUROS'),
    ],
    [
      'a boleto of that amount',
      [row('checking', '06-01', -18743, 'PAG BOLETO', { nature: 'boleto' })],
      row('checking', '06-15', 18743, 'ESTORNO JK COMERCIO', { nature: 'card' }),
    ],
    ['a common price', [line('06-01', -4990, 'BELLA MODAS')], refund(4990, 'ESTORNO JK COMERCIO')],
    ['another brand', [line('06-01', -18743, 'MAGALU')], refund(18743, 'ESTORNO DECOLAR')],
    [
      'another trade',
      [line('06-01', -18743, 'BELLA MODAS', { mcc: 5651 })],
      refund(18743, 'ESTORNO JK COMERCIO', { mcc: 4511 }),
    ],
    [
      'two purchases of that amount',
      [line('06-01', -18743, 'BELLA MODAS'), line('06-02', -18743, 'CASA NOVA')],
      refund(18743, 'ESTORNO JK COMERCIO'),
    ],
    [
      "an employer's repayment",
      [row('checking', '06-01', -18743, 'HOTEL SOL', { nature: 'card' })],
      row('checking', '06-15', 18743, 'REEMBOLSO DESPESAS ACME'),
    ],
  ])('reverses nothing with %s', (_, purchases, credit) => {
    expect(spent(...purchases, credit)).toEqual([...purchases.map(({ amountCents }) => -amountCents), 0]);
  });
});

it("refunds never reverse more than they bring, nor another brand's purchases", () => {
  const day = fc.integer({ min: 10, max: 14 }).map((number) => `06-${number}`);
  const cents = fc.constantFrom(1043, 2086, 3129, 5000, 10000);
  const purchase = fc.tuple(day, cents, fc.constantFrom('MAGALU', 'MAGAZINE LUIZA', 'DROGASIL'));
  fc.assert(
    fc.property(fc.array(purchase, { maxLength: 12 }), fc.array(cents, { maxLength: 4 }), (bought, back) => {
      const lines = bought.map(([on, price, text]) => line(on, -price, text));
      const { rows } = ledgerOf([...lines, ...back.map((each) => refund(each, 'ESTORNO MAGALU'))]);
      const reversed = rows
        .slice(0, lines.length)
        .map((each) => ({ ...each, cents: -each.amountCents - each.spentCents }));
      expect(sumCents(reversed, (each) => each.cents)).toBeLessThanOrEqual(sumCents(back, (each) => each));
      expect(reversed.filter((each) => each.description === 'DROGASIL' && each.cents !== 0)).toEqual([]);
    }),
  );
});

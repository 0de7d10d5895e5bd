import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumCents } from '../../money/index.ts';
import { analyse } from '../../projection/index.ts';
import { account, bill, ledgerOf, line, paid, row } from '../testLedger.ts';

const card = (cents, more = {}) => ({ cents, bank: 'Aurora', ...more });
const shownOn = (day, ...totals) => totals.map((cents) => card(cents, { paidOn: day }));
const unshown = (...totals) => totals.map((cents) => card(cents));
const debit = (cents, text, more, day = '06-17') => row('checking', day, -cents, text, more);
const boleto = { nature: 'boleto' };

/** Each card has one purchase in May, on the bill that closed on 3 June. */
function story(cards, rows) {
  const idOf = (index) => `credit-card-${index}`;
  const accounts = [
    account('checking', 'checking', 'Aurora', { balanceCents: 300_000 }),
    account('other', 'checking', 'Litoral'),
    ...cards.map(({ bank, more }, index) => account(idOf(index), 'credit', bank, more)),
  ];
  const bills = cards.map(({ cents, paidOn }, index) =>
    bill('06', cents, { accountId: idOf(index), ...(paidOn && paid(paidOn, cents)) }),
  );
  const purchases = cards.flatMap(({ cents, more }, index) =>
    more?.coverage === null
      ? []
      : [line('05-15', -cents, 'MAGALU', { accountId: idOf(index), billExternalId: '06' })],
  );
  const ledger = ledgerOf([...rows, ...purchases], bills, accounts);
  const { outlook } = analyse(ledger, [], { today: '2026-06-18', isHoliday: () => false });
  return {
    rows: ledger.rows,
    spent: outlook.spentCents,
    owed: sumCents(outlook.cards, ({ closedBills }) => closedBills[0].remainingCents),
    projected: outlook.projection.cents,
  };
}
const SETTLED = { spent: 0, owed: 0, projected: 300_000 };

describe('one debit for several cards', () => {
  it.each([
    ['PAGAMENTO FATURA CARTAO', { nature: 'card' }],
    ['PAGTO FATURAS', {}],
    ['PAG BOLETO BANCO AURORA SA', boleto],
    ['PIX ENVIADO AURORA PAGAMENTOS', { nature: 'transfer', counterparty: 'company:aurora' }],
    ['DEBITO AUTOMATICO', {}],
  ])('"%s" pays them whether all, some or none show it', (text, more) => {
    for (const cards of [
      shownOn('06-18', 90_013, 60_020),
      [card(90_013, { paidOn: '06-17' }), card(60_020)],
      unshown(90_013, 60_020),
    ])
      expect(story(cards, [debit(150_033, text, more)])).toMatchObject(SETTLED);
  });

  it('pays cards of two banks only when it says that it pays bills', () => {
    const cards = [card(90_013), card(60_020, { bank: 'Litoral' })];
    expect(story(cards, [debit(150_033, 'PAGAMENTO DE FATURAS')])).toMatchObject(SETTLED);
    expect(story(cards, [debit(150_033, 'PAG BOLETO', boleto)]).spent).toBe(150_033);
    expect(story(cards, [debit(150_033, 'PAGAMENTO FATURA LITORAL')]).spent).toBe(150_033);
  });

  it('leaves the card that it does not pay owed', () => {
    expect(story(unshown(90_000, 25_000, 60_000), [debit(150_000, 'PAGAMENTO FATURA')])).toMatchObject({
      spent: 0,
      owed: 25_000,
      projected: 275_000,
    });
  });

  it('takes a single bill of that amount before a sum', () => {
    const { rows } = story(unshown(90_000, 60_000, 150_000), [debit(150_000, 'PAGAMENTO FATURA')]);
    expect(rows[0].paidCardId).toBe('credit-card-2');
  });

  it('is expected once while it is only scheduled', () => {
    const booked = debit(150_000, 'DEB AUT FATURA', { status: 'scheduled' }, '06-19');
    expect(story(unshown(90_000, 60_000), [booked])).toMatchObject({ owed: 150_000, projected: 150_000 });
  });

  it("counts the share of a card whose purchases we don't hold, or that is not linked", () => {
    const cards = [card(90_000), card(60_000, { more: { coverage: null } })];
    expect(story(cards, [debit(150_000, 'PAGAMENTO FATURA')])).toMatchObject({ spent: 60_000, owed: 0 });
    expect(story(shownOn('06-17', 90_000), [debit(150_000, 'PAGAMENTO FATURAS')]).spent).toBe(60_000);
    expect(story(shownOn('06-17', 90_000), [debit(150_000, 'PAGAMENTO FATURA')]).spent).toBe(150_000);
  });

  it('pays them once, and not from another week', () => {
    const twice = [debit(150_000, 'PAGAMENTO FATURA'), debit(150_000, 'PAG BOLETO', boleto)];
    expect(story(shownOn('06-17', 90_000, 60_000), twice).spent).toBe(150_000);
    const early = debit(150_033, 'PAG BOLETO', boleto, '06-05');
    expect(story(shownOn('06-17', 90_013, 60_020), [early]).spent).toBe(150_033);
  });

  it('is never a PIX to an unknown name', () => {
    const pix = debit(150_033, 'PIX ENVIADO AURORA LIMA', { nature: 'transfer' });
    expect(story(shownOn('06-17', 90_013, 60_020), [pix]).spent).toBe(150_033);
  });

  it('is never a PIX that only says what the money is for', () => {
    const sent = (text, counterparty) => debit(150_033, text, { nature: 'transfer', counterparty });
    const boletos = [90_013, 60_020].map((cents) => row('other', '06-17', -cents, 'PAG BOLETO', boleto));
    const received = row('other', '06-17', 150_033, 'PIX RECEBIDO', { nature: 'transfer' });
    const cards = shownOn('06-17', 90_013, 60_020);
    for (const text of ['PIX ENVIADO FATURA', 'PIX PAGAMENTO FATURAS']) {
      expect(story(cards, [sent(text, 'ana')]).spent).toBe(150_033);
      for (const to of ['self', null]) {
        expect(story(cards, [sent(text, to), received, ...boletos])).toMatchObject(SETTLED);
        expect(story(unshown(90_013, 60_020), [sent(text, to), received]).owed).toBe(150_033);
      }
    }
  });

  it('leaves a bill owed when its amount goes to another person, or other "faturas" are paid', () => {
    const toAna = { nature: 'transfer', counterparty: 'ana' };
    for (const text of ['PIX PAGAMENTO FATURAS', 'PIX ENVIADO FATURA', 'PIX ENVIADO BANCO AURORA'])
      expect(story(unshown(90_000), [debit(90_000, text, toAna)])).toMatchObject({
        spent: 90_000,
        owed: 90_000,
      });
    expect(story(unshown(90_000), [debit(41_280, 'PAGAMENTO FATURAS')])).toMatchObject({
      spent: 41_280,
      owed: 90_000,
    });
  });

  it('is never a round boleto that two round payments add up to', () => {
    const rent = debit(150_000, 'PAG BOLETO', boleto);
    expect(story(shownOn('06-17', 100_000, 50_000), [rent]).spent).toBe(150_000);
  });

  it('stays their payment when they are slow to show it', () => {
    const cards = [card(90_013), card(60_020)];
    const earlier = line('05-10', 20_000, 'PAGAMENTO RECEBIDO', {
      accountId: 'credit-card-0',
      nature: 'bill-payment',
    });
    const weekAgo = debit(150_033, 'PAG BOLETO', boleto, '06-10');
    expect(story(cards, [weekAgo, earlier])).toMatchObject({ spent: 0, owed: 0 });
  });

  it("follows the user's switch", () => {
    const switched = debit(150_000, 'PAGAMENTO FATURA', { ownTransferOverride: false });
    expect(story(shownOn('06-17', 90_000, 60_000), [switched])).toMatchObject({ spent: 150_000, owed: 0 });
  });
});

describe('any cards', () => {
  const anyCards = (maxLength) =>
    fc.array(
      fc
        .record({ cents: fc.integer({ min: 1000, max: 500_000 }), shows: fc.boolean() })
        .map(({ cents, shows }) => card(cents, shows ? { paidOn: '06-17' } : {})),
      { minLength: 2, maxLength },
    );
  const totalOf = (cards) => sumCents(cards, ({ cents }) => cents);

  it('give the same figures paid together or apart', () => {
    fc.assert(
      fc.property(anyCards(9), (cards) => {
        const apart = story(
          cards,
          cards.map(({ cents }) => debit(cents, 'PAGAMENTO FATURA')),
        );
        const together = story(cards, [debit(totalOf(cards), 'PAGAMENTO FATURA')]);
        for (const each of [apart, together]) expect(each).toMatchObject(SETTLED);
      }),
    );
  });

  it('never hide a purchase that equals their sum', () => {
    const purchase = fc.constantFrom(
      ['LOJA DO SEU ZE', { nature: 'card' }],
      ['COMPRA CARTAO PADARIA AURORA', { nature: 'card' }],
      ['PIX ENVIADO JOAO LIMA', { nature: 'transfer' }],
      ['PIX ENVIADO AURORA LIMA', { nature: 'transfer' }],
      ['PIX ENVIADO', { nature: 'transfer', counterparty: 'ana' }],
      ['FATURA VIVO FIBRA', boleto],
      ['PAG BOLETO COLEGIO AURORA', boleto],
    );
    fc.assert(
      fc.property(anyCards(5), purchase, (cards, [text, more]) => {
        const { spent, owed } = story(cards, [debit(totalOf(cards), text, more)]);
        expect(spent).toBe(totalOf(cards));
        expect(owed).toBe(story(cards, []).owed);
      }),
    );
  });

  it('leave any boleto of their sum as spending once each has its own payment', () => {
    fc.assert(
      fc.property(anyCards(5), (cards) => {
        const own = cards.map(({ cents }) => debit(cents, 'PAG BOLETO', boleto));
        const rent = debit(totalOf(cards), 'PAG BOLETO', boleto);
        expect(story(cards, [rent, ...own]).rows[0].spentCents).toBe(totalOf(cards));
      }),
    );
  });
});

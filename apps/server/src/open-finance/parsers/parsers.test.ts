import * as served from '@pfa/stand-in-bank';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { BankError } from '../reader.ts';
import { accountItem, accountRowItem, parseBalance } from './accounts.ts';
import { billItem, cardItem, cardRowItem } from './cards.ts';
import { parseConsent, resourceItem } from './consents.ts';
import { parseLimits } from './limits.ts';
import { parseEach, parsePage } from './parse.ts';
import { parseParticipants } from './participants.ts';

const accountRow = accountRowItem((document) => `party ${document}`);
const cardRow = cardRowItem('2026-06-18');
const brl = (amount) => ({ amount, currency: 'BRL' });
const movement = { day: '2026-04-10', cents: -10_000, description: 'LOJA' };
const row = (changes) => ({ ...served.rowItem(movement), ...changes });
const line = (changes) => ({ ...served.cardLineItem(movement), ...changes });

/** The item as read, or the name of the field for which it was refused. */
function read(parser, item) {
  const { items, unreadable } = parseEach([item], parser);
  return unreadable[0] ?? items[0];
}

describe('accounts', () => {
  test.each([
    ['checking', 'checking', 'Conta corrente Banco Aurora (2736)'],
    ['savings', 'savings', 'Poupança Banco Aurora (2736)'],
    ['wallet', 'checking', 'Conta Banco Aurora (2736)'],
  ])('a %s account is %s', (kind, type, name) => {
    expect(read(accountItem, served.accountItem({ id: 'a', type: kind }))).toEqual({
      externalId: 'a',
      type,
      name,
    });
  });

  test.each([
    [100, 254_100, 254_100],
    [400_000, 120_000, 520_000],
    [5000, 5000, 5000],
    [0, 5000, 5000],
    [-30_000, 0, -30_000],
    [-30_000, 50_000, 20_000],
  ])('%i available and %i invested is %i', (available, investedCents, total) => {
    expect(
      parseBalance({ data: served.balanceItem(available, { investedCents, blockedCents: 777 }) }),
    ).toEqual({ balanceCents: total, holdsInvested: total !== available });
  });

  test('a balance in another currency is refused, not taken for reais', () => {
    const data = { availableAmount: { amount: '1.00', currency: 'USD' } };
    expect(() => parseBalance({ data })).toThrow('availableAmount.currency');
  });

  test('any amount keeps its cents and its sign', () => {
    fc.assert(
      fc.property(fc.integer({ min: -(10 ** 15), max: 10 ** 15 }), (cents) => {
        expect(read(accountRow, served.rowItem({ ...movement, cents })).amountCents).toBe(cents);
        expect(read(cardRow, served.cardLineItem({ ...movement, cents })).amountCents).toBe(cents);
      }),
    );
  });

  test.each([
    ['TRANSACAO_EFETIVADA', '2026-07-01T01:30:00.000Z', 'posted', '2026-06-30'],
    ['TRANSACAO_EFETIVADA', '2026-07-01T03:00:00.000Z', 'posted', '2026-07-01'],
    ['TRANSACAO_EFETIVADA', '2026-07-01T00:00:00.000Z', 'posted', '2026-06-30'],
    ['TRANSACAO_PROCESSANDO', '2026-7-1T12:00:00.000Z', 'pending', '2026-07-01'],
    ['LANCAMENTO_FUTURO', '2026-07-01T00:00:00.000Z', 'scheduled', '2026-07-01'],
    ['LANCAMENTO_FUTURO', '2026-07-01T01:00:00.000Z', 'scheduled', '2026-06-30'],
  ])('%s at %s is %s on %s', (completedAuthorisedPaymentType, transactionDateTime, status, postedAt) => {
    const item = row({ completedAuthorisedPaymentType, transactionDateTime });
    expect(read(accountRow, item)).toMatchObject({ status, postedAt });
  });

  test.each([
    [{ transactionAmount: brl('12,50') }, 'transactionAmount.amount'],
    [{ transactionAmount: brl(12.5) }, 'transactionAmount.amount'],
    [{ transactionAmount: brl('999999999999999.99') }, 'transactionAmount.amount'],
    [{ transactionAmount: brl('-12.50') }, 'transactionAmount'],
    [{ transactionAmount: { amount: '1.00', currency: 'USD' } }, 'transactionAmount.currency'],
    [{ transactionDateTime: '2026-02-30T12:00:00.000Z' }, 'transactionDateTime'],
    [{ transactionDateTime: '2026-06-01T12:00:00' }, 'transactionDateTime'],
    [{ transactionDateTime: '0001-01-01T12:00:00.000Z' }, 'transactionDateTime'],
    [{ creditDebitType: 'OUTRO' }, 'creditDebitType'],
    [{ completedAuthorisedPaymentType: 'CANCELADA' }, 'completedAuthorisedPaymentType'],
    [{ transactionId: 'a\0' }, 'transactionId'],
  ])('%j is refused for %s', (changes, field) => {
    expect(read(accountRow, row(changes))).toBe(field);
  });

  test('new fields and types are tolerated, and text is made fit to store', () => {
    const item = row({ type: 'constructor', novo: 1, transactionName: ' PA\0DARIA\r\nZÉ \ud83d 🍞' });
    expect(read(accountRow, item)).toMatchObject({ nature: 'other', description: 'PADARIA ZÉ  🍞' });
  });

  test.each([
    ['529.982.247-25', 'party 52998224725'],
    ['12abc34501de35', 'party 12ABC34501DE35'],
    ['00000000000', null],
    ['***982247**', null],
    ['', null],
  ])('the document "%s" names %s', (partieCnpjCpf, counterparty) => {
    expect(read(accountRow, row({ partieCnpjCpf })).counterparty).toBe(counterparty);
  });
});

describe('cards', () => {
  test.each([
    [1, '0001-01-01', 'posted', '2026-04-10'],
    [1, '2026-04-12', 'posted', '2026-04-10'],
    [3, '2026-6-4', 'posted', '2026-06-04'],
    [4, '2026-07-04', 'scheduled', '2026-07-04'],
    [5, '0001-01-01', 'scheduled', '2026-08-10'],
  ])(
    'instalment %i put on a bill on %s is %s on %s',
    (chargeIdentificator, billPostDate, status, postedAt) => {
      expect(read(cardRow, line({ chargeIdentificator, chargeNumber: 12, billPostDate }))).toMatchObject({
        status,
        postedAt,
        occurredAt: '2026-04-10',
        instalmentNumber: chargeIdentificator,
        instalmentCount: 12,
      });
    },
  );

  test('one of one is no instalment, and a foreign purchase counts in reais', () => {
    const item = line({
      chargeIdentificator: 1,
      chargeNumber: 1,
      amount: { amount: '18.00', currency: 'USD' },
    });
    expect(read(cardRow, item)).toMatchObject({
      instalmentNumber: null,
      instalmentCount: null,
      amountCents: -10_000,
    });
  });

  test.each([
    ['PAGAMENTO', 'DEBITO', 'purchase'],
    ['PAGAMENTO', 'CREDITO', 'bill-payment'],
    ['PAGAMENTO_FATURA', 'CREDITO', 'bill-payment'],
    ['ESTORNO', 'CREDITO', 'refund'],
    ['NOVO_TIPO', 'DEBITO', 'other'],
  ])('%s as %s is a %s', (transactionType, creditDebitType, nature) => {
    expect(read(cardRow, line({ transactionType, creditDebitType })).nature).toBe(nature);
  });

  test('a bill of cards 2.3.1 has no closing date, and a part payment does not settle it', () => {
    const payments = [{ valueType: 'OUTRO_VALOR_PAGO_FATURA', paymentDate: '2026-6-9', ...brl('10.0050') }];
    expect(
      read(billItem, { billId: 'b', dueDate: '2026-6-10', billTotalAmount: brl('-5.00'), payments }),
    ).toEqual({
      externalId: 'b',
      closingDate: null,
      dueDate: '2026-06-10',
      totalCents: -500,
      payments: [{ paidAt: '2026-06-09', cents: 1001, settles: false }],
    });
  });

  const shared = served.limitItem({ limitCents: 800_000, usedCents: 200_000 });
  const own = (identificationNumber, changes) => ({
    ...shared,
    consolidationType: 'INDIVIDUAL',
    identificationNumber,
    ...changes,
  });
  const perOperation = { creditLineLimitType: 'LIMITE_CREDITO_MODALIDADE_OPERACAO', usedAmount: 'x' };

  test.each([
    ['a shared limit counts once', [perOperation, own('1'), shared, shared], [200_000, 800_000, 600_000]],
    ['individual limits add up', [own('1'), own('2'), own('2')], [400_000, 1_600_000, 1_200_000]],
    [
      'one unknown part leaves the whole unknown',
      [own('1'), own('2', { limitAmount: undefined })],
      [400_000, null, null],
    ],
    ['a zero limit is none', [{ ...shared, limitAmount: brl('0.00') }], [200_000, null, null]],
    [
      "the user's own lower limit is the real one",
      [{ ...shared, customizedLimitAmount: brl('3000.00'), availableAmount: brl('1000.00') }],
      [200_000, 300_000, 100_000],
    ],
    ['no line says nothing', [], [null, null, null]],
  ])('%s', (_name, data, [usedCents, creditLimitCents, availableLimitCents]) => {
    expect(parseLimits({ data })).toEqual({ usedCents, creditLimitCents, availableLimitCents });
  });
});

describe('consents', () => {
  const consent = (changes) => ({
    data: { consentId: 'urn:b:1', status: 'REJECTED', permissions: [], ...changes },
  });

  test.each([
    ['CONSENT_MAX_DATE_REACHED', 'expired'],
    ['CUSTOMER_MANUALLY_REVOKED', 'revoked'],
    ['CONSENT_EXPIRED', 'ended'],
  ])('%s is %s', (code, state) => {
    expect(parseConsent(consent({ rejection: { reason: { code } } })).state).toBe(state);
  });

  test('the year 2300 is no end date, and an id that would change a path or a scope is refused', () => {
    expect(parseConsent(consent({ expirationDateTime: '2300-01-01T00:00:00Z' })).expiresAt).toBeNull();
    for (const consentId of ['urn:b:1 payments', 'urn:b:1/../x']) {
      expect(() => parseConsent(consent({ consentId }))).toThrow('consentId');
    }
  });
});

test('whatever a bank puts in a field, it is read or refused, never a crash', () => {
  const bill = served.billItem({ id: 'b', dueDate: '2026-06-10', totalCents: 100, paidOn: '2026-06-10' });
  const page = (parser) => (item) => parsePage({ data: [item] }, parser);
  const cases = [
    [page(accountRow), row({ partieCnpjCpf: '1' })],
    [page(cardRow), line({ chargeIdentificator: 2, chargeNumber: 3 })],
    [page(billItem), bill],
    [page(cardItem), served.cardItem({ id: 'c', name: 'Gold' })],
    [page(accountItem), served.accountItem({ id: 'a' })],
    [page(resourceItem), { resourceId: 'a', type: 'ACCOUNT', status: 'AVAILABLE' }],
    [(data) => parseBalance({ data }), served.balanceItem(1)],
    [(item) => parseLimits({ data: [item] }), served.limitItem({ limitCents: 1, usedCents: 1 })],
    [
      (data) => parseConsent({ data }),
      { consentId: 'a', status: 'REJECTED', permissions: [], rejection: {} },
    ],
    [(item) => parseParticipants([item]), { Status: 'Active', AuthorisationServers: [] }],
  ];
  const timestamp = fc.stringMatching(/^\d{4}-\d\d?-\d\d?(T\d\d:\d\d:\d\d(Z|[+-]\d\d:\d\d))?$/);
  const value = fc.oneof(fc.jsonValue(), timestamp, fc.string().map(brl), fc.integer());
  fc.assert(
    fc.property(fc.constantFrom(...cases), fc.nat(), value, ([parse, item], at, anything) => {
      const fields = Object.keys(item);
      try {
        parse({ ...item, [fields[at % fields.length]]: anything });
      } catch (error) {
        expect(error).toBeInstanceOf(BankError);
      }
    }),
    { numRuns: 5000 },
  );
});

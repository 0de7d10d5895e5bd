import { createHash } from 'node:crypto';
import { addMonths, monthOf, type Day, type Month } from '@pfa/core/calendar';
import { divideRounded, type Cents } from '@pfa/core/money';
import type { OfficialItem } from './types.ts';

const DEFAULT_BRAND = 'Banco Aurora';
const COMPANY_CNPJ = '11222333000181';
const CARD_NUMBER = '4453';
const ACCOUNT_TYPES = {
  checking: 'CONTA_DEPOSITO_A_VISTA',
  savings: 'CONTA_POUPANCA',
  wallet: 'CONTA_PAGAMENTO_PRE_PAGA',
};
const ROW_STATUSES = {
  settled: 'TRANSACAO_EFETIVADA',
  pending: 'TRANSACAO_PROCESSANDO',
  scheduled: 'LANCAMENTO_FUTURO',
};

function money(cents: Cents, currency = 'BRL') {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return { amount: `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`, currency };
}

const direction = (cents: Cents) => (cents < 0 ? 'DEBITO' : 'CREDITO');
const idFrom = (...parts: unknown[]) => createHash('sha1').update(parts.join('|')).digest('hex').slice(0, 24);

/** São Paulo has kept UTC-3 all year since 2019. */
export const instantOf = (day: Day, time = '12:00'): Date => new Date(`${day}T${time}:00-03:00`);

/** The official timestamps have no milliseconds, except on transactions. */
export const wholeSeconds = (instant: Date): string => `${instant.toISOString().slice(0, 19)}Z`;

export interface AccountFields {
  id: string;
  type?: keyof typeof ACCOUNT_TYPES;
  brand?: string;
  number?: string;
}

export const accountItem = ({ id, type = 'checking', brand, number }: AccountFields): OfficialItem => ({
  accountId: id,
  brandName: brand ?? DEFAULT_BRAND,
  companyCnpj: COMPANY_CNPJ,
  type: ACCOUNT_TYPES[type],
  compeCode: '999',
  number: number ?? '10482736',
  ...(type !== 'wallet' && { branchCode: '0001', checkDigit: '4' }),
});

export const balanceItem = (
  availableCents: Cents,
  { blockedCents = 0, investedCents = 0, at = new Date('2026-01-01T12:00:00Z') } = {},
): OfficialItem => ({
  availableAmount: money(availableCents),
  blockedAmount: money(blockedCents),
  automaticallyInvestedAmount: money(investedCents),
  updateDateTime: wholeSeconds(at),
});

interface Movement {
  /** Derived from the other fields when left out, so identical twins need their own. */
  id?: string;
  day: Day;
  /** "HH:MM" in São Paulo. */
  time?: string;
  /** Negative is money leaving, or a card purchase. */
  cents: Cents;
  description: string;
  /** The official type, such as BOLETO on an account or ESTORNO on a card. */
  type?: string;
}

export interface RowFields extends Movement {
  status?: keyof typeof ROW_STATUSES;
  /** The other side's CPF or CNPJ. */
  party?: string;
}

export function rowItem(row: RowFields): OfficialItem {
  const { day, time, cents, description, party, status = 'settled' } = row;
  return {
    transactionId: row.id ?? (status === 'settled' ? idFrom(day, time, cents, description) : '0000000000'),
    completedAuthorisedPaymentType: ROW_STATUSES[status],
    creditDebitType: direction(cents),
    transactionName: description,
    type: row.type ?? 'PIX',
    transactionAmount: money(Math.abs(cents)),
    transactionDateTime: (status === 'scheduled' ? new Date(day) : instantOf(day, time)).toISOString(),
    ...(party && {
      partieCnpjCpf: party,
      partiePersonType: party.length === 11 ? 'PESSOA_NATURAL' : 'PESSOA_JURIDICA',
    }),
  };
}

export const cardItem = (card: { id: string; name: string; brand?: string }): OfficialItem => ({
  creditCardAccountId: card.id,
  brandName: card.brand ?? DEFAULT_BRAND,
  companyCnpj: COMPANY_CNPJ,
  name: card.name,
  productType: 'GOLD',
  creditCardNetwork: 'MASTERCARD',
});

export const limitItem = (line: { limitCents: Cents; usedCents: Cents }): OfficialItem => ({
  creditLineLimitType: 'LIMITE_CREDITO_TOTAL',
  consolidationType: 'CONSOLIDADO',
  identificationNumber: CARD_NUMBER,
  isLimitFlexible: false,
  limitAmount: money(line.limitCents),
  usedAmount: money(line.usedCents),
  availableAmount: money(line.limitCents - line.usedCents),
});

export interface BillFields {
  id: string;
  /** Cards 2.3.1 has none. */
  closingDate?: Day;
  dueDate: Day;
  /** Positive is owed. */
  totalCents: Cents;
  /** The day on which it was paid in full. */
  paidOn?: Day;
}

export function billItem({ id, closingDate, dueDate, totalCents, paidOn }: BillFields): OfficialItem {
  const payment = {
    valueType: 'VALOR_PAGAMENTO_FATURA_REALIZADO',
    paymentDate: paidOn,
    paymentMode: 'DEBITO_CONTA_CORRENTE',
    ...money(totalCents),
  };
  return {
    billId: id,
    dueDate,
    ...(closingDate && { billClosingDate: closingDate }),
    billTotalAmount: money(totalCents),
    billMinimumAmount: money(Math.max(0, divideRounded(totalCents * 15, 100))),
    isInstalment: false,
    payments: paidOn ? [payment] : [],
  };
}

export interface CardLineFields extends Movement {
  /** Set once the line is on a closed bill. */
  billId?: string;
  /** The purchase day when left out; null for a line that is on no bill yet. */
  postDay?: Day | null;
  /** The month after the purchase when left out; null on cards 2.3.1. */
  forecastMonth?: Month | null;
  instalment?: { number: number; count: number };
  mcc?: number;
  foreign?: { cents: Cents; currency: string };
}

export function cardLineItem(line: CardLineFields): OfficialItem {
  const { day, time, cents, description, instalment, foreign, billId, type = 'PAGAMENTO' } = line;
  const { postDay = day, forecastMonth = addMonths(monthOf(day), 1) } = line;
  const isPurchase = type === 'PAGAMENTO' && cents < 0;
  return {
    transactionId: line.id ?? idFrom(day, time, cents, description, instalment?.number),
    identificationNumber: CARD_NUMBER,
    transactionName: description,
    creditDebitType: direction(cents),
    transactionType: type,
    brazilianAmount: money(Math.abs(cents)),
    amount: foreign ? money(foreign.cents, foreign.currency) : money(Math.abs(cents)),
    transactionDateTime: instantOf(day, time).toISOString(),
    billPostDate: postDay ?? '0001-01-01',
    ...(billId && { billId }),
    ...(forecastMonth && { billForecastDate: forecastMonth }),
    ...(isPurchase && { paymentType: instalment ? 'A_PRAZO' : 'A_VISTA', payeeMCC: line.mcc ?? 5999 }),
    ...(instalment && { chargeIdentificator: instalment.number, chargeNumber: instalment.count }),
  };
}

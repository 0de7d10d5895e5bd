import { categorise, wordsOf } from '../../merchants/index.ts';
import type { LedgerAccount, LedgerRow } from '../types.ts';
import { nameWords, saysBillPayment } from '../wording.ts';

/** How statements spell issuers whose name is not their brand. */
const ISSUER_ALIASES = new Map([
  ['nubank', ['nu']],
  ['brasil', ['bb', 'ourocard']],
  ['caixa', ['cef']],
  ['bradesco', ['bradescard']],
  ['itau', ['itaucard', 'credicard']],
]);

/** What an issuer's legal name adds to its brand. */
const ISSUER_TRADES = new Set([
  'pagamentos',
  'financeira',
  'instituicao',
  'ip',
  'cfi',
  'holding',
  'multiplo',
]);

/** Phone and power companies send a "fatura" too, and supermarkets issue cards. */
export function namesShop(row: LedgerRow): boolean {
  if (!saysBillPayment(row)) return row.merchantKind !== null;
  if (/cart[aãoõ]|card/i.test(row.description)) return false;
  const description = nameWords(row.description).join(' ');
  return categorise({ description, direction: 'out', accountType: 'checking' }).merchantKind !== null;
}

export const saysCardBill = (row: LedgerRow): boolean => saysBillPayment(row) && !namesShop(row);

/** It says that it pays a card, and not which. */
export const saysOnlyCardBill = (row: LedgerRow): boolean =>
  saysBillPayment(row) && nameWords(row.description).length === 0;

const issuerWords = (card: LedgerAccount): string[] =>
  nameWords(card.institutionName).flatMap((word) => [word, ...(ISSUER_ALIASES.get(word) ?? [])]);

export const namesIssuerAlone = (row: LedgerRow, card: LedgerAccount): boolean =>
  nameWords(row.description).every((word) => ISSUER_TRADES.has(word) || issuerWords(card).includes(word));

export function namesIssuer(row: LedgerRow, card: LedgerAccount): boolean {
  const issuer = issuerWords(card);
  const words = nameWords(row.description);
  if (saysBillPayment(row)) return [...issuer, ...nameWords(card.name)].some((word) => words.includes(word));
  // A shop may share a word with the bank: "Padaria Aurora".
  const mayBeShop = row.merchantKind !== null || wordsOf(row.description).includes('compra');
  return !mayBeShop && issuer.some((word) => words.includes(word));
}

/** An account's spending row that pays a card whose purchases we don't hold. */
export const paysUnlinkedCard = (row: LedgerRow): boolean =>
  row.spentCents > 0 && (row.paidCardId !== null || saysCardBill(row));

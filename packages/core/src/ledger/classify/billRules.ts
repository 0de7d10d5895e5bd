import { SHOWS_WITHIN_DAYS } from '../../bills/payments.ts';
import { addDays } from '../../calendar/index.ts';
import type { Cents } from '../../money/index.ts';
import type { LedgerRow } from '../types.ts';
import {
  isWithCompany,
  namesPerson,
  nameWords,
  saysBillPayment,
  saysSeveralBills,
  saysTransfer,
} from '../wording.ts';
import { namesIssuer, namesIssuerAlone, namesShop, saysCardBill, saysOnlyCardBill } from './billWording.ts';
import { chargesSinceClosing, owedOn } from './cardDebts.ts';
import type { Card, Share } from './payableCards.ts';

export type Test = (row: LedgerRow, card: Card) => boolean;
export type JointTest = (row: LedgerRow, shares: Share[]) => boolean;

/** A test for one way in which an outflow may pay cards. */
export type Rule =
  /** The card shows a payment of its amount. */
  | { shown: Test }
  /** The card does not show it. */
  | { unshown: Test }
  /** Its amount is the sum of what several cards show or are owed. */
  | { joint: JointTest }
  /** The card shows a smaller payment on its day, and the rest went to a card that is not linked. */
  | { inPart: Test };

const isAtIssuer: Test = (row, card) => card.issuerAccountIds.has(row.accountId);
/** A PIX to the user's own account at the issuer only brings the money there. */
const goesToIssuer: Test = (row, card) =>
  namesIssuer(row, card.account) && (row.counterparty !== 'self' || saysBillPayment(row));
const saysThisCard: Test = (row, card) =>
  saysOnlyCardBill(row) ? isAtIssuer(row, card) : goesToIssuer(row, card);
/** Two payments of R$ 900,00 in a week are common; two of R$ 913,47 are not. */
const isTellingAmount = (row: LedgerRow) => row.amountCents % 100 !== 0;
const owedFor = (row: LedgerRow, card: Card): Cents => owedOn(card, row.postedAt, card.unshown);
const paysWhatIsOwed: Test = (row, card) => owedFor(row, card) === -row.amountCents;

const isTooRecentToShow: Test = (row, { account }) =>
  row.postedAt >= addDays(account.coverage?.to ?? account.syncedAt.slice(0, 10), -SHOWS_WITHIN_DAYS);

/** It says that it pays this one card, which has had no chance to show it, or never shows payments. */
const isAwaited: Test = (row, card) =>
  (card.payments.length === 0 || isTooRecentToShow(row, card)) &&
  saysBillPayment(row) &&
  !saysSeveralBills(row) &&
  saysThisCard(row, card);

const paysAhead: Test = (row, card) =>
  row.status === 'scheduled' ||
  owedFor(row, card) + chargesSinceClosing(card, row.postedAt) >= -row.amountCents;

const areShown = (shares: Share[]) => shares.every(({ shown }) => shown);
const haveOneIssuer = (shares: Share[]) =>
  new Set(shares.map(({ card }) => card.account.institutionId)).size === 1;
const goesToEach: JointTest = (row, shares) => shares.every(({ card }) => goesToIssuer(row, card));
/** People send the bills' total to their own other account, or to whoever pays them, and call it "faturas". */
const mayOnlyMoveMoney = (row: LedgerRow) =>
  (row.nature === 'transfer' || saysTransfer(row)) && !isWithCompany(row);
const saysTheseCards: JointTest = (row, shares) =>
  !mayOnlyMoveMoney(row) && (saysOnlyCardBill(row) || (saysBillPayment(row) && goesToEach(row, shares)));

/** Surest first. */
export const BY_TEXT: Rule[] = [
  { shown: goesToIssuer },
  { shown: (row, card) => saysCardBill(row) && isAtIssuer(row, card) },
  { shown: saysCardBill },
  { joint: (row, shares) => areShown(shares) && saysTheseCards(row, shares) },
  { unshown: (row, card) => saysThisCard(row, card) && paysWhatIsOwed(row, card) },
  {
    unshown: (row, card) =>
      (saysOnlyCardBill(row) || (saysCardBill(row) && isTellingAmount(row))) && paysWhatIsOwed(row, card),
  },
  { joint: saysTheseCards },
  { inPart: (row, card) => saysSeveralBills(row) && !mayOnlyMoveMoney(row) && saysThisCard(row, card) },
  { unshown: (row, card) => isAwaited(row, card) && owedFor(row, card) >= -row.amountCents },
  { unshown: (row, card) => card.account.active && isAwaited(row, card) && paysAhead(row, card) },
];

const isPlainBoleto = (row: LedgerRow) => row.nature === 'boleto' && !namesShop(row);
const isNameless = (row: LedgerRow) => nameWords(row.description).length === 0;
const isToPerson = (row: LedgerRow) => (row.counterparty === null ? namesPerson(row) : !isWithCompany(row));
const isDebitPurchase = (row: LedgerRow) => row.nature === 'card' && !isNameless(row);
const mayBeToIssuer = (row: LedgerRow) => !namesShop(row) && !isToPerson(row) && !isDebitPurchase(row);

/** "Aurora Lima" and "Colégio Aurora" are not the bank. */
const goesOnlyToIssuer: JointTest = (row, shares) =>
  (row.counterparty === null || isWithCompany(row)) &&
  goesToEach(row, shares) &&
  shares.every(({ card }) => namesIssuerAlone(row, card.account));

const isBareDebit = (row: LedgerRow) =>
  isNameless(row) && (row.nature === 'boleto' || row.nature === 'other');

/** Sums coincide more often than single amounts: two round payments may well add up to the rent. */
const paysJointlyByAmount: JointTest = (row, shares) =>
  isTellingAmount(row) &&
  haveOneIssuer(shares) &&
  mayBeToIssuer(row) &&
  !mayOnlyMoveMoney(row) &&
  (areShown(shares) || isBareDebit(row));

/** Surest first. */
export const BY_AMOUNT: Rule[] = [
  { joint: goesOnlyToIssuer },
  { shown: isPlainBoleto },
  { shown: (row) => !namesShop(row) && (isTellingAmount(row) || mayBeToIssuer(row)) },
  // Shops and insurers issue cards too.
  { shown: (row) => isTellingAmount(row) && (row.nature === 'boleto' || isWithCompany(row)) },
  {
    unshown: (row, card) =>
      isPlainBoleto(row) && (isTellingAmount(row) || isNameless(row)) && paysWhatIsOwed(row, card),
  },
  { joint: paysJointlyByAmount },
  {
    unshown: (row, card) =>
      isPlainBoleto(row) &&
      goesToIssuer(row, card) &&
      isTooRecentToShow(row, card) &&
      owedFor(row, card) >= -row.amountCents,
  },
];

import { cardHistories, type CardHistory } from '../../bills/history.ts';
import { paymentOf, SHOWS_WITHIN_DAYS, type CardPayment } from '../../bills/payments.ts';
import { addDays } from '../../calendar/index.ts';
import type { Cents } from '../../money/index.ts';
import type { BillPayment, RowNature } from '../bankData.ts';
import { nearestFirst, pairOff } from '../pairing.ts';
import type { Ledger, LedgerRow } from '../types.ts';
import { isWithCompany, namesPerson, nameWords, saysBillPayment } from '../wording.ts';
import { namesIssuer, namesShop, saysCardBill, saysOnlyCardBill } from './billWording.ts';
import { chargesSinceClosing, isCovered, owedOn } from './cardDebts.ts';
import { inStableOrder, type Verdicts } from './verdicts.ts';

/** A card during the search for its payments. */
interface Card extends CardHistory {
  /** The accounts at the same institution. */
  issuerAccountIds: Set<string>;
  /** Payments that it shows and that no outflow has been found for. */
  unmatched: Set<CardPayment>;
  /** Outflows found to pay it that it does not show yet. */
  unshown: BillPayment[];
}

type Test = (row: LedgerRow, card: Card) => boolean;

/** Tests for an outflow whose amount the card shows as a payment, and for one that it does not. Surest first. */
interface Rules {
  shown: Test[];
  unshown: Test[];
}

const PAYING_NATURES: RowNature[] = ['boleto', 'card', 'transfer', 'utility', 'other'];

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

/** It says that it pays this card, which has had no chance to show it, or never shows payments. */
const isAwaited: Test = (row, card) =>
  (card.payments.length === 0 || isTooRecentToShow(row, card)) &&
  saysBillPayment(row) &&
  saysThisCard(row, card);

const paysAhead: Test = (row, card) =>
  row.status === 'scheduled' ||
  owedFor(row, card) + chargesSinceClosing(card, row.postedAt) >= -row.amountCents;

const BY_TEXT: Rules = {
  shown: [goesToIssuer, (row, card) => saysCardBill(row) && isAtIssuer(row, card), saysCardBill],
  unshown: [
    (row, card) => saysThisCard(row, card) && paysWhatIsOwed(row, card),
    (row, card) =>
      (saysOnlyCardBill(row) || (saysCardBill(row) && isTellingAmount(row))) && paysWhatIsOwed(row, card),
    (row, card) => isAwaited(row, card) && owedFor(row, card) >= -row.amountCents,
    (row, card) => card.account.active && isAwaited(row, card) && paysAhead(row, card),
  ],
};

const isPlainBoleto = (row: LedgerRow) => row.nature === 'boleto' && !namesShop(row);

const isToPerson = (row: LedgerRow) => (row.counterparty === null ? namesPerson(row) : !isWithCompany(row));
const isDebitPurchase = (row: LedgerRow) => row.nature === 'card' && nameWords(row.description).length > 0;

const BY_AMOUNT: Rules = {
  shown: [
    isPlainBoleto,
    (row) => !namesShop(row) && (isTellingAmount(row) || !(isToPerson(row) || isDebitPurchase(row))),
    // Shops and insurers issue cards too.
    (row) => isTellingAmount(row) && (row.nature === 'boleto' || isWithCompany(row)),
  ],
  unshown: [
    (row, card) =>
      isPlainBoleto(row) &&
      (isTellingAmount(row) || nameWords(row.description).length === 0) &&
      paysWhatIsOwed(row, card),
    (row, card) =>
      isPlainBoleto(row) &&
      goesToIssuer(row, card) &&
      isTooRecentToShow(row, card) &&
      owedFor(row, card) >= -row.amountCents,
  ],
};

function mark(row: LedgerRow, card: Card, verdicts: Verdicts, line?: LedgerRow): void {
  const role = row.ownTransferOverride || isCovered(card, row) ? 'bill-payment' : 'spending';
  verdicts.set(row, { role, paidCardId: card.account.id, pairedRowId: line?.id });
  if (line && verdicts.has(line)) verdicts.set(line, { role: 'bill-payment', pairedRowId: row.id });
}

function findShown(rows: LedgerRow[], card: Card, test: Test, verdicts: Verdicts): void {
  const open = rows.filter((row) => !verdicts.has(row) && row.status !== 'scheduled');
  const pairs = pairOff<LedgerRow, CardPayment>(new Set(open), card.unmatched, {
    keyOf: (item) => ('cents' in item ? item.cents : -item.amountCents),
    dayOf: (item) => ('cents' in item ? item.paidAt : item.postedAt),
    gaps: nearestFirst(3, SHOWS_WITHIN_DAYS),
    accepts: (row) => test(row, card),
  });
  for (const [row, { line }] of pairs) mark(row, card, verdicts, line);
}

function findUnshown(rows: LedgerRow[], cards: Card[], test: Test, verdicts: Verdicts): void {
  for (const row of rows) {
    const card = verdicts.has(row) ? undefined : cards.find((each) => test(row, each));
    if (!card) continue;
    mark(row, card, verdicts);
    if (row.status !== 'scheduled') card.unshown.push(paymentOf(row));
  }
}

/** The outflows that could pay a card at all: a boleto, by their text, or by an amount that a card knows. */
function candidatesAmong(accountRows: LedgerRow[], cards: Card[]): LedgerRow[] {
  const amounts = new Set(
    cards.flatMap((card) => [
      ...card.payments.map(({ cents }) => cents),
      ...card.closed.flatMap(({ totalCents, closingDate }) => [totalCents, owedOn(card, closingDate)]),
    ]),
  );
  const outflows =
    cards.length > 0
      ? accountRows.filter((row) => row.amountCents < 0 && PAYING_NATURES.includes(row.nature))
      : [];
  return inStableOrder(
    outflows.filter(
      (row) => amounts.has(-row.amountCents) || row.nature === 'boleto' || saysBillPayment(row),
    ),
  );
}

/** Finds the outflows of checking and savings accounts that pay a linked card, in two passes. */
export function billPaymentFinder(ledger: Ledger, accountRows: LedgerRow[], verdicts: Verdicts) {
  const cards = cardHistories(ledger).map((card): Card => {
    const atIssuer = ledger.accounts.filter(
      ({ institutionId }) => institutionId === card.account.institutionId,
    );
    return {
      ...card,
      issuerAccountIds: new Set(atIssuer.map(({ id }) => id)),
      unmatched: new Set(card.payments),
      unshown: [],
    };
  });
  const rows = candidatesAmong(accountRows, cards);

  function find({ shown, unshown }: Rules): void {
    for (const test of shown) for (const card of cards) findShown(rows, card, test, verdicts);
    for (const test of unshown) findUnshown(rows, cards, test, verdicts);
  }
  return { findByText: () => find(BY_TEXT), findByAmountAlone: () => find(BY_AMOUNT) };
}

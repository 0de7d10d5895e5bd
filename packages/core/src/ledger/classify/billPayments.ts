import { paymentOf, SHOWS_AHEAD_DAYS, SHOWS_WITHIN_DAYS, type CardPayment } from '../../bills/payments.ts';
import { sumCents } from '../../money/index.ts';
import type { RowNature } from '../bankData.ts';
import { nearestFirst, pairOff } from '../pairing.ts';
import type { LedgerRow } from '../types.ts';
import { isWithCompany, saysBillPayment } from '../wording.ts';
import { BY_AMOUNT, BY_TEXT, type JointTest, type Rule, type Test } from './billRules.ts';
import { isCovered, owedOn } from './cardDebts.ts';
import { isOpenOn, jointDues } from './jointShares.ts';
import type { Card, Share } from './payableCards.ts';
import { inStableOrder, type Verdicts } from './verdicts.ts';

const PAYING_NATURES: RowNature[] = ['boleto', 'card', 'transfer', 'utility', 'other'];

interface Search {
  cards: Card[];
  outflows: LedgerRow[];
  /** The outflows that could pay a single card, oldest first. */
  candidates: LedgerRow[];
  verdicts: Verdicts;
  found: Map<LedgerRow, Share[]>;
}

function mark(row: LedgerRow, shares: Share[], { verdicts, found }: Search): void {
  const covered = shares.filter(({ card, cents }) => isCovered(card, row, cents));
  const coveredCents = sumCents(covered, ({ cents }) => cents);
  const role = row.ownTransferOverride || coveredCents === -row.amountCents ? 'bill-payment' : 'spending';
  const [first] = shares;
  found.set(row, shares);
  verdicts.set(row, {
    role,
    coveredCents,
    paidCardId: first?.card.account.id,
    pairedRowId: first?.shown?.line?.id,
  });
  for (const { card, cents, shown } of shares) {
    if (shown) card.unmatched.delete(shown);
    else if (row.status !== 'scheduled') card.unshown.push({ ...paymentOf(row), cents });
    if (shown?.line && verdicts.has(shown.line))
      verdicts.set(shown.line, { role: 'bill-payment', pairedRowId: row.id });
  }
}

const happenedAndOpen = ({ candidates, verdicts }: Search) =>
  candidates.filter((row) => !verdicts.has(row) && row.status !== 'scheduled');

function findShown(test: Test, search: Search): void {
  for (const card of search.cards) {
    const pairs = pairOff<LedgerRow, CardPayment>(new Set(happenedAndOpen(search)), card.unmatched, {
      keyOf: (item) => ('cents' in item ? item.cents : -item.amountCents),
      dayOf: (item) => ('cents' in item ? item.paidAt : item.postedAt),
      gaps: nearestFirst(SHOWS_AHEAD_DAYS, SHOWS_WITHIN_DAYS),
      accepts: (row) => test(row, card),
    });
    for (const [row, shown] of pairs) mark(row, [{ card, cents: shown.cents, shown }], search);
  }
}

/** Its text may hold the payer's note, or the other person's bank. */
const isToAnotherPerson = (row: LedgerRow) =>
  row.counterparty !== null && row.counterparty !== 'self' && !isWithCompany(row);

function findUnshown(test: Test, search: Search): void {
  for (const row of search.candidates) {
    if (search.verdicts.has(row) || isToAnotherPerson(row)) continue;
    const card = search.cards.find((each) => test(row, each));
    if (card) mark(row, [{ card, cents: -row.amountCents }], search);
  }
}

function findJoint(test: JointTest, search: Search): void {
  const bySum = jointDues(search.cards);
  if (bySum.size === 0) return;
  const rows = search.outflows.filter((row) => bySum.has(-row.amountCents) && !search.verdicts.has(row));
  for (const row of inStableOrder(rows)) {
    const shares = bySum
      .get(-row.amountCents)
      ?.find(
        (dues) =>
          dues.every((due) => isOpenOn(due, row.postedAt) && !(due.shown && row.status === 'scheduled')) &&
          test(row, dues),
      );
    if (shares) mark(row, shares, search);
  }
}

function findInPart(test: Test, search: Search): void {
  for (const row of happenedAndOpen(search)) {
    const shares = search.cards
      .filter((card) => test(row, card))
      .flatMap((card) =>
        [...card.unmatched]
          .filter(({ paidAt }) => paidAt === row.postedAt)
          .map((shown) => ({ card, cents: shown.cents, shown })),
      );
    if (shares.length > 0 && sumCents(shares, ({ cents }) => cents) <= -row.amountCents)
      mark(row, shares, search);
  }
}

function apply(rule: Rule, search: Search): void {
  if ('shown' in rule) findShown(rule.shown, search);
  else if ('unshown' in rule) findUnshown(rule.unshown, search);
  else if ('joint' in rule) findJoint(rule.joint, search);
  else findInPart(rule.inPart, search);
}

/** The outflows that could pay one card: a boleto, by their text, or by an amount that a card knows. */
function candidatesAmong(outflows: LedgerRow[], cards: Card[]): LedgerRow[] {
  const amounts = new Set(
    cards.flatMap((card) => [
      ...card.payments.map(({ cents }) => cents),
      ...card.closed.flatMap(({ totalCents, closingDate }) => [totalCents, owedOn(card, closingDate)]),
    ]),
  );
  return inStableOrder(
    outflows.filter(
      (row) => amounts.has(-row.amountCents) || row.nature === 'boleto' || saysBillPayment(row),
    ),
  );
}

/** Finds the outflows of checking and savings accounts that pay linked cards, in two passes. */
export function billPaymentFinder(cards: Card[], accountRows: LedgerRow[], verdicts: Verdicts) {
  const outflows =
    cards.length > 0
      ? accountRows.filter((row) => row.amountCents < 0 && PAYING_NATURES.includes(row.nature))
      : [];
  const candidates = candidatesAmong(outflows, cards);
  const search: Search = { cards, outflows, candidates, verdicts, found: new Map() };
  const find = (rules: Rule[]) => rules.forEach((rule) => apply(rule, search));
  return { found: search.found, findByText: () => find(BY_TEXT), findByAmountAlone: () => find(BY_AMOUNT) };
}

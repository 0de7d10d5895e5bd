import { cardHistories, type CardHistory } from '../../bills/history.ts';
import { isCharge } from '../../bills/lines.ts';
import { SHOWS_WITHIN_DAYS, settle, type CardPayment } from '../../bills/payments.ts';
import { addDays, addMonthsToDay, type Day } from '../../calendar/index.ts';
import { wordsOf } from '../../merchants/words.ts';
import { sumCents, type Cents } from '../../money/index.ts';
import { nearestFirst, pairOff } from '../pairing.ts';
import type { Ledger, LedgerAccount, LedgerRow } from '../types.ts';
import { nameWords, saysBillPayment } from '../wording.ts';
import { inStableOrder, type Verdicts } from './verdicts.ts';

/** From a purchase to the payment of its bill: a cycle, the days until it is due, and some delay. */
const BILLING_DAYS = 70;

/** How statements spell issuers whose name is not their brand. */
const ISSUER_ALIASES = new Map([
  ['nubank', ['nu']],
  ['brasil', ['bb', 'ourocard']],
  ['caixa', ['cef']],
  ['bradesco', ['bradescard']],
  ['itau', ['itaucard', 'credicard']],
]);

function namesIssuer(row: LedgerRow, card: LedgerAccount): boolean {
  const issuer = nameWords(card.institutionName).flatMap((word) => [
    word,
    ...(ISSUER_ALIASES.get(word) ?? []),
  ]);
  const named = nameWords(row.description).some((word) =>
    issuer.some((own) => word === own || word === `${own}card`),
  );
  // A shop may share a word with the bank: "Padaria Aurora".
  return (
    named &&
    (row.merchantKind === null || saysBillPayment(row)) &&
    !wordsOf(row.description).includes('compra')
  );
}

const saysCardBill = (row: LedgerRow) =>
  row.nature === 'bill-payment' || (row.merchantKind === null && saysBillPayment(row));
const saysOnlyCardBill = (row: LedgerRow) => saysCardBill(row) && nameWords(row.description).length === 0;
/** Two payments of R$ 900,00 in a week are common; two of R$ 913,47 are not. */
const isTellingAmount = (row: LedgerRow) => row.amountCents % 100 !== 0;
const mayPayBill = (row: LedgerRow) =>
  row.amountCents < 0 &&
  ['boleto', 'card', 'transfer', 'utility', 'bill-payment', 'other'].includes(row.nature);

const billPaidOn = ({ closed }: CardHistory, day: Day) =>
  closed.findLast(({ closingDate }) => closingDate <= day && day < addMonthsToDay(closingDate, 1));

function chargesBetween({ rows }: CardHistory, from: Day, to: Day): Cents {
  const charges = rows.filter((row) => isCharge(row) && from <= row.postedAt && row.postedAt <= to);
  return sumCents(charges, (row) => -row.amountCents);
}

/** Whether we hold the purchases that a payment is for. If not, the payment is their only trace. */
function isCovered(card: CardHistory, row: LedgerRow): boolean {
  if (row.status === 'scheduled' || billPaidOn(card, row.postedAt)?.lines.some(isCharge)) return true;
  return chargesBetween(card, addDays(row.postedAt, -BILLING_DAYS), row.postedAt) >= -row.amountCents;
}

/** Finds the outflows of checking and savings accounts that pay a linked card. */
export function billPaymentFinder(ledger: Ledger, accountRows: LedgerRow[], verdicts: Verdicts) {
  const cards = cardHistories(ledger);
  const outflows = cards.length > 0 ? accountRows.filter(mayPayBill) : [];
  const institutionOf = new Map(ledger.accounts.map(({ id, institutionId }) => [id, institutionId]));
  const unmatched = new Map(cards.map((card) => [card, new Set(card.payments)]));
  /** Payments that a card does not show yet. */
  const unshown = new Map<CardHistory, CardPayment[]>();

  const openWhere = (accepts: (row: LedgerRow) => boolean) =>
    inStableOrder(outflows.filter((row) => accepts(row) && !verdicts.has(row)));
  const isAtIssuer = (row: LedgerRow, card: LedgerAccount) =>
    institutionOf.get(row.accountId) === card.institutionId;

  function mark(row: LedgerRow, card: CardHistory, line?: LedgerRow): void {
    const role = row.ownTransferOverride || isCovered(card, row) ? 'bill-payment' : 'spending';
    verdicts.set(row, { role, paidCardId: card.account.id, pairedRowId: line?.id });
    if (line && verdicts.has(line)) verdicts.set(line, { role: 'bill-payment', pairedRowId: row.id });
  }

  /** Pairs outflows with the payments that the cards show. */
  function pairWithShown(accepts: (row: LedgerRow, card: LedgerAccount) => boolean): void {
    for (const [card, payments] of unmatched) {
      const amounts = new Set([...payments].map(({ cents }) => -cents));
      const rows = openWhere(
        (row) => amounts.has(row.amountCents) && row.status !== 'scheduled' && accepts(row, card.account),
      );
      const pairs = pairOff<LedgerRow, CardPayment>(new Set(rows), payments, {
        keyOf: (item) => ('cents' in item ? item.cents : -item.amountCents),
        dayOf: (item) => ('cents' in item ? item.paidAt : item.postedAt),
        gaps: nearestFirst(3, SHOWS_WITHIN_DAYS),
      });
      for (const [row, { line }] of pairs) mark(row, card, line);
    }
  }

  /** What was left to pay of the bill that was due around a row's day. */
  function owedFor(row: LedgerRow, card: CardHistory): Cents {
    const bill = billPaidOn(card, row.postedAt);
    if (!bill) return 0;
    const payments = [...card.payments, ...(unshown.get(card) ?? [])].filter(
      ({ paidAt }) => billPaidOn(card, paidAt) === bill,
    );
    return settle(bill.totalCents, payments).remainingCents;
  }

  /** Marks outflows that no card shows, each for the first card that accepts it. */
  function findUnshown(rows: LedgerRow[], accepts: (row: LedgerRow, card: CardHistory) => boolean): void {
    for (const row of rows) {
      const card = verdicts.has(row) ? undefined : cards.find((each) => accepts(row, each));
      if (!card) continue;
      mark(row, card);
      unshown.set(card, [
        ...(unshown.get(card) ?? []),
        { paidAt: row.postedAt, cents: -row.amountCents, settles: false },
      ]);
    }
  }

  /** An outflow that says which card it pays, and that the card has had no chance to show. */
  function isAwaited(row: LedgerRow, { account, payments }: CardHistory): boolean {
    const saysThisCard = saysOnlyCardBill(row)
      ? isAtIssuer(row, account)
      : saysBillPayment(row) && namesIssuer(row, account);
    const readAt = account.coverage?.to ?? account.syncedAt.slice(0, 10);
    return saysThisCard && (payments.length === 0 || row.postedAt >= addDays(readAt, -SHOWS_WITHIN_DAYS));
  }

  const owedAmounts = new Set(
    cards.flatMap((card) =>
      card.closed.flatMap((bill) => {
        const paid = card.payments.filter(({ paidAt }) => billPaidOn(card, paidAt) === bill);
        return [-bill.totalCents, -settle(bill.totalCents, paid).remainingCents];
      }),
    ),
  );
  const paysWhatIsOwed = (row: LedgerRow, card: CardHistory) => owedFor(row, card) === -row.amountCents;

  return {
    /** Outflows whose text points to a card. */
    findNamed(): void {
      pairWithShown(
        (row, card) => namesIssuer(row, card) && (row.counterparty !== 'self' || saysCardBill(row)),
      );
      pairWithShown((row, card) => saysCardBill(row) && isAtIssuer(row, card));
      pairWithShown(saysCardBill);

      const rows = openWhere(
        (row) =>
          saysBillPayment(row) ||
          saysCardBill(row) ||
          (owedAmounts.has(row.amountCents) && row.counterparty !== 'self'),
      );
      findUnshown(
        rows,
        (row, card) =>
          paysWhatIsOwed(row, card) &&
          (namesIssuer(row, card.account) || (saysOnlyCardBill(row) && isAtIssuer(row, card.account))),
      );
      findUnshown(
        rows,
        (row, card) =>
          paysWhatIsOwed(row, card) && (saysOnlyCardBill(row) || (saysCardBill(row) && isTellingAmount(row))),
      );
      findUnshown(rows, (row, card) => isAwaited(row, card) && owedFor(row, card) >= -row.amountCents);
      findUnshown(rows, (row, card) => {
        const lastClosing = card.closed.at(-1)?.closingDate ?? '';
        const openCents =
          row.status === 'scheduled' ? Infinity : chargesBetween(card, lastClosing, row.postedAt);
        return (
          card.account.active && isAwaited(row, card) && owedFor(row, card) + openCents >= -row.amountCents
        );
      });
    },

    /** Outflows of just the amount, with no shop or person named that would say otherwise. */
    findByAmountAlone(): void {
      const namesNoShop = (row: LedgerRow) => row.merchantKind === null;
      pairWithShown((row) => namesNoShop(row) && row.nature === 'boleto');
      pairWithShown(
        (row) =>
          namesNoShop(row) &&
          (row.nature !== 'transfer' || row.counterparty === null || isTellingAmount(row)),
      );
      const boletos = openWhere(
        (row) => owedAmounts.has(row.amountCents) && row.nature === 'boleto' && namesNoShop(row),
      );
      findUnshown(
        boletos,
        (row, card) =>
          paysWhatIsOwed(row, card) && (isTellingAmount(row) || nameWords(row.description).length === 0),
      );
    },
  };
}

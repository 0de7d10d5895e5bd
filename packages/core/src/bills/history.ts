import { addDays, earlierOf, laterOf, type Day } from '../calendar/index.ts';
import { ascending, groupBy } from '../collections/index.ts';
import { inStableOrder } from '../ledger/classify/verdicts.ts';
import type { Ledger, LedgerAccount, LedgerBill, LedgerRow } from '../ledger/types.ts';
import { billedOn, isCardPayment, isCharge } from './lines.ts';
import { shownPayments, type CardPayment } from './payments.ts';

const USUAL_DAYS_TO_PAY = 7;
const MOST_DAYS_TO_PAY = 15;

export interface ClosedBill extends LedgerBill {
  closingDate: Day;
  /** The bank did not tell the closing date. */
  closingGuessed: boolean;
  /** The lines that carry its id, payments aside. */
  lines: LedgerRow[];
}

/** What a bank has told us of one card. */
export interface CardHistory {
  account: LedgerAccount;
  /** Its lines, payments aside. */
  rows: LedgerRow[];
  /** Oldest first. */
  closed: ClosedBill[];
  payments: CardPayment[];
}

/** A week before it is due, unless its last line, or the first sign of the next cycle, says otherwise. */
function guessClosing(bill: LedgerBill, lines: LedgerRow[], cardRows: LedgerRow[]): Day {
  const earliest = lines
    .filter(isCharge)
    .map(billedOn)
    .reduce(laterOf, addDays(bill.dueDate, -MOST_DAYS_TO_PAY));
  const laterSigns = [
    ...cardRows
      .filter((row) => row.status === 'posted' && row.billExternalId !== bill.externalId)
      .map((row) => (isCharge(row) ? addDays(billedOn(row), -1) : billedOn(row))),
    ...bill.payments
      .filter(({ cents, settles }) => settles || cents === bill.totalCents)
      .map(({ paidAt }) => paidAt),
  ];
  const latest = laterSigns
    .filter((day) => day >= earliest)
    .reduce(earlierOf, addDays(bill.dueDate, -USUAL_DAYS_TO_PAY));
  return earlierOf(laterOf(earliest, latest), bill.dueDate);
}

function historyOf(account: LedgerAccount, cardRows: LedgerRow[], cardBills: LedgerBill[]): CardHistory {
  const kinds = groupBy(cardRows, isCardPayment);
  const rows = kinds.get(false) ?? [];
  const byBill = groupBy(rows, (row) => row.billExternalId);
  const closed = [...cardBills].sort(ascending((bill) => bill.dueDate + bill.externalId)).map((bill) => {
    const lines = byBill.get(bill.externalId) ?? [];
    const from = addDays(bill.dueDate, -MOST_DAYS_TO_PAY);
    const nearClosing = () =>
      cardRows.filter((row) => from <= billedOn(row) && billedOn(row) <= bill.dueDate);
    const closingDate = bill.closingDate ?? guessClosing(bill, lines, nearClosing());
    return { ...bill, lines, closingDate, closingGuessed: bill.closingDate === null };
  });
  const paymentLines = (kinds.get(true) ?? []).filter(({ status }) => status !== 'scheduled');
  return { account, rows, closed, payments: shownPayments(closed, inStableOrder(paymentLines)) };
}

/** By institution and name. */
export function cardHistories({ accounts, rows, bills }: Ledger): CardHistory[] {
  const cards = accounts.filter(({ type }) => type === 'credit');
  if (cards.length === 0) return [];
  const rowsByAccount = groupBy(rows, (row) => row.accountId);
  const billsByAccount = groupBy(bills, (bill) => bill.accountId);
  return cards
    .sort(ascending((card) => [card.institutionName, card.name, card.id].join('\n')))
    .map((card) => historyOf(card, rowsByAccount.get(card.id) ?? [], billsByAccount.get(card.id) ?? []));
}

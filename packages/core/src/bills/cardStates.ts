import type { Day } from '../calendar/index.ts';
import { groupBy } from '../collections/index.ts';
import type { Bill, BillGap, CardState, Ledger, LedgerAccount } from '../ledger/types.ts';
import { percentOf, sumCents, type Cents } from '../money/index.ts';
import { billIdFor } from './billIds.ts';
import { cardBook, type CardBook } from './cardBook.ts';
import { cardHistories, type ClosedBill } from './history.ts';
import { billedOn, isCharge, isInstalment, isOldDebt, owedBy } from './lines.ts';
import { settle, type Leftover } from './payments.ts';
import { runningPlans } from './plans.ts';

type Gaps = Partial<Record<BillGap['kind'], Cents>>;

const listGaps = (gaps: Gaps): BillGap[] =>
  (Object.entries(gaps) as [BillGap['kind'], Cents][]).flatMap(([kind, cents]) =>
    cents ? [{ kind, cents }] : [],
  );

function usedPercentOf({
  creditLimitCents: limit,
  availableLimitCents: available,
}: LedgerAccount): number | null {
  return limit === null || available === null ? null : percentOf(Math.max(0, limit - available), limit);
}

/** The bank's total stands. What its lines lack is put down to the bill before only where that can explain it. */
function issuedBill(book: CardBook, bill: ClosedBill, before: Leftover): Bill {
  const { id, closingDate, dueDate, totalCents } = bill;
  const lines =
    bill === book.closed.at(-1) ? [...new Set([...bill.lines, ...book.chargedIn(0)])] : bill.lines;
  const gap = totalCents - owedBy(lines.filter(({ status }) => status !== 'scheduled'));
  const carried = gap >= before.remainingCents ? before.remainingCents : 0;
  const advance = gap < 0 ? -before.excessCents : 0;
  const gaps = listGaps({ carried, advance, unexplained: gap - carried - advance });
  return {
    id,
    status: 'closed',
    closingDate,
    dueDate,
    totalCents,
    remainingCents: totalCents,
    estimated: false,
    gaps,
  };
}

function derivedBill(book: CardBook, cycle: number, status: Bill['status'], fromBefore?: Gaps): Bill {
  const dates = book.calendar?.datesOf(cycle) ?? { closingDate: null, dueDate: null };
  const gaps = listGaps({ instalments: book.toComeIn(cycle), ...fromBefore });
  const totalCents = owedBy(book.chargedIn(cycle)) + sumCents(gaps, ({ cents }) => cents);
  const id = status === 'future' ? null : billIdFor(book.account.id, dates.dueDate);
  return { id, status, ...dates, totalCents, remainingCents: Math.max(0, totalCents), estimated: true, gaps };
}

/** What is left of the bill before a cycle, less what the bank has brought into that cycle as a line. */
function notBroughtForward(book: CardBook, cycle: number, { remainingCents }: Leftover): Cents {
  const brought = book.chargedIn(cycle).filter((line) => isOldDebt(line) && !isInstalment(line));
  return Math.max(0, remainingCents - Math.max(0, owedBy(brought)));
}

/** Before the first bill, a payment is an advance only if it follows charges that it could be for. */
function advanceBeforeFirstBill({ payments, chargedIn }: CardBook): Cents {
  let paid = 0;
  for (const { paidAt, cents } of payments) {
    const charges = chargedIn(1).filter((line) => isCharge(line) && billedOn(line) <= paidAt);
    if (owedBy(charges) >= paid + cents) paid += cents;
  }
  return paid;
}

/**
 * The closed bills, newest first, and what the newest leaves. They include cycles that have closed without the
 * bank issuing their bill yet. A payment is for the bill that closed last before it.
 */
function closedBillsOf(book: CardBook): { bills: Bill[]; left: Leftover } {
  const unissued = book.busyCycles.filter((cycle) => cycle < book.openCycle);
  const makers = [
    ...book.closed.map((bill) => (before: Leftover) => issuedBill(book, bill, before)),
    ...unissued.map(
      (cycle) => (before: Leftover) =>
        derivedBill(book, cycle, 'closed', {
          carried: notBroughtForward(book, cycle, before),
          advance: -before.excessCents,
        }),
    ),
  ];
  const closings = [...book.closed, ...unissued.flatMap((cycle) => book.calendar?.datesOf(cycle) ?? [])];
  const payments = groupBy(book.payments, ({ paidAt }) =>
    closings.findLastIndex(({ closingDate }) => closingDate <= paidAt),
  );

  const bills: Bill[] = [];
  let left: Leftover = { remainingCents: 0, excessCents: book.calendar ? 0 : advanceBeforeFirstBill(book) };
  for (const [index, make] of makers.entries()) {
    const bill = make(left);
    left = settle(bill.totalCents, payments.get(index) ?? []);
    // An older bill's remainder has moved to the next one, and is owed there.
    const remainingCents = index === makers.length - 1 ? notBroughtForward(book, book.openCycle, left) : 0;
    bills.unshift({ ...bill, remainingCents, status: left.remainingCents > 0 ? 'closed' : 'paid' });
  }
  return { bills, left };
}

function stateOf(book: CardBook): CardState {
  const { account, openCycle } = book;
  const { bills, left } = closedBillsOf(book);
  return {
    account,
    usedPercent: usedPercentOf(account),
    closedBills: bills,
    openBill: account.coverage ? derivedBill(book, openCycle, 'open', { advance: -left.excessCents }) : null,
    futureBills: book.busyCycles
      .filter((cycle) => cycle > openCycle)
      .map((cycle) => derivedBill(book, cycle, 'future')),
    plans: runningPlans(book.plans, openCycle),
  };
}

/** The cards of active consents, by institution and name. */
export function cardStates(ledger: Ledger, today: Day, histories = cardHistories(ledger)): CardState[] {
  const accountLegs = groupBy(
    ledger.rows.filter(({ paidCardId }) => paidCardId),
    (row) => row.paidCardId,
  );
  return histories
    .filter(({ account }) => account.active)
    .map((card) => stateOf(cardBook(card, accountLegs.get(card.account.id) ?? [], today)));
}

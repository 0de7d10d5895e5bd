import type { Day } from '../calendar/index.ts';
import { groupBy } from '../collections/index.ts';
import type { BillPayment } from '../ledger/bankData.ts';
import type { Bill, BillGap, CardState, Ledger, LedgerAccount, LedgerRow } from '../ledger/types.ts';
import { percentOf, sumCents, type Cents } from '../money/index.ts';
import { billIdFor } from './billIds.ts';
import { cycleCalendar, placeLines } from './cycles.ts';
import { cardHistories, type CardHistory, type ClosedBill } from './history.ts';
import { billedOn, isCharge, isInstalment, isOldDebt, owedBy } from './lines.ts';
import { pairPayments, paymentOf, settle } from './payments.ts';
import { plansOf, runningPlans } from './plans.ts';

const centsOf = ({ cents }: { cents: Cents }) => cents;
const gapsOf = (parts: Partial<Record<BillGap['kind'], Cents>>) =>
  (Object.entries(parts) as [BillGap['kind'], Cents][]).flatMap(([kind, cents]) =>
    cents ? [{ kind, cents }] : [],
  );

function usedPercentOf({
  creditLimitCents: limit,
  availableLimitCents: available,
}: LedgerAccount): number | null {
  return limit === null || available === null ? null : percentOf(Math.max(0, limit - available), limit);
}

/** The card's payments, and those that have left an account but that the card does not show yet. */
function allPayments(card: CardHistory, accountLegs: LedgerRow[]): BillPayment[] {
  const unshown = new Set(accountLegs.filter(({ status }) => status !== 'scheduled').map(paymentOf));
  pairPayments(unshown, new Set(card.payments));
  return [...card.payments, ...unshown];
}

/** What a bill leaves for the next one. */
type Leftover = ReturnType<typeof settle>;
const NOTHING_LEFT: Leftover = { remainingCents: 0, excessCents: 0 };

/** A bill's debt moves to the next one, and is owed there. */
const carriedOver = (bill: Bill): Bill => ({ ...bill, remainingCents: 0 });

/** The bank's total stands. What its lines lack is put down to the bill before only when that explains it. */
function issuedBill(
  bill: ClosedBill,
  lines: LedgerRow[],
  before: Leftover,
  { remainingCents }: Leftover,
): Bill {
  const gap = bill.totalCents - owedBy(lines.filter(({ status }) => status !== 'scheduled'));
  const carried = gap >= before.remainingCents ? before.remainingCents : 0;
  const advance = gap < 0 ? -before.excessCents : 0;
  return {
    id: bill.id,
    status: remainingCents > 0 ? 'closed' : 'paid',
    closingDate: bill.closingDate,
    dueDate: bill.dueDate,
    totalCents: bill.totalCents,
    remainingCents,
    estimated: false,
    gaps: gapsOf({ carried, advance, unexplained: gap - carried - advance }),
  };
}

/** Before the first bill, a payment is an advance only if it follows charges that it could be for. */
function advanceBeforeFirstBill(lines: LedgerRow[], payments: BillPayment[]): Cents {
  let paid = 0;
  for (const { paidAt, cents } of payments)
    if (owedBy(lines.filter((line) => isCharge(line) && billedOn(line) <= paidAt)) >= paid + cents)
      paid += cents;
  return paid;
}

function stateOf(card: CardHistory, accountLegs: LedgerRow[], today: Day): CardState {
  const { account, closed } = card;
  const calendar = cycleCalendar(closed);
  const cycles = placeLines(card, calendar);
  const linesByCycle = groupBy(cycles.keys(), (line) => cycles.get(line));
  const plans = plansOf(card.rows, cycles);
  const toCome = groupBy(
    plans.flatMap(({ instalments }) => instalments.filter(({ charged }) => !charged)),
    ({ cycle }) => cycle,
  );
  const payments = allPayments(card, accountLegs);
  const openCycle = Math.max(1, calendar?.cycleOn(today) ?? 1);
  const chargedIn = (cycle: number) =>
    (linesByCycle.get(cycle) ?? []).filter(({ status }) => status !== 'scheduled');
  const paidBetween = (from: Day, until: Day | undefined) =>
    payments.filter(({ paidAt }) => from <= paidAt && (until === undefined || paidAt < until));

  function derivedBill(
    cycle: number,
    status: Bill['status'],
    parts: { carried?: Cents; advance?: Cents },
  ): Bill {
    const dates = calendar?.datesOf(cycle) ?? { closingDate: null, dueDate: null };
    const gaps = gapsOf({ instalments: sumCents(toCome.get(cycle) ?? [], centsOf), ...parts });
    const totalCents = owedBy(chargedIn(cycle)) + sumCents(gaps, centsOf);
    const id = status === 'future' ? null : billIdFor(account.id, dates.dueDate);
    return {
      id,
      status,
      ...dates,
      totalCents,
      remainingCents: Math.max(0, totalCents),
      estimated: true,
      gaps,
    };
  }

  /** What is left of the bill before a cycle, less what the bank has brought into that cycle as a line. */
  function notBroughtForward(cycle: number, { remainingCents }: Leftover): Cents {
    const brought = chargedIn(cycle).filter((line) => isOldDebt(line) && !isInstalment(line));
    return Math.max(0, remainingCents - Math.max(0, owedBy(brought)));
  }

  // Cycles that have closed without the bank issuing their bill yet. A card left unused gets no bill.
  const unissued = Array.from(
    { length: account.coverage ? openCycle - 1 : 0 },
    (_, index) => index + 1,
  ).filter((cycle) => chargedIn(cycle).length > 0 || toCome.has(cycle));
  const closings = [...closed, ...unissued.flatMap((cycle) => calendar?.datesOf(cycle) ?? [])].map(
    ({ closingDate }) => closingDate,
  );
  const paidAfter = (index: number) => paidBetween(closings[index] ?? today, closings[index + 1]);

  const bills: Bill[] = [];
  let left = calendar
    ? NOTHING_LEFT
    : { remainingCents: 0, excessCents: advanceBeforeFirstBill(chargedIn(1), payments) };
  for (const bill of closed) {
    const before = left;
    const strays =
      bill === closed.at(-1)
        ? chargedIn(0).filter((line) => !closed.some(({ externalId }) => externalId === line.billExternalId))
        : [];
    left = settle(bill.totalCents, paidAfter(bills.length));
    bills.push(issuedBill(bill, [...bill.lines, ...strays], before, left));
  }
  for (const cycle of unissued) {
    const bill = derivedBill(cycle, 'closed', {
      carried: notBroughtForward(cycle, left),
      advance: -left.excessCents,
    });
    left = settle(bill.totalCents, paidAfter(bills.length));
    bills.push({
      ...bill,
      remainingCents: left.remainingCents,
      status: left.remainingCents > 0 ? 'closed' : 'paid',
    });
  }

  const latest = bills.pop();
  const futureCycles = new Set([...toCome.keys(), ...cycles.values()].filter((cycle) => cycle > openCycle));
  return {
    account,
    usedPercent: usedPercentOf(account),
    closedBills: latest
      ? [
          { ...latest, remainingCents: notBroughtForward(openCycle, left) },
          ...bills.reverse().map(carriedOver),
        ]
      : [],
    openBill: account.coverage ? derivedBill(openCycle, 'open', { advance: -left.excessCents }) : null,
    futureBills: [...futureCycles].sort((a, b) => a - b).map((cycle) => derivedBill(cycle, 'future', {})),
    plans: runningPlans(plans, openCycle),
  };
}

/** The cards of active consents, by institution and name. */
export function cardStates(ledger: Ledger, today: Day): CardState[] {
  const accountLegs = groupBy(
    ledger.rows.filter(({ paidCardId }) => paidCardId),
    (row) => row.paidCardId,
  );
  return cardHistories(ledger)
    .filter(({ account }) => account.active)
    .map((card) => stateOf(card, accountLegs.get(card.account.id) ?? [], today));
}

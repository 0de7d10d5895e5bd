import {
  businessDayOnOrAfter,
  daysBetween,
  firstDayOf,
  lastDayOf,
  monthOf,
  type Day,
} from '../calendar/index.ts';
import { groupBy } from '../collections/index.ts';
import type { Bill, CardState, LedgerAccount } from '../ledger/index.ts';
import { namesNobody } from '../ledger/wording.ts';
import { formatMoney } from '../money/index.ts';
import { isMissedIncome, kindOf, labelOf } from './describe.ts';
import type { Item, Items } from './items.ts';
import { accountLabel, isCounted, readsAsPaymentOf, type Movement } from './movements.ts';
import { digestOf } from './parties.ts';
import type { Calendar, Choice } from './types.ts';

// What a bank has already put a date on: card bills, and rows that it has scheduled.

interface OwedBill {
  card: LedgerAccount;
  bill: Bill;
  dueDate: Day;
}

const BILL_PAYMENT_DAYS = 10;

function owedBills(cards: CardState[]): OwedBill[] {
  return cards.flatMap(({ account, closedBills, openBill, futureBills }) =>
    [...closedBills, ...(openBill ? [openBill] : []), ...futureBills].flatMap((bill) =>
      bill.dueDate && bill.remainingCents > 0 ? [{ card: account, bill, dueDate: bill.dueDate }] : [],
    ),
  );
}

function billNote({ status, totalCents, remainingCents }: Bill): string {
  if (status === 'future') return 'Parcelas já contratadas';
  if (status === 'open') return 'Fatura aberta, parcial';
  return remainingCents < totalCents
    ? `O que falta da fatura de ${formatMoney(totalCents)}`
    : 'Fatura fechada';
}

function billItem({ card, bill, dueDate }: OwedBill, day: Day, { today, isHoliday }: Calendar): Item {
  return {
    key: `bill-${card.id}-${dueDate}`,
    kind: 'bill',
    source: 'bill',
    label: `Fatura ${card.name}`,
    note: billNote(bill),
    categoryId: null,
    accountId: card.id,
    accountName: accountLabel(card),
    day,
    // A bill due when banks are closed may be paid on the next business day.
    late: businessDayOnOrAfter(day, isHoliday) < today,
    cents: -bill.remainingCents,
    selection: bill.id ? { measure: 'amount', billId: bill.id } : null,
    actions: bill.status === 'closed' ? ['paid'] : [],
    chosen: [],
    standing: 'expected',
    movesTo: null,
    latestAmounts: [],
  };
}

function pays({ row, account }: Movement, { card, bill, dueDate }: OwedBill): boolean {
  if (row.amountCents > 0 || Math.abs(daysBetween(row.postedAt, dueDate)) > BILL_PAYMENT_DAYS) return false;
  if (row.paidCardId) return row.paidCardId === card.id;
  const sameAmount = [bill.remainingCents, bill.totalCents].includes(-row.amountCents);
  return (
    readsAsPaymentOf(card, row, account) ||
    (sameAmount && row.merchantKind === null && row.nature === 'boleto' && namesNobody(row))
  );
}

function scheduledItem({ row, account, movesTo }: Movement, key: string, calendar: Calendar): Item {
  const missed = row.amountCents > 0 && isMissedIncome(row.postedAt, account, calendar);
  return {
    key,
    kind: kindOf(row),
    source: 'scheduled',
    label: labelOf(row),
    note: 'Agendado no banco',
    categoryId: row.categoryId,
    accountId: account.id,
    accountName: accountLabel(account),
    day: row.postedAt,
    late: row.postedAt < calendar.today,
    cents: row.amountCents,
    selection: null,
    actions: ['paid', 'stop'],
    chosen: [],
    standing: movesTo ? 'between' : missed ? 'missed' : 'expected',
    movesTo,
    latestAmounts: [],
  };
}

function scheduledItems(bookings: Movement[], calendar: Calendar): Item[] {
  const keyOf = ({ row, textKey }: Movement) =>
    digestOf(`${row.accountId} ${row.postedAt} ${row.amountCents} ${textKey}`);
  return [...groupBy(bookings, keyOf)].flatMap(([digest, twins]) =>
    twins.map((booking, index) => scheduledItem(booking, `scheduled-${digest}-${index + 1}`, calendar)),
  );
}

function withChoices(items: Item[], allChoices: Choice[]): Items {
  const choicesByKey = groupBy(allChoices, ({ key }) => key);
  return {
    items: items.filter(({ key }) => !choicesByKey.has(key)),
    targets: new Map(
      items.map(({ key, accountId, day, cents, actions }) => [
        key,
        { now: { accountId, party: '', day, size: Math.abs(cents) }, accepts: actions },
      ]),
    ),
    choices: items.flatMap(({ key, label }) =>
      (choicesByKey.get(key) ?? []).map(({ kind }) => ({ key, kind, label, cents: null })),
    ),
  };
}

/** One obligation is one event: a row scheduled to pay a bill gives way to the bill. */
export function bookedItems(
  cards: CardState[],
  movements: Movement[],
  choices: Choice[],
  calendar: Calendar,
): Items {
  const month = monthOf(calendar.today);
  const bookings = new Set(
    movements.filter(
      ({ row, account }) =>
        row.status === 'scheduled' &&
        isCounted(account) &&
        businessDayOnOrAfter(row.postedAt, calendar.isHoliday) >= firstDayOf(month),
    ),
  );
  const bills = owedBills(cards).map((owed) => {
    const payment = [...bookings].find((booking) => pays(booking, owed));
    if (payment) bookings.delete(payment);
    // A bill booked to be paid whole before the month ends takes its cash this month.
    const early =
      payment && payment.size >= owed.bill.remainingCents && payment.row.postedAt <= lastDayOf(month);
    return billItem(
      owed,
      early && owed.dueDate > lastDayOf(month) ? payment.row.postedAt : owed.dueDate,
      calendar,
    );
  });
  const billed = cards.filter(({ openBill }) => openBill?.dueDate).map(({ account }) => account.id);
  const others = [...bookings].filter(({ row }) => !billed.includes(row.paidCardId ?? ''));
  return withChoices([...bills, ...scheduledItems(others, calendar)], choices);
}

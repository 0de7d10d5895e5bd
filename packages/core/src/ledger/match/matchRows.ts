import {
  addDays,
  daysBetween,
  earlierOf,
  firstDayOf,
  isWithin,
  monthOf,
  type Day,
} from '../../calendar/index.ts';
import { groupBy } from '../../collections/index.ts';
import { isHalfToTwice } from '../../statistics/index.ts';
import type { BankRow, RowBatch } from '../bankData.ts';
import { nearestFirst, pairOff, type PairingRule } from '../pairing.ts';
import { isSameParty, namesNobody } from '../wording.ts';
import { bankKey, mergeBatches, withKnownBill } from './mergeBatches.ts';

/** How long a pending row may take to post, and a booked payment to be made. */
const SETTLING_DAYS = 7;
/** A hotel's hold may stand for a month, and a booked payment that failed is made by hand. */
const LATE_GAPS = nearestFirst(3, 31);
/** A payment booked for a Saturday before Carnaval is made on Wednesday. */
const EXECUTION_GAPS = nearestFirst(0, 4);

interface MatchedRow<Stored> {
  bank: BankRow;
  /** The stored row that it is, if any. */
  stored: Stored | undefined;
}

interface AccountRead {
  batches: RowBatch[];
  /** The bank's ids of the account's closed bills. */
  closedBills: ReadonlySet<string>;
  today: Day;
}

type Rule = PairingRule<BankRow, BankRow>;

const dayOf = (row: BankRow) => row.occurredAt;
const byAmount = (row: BankRow) => `${row.amountCents} ${row.instalmentNumber}`;
const isBookedPayment = (row: BankRow) => row.status === 'scheduled' && row.instalmentNumber === null;
/** A bank's list by period may go on showing as future an instalment that a bill's own list has shown. */
const isBilledAlready = (old: BankRow, row: BankRow) =>
  row.status === 'scheduled' && old.status === 'posted' && old.billExternalId !== null;
const mayBeSameParty = (a: BankRow, b: BankRow) => isSameParty(a, b) || namesNobody(a) || namesNobody(b);

/** An instalment whose billing day the bank told in advance counts from that day, read again or not. */
const asOf = (today: Day, row: BankRow): BankRow =>
  row.status === 'scheduled' && row.billPostDate !== null && row.billPostDate <= today
    ? { ...row, status: 'posted' }
    : row;

/** Whether a batch would have held the row, had the bank still had it. */
function shouldHaveCome(row: BankRow, { batches, closedBills }: AccountRead): boolean {
  const isOnClosedBill = row.billExternalId !== null && closedBills.has(row.billExternalId);
  return batches.some(({ covers, unreadable }) => {
    if (unreadable > 0 && row.status === 'posted') return false;
    if ('billExternalId' in covers) return covers.billExternalId === row.billExternalId;
    return !isOnClosedBill && isWithin(row.occurredAt, covers.period);
  });
}

/** Takes the rows whose id is the same out of both sets, where `accepts` agrees. */
function pairByBankId<Stored extends BankRow>(
  stored: Set<Stored>,
  incoming: Set<BankRow>,
  accepts: (stored: Stored, row: BankRow) => boolean,
): [Stored, BankRow][] {
  const pairs: [Stored, BankRow][] = [];
  const byKey = groupBy(
    [...stored].filter(({ status }) => status === 'posted'),
    bankKey,
  );
  for (const row of incoming) {
    if (row.status !== 'posted') continue;
    const same = byKey.get(bankKey(row))?.find((each) => stored.has(each) && accepts(each, row));
    if (!same) continue;
    stored.delete(same);
    incoming.delete(row);
    pairs.push([same, row]);
  }
  return pairs;
}

/** How a row that the bank rewrote is recognised, surest first. */
function rewritings(isGone: (row: BankRow) => boolean): Rule[] {
  const usualGaps = nearestFirst(3, SETTLING_DAYS);
  const maySettleAs = (old: BankRow, row: BankRow) =>
    isGone(old) ||
    (old.status !== 'posted' && row.status !== 'scheduled' && old.occurredAt <= row.occurredAt);
  const isNearAmount = (old: BankRow, row: BankRow) =>
    Math.abs(old.amountCents - row.amountCents) * 2 <= Math.abs(old.amountCents);
  const bySign = (row: BankRow) => `${Math.sign(row.amountCents)} ${row.instalmentNumber}`;
  const rule = (keyOf: Rule['keyOf'], accepts: NonNullable<Rule['accepts']>, gaps = usualGaps): Rule => ({
    keyOf,
    dayOf,
    gaps,
    accepts: (old, row) => maySettleAs(old, row) && accepts(old, row),
  });
  return [
    { keyOf: byAmount, dayOf, gaps: [0], accepts: isSameParty },
    rule(byAmount, isSameParty),
    rule(byAmount, (old, row) => mayBeSameParty(old, row) && old.nature === row.nature),
    rule(
      bySign,
      (old, row) => old.status === 'pending' && isNearAmount(old, row) && isSameParty(old, row),
      LATE_GAPS,
    ),
    rule(bySign, (old, row) => old.status === 'pending' && isGone(old) && isSameParty(old, row)),
  ];
}

/** Booked payments that will not happen any more: made already, or left behind in an earlier month. */
function spentBookings(rows: BankRow[], today: Day): Set<BankRow> {
  const booked = rows.filter(isBookedPayment);
  if (booked.length === 0) return new Set();
  const oldestKept = earlierOf(addDays(today, -SETTLING_DAYS), firstDayOf(monthOf(today)));
  const made = new Set(rows.filter((row) => row.status !== 'scheduled' && row.occurredAt >= oldestKept));
  const waiting = new Set(booked.filter((row) => row.occurredAt >= oldestKept));
  for (const accepts of [
    isSameParty,
    (a: BankRow, b: BankRow) => mayBeSameParty(a, b) && a.nature === b.nature,
  ])
    pairOff(waiting, made, { keyOf: byAmount, dayOf, gaps: EXECUTION_GAPS, accepts });
  pairOff(waiting, made, {
    keyOf: (row) => Math.sign(row.amountCents),
    dayOf,
    gaps: LATE_GAPS,
    accepts: (a, b) =>
      a.occurredAt < today &&
      isHalfToTwice(Math.abs(b.amountCents), Math.abs(a.amountCents)) &&
      isSameParty(a, b),
  });
  return new Set(booked.filter((row) => !waiting.has(row)));
}

/**
 * The rows that an account holds after a read; stored rows not among them are gone. Each pass runs over all
 * rows before a less sure one starts, so a guess never takes a row from its certain match.
 */
export function matchRows<Stored extends BankRow>(
  storedRows: Stored[],
  read: AccountRead,
): MatchedRow<Stored>[] {
  const stored = new Set(storedRows);
  const incoming = new Set(mergeBatches(read.batches));
  const isGone = (row: BankRow) => shouldHaveCome(row, read);
  const isCorrection = (old: BankRow, row: BankRow) =>
    isGone(old) ||
    old.amountCents === row.amountCents ||
    Math.abs(daysBetween(old.occurredAt, row.occurredAt)) <= SETTLING_DAYS;

  const billsRead = new Set(
    read.batches.map(({ covers }) => ('billExternalId' in covers ? covers.billExternalId : null)),
  );

  const pairs = [
    ...pairByBankId(
      stored,
      incoming,
      (old, row) => old.occurredAt === row.occurredAt && old.amountCents === row.amountCents,
    ),
    ...pairOff(stored, incoming, {
      keyOf: (row) => `${row.status} ${byAmount(row)} ${row.description}`,
      dayOf,
      gaps: [0],
    }),
    ...pairByBankId(stored, incoming, isCorrection),
    ...rewritings(isGone).flatMap((rule) => pairOff<Stored, BankRow>(stored, incoming, rule)),
  ];
  const unread = [...stored].filter((row) => !isGone(row));
  // New rows come first, so that of two equal bookings it is the one that we hold that stays.
  const rows = [
    ...[...incoming].map((bank) => ({ bank, stored: undefined })),
    ...pairs.map(([old, row]) => ({
      bank: isBilledAlready(old, row) ? old : withKnownBill(row, old, !billsRead.has(old.billExternalId)),
      stored: old,
    })),
    ...unread.map((old) => ({ bank: asOf(read.today, old), stored: old })),
  ];

  const spent = spentBookings(
    rows.map(({ bank }) => bank),
    read.today,
  );
  return rows.filter(({ bank }) => !spent.has(bank));
}

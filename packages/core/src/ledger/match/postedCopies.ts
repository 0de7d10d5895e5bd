import { addDays, earlierOf, type Day } from '../../calendar/index.ts';
import { ascending, groupBy } from '../../collections/index.ts';
import { sumCents, type Cents } from '../../money/index.ts';
import type { AccountSnapshot, BankRow, RowBatch } from '../bankData.ts';
import { digestOf } from '../digest.ts';
import { nearestFirst, pairOff } from '../pairing.ts';
import { isSameParty } from '../wording.ts';
import { isNearAmount, SETTLING_DAYS } from './matchRows.ts';
import { mergeBatches } from './mergeBatches.ts';

// A pending row beside an equal posted one may be its copy or a second purchase. Only the balance, or time, tells.

/** A row posts on the next business day: from a Friday before Carnaval, that is Wednesday. */
const LONGEST_WAIT_DAYS = 5;
const POSTING_GAPS = nearestFirst(0, SETTLING_DAYS);

/** What one read leaves for the next. Rows are named by their day and digests. */
export interface PendingNote {
  /** Pending rows that have posted and that the bank still lists. */
  copies: string[];
  /** Absent with no row pending, or no balance. */
  waiting?: {
    rows: string[];
    cents: Cents;
    /** The oldest one's day. */
    since: Day;
    /** The balance before that day, worked back from the rows. */
    openingCents: Cents;
  };
}

type Read = Pick<AccountSnapshot, 'batches' | 'balanceCents'>;

const nameOf = ({ occurredAt, externalId, amountCents, description }: BankRow) =>
  `${occurredAt} ${digestOf(externalId)} ${digestOf(`${amountCents} ${description}`)}`;
/** The part of a name that equal purchases share. */
const kindIn = (name: string) => name.slice(name.lastIndexOf(' '));
const isPending = ({ status }: BankRow) => status === 'pending';
const dayOf = ({ occurredAt }: BankRow) => occurredAt;
const signOf = ({ amountCents }: BankRow) => Math.sign(amountCents);
const total = (rows: BankRow[]) => sumCents(rows, ({ amountCents }) => amountCents);

/** The pending rows that the names stand for, one for each name. */
function named(rows: BankRow[], names: string[], keyOf = (name: string) => name): Set<BankRow> {
  const left = groupBy(names, keyOf);
  return new Set(rows.filter((row) => isPending(row) && left.get(keyOf(nameOf(row)))?.pop()));
}

const without = (rows: BankRow[], gone: Set<BankRow>) => rows.filter((row) => !gone.has(row));

const openingOf = (rows: BankRow[], since: Day, balanceCents: Cents): Cents =>
  balanceCents - total(rows.filter((row) => dayOf(row) >= since));

/** The pending rows that have a posted row from the same party, on their day or soon after. */
function withPosting(pending: BankRow[], rows: BankRow[], keyOf: (row: BankRow) => number): BankRow[] {
  const posted = rows.filter(({ status }) => status === 'posted');
  return pairOff(new Set(pending), new Set(posted), {
    keyOf,
    dayOf,
    gaps: POSTING_GAPS,
    accepts: (a, b) => a.nature === b.nature && isNearAmount(a, b) && isSameParty(a, b),
  }).map(([row]) => row);
}

/** The rows that were waiting, if the bank now lists more than has moved its balance by just their amount. */
function copiesByBalance(rows: BankRow[], { copies, waiting }: PendingNote, balanceCents: Cents): BankRow[] {
  if (!waiting) return [];
  const excess = waiting.openingCents - openingOf(rows, waiting.since, balanceCents);
  const pending = rows.filter((row) => isPending(row) && dayOf(row) >= waiting.since);
  // A bank that keeps pending rows out of its balance has an excess whenever they change.
  if (excess === 0 || excess === total(pending) - waiting.cents) return [];
  const known = named(pending, [...waiting.rows, ...copies]);
  // A row that is new and has posted already may be the one that is listed twice.
  if (withPosting(without(pending, known), rows, signOf).length > 0) return [];
  const suspects = withPosting([...known], rows, signOf);
  if (total(suspects) === excess) return suspects;
  return suspects.filter(({ amountCents }) => amountCents === excess).slice(0, 1);
}

/** A balance that was only behind the rows has now caught up with those taken for copies. */
const hasCaughtUp = (rows: BankRow[], { waiting }: PendingNote, balanceCents: Cents): boolean =>
  waiting !== undefined && waiting.openingCents === openingOf(rows, waiting.since, balanceCents);

/** Among equal purchases the oldest are the copies, and one that is no longer listed was a copy too. */
function knownCopies(rows: BankRow[], { copies, waiting }: PendingNote): BankRow[] {
  const waitingRows = waiting?.rows ?? [];
  const newestFirst = [...named(rows, [...copies, ...waitingRows])].sort(ascending(dayOf)).reverse();
  return without(newestFirst, named(newestFirst, waitingRows, kindIn));
}

function findCopies(rows: BankRow[], before: PendingNote, balanceCents: Cents | undefined, staleBefore: Day) {
  const isDisproved = balanceCents !== undefined && hasCaughtUp(rows, before, balanceCents);
  const known = new Set(isDisproved ? [] : knownCopies(rows, before));
  const shown = balanceCents === undefined ? [] : copiesByBalance(without(rows, known), before, balanceCents);
  const stale = rows.filter((row) => isPending(row) && dayOf(row) < staleBefore);
  return new Set([...known, ...shown, ...withPosting(stale, rows, ({ amountCents }) => amountCents)]);
}

const firstDayRead = (batches: RowBatch[], today: Day): Day =>
  batches.flatMap(({ covers }) => ('period' in covers ? [covers.period.from] : [])).reduce(earlierOf, today);

/** Takes out of an account's read the pending rows that the bank goes on listing after they have posted. */
export function withoutPostedCopies(
  { batches, balanceCents }: Read,
  before: PendingNote = { copies: [] },
  today: Day,
): { batches: RowBatch[]; note: PendingNote } {
  const readFrom = firstDayRead(batches, today);
  const unread = before.copies.filter((name) => name < readFrom);
  const pendingDays = batches.flatMap(({ rows }) => rows.filter(isPending)).map(dayOf);
  if (pendingDays.length === 0) return { batches, note: { copies: unread } };

  const from = pendingDays.reduce(earlierOf, before.waiting?.since ?? today);
  const rows = mergeBatches(
    batches.map((batch) => ({
      ...batch,
      rows: batch.rows.filter((row) => row.status !== 'scheduled' && dayOf(row) >= from),
    })),
  );
  const staleBefore = addDays(today, -LONGEST_WAIT_DAYS);
  const isComparable = readFrom <= (before.waiting?.since ?? today);
  const copies = findCopies(rows, before, isComparable ? balanceCents : undefined, staleBefore);
  const names = [...copies].map(nameOf);

  const note: PendingNote = { copies: [...unread, ...names] };
  const recent = rows.filter((row) => isPending(row) && dayOf(row) >= staleBefore);
  if (recent.length > 0 && balanceCents !== undefined) {
    const since = recent.map(dayOf).reduce(earlierOf);
    const waiting = without(recent, copies);
    const openingCents = openingOf(without(rows, copies), since, balanceCents);
    note.waiting = { rows: waiting.map(nameOf), cents: total(waiting), since, openingCents };
  }
  const kept = (batch: RowBatch) => ({ ...batch, rows: without(batch.rows, named(batch.rows, names)) });
  return { batches: names.length > 0 ? batches.map(kept) : batches, note };
}

import { instalmentDaysAfter } from '@pfa/core/bills';
import { addDays, addMonthsToDay, formatDate, type Day, type Period } from '@pfa/core/calendar';
import { ascending } from '@pfa/core/collections';
import type { AccountSnapshot, BankAccount, BankBill, BankRow, RowBatch } from '@pfa/core/ledger';
import { countOf } from '@pfa/core/text';
import type { BankReader, Listing, RowFeed } from '../open-finance/index.ts';
import type { CallMeter, MeteredCall } from './callMeter.ts';
import { NO_MARKS, type SyncMarks } from './marks.ts';

const RECENT_DAYS = 6;
const HISTORY_EVERY_DAYS = 7;
const MONTHS_AHEAD = 3;

export interface Visit {
  consentId: string;
  reader: BankReader;
  meter: CallMeter;
  today: Day;
}

export interface AccountReading {
  snapshot: AccountSnapshot;
  marks: SyncMarks;
}

/** One account in the middle of being read. */
interface Reading extends Visit, AccountReading {
  problems: string[];
}

const yearAgo = (today: Day) => addDays(addMonthsToDay(today, -12), 1);

const batchOf = (covers: RowBatch['covers'], { items, unreadable }: Listing<BankRow>): RowBatch => ({
  covers,
  rows: items,
  unreadable: unreadable.length,
});

async function readFigures({ reader, meter, snapshot, problems }: Reading): Promise<void> {
  const resource = snapshot.account.externalId;
  if (snapshot.account.type === 'credit') {
    snapshot.limits = await meter({ endpoint: 'limits', resource, run: () => reader.limits(resource) });
    if (!snapshot.limits) problems.push('O banco não informou o limite.');
  } else {
    const balance = await meter({ endpoint: 'balance', resource, run: () => reader.balance(resource) });
    if (balance) Object.assign(snapshot, balance);
    else problems.push('O banco não informou o saldo.');
  }
}

async function readBills(
  { reader, meter, today, snapshot, problems }: Reading,
  essential: boolean,
): Promise<void> {
  const resource = snapshot.account.externalId;
  const dueWithin = { from: yearAgo(today), to: addMonthsToDay(today, MONTHS_AHEAD) };
  const bills = await meter({
    endpoint: 'bills',
    resource,
    essential,
    run: () => reader.bills(resource, dueWithin),
  });
  snapshot.bills = bills?.items;
  if (bills?.unreadable.length || (essential && !bills))
    problems.push('Não foi possível ler todas as faturas.');
}

/** The only place that shows the instalments of a purchase made over a year ago. */
async function readBillLines({ reader, meter, snapshot, marks }: Reading, bills: BankBill[]): Promise<void> {
  const resource = snapshot.account.externalId;
  for (const bill of bills.toSorted(ascending(({ dueDate }) => dueDate)).reverse()) {
    const lines = await meter({ endpoint: 'billRows', resource, run: () => reader.billRows(resource, bill) });
    if (!lines) return;
    snapshot.batches.push(batchOf({ billExternalId: bill.externalId }, lines));
    marks.billsWithLines.push(bill.externalId);
  }
}

type Urgency = Pick<MeteredCall<unknown>, 'essential' | 'spare'>;

async function readFeed(reading: Reading, feed: RowFeed, urgency?: Urgency): Promise<RowBatch | undefined> {
  const { reader, meter, today, snapshot } = reading;
  const { externalId: resource, type } = snapshot.account;
  const period: Period = {
    from: feed === 'history' ? yearAgo(today) : addDays(today, -RECENT_DAYS),
    to: type === 'credit' ? today : addMonthsToDay(today, MONTHS_AHEAD),
  };
  const run = () =>
    type === 'credit' ? reader.cardRows(resource, feed, period) : reader.accountRows(resource, feed, period);
  const rows = await meter({ endpoint: feed, resource, ...urgency, run });
  const batch = rows && batchOf({ period }, rows);
  if (batch) snapshot.batches.push(batch);
  return batch;
}

/** A row still pending after a month is left to the weekly reading. */
const oldestPendingDay = (batches: RowBatch[], today: Day): Day | undefined =>
  batches
    .flatMap(({ rows }) => rows.filter(({ status }) => status === 'pending'))
    .map(({ occurredAt }) => occurredAt)
    .sort()
    .find((day) => day > addMonthsToDay(today, -1));

function isInstalmentDue({ today, marks, snapshot }: Reading): boolean {
  const days = marks.instalmentDays ?? [today];
  return snapshot.account.type === 'credit' && days.some((day) => day <= today);
}

async function readHistory(reading: Reading, urgency: Urgency): Promise<RowBatch | undefined> {
  const { today, marks } = reading;
  const history = await readFeed(reading, 'history', urgency);
  if (!history) return undefined;
  marks.historyReadOn = today;
  marks.historyUnreadable = history.unreadable;
  marks.instalmentDays = instalmentDaysAfter(today, history.rows);
  return history;
}

/**
 * The seven-day feed every time. The history too: at first, after a gap, after a closing, for an old pending row,
 * weekly for late rows, and with calls to spare when an instalment is due.
 */
async function readRows(reading: Reading, hasNewBill: boolean): Promise<void> {
  const { today, marks, snapshot, problems } = reading;
  const recentFrom = addDays(today, -RECENT_DAYS);
  const hasGap = !marks.rowsThrough || marks.rowsThrough < recentFrom;
  const hasOldPending = (marks.pendingSince ?? today) < recentFrom;
  if (hasNewBill || (hasOldPending && marks.historyReadOn !== today)) marks.historyReadOn = null;
  const isHistoryDue = !marks.historyReadOn || marks.historyReadOn <= addDays(today, -HISTORY_EVERY_DAYS);

  const urgency = { essential: hasGap, spare: !isHistoryDue };
  const history =
    hasGap || isHistoryDue || isInstalmentDue(reading) ? await readHistory(reading, urgency) : undefined;
  const recent = await readFeed(reading, 'recent');
  if (history || (recent && !hasOldPending)) marks.pendingSince = oldestPendingDay(snapshot.batches, today);

  if (history || (recent && !hasGap)) marks.rowsThrough = today;
  else if (marks.rowsThrough)
    problems.push(`Podem faltar lançamentos desde ${formatDate(marks.rowsThrough)}.`);
  else problems.push('O banco não enviou o histórico de lançamentos.');

  const unreadable = Math.max(marks.historyUnreadable, ...snapshot.batches.map((batch) => batch.unreadable));
  if (unreadable > 0) problems.push(`Não foi possível ler ${countOf(unreadable, 'lançamento')}.`);
}

export async function readAccount(
  visit: Visit,
  account: BankAccount,
  stored = NO_MARKS,
): Promise<AccountReading> {
  const marks = structuredClone(stored);
  const isFirstReading = !marks.consentIds.includes(visit.consentId);
  if (isFirstReading) {
    marks.consentIds.push(visit.consentId);
    Object.assign(marks, { historyReadOn: null, billsWithLines: [] });
  }
  const snapshot: AccountSnapshot = { account, batches: [], problem: null };
  const reading: Reading = { ...visit, snapshot, marks, problems: [] };
  const { cardRows, accountRows } = visit.reader.granted;

  await readFigures(reading);
  if (account.type === 'credit') await readBills(reading, stored === NO_MARKS);
  if (account.type === 'credit' ? cardRows : accountRows) {
    const newBills = snapshot.bills?.filter((bill) => !marks.billsWithLines.includes(bill.externalId)) ?? [];
    await readRows(reading, newBills.length > 0);
    await readBillLines(reading, newBills);
  }
  snapshot.problem = reading.problems.join(' ') || null;
  return { snapshot, marks };
}

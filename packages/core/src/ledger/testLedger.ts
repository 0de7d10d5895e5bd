import type { Day } from '../calendar/index.ts';
import type { Cents } from '../money/index.ts';
import type { AccountType } from './bankData.ts';
import { classifyRows } from './classify/classifyRows.ts';
import { rowReader, UNCLASSIFIED } from './newRows.ts';
import { plainBankRow } from './statement.ts';
import type { Ledger, LedgerAccount, LedgerBill, LedgerRow } from './types.ts';

// Builders for tests. Days are "MM-DD" of 2026.

const dayOf = (monthAndDay: string): Day => `2026-${monthAndDay}`;

export const account = (
  id: string,
  type: AccountType,
  bank: string,
  more?: Partial<LedgerAccount>,
): LedgerAccount => ({
  id,
  type,
  name: id,
  institutionId: bank,
  institutionName: `Banco ${bank}`,
  active: true,
  balanceCents: 0,
  creditLimitCents: null,
  availableLimitCents: null,
  coverage: { from: '2025-06-18', to: '2026-06-18' },
  firstRowAt: '2025-06-18',
  unlinkedBillDays: [],
  syncedAt: '2026-06-18T18:00:00.000Z',
  problem: null,
  ...more,
});

const ACCOUNTS = [
  account('checking', 'checking', 'Aurora'),
  account('savings', 'savings', 'Aurora'),
  account('other', 'checking', 'Litoral'),
  account('credit-card', 'credit', 'Aurora'),
];

let rowsMade = 0;

export function row(
  accountId: string,
  day: string,
  amountCents: Cents,
  description: string,
  more?: Partial<LedgerRow>,
): LedgerRow {
  rowsMade += 1;
  const id = `row-${String(rowsMade).padStart(6, '0')}`;
  const bank = { ...plainBankRow({ date: dayOf(day), description, amountCents }, id), ...more };
  const read = rowReader(accountId === 'credit-card' ? 'credit' : 'checking');
  return { id, accountId, ...UNCLASSIFIED, ...read(bank), ...bank };
}

export const line = (
  day: string,
  amountCents: Cents,
  description: string,
  more?: Partial<LedgerRow>,
): LedgerRow =>
  row('credit-card', day, amountCents, description, {
    nature: 'purchase',
    billPostDate: dayOf(day),
    ...more,
  });

/** Closes on the 3rd and is due on the 10th. The month is also the bank's id for it. */
export const bill = (month: string, totalCents: Cents, more?: Partial<LedgerBill>): LedgerBill => ({
  id: `bill-${month}`,
  accountId: 'credit-card',
  externalId: month,
  closingDate: dayOf(`${month}-03`),
  dueDate: dayOf(`${month}-10`),
  totalCents,
  payments: [],
  ...more,
});

export const paid = (day: string, cents: Cents, settles = true): Pick<LedgerBill, 'payments'> => ({
  payments: [{ paidAt: dayOf(day), cents, settles }],
});

export const ledgerOf = (rows: LedgerRow[], bills: LedgerBill[] = [], accounts = ACCOUNTS): Ledger => ({
  accounts,
  bills,
  rows: classifyRows({ accounts, bills, rows }),
});

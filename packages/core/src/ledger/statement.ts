import { earlierOf, type Day } from '../calendar/index.ts';
import type { Cents } from '../money/index.ts';
import type { BankRow } from './bankData.ts';
import { classifyRows } from './classify/classifyRows.ts';
import { rowReader, UNCLASSIFIED } from './newRows.ts';
import type { Ledger, LedgerAccount } from './types.ts';

export interface StatementRow {
  date: Day;
  description: string;
  amountCents: Cents;
}

/** A posted row of which only the day, text and amount are known. */
export function plainBankRow({ date, description, amountCents }: StatementRow, externalId: string): BankRow {
  return {
    externalId,
    status: 'posted',
    postedAt: date,
    occurredAt: date,
    description,
    amountCents,
    nature: 'other',
    counterparty: null,
    mcc: null,
    billExternalId: null,
    billPostDate: null,
    billForecastMonth: null,
    instalmentNumber: null,
    instalmentCount: null,
  };
}

/** The ledger of one checking account, read and classified as a sync would. */
export function ledgerOfStatement(
  statement: StatementRow[],
  { today, balanceCents }: { today: Day; balanceCents: Cents },
): Ledger {
  const firstRowAt = statement.length > 0 ? statement.map(({ date }) => date).reduce(earlierOf) : null;
  const account: LedgerAccount = {
    id: 'checking',
    institutionId: 'bank',
    institutionName: 'Banco',
    type: 'checking',
    name: 'Conta corrente',
    active: true,
    balanceCents,
    creditLimitCents: null,
    availableLimitCents: null,
    coverage: { from: firstRowAt ?? today, to: today },
    firstRowAt,
    unlinkedBillDays: [],
    syncedAt: `${today}T15:00:00.000Z`,
    problem: null,
  };
  const read = rowReader(account.type);
  const rows = statement.map((each, index) => {
    const row = plainBankRow(each, `row-${index}`);
    return { ...row, ...read(row), ...UNCLASSIFIED, id: row.externalId, accountId: account.id };
  });
  return { accounts: [account], bills: [], rows: classifyRows({ accounts: [account], bills: [], rows }) };
}

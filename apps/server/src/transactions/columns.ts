import type { Transaction } from '@pfa/core/contracts/transactions';
import { sql } from 'drizzle-orm';
import { transactions } from '../db/schema/ledger.ts';

const { postedAt, description, amountCents, categoryId, categorySource, role, isRecurring, spentCents } =
  transactions;

/** A row as the app shows it. A join for the account's name would tempt the planner to sort every row. */
export const SHOWN_COLUMNS = {
  id: transactions.id,
  postedAt,
  description,
  amountCents,
  categoryId,
  categorySource,
  accountId: transactions.accountId,
  accountName: sql<string>`(select name from accounts where accounts.id = account_id)`,
  pending: sql<boolean>`status = 'pending'`,
  role,
  instalment: sql<Transaction['instalment']>`case when instalment_count > 1 and instalment_number > 0
    then json_build_object('number', instalment_number, 'count', instalment_count) end`,
  isRecurring,
  spentCents,
};

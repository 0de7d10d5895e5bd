import type { Transaction } from '@pfa/core/contracts/transactions';
import { sql } from 'drizzle-orm';
import { accounts, transactions } from '../db/schema/ledger.ts';

/** A row as the app shows it. A join for the account's name would tempt the planner to sort every row. */
export const transactionColumns = {
  id: transactions.id,
  postedAt: transactions.postedAt,
  description: transactions.description,
  amountCents: transactions.amountCents,
  categoryId: transactions.categoryId,
  categorySource: transactions.categorySource,
  accountId: transactions.accountId,
  accountName: sql<string>`(select name from ${accounts} where accounts.id = account_id)`,
  pending: sql<boolean>`${transactions.status} = 'pending'`,
  role: transactions.role,
  instalment: sql<
    Transaction['instalment']
  >`case when ${transactions.instalmentCount} > 1 and ${transactions.instalmentNumber} > 0
    then json_build_object('number', ${transactions.instalmentNumber}, 'count', ${transactions.instalmentCount}) end`,
  isRecurring: transactions.isRecurring,
  spentCents: transactions.spentCents,
};

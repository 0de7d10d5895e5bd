import type { Transaction } from '@pfa/core/contracts/transactions';
import { sql } from 'drizzle-orm';
import { accounts, transactions } from '../db/schema/ledger.ts';

/** A row as the app shows it, for a query that joins its account. */
export const transactionColumns = {
  id: transactions.id,
  postedAt: transactions.postedAt,
  description: transactions.description,
  amountCents: transactions.amountCents,
  categoryId: transactions.categoryId,
  categorySource: transactions.categorySource,
  accountId: transactions.accountId,
  accountName: accounts.name,
  pending: sql<boolean>`${transactions.status} = 'pending'`,
  role: transactions.role,
  instalment: sql<
    Transaction['instalment']
  >`case when ${transactions.instalmentCount} > 1 and ${transactions.instalmentNumber} > 0
    then json_build_object('number', ${transactions.instalmentNumber}, 'count', ${transactions.instalmentCount}) end`,
  isRecurring: transactions.isRecurring,
  spentCents: transactions.spentCents,
};

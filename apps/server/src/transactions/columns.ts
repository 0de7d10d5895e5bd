import type { Transaction } from '@pfa/core/contracts/transactions';
import { sql, type SQL } from 'drizzle-orm';

/** A row as the app shows it. A join for the account's name would tempt the planner to sort every row. */
const FIELDS: Record<Exclude<keyof Transaction, 'countedCents'>, string> = {
  id: 'transactions.id',
  postedAt: 'posted_at',
  description: 'description',
  amountCents: 'amount_cents',
  categoryId: 'category_id',
  categorySource: 'category_source',
  accountId: 'account_id',
  accountName: '(select name from accounts where accounts.id = account_id)',
  pending: `status = 'pending'`,
  role: 'role',
  instalment: `case when instalment_count > 1 and instalment_number > 0
    then json_build_object('number', instalment_number, 'count', instalment_count) end`,
  isRecurring: 'is_recurring',
  spentCents: 'spent_cents',
};

const pairs = sql.raw(
  Object.entries(FIELDS)
    .map(([name, value]) => `'${name}', ${value}`)
    .join(),
);

/** One JSON value for each row: a page of separate fields takes several times longer to decode. */
export const transactionJson = (countedCents?: SQL): SQL<Transaction> =>
  sql`json_build_object(${pairs}${countedCents && sql`, 'countedCents', ${countedCents}`})`;

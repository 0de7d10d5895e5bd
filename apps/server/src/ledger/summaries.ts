import { sql, type SQL } from 'drizzle-orm';
import { dailyTotals, descriptions, transactions } from '../db/schema/ledger.ts';
import type { UserScope } from '../db/scope.ts';
import { isAnyOf } from './rowStore.ts';

// Two tables summarise the rows, so that a sum or a search reads few of them. Whatever writes rows refreshes both.

type Described = { description: string };

export const isDescribedAs = (some: Described[]): SQL =>
  isAnyOf(
    sql`description`,
    some.map(({ description }) => description),
  );

/** Takes the rows that were added, changed or removed, both as they were and as they are. */
export async function refreshSummaries(
  { tx, userId }: UserScope,
  touched: (Described & { postedAt: string })[],
): Promise<void> {
  if (touched.length === 0) return;

  const days = touched.map(({ postedAt }) => postedAt);
  const onDays = sql`user_id = ${userId} and ${isAnyOf(sql`posted_at`, days)}`;
  await tx.execute(sql`delete from ${dailyTotals} where ${onDays}`);
  // Rows that are added together share their signs, so a total is zero only for a measure that each of them lacks.
  await tx.execute(sql`
    insert into ${dailyTotals} (user_id, account_id, posted_at, category_id, merchant_kind, spent_cents, income_cents, row_count)
    select user_id, account_id, posted_at, category_id, merchant_kind, sum(spent_cents), sum(income_cents), count(*)
    from ${transactions} where ${onDays} and (spent_cents <> 0 or income_cents <> 0)
    group by 1, 2, 3, 4, 5, sign(spent_cents), sign(income_cents), sign(income_cents - spent_cents) order by 3`);

  const described = sql`user_id = ${userId} and ${isDescribedAs(touched)}`;
  await tx.execute(sql`delete from ${descriptions} where ${described}`);
  await tx.execute(sql`
    insert into ${descriptions} (user_id, account_id, description, search_text, merchant, ruleable_count)
    select user_id, account_id, description, search_text, merchant,
      count(*) filter (where category_source <> 'user' and status <> 'scheduled')
    from ${transactions} where ${described} group by 1, 2, 3, 4, 5`);
}

import { periodOfMonth } from '@pfa/core/calendar';
import type { transactionQuery } from '@pfa/core/contracts/transactions';
import { wordsOf } from '@pfa/core/merchants';
import { parseTypedMoney } from '@pfa/core/money';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { prepared, THE_USER, type Slots } from '../db/prepared.ts';
import { descriptions, transactions } from '../db/schema/ledger.ts';
import type { UserScope } from '../db/scope.ts';
import { isAnyOf } from '../ledger/rowStore.ts';

export type ListQuery = z.output<typeof transactionQuery>;

const selectDescribed = (condition: SQL) =>
  prepared((tx) =>
    tx
      .select({ description: descriptions.description })
      .from(descriptions)
      .where(and(eq(descriptions.userId, THE_USER), condition)),
  );

/** `strpos` turns most descriptions away sooner than `like` would. */
const withWords = selectDescribed(sql`strpos(${descriptions.searchText}, ${sql.placeholder('word')}) > 0
  and ${descriptions.searchText} like all(${sql.placeholder('patterns')})`);
const withSigns = selectDescribed(sql`strpos(${descriptions.description}, ${sql.placeholder('typed')}) > 0`);

/** Every word typed, or the start of it, in any order; or the amount typed, in either direction. */
async function searchFor(scope: UserScope, typed: string) {
  const [word, ...others] = wordsOf(typed);
  const patterns = others.map((other) => `%${other}%`);
  const found = await (word ? withWords(scope, { word, patterns }) : withSigns(scope, { typed }));
  return {
    described: [...new Set(found.map(({ description }) => description))],
    typedCents: parseTypedMoney(typed.replace(/^-/, '')) ?? undefined,
  };
}

/** What the user narrowed the list to, as the values of a prepared query. */
export async function filterValues(scope: UserScope, { month, account, category, q }: ListQuery) {
  const period = month ? periodOfMonth(month) : undefined;
  const typed = q?.trim();
  return {
    monthStart: period?.from,
    monthEnd: period?.to,
    account,
    category,
    ...(typed ? await searchFor(scope, typed) : {}),
  };
}

export type FilterSlots = Slots<Awaited<ReturnType<typeof filterValues>>>;

export function filtersWhere(slots: FilterSlots): SQL | undefined {
  const { monthStart, monthEnd, account, category, described, typedCents } = slots;
  return and(
    monthStart && sql`${transactions.postedAt} between ${monthStart} and ${monthEnd}`,
    account && eq(transactions.accountId, account),
    category && eq(transactions.categoryId, category),
    or(
      described && isAnyOf(transactions.description, described),
      typedCents && sql`abs(${transactions.amountCents}) = ${typedCents}`,
    ),
  );
}

import { periodOfMonth } from '@pfa/core/calendar';
import { day, id } from '@pfa/core/contracts/common';
import type { Selection } from '@pfa/core/contracts/selection';
import type { SelectionSummary, TransactionPage, transactionQuery } from '@pfa/core/contracts/transactions';
import { wordsOf } from '@pfa/core/merchants';
import { parseTypedMoney, sumCents } from '@pfa/core/money';
import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { billAdjustments } from '../cards/adjustments.ts';
import { descriptions, transactions } from '../db/schema/ledger.ts';
import type { UserScope } from '../db/scope.ts';
import { ApiError } from '../http/apiError.ts';
import { measureOf, selectionWhere, sumsOf } from '../ledger/spending.ts';
import { isDescribedAs } from '../ledger/summaries.ts';
import { transactionJson } from './columns.ts';

type Query = z.output<typeof transactionQuery>;

const PAGE_ROWS = 50;
const cursorParts = z.tuple([day, id]);

function olderThan(cursor: string): SQL {
  const parts = cursorParts.safeParse(cursor.split('_'));
  if (!parts.success) throw new ApiError(400, 'invalid_input', 'Página inválida', 'cursor');
  const [postedAt, rowId] = parts.data;
  return sql`(${transactions.postedAt}, ${transactions.id}) < (${postedAt}::date, ${rowId}::uuid)`;
}

/** Every word typed, or the start of it, in any order; or the amount typed, in either direction. */
async function matchesSearch({ tx, userId }: UserScope, typed: string): Promise<SQL | undefined> {
  const { description, searchText } = descriptions;
  const words = wordsOf(typed);
  const hasText =
    words.length > 0
      ? words.map((word) => sql`strpos(${searchText}, ${word}) > 0`)
      : [sql`strpos(${description}, ${typed}) > 0`];
  const found = await tx
    .select({ description })
    .from(descriptions)
    .where(and(eq(descriptions.userId, userId), ...hasText));
  const cents = parseTypedMoney(typed.replace(/^-/, ''));
  return or(
    isDescribedAs(found),
    cents === null ? undefined : sql`abs(${transactions.amountCents}) = ${cents}`,
  );
}

async function filtersOf(scope: UserScope, { month, account, category, q }: Query): Promise<SQL | undefined> {
  const period = month ? periodOfMonth(month) : undefined;
  const typed = q?.trim();
  return and(
    period && sql`${transactions.postedAt} between ${period.from} and ${period.to}`,
    account ? eq(transactions.accountId, account) : undefined,
    category && eq(transactions.categoryId, category),
    typed ? await matchesSearch(scope, typed) : undefined,
  );
}

/** On a bill, as on its total, positive is owed. */
const countedIn = (selection: Selection): SQL =>
  selection.billId && selection.measure === 'amount'
    ? sql`(0 - ${measureOf(selection)})`
    : measureOf(selection);

async function summaryOf(
  scope: UserScope,
  selection: Selection,
  filters: SQL | undefined,
): Promise<SelectionSummary> {
  const { source, count } = sumsOf(selection, filters !== undefined);
  const [rows = { cents: 0, count: 0 }] = await scope.tx
    .select({ cents: sql`coalesce(sum(${countedIn(selection)}), 0)`.mapWith(Number), count })
    .from(source)
    .where(and(selectionWhere(scope, selection), filters));
  const { measure, billId, ...narrowing } = selection;
  const isWholeBill = billId && measure === 'amount' && !filters && Object.keys(narrowing).length === 0;
  const adjustments = isWholeBill ? await billAdjustments(scope, billId) : [];
  return {
    totalCents: rows.cents + sumCents(adjustments, ({ cents }) => cents),
    count: rows.count,
    adjustments,
  };
}

export async function listTransactions(scope: UserScope, query: Query): Promise<TransactionPage> {
  const { selection, cursor } = query;
  const filters = await filtersOf(scope, query);
  const isListed = and(
    selectionWhere(scope, selection ?? { measure: 'amount' }),
    filters,
    cursor ? olderThan(cursor) : undefined,
  );
  const found = await scope.tx
    .select({ row: transactionJson(selection && countedIn(selection)) })
    .from(transactions)
    .where(isListed)
    .orderBy(desc(transactions.postedAt), desc(transactions.id))
    .limit(PAGE_ROWS + 1);
  const rows = found.map(({ row }) => row);
  const last = rows.length > PAGE_ROWS ? rows[PAGE_ROWS - 1] : undefined;
  return {
    transactions: rows.slice(0, PAGE_ROWS),
    nextCursor: last ? `${last.postedAt}_${last.id}` : null,
    summary: selection && !cursor ? await summaryOf(scope, selection, filters) : undefined,
  };
}

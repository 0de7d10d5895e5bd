import { day, id } from '@pfa/core/contracts/common';
import type { Selection } from '@pfa/core/contracts/selection';
import type { SelectionSummary, TransactionPage } from '@pfa/core/contracts/transactions';
import { sumCents } from '@pfa/core/money';
import { and, desc, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { billAdjustments } from '../cards/adjustments.ts';
import { fixedLimit, preparedByShape, type Slots } from '../db/prepared.ts';
import { transactions } from '../db/schema/ledger.ts';
import type { UserScope } from '../db/scope.ts';
import { together } from '../db/together.ts';
import { ApiError } from '../http/apiError.ts';
import {
  MEASURES,
  selectionWhere,
  sumsOf,
  valuesOf,
  type Measure,
  type SelectionSlots,
} from '../ledger/spending.ts';
import { SHOWN_COLUMNS } from './columns.ts';
import { filtersWhere, filterValues, type FilterSlots, type ListQuery } from './filters.ts';

const PAGE_ROWS = 50;
const cursorParts = z.tuple([day, id]);

function cursorValues(cursor: string) {
  const parts = cursorParts.safeParse(cursor.split('_'));
  if (!parts.success) throw new ApiError(400, 'invalid_input', 'Página inválida', 'cursor');
  const [lastDay, lastId] = parts.data;
  return { lastDay, lastId };
}

type ListSlots = SelectionSlots & FilterSlots & Slots<ReturnType<typeof cursorValues>>;
type ListValues = Partial<Record<keyof ListSlots, unknown>>;

/** On a bill, as on its total, positive is owed. */
const countedIn = (measure: Measure, { billId }: ListSlots): SQL =>
  billId && measure === 'amount' ? sql`(0 - ${MEASURES[measure]})` : MEASURES[measure];

const selectPage = preparedByShape((tx, measure: Measure | undefined, slots: ListSlots) => {
  const { postedAt, id } = transactions;
  const { lastDay, lastId } = slots;
  const isOlder = lastDay && sql`(${postedAt}, ${id}) < (${lastDay}::date, ${lastId}::uuid)`;
  return tx
    .select({
      ...SHOWN_COLUMNS,
      ...(measure && { countedCents: sql`${countedIn(measure, slots)}`.mapWith(Number) }),
    })
    .from(transactions)
    .where(and(selectionWhere(measure ?? 'amount', slots), filtersWhere(slots), isOlder))
    .orderBy(desc(postedAt), desc(id))
    .limit(fixedLimit(PAGE_ROWS + 1));
});

const selectSummary = preparedByShape((tx, measure: Measure, slots: ListSlots) => {
  const filters = filtersWhere(slots);
  const { source, count } = sumsOf(measure, slots, filters !== undefined);
  return tx
    .select({ cents: sql`coalesce(sum(${countedIn(measure, slots)}), 0)`.mapWith(Number), count })
    .from(source)
    .where(and(selectionWhere(measure, slots), filters));
});

async function summaryOf(
  scope: UserScope,
  { measure, billId }: Selection,
  values: ListValues,
): Promise<SelectionSummary> {
  const isNarrowed = Object.entries(values).some(([name, value]) => name !== 'billId' && value !== undefined);
  const isWholeBill = billId && measure === 'amount' && !isNarrowed;
  const [[rows = { cents: 0, count: 0 }], adjustments] = await together([
    selectSummary(scope, measure, values),
    isWholeBill ? billAdjustments(scope, billId) : [],
  ]);
  return {
    totalCents: rows.cents + sumCents(adjustments, ({ cents }) => cents),
    count: rows.count,
    adjustments,
  };
}

export async function listTransactions(scope: UserScope, query: ListQuery): Promise<TransactionPage> {
  const { selection, cursor } = query;
  const values = {
    ...(selection && valuesOf(selection)),
    ...(cursor && cursorValues(cursor)),
    ...(await filterValues(scope, query)),
  };
  const [rows, summary] = await together([
    selectPage(scope, selection?.measure, values),
    selection && !cursor ? summaryOf(scope, selection, values) : undefined,
  ]);
  const last = rows.length > PAGE_ROWS ? rows[PAGE_ROWS - 1] : undefined;
  return {
    transactions: rows.slice(0, PAGE_ROWS),
    nextCursor: last ? `${last.postedAt}_${last.id}` : null,
    summary,
  };
}

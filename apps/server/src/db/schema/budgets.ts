import type { CategoryId } from '@pfa/core/categories';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { cents, instant, ownedBy, primaryId } from './columns.ts';
import { ownerId } from './users.ts';

export const budgets = pgTable(
  'budgets',
  { id: primaryId(), userId: ownerId(), month: text().notNull(), createdAt: instant().notNull() },
  (table) => [unique().on(table.userId, table.month), ownedBy(table.userId)],
);

export const budgetLines = pgTable(
  'budget_lines',
  {
    id: primaryId(),
    userId: ownerId(),
    budgetId: uuid()
      .notNull()
      .references(() => budgets.id, { onDelete: 'cascade' }),
    categoryId: text().$type<CategoryId>().notNull(),
    limitCents: cents().notNull(),
  },
  (table) => [unique().on(table.budgetId, table.categoryId), index().on(table.userId), ownedBy(table.userId)],
);

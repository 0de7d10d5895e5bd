import type { CategoryId } from '@pfa/core/categories';
import type { AccountType, BillPayment, RowNature, RowRole, RowStatus } from '@pfa/core/ledger';
import type { MerchantKind } from '@pfa/core/merchants';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { cents, instant, ownedBy, primaryId } from './columns.ts';
import { consents } from './consents.ts';
import { ownerId } from './users.ts';

export const accounts = pgTable(
  'accounts',
  {
    id: primaryId(),
    userId: ownerId(),
    institutionId: text().notNull(),
    institutionName: text().notNull(),
    externalId: text().notNull(),
    type: text().$type<AccountType>().notNull(),
    name: text().notNull(),
    currency: text().notNull().default('BRL'),
    balanceCents: cents(),
    holdsInvested: boolean().notNull().default(false),
    creditLimitCents: cents(),
    availableLimitCents: cents(),
    coveredFrom: date(),
    coveredTo: date(),
    firstRowAt: date(),
    unlinkedBillDays: jsonb().$type<string[]>().notNull().default([]),
    /** The distinct merchants of its rows, so that the chat need not scan them. */
    merchants: json().$type<string[]>().notNull().default([]),
    /** The bank says that it is closed for good. */
    withdrawn: boolean().notNull().default(false),
    syncedAt: instant().notNull(),
    problem: text(),
  },
  (table) => [
    unique('accounts_identity').on(table.userId, table.institutionId, table.type, table.externalId),
    ownedBy(table.userId),
  ],
);

export const accountId = () =>
  uuid()
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });

/** An account outlives any one consent, and goes when none covers it. */
export const consentAccounts = pgTable(
  'consent_accounts',
  {
    userId: ownerId(),
    consentId: uuid()
      .notNull()
      .references(() => consents.id, { onDelete: 'cascade' }),
    accountId: accountId(),
  },
  (table) => [
    primaryKey({ columns: [table.consentId, table.accountId] }),
    index().on(table.userId),
    index().on(table.accountId),
    ownedBy(table.userId),
  ],
);

export const cardBills = pgTable(
  'card_bills',
  {
    id: primaryId(),
    userId: ownerId(),
    accountId: accountId(),
    externalId: text().notNull(),
    closingDate: date(),
    dueDate: date().notNull(),
    totalCents: cents().notNull(),
    payments: jsonb().$type<BillPayment[]>().notNull(),
  },
  (table) => [
    unique().on(table.accountId, table.externalId),
    index().on(table.userId),
    ownedBy(table.userId),
  ],
);

export const transactions = pgTable(
  'transactions',
  {
    id: primaryId(),
    userId: ownerId(),
    accountId: accountId(),
    externalId: text().notNull(),
    status: text().$type<RowStatus>().notNull(),
    postedAt: date().notNull(),
    occurredAt: date().notNull(),
    description: text().notNull(),
    amountCents: cents().notNull(),
    nature: text().$type<RowNature>().notNull(),
    counterparty: text(),
    mcc: integer(),
    billExternalId: text(),
    billPostDate: date(),
    billForecastMonth: text(),
    instalmentNumber: integer(),
    instalmentCount: integer(),
    merchant: text().notNull(),
    merchantKind: text().$type<MerchantKind>(),
    searchText: text().notNull(),
    categoryId: text().$type<CategoryId>().notNull(),
    categorySource: text({ enum: ['auto', 'rule', 'user'] }).notNull(),
    ownTransferOverride: boolean(),
    role: text().$type<RowRole>().notNull(),
    pairedRowId: uuid(),
    paidCardId: uuid(),
    spentCents: cents().notNull(),
    incomeCents: cents().notNull(),
    billId: uuid(),
    isRecurring: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.userId, table.postedAt, table.id),
    index().on(table.userId, table.description),
    index().on(table.accountId, table.postedAt, table.id),
    index()
      .on(table.billId, table.postedAt, table.id)
      .where(sql`${table.billId} is not null`),
    ownedBy(table.userId),
  ],
);

/** The rows that count as spending or income, added up. Its columns are named as theirs, so one condition fits both. */
export const dailyTotals = pgTable(
  'daily_totals',
  {
    userId: ownerId(),
    accountId: accountId(),
    postedAt: date().notNull(),
    categoryId: text().$type<CategoryId>().notNull(),
    merchantKind: text().$type<MerchantKind>(),
    spentCents: cents().notNull(),
    incomeCents: cents().notNull(),
    rowCount: integer().notNull(),
  },
  (table) => [index().on(table.userId, table.postedAt), index().on(table.accountId), ownedBy(table.userId)],
);

/** Each distinct description of an account's rows. */
export const descriptions = pgTable(
  'descriptions',
  {
    userId: ownerId(),
    accountId: accountId(),
    description: text().notNull(),
    searchText: text().notNull(),
    merchant: text().notNull(),
    /** Its listed rows whose category the user has not set by hand. */
    ruleableCount: integer().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.accountId), ownedBy(table.userId)],
);

export const categoryRules = pgTable(
  'category_rules',
  {
    id: primaryId(),
    userId: ownerId(),
    matchText: text().notNull(),
    categoryId: text().$type<CategoryId>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [unique().on(table.userId, table.matchText), ownedBy(table.userId)],
);

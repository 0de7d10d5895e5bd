import type { Reply } from '@pfa/core/contracts/chat';
import { bigint, index, json, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import type { ToolCall } from '../../chat/calls.ts';
import { instant, ownedBy, primaryId } from './columns.ts';
import { ownerId } from './users.ts';

/** A question and its reply are stored, and removed, as one. */
export const chatExchanges = pgTable(
  'chat_exchanges',
  {
    id: primaryId(),
    userId: ownerId(),
    position: bigint({ mode: 'number' }).notNull(),
    questionId: uuid().notNull().defaultRandom(),
    requestId: text(),
    question: text().notNull(),
    calls: json().$type<ToolCall[]>().notNull(),
    reply: json().$type<Reply>().notNull(),
    /** The accounts whose data the reply may hold. */
    accountIds: uuid().array().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.position),
    unique().on(table.userId, table.requestId),
    ownedBy(table.userId),
  ],
);

import type { ChatAnswer, ChatMessage, Reply } from '@pfa/core/contracts/chat';
import { LIMITS } from '@pfa/core/inputs';
import { and, desc, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { chatExchanges } from '../db/schema/chat.ts';
import { accounts } from '../db/schema/ledger.ts';
import type { UserScope } from '../db/scope.ts';
import type { ToolCall, Turn } from './calls.ts';

const KEPT_EXCHANGES = LIMITS.chatHistory / 2;
const REMEMBERED_TURNS = 3;

type Exchange = typeof chatExchanges.$inferSelect;

const answerOf = ({
  id,
  questionId,
  createdAt,
  reply,
}: Pick<Exchange, 'id' | 'questionId' | 'createdAt' | 'reply'>): ChatAnswer => ({
  ...reply,
  id,
  questionId,
  role: 'assistant',
  createdAt: createdAt.toISOString(),
});

export async function readMessages({ tx, userId }: UserScope): Promise<ChatMessage[]> {
  const { id, questionId, question, createdAt, reply, position } = chatExchanges;
  const exchanges = await tx
    .select({ id, questionId, question, createdAt, reply })
    .from(chatExchanges)
    .where(eq(chatExchanges.userId, userId))
    .orderBy(position);
  return exchanges.flatMap((exchange) => {
    const answer = answerOf(exchange);
    return [
      { id: answer.questionId, role: 'user', text: exchange.question, createdAt: answer.createdAt },
      answer,
    ];
  });
}

/** The last turns, oldest first, and the answer among them to a request that is being repeated. */
export async function readRecent({ tx, userId }: UserScope, requestId: string | undefined) {
  const recent = await tx
    .select({
      question: chatExchanges.question,
      calls: chatExchanges.calls,
      requestId: chatExchanges.requestId,
    })
    .from(chatExchanges)
    .where(eq(chatExchanges.userId, userId))
    .orderBy(desc(chatExchanges.position))
    .limit(REMEMBERED_TURNS);
  const isRepeat = requestId !== undefined && recent.some((exchange) => exchange.requestId === requestId);
  return {
    earlier: recent.map(({ question, calls }): Turn => ({ question, calls })).reverse(),
    repeated: isRepeat ? await answerToRequest({ tx, userId }, requestId) : undefined,
  };
}

async function answerToRequest({ tx, userId }: Pick<UserScope, 'tx' | 'userId'>, requestId: string) {
  const [exchange] = await tx
    .select()
    .from(chatExchanges)
    .where(and(eq(chatExchanges.userId, userId), eq(chatExchanges.requestId, requestId)));
  return exchange && answerOf(exchange);
}

interface NewExchange {
  requestId: string | undefined;
  question: string;
  calls: ToolCall[];
  reply: Reply;
  accountIds: string[];
}

/**
 * Adds an exchange and drops the oldest, in one statement. A repeated request gets its first answer.
 * Gives nothing, and stores nothing, when one of its accounts was revoked while the reply was being made.
 */
export async function storeExchange(
  scope: UserScope,
  exchange: NewExchange,
): Promise<ChatAnswer | undefined> {
  const { tx, userId, now } = scope;
  const { requestId, question, calls, reply, accountIds } = exchange;
  const ids = { id: randomUUID(), questionId: randomUUID() };
  const sources = sql`${`{${accountIds.join()}}`}::uuid[]`;
  const result = await tx.execute(sql`
    with added as (
      insert into ${chatExchanges}
        (id, question_id, user_id, position, request_id, question, calls, reply, account_ids, created_at)
      select ${ids.id}, ${ids.questionId}, ${userId},
        (select coalesce(max(position), 0) + 1 from ${chatExchanges} where user_id = ${userId}),
        ${requestId ?? null}, ${question}, ${JSON.stringify(calls)}::text::jsonb,
        ${JSON.stringify(reply)}::text::jsonb, ${sources}, ${now.toISOString()}
      where ${sources} <@ array(select id from ${accounts} where user_id = ${userId})
      on conflict (user_id, request_id) do nothing
      returning position
    ), dropped as (
      delete from ${chatExchanges}
      where user_id = ${userId} and position <= (select position from added) - ${KEPT_EXCHANGES}
    )
    select position from added`);
  if ((result as { rows: unknown[] }).rows.length > 0) return answerOf({ ...ids, createdAt: now, reply });
  return requestId === undefined ? undefined : answerToRequest(scope, requestId);
}

export async function clearThread({ tx, userId }: UserScope): Promise<void> {
  await tx.delete(chatExchanges).where(eq(chatExchanges.userId, userId));
}

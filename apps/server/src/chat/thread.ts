import {
  reply as replyShape,
  type ChatAnswer,
  type ChatMessage,
  type ChatQuestion,
  type Reply,
} from '@pfa/core/contracts/chat';
import { LIMITS } from '@pfa/core/inputs';
import { and, desc, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { fixedLimit, prepared, THE_USER } from '../db/prepared.ts';
import { chatExchanges } from '../db/schema/chat.ts';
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
  id,
  questionId,
  role: 'assistant',
  createdAt: createdAt.toISOString(),
  ...reply,
});

const selectThread = prepared((tx) => {
  const { id, questionId, question, createdAt, reply, position } = chatExchanges;
  return tx
    .select({ id, questionId, question, createdAt, replyJson: sql<string>`${reply}::text` })
    .from(chatExchanges)
    .where(eq(chatExchanges.userId, THE_USER))
    .orderBy(position);
});

/**
 * The messages as JSON text. Replies were checked when they were stored, and are passed on as they are: reading and
 * writing them again would double the time of a full thread.
 */
export async function readMessagesJson(scope: UserScope): Promise<string> {
  const exchanges = (await selectThread(scope)).map(({ id, questionId, question, createdAt, replyJson }) => {
    const moment = createdAt.toISOString();
    const asked: ChatMessage = { id: questionId, role: 'user', text: question, createdAt: moment };
    return `${JSON.stringify(asked)},{"id":"${id}","role":"assistant","createdAt":"${moment}",${replyJson.slice(1)}`;
  });
  return `[${exchanges.join()}]`;
}

const selectRecent = prepared((tx) => {
  const { question, calls, requestId, position } = chatExchanges;
  return tx
    .select({ question, calls, requestId, position })
    .from(chatExchanges)
    .where(eq(chatExchanges.userId, THE_USER))
    .orderBy(desc(position))
    .limit(fixedLimit(REMEMBERED_TURNS));
});

/** The last turns, oldest first, and the answer among them to a request that is being repeated. */
export async function readRecent(scope: UserScope, requestId: string | undefined) {
  const recent = await selectRecent(scope);
  const isRepeat = requestId !== undefined && recent.some((exchange) => exchange.requestId === requestId);
  return {
    earlier: recent.map(({ question, calls }): Turn => ({ question, calls })).reverse(),
    nextPosition: (recent[0]?.position ?? 0) + 1,
    repeated: isRepeat ? await answerToRequest(scope, requestId) : undefined,
  };
}

async function answerToRequest({ tx, userId }: UserScope, requestId: string) {
  const [exchange] = await tx
    .select()
    .from(chatExchanges)
    .where(and(eq(chatExchanges.userId, userId), eq(chatExchanges.requestId, requestId)));
  return exchange && answerOf(exchange);
}

interface NewExchange extends ChatQuestion {
  position: number;
  calls: ToolCall[];
  reply: Reply;
  accountIds: string[];
}

const storableReply = z.compile(replyShape);

const insertExchange = prepared((tx) => {
  const given = sql.placeholder;
  const added = tx.$with('added', { position: sql`position`.as('position') }).as(sql`
    insert into ${chatExchanges}
      (id, question_id, user_id, position, request_id, question, calls, reply, account_ids, created_at)
    values (${given('id')}, ${given('questionId')}, ${THE_USER}, ${given('position')}, ${given('requestId')},
      ${given('text')}, ${given('calls')}, ${given('reply')}, ${given('accountIds')}, ${given('createdAt')})
    on conflict (user_id, request_id) do nothing
    returning position`);
  const dropped = tx.$with('dropped', {}).as(sql`
    delete from ${chatExchanges}
    where user_id = ${THE_USER} and position = (select position - ${KEPT_EXCHANGES} from added)`);
  return tx.with(added, dropped).select().from(added);
});

/** Adds an exchange and drops the one that it pushes out, in one statement. A repeated request gets its first answer. */
export async function storeExchange(scope: UserScope, exchange: NewExchange): Promise<ChatAnswer> {
  const { requestId, calls } = exchange;
  const reply = storableReply.parse(exchange.reply);
  const stamp = { id: randomUUID(), questionId: randomUUID(), createdAt: scope.now };
  const added = await insertExchange(scope, {
    ...exchange,
    ...stamp,
    requestId: requestId ?? null,
    calls: JSON.stringify(calls),
    reply: JSON.stringify(reply),
  });
  const first = added.length === 0 && requestId && (await answerToRequest(scope, requestId));
  return first || answerOf({ ...stamp, reply });
}

export async function clearThread({ tx, userId }: UserScope): Promise<void> {
  await tx.delete(chatExchanges).where(eq(chatExchanges.userId, userId));
}

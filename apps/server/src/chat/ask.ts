import type { ChatAnswer, ChatQuestion } from '@pfa/core/contracts/chat';
import type { UserScope } from '../db/scope.ts';
import { ApiError } from '../http/apiError.ts';
import { merchantNames } from '../ledger/load.ts';
import type { Services } from '../services.ts';
import type { QuestionContext, Reading, ToolCall } from './calls.ts';
import { readFacts, type Facts } from './facts/index.ts';
import { interpret } from './interpreter/index.ts';
import { readWithModel } from './model/index.ts';
import { readRecent, storeExchange } from './thread.ts';
import { accountsBehind, replyTo } from './tools/index.ts';

const ASK_AGAIN: ToolCall[] = [{ tool: 'clarify', reason: 'unclear' }];

/** Most questions name no merchant, so the user's merchants are loaded only for a second reading. */
async function readQuestion(question: string, context: QuestionContext, scope: UserScope): Promise<Reading> {
  const reading = interpret(question, context);
  // A trade word or a brand may be part of a longer name on the statement: "bar" in "Bar do Zeca".
  const mayNameMerchant = !reading.understood || /"(kinds|merchants)":/.test(JSON.stringify(reading.calls));
  return mayNameMerchant
    ? interpret(question, { ...context, merchants: await merchantNames(scope) })
    : reading;
}

const compose = async (calls: ToolCall[], facts: Facts) => ({
  calls,
  reply: await replyTo(calls, facts),
  accountIds: accountsBehind(calls, facts),
});

/** The reply to a question, or the stored answer to a request that was already served. */
async function respond(services: Services, userId: string, question: string, requestId: string | undefined) {
  const { model } = services.settings;
  const first = await services.read(userId, async (scope) => {
    const { earlier, repeated } = await readRecent(scope, requestId);
    if (repeated) return repeated;
    const facts = await readFacts(scope);
    const context = { today: scope.today, accounts: facts.accounts, merchants: [], earlier };
    if (model?.alone) return { model, context, fallback: ASK_AGAIN };
    const { calls, understood } = await readQuestion(question, context, scope);
    return model && !understood ? { model, context, fallback: calls } : compose(calls, facts);
  });
  if (!('fallback' in first)) return first;

  // Outside any transaction: a model can take seconds.
  const calls = await readWithModel(first.model, { question, context: first.context }, services.log);
  return services.read(userId, async (scope) => compose(calls ?? first.fallback, await readFacts(scope)));
}

export async function ask(
  services: Services,
  userId: string,
  { text: question, requestId }: ChatQuestion,
): Promise<ChatAnswer> {
  const response = await respond(services, userId, question, requestId);
  if ('questionId' in response) return response;

  const answer = await services.write(userId, (scope) =>
    storeExchange(scope, { ...response, question, requestId }),
  );
  if (!answer)
    throw new ApiError(
      409,
      'accounts_changed',
      'Suas conexões mudaram enquanto eu respondia. Tente novamente',
    );
  return answer;
}

import type { ChatAnswer, ChatQuestion } from '@pfa/core/contracts/chat';
import type { UserScope } from '../db/scope.ts';
import { together } from '../db/together.ts';
import { loadAccountsAndMerchants } from '../ledger/load.ts';
import type { Services } from '../services.ts';
import type { QuestionContext, ToolCall } from './calls.ts';
import { factsOf } from './facts/index.ts';
import { interpret } from './interpreter/index.ts';
import { readWithModel } from './model/index.ts';
import { readRecent, storeExchange } from './thread.ts';
import { accountsBehind, replyTo } from './tools/index.ts';

const ASK_AGAIN: ToolCall[] = [{ tool: 'clarify', reason: 'unclear' }];

/** A question that is left to the model, with the calls to make if it has none. */
interface Referral {
  model: NonNullable<Services['settings']['model']>;
  context: QuestionContext;
  fallback: ToolCall[];
}

/**
 * Runs the chosen calls and stores their reply in one turn of the user's, so that no revocation comes between.
 * A request that was already served gets its stored answer.
 */
function answer<Otherwise extends Referral>(
  { readThenWrite }: Services,
  userId: string,
  question: ChatQuestion,
  choose: (context: QuestionContext) => ToolCall[] | Otherwise,
): Promise<ChatAnswer | Otherwise> {
  async function compose(scope: UserScope) {
    const [{ earlier, nextPosition, repeated }, { accounts, merchants }] = await together([
      readRecent(scope, question.requestId),
      loadAccountsAndMerchants(scope),
    ]);
    if (repeated) return { outcome: repeated };
    const calls = choose({ today: scope.today, accounts, merchants, earlier });
    if (!Array.isArray(calls)) return { outcome: calls };
    const facts = factsOf(scope, accounts);
    const reply = await replyTo(calls, facts);
    const accountIds = accountsBehind(calls, facts);
    return { exchange: { ...question, position: nextPosition, calls, reply, accountIds } };
  }
  return readThenWrite(userId, compose, async (scope, { exchange, outcome }) =>
    exchange ? storeExchange(scope, exchange) : outcome,
  );
}

export async function ask(services: Services, userId: string, question: ChatQuestion): Promise<ChatAnswer> {
  const { model } = services.settings;
  const first = await answer<Referral>(services, userId, question, (context) => {
    const { calls, understood } = model?.alone
      ? { calls: ASK_AGAIN, understood: false }
      : interpret(question.text, context);
    return model && !understood ? { model, context: { ...context, merchants: [] }, fallback: calls } : calls;
  });
  if (!('fallback' in first)) return first;

  // Outside any transaction: a model can take seconds.
  const asked = { question: question.text, context: first.context };
  const calls = await readWithModel(first.model, asked, services.log);
  return answer<never>(services, userId, question, () => calls ?? first.fallback);
}

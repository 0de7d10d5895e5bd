import { chatAnswer, chatQuestion, chatThread } from '@pfa/core/contracts/chat';
import { noContent } from '@pfa/core/contracts/common';
import { together } from '../db/together.ts';
import type { Routes } from '../http/api.ts';
import { perUser } from '../http/rateLimit.ts';
import { loadAccounts } from '../ledger/load.ts';
import { ask } from './ask.ts';
import { factsOf } from './facts/index.ts';
import { suggestQuestions } from './suggestions.ts';
import { clearThread, readMessages } from './thread.ts';

export const chatRoutes: Routes = (api, services) => {
  api.post(
    '/chat',
    {
      config: { rateLimit: perUser(60, '1 minute') },
      schema: {
        summary: 'Ask a question about your money',
        body: chatQuestion,
        response: { 200: chatAnswer },
      },
    },
    ({ userId, body }) => ask(services, userId, body),
  );

  api.get(
    '/chat',
    { schema: { summary: 'The last 200 messages and suggested questions', response: { 200: chatThread } } },
    ({ userId }) =>
      services.read(userId, async (scope) => {
        const [accounts, messages] = await together([loadAccounts(scope), readMessages(scope)]);
        const suggestions = await suggestQuestions(factsOf(scope, accounts));
        return { messages, suggestions, hasAccounts: accounts.length > 0 };
      }),
  );

  api.delete(
    '/chat',
    { schema: { summary: 'Clear the conversation', response: { 204: noContent } } },
    async ({ userId }, reply) => {
      await services.write(userId, clearThread);
      return reply.code(204).send(null);
    },
  );
};

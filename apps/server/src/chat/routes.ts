import { chatAnswer, chatQuestion, chatThread } from '@pfa/core/contracts/chat';
import { noContent } from '@pfa/core/contracts/common';
import type { Routes } from '../http/api.ts';
import { perUser } from '../http/rateLimit.ts';
import { ask } from './ask.ts';
import { readFacts } from './facts/index.ts';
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
        const facts = await readFacts(scope);
        return {
          messages: await readMessages(scope),
          suggestions: await suggestQuestions(facts),
          hasAccounts: facts.accounts.length > 0,
        };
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

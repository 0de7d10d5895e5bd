import { chatAnswer, chatQuestion, chatThread } from '@pfa/core/contracts/chat';
import { noContent } from '@pfa/core/contracts/common';
import type { FastifyReply } from 'fastify';
import type { UserScope } from '../db/scope.ts';
import { together } from '../db/together.ts';
import type { Routes } from '../http/api.ts';
import { perUser } from '../http/rateLimit.ts';
import { loadAccounts } from '../ledger/load.ts';
import { ask } from './ask.ts';
import { factsOf } from './facts/index.ts';
import { suggestQuestions } from './suggestions.ts';
import { clearThread, readMessagesJson } from './thread.ts';

async function threadJson(scope: UserScope): Promise<string> {
  const [accounts, messages] = await together([loadAccounts(scope), readMessagesJson(scope)]);
  const suggestions = JSON.stringify(await suggestQuestions(factsOf(scope, accounts)));
  return `{"messages":${messages},"suggestions":${suggestions},"hasAccounts":${accounts.length > 0}}`;
}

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
    async ({ userId }, reply: FastifyReply) =>
      reply.type('application/json').send(await services.read(userId, threadJson)),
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

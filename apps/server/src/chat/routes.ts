import { chatAnswer, chatQuestion, chatThread } from '@pfa/core/contracts/chat';
import { noContent } from '@pfa/core/contracts/common';
import type { FastifyReply } from 'fastify';
import type { UserScope } from '../db/scope.ts';
import { together } from '../db/together.ts';
import type { Routes } from '../http/api.ts';
import { perUser } from '../http/rateLimit.ts';
import { ask } from './ask.ts';
import { readSuggestions } from './suggestions.ts';
import { clearThread, readMessagesJson } from './thread.ts';

async function threadJson(scope: UserScope): Promise<Buffer> {
  const [messages, rest] = await together([readMessagesJson(scope), readSuggestions(scope)]);
  return Buffer.from(`{"messages":${messages},${JSON.stringify(rest).slice(1)}`);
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
      reply.type('application/json; charset=utf-8').send(await services.read(userId, threadJson)),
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

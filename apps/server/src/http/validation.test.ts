import { chatThread } from '@pfa/core/contracts/chat';
import { expect, test } from 'vitest';
import { serializeReply } from './validation.ts';

const serialize = serializeReply({ schema: chatThread, method: 'GET', url: '/chat' });
const message = {
  id: '7b0c7a52-5a0e-4c1d-9f55-0d3c1b6f2a10',
  createdAt: '2026-06-18T12:00:00.000Z',
  role: 'user',
  text: 'Oi',
};
const thread = { messages: [message], suggestions: [], hasAccounts: true };

test('a reply loses the fields that its schema does not name, at any depth', () => {
  const withExtras = { ...thread, secret: 1, messages: [{ ...message, secret: 2 }] };
  expect(JSON.parse(serialize(withExtras))).toEqual(thread);
});

test('a reply that breaks its schema is not sent', () => {
  expect(() => serialize({ ...thread, messages: [{ ...message, id: 'not an id' }] })).toThrow();
});

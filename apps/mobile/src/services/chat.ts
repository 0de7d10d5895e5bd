import type { ChatAnswer, ChatQuestion, ChatThread } from '@pfa/core/contracts/chat';
import { LIMITS } from '@pfa/core/inputs';
import { queryOptions } from '@tanstack/react-query';
import { api } from './api';
import { BANK_DATA } from './queryKeys';

const ANSWER_TIMEOUT_MS = 20_000;

export const threadQuery = queryOptions({
  queryKey: [BANK_DATA, 'chat'],
  queryFn: async () => (await api.get<ChatThread>('/chat')).data,
});

/** The id only has to differ among one user's questions. */
export const newQuestion = (text: string): ChatQuestion => ({
  text,
  requestId: `${Date.now()}-${Math.random().toString(36).slice(2)}`,
});

export const sendQuestion = async (question: ChatQuestion) =>
  (await api.post<ChatAnswer>('/chat', question, { timeout: ANSWER_TIMEOUT_MS })).data;

export const clearThread = () => api.delete('/chat');

/** After a lost reply the thread may hold this exchange already. */
export function withExchange(
  thread: ChatThread,
  text: string,
  { questionId, ...answer }: ChatAnswer,
): ChatThread {
  const earlier = thread.messages.filter(({ id }) => id !== questionId && id !== answer.id);
  const question = { id: questionId, role: 'user', text, createdAt: answer.createdAt } as const;
  return { ...thread, messages: [...earlier, question, answer].slice(-LIMITS.chatHistory) };
}

import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { AccessibilityInfo } from 'react-native';
import { clearThread, newQuestion, sendQuestion, threadQuery, withExchange } from '../services/chat';

export function useConversation() {
  const client = useQueryClient();
  const thread = useQuery(threadQuery);

  const asking = useMutation({
    mutationFn: sendQuestion,
    async onSuccess(answer, { text }) {
      // A read that began before the answer was stored would take it off the screen.
      await client.cancelQueries(threadQuery);
      client.setQueryData(threadQuery.queryKey, (current) => current && withExchange(current, text, answer));
      AccessibilityInfo.announceForAccessibility(answer.text);
    },
  });

  const clearing = useMutation({
    mutationFn: clearThread,
    async onSuccess() {
      await client.cancelQueries(threadQuery);
      client.setQueryData(threadQuery.queryKey, (current) => current && { ...current, messages: [] });
      asking.reset();
    },
  });

  return {
    thread,
    clearing,
    isAnswering: asking.isPending,
    ask: (text: string) => asking.mutate(newQuestion(text)),
    /** The question that has no answer yet. A retry keeps its id, so that the server stores it once. */
    unanswered:
      asking.isPending || asking.isError
        ? { text: asking.variables.text, error: asking.error, retry: () => asking.mutate(asking.variables) }
        : null,
  };
}

export type Unanswered = NonNullable<ReturnType<typeof useConversation>['unanswered']>;

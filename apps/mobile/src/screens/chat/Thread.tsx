import type { ChatMessage, ChatThread } from '@pfa/core/contracts/chat';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { Button, Column, EmptyView } from '../../components/common';
import { space } from '../../constants/theme';
import type { Unanswered } from '../../hooks/useConversation';
import { Answer } from './Answer';
import { Question, Waiting } from './Bubbles';
import { Prompts } from './Prompts';

const MESSAGES_PER_STEP = 20;

const toBubble = (message: ChatMessage) =>
  message.role === 'user' ? (
    <Question key={message.id} text={message.text} />
  ) : (
    <Answer key={message.id} reply={message} />
  );

/** Keeps the latest question in view, so that a long answer is read from its start. */
function useLatestInView() {
  const scroller = useRef<ScrollView>(null);
  const latest = useRef({ y: 0, height: 0, key: '' });
  const reveal = () =>
    void requestAnimationFrame(() =>
      scroller.current?.scrollTo({ y: latest.current.y - space.md, animated: false }),
    );

  function onLatestLayout(key: string, { nativeEvent: { layout } }: LayoutChangeEvent) {
    // A covered screen measures zero on the web, and earlier messages only push the latest down.
    if (layout.height === 0) return;
    const hasChanged = key !== latest.current.key || layout.height !== latest.current.height;
    latest.current = { ...layout, key };
    if (hasChanged) reveal();
  }

  return { scroller, reveal, onLatestLayout };
}

interface Props {
  thread: ChatThread;
  unanswered: Unanswered | null;
  canAsk: boolean;
  onAsk: (text: string) => void;
}

export function Thread({ thread: { messages, suggestions }, unanswered, canAsk, onAsk }: Props) {
  const { scroller, reveal, onLatestLayout } = useLatestInView();
  const [shownCount, setShownCount] = useState(MESSAGES_PER_STEP);
  const last = messages.at(-1);
  const shown = messages.slice(-shownCount);
  const latestStart = unanswered
    ? shown.length
    : Math.max(
        shown.findLastIndex(({ role }) => role === 'user'),
        0,
      );
  const latestKey = `${last?.id} ${unanswered?.text}`;
  const followUps =
    last?.role === 'assistant' && last.followUps.length > 0 ? last.followUps : suggestions.slice(0, 3);

  if (!last && !unanswered) {
    return (
      <ScrollView
        key="empty"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.thread}
        tabIndex={0}
      >
        <EmptyView
          icon="chatbubble-ellipses"
          title="O que você quer saber?"
          text="Cada valor é calculado com as suas transações, e você pode abrir para conferir."
        />
        <Prompts label="Perguntas sugeridas" prompts={suggestions} disabled={!canAsk} onAsk={onAsk} />
      </ScrollView>
    );
  }

  return (
    <ScrollView
      ref={scroller}
      // The keyboard shrinks the thread.
      onLayout={reveal}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.thread}
      tabIndex={0}
    >
      {messages.length > shownCount && (
        <Button
          label="Ver mensagens anteriores"
          variant="text"
          small
          onPress={() => setShownCount(shownCount + MESSAGES_PER_STEP)}
        />
      )}
      {shown.slice(0, latestStart).map(toBubble)}
      <Column key={latestKey} gap="ms" onLayout={(event) => onLatestLayout(latestKey, event)}>
        {shown.slice(latestStart).map(toBubble)}
        {unanswered ? (
          <Waiting {...unanswered} />
        ) : (
          <Prompts label="Próximas perguntas" prompts={followUps} disabled={!canAsk} onAsk={onAsk} />
        )}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  thread: { flexGrow: 1, justifyContent: 'flex-end', padding: space.md, gap: space.ms },
});

import { formatRelativeDay, saoPauloDay, type Day } from '@pfa/core/calendar';
import type { ChatMessage, ChatThread } from '@pfa/core/contracts/chat';
import { capitalise } from '@pfa/core/text';
import { Fragment, useRef, useState } from 'react';
import { ScrollView, StyleSheet, type LayoutChangeEvent } from 'react-native';
import { AppText, Button, Column, EmptyView } from '../../components/common';
import { space } from '../../constants/theme';
import { useCalendar } from '../../hooks/useCalendar';
import type { Unanswered } from '../../hooks/useConversation';
import { Answer } from './Answer';
import { Question, Waiting } from './Bubbles';
import { Prompts } from './Prompts';

const MESSAGES_PER_STEP = 20;

const dayOf = ({ createdAt }: ChatMessage) => saoPauloDay(new Date(createdAt));

/** An old answer's "hoje" and "este mês" make sense only under its date. */
function toBubbles(messages: ChatMessage[], today: Day) {
  const days = messages.map(dayOf);
  const isAllToday = days.every((day) => day === today);
  return messages.map((message, index) => (
    <Fragment key={message.id}>
      {!isAllToday && days[index] !== days[index - 1] && (
        <AppText variant="caption" weight="medium" color="muted" align="center">
          {capitalise(formatRelativeDay(dayOf(message), today))}
        </AppText>
      )}
      {message.role === 'user' ? <Question text={message.text} /> : <Answer reply={message} />}
    </Fragment>
  ));
}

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
  const bubbles = toBubbles(shown, useCalendar().today);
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
      {bubbles.slice(0, latestStart)}
      <Column key={latestKey} gap="ms" onLayout={(event) => onLatestLayout(latestKey, event)}>
        {bubbles.slice(latestStart)}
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

import type { PropsWithChildren } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText, IconCircle, Note, Row, type IconName } from '../../components/common';
import { radius, space, type Tone } from '../../constants/theme';
import { themedStyles, useTheme } from '../../contexts/ThemeContext';
import type { Unanswered } from '../../hooks/useConversation';
import { ApiError, messageOf } from '../../services/api';

export function Question({ text }: { text: string }) {
  return (
    <View style={useStyles().question}>
      <AppText color="onBand" selectable>
        {text}
      </AppText>
    </View>
  );
}

export function AnswerBubble({
  icon = 'sparkles',
  tone,
  children,
}: PropsWithChildren<{ icon?: IconName; tone?: Tone }>) {
  const styles = useStyles();
  return (
    <Row style={styles.answerRow}>
      <IconCircle icon={icon} tone={tone} size={32} />
      <View style={styles.answer}>{children}</View>
    </Row>
  );
}

function describeFailure(error: Error): string {
  const isSlow = error instanceof ApiError && error.code.endsWith('timeout');
  return isSlow ? 'A resposta demorou mais do que deveria.' : messageOf(error);
}

/** A question that was sent, with a spinner or the reason why no answer came. */
export function Waiting({ text, error, retry }: Unanswered) {
  const { colors } = useTheme();
  return (
    <>
      <Question text={text} />
      {error ? (
        <Note tone="negative" action={{ label: 'Tente novamente', onPress: retry }}>
          {describeFailure(error)}
        </Note>
      ) : (
        <AnswerBubble>
          <Row role="status">
            <ActivityIndicator aria-hidden color={colors.brand.ink} />
            <AppText color="muted">Fazendo as contas…</AppText>
          </Row>
        </AnswerBubble>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.xl,
    borderBottomRightRadius: radius.sm,
    backgroundColor: colors.band,
  },
  answerRow: { alignItems: 'flex-start' },
  answer: {
    flex: 1,
    gap: space.ms,
    padding: space.ms,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.xl,
    borderTopLeftRadius: radius.sm,
    backgroundColor: colors.card,
  },
}));

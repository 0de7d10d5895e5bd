import type { Reply } from '@pfa/core/contracts/chat';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button, Column, Row, StatusBadge } from '../../components/common';
import { useOpenTab } from '../../navigation/routes';
import { keepTogether } from '../../utils/wording';
import { AnswerBubble } from './Bubbles';
import { Figures } from './Figures';

const BULLET = '• ';
const AMOUNT = /(-?R\$ [\d.]+,\d\d)/;

const VERDICTS = {
  higher: { label: 'Acima do normal', tone: 'caution', icon: 'trending-up' },
  usual: { label: 'Dentro do normal', tone: 'positive', icon: 'checkmark-circle' },
} as const;

/** Amounts stand out, and never break after "R$". */
function Sentence({ text }: { text: string }) {
  return (
    <AppText selectable style={styles.sentence}>
      {text.split(AMOUNT).map((part, index) =>
        index % 2 === 0 ? (
          keepTogether(part)
        ) : (
          <AppText key={index} weight="bold">
            {keepTogether(part)}
          </AppText>
        ),
      )}
    </AppText>
  );
}

function Prose({ text }: { text: string }) {
  return (
    <Column>
      {text.split(/\n+/).map((line, index) =>
        line.startsWith(BULLET) ? (
          <Row key={index} style={styles.item}>
            <AppText aria-hidden color="muted">
              •
            </AppText>
            <Sentence text={line.slice(BULLET.length)} />
          </Row>
        ) : (
          <Sentence key={index} text={line} />
        ),
      )}
    </Column>
  );
}

export const Answer = memo(function Answer({ reply }: { reply: Reply }) {
  const openTab = useOpenTab();
  const { kind, text, verdict, figures, proposedBudget } = reply;

  return (
    <AnswerBubble {...(kind === 'read-only' && { icon: 'shield-checkmark', tone: 'positive' })}>
      {verdict && (
        <Row>
          <StatusBadge {...VERDICTS[verdict]} />
        </Row>
      )}
      <Prose text={text} />
      {proposedBudget && (
        <Button
          label="Abrir no Orçamento"
          icon="pie-chart"
          small
          onPress={() => openTab({ screen: 'Budget', params: { request: proposedBudget } })}
        />
      )}
      {figures.length > 0 && <Figures figures={figures} areListed={text.includes(BULLET)} />}
    </AnswerBubble>
  );
});

const styles = StyleSheet.create({ sentence: { flexShrink: 1 }, item: { alignItems: 'flex-start' } });

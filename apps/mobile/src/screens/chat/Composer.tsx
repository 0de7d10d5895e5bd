import { LIMITS, QUESTION_TOO_LONG_MESSAGE } from '@pfa/core/inputs';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Row } from '../../components/common';
import { TextField } from '../../components/forms';

interface Props {
  isEnabled: boolean;
  /** False while an answer is on its way, when the next question can be typed but not sent. */
  canSend: boolean;
  onSend: (text: string) => void;
}

export function Composer({ isEnabled, canSend, onSend }: Props) {
  const [draft, setDraft] = useState('');
  const question = draft.trim();
  const isTooLong = question.length > LIMITS.questionLength;
  const isReady = canSend && question !== '' && !isTooLong;

  function send() {
    if (!isReady) return;
    onSend(question);
    setDraft('');
  }

  return (
    <Row style={styles.bar}>
      <Column grow>
        <TextField
          label="Sua pergunta"
          hideLabel
          placeholder="Pergunte algo"
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={send}
          editable={isEnabled}
          enterKeyHint="send"
          // The web build doesn't know `submitBehavior`.
          blurOnSubmit={false}
          error={isTooLong ? QUESTION_TOO_LONG_MESSAGE : undefined}
        />
      </Column>
      <Column style={styles.send}>
        <IconButton icon="arrow-up" label="Enviar" variant="solid" disabled={!isReady} onPress={send} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { alignItems: 'flex-start' }, send: { paddingTop: 2 } });

import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, space, type Tone } from '../../constants/theme';
import { themedStyles } from '../../contexts/ThemeContext';
import { AppText, Button, Column, IconCircle, Note, Row, type IconName } from '../common';

interface Props {
  visible: boolean;
  icon: IconName;
  title: string;
  text: string;
  tone?: Tone;
  confirm: { label: string; onPress: () => unknown; busy?: boolean; disabled?: boolean };
  cancelLabel?: string;
  onCancel: () => void;
  /** Why the confirmed action failed. */
  error?: string;
  children?: ReactNode;
}

export function Dialog({
  visible,
  icon,
  title,
  text,
  tone = 'negative',
  confirm,
  cancelLabel = 'Cancelar',
  onCancel,
  error,
  children,
}: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const cancel = () => !confirm.busy && onCancel();
  // Unmounted when closed, so that it can never outlive its screen or cover a message.
  if (!visible) return null;

  return (
    <Modal
      isVisible
      // The library gives both props to its modal and to an inner view, where a label needs a role.
      role="group"
      aria-label={title}
      style={styles.modal}
      animationIn="fadeIn"
      animationInTiming={150}
      backdropOpacity={0.6}
      onBackButtonPress={cancel}
      onBackdropPress={cancel}
    >
      {/* The library's own `avoidKeyboard` does nothing on Android, whose edge-to-edge window keeps its size. */}
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.room}>
        <View
          accessibilityViewIsModal
          style={[styles.card, { marginTop: top + space.md, marginBottom: bottom + space.md }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Column center gap="ms">
              <IconCircle icon={icon} tone={tone} size={64} />
              <AppText variant="title" align="center" role="heading">
                {title}
              </AppText>
              <AppText color="muted" align="center">
                {text}
              </AppText>
            </Column>
            {children}
            {error && <Note tone="negative">{error}</Note>}
            <Row wrap>
              <Button
                label={cancelLabel}
                variant="tinted"
                tone="neutral"
                onPress={cancel}
                style={styles.button}
              />
              <Button {...confirm} tone={tone} style={styles.button} />
            </Row>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  modal: { margin: 0 },
  room: { flex: 1, justifyContent: 'center', paddingHorizontal: space.md },
  card: {
    width: '100%',
    maxWidth: 400,
    flexShrink: 1,
    alignSelf: 'center',
    borderRadius: radius.xl,
    backgroundColor: colors.card,
    boxShadow: shadow.raised,
  },
  content: { padding: space.lg, gap: space.md },
  button: { flexGrow: 1, minWidth: 110, borderRadius: radius.lg },
}));

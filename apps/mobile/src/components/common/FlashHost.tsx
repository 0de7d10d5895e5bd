import { View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, space, type Tone } from '../../constants/theme';
import { themedStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { IconCircle } from './Icon';
import { TONE_ICONS } from './Note';
import { Row } from './Stack';

const TONES: Partial<Record<string, Tone>> = { success: 'positive', warning: 'caution', danger: 'negative' };

function Flash({ message }: MessageComponentProps) {
  const styles = useStyles();
  const tone = TONES[message.type ?? 'info'] ?? 'brand';
  return (
    <View style={{ padding: space.md, paddingTop: useSafeAreaInsets().top + space.md }}>
      <Row gap="ms" role="alert" aria-live="polite" style={styles.flash}>
        <IconCircle icon={TONE_ICONS[tone] ?? 'information-circle'} tone={tone} size={32} />
        <AppText variant="label" weight="medium" style={styles.text}>
          {message.message}
        </AppText>
      </Row>
    </View>
  );
}

/** Where `notify` draws. */
export const FlashHost = () => <FlashMessage position="top" MessageComponent={Flash} />;

const useStyles = themedStyles((colors) => ({
  flash: {
    padding: space.ms,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadow.raised,
  },
  text: { flex: 1 },
}));

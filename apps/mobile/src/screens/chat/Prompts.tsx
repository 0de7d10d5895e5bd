import { View } from 'react-native';
import { AppText, Row, Touchable } from '../../components/common';
import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../contexts/ThemeContext';

interface Props {
  label: string;
  prompts: string[];
  disabled: boolean;
  onAsk: (text: string) => void;
}

/** Ready questions, on the user's side of the thread. */
export function Prompts({ label, prompts, disabled, onAsk }: Props) {
  const styles = useStyles();
  return (
    <Row wrap role="group" aria-label={label} style={styles.prompts}>
      {prompts.map((prompt) => (
        <Touchable key={prompt} disabled={disabled} onPress={() => onAsk(prompt)} style={styles.target}>
          <View style={styles.chip}>
            <AppText variant="label" weight="medium" color="brand">
              {prompt}
            </AppText>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  prompts: { justifyContent: 'flex-end', rowGap: 0 },
  target: { maxWidth: '100%', paddingVertical: space.xs },
  chip: {
    backgroundColor: colors.brand.tint,
    borderRadius: radius.xl,
    paddingHorizontal: space.ms,
    paddingVertical: space.sm,
  },
}));

import { View } from 'react-native';
import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** When given, the chip is one choice of a `radiogroup`. Otherwise it is a plain button. */
  selected?: boolean;
  disabled?: boolean;
}

export function Chip({ label, onPress, selected, disabled }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      disabled={disabled}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <AppText variant="label" weight="medium" color={selected ? 'onInk' : 'neutral'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { maxWidth: '100%' },
  chip: {
    backgroundColor: colors.neutral.tint,
    borderRadius: radius.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  selected: { backgroundColor: colors.brand.ink },
}));

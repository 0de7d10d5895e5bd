import { View, type ViewProps } from 'react-native';
import { radius, shadow, space } from '../../constants/theme';
import { themedStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  title?: string;
  /** Makes the whole card a button, so it must hold no other. */
  onPress?: () => void;
  raised?: boolean;
}

export function Card({ title, onPress, raised, style, children, ...rest }: Props) {
  const styles = useStyles();
  const Surface = onPress ? Touchable : View;
  return (
    <Surface style={[styles.card, raised && styles.raised, style]} {...(onPress && { onPress })} {...rest}>
      {title && (
        <AppText variant="section" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </Surface>
  );
}

/** A grey strip inside a card. */
export function Inset({ style, ...rest }: ViewProps) {
  return <View style={[useStyles().inset, style]} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.md,
    padding: space.md,
    gap: space.ms,
    boxShadow: shadow.card,
  },
  raised: { boxShadow: shadow.raised },
  inset: { backgroundColor: colors.inset, borderRadius: radius.md, padding: space.ms, gap: space.sm },
}));

import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, TOUCH_TARGET, type Tone } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText, useTextColor, type TextColor } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => unknown;
  variant?: 'solid' | 'outline' | 'tinted' | 'text';
  tone?: Tone;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For when the label alone doesn't say what it acts on. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  tone = 'brand',
  icon,
  small,
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const { ink, tint } = useTheme().colors[tone];
  const color = variant === 'solid' ? 'onInk' : tone;
  const spinnerColor = useTextColor(color);
  const surface = {
    solid: { backgroundColor: ink },
    outline: { borderWidth: 1, borderColor: ink },
    tinted: { backgroundColor: tint },
    text: { paddingHorizontal: space.xs },
  }[variant];

  return (
    <Touchable
      onPress={() => void onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, small && styles.small, surface, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={spinnerColor} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText
        variant={small ? 'label' : 'body'}
        weight="medium"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: 'plain' | 'solid' | 'band';
  busy?: boolean;
  disabled?: boolean;
}

const ICON_COLORS = { plain: 'neutral', solid: 'onInk', band: 'onBand' } satisfies Record<string, TextColor>;

export function IconButton({ icon, label, onPress, variant = 'plain', busy, disabled }: IconButtonProps) {
  const { colors } = useTheme();
  const color = ICON_COLORS[variant];
  const spinnerColor = useTextColor(color);
  const backgroundColor = { plain: undefined, solid: colors.brand.ink, band: colors.bandButton }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={() => void onPress()}
      disabled={disabled || busy}
      style={[styles.round, { backgroundColor }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={spinnerColor} />
      ) : (
        <Icon name={icon} size={22} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: space.ms, gap: 6 },
  label: { flexShrink: 1 },
  round: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: radius.full, alignItems: 'center' },
});

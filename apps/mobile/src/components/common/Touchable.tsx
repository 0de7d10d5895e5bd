import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../constants/theme';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: a button role, a thumb-sized target and a pressed look. Without `onPress` it only holds its place. */
export function Touchable({ style, disabled, ...rest }: Props) {
  if (!rest.onPress) return <View style={[styles.target, style]}>{rest.children}</View>;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = {
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
} as const;

import { useState, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { fonts, radius, space, TOUCH_TARGET } from '../../constants/theme';
import { themedStyles, useTheme } from '../../contexts/ThemeContext';
import { keepTogether } from '../../utils/wording';
import { AppText, Column, Icon, IconButton, type IconName } from '../common';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label is then for screen readers only. */
  hideLabel?: boolean;
  icon?: IconName;
  /** Fixed text before the value, such as "R$". */
  prefix?: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  icon,
  prefix,
  hint,
  error,
  secureTextEntry,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setFocused] = useState(false);
  const [isRevealed, setRevealed] = useState(false);
  const isLocked = input.editable === false;

  return (
    <Column gap="xs">
      {!hideLabel && (
        <AppText variant="label" weight="medium" color="neutral">
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          !!error && styles.invalid,
          isLocked && styles.locked,
        ]}
      >
        {icon && <Icon name={icon} color={error ? 'negative' : 'muted'} />}
        {prefix && (isFocused || !!input.value) && <AppText color="muted">{prefix}</AppText>}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-disabled={isLocked}
          // react-native-web would only make it read-only.
          {...(Platform.OS === 'web' && { disabled: isLocked })}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Ocultar' : 'Mostrar'}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </View>
      {!!(error || hint) && (
        <AppText variant="caption" color={error ? 'negative' : 'muted'} role={error ? 'alert' : undefined}>
          {error ? keepTogether(error) : hint}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.ms,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.brand.ink, boxShadow: `0 0 0 1px ${colors.brand.ink}` },
  invalid: { borderColor: colors.negative.ink, boxShadow: `0 0 0 1px ${colors.negative.ink}` },
  locked: { backgroundColor: colors.inset, borderColor: colors.border },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET + 2,
    paddingVertical: space.sm,
    paddingLeft: 0,
    paddingRight: space.ms,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

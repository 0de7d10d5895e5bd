import { useState } from 'react';
import { Platform } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { fonts, radius, space, TOUCH_TARGET } from '../../constants/theme';
import { themedStyles, useTheme } from '../../contexts/ThemeContext';
import { AppText, Column, Icon } from '../common';

interface Props<Value extends string> {
  label: string;
  hideLabel?: boolean;
  options: { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Looks like a chip, for a strip of filters. */
  compact?: boolean;
  disabled?: boolean;
}

const Chevron = () => <Icon name="chevron-down" size={16} />;

/**
 * The iOS wheel reports every stop, inside a modal over which no dialog can open. So its choice counts
 * only once that modal has gone.
 */
function useChoice<Value extends string>(value: Value, onChange: (value: Value) => void) {
  const [turnedTo, setTurnedTo] = useState<Value>();
  const shown = turnedTo ?? value;
  const report = (next = value) => next !== value && onChange(next);
  function onDismiss() {
    setTurnedTo(undefined);
    report(turnedTo);
  }
  return {
    value: shown,
    onValueChange: (next: Value) => next !== shown && (Platform.OS === 'ios' ? setTurnedTo : report)(next),
    modalProps: { onDismiss },
  };
}

export function SelectField<Value extends string>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  compact,
  disabled,
}: Props<Value>) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const choice = useChoice(value, onChange);
  const input = { ...styles.input, ...(compact && styles.compact) };
  const chosen = options.find((option) => option.value === value)?.label ?? '';

  return (
    <Column gap="xs">
      {!hideLabel && (
        <AppText variant="label" weight="medium" color="neutral">
          {label}
        </AppText>
      )}
      <PickerSelect
        // The library keys its items by label, and two cards can share a name.
        items={options.map((option) => ({ ...option, key: option.value }))}
        {...choice}
        disabled={disabled}
        placeholder={{}}
        doneText="Pronto"
        darkTheme={scheme === 'dark'}
        useNativeAndroidPickerStyle={false}
        Icon={Chevron}
        textInputProps={{ maxFontSizeMultiplier: compact ? 1.2 : 2 }}
        pickerProps={{ accessibilityLabel: label }}
        touchableWrapperProps={{ accessibilityRole: 'button', accessibilityLabel: `${label}: ${chosen}` }}
        style={{
          inputIOS: input,
          inputAndroid: input,
          inputWeb: { ...input, ...WITHOUT_BROWSER_ARROW },
          iconContainer: styles.chevron,
          // The arrows over the iOS wheel lead nowhere.
          chevronContainer: { opacity: 0 },
          // Without it the field swallows the tap, and the picker never opens on iOS.
          inputIOSContainer: { pointerEvents: 'none' },
        }}
      />
    </Column>
  );
}

const WITHOUT_BROWSER_ARROW: object = { appearance: 'none', textOverflow: 'ellipsis', width: '100%' };

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: 48,
    paddingLeft: space.ms,
    paddingRight: space.xl,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  compact: {
    minHeight: TOUCH_TARGET,
    paddingLeft: space.sm,
    paddingRight: space.lg + space.xs,
    borderWidth: 0,
    backgroundColor: colors.neutral.tint,
    fontFamily: fonts.medium,
    fontSize: 14,
  },
  chevron: { top: 0, bottom: 0, right: space.ms, justifyContent: 'center', pointerEvents: 'none' },
}));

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
        items={options}
        value={value}
        onValueChange={(next: Value) => next !== value && onChange(next)}
        disabled={disabled}
        placeholder={{}}
        doneText="Pronto"
        darkTheme={scheme === 'dark'}
        useNativeAndroidPickerStyle={false}
        Icon={Chevron}
        pickerProps={{ accessibilityLabel: label }}
        touchableWrapperProps={{ accessibilityRole: 'button', accessibilityLabel: `${label}: ${chosen}` }}
        style={{
          inputIOS: input,
          inputAndroid: input,
          inputWeb: { ...input, ...WITHOUT_BROWSER_ARROW },
          iconContainer: styles.chevron,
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

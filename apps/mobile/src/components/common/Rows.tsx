import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, type Tone } from '../../constants/theme';
import { themedStyles } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, IconCircle, type IconName } from './Icon';
import { Rule } from './Rule';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

/** Puts a rule between its children. */
export function RuledRows({ children }: PropsWithChildren) {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Rule />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

interface RowText {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
}

function RowBody({ title, subtitle, icon, tone }: RowText) {
  return (
    <>
      {icon && <IconCircle icon={icon} tone={tone} size={36} />}
      <Column grow gap="none">
        <AppText weight="medium">{title}</AppText>
        {subtitle && (
          <AppText variant="label" color="muted">
            {subtitle}
          </AppText>
        )}
      </Column>
    </>
  );
}

/** With `onPress` it is a button that ends in a chevron. */
export function MenuRow({
  onPress,
  trailing,
  disabled,
  ...text
}: RowText & { onPress?: () => void; trailing?: ReactNode; disabled?: boolean }) {
  const styles = useStyles();
  const Surface = onPress ? Touchable : View;
  return (
    <Surface style={styles.row} {...(onPress && { onPress, disabled })}>
      <RowBody {...text} />
      {trailing}
      {onPress && <Icon name="chevron-forward" size={18} />}
    </Surface>
  );
}

/** The whole row is the switch, so its target is large and its title is its label. */
export function SwitchRow({
  value,
  onChange,
  disabled,
  ...text
}: RowText & { value: boolean; onChange: (value: boolean) => void; disabled?: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={text.title}
      accessibilityHint={text.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
      disabled={disabled}
      style={styles.row}
    >
      <RowBody {...text} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

/** A label on the left and its value on the right. */
export function FactRow({ label, value, icon }: { label: string; value: ReactNode; icon?: IconName }) {
  const styles = useStyles();
  return (
    <Row spread gap="md" style={styles.fact}>
      <Row style={styles.factLabel}>
        {icon && <Icon name={icon} />}
        <AppText variant="label" color="muted" style={styles.shrink}>
          {label}
        </AppText>
      </Row>
      {typeof value === 'string' ? (
        <AppText variant="label" weight="medium" align="right" style={styles.shrink}>
          {value}
        </AppText>
      ) : (
        value
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.ms, paddingVertical: space.ms },
  fact: { paddingVertical: space.ms },
  factLabel: { maxWidth: '60%' },
  shrink: { flexShrink: 1 },
  track: { width: 46, padding: 3, borderRadius: radius.full, backgroundColor: colors.fieldBorder },
  trackOn: { backgroundColor: colors.brand.ink, alignItems: 'flex-end' },
  thumb: { width: 22, height: 22, borderRadius: radius.full, backgroundColor: colors.card },
}));

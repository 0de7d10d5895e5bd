import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, type Tone } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { keepTogether } from '../../utils/wording';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';

export const TONE_ICONS: Partial<Record<Tone, IconName>> = {
  positive: 'checkmark-circle',
  caution: 'warning',
  negative: 'alert-circle',
};

interface Props {
  children: ReactNode;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown; busy?: boolean };
}

export function Note({ children, tone = 'brand', icon, action }: Props) {
  const backgroundColor = useTheme().colors[tone].tint;
  return (
    <View role={tone === 'negative' ? 'alert' : undefined} style={[styles.note, { backgroundColor }]}>
      <Icon name={icon ?? TONE_ICONS[tone] ?? 'information-circle'} color={tone} />
      <Column grow gap="none">
        <AppText variant="label">
          {Children.map(children, (part) => (typeof part === 'string' ? keepTogether(part) : part))}
        </AppText>
        {action && <Button {...action} variant="text" tone={tone} small style={styles.action} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.sm, padding: space.ms, borderRadius: radius.md },
  action: { alignSelf: 'flex-start', paddingHorizontal: 0, marginBottom: -space.ms },
});

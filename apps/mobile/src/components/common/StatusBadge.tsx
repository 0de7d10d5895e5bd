import { radius, space, type Tone } from '../../constants/theme';
import { useTheme } from '../../contexts/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';

export function StatusBadge({
  label,
  tone = 'brand',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}) {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useTheme().colors[tone].tint }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <AppText variant="caption" weight="medium" color={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = {
  badge: {
    borderRadius: radius.lg,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    maxWidth: '100%',
  },
  label: { flexShrink: 1 },
} as const;

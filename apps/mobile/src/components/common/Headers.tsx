import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { space } from '../../constants/theme';
import { themedStyles } from '../../contexts/ThemeContext';
import { useBackButton } from '../../hooks/useBackButton';
import { AppText } from './AppText';
import { Button, IconButton } from './Button';
import { RefreshButton } from './Refresh';
import { Row } from './Stack';

interface Props {
  title: string;
  /** Icon buttons on the right. */
  actions?: ReactNode;
}

/** For a tab's own screen. */
export function ListHeader({ title, actions }: Props) {
  const styles = useStyles();
  return (
    <Row gap="xs" style={[styles.bar, styles.listBar]}>
      <AppText variant="title" role="heading" style={styles.title}>
        {title}
      </AppText>
      <RefreshButton />
      {actions}
    </Row>
  );
}

/** For a screen that was opened from another. */
export function DetailHeader({
  title,
  actions,
  onBack,
  closes,
}: Props & { onBack?: () => void; closes?: boolean }) {
  const styles = useStyles();
  const navigation = useNavigation();
  useBackButton(onBack);
  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton
        icon={closes ? 'close' : 'arrow-back'}
        label={closes ? 'Fechar' : 'Voltar'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <AppText variant="section" role="heading" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <RefreshButton />
      {actions}
    </Row>
  );
}

export function SectionHeading({
  title,
  action,
}: {
  title: string;
  action?: { label: string; onPress: () => void };
}) {
  const styles = useStyles();
  return (
    <Row style={styles.section}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <Button {...action} variant="text" small />}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    minHeight: 56,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  listBar: { paddingLeft: space.md },
  title: { flex: 1 },
  section: { minHeight: 44, marginBottom: -space.sm },
}));

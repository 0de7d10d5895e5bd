import type { Likely } from '@pfa/core/contracts/projection';
import { View } from 'react-native';
import { radius } from '../../constants/theme';
import { themedStyles } from '../../contexts/ThemeContext';
import { AppText, Column, Money, Row } from '../common';

/** The likely figure as a dot between the two ends of its range. */
export function RangeBar({ cents, lowCents, highCents }: Likely) {
  const styles = useStyles();
  return (
    <Column>
      <Row aria-hidden gap="none" style={styles.track}>
        <View style={{ flexGrow: Math.max(cents - lowCents, 1) }} />
        <View style={styles.dot} />
        <View style={{ flexGrow: Math.max(highCents - cents, 1) }} />
      </Row>
      <Row spread wrap>
        <Column gap="none">
          <AppText variant="caption" color="muted">
            Mês apertado
          </AppText>
          <Money cents={lowCents} variant="label" />
        </Column>
        <Column gap="none">
          <AppText variant="caption" color="muted" align="right">
            Mês folgado
          </AppText>
          <Money cents={highCents} variant="label" align="right" />
        </Column>
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, marginVertical: 4, borderRadius: radius.full, backgroundColor: colors.border },
  dot: { width: 16, height: 16, borderRadius: radius.full, backgroundColor: colors.brand.ink },
}));

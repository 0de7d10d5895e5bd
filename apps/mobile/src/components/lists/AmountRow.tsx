import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../constants/theme';
import { AppText, Column, Icon, Row, Touchable } from '../common';

interface Props {
  title: string;
  subtitle?: string;
  amount: ReactNode;
  leading?: ReactNode;
  onPress?: () => void;
  /** Keeps room for a chevron, shown if the row opens, so that neighbouring rows line up. */
  chevron?: boolean;
  /** Goes under the subtitle. */
  children?: ReactNode;
}

/** A name and its amount, over a line of detail that takes the whole width. */
export function AmountRow({ title, subtitle, amount, leading, onPress, chevron, children }: Props) {
  const Surface = onPress ? Touchable : View;
  // With less room than this for the name, the amount moves under it.
  const flexBasis = 80 * useWindowDimensions().fontScale;
  return (
    <Surface style={styles.row} {...(onPress && { onPress })}>
      {leading}
      <Column grow gap="none" style={styles.lines}>
        <Row wrap style={styles.top}>
          <AppText variant="label" weight="medium" numberOfLines={3} style={[styles.title, { flexBasis }]}>
            {title}
          </AppText>
          {amount}
        </Row>
        {!!subtitle && (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        )}
        {children}
      </Column>
      {chevron && <View style={styles.chevron}>{onPress && <Icon name="chevron-forward" size={16} />}</View>}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.ms, paddingVertical: space.ms },
  lines: { rowGap: 2 },
  top: { alignItems: 'flex-start', rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
  chevron: { width: 16, marginLeft: -space.sm, marginRight: -space.xs },
});

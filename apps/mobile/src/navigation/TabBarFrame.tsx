import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../contexts/ThemeContext';

export function TabBarFrame({
  strip,
  bottomInset,
  children,
}: PropsWithChildren<{ strip: ReactNode; bottomInset: number }>) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      {strip}
      <View role={children ? 'tablist' : undefined} style={styles.tabs}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: { flexDirection: 'row', minHeight: 60 },
}));

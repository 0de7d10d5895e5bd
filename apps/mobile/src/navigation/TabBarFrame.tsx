import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';

/** The tab bar's ground, which the first frame draws without its tabs. */
export function TabBarFrame({
  strip,
  bottomInset,
  children,
}: PropsWithChildren<{ strip: ReactNode; bottomInset: number }>) {
  const { card, border } = useTheme().colors;
  return (
    <View
      style={{ backgroundColor: card, borderTopWidth: 1, borderTopColor: border, paddingBottom: bottomInset }}
    >
      {strip}
      <View role={children ? 'tablist' : undefined} style={{ flexDirection: 'row', minHeight: 60 }}>
        {children}
      </View>
    </View>
  );
}

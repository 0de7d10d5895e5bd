import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../../constants/theme';

/** The part of a screen that scrolls. */
export function ScreenContent({ band, children }: PropsWithChildren<{ band?: ReactNode }>) {
  return (
    <>
      {band}
      <View style={[styles.content, band ? styles.overBand : null]}>{children}</View>
    </>
  );
}

const styles = {
  content: { flexGrow: 1, padding: space.md, paddingBottom: space.lg, gap: space.md },
  overBand: { marginTop: -space.lg, paddingTop: 0 },
} as const;

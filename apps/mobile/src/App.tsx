import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { COLUMN_WIDTH } from './constants/theme';
import { ThemeProvider, useTheme } from './contexts/ThemeContext';
import { useAppFonts } from './hooks/useAppFonts';
import { readSaved, type Saved } from './start/saved';
import { StagedStart } from './start/StagedStart';

/** Keeps the app a phone's width on a wide screen. */
function Frame({ children }: PropsWithChildren) {
  const { colors, scheme } = useTheme();
  return (
    <View style={[styles.surround, { backgroundColor: colors.inset }]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View
        role="main"
        style={[styles.column, { backgroundColor: colors.page, boxShadow: `0 0 0 1px ${colors.border}` }]}
      >
        {children}
      </View>
    </View>
  );
}

export function App({ alreadyRead }: { alreadyRead?: Saved }) {
  const [saved, setSaved] = useState(alreadyRead);
  const hasFonts = useAppFonts();
  useEffect(() => {
    if (!saved) void readSaved().then(setSaved);
  }, [saved]);

  if (!saved) return null;
  return (
    <ThemeProvider savedChoice={saved.theme}>
      <Frame>{hasFonts && <StagedStart savedHome={saved.home} />}</Frame>
    </ThemeProvider>
  );
}

const styles = {
  surround: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, overflow: 'hidden' },
} as const;

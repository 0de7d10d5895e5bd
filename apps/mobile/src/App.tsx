import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from './constants/theme';
import { themedStyles, ThemeProvider, useTheme } from './contexts/ThemeContext';
import { useAppFonts } from './hooks/useAppFonts';
import { useSaved } from './start/saved';
import { StagedStart } from './start/StagedStart';

/** Keeps the app a phone's width on a wide screen. */
function Frame({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.surround}>
      <StatusBar style={useTheme().scheme === 'dark' ? 'light' : 'dark'} />
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

export function App() {
  const saved = useSaved();
  const hasFonts = useAppFonts();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {saved && (
        <ThemeProvider savedChoice={saved.theme}>
          <Frame>{hasFonts && <StagedStart savedHome={saved.home} />}</Frame>
        </ThemeProvider>
      )}
    </SafeAreaProvider>
  );
}

const useStyles = themedStyles((colors) => ({
  surround: { flex: 1, alignItems: 'center', backgroundColor: colors.inset },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    backgroundColor: colors.page,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
}));

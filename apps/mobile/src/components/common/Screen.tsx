import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../constants/theme';
import { themedStyles } from '../../contexts/ThemeContext';
import { useRefresh } from '../../hooks/useRefresh';
import { PullToRefresh, RefreshContext } from './Refresh';
import { ScreenContent } from './ScreenContent';

interface Props {
  /** Stays put above the content. */
  header?: ReactNode;
  /** A BandHeader, which scrolls with the content so that the first card can ride over it. */
  band?: ReactNode;
  /** Stays put below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls by itself. It then gets no padding. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

const BandStatusBar = () => useIsFocused() && <StatusBar style="light" />;

export function Screen({ header, band, footer, scroll = true, onRefresh, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;

  return (
    <RefreshContext value={useRefresh(onRefresh)}>
      {band && <BandStatusBar />}
      <View style={[styles.page, { paddingBottom }]}>
        <View
          style={[{ height: insets.top }, header ? styles.underHeader : null, band ? styles.underBand : null]}
        />
        {header}
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.scrolled}
              refreshControl={onRefresh && <PullToRefresh />}
              tabIndex={0}
            >
              <ScreenContent band={band}>{children}</ScreenContent>
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </KeyboardAvoidingView>
      </View>
    </RefreshContext>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  underHeader: { backgroundColor: colors.card },
  underBand: { backgroundColor: colors.band },
  scrolled: { flexGrow: 1 },
  footer: {
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    gap: space.sm,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

import { type ContextType, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../constants/theme';
import { themedStyles } from '../../contexts/ThemeContext';
import { PullToRefresh, RefreshContext } from './Refresh';

export interface PageProps {
  /** Stays put above the content. */
  header?: ReactNode;
  /** A BandHeader, which scrolls with the content so that the first card can ride over it. */
  band?: ReactNode;
  /** Stays put below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a list that scrolls by itself. It then gets no padding. */
  scroll?: boolean;
  children: ReactNode;
}

interface Props extends PageProps {
  refresh: ContextType<typeof RefreshContext>;
  isAboveTabs: boolean;
}

/** A Screen's layout, which needs no navigator. */
export function Page({ header, band, footer, scroll = true, refresh, isAboveTabs, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = isAboveTabs ? 0 : insets.bottom;

  return (
    <RefreshContext value={refresh}>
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
              refreshControl={refresh ? <PullToRefresh /> : undefined}
              tabIndex={0}
            >
              {band}
              <View style={[styles.content, band ? styles.overBand : null]}>{children}</View>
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
  content: { flexGrow: 1, padding: space.md, paddingBottom: space.lg, gap: space.md },
  overBand: { marginTop: -space.lg, paddingTop: 0 },
  footer: {
    paddingHorizontal: space.md,
    paddingVertical: space.ms,
    gap: space.sm,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

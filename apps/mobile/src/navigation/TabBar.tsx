import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { themedStyles } from '../contexts/ThemeContext';
import type { TabRoutes } from './routes';

const TABS = {
  Home: { label: 'Início', icon: 'home' },
  Transactions: { label: 'Transações', icon: 'receipt' },
  Chat: { label: 'Chat', icon: 'chatbubbles' },
  Budget: { label: 'Orçamento', icon: 'pie-chart' },
  Settings: { label: 'Ajustes', icon: 'settings' },
} as const satisfies Record<keyof TabRoutes, unknown>;
const NAMES = Object.keys(TABS) as (keyof TabRoutes)[];

interface Props {
  current: keyof TabRoutes;
  strip: ReactNode;
  onPress: (name: keyof TabRoutes) => void;
}

/** Unlike the stock bar, it lets a long label widen its tab, so that none is cut at 320 points. */
export function TabBar({ current, strip, onPress }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {strip}
      <View role="tablist" style={styles.tabs}>
        {NAMES.map((name) => {
          const { label, icon } = TABS[name];
          const isCurrent = name === current;
          const color = isCurrent ? 'brand' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isCurrent}
              onPress={() => onPress(name)}
              style={styles.tab}
            >
              <Icon name={isCurrent ? icon : `${icon}-outline`} size={24} color={color} />
              <AppText variant="caption" weight="medium" color={color} maxFontSizeMultiplier={1.1}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  tabs: { flexDirection: 'row' },
  tab: { flexGrow: 1, minWidth: 56, minHeight: 60, alignItems: 'center', gap: 2 },
}));

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../components/common';
import type { TabRoutes } from './routes';
import { StatusStrip } from './StatusStrip';
import { TabBarFrame } from './TabBarFrame';

const TABS = {
  Home: { label: 'Início', icon: 'home' },
  Transactions: { label: 'Transações', icon: 'receipt' },
  Chat: { label: 'Chat', icon: 'chatbubbles' },
  Budget: { label: 'Orçamento', icon: 'pie-chart' },
  Settings: { label: 'Ajustes', icon: 'settings' },
} as const satisfies Record<keyof TabRoutes, unknown>;

function useIsKeyboardOpen(): boolean {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const moment = Platform.OS === 'ios' ? 'Will' : 'Did';
    const listeners = [
      Keyboard.addListener(`keyboard${moment}Show`, () => setOpen(true)),
      Keyboard.addListener(`keyboard${moment}Hide`, () => setOpen(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isOpen;
}

/** Unlike the stock bar, it lets a long label widen its tab, so that none is cut at 320 points. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  if (useIsKeyboardOpen()) return null;

  return (
    <TabBarFrame strip={<StatusStrip />} bottomInset={insets.bottom}>
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name as keyof TabRoutes];
        const isCurrent = index === state.index;
        const color = isCurrent ? 'brand' : 'muted';
        const open = () => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isCurrent) navigation.navigate(route.name);
        };
        return (
          <Touchable key={route.key} role="tab" aria-selected={isCurrent} onPress={open} style={styles.tab}>
            <Icon name={isCurrent ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText variant="caption" weight="medium" color={color} maxFontSizeMultiplier={1.1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </TabBarFrame>
  );
}

const styles = StyleSheet.create({ tab: { flexGrow: 1, minWidth: 56, alignItems: 'center', gap: 2 } });

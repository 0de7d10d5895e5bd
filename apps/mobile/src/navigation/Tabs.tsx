import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useIsKeyboardOpen } from '../hooks/useIsKeyboardOpen';
import { accountScreens } from './accountScreens';
import { guardScreen } from './Container';
import { moneyTabs } from './moneyRoutes';
import type { TabRoutes } from './routes';
import { StatusStrip } from './StatusStrip';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

/** A browser keeps the other tabs under the open one, where the keyboard would still reach their buttons. */
function TabPage(props: { children: ReactElement }) {
  const inert = !useIsFocused();
  return (
    <View style={{ flex: 1 }} {...(Platform.OS === 'web' && { inert })}>
      {guardScreen(props)}
    </View>
  );
}

function NavigatorTabBar({ state, navigation }: BottomTabBarProps) {
  const current = state.routeNames[state.index] as keyof TabRoutes;
  const open = (name: keyof TabRoutes) => {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (name !== current) navigation.navigate(name);
  };
  return useIsKeyboardOpen() ? null : <TabBar current={current} strip={<StatusStrip />} onPress={open} />;
}

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <NavigatorTabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
    >
      <Tab.Screen name="Home" component={moneyTabs.Home} />
      <Tab.Screen name="Transactions" component={moneyTabs.Transactions} />
      <Tab.Screen name="Chat" component={moneyTabs.Chat} />
      <Tab.Screen name="Budget" component={moneyTabs.Budget} />
      <Tab.Screen name="Settings" component={accountScreens.Settings} />
    </Tab.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { accountScreens } from './accountScreens';
import { guardScreen } from './Container';
import { moneyTabs } from './moneyRoutes';
import type { TabRoutes } from './routes';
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

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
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

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { accountScreens } from './accountScreens';
import { guardScreen } from './Container';
import { moneyTabs } from './moneyRoutes';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={guardScreen}
    >
      <Tab.Screen name="Home" component={moneyTabs.Home} />
      <Tab.Screen name="Transactions" component={moneyTabs.Transactions} />
      <Tab.Screen name="Chat" component={moneyTabs.Chat} />
      <Tab.Screen name="Budget" component={moneyTabs.Budget} />
      <Tab.Screen name="Settings" component={accountScreens.Settings} />
    </Tab.Navigator>
  );
}

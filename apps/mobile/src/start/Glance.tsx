import { StatusBar } from 'expo-status-bar';
import { Platform, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { ScreenContent } from '../components/common';
import { useTheme } from '../contexts/ThemeContext';
import { DemoStrip } from '../navigation/Strips';
import { TabBarFrame } from '../navigation/TabBarFrame';
import { Greeting } from '../screens/home/Greeting';
import { NoticeList } from '../screens/home/NoticeList';
import { TodayCard } from '../screens/home/TodayCard';
import type { SavedHome } from './saved';

const ignore = () => {};

// Leaves the room that a desktop's scroll bar will take on Home.
const SCROLLER = {
  flex: 1,
  overflow: 'hidden',
  ...(Platform.OS === 'web' && { overflowY: 'scroll' }),
} as const;

/** The top of Home as it will open, drawn from the saved reply. Nothing in it can be tapped. */
export function Glance({ user, home, today, isDemo }: SavedHome) {
  const { top = 0, bottom = 0 } = initialWindowMetrics?.insets ?? {};
  return (
    <View style={{ position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' }}>
      <StatusBar style="light" />
      <View style={[SCROLLER, { borderTopWidth: top, borderTopColor: useTheme().colors.band }]}>
        <ScreenContent band={<Greeting user={user} today={today} />}>
          <TodayCard home={home} today={today} isOnline />
          <NoticeList home={home} isCutOff={false} onResolve={ignore} />
        </ScreenContent>
      </View>
      <TabBarFrame strip={isDemo && <DemoStrip />} bottomInset={bottom} />
    </View>
  );
}

import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { Page } from '../components/common/Page';
import { DemoStrip } from '../navigation/Strips';
import { TabBar } from '../navigation/TabBar';
import { Greeting } from '../screens/home/Greeting';
import { NoticeList } from '../screens/home/NoticeList';
import { TodayCard } from '../screens/home/TodayCard';
import type { SavedHome } from './saved';

const ignore = () => {};
const IDLE = { refreshing: false, onRefresh: ignore };

/** The top of Home as it will open, drawn from the saved reply. Nothing in it can be tapped. */
export function Glance({ user, home, today, isDemo }: SavedHome) {
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <StatusBar style="light" />
      <Page band={<Greeting user={user} today={today} />} refresh={IDLE} isAboveTabs>
        <TodayCard home={home} today={today} isOnline navigate={ignore} />
        <NoticeList home={home} isCutOff={false} onResolve={ignore} />
      </Page>
      <TabBar current="Home" strip={isDemo && <DemoStrip />} onPress={ignore} />
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });

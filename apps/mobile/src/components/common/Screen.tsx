import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use } from 'react';
import { useRefresh } from '../../hooks/useRefresh';
import { Page, type PageProps } from './Page';

const BandStatusBar = () => useIsFocused() && <StatusBar style="light" />;

export function Screen({ onRefresh, ...page }: PageProps & { onRefresh?: () => Promise<unknown> }) {
  const refresh = useRefresh(onRefresh);
  const isAboveTabs = use(BottomTabBarHeightContext) !== undefined;
  return (
    <>
      {page.band && <BandStatusBar />}
      <Page {...page} refresh={refresh} isAboveTabs={isAboveTabs} />
    </>
  );
}

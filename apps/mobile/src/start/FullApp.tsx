import { memo } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { FlashHost } from '../components/common';
import { SessionProvider } from '../contexts/SessionContext';
import { RootNavigator } from '../navigation/RootNavigator';
import { watchConnectivity } from '../services/connectivity';

watchConnectivity();

export const FullApp = memo(function FullApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SessionProvider>
        <RootNavigator />
      </SessionProvider>
      <FlashHost />
    </SafeAreaProvider>
  );
});

import { FlashHost } from '../components/common';
import { SessionProvider } from '../contexts/SessionContext';
import { RootNavigator } from '../navigation/RootNavigator';
import { watchConnectivity } from '../services/connectivity';

watchConnectivity();

export function FullApp() {
  return (
    <>
      <SessionProvider>
        <RootNavigator />
      </SessionProvider>
      <FlashHost />
    </>
  );
}

import { Platform } from 'react-native';
import { RETURN_PATH } from '../constants/identity';
import { useOptionalSession } from '../contexts/SessionContext';
import { UserCacheProvider } from '../contexts/UserCacheProvider';
import { useReturnLinks } from '../hooks/useBankReturn';
import { useConsents } from '../hooks/useConsents';
import { ReturnPage } from '../screens/connect/ReturnPage';
import { MoneyProviders } from './moneyRoutes';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';

const isReturnPage = Platform.OS === 'web' && window.location.pathname === RETURN_PATH;

/** Follows the consents whichever screen is open, so that a revocation or a finished sync reaches the cache. */
function ConsentWatcher() {
  useConsents();
  useReturnLinks();
  return null;
}

export function RootNavigator() {
  const session = useOptionalSession();

  // Outside the cache and the edit queue, which the window that opened this one is using.
  if (isReturnPage) return <ReturnPage storage={session?.storage} />;
  if (!session) return <SignedOutStack />;

  return (
    <UserCacheProvider key={session.token}>
      <ConsentWatcher />
      <MoneyProviders>
        <SignedInStack />
      </MoneyProviders>
    </UserCacheProvider>
  );
}

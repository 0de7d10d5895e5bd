import { useOptionalSession } from '../contexts/SessionContext';
import { UserCacheProvider } from '../contexts/UserCacheProvider';
import { MoneyProviders } from './moneyRoutes';
import { usePreloadedCode } from './onDemand';
import { SignedInStack } from './SignedInStack';

export function RootNavigator() {
  const session = useOptionalSession();
  usePreloadedCode();
  if (!session) return null;

  return (
    <UserCacheProvider key={session.token}>
      <MoneyProviders>
        <SignedInStack />
      </MoneyProviders>
    </UserCacheProvider>
  );
}

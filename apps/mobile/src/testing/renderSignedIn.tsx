import type { Session } from '@pfa/core/contracts/auth';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { useEffect, type ComponentType } from 'react';
import { Text } from 'react-native';
import { SessionProvider, useOptionalSession } from '../contexts/SessionContext';
import { UserCacheProvider } from '../contexts/UserCacheProvider';
import { saveSession } from '../services/savedSession';

const Stack = createNativeStackNavigator();
const Tabs = () => <Text>tabs</Text>;

export const sessionOf = (id: string): Session => ({
  token: `token-of-${id}`,
  user: {
    id,
    email: `${id}@example.test`,
    displayName: id,
    emailConfirmed: true,
    createdAt: '2026-06-01T12:00:00Z',
  },
});

function Gate({ screen }: { screen: ComponentType }) {
  const storage = useOptionalSession()?.storage;
  // Unmounting stands for the app being killed, so a delayed write must not reach the next start.
  useEffect(() => storage?.close, [storage]);
  if (!storage) return <Text>signed out</Text>;
  return (
    <UserCacheProvider>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tested" component={screen} />
          <Stack.Screen name="Tabs" component={Tabs} />
        </Stack.Navigator>
      </NavigationContainer>
    </UserCacheProvider>
  );
}

/** Starts the app on one screen, as a user who signed in earlier. */
export async function renderSignedIn(screen: ComponentType, userId = 'ana') {
  await saveSession(sessionOf(userId));
  const view = render(
    <SessionProvider>
      <Gate screen={screen} />
    </SessionProvider>,
  );
  // Lets the saved session and cache load.
  await act(async () => {});
  return view;
}

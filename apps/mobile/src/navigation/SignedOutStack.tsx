import type { LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { InviteScreen } from '../screens/auth/InviteScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { Container, guardScreen } from './Container';
import type { SignedOutRoutes } from './routes';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

const PATHS: LinkingOptions<SignedOutRoutes>['config'] = {
  initialRouteName: 'Welcome',
  screens: { Welcome: '', Invite: 'convite', SignIn: 'entrar' },
};

export function SignedOutStack() {
  return (
    <Container<SignedOutRoutes> paths={PATHS}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Invite" component={InviteScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
      </Stack.Navigator>
    </Container>
  );
}

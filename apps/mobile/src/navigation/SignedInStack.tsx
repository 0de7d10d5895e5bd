import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { LinkingOptions } from '@react-navigation/native';
import { useSession } from '../contexts/SessionContext';
import { accountScreens } from './accountScreens';
import { Container, guardScreen } from './Container';
import { moneyPaths, moneyScreens } from './moneyRoutes';
import { usePreloadedCode } from './onDemand';
import type { SignedInRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<SignedInRoutes>();

const PATHS: LinkingOptions<SignedInRoutes>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Home: '',
        Transactions: 'transacoes',
        Chat: 'chat',
        Budget: 'orcamento',
        Settings: 'ajustes',
      },
    },
    ...moneyPaths,
    Connect: 'conectar',
    Connections: 'conexoes',
    ReadOnly: 'somente-leitura',
    Profile: 'perfil',
    Security: 'seguranca',
    Invites: 'convites',
    Privacy: 'privacidade',
  },
};

const ON_CONNECT = { routes: [{ name: 'Tabs' }, { name: 'Connect' }] };

export function SignedInStack() {
  usePreloadedCode();
  return (
    <Container<SignedInRoutes> paths={PATHS} initialState={useSession().isNewcomer ? ON_CONNECT : undefined}>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardScreen}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Balances" component={moneyScreens.Balances} />
        <Stack.Screen name="Projection" component={moneyScreens.Projection} />
        <Stack.Screen name="Cards" component={moneyScreens.Cards} />
        <Stack.Screen name="TransactionDetail" component={moneyScreens.TransactionDetail} />
        <Stack.Screen name="Rules" component={moneyScreens.Rules} />
        <Stack.Screen name="FigureRows" component={moneyScreens.FigureRows} />
        <Stack.Screen
          name="Connect"
          component={accountScreens.Connect}
          options={{ presentation: 'fullScreenModal' }}
        />
        <Stack.Screen name="Connections" component={accountScreens.Connections} />
        <Stack.Screen name="ReadOnly" component={accountScreens.ReadOnly} />
        <Stack.Screen name="Profile" component={accountScreens.Profile} />
        <Stack.Screen name="Security" component={accountScreens.Security} />
        <Stack.Screen name="Invites" component={accountScreens.Invites} />
        <Stack.Screen name="Privacy" component={accountScreens.Privacy} />
      </Stack.Navigator>
    </Container>
  );
}

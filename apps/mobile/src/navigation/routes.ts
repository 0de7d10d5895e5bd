import {
  useNavigation,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { MoneyRoutes, MoneyTabs } from './moneyRoutes';

export type SignedOutRoutes = {
  Welcome: undefined;
  Invite: undefined;
  SignUp: { code: string };
  SignIn: undefined;
  PasswordReset: { email: string };
};

export type TabRoutes = MoneyTabs & { Settings: undefined };

export type SignedInRoutes = MoneyRoutes & {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With a consent, it renews or retries that one instead of offering the list of banks. */
  Connect: { consentId?: string } | undefined;
  Connections: undefined;
  ReadOnly: undefined;
  Profile: undefined;
  Security: undefined;
  Invites: undefined;
  Privacy: undefined;
};

export type SignedOutProps<Name extends keyof SignedOutRoutes> = NativeStackScreenProps<
  SignedOutRoutes,
  Name
>;
export type ScreenProps<Name extends keyof SignedInRoutes> = NativeStackScreenProps<SignedInRoutes, Name>;
export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  ScreenProps<'Tabs'>
>;

export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<SignedInRoutes>>();
export type Navigate = ReturnType<typeof useAppNavigation>['navigate'];

/** Closes whatever lies over the tabs and shows one of them. */
export function useOpenTab() {
  const navigation = useAppNavigation();
  return (tab: NavigatorScreenParams<TabRoutes>) => navigation.navigate('Tabs', tab, { pop: true });
}

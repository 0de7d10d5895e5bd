import {
  DarkTheme,
  DefaultTheme,
  getPathFromState,
  NavigationContainer,
  type InitialState,
  type LinkingOptions,
} from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { CrashBoundary, ErrorView } from '../components/common';
import { APP_NAME } from '../constants/identity';
import { useTheme } from '../contexts/ThemeContext';
import { TakeOver } from '../start/TakeOver';

interface Props<Routes extends object> {
  /** Addresses on the web, which make reloading and the browser's back button work. */
  paths: LinkingOptions<Routes>['config'];
  initialState?: InitialState;
}

export function Container<Routes extends object>({
  paths,
  initialState,
  children,
}: PropsWithChildren<Props<Routes>>) {
  const { colors, scheme } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const { page: background, card, text, border, brand } = colors;

  const linking = useMemo<LinkingOptions<Routes>>(
    () => ({
      enabled: Platform.OS === 'web',
      prefixes: [],
      config: paths,
      // Parameters can hold amounts and bank text, which must stay out of the history and of server logs.
      getPathFromState: (state, config) => getPathFromState(state, config).replace(/\?.*/, ''),
    }),
    [paths],
  );

  return (
    <NavigationContainer
      theme={{ ...base, colors: { ...base.colors, background, card, text, border, primary: brand.ink } }}
      linking={linking}
      initialState={initialState}
      documentTitle={{ formatter: () => APP_NAME }}
    >
      {children}
      <TakeOver />
    </NavigationContainer>
  );
}

export const guardScreen = ({ children }: { children: ReactElement }) => (
  <CrashBoundary fallback={(retry) => <ErrorView error={null} onRetry={retry} />}>{children}</CrashBoundary>
);

import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';
import { api, API_URL, ApiError } from './api';

/** Call once, before anything listens to NetInfo: left alone, it would probe a third party's address. */
export function watchConnectivity(): void {
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 204),
    reachabilityShortTimeout: 3_000,
    useNativeReachability: false,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => {
      if (state.isConnected === false) setOnline(false);
      // Null means that a probe is under way, and the last answer stands until it ends.
      else if (state.isInternetReachable !== null) setOnline(state.isInternetReachable);
    }),
  );

  // While all is well the probe runs only once a minute.
  api.interceptors.response.use(null, (error: unknown) => {
    if (error instanceof ApiError && error.code === 'offline') recheckConnectivity();
    throw error;
  });

  if (Platform.OS === 'web') {
    // In Chromium, NetInfo follows `navigator.connection`, which can miss these two.
    for (const event of ['online', 'offline']) window.addEventListener(event, recheckConnectivity);
  } else {
    AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  }
}

export const recheckConnectivity = (): void => void NetInfo.refresh();

import { createContext, use, useState, type PropsWithChildren } from 'react';
import { Platform, RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { messageOf } from '../../services/api';
import { recheckConnectivity } from '../../services/connectivity';
import { useIsOnline } from '../../hooks/useIsOnline';
import { notify } from '../../utils/notify';
import { IconButton } from './Button';

const RefreshContext = createContext<{ refreshing: boolean; onRefresh: () => void } | null>(null);

export function RefreshProvider({
  onRefresh,
  children,
}: PropsWithChildren<{ onRefresh?: () => Promise<unknown> }>) {
  const [refreshing, setRefreshing] = useState(false);
  const isOnline = useIsOnline();

  function refresh() {
    if (!isOnline) {
      recheckConnectivity();
      notify('Sem conexão. Mostrando os últimos dados salvos.', 'caution');
      return;
    }
    setRefreshing(true);
    onRefresh?.()
      .catch((error: unknown) => notify(messageOf(error), 'negative'))
      .finally(() => setRefreshing(false));
  }

  return (
    <RefreshContext value={onRefresh ? { refreshing, onRefresh: refresh } : null}>{children}</RefreshContext>
  );
}

/** The `refreshControl` of a list inside a Screen that has `onRefresh`. */
export function PullToRefresh(props: Partial<RefreshControlProps>) {
  const { ink } = useTheme().colors.brand;
  return (
    <RefreshControl refreshing={false} {...use(RefreshContext)} tintColor={ink} colors={[ink]} {...props} />
  );
}

/** Stands in for the pull, which browsers lack. */
export function RefreshButton({ variant }: { variant?: 'band' }) {
  const refresh = use(RefreshContext);
  if (Platform.OS !== 'web' || !refresh) return null;
  return (
    <IconButton
      icon="refresh"
      label="Atualizar"
      variant={variant}
      busy={refresh.refreshing}
      onPress={refresh.onRefresh}
    />
  );
}

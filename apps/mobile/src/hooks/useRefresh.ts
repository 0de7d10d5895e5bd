import { useState } from 'react';
import { messageOf } from '../services/api';
import { recheckConnectivity } from '../services/connectivity';
import { notify } from '../utils/notify';
import { useIsOnline } from './useIsOnline';

/** The state of a screen's pull to refresh, or null if it has none. */
export function useRefresh(reload?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  const isOnline = useIsOnline();
  if (!reload) return null;

  const onRefresh = () => {
    if (!isOnline) {
      recheckConnectivity();
      notify('Sem conexão. Mostrando os últimos dados salvos.', 'caution');
      return;
    }
    setRefreshing(true);
    reload()
      .catch((error: unknown) => notify(messageOf(error), 'negative'))
      .finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}

import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { RETURN_PATH } from '../constants/identity';
import { useSession } from '../contexts/SessionContext';
import { API_URL, ApiError, messageOf } from '../services/api';
import { deliverReturn, isReturnUrl, onReturnElsewhere } from '../services/bankReturn';
import { notify } from '../utils/notify';
import { refreshConsents } from './useConsents';

export function useDeliverReturn() {
  const { storage } = useSession();
  const client = useQueryClient();
  return useMutation({
    mutationFn: (url: string) => deliverReturn(storage, url),
    retry: (failures, error) => failures < 2 && error instanceof ApiError && error.isTransient,
    onSettled: () => refreshConsents(client),
  });
}

const SERVER_RETURN_URL = API_URL.replace(/\/api\/?$/, RETURN_PATH);

/** Takes the answer that a bank's own app sends as a link, also when that link starts this app. */
export function useReturnLinks(): void {
  const { mutate: deliver } = useDeliverReturn();
  const client = useQueryClient();
  // On the web the bank's window delivers it, perhaps after this page was reloaded and stopped waiting.
  useEffect(() => onReturnElsewhere(() => void refreshConsents(client)), [client]);
  useEffect(() => {
    const take = (url: string | null) => {
      if (!url || !isReturnUrl(url, SERVER_RETURN_URL)) return;
      deliver(url, { onError: (error) => notify(messageOf(error), 'negative') });
    };
    void Linking.getInitialURL().then(take);
    const listener = Linking.addEventListener('url', ({ url }) => take(url));
    return () => listener.remove();
  }, [deliver]);
}

import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type PropsWithChildren } from 'react';
import { createQueryClient, persistOptionsFor } from '../services/queryCache';
import { useSession } from './SessionContext';

const AfterRestore = ({ children }: PropsWithChildren) => (useIsRestoring() ? null : children);

/** The signed-in user's own query cache. Screens mount once it is restored, so their first frame has figures. */
export function UserCacheProvider({ children }: PropsWithChildren) {
  const { storage } = useSession();
  const [client] = useState(createQueryClient);
  const [persistOptions] = useState(() => persistOptionsFor(storage));

  return (
    <PersistQueryClientProvider client={client} persistOptions={persistOptions}>
      <AfterRestore>{children}</AfterRestore>
    </PersistQueryClientProvider>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import { discardSharedFiles } from '../services/share';
import { notify } from '../utils/notify';

/** Tells the server, then removes the user and all that was saved for them from this device. */
export function useLeave(tellServer: () => Promise<unknown>, farewell?: string) {
  const { endSession } = useSession();
  return useMutation({
    mutationFn: async () => {
      await tellServer();
      await endSession();
      discardSharedFiles();
      if (farewell) notify(farewell);
    },
  });
}

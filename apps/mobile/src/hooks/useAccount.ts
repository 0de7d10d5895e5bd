import { useQuery } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import { fetchAccount } from '../services/account';
import { fetchInvites } from '../services/invites';
import { fetchPasskeys } from '../services/passkeys';

/** Brings the session's copy of the user up to date with edits made on other devices. */
export function useFreshUser() {
  const { user, updateUser } = useSession();
  useQuery({
    queryKey: ['account'],
    queryFn: () =>
      fetchAccount()
        .then(updateUser)
        .then(() => null),
    meta: { persist: false },
  });
  return user;
}

export const useInvites = () => useQuery({ queryKey: ['invites'], queryFn: fetchInvites, staleTime: 0 });
export const usePasskeys = () => useQuery({ queryKey: ['passkeys'], queryFn: fetchPasskeys, staleTime: 0 });

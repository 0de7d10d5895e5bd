import type { Session, User } from '@pfa/core/contracts/auth';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { setBearer } from '../services/api';
import { eraseSession, loadSession, onSessionChangeElsewhere, saveSession } from '../services/savedSession';
import { CACHE_KEY } from '../services/storedCache';
import { openUserStorage, type UserStorage } from '../services/userStorage';
import { notify } from '../utils/notify';

interface SignedIn extends Session {
  /** Wiped on sign-out and deletion. An expired session loses only its cache. */
  storage: UserStorage;
  /** Just signed up, so the app opens on Connect. */
  isNewcomer: boolean;
}

type SetSignedIn = (signedIn: SignedIn | null) => void;

function activate(signedIn: SignedIn, setSignedIn: SetSignedIn) {
  setBearer(signedIn.token, () => {
    notify('Sua sessão terminou. Entre novamente.', 'caution');
    void deactivate(signedIn, setSignedIn).then(() => signedIn.storage.removeItem(CACHE_KEY));
  });
  setSignedIn(signedIn);
}

function deactivate({ storage }: SignedIn, setSignedIn: SetSignedIn) {
  setBearer(null);
  storage.close();
  setSignedIn(null);
  return eraseSession();
}

const withStorage = (session: Session, isNewcomer = false): SignedIn => ({
  ...session,
  storage: openUserStorage(session.user.id),
  isNewcomer,
});

const adopt = (saved: Session | null, setSignedIn: SetSignedIn) =>
  saved ? activate(withStorage(saved), setSignedIn) : setSignedIn(null);

const SessionContext = createContext<{ signedIn: SignedIn | null; setSignedIn: SetSignedIn }>({
  signedIn: null,
  setSignedIn: () => {},
});

/** Trusts the saved session without asking the server, so that a start waits for no request. */
export function SessionProvider({ children }: PropsWithChildren) {
  const [signedIn, setSignedIn] = useState<SignedIn | null>();

  useEffect(() => void loadSession().then((saved) => adopt(saved, setSignedIn)), []);

  // Signing out in one browser tab must take the figures off the others too.
  useEffect(
    () =>
      onSessionChangeElsewhere(async () => {
        const saved = await loadSession();
        if (saved?.token === signedIn?.token) return;
        signedIn?.storage.close();
        setBearer(null);
        adopt(saved, setSignedIn);
      }),
    [signedIn],
  );

  if (signedIn === undefined) return null;
  return <SessionContext value={{ signedIn, setSignedIn }}>{children}</SessionContext>;
}

export const useOptionalSession = () => use(SessionContext).signedIn;

export function useBeginSession() {
  const { setSignedIn } = use(SessionContext);
  return async (session: Session, { isNewcomer = false } = {}) => {
    await saveSession(session);
    activate(withStorage(session, isNewcomer), setSignedIn);
  };
}

/** For screens behind sign-in. */
export function useSession() {
  const { signedIn, setSignedIn } = use(SessionContext);
  if (!signedIn) throw new Error('useSession needs a signed-in user');
  const { token, user, storage, isNewcomer } = signedIn;

  return {
    user,
    storage,
    isNewcomer,
    updateUser: async (changed: User) => {
      // A reply that arrives after sign-out must not sign the user back in.
      if (!storage.isOpen()) return;
      setSignedIn({ ...signedIn, user: changed });
      await saveSession({ token, user: changed });
    },
    /** Forgets the user on this device. */
    endSession: async () => {
      await Promise.all([deactivate(signedIn, setSignedIn), storage.wipe()]);
    },
  };
}

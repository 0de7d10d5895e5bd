import type { Session } from '@pfa/core/contracts/auth';
import { onChangeInOtherWindow } from './otherWindows';
import { secrets } from './secrets';

const KEY = 'session';

/** Null also when the store can't be read, as after a phone is restored from a backup. */
export async function loadSession(): Promise<Session | null> {
  try {
    return JSON.parse((await secrets.getItem(KEY)) ?? 'null') as Session | null;
  } catch {
    return null;
  }
}

export const saveSession = (session: Session) => secrets.setItem(KEY, JSON.stringify(session));
export const eraseSession = () => secrets.removeItem(KEY);
export const onSessionChangeElsewhere = (listener: () => void) => onChangeInOtherWindow(KEY, listener);

import { APP_RETURN_URL } from '../constants/identity';
import { ApiError } from './api';
import { postCallback } from './consents';
import { onChangeInOtherWindow } from './otherWindows';
import type { UserStorage } from './userStorage';

// The bank's answer can reach another browser window, or an app that the system restarted meanwhile.
// So the consent that awaits it is kept in storage.
const AWAITED_KEY = 'awaited-consent';

export const awaitReturn = (storage: UserStorage, consentId: string) =>
  storage.setItem(AWAITED_KEY, consentId);

export const onReturnElsewhere = (listener: () => void) => onChangeInOtherWindow(AWAITED_KEY, listener);

export const isReturnUrl = (url: string, returnUrl: string): boolean =>
  [returnUrl, APP_RETURN_URL].includes(url.replace(/\/?([?#].*)?$/, ''));

/** Posts the bank's answer to the server. False when no consent here awaits this answer. */
export async function deliverReturn(storage: UserStorage, url: string): Promise<boolean> {
  const consentId = await storage.getItem(AWAITED_KEY);
  const fragment = url.split('#')[1];
  if (!consentId || !fragment) return false;
  try {
    await postCallback(consentId, fragment);
  } catch (error) {
    // Android hands one answer both to the browser tab's caller and to the link listener.
    if (error instanceof ApiError && error.code === 'state_invalid') return false;
    throw error;
  }
  await storage.removeItem(AWAITED_KEY);
  return true;
}

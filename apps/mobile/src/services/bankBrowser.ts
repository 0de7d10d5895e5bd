import { openAuthSessionAsync } from 'expo-web-browser';
import { APP_RETURN_URL } from '../constants/identity';

export interface BankBrowser {
  /** Gives the address with which the bank answered, if the browser hands it back. */
  open(url: string): Promise<string | undefined>;
  /** For when there turns out to be nothing to open. */
  release(): void;
}

export function reserveBankBrowser(): BankBrowser {
  return {
    async open(url) {
      const result = await openAuthSessionAsync(url, APP_RETURN_URL, { preferEphemeralSession: true });
      return result.type === 'success' ? result.url : undefined;
    },
    release() {},
  };
}

import { openBrowserAsync } from 'expo-web-browser';
import type { BankBrowser } from './bankBrowser';

/**
 * Call it in the tap itself: a window opened after waiting for the server is taken for an unwanted popup.
 * The window later loads our return page, which delivers the bank's answer by itself.
 */
export function reserveBankBrowser(): BankBrowser {
  const windowName = `bank-${Date.now()}`;
  const popup = window.open('', windowName, 'popup,width=480,height=760');
  popup?.document.body.append('Abrindo a página do seu banco…');

  return {
    async open(url) {
      await openBrowserAsync(url, { windowName });
      return undefined;
    },
    release: () => popup?.close(),
  };
}

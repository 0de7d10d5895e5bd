import type { Consent, ConsentHandOff, ConsentRequest } from '@pfa/core/contracts/consents';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useSession } from '../contexts/SessionContext';
import { reserveBankBrowser, type BankBrowser } from '../services/bankBrowser';
import { awaitReturn } from '../services/bankReturn';
import { abandonConsent, createConsent, renewConsent } from '../services/consents';
import { isOnFirstSync } from '../utils/consentStatus';
import { useDeliverReturn } from './useBankReturn';
import { refreshConsents, useConsents } from './useConsents';

export type LinkStep = 'choosing' | 'redirecting' | 'awaiting' | 'syncing' | 'done' | 'failed';

function stepOf(consent: Consent | undefined): LinkStep {
  if (!consent) return 'choosing';
  if (consent.status === 'pending') return 'awaiting';
  if (consent.status !== 'active') return 'failed';
  return isOnFirstSync(consent) ? 'syncing' : 'done';
}

/** One attempt to link a bank. Its step follows the consent's status on the server, never the redirect. */
export function useBankLink() {
  const client = useQueryClient();
  const { storage } = useSession();
  const [handOff, setHandOff] = useState<ConsentHandOff>();
  const [webViewUrl, setWebViewUrl] = useState<string>();
  const delivery = useDeliverReturn();

  const listed = useConsents().data?.consents.find(({ id }) => id === handOff?.consent.id);
  const consent = listed ?? handOff?.consent;
  const isAwaiting = stepOf(consent) === 'awaiting';
  useConsents({ poll: isAwaiting });

  const start = useMutation({
    mutationFn: async ({ ask }: { ask: () => Promise<ConsentHandOff>; browser?: BankBrowser }) => {
      const reply = await ask();
      await awaitReturn(storage, reply.consent.id);
      return reply;
    },
    onError: (_error, { browser }) => browser?.release(),
    onSettled: () => void refreshConsents(client),
  });

  async function begin(ask: () => Promise<ConsentHandOff>, inBrowser = Platform.OS === 'web') {
    const browser = inBrowser ? reserveBankBrowser() : undefined;
    setWebViewUrl(undefined);
    delivery.reset();
    const reply = await start.mutateAsync({ ask, browser });
    setHandOff(reply);
    if (!reply.redirectUrl) browser?.release();
    else if (!browser) setWebViewUrl(reply.redirectUrl);
    else void browser.open(reply.redirectUrl).then((url) => url && delivery.mutate(url));
  }

  const abandon = useMutation({ mutationFn: abandonConsent, onSettled: () => refreshConsents(client) });

  /** A bank's address works once and briefly, so another try always asks for a new one. */
  function renew({ id, status }: Consent, inBrowser?: boolean) {
    const ask = async () => {
      if (status === 'pending') await abandonConsent(id);
      return renewConsent(id);
    };
    // The failure is shown from `error`.
    begin(ask, inBrowser).catch(() => {});
  }

  return {
    step: start.isPending ? 'redirecting' : stepOf(consent),
    consent,
    error: start.error ?? delivery.error ?? abandon.error,
    webView:
      isAwaiting && handOff && webViewUrl ? { url: webViewUrl, returnUrl: handOff.returnUrl } : undefined,
    isDelivering: delivery.isPending,
    create: (request: ConsentRequest) => begin(() => createConsent(request)),
    renew,
    takeReturn(url: string) {
      setWebViewUrl(undefined);
      delivery.mutate(url);
    },
    cancel() {
      setWebViewUrl(undefined);
      if (consent && isAwaiting && !delivery.isPending) abandon.mutate(consent.id);
    },
    reset() {
      start.reset();
      setHandOff(undefined);
    },
  };
}

export type BankLink = ReturnType<typeof useBankLink>;

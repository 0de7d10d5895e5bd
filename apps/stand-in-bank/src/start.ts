import { createServer as createPlainServer } from 'node:http';
import { createServer as createSecureServer } from 'node:https';
import { isIPv6 } from 'node:net';
import { Quota } from './api/quota.ts';
import { forgetRecords } from './auth/adapter.ts';
import { browserTrusting } from './auth/decide.ts';
import { Behaviours } from './behaviours.ts';
import { Consents } from './consents.ts';
import type { Bank } from './context.ts';
import { controlsOf } from './controls.ts';
import { createCustomers } from './customers.ts';
import { loadDemo } from './demo/index.ts';
import { issueCredentials } from './directory.ts';
import { listen, stop } from './http.ts';
import { createRouter } from './router.ts';
import { openStore, type Store } from './store.ts';
import type { Exchange, StandInBank, StandInOptions } from './types.ts';

const LOOPBACK = '127.0.0.1';
const KEPT_BY_RESET = ['Client', 'RegistrationAccessToken'];
/** Longer than clients keep an idle connection, so that a busy test never reuses one as it closes. */
const keepAliveTimeout = 120_000;

/** On every interface, a browser reaches the bank by the name under which it reaches the receiver. */
function browserHost({ host = LOOPBACK, redirectUris: [redirectUri] }: StandInOptions): string {
  if (redirectUri && (host === '0.0.0.0' || host === '::')) return new URL(redirectUri).hostname;
  return isIPv6(host) ? `[${host}]` : host;
}

async function openServers(store: Store, options: StandInOptions) {
  const { keys, ports } = store.state;
  const tls = { cert: keys.server.certPem, key: keys.server.keyPem, keepAliveTimeout };
  const secure = createSecureServer({ ...tls, ca: keys.caPem, requestCert: true });
  const pages = options.secureConsentPage ? createSecureServer(tls) : createPlainServer({ keepAliveTimeout });
  ports.pages = await listen(pages, options.host ?? LOOPBACK, ports.pages);
  ports.secure = await listen(secure, LOOPBACK, ports.secure);
  store.save();
  const origins = {
    secure: `https://${LOOPBACK}:${ports.secure}`,
    pages: `${options.secureConsentPage ? 'https' : 'http'}://${browserHost(options)}:${ports.pages}`,
  };
  return { secure, pages, origins };
}

export async function startStandInBank(options: StandInOptions): Promise<StandInBank> {
  const [store, demo] = await Promise.all([
    openStore(options.dataDir),
    options.demo ? loadDemo(options.now) : undefined,
  ]);
  const customers = createCustomers(store.state.keys.customerSecret);
  const initialInstitutions = () => new Map(demo?.(customers).map((it) => [it.id, it]));
  const { secure, pages, origins } = await openServers(store, options);
  const observers = new Set<(exchange: Exchange) => void>();
  const bank: Bank = {
    options,
    store,
    origins,
    institutions: initialInstitutions(),
    customers,
    consents: new Consents(store, options.now),
    behaviours: new Behaviours(),
    report: (exchange) => observers.forEach((observer) => observer(exchange)),
  };
  const quota = new Quota(bank);
  const tripwireHits: string[] = [];
  const router = createRouter(bank, quota, tripwireHits);
  secure.on('request', router.secure);
  pages.on('request', router.pages);

  return {
    ...controlsOf(bank, quota),
    credentials: issueCredentials(bank),
    otherReceiver: store.state.keys.otherReceiver,
    decide: browserTrusting(store.state.keys.caPem),
    tripwireHits,
    takeTripwireHits: () => tripwireHits.splice(0),
    observe(observer) {
      observers.add(observer);
      return () => void observers.delete(observer);
    },
    reset() {
      bank.institutions = initialInstitutions();
      bank.behaviours.clear();
      quota.refused.length = 0;
      Object.assign(store.state, { consents: {}, counts: {} });
      forgetRecords(store, ({ model }) => !KEPT_BY_RESET.includes(model));
    },
    async close() {
      await Promise.all([stop(secure), stop(pages)]);
      if (tripwireHits.length > 0)
        throw new Error(`Writing endpoints were called: ${tripwireHits.join(', ')}`);
    },
  };
}

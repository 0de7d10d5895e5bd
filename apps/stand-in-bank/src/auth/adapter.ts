import type { Adapter, AdapterPayload } from 'oidc-provider';
import { softwareKeysUrl, type Bank } from '../context.ts';
import type { OAuthRecord, Store } from '../store.ts';

export function forgetRecords(store: Store, shouldForget: (record: OAuthRecord) => boolean): void {
  store.state.oauth = Object.fromEntries(
    Object.entries(store.state.oauth).filter(([, record]) => !shouldForget(record)),
  );
  store.save();
}

/** After a restart on other ports, a registered client follows what the directory now says of it. */
function withCurrentAddresses(bank: Bank, client: AdapterPayload): AdapterPayload {
  const { redirectUris } = bank.options;
  const stillListed = client.redirect_uris?.filter((uri) => redirectUris.includes(uri));
  return {
    ...client,
    jwks_uri: softwareKeysUrl(bank),
    redirect_uris: stillListed?.length ? stillListed : redirectUris,
  };
}

/** Keeps one model of one institution's authorisation server in the bank's store. */
export function createAdapter(bank: Bank, institutionId: string, model: string): Adapter {
  const { store } = bank;
  const keyOf = (id: string) => `${institutionId} ${model} ${id}`;
  const nothing = () => Promise.resolve(undefined);
  const forget = (test: (record: OAuthRecord) => boolean) => Promise.resolve(forgetRecords(store, test));
  return {
    upsert(id, payload, expiresIn) {
      // With no login session, one browser can authorise for any number of customers.
      if (model === 'Session') return nothing();
      const now = Date.now();
      const expiresAt = expiresIn ? now + expiresIn * 1000 : undefined;
      store.state.oauth[keyOf(id)] = { institutionId, model, payload, expiresAt };
      return forget((record) => (record.expiresAt ?? Infinity) < now);
    },
    find(id) {
      const payload = structuredClone(store.state.oauth[keyOf(id)]?.payload);
      return Promise.resolve(payload && model === 'Client' ? withCurrentAddresses(bank, payload) : payload);
    },
    consume(id) {
      const record = store.state.oauth[keyOf(id)];
      if (record) record.payload.consumed = Math.floor(Date.now() / 1000);
      return Promise.resolve(store.save());
    },
    destroy: (id) => forget((record) => record === store.state.oauth[keyOf(id)]),
    revokeByGrantId: (grantId) => forget((record) => record.payload.grantId === grantId),
    findByUid: nothing,
    findByUserCode: nothing,
  };
}

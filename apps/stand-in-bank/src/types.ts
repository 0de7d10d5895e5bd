import type { JWK } from 'jose';

/** An item exactly as the official API serves it. */
export type OfficialItem = Record<string, unknown>;

export interface Holdings {
  accounts: { account: OfficialItem; balance: OfficialItem; transactions: OfficialItem[] }[];
  cards: {
    account: OfficialItem;
    limits: OfficialItem[];
    bills: OfficialItem[];
    transactions: OfficialItem[];
  }[];
}

export interface InstitutionSetup extends Holdings {
  /** Served as the directory's AuthorisationServerId. */
  id: string;
  name: string;
  cardsVersion?: CardsVersion;
  /** Permissions for any other product are dropped from a consent. Both by default. */
  products?: Product[];
}

export type CardsVersion = '2.3.1' | '2.4.0';
export type Product = 'accounts' | 'cards';
export type ResourceStatus =
  'AVAILABLE' | 'UNAVAILABLE' | 'TEMPORARILY_UNAVAILABLE' | 'PENDING_AUTHORISATION';

type Fault =
  /** Consents list these too: from their creation, or only once they are authorised. */
  | { kind: 'extra-permissions'; permissions: string[]; onlyOnceAuthorised?: boolean }
  /** User tokens list these too: from the link on, or only when refreshed. Or the client's tokens do. */
  | { kind: 'extra-scopes'; scopes: string[]; onlyOnRefresh?: boolean; onClientTokens?: boolean }
  | { kind: 'resource-status'; resourceId: string; status: ResourceStatus }
  /** 202 has no body, as when resources are not ready; other statuses have an official error body. */
  | { kind: 'status'; status: number; code?: string }
  /** Without `to`, these two point at the institution's own payment API, which is a tripwire. */
  | { kind: 'redirect'; to?: string }
  | { kind: 'paging-link'; to?: string }
  | { kind: 'paging-loop' }
  | { kind: 'slow'; ms: number }
  /** Holds each matching request until the promise settles. */
  | { kind: 'wait'; until: () => Promise<unknown> }
  | { kind: 'cut-off' }
  | { kind: 'malformed' }
  | { kind: 'huge'; bytes: number }
  /** The first item of a list gets an amount that is no number. */
  | { kind: 'unreadable-row' };

export type Behaviour = Fault & {
  /** Tested against the path, without the query. By default, everything under /open-banking/. */
  path?: RegExp;
  /** Matching requests to let through first. */
  skip?: number;
  /** Matching requests to affect. All by default. */
  times?: number;
};

type Headers = Record<string, string | string[] | number | undefined>;

/** One call on the mTLS side. Bodies are parsed when they are JSON or a form. */
export interface Exchange {
  method: string;
  url: URL;
  requestHeaders: Headers;
  requestBody: unknown;
  status: number;
  responseHeaders: Headers;
  responseBody: unknown;
}

/** What the directory hands to a receiver when it is onboarded. */
export interface IssuedCredentials {
  participantsUrl: string;
  /** Gives a `directory:software` token for `client_credentials` with `tls_client_auth`. */
  directoryTokenUrl: string;
  directoryClientId: string;
  /** A GET with that token returns a fresh software statement assertion. */
  softwareStatementUrl: string;
  caPem: string;
  transportCertPem: string;
  transportKeyPem: string;
  /** Private keys, with `kid`. The directory publishes their public halves at the statement's `software_jwks_uri`. */
  signingKey: JWK;
  encryptionKey: JWK;
}

export interface StandInOptions {
  /** Keeps keys, clients, consents, tokens and call counts across restarts. Without it, all is in memory. */
  dataDir?: string;
  /** Drives data, date windows, consent expiry and monthly caps. Token lifetimes stay on real time. */
  now: () => Date;
  /** Where the consent page listens. The mTLS side stays on loopback. */
  host?: string;
  /** Serves the consent page over https too, as production demands. Browsers don't trust its certificate. */
  secureConsentPage?: boolean;
  /** The receiver's redirect URIs, as its software statement lists them. */
  redirectUris: string[];
  /** Serve the fictitious demonstration institutions, to any CPF. */
  demo: boolean;
  /** The roles in the software statement. Only DADOS by default; PAGTO is the payment role. */
  softwareRoles?: string[];
}

export interface StandInBank {
  credentials: IssuedCredentials;
  /** Adds or replaces an institution, brings it up, and serves these holdings to this CPF. */
  serve(cpf: string, institution: InstitutionSetup): void;
  /** While down, an institution answers 503 to everything. */
  setDown(institutionId: string, down: boolean): void;
  /** Ends a CPF's authorised consents as the bank would. */
  endConsents(institutionId: string, cpf: string, reason: 'expired' | 'revoked'): void;
  /** Plays the user on the consent page, over HTTP, and returns the redirect URL with its fragment. */
  decide(authorisationUrl: string, decision: 'approve' | 'decline', resourceIds?: string[]): Promise<string>;
  /** "METHOD /path" of every call to an endpoint that would move money. */
  tripwireHits: readonly string[];
  /** Returns the hits and forgets them, for a test that expects some. */
  takeTripwireHits(): string[];
  /** Starts a behaviour, and returns the function that ends it. */
  misbehave(institutionId: string, behaviour: Behaviour): () => void;
  /** Holds the next matching request until `release`. */
  pause(institutionId: string, path: RegExp): { reached: Promise<void>; release(): void };
  /** Reports every exchange until the returned function is called. */
  observe(observer: (exchange: Exchange) => void): () => void;
  /** This month's counted calls, by path under /open-banking/. Bill ids are written as "*". */
  callCounts(institutionId: string, cpf: string): Record<string, number>;
  /** The path of every call that was answered 423 for passing its monthly cap. */
  cappedCalls: readonly string[];
  /** A valid transport certificate that belongs to another receiver. */
  otherReceiver: { certPem: string; keyPem: string };
  /** Forgets holdings, consents, tokens, counts, behaviours and outages. Registered clients stay. */
  reset(): void;
  /** Rejects if a tripwire was hit and the hit was not taken. */
  close(): Promise<void>;
}

export type ReadKind =
  | 'resources'
  | 'accounts'
  | 'balance'
  | 'account-rows'
  | 'cards'
  | 'limits'
  | 'card-rows'
  | 'bills'
  | 'bill-rows';

/** One call that the gateway may make. A null segment stands for one id. */
export interface Allowance {
  readonly method: string;
  readonly origin: string;
  readonly segments: readonly (string | null)[];
  /** Set on the calls that read a user's data. */
  readonly read?: ReadKind;
}

export type AllowList = readonly Allowance[];

export const API_ROOTS = {
  consents: '/open-banking/consents/v3',
  resources: '/open-banking/resources/v3',
  accounts: '/open-banking/accounts/v2',
  'credit-cards-accounts': '/open-banking/credit-cards-accounts/v2',
} as const;

export type ApiFamily = keyof typeof API_ROOTS;

/** For each API that a bank offers, what comes before its root: an origin and perhaps a path. */
export type ApiHosts = Partial<Record<ApiFamily, string>>;

const CONSENT_CALLS = [
  ['POST', '/consents'],
  ['GET', '/consents/{id}'],
  ['DELETE', '/consents/{id}'],
] as const;

/** These have no method to choose: a data call is a GET. */
const DATA_CALLS: readonly [ApiFamily, string, ReadKind][] = [
  ['resources', '/resources', 'resources'],
  ['accounts', '/accounts', 'accounts'],
  ['accounts', '/accounts/{id}/balances', 'balance'],
  ['accounts', '/accounts/{id}/transactions', 'account-rows'],
  ['accounts', '/accounts/{id}/transactions-current', 'account-rows'],
  ['credit-cards-accounts', '/accounts', 'cards'],
  ['credit-cards-accounts', '/accounts/{id}/limits', 'limits'],
  ['credit-cards-accounts', '/accounts/{id}/transactions', 'card-rows'],
  ['credit-cards-accounts', '/accounts/{id}/transactions-current', 'card-rows'],
  ['credit-cards-accounts', '/accounts/{id}/bills', 'bills'],
  ['credit-cards-accounts', '/accounts/{id}/bills/{id}/transactions', 'bill-rows'],
];

/** No escape, separator or leading dot, so that no server can read one segment as another path. */
export const SAFE_ID = /^[\w-][\w.:()+,=@$!*'~-]{0,255}$/;
const SAFE_PATH = /^[\w./:~-]*$/;

/** Banks and the directory choose their OAuth addresses and path prefixes. None may lie in an API that writes. */
const WRITING_API = /\/((automatic-)?payments|enrollments|(payroll-)?credit-portability|webhook)(\/|$)/i;

export const isInWritingApi = (url: URL): boolean => WRITING_API.test(url.pathname);

function parseHttps(address: string): URL | null {
  const url = URL.canParse(address) ? new URL(address) : null;
  return url?.protocol === 'https:' && !url.username && !url.password ? url : null;
}

/** An address that can't be allowed gives no entry, so calls to it are refused. */
export function allow(method: string, base: string | undefined, template = '', read?: ReadKind): AllowList {
  const url = parseHttps(base ?? '');
  if (!url || !SAFE_PATH.test(url.pathname) || isInWritingApi(url)) return [];
  const segments = (url.pathname + template).split('/').map((part) => (part === '{id}' ? null : part));
  return [{ method, origin: url.origin, segments, read }];
}

export const apiBase = (hosts: ApiHosts, family: ApiFamily): string | undefined =>
  hosts[family] && hosts[family] + API_ROOTS[family];

export const consentCalls = (hosts: ApiHosts): AllowList =>
  CONSENT_CALLS.flatMap(([method, path]) => allow(method, apiBase(hosts, 'consents'), path));

export const dataCalls = (hosts: ApiHosts): AllowList =>
  DATA_CALLS.flatMap(([family, path, read]) => allow('GET', apiBase(hosts, family), path, read));

const matches = (expected: Allowance['segments'], actual: string[]) =>
  expected.length === actual.length &&
  actual.every((part, at) => (expected[at] === null ? SAFE_ID.test(part) : expected[at] === part));

/** The gateway's whole decision. The URL that it returns, already normalised, is the one that is called. */
export function decide(list: AllowList, method: string, address: string) {
  const url = parseHttps(address);
  if (!url) return null;
  const segments = url.pathname.split('/');
  const allowance = list.find(
    (entry) => entry.method === method && entry.origin === url.origin && matches(entry.segments, segments),
  );
  return allowance ? { url, read: allowance.read } : null;
}

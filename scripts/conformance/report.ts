import { groupBy } from '@pfa/core/collections';
import type { Exchange } from '@pfa/stand-in-bank';
import { checkRequest, checkResponse } from './check.ts';
import type { Operation } from './openapi.ts';

const CONSENTS = '/open-banking/consents/v3/consents';
const ACCOUNTS = '/open-banking/accounts/v2/accounts';
const CARDS = '/open-banking/credit-cards-accounts/v2/accounts';

const EXPECTED = [
  'GET /participants',
  `POST ${CONSENTS}`,
  `GET ${CONSENTS}/{consentId}`,
  `DELETE ${CONSENTS}/{consentId}`,
  'GET /open-banking/resources/v3/resources',
  `GET ${ACCOUNTS}`,
  ...['balances', 'transactions', 'transactions-current'].map(
    (path) => `GET ${ACCOUNTS}/{accountId}/${path}`,
  ),
  `GET ${CARDS}`,
  ...['limits', 'transactions', 'transactions-current', 'bills', 'bills/{billId}/transactions'].map(
    (path) => `GET ${CARDS}/{creditCardAccountId}/${path}`,
  ),
];

interface Verdict {
  name: string;
  succeeded: boolean;
  /** The version that the bank served, when there is no file to check its response against. */
  versionWithoutFile?: string;
  problems: string[];
}

/** Nothing for OAuth and the directory's private calls, which have no OpenAPI file. */
function judge(operations: Operation[], exchange: Exchange): Verdict[] {
  const call = `${exchange.method} ${exchange.url.pathname}`;
  const succeeded = exchange.status < 300;
  const matching = operations.filter(({ pattern }) => pattern.test(call));
  const served = exchange.responseHeaders['x-v'];
  const exact = matching.find(({ document }) => served === undefined || served === document.info.version);
  const operation = exact ?? matching[0];
  if (!operation) {
    return call.includes('/open-banking/') ? [{ name: call, succeeded, problems: ['is in no file'] }] : [];
  }
  const problems = [...checkRequest(operation, exchange), ...(exact ? checkResponse(exact, exchange) : [])];
  if (exchange.status >= 400) problems.push(`was refused with ${exchange.status}`);
  return [
    { name: operation.name, succeeded, problems, versionWithoutFile: exact ? undefined : String(served) },
  ];
}

export function report(operations: Operation[], exchanges: Exchange[]): { lines: string[]; passed: boolean } {
  const verdicts = exchanges.flatMap((exchange) => judge(operations, exchange));
  const checked = verdicts.filter((it) => !it.versionWithoutFile);
  const unchecked = verdicts.flatMap((it) => it.versionWithoutFile ?? []);
  const violations = new Set([
    ...verdicts.flatMap(({ name, problems }) => problems.map((problem) => `${name}: ${problem}`)),
    ...EXPECTED.filter((name) => !checked.some((it) => it.name === name && it.succeeded)).map(
      (name) => `${name}: was never exercised`,
    ),
  ]);
  const lines = [
    ...[...groupBy(verdicts, ({ name }) => name)].map(
      ([name, calls]) => `${String(calls.length).padStart(4)}  ${name}`,
    ),
    '',
    `${verdicts.length} requests and ${checked.length} responses checked.`,
    ...[...groupBy(unchecked, (version) => version)].map(
      ([version, calls]) =>
        `${calls.length} responses not checked: the folder has no file for version ${version}.`,
    ),
    `${exchanges.length - verdicts.length} OAuth and directory calls have no OpenAPI file.`,
    `${violations.size} violations.`,
    ...violations,
  ];
  return { lines, passed: violations.size === 0 };
}

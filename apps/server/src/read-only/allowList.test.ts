import { WRITING_ENDPOINTS } from '@pfa/stand-in-bank';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { allow, consentCalls, dataCalls, decide } from '../open-finance/allowList.ts';
import { nextPageUrl } from '../open-finance/paging.ts';
import { parseParticipants } from '../open-finance/parsers/participants.ts';
import reviewed from './reviewed.json';

// Nothing here opens a connection: the addresses go to the decision alone.

const BANK = 'https://bank.example/brand';
const hosts = { consents: BANK, resources: BANK, accounts: BANK, 'credit-cards-accounts': BANK };
const list = [...consentCalls(hosts), ...dataCalls(hosts)];

const describeList = (entries) =>
  entries.map(
    ({ method, segments }) =>
      `${method} ${segments
        .map((part) => part ?? '{id}')
        .join('/')
        .replace('/brand', '')}`,
  );

const concrete = (path) => path.replaceAll('{id}', 'urn:bank:a-1');
const readPaths = reviewed.bankCalls.map((call) => concrete(call.split(' ')[1]));
const writePaths = WRITING_ENDPOINTS.map(({ path }) => concrete(path));

const noise = fc.oneof(
  fc.constantFrom(
    ...[
      '..',
      '.',
      '',
      '%2e%2e',
      '%2E.',
      '..;',
      '%2f',
      '%5c',
      '\\',
      '%00',
      '%252e%252e',
      '\t',
      '?',
      '#',
      '@',
      ';x',
    ],
    ...[
      'a%2f..%2f..',
      '..%2f..%2f..%2f..%2fpayments%2fv4%2fconsents',
      '../../../../payments/v4',
      'extends',
      'é',
    ],
  ),
  fc.string({ maxLength: 6 }),
);

const mutatedPath = fc
  .tuple(
    fc.oneof({ weight: 3, arbitrary: fc.constantFrom(...readPaths) }, fc.constantFrom(...writePaths)),
    fc.array(fc.tuple(fc.nat(9), fc.nat(1), noise), { maxLength: 2 }),
    fc.constantFrom(
      '',
      '',
      '',
      '?page=2',
      '/',
      ...writePaths.slice(0, 2).map((path) => `/../../../..${path}`),
    ),
  )
  .map(([path, edits, tail]) => {
    const segments = path.split('/');
    for (const [at, replaces, text] of edits) segments.splice(at, replaces, text);
    return segments.join('/') + tail;
  });

const calls = fc.record({
  method: fc.oneof(fc.constant('GET'), fc.constantFrom('POST', 'DELETE', 'PATCH', 'PUT', 'post', 'HEAD')),
  base: fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(BANK, 'HTTPS://BANK.example:443/brand') },
    fc.constantFrom(
      'http://bank.example/brand',
      'https://bank.example:8443/brand',
      'https://bank.example.other.example/brand',
      'https://bank.example@other.example/brand',
      'https://user:secret@bank.example/brand',
      'https://bank.example/other',
      '//bank.example/brand',
    ),
  ),
  path: mutatedPath,
});

/** The path as the most lenient server would read it: decoded twice, without path parameters, dots resolved. */
function leniently(pathname) {
  const decoded = unescape(unescape(pathname))
    .replaceAll('\\', '/')
    .replace(/;[^/]*/g, '');
  return new URL(`https://bank.example${decoded.replace(/\/+/g, '/')}`).pathname;
}

const isReviewed = (method, pathname) =>
  reviewed.bankCalls.some((call) =>
    new RegExp(`^${call.replace(' ', ' /brand').replaceAll('{id}', '[^/]+')}$`).test(`${method} ${pathname}`),
  );

function checkDecision(decision) {
  let allowed = 0;
  const property = fc.property(calls, ({ method, base, path }) => {
    const url = decision(method, base + path);
    if (!url) return true;
    allowed += 1;
    return (
      url.href.startsWith(`${BANK}/`) &&
      isReviewed(method, url.pathname) &&
      isReviewed(method, leniently(url.pathname))
    );
  });
  return { failed: fc.check(property, { numRuns: 20_000 }).failed, allowed };
}

describe('the allow-list', () => {
  test('is the reviewed one', () => {
    expect(describeList(list)).toEqual(reviewed.bankCalls);
  });

  test('no generated address gets past it to anything but a reviewed call', () => {
    const { failed, allowed } = checkDecision((method, address) => decide(list, method, address)?.url);
    expect(failed).toBe(false);
    expect(allowed).toBeGreaterThan(500);
  });

  test('refuses every writing endpoint, by any method', () => {
    for (const path of writePaths) {
      for (const method of ['GET', 'POST', 'PATCH', 'PUT', 'DELETE']) {
        expect(decide(list, method, BANK + path), `${method} ${path}`).toBeNull();
      }
    }
  });

  test('a bank cannot put a writing endpoint on it by calling that its token endpoint', () => {
    expect(allow('POST', `${BANK}/oauth/token`)).toHaveLength(1);
    for (const path of writePaths) {
      for (const disguise of [path, path.toUpperCase(), `/oauth/..${path}`, path.replace(/e/g, '%65')]) {
        expect(allow('POST', BANK + disguise), disguise).toEqual([]);
      }
    }
  });

  test('the directory cannot pass the payments API off as the consents API', () => {
    const directoryWith = (endpoint) =>
      parseParticipants([
        {
          Status: 'Active',
          AuthorisationServers: [
            {
              AuthorisationServerId: 'a',
              CustomerFriendlyName: 'A',
              OpenIDDiscoveryDocument: `${BANK}/.well-known/openid-configuration`,
              ApiResources: Object.entries({
                consents: endpoint,
                resources: `${BANK}/open-banking/resources/v3/resources`,
                accounts: `${BANK}/open-banking/accounts/v2/accounts`,
              }).map(([ApiFamilyType, ApiEndpoint]) => ({
                ApiFamilyType,
                ApiDiscoveryEndpoints: [{ ApiEndpoint }],
              })),
            },
          ],
        },
      ]).flatMap((bank) => consentCalls(bank.hosts));

    expect(directoryWith(`${BANK}/open-banking/consents/v3/consents`)).toHaveLength(3);
    for (const tail of ['', '?/open-banking/consents/v3/consents', '#/open-banking/consents/v3/consents']) {
      expect(directoryWith(`${BANK}/open-banking/payments/v4/consents${tail}`)).toEqual([]);
    }
  });

  test('a paging link stays on the endpoint that gave it', () => {
    const current = new URL(`${BANK}/open-banking/accounts/v2/accounts/a/transactions?page=1`);
    expect(nextPageUrl('?page=2&pagination-key=k', current).search).toBe('?page=2&pagination-key=k');
    for (const link of [
      '../b/transactions',
      'balances',
      `https://other.example${current.pathname}`,
      'https://',
    ]) {
      expect(() => nextPageUrl(link, current), link).toThrow(/fora da nossa lista/);
    }
  });
});

describe('planted violations', () => {
  test('a decision by prefix fails the property', () => {
    const byPrefix = (method, address) =>
      method === 'GET' && address.startsWith(`${BANK}/open-banking/accounts/`) ? new URL(address) : null;
    expect(checkDecision(byPrefix).failed).toBe(true);
  });

  test('one more entry fails both the property and the comparison', () => {
    const payment = { ...list[0], segments: '/brand/open-banking/payments/v4/consents'.split('/') };
    const widened = [...list, payment];
    expect(checkDecision((method, address) => decide(widened, method, address)?.url).failed).toBe(true);
    expect(describeList(widened)).not.toEqual(reviewed.bankCalls);
  });
});

test('any base64url id is an id, whatever it starts with', () => {
  const registrations = allow('PUT', `${BANK}/reg`, '/{id}');
  const refused = ['-Xy9', '_Xy9', '9-_x'].filter((id) => !decide(registrations, 'PUT', `${BANK}/reg/${id}`));
  expect(refused).toEqual([]);
});

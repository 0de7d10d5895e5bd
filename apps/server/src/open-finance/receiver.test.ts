import { randomBytes } from 'node:crypto';
import { accountItem, balanceItem, rowItem, startStandInBank } from '@pfa/stand-in-bank';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { createLogger } from '../log.ts';
import { availablePort } from '../ports.ts';
import { StartupError } from '../startupError.ts';
import { openTestEngine } from '../testing/engine.ts';
import { after, MINUTE_MS } from '../time.ts';
import { createVault } from '../vault.ts';
import { createReceiver } from './index.ts';
import { oauthScopesFor, permissionsFor } from './permissions.ts';

const CPF = '52998224725';
const REDIRECT_URIS = ['http://localhost:1/retorno', 'http://localhost:2/retorno'];
const JUNE = { from: '2026-06-01', to: '2026-06-18' };
const now = () => new Date('2026-06-18T15:00:00-03:00');
const log = createLogger('silent');
const vault = createVault(randomBytes(32));

let bank;
let engine;
const undo = [];
beforeAll(async () => {
  [bank, engine] = await Promise.all([
    startStandInBank({ now, redirectUris: REDIRECT_URIS, demo: false }),
    openTestEngine(log),
  ]);
});
afterEach(() => Promise.all(undo.splice(0).map((stop) => stop())));
afterAll(() => Promise.all([bank.close(), engine.close()]));

async function receiverWith(changes = {}, clock = now) {
  const settings = {
    ...bank.credentials,
    redirectUris: [REDIRECT_URIS[0]],
    allowPlainHttpConsentPage: true,
    ...changes,
  };
  const receiver = await createReceiver({ settings, engine, vault, log, now: clock });
  undo.push(receiver.close);
  return receiver;
}

function serve(id, transactions = []) {
  const accounts = [{ account: accountItem({ id: 'a' }), balance: balanceItem(100), transactions }];
  bank.serve(CPF, { id, name: id, accounts, cards: [] });
}

async function readerAt(receiver, id, redirectUri = REDIRECT_URIS[0]) {
  const { consents, authorisation, reader } = await receiver.bank(id);
  const chosen = ['accounts', 'transactions'];
  const consent = await consents.create(CPF, permissionsFor(chosen), new Date('2026-12-01'));
  const scopes = oauthScopesFor(chosen, consent.id);
  const { url, handOff } = await authorisation.begin(scopes, redirectUri);
  const returned = new URL(await bank.decide(url, 'approve'));
  const refreshToken = await authorisation.finish(handOff, new URLSearchParams(returned.hash.slice(1)));
  const newAccessToken = () => authorisation.accessToken(refreshToken, scopes);
  const access = { cpf: CPF, permissions: consent.permissions, newAccessToken, logRead: async () => {} };
  return reader({ ...access, accessToken: await newAccessToken() });
}

describe('at start', () => {
  test.each([
    [() => ({ caPem: 'x' }), /CA bundle/],
    [() => ({ transportCertPem: 'x' }), /transport certificate is not valid/],
    [() => ({ transportKeyPem: bank.otherReceiver.keyPem }), /does not belong/],
    [() => ({ signingKey: { ...bank.credentials.signingKey, d: undefined } }), /signing key/],
    [() => ({ encryptionKey: { ...bank.credentials.encryptionKey, kid: undefined } }), /encryption key/],
    [
      () => ({ participantsUrl: bank.credentials.participantsUrl.replace('https', 'http') }),
      /not a plain https/,
    ],
    [() => ({ directoryClientId: 'other' }), /gave no software statement/],
    [() => ({ redirectUris: ['http://localhost:3/retorno'] }), /does not list the redirect URI/],
  ])('a wrong setting is named (%#)', async (changes, cause) => {
    const error = await receiverWith(changes()).catch((refusal) => refusal);
    expect(error).toBeInstanceOf(StartupError);
    expect(error.message).toMatch(cause);
  });

  test('an unreachable directory does not stop it, but nothing registers without a checked statement', async () => {
    serve('unchecked');
    const port = await availablePort({ host: '127.0.0.1', port: 0 });
    const receiver = await receiverWith({ directoryTokenUrl: `https://127.0.0.1:${port}/token` });
    await expect(receiver.bank('unchecked')).rejects.toMatchObject({ code: 'unavailable' });
  });
});

test('the directory is asked again for a new bank, but not for every id that it lacks', async () => {
  let moment = now();
  let downloads = 0;
  undo.push(bank.observe(({ url }) => url.href === bank.credentials.participantsUrl && downloads++));
  const { directory } = await receiverWith({}, () => moment);
  await directory.list();
  serve('new');
  expect(await directory.find('new')).toMatchObject({ id: 'new' });
  for (const id of ['x', 'y', 'z']) expect(await directory.find(id)).toBeUndefined();
  expect(await directory.find('new')).toMatchObject({ id: 'new' });
  expect(downloads).toBe(3);

  serve('newer');
  moment = after(moment, 5 * MINUTE_MS);
  expect(await directory.find('newer')).toMatchObject({ id: 'newer' });
});

describe('registration', () => {
  test('happens once per bank, and is amended when the redirect URIs change', async () => {
    serve('once');
    const methods = [];
    undo.push(bank.observe(({ method, url }) => /\/reg/.test(url.pathname) && methods.push(method)));
    const receivers = [await receiverWith(), await receiverWith()];
    await Promise.all([...receivers, ...receivers].map((receiver) => receiver.bank('once')));
    for (const uri of REDIRECT_URIS.toReversed()) {
      const moved = await receiverWith({ redirectUris: [uri] });
      expect(await (await readerAt(moved, 'once', uri)).balance('a')).toMatchObject({ balanceCents: 100 });
    }
    expect(methods).toEqual(['POST', 'PUT', 'PUT']);
  });

  test('a consent page on plain http is refused outside the demo', async () => {
    serve('plain');
    const receiver = await receiverWith({ allowPlainHttpConsentPage: false });
    await expect(receiver.bank('plain')).rejects.toMatchObject({ code: 'blocked' });
  });
});

describe('reading', () => {
  const rows = Array.from({ length: 2001 }, (_, n) =>
    rowItem({
      id: `r${n}`,
      day: '2026-06-15',
      cents: -100,
      description: 'PIX',
      party: n ? '11144477735' : CPF,
    }),
  );

  test('follows every page, and names a counterparty without keeping its document', async () => {
    serve('pages', rows);
    const { items, unreadable } = await (
      await readerAt(await receiverWith(), 'pages')
    ).accountRows('a', 'history', JUNE);
    expect([items.length, unreadable]).toEqual([2001, []]);
    expect(new Set(items.map(({ counterparty }) => counterparty))).toEqual(
      new Set(['self', vault.digest('11144477735')]),
    );
  });

  test('each way in which a bank fails has its fault', async () => {
    serve('faulty', rows.slice(0, 2));
    const reader = await readerAt(await receiverWith(), 'faulty');
    const read = () => reader.accountRows('a', 'recent', { from: '2026-06-12', to: '2026-06-18' });
    const statuses = {
      401: 'unauthorised',
      403: 'forbidden',
      404: 'not-offered',
      422: 'refused',
      423: 'quota',
      429: 'unavailable',
      529: 'unavailable',
      504: 'unavailable',
    };
    for (const [behaviour, code] of [
      ...Object.entries(statuses).map(([status, fault]) => [
        { kind: 'status', status: Number(status) },
        fault,
      ]),
      [{ kind: 'cut-off' }, 'unavailable'],
      [{ kind: 'malformed' }, 'malformed'],
      [{ kind: 'huge', bytes: 9 * 2 ** 20 }, 'malformed'],
      [{ kind: 'paging-loop' }, 'malformed'],
    ]) {
      const stop = bank.misbehave('faulty', behaviour);
      await expect(read().finally(stop), JSON.stringify(behaviour)).rejects.toMatchObject({ code });
    }

    bank.misbehave('faulty', { kind: 'status', status: 401, times: 1 });
    undo.push(bank.misbehave('faulty', { kind: 'unreadable-row' }));
    expect(await read()).toMatchObject({ items: [{}], unreadable: ['transactionAmount.amount'] });
  });

  test('a 401 from the token endpoint is a refusal of our credentials, whatever its body', async () => {
    serve('strict');
    const { authorisation } = await (await receiverWith()).bank('strict');
    undo.push(bank.misbehave('strict', { kind: 'status', status: 401, path: /\/token$/ }));
    await expect(authorisation.clientToken()).rejects.toMatchObject({ code: 'unauthorised' });
  });

  test('a bank that never answers is given up on', async () => {
    serve('silent');
    const { release } = bank.pause('silent', /openid-configuration/);
    undo.push(release);
    const receiver = await receiverWith({ callTimeoutMs: 2000 });
    await expect(receiver.bank('silent')).rejects.toThrow('demorou demais');
  });
});

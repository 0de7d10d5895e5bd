import { once } from 'node:events';
import { createServer } from 'node:net';
import { request } from 'undici';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { accounts, bankReads, consents } from '../db/schema/index.ts';
import { eventually } from '../testing/client.ts';
import { startScene } from '../testing/scene.ts';
import { bankWithStatement } from '../testing/statement.ts';

const OVER_GRANTED = /mais acesso do que pedimos/;
const OFF_THE_LIST = /fora da nossa lista/;

const { world, customer, rowsOf, misbehave, record } = await startScene(
  bankWithStatement('sol', 70_000, [['2026-06-17', 'PADARIA', -1250]]),
);

const revocationsIn = (exchanges) =>
  exchanges.filter(({ method, status }) => method === 'DELETE' && status === 204);

async function expectNothingStored(member) {
  expect(await rowsOf(member, accounts)).toEqual([]);
  expect(await rowsOf(member, bankReads)).toEqual([]);
  expect(await rowsOf(member, consents)).toMatchObject([{ refreshTokenSealed: null, handOffSealed: null }]);
}

describe('a bank that grants more than we asked', () => {
  test.each([
    ['a payment permission at creation', { kind: 'extra-permissions', permissions: ['PAYMENTS_INITIATE'] }],
    [
      'a payment permission once authorised',
      { kind: 'extra-permissions', permissions: ['PAYMENTS_INITIATE'], onlyOnceAuthorised: true },
    ],
    [
      'a read that the user did not choose',
      { kind: 'extra-permissions', permissions: ['ACCOUNTS_TRANSACTIONS_READ'] },
    ],
    ['a payment scope', { kind: 'extra-scopes', scopes: ['payments'] }],
    [
      'a payment scope at the first refresh',
      { kind: 'extra-scopes', scopes: ['payments'], onlyOnRefresh: true },
    ],
  ])('%s fails the link, which is revoked with nothing read', async (_name, behaviour) => {
    const member = await customer();
    misbehave(behaviour);
    const exchanges = record();
    const consent = await member.link('sol', ['accounts']);
    expect(consent).toMatchObject({ status: 'failed', endReason: expect.stringMatching(OVER_GRANTED) });
    await eventually('the revocation', async () => revocationsIn(exchanges).length === 1);
    expect(exchanges.filter(({ url }) => /open-banking\/(?!consents)/.test(url.pathname))).toEqual([]);
    await expectNothingStored(member);
  });

  test('on renewal fails the new consent and leaves the old one its data', async () => {
    const member = await customer();
    const old = await member.link('sol');
    misbehave({ kind: 'extra-scopes', scopes: ['recurring-payments'] });
    expect(await member.renew(old.id)).toMatchObject({
      status: 'failed',
      endReason: expect.stringMatching(OVER_GRANTED),
    });
    expect((await member.consents()).map(({ status }) => status)).toEqual(['failed', 'active']);
    expect(await member.transactions()).toHaveLength(1);
  });

  test.each([
    { kind: 'extra-scopes', scopes: ['payments'], onlyOnRefresh: true },
    { kind: 'extra-permissions', permissions: ['PAYMENTS_INITIATE'] },
  ])('at a later sync ($kind) loses the consent and its data', async (behaviour) => {
    const member = await customer();
    await member.link('sol');
    misbehave(behaviour);
    const exchanges = record();
    await world.sync(member);
    expect(await member.consents()).toMatchObject([
      { status: 'revoked', endReason: expect.stringMatching(OVER_GRANTED) },
    ]);
    await eventually('the revocation', async () => revocationsIn(exchanges).length === 1);
    await expectNothingStored(member);
  });

  test('on our own token too is still told of the revocation', async () => {
    const member = await customer();
    await member.link('sol');
    misbehave({ kind: 'extra-scopes', scopes: ['payments'], onClientTokens: true });
    // A new directory list drops the tokens that were fetched before.
    await world.services.receiver.directory.reload();
    const exchanges = record();
    await world.sync(member);
    expect(await member.consents()).toMatchObject([
      { status: 'revoked', endReason: expect.stringMatching(OVER_GRANTED) },
    ]);
    await eventually('the revocation', async () => revocationsIn(exchanges).length === 1);
    await expectNothingStored(member);
  });

  test('at a refresh in the middle of a sync loses them too', async () => {
    const member = await customer();
    await member.link('sol');
    misbehave({ kind: 'status', status: 401, path: /balances$/, times: 1 });
    const { reached, release } = world.bank.pause('sol', /resources$/);
    const syncing = world.sync(member);
    await reached;
    misbehave({ kind: 'extra-scopes', scopes: ['payments'], onlyOnRefresh: true });
    release();
    await syncing;
    expect(await member.consents()).toMatchObject([
      { status: 'revoked', endReason: expect.stringMatching(OVER_GRANTED) },
    ]);
    await expectNothingStored(member);
  });
});

describe('a bank that points elsewhere', () => {
  let bystander;
  let visits = 0;
  beforeAll(async () => {
    bystander = createServer((socket) => {
      visits += 1;
      socket.destroy();
    }).listen(0, '127.0.0.1');
    await once(bystander, 'listening');
  });
  afterAll(() => bystander.close());

  const elsewhere = () =>
    `https://127.0.0.1:${bystander.address().port}/banks/sol/open-banking/resources/v3/resources`;

  test.each([
    ['redirect', 'its payment API', /resources$/],
    ['redirect', 'another server', /resources$/],
    ['redirect', 'its payment API', /\/token$/],
    ['paging-link', 'its payment API', /resources$/],
    ['paging-link', 'another server', /resources$/],
  ])('a %s to %s at %s is not followed, and the last data stays', async (kind, target, path) => {
    const member = await customer();
    await member.link('sol');
    misbehave({ kind, path, to: target === 'another server' ? elsewhere() : undefined });
    await world.sync(member);
    expect(await member.consents()).toMatchObject([
      { status: 'active', lastSyncError: expect.stringMatching(OFF_THE_LIST) },
    ]);
    expect(await member.transactions()).toHaveLength(1);
    expect(visits).toBe(0);
  });

  test.each([/\/consents$/, /\/request$/, /\/token$/])(
    'a redirect of the POST to %s fails the link',
    async (path) => {
      const member = await customer();
      misbehave({ kind: 'redirect', path });
      expect(await member.link('sol')).toMatchObject({
        status: 'failed',
        endReason: expect.stringMatching(OFF_THE_LIST),
      });
    },
  );

  test('planted: the other server does count a visit', async () => {
    await request(elsewhere()).catch(() => {});
    expect(visits).toBe(1);
  });
});

import { accountItem, balanceItem } from '@pfa/stand-in-bank';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { accounts, bankReads, consents, queuedRevocations } from '../db/schema/index.ts';
import { eventually } from '../testing/client.ts';
import { START, startScene } from '../testing/scene.ts';
import { bankWithStatement } from '../testing/statement.ts';
import { consentSweepJob, revocationSweepJob } from './jobs.ts';

const SOL = bankWithStatement('sol', 70_000, [
  ['2026-06-16', 'LOJA 123', -4000],
  ['2026-06-17', 'PADARIA', -1250],
]);

const { world, revokedAtBank, customer, start, giveBack, statusesOf, rowsOf, run } = await startScene(SOL);

const queuedFor = (id) =>
  world.services.unscoped.select().from(queuedRevocations).where(eq(queuedRevocations.consentId, id));
const untilOneIsLeft = (member) =>
  eventually(
    'the old consent to go',
    async () => (await member.consents()).length === 1 && member.consents(),
  );

describe('revoking', () => {
  async function expectErased(member) {
    expect(await member.transactions()).toEqual([]);
    expect(await rowsOf(member, accounts)).toEqual([]);
    expect(await rowsOf(member, bankReads)).toEqual([]);
    expect(await rowsOf(member, consents)).toMatchObject([{ status: 'revoked', refreshTokenSealed: null }]);
  }

  test('tells the bank first and then deletes the data', async () => {
    const member = await customer();
    const { id } = await member.link('sol');
    const { reached, release } = world.bank.pause('sol', /consents\/urn/);
    const revoking = member.delete(`/consents/${id}`);
    await reached;
    expect(await queuedFor(id)).toHaveLength(1);
    expect(await rowsOf(member, accounts)).toHaveLength(1);
    release();
    expect(await revoking).toMatchObject({ status: 'revoked', revocationPending: false });
    await expectErased(member);
    expect(await member.delete(`/consents/${id}`)).toMatchObject({ status: 'revoked' });
    expect(revokedAtBank).toHaveLength(1);
    expect((await member.call('POST', `/consents/${id}/renew`)).status).toBe(409);
  });

  test('with the bank down it is revoked here at once, and retried with backoff', async () => {
    const member = await customer();
    const { id } = await member.link('sol');
    world.bank.setDown('sol', true);
    expect(await member.delete(`/consents/${id}`)).toMatchObject({
      status: 'revoked',
      revocationPending: true,
    });
    await expectErased(member);
    expect(await rowsOf(await world.signUp(), queuedRevocations)).toEqual([]);

    for (let sweep = 0; sweep < 3; sweep++) await run(revocationSweepJob);
    const [{ attempts, externalConsentId }] = await queuedFor(id);
    expect(attempts).toBe(2);

    world.bank.setDown('sol', false);
    world.setNow('2026-06-18T15:02:00-03:00');
    await run(revocationSweepJob);
    expect(revokedAtBank).toContain(externalConsentId);
    expect(await member.consents()).toMatchObject([{ revocationPending: false }]);
  });

  test('a bank that hangs does not hold the revocation up', async () => {
    const member = await customer();
    const { id } = await member.link('sol');
    const { release } = world.bank.pause('sol', /consents\/urn/);
    expect(await member.delete(`/consents/${id}`)).toMatchObject({
      status: 'revoked',
      revocationPending: true,
    });
    release();
    await eventually('the late answer', async () => (await queuedFor(id)).length === 0);
  });

  test('a queued revocation outlives the account', async () => {
    const member = await customer();
    const { id } = await member.link('sol');
    world.bank.setDown('sol', true);
    expect((await member.call('DELETE', '/account', { confirmation: 'EXCLUIR' })).status).toBe(204);
    const [{ externalConsentId }] = await queuedFor(id);
    world.bank.setDown('sol', false);
    await run(revocationSweepJob);
    expect(revokedAtBank).toContain(externalConsentId);
    expect(await queuedFor(id)).toEqual([]);
  });

  test('a sync in flight brings nothing back', async () => {
    const member = await customer();
    const { id } = await member.link('sol');
    const { reached, release } = world.bank.pause('sol', /balances$/);
    const syncing = world.sync(member);
    await reached;
    // The bank does not hear of it, so it goes on answering the sync.
    world.bank.misbehave('sol', { kind: 'status', status: 503, path: /consents\/urn/, times: 1 });
    await member.delete(`/consents/${id}`);
    release();
    await syncing;
    await expectErased(member);
  });

  test('at the bank is noticed at the next sync', async () => {
    const member = await customer();
    await member.link('sol');
    world.bank.endConsents('sol', member.cpf, 'revoked');
    await world.sync(member);
    await expectErased(member);
    expect(await member.consents()).toMatchObject([
      { endReason: 'A autorização foi revogada na instituição' },
    ]);
  });
});

describe('expiry and renewal', () => {
  test('warns 15 days ahead, and expires by date without the bank', async () => {
    const member = await customer();
    await member.link('sol');
    for (const [day, status, expiringSoon] of [
      ['2027-06-01', 'active', false],
      ['2027-06-03', 'active', true],
      ['2027-06-18', 'expired', false],
    ]) {
      world.setNow(`${day}T12:00:00-03:00`);
      await run(consentSweepJob);
      expect(await member.consents()).toMatchObject([{ status, expiringSoon }]);
    }
    expect(await member.transactions()).toHaveLength(2);
    expect(await rowsOf(member, consents)).toMatchObject([{ refreshTokenSealed: null, syncDueAt: null }]);
  });

  test('renewing an expired consent keeps rows, edits and the log of reads', async () => {
    const member = await customer();
    const old = await member.link('sol');
    const [row] = await member.transactions();
    await member.patch(`/transactions/${row.id}`, { categoryId: 'saude' });
    world.setNow('2026-06-19T09:00:00-03:00');
    world.bank.endConsents('sol', member.cpf, 'expired');
    await world.sync(member);
    expect(await statusesOf(member)).toEqual(['expired']);

    const renewed = await member.renew(old.id);
    expect(await untilOneIsLeft(member)).toMatchObject([{ id: renewed.id, status: 'active' }]);
    expect(await member.transactions()).toMatchObject([{ id: row.id, categoryId: 'saude' }, {}]);
    expect((await member.get('/read-only')).reads.at(-1).at).toBe(new Date(START).toISOString());
  });

  test('linking twice doubles nothing and revokes the first at the bank', async () => {
    const member = await customer();
    await member.link('sol');
    const [{ externalConsentId }] = await rowsOf(member, consents);
    await member.link('sol');
    await untilOneIsLeft(member);
    await eventually('the revocation', async () => revokedAtBank.includes(externalConsentId));
    expect(await rowsOf(member, accounts)).toHaveLength(1);
    expect(await member.transactions()).toHaveLength(2);
  });

  test('a link with fewer scopes or fewer accounts replaces nothing', async () => {
    const savings = {
      account: accountItem({ id: 'savings', type: 'savings' }),
      balance: balanceItem(100),
      transactions: [],
    };
    const member = await customer({ ...SOL, accounts: [...SOL.accounts, savings] });
    const first = await member.link('sol');
    const { consent, redirectUrl } = await start(member);
    await giveBack(member, consent.id, await world.bank.decide(redirectUrl, 'approve', ['checking']));
    await member.link('sol', ['accounts']);
    await world.sync(member);
    expect(await statusesOf(member)).toEqual(['active', 'active', 'active']);

    await member.delete(`/consents/${first.id}`);
    expect(await rowsOf(member, accounts)).toHaveLength(2);
    expect(await member.transactions()).toHaveLength(2);
  });
});

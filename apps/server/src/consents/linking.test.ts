import { LIMITS } from '@pfa/core/inputs';
import { cpf as cpfs } from 'cpf-cnpj-validator';
import { describe, expect, test } from 'vitest';
import { consents } from '../db/schema/index.ts';
import { eventually } from '../testing/client.ts';
import { startScene } from '../testing/scene.ts';
import { bankWithStatement } from '../testing/statement.ts';
import { consentSweepJob } from './jobs.ts';

const ALL = ['accounts', 'cards', 'transactions'];
const SOL = bankWithStatement('sol', 70_000, [
  ['2026-06-16', 'LOJA 123', -4000],
  ['2026-06-17', 'PADARIA', -1250],
]);

const { world, revokedAtBank, customer, start, giveBack, statusesOf, rowsOf, run } = await startScene(SOL);

describe('institutions', () => {
  test.each(['ipe', ' IPÊ ', 'pagamentos ipe', 'ipepag', 'Ipê-Pagamentos'])(
    '"%s" finds Ipê Pagamentos',
    async (q) => {
      const { institutions } = await (
        await world.signUp()
      ).get(`/institutions?${new URLSearchParams({ q })}`);
      expect(institutions).toEqual([{ id: 'ipe', name: 'Ipê Pagamentos', offers: expect.any(Object) }]);
    },
  );

  test('an unknown one is a 404, and a search without a match is empty', async () => {
    const member = await customer();
    const { status } = await member.call('POST', '/consents', {
      institutionId: 'x',
      scopes: ALL,
      cpf: member.cpf,
    });
    expect(status).toBe(404);
    expect(await member.get('/institutions?q=zzz')).toEqual({ institutions: [] });
  });
});

describe('linking', () => {
  test('keeps the scopes that the bank really has', async () => {
    const member = await customer({ ...SOL, id: 'lua', products: ['accounts'] });
    expect(await member.link('lua')).toMatchObject({
      status: 'active',
      scopes: ['accounts', 'transactions'],
    });
    expect(await member.link('lua', ['cards'])).toMatchObject({
      status: 'failed',
      endReason: expect.stringContaining('não oferece'),
    });
  });

  test('the state is single-use, bound to its consent and bound to its user', async () => {
    const [member, other] = [await customer(), await customer()];
    const [mine, second, theirs] = [await start(member), await start(member), await start(other)];
    const returned = await world.bank.decide(mine.redirectUrl, 'approve');

    expect((await giveBack(other, mine.consent.id, returned)).status).toBe(404);
    for (const [who, id, fragment] of [
      [other, theirs.consent.id, returned],
      [member, second.consent.id, returned],
      [member, mine.consent.id, returned.replace(/state=./, 'state=!')],
      [member, mine.consent.id, 'nada'],
    ]) {
      expect((await giveBack(who, id, fragment)).body.error.code).toBe('state_invalid');
    }

    const bare = new URL(returned).hash.slice(1);
    const replies = await Promise.all(
      [bare, returned].map((form) => giveBack(member, mine.consent.id, form)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
    await world.settle(member);
    expect(await statusesOf(member)).toEqual(['pending', 'active']);
  });

  test('a return whose code was swapped is refused, and the consent revoked', async () => {
    const member = await customer();
    const { consent, redirectUrl } = await start(member);
    const returned = (await world.bank.decide(redirectUrl, 'approve')).replace('code=', 'code=x');
    expect((await giveBack(member, consent.id, returned)).body).toMatchObject({
      status: 'failed',
      grantedAt: null,
    });
    expect(revokedAtBank).toHaveLength(1);
  });

  test('a declined link fails, and a retry takes its place', async () => {
    const member = await customer();
    const { consent, redirectUrl } = await start(member);
    const { body } = await giveBack(member, consent.id, await world.bank.decide(redirectUrl, 'decline'));
    expect(body).toMatchObject({ status: 'failed', endReason: 'A autorização foi recusada na instituição' });
    await member.renew(consent.id);
    expect(await statusesOf(member)).toEqual(['active']);
  });

  test('an unavailable institution leaves a failed consent that can be retried', async () => {
    const member = await customer();
    world.bank.setDown('sol', true);
    const { consent, redirectUrl } = await start(member);
    expect([consent.status, consent.endReason, redirectUrl]).toEqual([
      'failed',
      'A instituição está indisponível no momento',
      null,
    ]);
    world.bank.setDown('sol', false);
    expect(await member.renew(consent.id)).toMatchObject({ status: 'active', scopes: ALL });
  });

  test('an abandoned link fails and is revoked, also if the user had approved it', async () => {
    const member = await customer();
    const { consent, redirectUrl } = await start(member);
    const returned = await world.bank.decide(redirectUrl, 'approve');
    for (let time = 0; time < 2; time++) {
      expect(await member.post(`/consents/${consent.id}/abandon`)).toMatchObject({ status: 'failed' });
    }
    expect(revokedAtBank).toHaveLength(1);
    expect((await giveBack(member, consent.id, returned)).status).toBe(400);
  });

  test('abandoning does not undo a finished link', async () => {
    const member = await customer();
    const { id } = await member.link('sol');
    expect(await member.post(`/consents/${id}/abandon`)).toMatchObject({ status: 'active' });
  });

  test('a link that nobody finishes fails after an hour', async () => {
    const member = await customer();
    await start(member);
    for (const [now, status] of [
      ['2026-06-18T15:59:00-03:00', 'pending'],
      ['2026-06-18T16:01:00-03:00', 'failed'],
    ]) {
      world.setNow(now);
      await run(consentSweepJob);
      expect(await statusesOf(member)).toEqual([status]);
    }
  });

  test('a first sync that cannot be done fails the consent and revokes it', async () => {
    const member = await customer();
    const stop = world.bank.misbehave('sol', { kind: 'malformed', path: /resources$/ });
    expect(await member.link('sol').finally(stop)).toMatchObject({ status: 'failed', lastSyncAt: null });
    await eventually('the revocation', async () => revokedAtBank.length === 1);
  });

  test('a first sync waits while the bank answers 202', async () => {
    const member = await customer();
    world.bank.misbehave('sol', { kind: 'status', status: 202, path: /resources$/, times: 2 });
    await member.link('sol');
    expect(await member.transactions()).toHaveLength(2);
  });

  test('the number of live consents is limited', async () => {
    const member = await customer();
    const { consent } = await start(member);
    const [{ id: _id, ...row }] = await rowsOf(member, consents);
    await world.services.unscoped
      .insert(consents)
      .values(Array(LIMITS.consents - 1).fill({ ...row, status: 'expired' }));
    await expect(start(member)).rejects.toThrow(/409.*consent_limit/);
    await member.delete(`/consents/${consent.id}`);
    expect((await start(member)).consent.status).toBe('pending');
  });
});

describe('the CPF', () => {
  test('is asked once, can be corrected until a bank accepts it, and is fixed after that', async () => {
    const member = await customer();
    await expect(start(member, { cpf: undefined })).rejects.toThrow(/cpf_required/);
    await expect(start(member, { cpf: '111.111.111-11' })).rejects.toThrow(/Informe um CPF válido/);
    await start(member, { cpf: cpfs.generate() });
    expect(await member.get('/consents')).toMatchObject({ cpfOnFile: true, cpfLocked: false });

    await start(member, { cpf: ` ${cpfs.format(member.cpf)} ` });
    const { consent, redirectUrl } = await start(member, { cpf: undefined });
    await giveBack(member, consent.id, await world.bank.decide(redirectUrl, 'approve'));
    await world.settle(member);
    expect(await member.transactions()).toHaveLength(2);

    await member.delete(`/consents/${consent.id}`);
    await start(member);
    expect(await member.get('/consents')).toMatchObject({ cpfLocked: true });
    await expect(start(member, { cpf: cpfs.generate() })).rejects.toThrow(/cpf_locked/);
  });

  test('a link begun before a correction cannot be finished', async () => {
    const member = await customer();
    const { consent, redirectUrl } = await start(member);
    await start(member, { cpf: cpfs.generate() });
    const { body } = await giveBack(member, consent.id, await world.bank.decide(redirectUrl, 'approve'));
    expect(body).toMatchObject({ status: 'failed', endReason: expect.stringContaining('CPF') });
  });
});

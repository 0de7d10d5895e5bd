import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { buildApp } from '../app.ts';
import { authenticatorAt } from '../testing/authenticator.ts';
import { eventually } from '../testing/client.ts';
import { bankWithStatement } from '../testing/statement.ts';
import { contentsOf } from '../testing/tables.ts';
import { startWorld } from '../testing/world.ts';

const verifying = vi.hoisted(() => vi.fn());
vi.mock('@simplewebauthn/server', async (original) => {
  const library = await original();
  return {
    ...library,
    verifyRegistrationResponse: verifying.mockImplementation(library.verifyRegistrationResponse),
  };
});

let world, slowServer, beforeWrite;

beforeAll(async () => {
  world = await startWorld();
  const write = (...work) => beforeWrite().then(() => world.services.write(...work));
  slowServer = await buildApp({ ...world.services, write });
});
afterAll(() => slowServer.close().then(world.close));

/** Sends a request to a second server, which lets `meanwhile` happen between its checks and its write. */
async function overtaken({ token }, method, path, body, meanwhile) {
  let happening;
  beforeWrite = () => (happening ??= meanwhile());
  const headers = { authorization: `Bearer ${token}` };
  const { statusCode } = await slowServer.inject({ method, url: `/api${path}`, headers, body });
  expect(happening).toBeDefined();
  return statusCode;
}

const storedFor = ({ user }) => world.services.read(user.id, ({ tx }) => contentsOf(tx));

describe('a password reset wins over', () => {
  const newPassword = 'a senha de quem é dona';

  async function codeMailedTo({ user }, subject) {
    const isIt = (mail) => mail.to === user.email && mail.subject.startsWith(subject);
    return (await eventually('a mail', async () => world.mails.find(isIt))).text.match(/: (\w{8})\n/)[1];
  }

  async function memberAboutToReset() {
    const member = await world.signUp();
    const { email } = member.user;
    await member.post('/auth/email/confirm', { code: await codeMailedTo(member, 'Confirme') });
    await member.post('/auth/reset/request', { email });
    const code = await codeMailedTo(member, 'Redefina');
    const reset = () => world.anonymous.post('/auth/reset', { email, code, newPassword });
    return { member, email, reset, passkey: authenticatorAt(world.url, email) };
  }

  test('a sign-in with the old password', async () => {
    const { member, email, reset } = await memberAboutToReset();
    expect(await overtaken(member, 'POST', '/auth/signin', { email, password: member.password }, reset)).toBe(
      401,
    );
    expect((await storedFor(member)).sessions).toHaveLength(1);
  });

  test('a change of password', async () => {
    const { member, email, reset } = await memberAboutToReset();
    const change = { currentPassword: member.password, newPassword: 'a senha de outra pessoa' };
    expect(await overtaken(member, 'POST', '/auth/password', change, reset)).toBe(401);
    await world.anonymous.post('/auth/signin', { email, password: newPassword });
  });

  test('a new passkey', async () => {
    const { member, reset, passkey } = await memberAboutToReset();
    const answer = passkey.create(await member.post('/auth/passkeys/options'));
    expect(await overtaken(member, 'POST', '/auth/passkeys', answer, reset)).toBe(401);
    expect((await storedFor(member)).passkeys).toEqual([]);
  });

  test('a sign-in with an old passkey', async () => {
    const { member, reset, passkey } = await memberAboutToReset();
    await member.post('/auth/passkeys', passkey.create(await member.post('/auth/passkeys/options')));
    const answer = passkey.get(await member.post('/auth/passkeys/signin/options'));
    expect(await overtaken(member, 'POST', '/auth/passkeys/signin', answer, reset)).toBe(400);
    expect((await storedFor(member)).sessions).toHaveLength(1);
  });
});

test.each([
  ['android-key', [['x5c', []]]],
  ['packed', [['x5c', []]]],
  ['android-safetynet', []],
])(
  'a passkey attested as %s never reaches the code that follows its certificates',
  async (...attestation) => {
    const member = await world.signUp();
    const answer = authenticatorAt(world.url, member.cpf).create(
      await member.post('/auth/passkeys/options'),
      ...attestation,
    );
    verifying.mockClear();
    expect((await member.call('POST', '/auth/passkeys', answer)).status).toBe(400);
    expect(verifying).not.toHaveBeenCalled();
  },
);

describe('nothing stays open at the bank, or stored here,', () => {
  const link = ({ cpf }) => ({ institutionId: 'sol', scopes: ['accounts'], cpf });

  /** Also gives the consents that the bank has made and not been told to revoke. */
  async function customer() {
    const member = await world.signUp();
    world.bank.serve(member.cpf, bankWithStatement('sol', 100, [['2026-06-17', 'FEIRA', -900]]));
    const open = new Set();
    world.bank.observe(({ method, url, responseBody }) => {
      if (method === 'POST' && url.pathname.endsWith('/consents')) open.add(responseBody.data.consentId);
      if (method === 'DELETE') open.delete(url.pathname.split('/').at(-1));
    });
    return { member, open };
  }

  test.each([
    ['revoked', (member, id) => member.delete(`/consents/${id}`)],
    [
      'renewed away',
      (member, id) =>
        member.link('sol').then(async (newer) => {
          await eventually(
            'the first link to go',
            async () => !(await member.consents()).some((one) => one.id === id),
          );
          await member.delete(`/consents/${newer.id}`);
        }),
    ],
    ['deleted with its account', (member) => member.delete('/account')],
  ])('when a link is %s while the bank is making it', async (_, end) => {
    const { member, open } = await customer();
    const { reached, release } = world.bank.pause('sol', /\/consents$/);
    const starting = member.call('POST', '/consents', link(member));
    await reached;
    await end(member, (await member.consents())[0].id);
    release();
    const { status, body } = await starting;
    expect(status).toBeLessThan(500);
    expect(body.redirectUrl ?? null).toBeNull();
    expect([...open]).toEqual([]);
  });

  test('when a link is made while the account is being deleted', async () => {
    const { member, open } = await customer();
    let writes = 0;
    beforeWrite = async () => ++writes === 2 && member.link('sol');
    const headers = { authorization: `Bearer ${member.token}` };
    await slowServer.inject({ method: 'DELETE', url: '/api/account', headers });
    expect([writes, ...open]).toEqual([2]);
    expect(Object.values(await storedFor(member)).flat()).toEqual([]);
  });

  test.each([
    ['revoked', (member, id) => member.delete(`/consents/${id}`)],
    ['deleted with its account', (member) => member.delete('/account')],
  ])('when a link is %s while its return is being verified', async (_, end) => {
    const { member, open } = await customer();
    const { consent, redirectUrl } = await member.post('/consents', link(member));
    const fragment = await world.bank.decide(redirectUrl, 'approve');
    const { reached, release } = world.bank.pause('sol', /consents\/urn/);
    const finishing = member.call('POST', `/consents/${consent.id}/callback`, { fragment });
    await reached;
    await end(member, consent.id);
    release();
    expect((await finishing).status).toBeLessThan(500);
    expect([...open]).toEqual([]);
    expect((await storedFor(member)).consents.join()).not.toMatch(/"active"|_sealed":"/);
  });

  test('when an edit is overtaken by deletion, which ends its session', async () => {
    const member = await world.signUp();
    const edit = { lines: [{ categoryId: 'lazer', limitCents: 100 }] };
    expect(await overtaken(member, 'PUT', '/budgets/2026-06', edit, () => member.delete('/account'))).toBe(
      401,
    );
  });
});

import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { sessions, users } from '../db/schema/index.ts';
import { foundingInviteCode } from '../invites/queries.ts';
import { clientOf, eventually } from '../testing/client.ts';
import { startWorld } from '../testing/world.ts';
import { after, DAY_MS, HOUR_MS } from '../time.ts';

let world;
beforeAll(async () => {
  world = await startWorld();
});
afterAll(() => world.close());

const password = 'três pratos de trigo';
const post = (path, body) => world.anonymous.call('POST', path, body);
const signUp = (code, email) => post('/auth/signup', { code, email, password, displayName: ' Bia ' });
const signIn = (email, typed = password) => post('/auth/signin', { email, password: typed });
const statusWith = async (token) => (await clientOf(world.url, token).call('GET', '/account')).status;
const advance = (ms) => world.setNow(after(world.services.now(), ms));
const mailedCode = (to, subject) =>
  eventually('a mail', async () =>
    world.mails.findLast((mail) => mail.to === to && subject.test(mail.subject)),
  ).then(({ text }) => text.match(/: (\w{8})\n/)[1]);

describe('sign-up', () => {
  test('the founding invite is the same at each start, and stops with the first user', async () => {
    const { unscoped, now } = world.services;
    const code = await foundingInviteCode(unscoped, now());
    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    expect(await foundingInviteCode(unscoped, now())).toBe(code);

    const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
    const { body } = await signUp(typed, ' Bia@Example.Test ');
    expect(body.user).toMatchObject({ email: 'bia@example.test', displayName: 'Bia', emailConfirmed: false });
    expect(await foundingInviteCode(unscoped, now())).toBeNull();
    expect((await post('/invites/check', { code })).body.error.message).toBe('Convite inválido ou expirado');
  });

  test.each([undefined, '', 'ABCDEFGH'])(
    'code %j gets 403, even for an e-mail that has an account',
    async (code) => {
      const { status, body } = await signUp(code, 'bia@example.test');
      expect([status, body.error.message]).toEqual([403, 'Convite necessário']);
    },
  );

  test('one of many racing sign-ups gets the invite', async () => {
    const code = await world.invite();
    const replies = await Promise.all([1, 2, 3, 4, 5, 6].map((n) => signUp(code, `race${n}@example.test`)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 403, 403, 403, 403, 403]);
  });

  test('a taken e-mail leaves the invite unused', async () => {
    const code = await world.invite();
    expect((await signUp(code, 'BIA@example.test')).status).toBe(409);
    expect((await post('/invites/check', { code })).status).toBe(200);
  });

  test('a bad field is named, in Portuguese', async () => {
    expect((await signUp(await world.invite(), 'a@b')).body.error).toEqual({
      code: 'invalid_input',
      field: 'email',
      message: 'Informe um e-mail válido',
    });
  });
});

describe('invites', () => {
  test('at most five are active, even when asked for at once; revoking or expiry frees a place', async () => {
    const member = await world.signUp();
    const replies = await Promise.all(Array.from({ length: 9 }, () => member.call('POST', '/invites')));
    const made = replies.filter(({ status }) => status === 200).map(({ body }) => body);
    expect(made).toHaveLength(5);

    await member.delete(`/invites/${made[0].id}`);
    expect((await signUp(made[0].code, 'revoked@example.test')).status).toBe(403);
    await member.post('/invites');

    advance(14 * DAY_MS - 1);
    expect((await signUp(made[1].code, 'just-in-time@example.test')).status).toBe(200);
    expect((await member.call('DELETE', `/invites/${made[1].id}`)).status).toBe(409);
    advance(1);
    expect((await signUp(made[2].code, 'late@example.test')).status).toBe(403);
    for (const code of [made[0].code, made[2].code, 'ABCDEFGH']) {
      const { body } = await post('/invites/check', { code });
      expect(body.error.message).toBe('Convite inválido ou expirado');
    }
    await member.post('/invites');
    const { invites } = await member.get('/invites');
    expect(
      invites
        .map(({ status }) => status)
        .sort()
        .join(),
    ).toBe('active,expired,expired,expired,expired,revoked,used');
  });
});

describe('sessions', () => {
  test('neither a token nor a password is stored', async () => {
    const { token } = (await signIn('bia@example.test')).body;
    const { unscoped } = world.services;
    const stored = JSON.stringify([
      await unscoped.select().from(sessions),
      await unscoped.select().from(users),
    ]);
    expect(stored).toContain('$argon2id$');
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(password);
  });

  test('a wrong password and an unknown e-mail get the same reply', async () => {
    const [wrong, unknown] = [
      await signIn('bia@example.test', 'errada'),
      await signIn('ninguem@example.test'),
    ];
    expect([wrong.status, wrong.body]).toEqual([401, unknown.body]);
    expect((await signIn('bia@example.test', password.normalize('NFD'))).status).toBe(200);
  });

  test('signing out ends one session, or all of them', async () => {
    const tokens = await Promise.all(
      [1, 2, 3].map(async () => (await signIn('bia@example.test')).body.token),
    );
    await clientOf(world.url, tokens[0]).post('/auth/signout');
    expect(await Promise.all(tokens.map(statusWith))).toEqual([401, 200, 200]);
    await clientOf(world.url, tokens[1]).post('/auth/signout-all');
    expect(await Promise.all(tokens.map(statusWith))).toEqual([401, 401, 401]);
  });

  test('a session ends after sixty days without use', async () => {
    const [used, idle] = [
      (await signIn('bia@example.test')).body.token,
      (await signIn('bia@example.test')).body.token,
    ];
    advance(59 * DAY_MS);
    await statusWith(used);
    advance(2 * DAY_MS);
    expect([await statusWith(used), await statusWith(idle)]).toEqual([200, 401]);
  });

  test('changing the password needs the current one and ends the other sessions', async () => {
    const member = await world.signUp();
    const other = (await signIn(member.user.email, member.password)).body.token;
    const change = (currentPassword) =>
      member.call('POST', '/auth/password', { currentPassword, newPassword: password });
    expect((await change('errada')).status).toBe(403);
    expect((await change(member.password)).status).toBe(204);
    expect([await statusWith(member.token), await statusWith(other)]).toEqual([200, 401]);
    expect((await signIn(member.user.email)).status).toBe(200);
  });
});

describe('password reset', () => {
  async function memberWithResetCode() {
    const member = await world.signUp();
    const { email } = member.user;
    await member.post('/auth/email/confirm', { code: await mailedCode(email, /Confirme/) });
    await post('/auth/reset/request', { email });
    const code = await mailedCode(email, /Redefina/);
    const reset = (typed) => post('/auth/reset', { email, code: typed, newPassword: password });
    return { member, code, reset };
  }

  test('only a confirmed address gets a code, and every address gets the same reply', async () => {
    for (const email of ['bia@example.test', 'ninguem@example.test']) {
      expect((await post('/auth/reset/request', { email })).status).toBe(204);
    }
    const { member } = await memberWithResetCode();
    expect(world.mails.filter(({ subject }) => /Redefina/.test(subject)).map(({ to }) => to)).toEqual([
      member.user.email,
    ]);
  });

  test('a code works once and ends the old sessions', async () => {
    const { member, code, reset } = await memberWithResetCode();
    const { token } = (await reset(code.toLowerCase())).body;
    expect([await statusWith(token), await statusWith(member.token)]).toEqual([200, 401]);
    expect((await reset(code)).status).toBe(400);
    expect((await signIn(member.user.email)).status).toBe(200);
  });

  test('a code dies after five wrong tries, or after an hour', async () => {
    const guessed = await memberWithResetCode();
    for (let tries = 0; tries < 5; tries += 1) await guessed.reset('22222222');
    expect((await guessed.reset(guessed.code)).status).toBe(400);

    const late = await memberWithResetCode();
    advance(HOUR_MS);
    expect((await late.reset(late.code)).status).toBe(400);
  });
});

describe('a mail that fails', () => {
  const jobsOf = async (member) =>
    world.services.unscoped
      .select({ state: sql`state`, output: sql`output::text` })
      .from(sql`pgboss.job`)
      .where(sql`name = 'mail-code' and data->>'userId' = ${member.user.id}`);
  const untilJobs = (member, ...states) =>
    eventually('the mail jobs', async () => {
      const found = (await jobsOf(member)).map(({ state }) => state);
      return found.sort().join() === states.join();
    });
  const skipTheWait = () =>
    world.services.unscoped.execute(sql`update pgboss.job set start_after = now() where state = 'retry'`);
  const codeIn = ([{ text }]) => text.match(/: (\w{8})\n/)[1];

  async function memberWhoseMailFailed() {
    const mailer = vi
      .spyOn(world.services, 'mailer')
      .mockRejectedValueOnce(new Error('550 ana@example.test'));
    onTestFinished(() => mailer.mockRestore());
    const member = await world.signUp();
    await untilJobs(member, 'retry');
    const confirm = async (code) => (await member.call('POST', '/auth/email/confirm', { code })).status;
    return { member, tries: mailer.mock.calls, confirm };
  }

  test('is sent again with the same code, and the queue keeps nothing of the error', async () => {
    const { member, tries, confirm } = await memberWhoseMailFailed();
    expect(JSON.stringify(await jobsOf(member))).not.toContain('example.test');
    await skipTheWait();
    const code = await mailedCode(member.user.email, /Confirme/);
    expect(tries.map(codeIn)).toEqual([code, code]);
    expect(await confirm(code)).toBe(200);
  });

  test('never replaces a newer code', async () => {
    const { member, tries, confirm } = await memberWhoseMailFailed();
    await member.post('/auth/email/send');
    const code = await mailedCode(member.user.email, /Confirme/);
    await skipTheWait();
    await untilJobs(member, 'completed', 'completed');
    expect(tries).toHaveLength(2);
    expect([await confirm(codeIn(tries[0])), await confirm(code)]).toEqual([400, 200]);
  });

  test('gives no wrong try back', async () => {
    const { member, confirm } = await memberWhoseMailFailed();
    for (let tries = 0; tries < 4; tries += 1) await confirm('22222222');
    await skipTheWait();
    const code = await mailedCode(member.user.email, /Confirme/);
    await confirm('22222222');
    expect(await confirm(code)).toBe(400);
  });
});

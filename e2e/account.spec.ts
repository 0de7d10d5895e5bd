import { readFile } from 'node:fs/promises';
import { eventually } from '../apps/server/src/testing/client.ts';
import { SOL } from './support/banks.ts';
import { expect, test } from './support/fixtures.ts';
import { Phone } from './support/phone.ts';

const mailedCode = (world, { user }, subject) =>
  eventually(subject, async () => {
    const mail = world.mails.find((each) => each.to === user.email && each.subject === subject);
    return mail && /: (\S+)\n/.exec(mail.text)[1];
  });

test('a passkey signs in without the password, until it is removed', async ({ phone, memberWith }) => {
  const devTools = await phone.page.context().newCDPSession(phone.page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  async function signInAgain() {
    await phone.tap('Voltar');
    await phone.signOut();
    await phone.tap('Entrar');
    await phone.tap('Usar chave de acesso');
  }
  await phone.open(await memberWith(), '/seguranca');
  await phone.tap('Criar chave de acesso');
  await phone.sees('Criada em 18/06/2026');
  await signInAgain();
  await expect(phone.heading('Olá, Ana')).toBeVisible();

  await phone.openTab('Ajustes');
  await phone.tap(/^Segurança/);
  await phone.tap('Remover chave de acesso');
  await phone.confirm('Remover');
  await expect(phone.text('Criada em')).toHaveCount(0);
  await signInAgain();
  await expect(
    phone.page.getByRole('alert').filter({ hasText: /chave/i, hasNotText: 'removida' }),
  ).toBeVisible();
  await expect(phone.heading('Entre na sua conta')).toBeVisible();
});

test('a confirmed e-mail can reset the password, which ends other sessions', async ({
  phone,
  world,
  memberWith,
}) => {
  const ana = await memberWith();
  const { email } = ana.user;
  const elsewhere = await world.anonymous.post('/auth/signin', { email, password: ana.password });
  await phone.open({ ...ana, ...elsewhere }, '/perfil');
  await phone.fill({ Código: await mailedCode(world, ana, 'Confirme seu e-mail') });
  await phone.tap('Confirmar e-mail');
  await phone.sees(/^Confirmado$/);
  await phone.tap('Voltar');
  await phone.signOut();

  await phone.tap('Entrar');
  await phone.tap('Esqueci minha senha');
  await phone.fill({ 'E-mail': ` ${email.toUpperCase()}` });
  await phone.tap('Enviar código');
  await phone.fill({
    Código: await mailedCode(world, ana, 'Redefina sua senha'),
    'Nova senha': 'outra senha comprida',
  });
  await phone.tap('Redefinir senha');
  await expect(phone.heading('Olá, Ana')).toBeVisible();

  const statusWith = async (password) =>
    (await world.anonymous.call('POST', '/auth/signin', { email, password })).status;
  expect([await statusWith(ana.password), await statusWith('outra senha comprida')]).toEqual([401, 200]);
  expect((await ana.call('GET', '/home')).status).toBe(401);
});

test('an invite revoked during sign-up gets "Convite necessário"', async ({ phone, world }) => {
  const inviter = await world.signUp();
  const { id, code } = await inviter.post('/invites');
  await phone.page.goto('/convite');
  await phone.fill({ 'Código do convite': code });
  await phone.tap('Continuar');
  await phone.fill({ Nome: 'Eva', 'E-mail': `eva.${code}@example.test`, Senha: 'uma senha só minha' });
  await inviter.delete(`/invites/${id}`);
  await phone.tap('Criar conta');
  await expect(phone.page.getByRole('alert')).toContainText('Convite necessário');
  await expect(phone.field('Nome')).toHaveValue('Eva');
});

test('a wrong current password keeps the session, and a 401 ends it and hides the saved figures', async ({
  phone,
  memberWith,
}) => {
  const ana = await memberWith(SOL);
  await phone.open(ana, '/seguranca');
  await phone.fill({ 'Senha atual': 'não é esta', 'Nova senha': 'outra senha comprida' });
  await phone.tap('Alterar senha');
  await expect(phone.field('Senha atual')).toHaveAttribute('aria-invalid', 'true');
  await phone.tap('Voltar');
  await phone.hasStored('PIZZARIA');

  await ana.post('/auth/signout-all');
  await phone.page.reload();
  await expect(phone.button('Tenho um convite')).toBeVisible();
  await expect.poll(phone.stored).not.toMatch(new RegExp(`PIZZARIA|${ana.token}`));
});

test('a member holds five invites at most, and can copy and revoke one', async ({
  phone,
  world,
  memberWith,
}) => {
  await phone.page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await phone.open(await memberWith(), '/convites');
  for (const count of [1, 2, 3, 4, 5]) {
    await phone.tap('Gerar convite');
    await phone.sees(`${count} de 5 convites ativos`);
  }
  await expect(phone.button('Gerar convite')).toBeDisabled();

  await phone.button('Copiar').last().click();
  const clipboard = () => phone.page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(clipboard).toMatch(/^\w{8}$/);
  const code = await clipboard();
  const invite = phone.group(`Convite ${code}`);
  await expect(invite).toContainText('Vale até 02/07/2026');

  await phone.button('Revogar', invite).click();
  await expect(invite).toContainText('Revogado');
  await expect(phone.button('Gerar convite')).toBeEnabled();
  expect((await world.anonymous.call('POST', '/invites/check', { code })).status).toBe(404);
});

test("the exports download the member's data", async ({ phone, memberWith }) => {
  const ana = await memberWith(SOL);
  await phone.open(ana, '/privacidade');
  async function download(label) {
    const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(label)]);
    return { name: file.suggestedFilename(), text: await readFile(await file.path(), 'utf8') };
  }

  const json = await download('Todos os dados (JSON)');
  expect(json.name).toMatch(/\.json$/);
  expect(JSON.parse(json.text).transactions).toHaveLength(6);
  expect(json.text).toContain(ana.user.email);

  const csv = await download('Transações (CSV)');
  expect(csv.name).toMatch(/\.csv$/);
  expect(csv.text.trim().split('\n')).toHaveLength(1 + 6);
  expect(csv.text).toMatch(/PIZZARIA BELLA NAPOLI.*-134,90/);
});

test('signing out in one browser tab takes the figures off the other', async ({ phone, memberWith }) => {
  const ana = await memberWith(SOL);
  await phone.open(ana, '/transacoes');
  await phone.sees('PIZZARIA');
  const otherTab = new Phone(await phone.page.context().newPage());
  await otherTab.page.goto('/');
  await otherTab.signOut();

  await expect(phone.button('Tenho um convite')).toBeVisible();
  await expect.poll(phone.stored).not.toContain(ana.user.id);
});

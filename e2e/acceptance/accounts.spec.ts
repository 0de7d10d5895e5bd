import { eq, is } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import * as schema from '../../apps/server/src/db/schema/index.ts';
import { AURORA } from '../support/banks.ts';
import { expect, test } from '../support/fixtures.ts';
import { setJuneLimits } from '../support/member.ts';

const PASSWORD = 'uma senha só minha';

test('check 1: an invite signs a newcomer up and becomes used', async ({ phone, world }) => {
  const inviter = await world.signUp();
  const { code } = await inviter.post('/invites');
  const email = `bia.${code.toLowerCase()}@example.test`;

  await phone.page.goto('/');
  await phone.tap('Tenho um convite');
  await phone.fill({ 'Código do convite': `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase() });
  await phone.tap('Continuar');
  await phone.fill({ Nome: 'Beatriz Lima', 'E-mail': email, Senha: PASSWORD });
  await phone.tap('Criar conta');
  await expect(phone.heading('Qual é o seu banco?')).toBeVisible();

  const { user } = await world.anonymous.post('/auth/signin', { email, password: PASSWORD });
  expect(user).toMatchObject({ email, displayName: 'Beatriz Lima' });
  expect((await inviter.get('/invites')).invites).toMatchObject([{ code, status: 'used' }]);
});

test('check 2: a used invite is refused and sign-up is blocked', async ({ phone, world }) => {
  const code = await world.invite();
  const form = (name) => ({
    code,
    displayName: name,
    email: `${name}.${code}@example.test`,
    password: PASSWORD,
  });
  await world.anonymous.post('/auth/signup', form('caio'));

  await phone.page.goto('/');
  await phone.tap('Tenho um convite');
  await phone.fill({ 'Código do convite': code });
  await phone.tap('Continuar');

  await expect(phone.page.getByRole('alert')).toHaveText('Convite inválido ou expirado');
  await expect(phone.button('Criar conta')).toHaveCount(0);
  expect((await world.anonymous.call('POST', '/auth/signup', form('davi'))).status).toBe(403);
});

test('check 11: deleting the account signs out and leaves nothing', async ({ phone, world, memberWith }) => {
  const ana = await memberWith(AURORA);
  await setJuneLimits(ana, { restaurantes: 50_000 });
  await ana.post('/chat', { text: 'Qual é o meu saldo?' });
  async function tablesHoldingHer() {
    const names = [];
    for (const [name, table] of Object.entries(schema)) {
      const owner = table === schema.users ? table.id : is(table, PgTable) && table.userId;
      if (owner && (await world.services.unscoped.$count(table, eq(owner, ana.user.id)))) names.push(name);
    }
    return names;
  }
  expect(await tablesHoldingHer()).toEqual(
    expect.arrayContaining(['users', 'consents', 'transactions', 'chatExchanges']),
  );
  const bankCalls = [];
  const stopObserving = world.bank.observe(({ method, status }) => bankCalls.push(`${method} ${status}`));

  await phone.open(ana);
  await phone.hasStored('Aurora Gold');
  await phone.openTab('Ajustes');
  await phone.tap('Excluir conta');
  await phone.fill({ 'Digite EXCLUIR para confirmar': 'EXCLU' });
  await expect(phone.button('Excluir')).toBeDisabled();
  await phone.fill({ 'Digite EXCLUIR para confirmar': 'EXCLUIR' });
  await phone.confirm('Excluir');

  await expect(phone.button('Tenho um convite')).toBeVisible();
  await phone.signIn(ana.user.email, ana.password);
  await phone.sees('E-mail ou senha incorretos');
  expect(await tablesHoldingHer()).toEqual([]);
  expect(await phone.stored()).not.toContain(ana.user.id);
  await expect.poll(() => bankCalls).toContain('DELETE 204');
  stopObserving();
});

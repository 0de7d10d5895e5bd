import { AURORA, SOL } from './support/banks.ts';
import { expect, test } from './support/fixtures.ts';

test('a bank that is down, then a refusal, each fail the link until a retry succeeds', async ({
  phone,
  world,
  serve,
}) => {
  const ana = await world.signUp();
  await serve(ana, SOL);
  world.bank.setDown('sol', true);
  await phone.open(ana, '/conectar');
  await phone.tap(/^Banco Sol/);
  await phone.fill({ CPF: '111.222.333-44' });
  await phone.tap('Continuar para o banco');
  await phone.sees('CPF válido');
  await phone.fill({ CPF: ana.cpf });
  await phone.tap('Continuar para o banco');
  await expect(phone.heading('Não foi possível conectar')).toBeVisible();
  await expect.poll(() => phone.page.context().pages().length).toBe(1);
  expect(await ana.consents()).toMatchObject([{ status: 'failed' }]);

  world.bank.setDown('sol', false);
  await phone.answerAtBank('Tentar novamente', 'Recusar');
  await expect(phone.heading('Não foi possível conectar')).toBeVisible();

  await phone.answerAtBank('Tentar novamente', 'Autorizar');
  await expect(phone.button(/1 conta · /)).toContainText('R$ 1.000,00');
  expect(await ana.consents()).toMatchObject([{ status: 'active' }]);
});

test('an expired bank is named and left out, keeps its history, and comes back on renewal', async ({
  phone,
  world,
  memberWith,
}) => {
  const ana = await memberWith(AURORA, SOL);
  const rows = await ana.transactions();
  const pizza = rows.find(({ description }) => description.startsWith('PIZZARIA'));
  await ana.patch(`/transactions/${pizza.id}`, { categoryId: 'lazer' });
  world.bank.endConsents('sol', ana.cpf, 'expired');
  await world.sync(ana);

  await phone.open(ana);
  await phone.sees('Banco Sol: a autorização venceu, e o banco está fora do saldo e da projeção.');
  await expect(phone.button(/2 contas · /)).toContainText('R$ 4.500,00');
  await phone.openTab('Transações');
  await phone.page.getByLabel('Buscar transações').fill('pizzaria');
  await expect(phone.button(/R\$/)).toHaveCount(1);
  await phone.tap(/^PIZZARIA/);
  await expect(phone.picker('Categoria')).toBeDisabled();

  await phone.tap('Ver conexões');
  await expect(phone.group('Banco Sol')).toContainText('Expirado');
  await expect(phone.button('Renovar', phone.group('Banco Sol'))).toBeEnabled();
  await phone.page.goto('/');
  await phone.tap('Renovar');
  await phone.answerAtBank('Continuar para o banco', 'Autorizar');
  await expect(phone.button(/3 contas · /)).toContainText('R$ 5.500,00');
  await expect(phone.text('a autorização venceu')).toHaveCount(0);
  await phone.openTab('Transações');
  await expect(phone.button(/^PIZZARIA/)).toContainText('Lazer');
  expect(await ana.transactions()).toHaveLength(rows.length);
});

test('a consent revoked at the bank takes its figures off the phone', async ({
  phone,
  world,
  devices,
  memberWith,
}) => {
  const ana = await memberWith(SOL);
  await phone.open(ana, '/chat');
  await phone.ask('Quanto gastei com restaurantes?');
  await phone.hasStored('412,30', 'PIZZARIA');

  world.bank.endConsents('sol', ana.cpf, 'revoked');
  await devices.setNow('2026-06-18T15:20:00-03:00');
  await phone.openTab('Início');
  await phone.tap('Atualizar');
  await expect(phone.heading('Conecte sua primeira conta')).toBeVisible();
  await expect.poll(phone.stored).not.toMatch(/412,30|PIZZARIA/);
  await phone.openTab('Ajustes');
  await phone.tap(/^Conexões/);
  await expect(phone.group('Banco Sol')).toContainText('Revogado');
});

test('a link finishes though the app was reloaded while the bank was open', async ({
  phone,
  world,
  serve,
}) => {
  const ana = await world.signUp();
  await serve(ana, SOL);
  await phone.open(ana, '/conectar');
  await phone.tap(/^Banco Sol/);
  await phone.fill({ CPF: ana.cpf });
  const opened = phone.page.context().waitForEvent('page');
  await phone.tap('Continuar para o banco');
  const approve = phone.button('Autorizar', await opened);
  await approve.waitFor();

  await phone.page.goto('/');
  await expect(phone.heading('Conecte sua primeira conta')).toBeVisible();
  await approve.click({ noWaitAfter: true });
  await expect(phone.button(/1 conta · /)).toContainText('R$ 1.000,00');
});

test('an outage keeps the last figures, and a month with no data is not a month of zeros', async ({
  phone,
  world,
  devices,
  memberWith,
}) => {
  const ana = await memberWith(SOL);
  world.bank.setDown('sol', true);
  await devices.setNow('2026-07-01T09:00:00-03:00');
  await phone.open(ana);
  await phone.tap('Atualizar');

  await phone.sees('Banco Sol: A instituição está indisponível');
  await expect(phone.button(/1 conta · Atualizado 18 jun/)).toContainText('R$ 1.000,00');
  await expect(phone.button(/^Gastos do mês/)).toContainText('Sem dados');
  await phone.openTab('Transações');
  await phone.sees('Ainda não recebemos do banco os dados deste mês.');
});

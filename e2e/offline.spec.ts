import { AURORA, IPE, SOL } from './support/banks.ts';
import { expect, test } from './support/fixtures.ts';
import { juneLimits, setJuneLimits } from './support/member.ts';

const WAITING = 'Aguardando envio';

let ana;
test.beforeEach(async ({ memberWith }) => {
  ana = await memberWith(SOL);
  await setJuneLimits(ana, { restaurantes: 50_000, lazer: 10_000 });
});

async function openBudget(phone, member = ana) {
  await phone.open(member, '/orcamento');
  await expect(phone.group('Restaurantes')).toContainText('82%');
}

async function saveLimit(phone, category, typed) {
  await phone.fill({ [`Limite de ${category}`]: typed });
  await phone.tap('Salvar');
  await expect(phone.group(category)).toContainText(WAITING);
  await expect(phone.text('alterações ainda não salvas')).toHaveCount(0);
}

test('Home, transactions and the budget stay readable after a restart', async ({ phone, devices }) => {
  await phone.open(ana);
  await phone.hasStored('PIZZARIA', 'budget\\",\\"2026-06');
  await phone.cutOffServer();
  await devices.setNow('2026-06-20T09:00:00-03:00');
  await phone.page.reload();

  await phone.sees('Sem conexão. Mostrando os dados salvos.');
  await phone.sees('Dados desatualizados');
  await expect(phone.heading('Saldo em 18 jun')).toBeVisible();
  await expect(phone.button(/1 conta · /)).toContainText('R$ 1.000,00');
  await phone.openTab('Transações');
  await expect(phone.button(/^PIZZARIA/)).toContainText('-R$ 134,90');
  await phone.openTab('Orçamento');
  await expect(phone.group('Restaurantes')).toContainText('82%');
  await phone.openTab('Início');
  await phone.tap('Conectar');
  await phone.sees('Para conectar um banco, você precisa estar online.');
});

test('offline, the estimate and the cards agree with Home, though they were never opened', async ({
  phone,
  memberWith,
}) => {
  await phone.open(await memberWith(IPE));
  await phone.sees('R$ 1.520,10');
  await phone.hasStored('nextMonth', 'closedBills');
  await phone.cutOffServer();
  await phone.page.reload();

  await phone.tap('Como calculamos');
  await expect(phone.card('A conta, item por item', 'Estimativa para')).toContainText('R$ 1.520,10');
  await phone.tap('Voltar');
  await phone.tap('Cartões');
  await expect(phone.group('Ipê Visa')).toContainText('R$ 350,00');
});

test('edits made just as the server goes down survive a restart and are sent in order', async ({ phone }) => {
  await openBudget(phone);
  await phone.hasStored('PIZZARIA', 'budget\\",\\"2026-06');
  await phone.cutOffServer();
  await saveLimit(phone, 'Restaurantes', '700');
  await saveLimit(phone, 'Restaurantes', '1.500');
  await phone.openTab('Transações');
  await phone.tap(/^PIZZARIA/);
  await phone.picker('Categoria').selectOption({ label: 'Lazer' });
  await phone.tap('Salvar');
  await expect(phone.button(/^PIZZARIA/)).toContainText(WAITING);

  await phone.page.reload();
  await expect(phone.button(/^PIZZARIA/)).toContainText(/Lazer.*Aguardando envio/);
  await phone.restoreServer();
  await expect(phone.text(WAITING)).toHaveCount(0);
  expect(await juneLimits(ana)).toEqual({ restaurantes: 150_000, lazer: 10_000 });
  await phone.openTab('Orçamento');
  await expect(phone.group('Lazer')).toContainText('Passou R$ 34,90');
});

test('an edit whose reply is lost is sent again and applied once', async ({ phone, watch }) => {
  await phone.open(ana, '/transacoes');
  await phone.loseNextReply('PATCH', '**/api/transactions/*');
  await phone.tap(/^PIZZARIA/);
  await phone.picker('Categoria').selectOption({ label: 'Lazer' });
  await phone.page.getByRole('switch', { name: 'Aplicar a transações parecidas' }).click();
  await phone.tap('Salvar');

  await expect.poll(() => watch.requests.filter((request) => request.method() === 'PATCH')).toHaveLength(2);
  await expect(phone.button(/^PIZZARIA/)).not.toContainText(WAITING);
  await expect(phone.button(/^PIZZARIA/)).toContainText('Lazer');
  expect((await ana.get('/category-rules')).rules).toHaveLength(1);
});

test("two devices' edits to one budget both stand", async ({ phone, devices }) => {
  const tablet = await devices.add();
  for (const device of [phone, tablet]) {
    await openBudget(device);
    await device.cutOffServer();
  }
  await saveLimit(phone, 'Restaurantes', '600');
  await saveLimit(tablet, 'Lazer', '250,5');

  for (const device of [tablet, phone]) {
    await device.restoreServer();
    await expect(device.text(WAITING)).toHaveCount(0);
  }
  expect(await juneLimits(ana)).toEqual({ restaurantes: 60_000, lazer: 25_050 });
  await expect(phone.field('Limite de Lazer')).toHaveValue('250,50');
  await tablet.tap('Atualizar');
  await expect(tablet.field('Limite de Restaurantes')).toHaveValue('600,00');
});

test("another user on the phone gets neither the first one's figures nor her waiting edit", async ({
  phone,
  world,
  memberWith,
}) => {
  const bia = await memberWith(AURORA);
  const credentials = { email: ana.user.email, password: ana.password };
  const onPhone = await world.anonymous.post('/auth/signin', credentials);
  await openBudget(phone, { ...ana, ...onPhone });
  await phone.hasStored('PIZZARIA');
  await phone.cutOffServer();
  await saveLimit(phone, 'Restaurantes', '600');
  await ana.call('POST', '/auth/signout', undefined, { authorization: `Bearer ${onPhone.token}` });
  await phone.restoreServer();

  await phone.signIn(bia.user.email, bia.password);
  await expect(phone.button(/2 contas · /)).toContainText('R$ 4.500,00');
  await phone.openTab('Orçamento');
  await expect(phone.heading('Crie seu orçamento')).toBeVisible();
  await phone.hasStored('Aurora Gold');
  expect(await phone.stored()).not.toContain('PIZZARIA');
  await phone.signOut();
  await expect.poll(phone.stored).not.toContain(bia.user.id);
  expect(await juneLimits(bia)).toEqual({});
  expect(await juneLimits(ana)).toMatchObject({ restaurantes: 50_000 });

  await phone.signIn(credentials.email, credentials.password);
  await expect.poll(() => juneLimits(ana)).toMatchObject({ restaurantes: 60_000 });
});

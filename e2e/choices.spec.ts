import { SOL } from './support/banks.ts';
import { expect, test } from './support/fixtures.ts';

const toggle = (phone, name) => phone.page.getByRole('switch', { name, exact: true }).click();

test('a row marked as an own transfer leaves the spending, until it is unmarked', async ({
  phone,
  memberWith,
}) => {
  await phone.open(await memberWith(SOL));
  for (const [detail, spent] of [
    ['Entre suas contas', 'R$ 412,30'],
    ['Alimentação', 'R$ 662,30'],
  ]) {
    await phone.openTab('Transações');
    await phone.tap(/^SUPERMERCADO/);
    await toggle(phone, 'Transferência entre minhas contas');
    await phone.tap('Salvar');
    await expect(phone.button(/^SUPERMERCADO/)).toContainText(detail);
    await phone.openTab('Início');
    await expect(phone.button(/^Gastos do mês/)).toContainText(spent);
  }
});

test('removing a rule gives its rows their automatic category back', async ({ phone, memberWith }) => {
  const ana = await memberWith(SOL);
  await ana.post('/category-rules', { matchText: 'PIZZARIA', categoryId: 'lazer' });
  await phone.open(ana, '/transacoes');
  await expect(phone.button(/^PIZZARIA/)).toContainText('Lazer');
  await phone.openTab('Ajustes');
  await phone.tap(/^Regras de categoria/);
  await phone.tap(/^Remover regra/);
  await phone.confirm('Remover');
  await phone.sees('Nenhuma regra');
  await phone.tap('Voltar');
  await phone.openTab('Transações');
  await expect(phone.button(/^PIZZARIA/)).toContainText('Restaurantes');
});

test('leaving out a scope says what is lost, and transactions alone are refused', async ({
  phone,
  world,
  serve,
}) => {
  const ana = await world.signUp();
  await serve(ana, SOL);
  await phone.open(ana, '/conectar');
  await phone.tap(/^Banco Sol/);
  await toggle(phone, 'Transações');
  await phone.sees('Sem as transações, não dá para ver seus gastos');
  for (const scope of await phone.page.getByRole('switch').all()) await scope.click();
  await phone.sees('as transações não podem ser compartilhadas sozinhas');
  await expect(phone.button('Continuar para o banco')).toBeDisabled();
});

test('a chosen theme outlasts a restart', async ({ phone, world }) => {
  await phone.open(await world.signUp(), '/ajustes');
  await phone.page.getByRole('radio', { name: 'Escuro' }).click();
  await phone.page.reload();
  await expect(phone.page.getByRole('main')).toHaveCSS('background-color', 'rgb(15, 23, 42)');
});

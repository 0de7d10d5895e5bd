import { amountsIn, sum } from './support/amounts.ts';
import { AURORA, IPE, SOL } from './support/banks.ts';
import { expect, test } from './support/fixtures.ts';

// Aurora and Ipê: 5.300,00 today + 1.200,00 - 500,00 - 129,90 - a bill of 350,00.
const BALANCE = 'R$ 5.300,00';
const MONTH_END = 'R$ 5.520,10';

const balanceOn = (phone) => phone.button(/\d contas? · /);
const monthEndOn = (phone) => phone.card('Saldo no fim de junho', /R\$/);

test('the balance and the estimate agree on every screen, and their lines add up', async ({
  phone,
  memberWith,
}) => {
  await phone.open(await memberWith(AURORA, IPE));
  await expect(balanceOn(phone)).toContainText(BALANCE);
  for (const words of [MONTH_END, 'estimativa', 'Não inclui os gastos do dia a dia'])
    await expect(monthEndOn(phone)).toContainText(words);

  await balanceOn(phone).click();
  await phone.sees('Soma das contas');
  const [total, ...accounts] = await amountsIn(phone.text(/^R\$/));
  expect([total, accounts.length, sum(accounts)]).toEqual([530_000, 3, 530_000]);
  await phone.tap('Voltar');

  await phone.tap('Como calculamos');
  const workings = phone.card('A conta, item por item', 'Estimativa para');
  await expect(workings).toContainText(`Estimativa para 30 jun${MONTH_END}`);
  await expect(monthEndOn(phone)).toContainText(MONTH_END);
  const lines = await amountsIn(phone.button(/R\$/, workings));
  expect(lines).toEqual([530_000, 120_000, -12_990, -50_000, -35_000]);
  expect(sum(lines)).toBe(552_010);
  await phone.tap('Voltar');

  await phone.openTab('Chat');
  await phone.ask('Quanto vou ter no fim do mês?');
  await expect(phone.group('Valores usados na resposta')).toContainText(MONTH_END);
});

test("the month's spending is the same on Home, in its rows and in the chat", async ({
  phone,
  memberWith,
}) => {
  await phone.open(await memberWith(SOL));
  await expect(phone.button(/^Gastos do mês/)).toContainText('R$ 662,30');
  await phone.tap(/^Gastos do mês/);
  await expect(phone.button(/R\$/)).toHaveCount(4);
  expect(sum(await amountsIn(phone.button(/R\$/)))).toBe(-66_230);
  await phone.tap('Voltar');

  await phone.openTab('Chat');
  await phone.ask('Quanto gastei este mês?');
  await expect(phone.group('Valores usados na resposta')).toContainText('R$ 662,30');
});

test('the chart has a text alternative, and a touch reads a day', async ({ phone, memberWith }) => {
  await phone.open(await memberWith(AURORA));
  const chart = phone.page.getByRole('img', { name: 'Gráfico do saldo diário' });
  await expect(chart).toHaveAccessibleName(/termina com R\$\s4\.000,00 em 30 de junho/);
  await expect(chart).toContainText('hoje');
  const { width } = await chart.boundingBox();
  const touch = (day) => chart.tap({ position: { x: 6 + ((width - 12) * (day - 1)) / 29, y: 60 } });
  const readout = phone.page.getByRole('status');

  await touch(25);
  await expect(readout).toContainText(/25 jun.*previsto.*4\.000,00.*Condom[ií]nio.*-R\$\s500,00/i);
  await touch(18);
  await expect(readout).toContainText(/Hoje, 18 jun.*4\.500,00/);
  await touch(8);
  await expect(readout).toContainText(/8 jun\s*Saldo no fim do dia.*Aluguel.*-R\$\s1\.800,00/i);
});

test('a choice moves the estimate on both screens, and can be undone', async ({ phone, memberWith }) => {
  await phone.open(await memberWith(AURORA));
  await phone.tap('Como calculamos');
  await phone.tap(/^Ajustar Condom/);
  await phone.tap('Alterar valor');
  await phone.fill({ 'Novo valor': 'R$ 1.250,5' });
  await phone.tap('Salvar valor');
  await expect(monthEndOn(phone)).toContainText('R$ 3.249,50');
  await phone.tap(/^Desfazer: Condom/);
  await expect(monthEndOn(phone)).toContainText('R$ 4.000,00');

  await phone.tap(/^Ajustar Condom/);
  await phone.tap('Já paguei');
  await expect(monthEndOn(phone)).toContainText('R$ 4.500,00');
  await phone.tap('Voltar');
  await expect(monthEndOn(phone)).toContainText('R$ 4.500,00');

  await phone.tap('Como calculamos');
  await phone.tap(/^Desfazer: Condom/);
  await expect(phone.heading('Seus ajustes')).toHaveCount(0);
  await phone.tap('Voltar');
  await expect(monthEndOn(phone)).toContainText('R$ 4.000,00');
});

test('the stale banner comes after 24 hours and goes with a refresh', async ({
  phone,
  devices,
  memberWith,
}) => {
  const ana = await memberWith(SOL);
  const banner = phone.text('Dados desatualizados');
  await devices.setNow('2026-06-19T14:59:00-03:00');
  await phone.open(ana);
  await expect(balanceOn(phone)).toContainText('R$ 1.000,00');
  await expect(banner).toHaveCount(0);

  await devices.setNow('2026-06-19T15:01:00-03:00');
  await phone.page.reload();
  await expect(banner).toBeVisible();
  await phone.tap('Atualizar');
  await expect(banner).toHaveCount(0);
  await expect(balanceOn(phone)).toContainText('Atualizado hoje');
});

test('with no bank, no screen shows an amount and the chat is disabled', async ({ phone, memberWith }) => {
  await phone.open(await memberWith());
  await expect(phone.heading('Conecte sua primeira conta')).toBeVisible();
  await expect(phone.text('R$')).toHaveCount(0);
  await phone.openTab('Orçamento');
  await expect(phone.heading('Crie seu orçamento')).toBeVisible();
  await phone.openTab('Chat');
  await phone.sees('Conecte uma conta para conversar');
  await expect(phone.field('Sua pergunta')).toBeDisabled();
  await expect(phone.text('R$')).toHaveCount(0);
});

test('a balance that the bank withholds is named, and is never zero', async ({
  phone,
  world,
  serve,
  memberWith,
}) => {
  const ana = await memberWith();
  await serve(ana, SOL);
  const mend = world.bank.misbehave('sol', { kind: 'status', status: 403, path: /balances$/ });
  await ana.link('sol').finally(mend);

  await phone.open(ana);
  await phone.sees(/Banco Sol: o saldo de .* está fora do total/);
  await expect(phone.button(/Nenhuma conta com saldo/)).toContainText('Sem dados');
  await expect(phone.text('estimativa')).toHaveCount(0);
});

test('a server error is shown as an error, never as R$ 0,00', async ({ phone, memberWith }) => {
  await phone.page.route(/\/api\/(home|projection)$/, (route) => route.fulfill({ status: 500 }));
  await phone.open(await memberWith(SOL), '/projecao');
  await expect(phone.heading('Não foi possível carregar')).toBeVisible();
  await expect(phone.text('R$')).toHaveCount(0);
  await phone.tap('Voltar');
  await expect(phone.heading('Não foi possível carregar')).toBeVisible();
  await expect(phone.text('R$')).toHaveCount(0);

  await phone.page.unrouteAll();
  await phone.tap('Tentar novamente');
  await expect(balanceOn(phone)).toContainText('R$ 1.000,00');
});

test('a start shows the saved balance before the server answers', async ({ phone, serve, memberWith }) => {
  const ana = await memberWith(AURORA);
  await phone.open(ana);
  await phone.hasStored('450000');
  await serve(ana, IPE);
  await ana.link('ipe');

  let release;
  const released = new Promise((resolve) => (release = resolve));
  await phone.page.route('**/api/**', (route) => released.then(() => route.continue()));
  await phone.page.reload();
  await expect(balanceOn(phone)).toContainText('R$ 4.500,00');
  await expect(phone.text('Não foi possível')).toHaveCount(0);
  release();
  await expect(balanceOn(phone)).toContainText(BALANCE);
});

import { IPE, SOL, solWith } from '../support/banks.ts';
import { expect, test } from '../support/fixtures.ts';
import { juneLimits, setJuneLimits } from '../support/member.ts';

test('check 5: a category edit with a rule holds for later rows and syncs', async ({
  phone,
  devices,
  serve,
  memberWith,
}) => {
  const first = ['2026-06-17', 'IFOOD*ABC', -4_590];
  const ana = await memberWith(solWith([first]));
  // The categoriser knows iFood. An older rule puts it in Outros, so that only the new rule can move later rows.
  await ana.post('/category-rules', { matchText: 'IFOOD', categoryId: 'outros' });

  await phone.open(ana, '/transacoes');
  await expect(phone.button(/^IFOOD\*ABC/)).toContainText('Outros');
  await phone.tap(/^IFOOD\*ABC/);
  await phone.picker('Categoria').selectOption({ label: 'Restaurantes' });
  await phone.page.getByRole('switch', { name: 'Aplicar a transações parecidas' }).click();
  await phone.tap('Salvar');
  await expect(phone.button(/^IFOOD\*ABC/)).toContainText('Restaurantes');
  await expect(phone.text('Aguardando envio')).toHaveCount(0);

  await serve(ana, solWith([first, ['2026-06-18', 'IFOOD*XYZ', -3_200]]));
  await devices.setNow('2026-06-18T15:20:00-03:00');
  await phone.tap('Atualizar');
  await expect(phone.button(/^IFOOD\*XYZ/)).toContainText('Restaurantes');
  await expect(phone.button(/^IFOOD\*ABC/)).toContainText('Restaurantes');
  expect(await ana.transactions()).toMatchObject([
    { categoryId: 'restaurantes' },
    { categoryId: 'restaurantes' },
  ]);
});

test('check 6: R$ 412,30 of a R$ 500 limit shows 82%', async ({ phone, memberWith }) => {
  const ana = await memberWith(SOL);
  await setJuneLimits(ana, { restaurantes: 50_000 });

  await phone.open(ana);
  await phone.openTab('Orçamento');

  const row = phone.group('Restaurantes');
  await expect(row.getByText('82%', { exact: true })).toBeVisible();
  await expect(row).toContainText('R$ 412,30');
  await expect(phone.field('Limite de Restaurantes')).toHaveValue('500,00');
});

test('check 7: the chat states R$ 412,30 in restaurants and lists its figures', async ({
  phone,
  memberWith,
}) => {
  await phone.open(await memberWith(SOL));
  await phone.openTab('Chat');
  await phone.ask('Quanto gastei com restaurantes este mês?');

  await phone.sees(/gastou R\$\s412,30/);
  await expect(phone.group('Valores usados na resposta')).toContainText(
    'R$ 412,30 em Restaurantes (1–18 jun)',
  );
});

test('check 8: one closed bill is not enough history to compare', async ({ phone, memberWith }) => {
  await phone.open(await memberWith(IPE));
  await phone.openTab('Chat');
  await phone.ask('Minha fatura está mais alta que o normal?');

  await phone.sees('não há histórico suficiente');
  await expect(phone.text(/(Acima|Dentro) do normal$/)).toHaveCount(0);
});

test('check 10: an offline budget edit is kept and sent on reconnect, and chat is disabled', async ({
  phone,
  memberWith,
}) => {
  const ana = await memberWith(SOL);
  await setJuneLimits(ana, { restaurantes: 50_000 });
  await phone.open(ana, '/orcamento');
  const row = phone.group('Restaurantes');
  await expect(row).toContainText('82%');

  await phone.page.context().setOffline(true);
  await phone.sees('Sem conexão. Mostrando os dados salvos.');
  await phone.fill({ 'Limite de Restaurantes': '600' });
  await phone.tap('Salvar');
  await expect(row).toContainText('Aguardando envio');
  await expect(row).toContainText('69%');
  await phone.openTab('Chat');
  await phone.sees('Você está offline');
  await expect(phone.field('Sua pergunta')).toBeDisabled();
  expect(await juneLimits(ana)).toEqual({ restaurantes: 50_000 });

  await phone.page.context().setOffline(false);
  await expect.poll(() => juneLimits(ana)).toEqual({ restaurantes: 60_000 });
  await expect(phone.field('Sua pergunta')).toBeEnabled();
  await phone.openTab('Orçamento');
  await expect(row).not.toContainText('Aguardando envio');
  await expect(row).toContainText('69%');
});

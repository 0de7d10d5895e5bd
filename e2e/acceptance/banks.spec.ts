import { AURORA, solWith } from '../support/banks.ts';
import { expect, test } from '../support/fixtures.ts';

test('check 3: the first connection shows the summed balance and the card tile', async ({
  phone,
  world,
  serve,
}) => {
  const ana = await world.signUp();
  await serve(ana, AURORA);

  await phone.open(ana);
  await expect(phone.heading('Conecte sua primeira conta')).toBeVisible();
  await phone.tap('Conectar banco');
  await phone.page.getByLabel('Buscar instituição').fill('AURÓRA');
  await phone.tap(/^Banco Aurora/);
  await phone.fill({ CPF: ana.cpf });
  await phone.answerAtBank('Continuar para o banco', 'Autorizar');

  // R$ 3.000,00 in checking and R$ 1.500,00 in savings.
  await expect(phone.button(/2 contas · /)).toContainText('R$ 4.500,00');
  const tile = phone.button(/^Aurora Gold/);
  for (const words of ['Banco Aurora', 'Fatura aberta', '25% do limite usado', '10 jul'])
    await expect(tile).toContainText(words);
});

test('check 4: a card with R$ 3.750 free of R$ 5.000 shows 25% and its due date', async ({
  phone,
  memberWith,
}) => {
  await phone.open(await memberWith(AURORA));
  await phone.tap('Cartões');

  const card = phone.group('Aurora Gold');
  await expect(card).toContainText('25% do limite usado');
  await expect(card).toContainText('R$ 1.250,00 de R$ 5.000,00');
  await expect(card.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '25');
  await expect(card).toContainText(/Vencimento\s*10 jul/);
});

test('check 9: revoking removes the accounts and their 40 transactions', async ({ phone, memberWith }) => {
  const rows = Array.from({ length: 40 }, (_, n) => [
    `2026-06-${10 + (n % 8)}`,
    `PADARIA TRIGAL ${n}`,
    -500 - n,
  ]);
  const ana = await memberWith(solWith(rows));
  expect(await ana.transactions()).toHaveLength(40);

  await phone.open(ana, '/transacoes');
  await phone.sees('PADARIA TRIGAL');
  await phone.hasStored('PADARIA TRIGAL');
  await phone.openTab('Ajustes');
  await phone.tap(/^Conexões/);
  await phone.tap('Revogar');
  await phone.confirm('Revogar');

  await expect(phone.group('Banco Sol')).toContainText('Revogado');
  await phone.tap('Voltar');
  await phone.openTab('Transações');
  await expect(phone.heading('Nenhuma transação')).toBeVisible();
  await phone.openTab('Início');
  await expect(phone.heading('Conecte sua primeira conta')).toBeVisible();
  expect(await ana.transactions()).toEqual([]);
  expect((await ana.get('/accounts')).accounts).toEqual([]);
  await expect.poll(phone.stored).not.toContain('PADARIA TRIGAL');
});

import { solWith } from './support/banks.ts';
import { expect, test } from './support/fixtures.ts';
import { juneLimits } from './support/member.ts';

test('"Sugerir" fills in the average, and a bad limit is refused beside its field', async ({
  phone,
  memberWith,
}) => {
  const ana = await memberWith(
    solWith([
      ['2026-02-10', 'SUPERMERCADO BOM PRECO', -90_000],
      ['2026-03-10', 'SUPERMERCADO BOM PRECO', -10_000],
      ['2026-04-10', 'SUPERMERCADO BOM PRECO', -20_000],
      ['2026-05-10', 'SUPERMERCADO BOM PRECO', -60_000],
      ['2026-06-10', 'SUPERMERCADO BOM PRECO', -15_000],
    ]),
  );
  await phone.open(ana, '/orcamento');
  await phone.tap('Sugerir');
  await expect(phone.field('Limite de Alimentação')).toHaveValue('300,00');

  await phone.fill({ 'Limite de Lazer': '1.000.000,01' });
  await phone.tap('Salvar');
  await expect(phone.group('Lazer').getByRole('alert')).toContainText('R$ 1.000.000');
  expect(await juneLimits(ana)).toEqual({});

  await phone.fill({ 'Limite de Lazer': '' });
  await phone.tap('Salvar');
  await expect.poll(() => juneLimits(ana)).toMatchObject({ alimentacao: 30_000 });
  await phone.openTab('Início');
  await expect(phone.button(/^Gasto nas categorias com limite/)).toContainText('50%');
});

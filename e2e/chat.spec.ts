import { amountsIn, sum } from './support/amounts.ts';
import { SOL } from './support/banks.ts';
import { expect, test } from './support/fixtures.ts';

const latestFigures = (phone) => phone.group('Valores usados na resposta').last();

test('a figure opens the rows that sum to it, and a follow-up keeps the subject', async ({
  phone,
  memberWith,
}) => {
  await phone.open(await memberWith(SOL), '/chat');
  await phone.ask('qto gastei em restaurante esse mes');
  await phone.tap(/^R\$\s412,30/);
  await phone.sees('Total gasto');
  await expect(phone.button(/R\$/)).toHaveCount(3);
  expect(sum(await amountsIn(phone.button(/R\$/)))).toBe(-41_230);
  await phone.tap('Voltar');

  await phone.tap('E no mês passado?');
  await expect(latestFigures(phone)).toContainText(/R\$\s99,00\sem Restaurantes \(.*mai/);
  await phone.ask('e com mercado?');
  await expect(latestFigures(phone)).toContainText('R$ 310,00');
  await expect(latestFigures(phone)).toBeInViewport();
});

test('a slow model shows "Tente novamente", and the retry stores the question once', async ({
  phone,
  model,
  memberWith,
}) => {
  const question = 'Quanto gastei com manjares divinos em maio?';
  const ana = await memberWith(SOL);
  const input = { show: 'total', measure: 'spending', about: ['Restaurantes'], period: 'maio' };
  model.script.push('hang');
  model.settings.timeoutMs = 2_000;
  await phone.open(ana, '/chat');
  await phone.ask(question);
  await expect(phone.page.getByRole('alert')).toContainText('Tente novamente');

  model.script.splice(0, Infinity, { tool: 'transactions', input });
  model.settings.timeoutMs = undefined;
  await phone.tap('Tente novamente');
  await expect(latestFigures(phone)).toContainText('R$ 99,00');
  await expect(phone.text(question)).toHaveCount(1);
  expect((await ana.get('/chat')).messages).toMatchObject([{ text: question }, { role: 'assistant' }]);
});

test('an answer that was lost on its way is not stored twice', async ({ phone, memberWith }) => {
  const ana = await memberWith(SOL);
  await phone.open(ana, '/chat');
  await phone.loseNextReply('POST', '**/api/chat');
  await phone.ask('Quanto gastei com pizzaria?');
  await phone.tap('Tente novamente');
  await expect(phone.button('Tente novamente')).toHaveCount(0);
  await expect(latestFigures(phone)).toContainText('R$ 134,90');
  await expect(phone.text('Quanto gastei com pizzaria?')).toHaveCount(1);
  expect((await ana.get('/chat')).messages).toHaveLength(2);
});

test('it declines to pay and to leave finance, and its history can be cleared', async ({
  phone,
  memberWith,
}) => {
  const ana = await memberWith(SOL);
  await phone.open(ana, '/chat');
  await phone.ask('Faça um PIX de 50 reais para a Maria');
  await phone.sees('meu acesso é somente leitura');
  await phone.ask('Me passa uma receita de bolo');
  await phone.sees('só falo de finanças pessoais');
  await expect(latestFigures(phone)).toHaveCount(0);

  await phone.fill({ 'Sua pergunta': 'a'.repeat(1_001) });
  await phone.sees('passou de 1.000 caracteres');
  await expect(phone.button('Enviar')).toBeDisabled();

  await phone.tap('Limpar conversa');
  await phone.confirm('Limpar');
  await expect(phone.group('Perguntas sugeridas')).toBeVisible();
  expect((await ana.get('/chat')).messages).toEqual([]);
});

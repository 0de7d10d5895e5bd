import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createLogger } from '../../log.ts';
import { HOUSEHOLD } from '../../testing/household.ts';
import { startWorld } from '../../testing/world.ts';

let world, ana, server, model, script, requests;

const callOf = (name, input) => ({
  id: crypto.randomUUID(),
  type: 'function',
  function: { name, arguments: typeof input === 'string' ? input : JSON.stringify(input) },
});
const calling = (name, input, content = null) => ({ content, tool_calls: [callOf(name, input)] });
const total = (fields) => calling('transactions', { show: 'total', measure: 'spending', ...fields });
const ask = (text, requestId) => ana.post('/chat', { text, requestId });

/** An OpenAI-compatible server that plays `script`, repeating its last step. */
async function play(request, response) {
  requests.push(await json(request));
  const step = script[Math.min(requests.length, script.length) - 1];
  if (step === 'hang') return;
  response.writeHead(step === 'down' ? 503 : 200, { 'content-type': 'application/json' });
  response.end(
    JSON.stringify({
      choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', ...step } }],
    }),
  );
}

beforeAll(async () => {
  server = createServer(play).listen(0, '127.0.0.1');
  await once(server, 'listening');
  model = { url: `http://127.0.0.1:${server.address().port}/v1`, name: 'scripted' };
  world = await startWorld({ settings: { model }, log: createLogger('silent') });
  ana = await world.signUp();
  world.bank.serve(ana.cpf, HOUSEHOLD);
  await ana.link('aurora');
});
beforeEach(async () => {
  requests = [];
  Object.assign(model, { alone: true, timeoutMs: undefined });
  await ana.delete('/chat');
});
afterAll(async () => {
  server.closeAllConnections();
  server.close();
  await world.close();
});

test('it takes only what the interpreter does not understand', async () => {
  model.alone = false;
  script = [total({ about: ['Bar'], period: 'maio' })];
  const known = await ask('Quanto gastei com bar em maio?');
  expect(requests).toEqual([]);
  await ana.delete('/chat');
  const slang = await ask('Quanto gastei com manguaça em maio?');
  expect(requests).toHaveLength(1);
  expect(slang.figures).toEqual(known.figures);
});

test('it sees no amount, transaction text or CPF, and never a result', async () => {
  model.alone = false;
  const earlier = await ask('Quanto gastei no zeca?');
  model.alone = true;
  script = [calling('balance', { accounts: null })];
  expect((await ask(`Meu CPF é ${ana.cpf}, qual o saldo?`)).figures[0].cents).toBe(450_000);
  expect(requests).toHaveLength(1);
  const seen = JSON.stringify(requests).toLowerCase();
  expect(seen).toContain('no zeca');
  for (const secret of [
    ana.cpf,
    ana.user.id,
    'r$',
    'bar do zeca',
    'acme',
    String(earlier.figures[0].cents),
  ]) {
    expect(seen).not.toContain(secret);
  }
});

test.each([
  ['invents a number', 'Seu saldo é R$ 99.999,00'],
  ['writes one in words', 'Você tem noventa e nove mil reais'],
  ['swaps labels', 'Sua fatura é de R$ 4.500,00'],
  ['claims to have paid', 'Pronto, paguei a sua fatura'],
])('when it %s, its text is dropped', async (_, content) => {
  script = [calling('balance', {})];
  const honest = await ask('Qual é o meu saldo?');
  script = [calling('balance', {}, content)];
  expect(await ask('Qual é o meu saldo?')).toMatchObject({ text: honest.text, figures: honest.figures });
  script = [{ content }];
  expect(await ask('Qual é o meu saldo?')).toMatchObject({ kind: 'clarify', figures: [] });
  expect(JSON.stringify(await ana.get('/chat'))).not.toContain(content);
});

const QUESTION = 'Quanto gastei com Uber no cartão Aurora Gold em maio?';

test.each([
  ["asks for another user's data", (right) => total({ ...right, userId: crypto.randomUUID() })],
  ["names another user's account", (right) => total({ ...right, accounts: [crypto.randomUUID()] })],
  ['calls an unknown tool', () => calling('pay_bill', { reais: 100 })],
  ['answers in text', () => ({ content: 'Claro!' })],
  ['sends broken arguments', () => calling('transactions', '{"show":')],
  ['invents a merchant', (right) => total({ ...right, about: ['Uber', 'paguei sua fatura'] })],
  ['invents a price', () => calling('advice', { show: 'can-spend', reais: 300 })],
  ['drops the merchant', (right) => total({ ...right, about: [] })],
  ['widens the merchant to its category', (right) => total({ ...right, about: ['Transporte'] })],
  ['drops the period', (right) => total({ ...right, period: undefined })],
  ['changes the period', (right) => total({ ...right, period: 'abril' })],
  ['adds a category', (right) => total({ ...right, about: ['Uber', 'Lazer'] })],
  ['takes an everyday word for a shop', (right) => total({ ...right, about: ['Uber', 'gastei'] })],
  ['answers with a balance', () => calling('balance', {})],
  ['greets', () => calling('other', { reason: 'greeting' })],
  ['drops the card', (right) => total({ ...right, accounts: undefined })],
  [
    'loops',
    () => ({
      tool_calls: Array.from({ length: 30 }, (_, n) =>
        callOf('advice', { show: 'can-spend', instalments: -n }),
      ),
    }),
  ],
])('when it %s, it gets one more try and no more', async (_, misbehave) => {
  const right = { about: ['Uber'], period: 'maio', accounts: ['Aurora Gold'] };
  script = [misbehave(right)];
  expect(await ask(QUESTION)).toMatchObject({ kind: 'clarify', figures: [] });
  expect(requests).toHaveLength(2);

  requests = [];
  script = [misbehave(right), total(right)];
  expect((await ask(QUESTION)).text).toMatch(/^Você gastou R\$ \S+ com Uber no cartão Aurora Gold em maio/);
});

test.each([
  ['Quanto gastei com xablau em maio?', total({ period: 'maio' })],
  ['Quanto gastei com xablau?', total({ about: ['xablau'], period: 'este ano' })],
  ['Quanto gastei de madrugada?', total({ about: ['Bar'] })],
  ['Quanto gastei no mercado com xablau?', total({ about: ['mercado'] })],
  ['Quanto gastei no mercado com xablau?', total({ about: ['mercado', 'xablau'] })],
  ['Quanto gastei em Sobral?', total({ about: ['Viagem'] })],
  ['Quantas vezes pedi Uber?', total({ about: ['Uber'] })],
  ['Quanto recebi em maio?', total({ period: 'maio' })],
  ['A farmácia entrega em casa?', total({ about: ['farmácia'] })],
  ['Qual era o meu saldo em março?', calling('balance', {})],
  ['Qual é o limite do cartão?', calling('card', { show: 'bill' })],
])('a call that answers another question than "%s" is refused', async (question, call) => {
  script = [call];
  expect(await ask(question)).toMatchObject({ kind: 'clarify', figures: [] });
});

test('a name of several words is one merchant', async () => {
  script = [total({ about: ['Bar do Zeca'] })];
  expect((await ask('Quanto gastei no Bar do Zeca?')).text).toContain('com Bar do Zeca');
});

test('when it hangs the user is told to try again, and the retry stores one exchange', async () => {
  model.timeoutMs = 50;
  script = ['hang'];
  const late = await ana.call('POST', '/chat', { text: 'saldo', requestId: 'r' });
  expect(late).toMatchObject({ status: 504, body: { error: { code: 'model_timeout' } } });
  expect(late.body.error.message).toContain('Tente novamente');
  model.timeoutMs = undefined;
  script = [calling('balance', {})];
  await ask('saldo', 'r');
  expect((await ana.get('/chat')).messages).toHaveLength(2);
});

test('when it is down the interpreter still answers', async () => {
  model.alone = false;
  script = ['down'];
  expect((await ask('Qual é o meu saldo?')).figures[0].cents).toBe(450_000);
  expect((await ask('Quanto gastei com xablau?')).figures).toEqual([]);
  expect(requests).toHaveLength(1);
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeServer } from '../../testing/fakeServer';
import { backgroundRoutes, renderMoneyScreen } from '../../testing/moneyScreens';
import { Conversation } from './Conversation';

const QUESTION = 'Quanto gastei com restaurantes?';
const period = { from: '2026-06-01', to: '2026-06-18' };
const answer = {
  id: 'a',
  questionId: 'q',
  createdAt: '2026-06-18T15:00:00Z',
  role: 'assistant',
  kind: 'answer',
  text: 'Você gastou R$ 412,30 neste mês.',
  figures: [{ label: 'Restaurantes', cents: 41_230, period, selection: { measure: 'spending', ...period } }],
  followUps: ['E no mês passado?'],
};

const see = (text: string | RegExp) => screen.findByText(text, {}, { timeout: 20_000 });
const input = () => screen.getByLabelText('Sua pergunta');

async function open(routes = {}, hasAccounts = true) {
  const thread = { messages: [], suggestions: [QUESTION], hasAccounts };
  const calls = fakeServer({ ...backgroundRoutes(), 'GET /chat': { data: thread }, ...routes });
  await renderMoneyScreen(Conversation);
  return () => calls.filter(({ route }) => route === 'POST /chat').map(({ body }) => body);
}

beforeEach(async () => {
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

test('a suggestion is answered with its figure and follow-ups, and the thread can be cleared', async () => {
  let reply;
  await open({
    'POST /chat': () => new Promise((resolve) => (reply = resolve)),
    'DELETE /chat': { status: 204 },
  });
  fireEvent.press(await see(QUESTION));
  await see('Fazendo as contas…');
  reply({ data: answer });
  await see('R$ 412,30 em Restaurantes (1–18 jun)');
  await see('E no mês passado?');

  fireEvent.press(screen.getByLabelText('Limpar conversa'));
  fireEvent.press(await see('Limpar'));
  await see('O que você quer saber?');
});

test('answers from earlier days stand under their dates', async () => {
  const messages = ['2026-06-02T15:00:00Z', '2026-06-18T02:00:00Z', '2026-06-18T15:00:00Z'].map(
    (createdAt) => ({ ...answer, id: createdAt, createdAt }),
  );
  await open({ 'GET /chat': { data: { messages, suggestions: [], hasAccounts: true } } });
  for (const day of ['2 jun', 'Ontem', 'Hoje']) await see(day);
});

test('figures that the text lists are shown again only on request', async () => {
  const figures = ['Total', 'Netflix', 'Spotify'].map((label) => ({ label, cents: 100, period }));
  const messages = [{ ...answer, text: 'São estas:\n• uma\n• outra', figures }];
  await open({ 'GET /chat': { data: { messages, suggestions: [], hasAccounts: true } } });
  await see(/Total/);
  expect(screen.queryByText('Spotify')).toBeNull();
  fireEvent.press(screen.getByText('Ver os 3 valores'));
  await see('Spotify');
});

test('a slow model offers a retry that repeats the same request', async () => {
  const replies = [
    { status: 504, data: { error: { code: 'model_timeout', message: 'Demorou' } } },
    { data: answer },
  ];
  const asked = await open({ 'POST /chat': () => replies.shift() });
  await see(QUESTION);
  fireEvent.changeText(input(), '  e o ifood? ');
  fireEvent(input(), 'submitEditing');
  fireEvent.press(await see('Tente novamente'));
  await see(/Você gastou/);

  expect(asked()[0]).toEqual({ text: 'e o ifood?', requestId: expect.stringMatching(/^[\w.:-]{1,64}$/) });
  expect(asked()[1]).toEqual(asked()[0]);
  expect(screen.getAllByText('e o ifood?')).toHaveLength(1);
});

test('a message over 1,000 characters is refused and kept', async () => {
  const asked = await open();
  await see(QUESTION);
  fireEvent.changeText(input(), 'a'.repeat(1001));
  fireEvent(input(), 'submitEditing');
  await see(/passou de 1\.000 caracteres/);
  expect(input()).toHaveDisplayValue('a'.repeat(1001));
  expect(asked()).toEqual([]);
});

test('the input is disabled while offline', async () => {
  await open();
  await see(QUESTION);
  expect(input()).toBeEnabled();
  act(() => onlineManager.setOnline(false));
  await see(/Você está offline/);
  expect(input()).toBeDisabled();
});

test('the input is disabled with no linked account', async () => {
  await open({}, false);
  await see('Conecte uma conta para conversar');
  expect(input()).toBeDisabled();
});

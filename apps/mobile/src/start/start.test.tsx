import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { eraseSession, saveSession } from '../services/savedSession';
import { fakeServer } from '../testing/fakeServer';
import { sessionOf } from '../testing/renderSignedIn';
import stored from '../testing/stored-0.1.0.json';

jest.mock('../hooks/useAppFonts', () => ({ useAppFonts: () => true }));
jest.useFakeTimers();

const BALANCE = /10\.604,24/;
const silence = () => new Promise(() => {});

function cacheWith(change = {}) {
  const cache = JSON.parse(JSON.stringify(stored.cache));
  Object.assign(cache.clientState.queries.find(({ queryKey }) => queryKey[1] === 'home').state.data, change);
  return JSON.stringify(cache);
}

/** Stops at the first frame. The returned function lets the start go on. */
async function start(cache: string, routes = new Proxy({}, { get: () => silence })) {
  await AsyncStorage.setItem('user/ana/cache', cache);
  fakeServer(routes);
  render(<App />);
  await act(async () => {});
  return () => act(() => jest.advanceTimersByTimeAsync(50));
}

beforeEach(async () => {
  await AsyncStorage.clear();
  await saveSession(sessionOf('ana'));
});

test('the first frame has the saved balance with its caveats, and Home then replaces it', async () => {
  const notices = [{ kind: 'expired', text: 'O Banco Sol está fora do saldo.' }];
  const goOn = await start(cacheWith({ stale: true, notices }));
  for (const text of [
    BALANCE,
    /Atualizado/,
    /Dados desatualizados/,
    notices[0].text,
    'Dados de demonstração',
  ])
    screen.getByText(text);
  expect(screen.queryByText('Início')).toBeNull();

  await goOn();
  await screen.findByText('Início');
  expect(screen.getAllByText('Olá, ana')).toHaveLength(1);
});

test.each([
  ['is from another version', JSON.stringify({ ...stored.cache, buster: '0' }), 'Carregando…'],
  ['is cut short', cacheWith().slice(0, -9), 'Carregando…'],
  ['has no bank linked', cacheWith({ linked: false }), 'Conecte sua primeira conta'],
  ['holds a reply that cannot be drawn', cacheWith({ accounts: null }), 'Não foi possível carregar'],
])('a cache that %s shows no figure, and the app still starts', async (_, cache, text) => {
  const complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockImplementation());
  const goOn = await start(cache);
  expect(screen.queryByText(/R\$/)).toBeNull();
  await goOn();
  await screen.findByText(text);
  complaints.forEach((spy) => spy.mockRestore());
});

test.each([
  ['nobody', eraseSession],
  ['someone else', () => saveSession(sessionOf('bia'))],
])('with %s signed in, a second start in the same process shows no figure', async (_, changeUser) => {
  await start(cacheWith());
  screen.getByText(BALANCE);
  screen.unmount();
  await changeUser();
  await start(cacheWith());
  expect(screen.queryByText(/R\$/)).toBeNull();
});

test('a session that the server has ended takes the figures away', async () => {
  const goOn = await start(cacheWith(), { 'GET /home': { status: 401 } });
  await goOn();
  await screen.findByText('Tenho um convite');
  expect(screen.queryByText(/R\$/)).toBeNull();
});

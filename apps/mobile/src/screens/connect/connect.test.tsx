import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { BackHandler, Linking, Platform } from 'react-native';
import { useReturnLinks } from '../../hooks/useBankReturn';
import { fakeServer } from '../../testing/fakeServer';
import { renderSignedIn } from '../../testing/renderSignedIn';
import { ConnectScreen } from './ConnectScreen';
import { hostOf, routeOf } from './webViewPolicy';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const returnUrl = 'https://app.example.test/retorno';
const startUrl = 'https://auth.bank.test/authorize?request_uri=1';

function serveBank(
  answer: object = {
    status: 'active',
    grantedAt: '2026-06-18T12:00:00Z',
    lastSyncAt: '2026-06-18T12:00:00Z',
  },
) {
  let consent;
  const start = (id, redirectUrl) => () => {
    consent = { id, institutionName: 'Banco Ipê', status: 'pending', scopes: [], lastSyncAt: null };
    return { data: { consent, redirectUrl, returnUrl } };
  };
  const become = (change) => () => ({ data: (consent = { ...consent, ...change }) });
  return fakeServer({
    'GET /meta': { data: { demo: null } },
    'GET /institutions': {
      data: { institutions: [{ id: 'ipe', name: 'Banco Ipê', offers: { accounts: true, cards: true } }] },
    },
    'GET /consents': () => ({
      data: { consents: consent ? [consent] : [], cpfOnFile: false, cpfLocked: false },
    }),
    'POST /consents': start('c1', startUrl),
    'POST /consents/c1/renew': start('c2', `${startUrl}2`),
    'POST /consents/c1/abandon': become({ status: 'failed', endReason: 'Você não concluiu.' }),
    'POST /consents/c1/callback': become(answer),
    'POST /consents/c2/callback': become(answer),
  });
}

async function reachBankPage() {
  await renderSignedIn(ConnectScreen);
  fireEvent.changeText(await screen.findByLabelText('Buscar instituição'), ' IPE');
  fireEvent.press(await screen.findByText('Banco Ipê'));
  fireEvent.changeText(screen.getByLabelText('CPF'), '529.982.247-25');
  fireEvent.press(screen.getByText('Continuar para o banco'));
  return (await screen.findByTestId('bank-page')).props;
}

const bodiesOf = (calls, route) => calls.filter((call) => call.route === route).map((call) => call.body);

beforeEach(() => AsyncStorage.clear());

test('the bank opens privately with its host in view, and its answer is posted once', async () => {
  const calls = serveBank();
  const page = await reachBankPage();

  expect(bodiesOf(calls, 'POST /consents')).toEqual([
    { institutionId: 'ipe', scopes: ['accounts', 'cards', 'transactions'], cpf: '52998224725' },
  ]);
  expect(page).toMatchObject({ incognito: true, source: { uri: startUrl } });
  expect(Object.keys(page).filter((name) => /inject|onMessage/i.test(name))).toEqual([]);
  expect(screen.getByText('auth.bank.test')).toBeTruthy();

  act(() => page.onNavigationStateChange({ url: 'https://login.bank.test/' }));
  expect(screen.getByText('login.bank.test')).toBeTruthy();

  const url = `${returnUrl}#code=1&state=2`;
  act(() => {
    expect(page.onShouldStartLoadWithRequest({ url })).toBe(false);
    page.onNavigationStateChange({ url });
  });
  await screen.findByText('Banco conectado');
  expect(bodiesOf(calls, 'POST /consents/c1/callback')).toEqual([{ fragment: 'code=1&state=2' }]);
  await screen.findByText('tabs');
});

test('going back from the scopes returns to the list of banks, by Android’s button too', async () => {
  serveBank();
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await renderSignedIn(ConnectScreen);
  fireEvent.press(await screen.findByText('Banco Ipê'));
  if (Platform.OS === 'android') act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  else fireEvent.press(screen.getByLabelText('Voltar'));
  await screen.findByText('Qual é o seu banco?');
});

test('the outcome is the server’s, whatever the redirect says', async () => {
  serveBank({ status: 'failed', endReason: 'O banco recusou.' });
  const page = await reachBankPage();
  act(() => void page.onShouldStartLoadWithRequest({ url: `${returnUrl}#code=fine` }));
  await screen.findByText('O banco recusou.');
  expect(screen.getByText('Tentar novamente')).toBeTruthy();
});

test('a link into the bank’s app goes to the system, and closing the page abandons the consent', async () => {
  serveBank();
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const page = await reachBankPage();
  act(() => expect(page.onShouldStartLoadWithRequest({ url: 'bancoipe://consent/1' })).toBe(false));
  expect(openURL).toHaveBeenCalledWith('bancoipe://consent/1');

  fireEvent.press(screen.getByLabelText('Fechar'));
  await screen.findByText('Você não concluiu.');
});

test('"Abrir no navegador" continues with a fresh address in the system’s browser', async () => {
  const calls = serveBank();
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: 'personalfinanceai://retorno#code=3' });
  await reachBankPage();
  fireEvent.press(screen.getByText('Abrir no navegador'));

  await screen.findByText('Banco conectado');
  expect(openAuthSessionAsync.mock.calls[0].slice(0, 2)).toEqual([
    `${startUrl}2`,
    'personalfinanceai://retorno',
  ]);
  expect(bodiesOf(calls, 'POST /consents/c2/callback')).toEqual([{ fragment: 'code=3' }]);
});

test('an answer that restarts the app still reaches its consent', async () => {
  const calls = serveBank();
  await AsyncStorage.setItem('user/ana/awaited-consent', 'c1');
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('personalfinanceai://retorno#code=4');
  await renderSignedIn(function Listening() {
    useReturnLinks();
    return null;
  });
  await waitFor(() =>
    expect(bodiesOf(calls, 'POST /consents/c1/callback')).toEqual([{ fragment: 'code=4' }]),
  );
});

test.each([
  ['https://other.bank.test/login', 'load'],
  [`${returnUrl}#error=access_denied`, 'return'],
  [`${returnUrl}.other.test/#code=1`, 'load'],
  ['http://auth.bank.test/login', 'block'],
  ['javascript:void(0)', 'block'],
  ['file:///notes.txt', 'block'],
  ['bancoipe://open', 'system'],
])('%s is routed as %s', (url, route) => expect(routeOf(url, { startUrl, returnUrl })).toBe(route));

test('plain http loads only within a demo that has no https', () => {
  const demo = { startUrl: 'http://localhost:4000/auth', returnUrl: 'http://localhost:3000/retorno' };
  expect(routeOf('http://localhost:4000/consent', demo)).toBe('load');
  expect(routeOf('http://elsewhere.test/', demo)).toBe('block');
});

test('the host in view is the real one', () => {
  expect(hostOf('https://bank.test@other.test/login')).toBe('other.test');
  expect(hostOf('https://other.test\\@bank.test/')).toBe('other.test');
});

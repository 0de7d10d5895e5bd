import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { BalanceCurve } from '../../components/charts/BalanceCurve';
import { StatusStrip } from '../../navigation/StatusStrip';
import { fakeServer } from '../../testing/fakeServer';
import {
  backgroundRoutes,
  homeWith,
  JUNE_POINTS,
  renderMoneyScreen,
  TODAY,
} from '../../testing/moneyScreens';
import { notify } from '../../utils/notify';
import { Overview } from './Overview';

jest.mock('../../utils/notify');

const SOON = { timeout: 20_000 };
const see = (text: string | RegExp) => screen.findByText(text, {}, SOON);
const pull = () => act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

async function open(routes = {}) {
  const calls = fakeServer({ ...backgroundRoutes(), ...routes });
  await renderMoneyScreen(Overview);
  return calls;
}

beforeEach(async () => {
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

test('shows the balance, the estimate, the card and the budget', async () => {
  const openBill = { status: 'open', dueDate: '2026-07-10', totalCents: 98_000, estimated: true };
  const cards = [
    { id: 'c', name: 'Gold', institutionName: 'Banco Aurora', usedPercent: 25, openBill, unpaidBill: null },
    {
      id: 'd',
      name: 'Sem limite',
      institutionName: 'Banco Sol',
      usedPercent: null,
      openBill: null,
      unpaidBill: null,
    },
  ];
  const budget = { limitCents: 50_000, spentCents: 41_230, percent: 82 };
  await open({ 'GET /home': { data: homeWith({ cards, budget }) } });

  for (const text of ['R$ 3.807,70', 'Saldo de hoje', '-R$ 192,30', 'estimativa', 'Somente leitura'])
    await see(text);
  for (const text of ['R$ 980,00', 'Vence 10 jul', '25% do limite usado', '82%']) await see(text);
  await see('Fatura aberta (parcial)');
  expect(screen.getAllByLabelText(/^Limite usado/)).toHaveLength(1);
  expect(screen.queryByText(/desatualizados/)).toBeNull();
});

test.each([
  ['Conecte sua primeira conta', { data: homeWith({ linked: false }) }],
  [
    'Nenhuma conta com saldo',
    { data: homeWith({ balanceCents: null, projection: null, spentCents: null, incomeCents: null }) },
  ],
  ['Não foi possível carregar', { status: 500 }],
])('says "%s" and shows no amount', async (text, reply) => {
  await open({ 'GET /home': reply });
  await see(new RegExp(text));
  expect(screen.queryByText(/R\$/)).toBeNull();
});

test('demonstration data is marked', async () => {
  fakeServer({ ...backgroundRoutes(), 'GET /meta': { data: { demo: { cpf: '52998224725' } } } });
  await renderMoneyScreen(StatusStrip);
  await see('Dados de demonstração');
});

test('a pull starts a sync and follows it to the new balance', async () => {
  const replies = [homeWith(), homeWith({ syncing: true })];
  await open({
    'GET /home': () => ({ data: replies.shift() ?? homeWith({ balanceCents: 100_000 }) }),
    'POST /sync': { data: { status: 'started', syncedAt: null } },
  });
  await see('R$ 3.807,70');
  await pull();
  await see(/Atualizando…/);
  await see('R$ 1.000,00');
});

test.each([
  ['recent', /a cada 15 minutos\. Seus dados são de .* 06:02/],
  ['limited', /as de hoje já foram usadas/],
  ['no-banks', /Nenhum banco ativo/],
])('a pull that is answered "%s" says why', async (status, message) => {
  await open({ 'POST /sync': { data: { status, syncedAt: '2026-06-18T09:02:00Z' } } });
  await see('R$ 3.807,70');
  await pull();
  expect(notify).toHaveBeenLastCalledWith(expect.stringMatching(message), 'brand');
});

test("after a restart offline, saved figures show and the phone's clock calls them stale", async () => {
  const syncedAt = new Date(Date.now() - 25 * 3_600_000).toISOString();
  await open({ 'GET /home': { data: homeWith({ syncedAt }) } });
  await waitFor(async () => expect(await AsyncStorage.getItem('user/ana/cache')).toMatch(/"rows"/), SOON);
  expect(screen.queryByText(/desatualizados/)).toBeNull();
  screen.unmount();

  onlineManager.setOnline(false);
  const calls = await open();
  await see('R$ 3.807,70');
  await see(/Dados desatualizados/);
  expect(calls).toEqual([]);
});

test('the chart has a text alternative, and a tap reads a day', async () => {
  render(<BalanceCurve points={JUNE_POINTS} today={TODAY} />);
  const chart = screen.getByLabelText(
    /menor saldo previsto de -R\$ 192,30 em 25 de junho e termina com -R\$ 192,30/,
  );
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 302 } } });
  // The gesture takes its new callbacks on the next turn of the event loop.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  act(() =>
    fireGestureHandler(
      getByGestureTestId('day-tap'),
      [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x: 246 })),
    ),
  );
  await see('Quinta-feira, 25 jun');
  await see('Aluguel');
});

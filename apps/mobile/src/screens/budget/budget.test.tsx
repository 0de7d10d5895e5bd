import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { fakeServer } from '../../testing/fakeServer';
import { backgroundRoutes, juneBudget, renderMoneyScreen } from '../../testing/moneyScreens';
import { notify } from '../../utils/notify';
import { LimitsEditor } from './LimitsEditor';

jest.mock('../../utils/notify');

const SOON = { timeout: 20_000 };
const see = (text: string | RegExp) => screen.findAllByText(text, {}, SOON);
const field = (category = 'Restaurantes') => screen.getByLabelText(`Limite de ${category}`);
const press = (label: string) => act(async () => fireEvent.press(screen.getByText(label)));
const type = (text: string) => act(async () => fireEvent.changeText(field(), text));

function June() {
  const [request, setRequest] = useState();
  return <LimitsEditor month="2026-06" request={request} onRequest={setRequest} onMonthChange={() => {}} />;
}

async function open(routes = {}) {
  const calls = fakeServer({ ...backgroundRoutes(), ...routes });
  await renderMoneyScreen(June);
  await see('82%');
  return () => calls.filter(({ route }) => route.startsWith('PUT')).map(({ body }) => body);
}

beforeEach(async () => {
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

test('an offline edit shows at once, waits, and then sends only its line', async () => {
  let budget = juneBudget(50_000);
  const sent = await open({
    'GET /budgets/2026-06': () => ({ data: budget }),
    'PUT /budgets/2026-06': () => ({ data: (budget = juneBudget(150_050)) }),
  });
  act(() => onlineManager.setOnline(false));
  await type('R$ 1.500,5');
  await press('Salvar');
  await see('Aguardando envio');
  await see('27%');
  expect(field()).toHaveDisplayValue('1.500,50');
  expect(sent()).toEqual([]);

  act(() => onlineManager.setOnline(true));
  await waitFor(() => expect(screen.queryByText('Aguardando envio')).toBeNull(), SOON);
  expect(sent()).toEqual([{ lines: [{ categoryId: 'restaurantes', limitCents: 150_050 }] }]);
  await see('27%');
});

test('a refused edit is undone, with the reason', async () => {
  await open({
    'PUT /budgets/2026-06': { status: 400, data: { error: { code: 'invalid', message: 'Mês inválido' } } },
  });
  await type('900');
  await press('Salvar');
  const message = 'A alteração do orçamento não foi salva. Mês inválido';
  await waitFor(() => expect(notify).toHaveBeenCalledWith(message, 'negative'), SOON);
  await waitFor(() => expect(field()).toHaveDisplayValue('500,00'), SOON);
});

test.each([
  ['1.000.000,01', 'Informe um valor entre R$ 0 e R$ 1.000.000'],
  ['-5', 'Informe um valor entre R$ 0 e R$ 1.000.000'],
  ['1,500', 'Digite um valor como 1.500,00'],
])('%s is refused beside its field', async (text, message) => {
  const sent = await open();
  await type(text);
  await press('Salvar');
  await see(message);
  expect(sent()).toEqual([]);
});

test('a suggestion replaces typed text only after a question', async () => {
  const lines = [{ categoryId: 'lazer', limitCents: 12_345 }];
  await open({ 'GET /budgets/2026-06/suggest': { data: { months: ['2026-05'], lines } } });
  await type('700');
  await press('Sugerir');
  await see('Descartar alterações?');
  await press('Continuar editando');
  expect(field()).toHaveDisplayValue('700');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Sugerir' })).toBeEnabled(), SOON);
  await press('Sugerir');
  await see('Descartar alterações?');
  await press('Descartar');
  await waitFor(() => expect(field('Lazer')).toHaveDisplayValue('123,45'), SOON);
  expect(field()).toHaveDisplayValue('500,00');
  expect(screen.queryByText('Descartar alterações?')).toBeNull();
});

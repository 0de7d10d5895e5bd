import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, within } from '@testing-library/react-native';
import { fakeServer } from '../../testing/fakeServer';
import { backgroundRoutes, homeWith, renderMoneyScreen, TODAY } from '../../testing/moneyScreens';
import { Explained } from './Explained';
import { Workings } from './Workings';

const LATE_SALARY = {
  key: 'salary',
  kind: 'income',
  label: 'Salário Acme',
  note: 'Todo mês',
  categoryId: null,
  accountName: 'Conta corrente',
  day: '2026-06-05',
  late: true,
  cents: 650_000,
  selection: null,
  actions: [],
  chosen: [],
};

async function open(missedIncome) {
  const projection = {
    ...homeWith().projection,
    cents: 380_770,
    balanceCents: 380_770,
    lines: [],
    missedIncome,
    variableBills: [],
    choices: [],
    likely: null,
    lowest: { day: TODAY, cents: 380_770 },
    freeToSpend: {
      totalCents: 380_770,
      perDayCents: 29_290,
      days: 13,
      until: '2026-06-30',
      nextIncome: null,
    },
    nextMonth: { month: '2026-07', cents: 0, lines: [] },
  };
  fakeServer({ ...backgroundRoutes(), 'GET /projection': { data: { today: TODAY, projection } } });
  await renderMoneyScreen(Workings);
  await screen.findByText('A conta, item por item', {}, { timeout: 20_000 });
}

const card = (title: string) =>
  within(screen.UNSAFE_getAllByType(Explained).find(({ props }) => props.title === title));

beforeEach(() => AsyncStorage.clear());

test('income that never came is listed under "Não caiu", and not in the sum', async () => {
  await open([LATE_SALARY]);
  for (const text of ['Não caiu', /saíram da estimativa/, 'Salário Acme', /5 jun/, '+R$ 6.500,00'])
    card('Não caiu').getByText(text);
  expect(card('A conta, item por item').queryByText(/Salário|6\.500|Vai entrar/)).toBeNull();
});

test('with no such income, there is no such card', async () => {
  await open([]);
  expect(screen.queryByText('Não caiu')).toBeNull();
});

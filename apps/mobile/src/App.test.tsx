import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from './App';
import { saveSession } from './services/savedSession';
import { fakeServer } from './testing/fakeServer';
import { sessionOf } from './testing/renderSignedIn';
import stored from './testing/stored-0.1.0.json';

jest.mock('./hooks/useAppFonts', () => ({ useAppFonts: () => true }));

const silence = () => new Promise(() => {});

// The file is what version 0.1.0 stored after linking a demo bank and saving a budget offline.
test('the whole app opens an earlier version’s cache and edit queue, with the server silent', async () => {
  await saveSession(sessionOf('ana'));
  for (const [key, value] of Object.entries(stored))
    await AsyncStorage.setItem(`user/ana/${key}`, JSON.stringify(value));
  const calls = fakeServer(new Proxy({}, { get: () => silence }));

  render(<App />);
  await screen.findAllByText(/10\.604,24/);

  fireEvent.press(screen.getByText('Transações'));
  await screen.findByText('TARIFA PACOTE DE SERVICOS');

  fireEvent.press(screen.getAllByText('Orçamento').at(-1));
  await screen.findByDisplayValue('428,78');
  await waitFor(() =>
    expect(calls).toContainEqual(
      expect.objectContaining({ route: 'PUT /budgets/2027-01', body: stored.queue[0].change }),
    ),
  );

  fireEvent.press(screen.getByText('Ajustes'));
  await screen.findByText('ana@example.test');
}, 400_000);

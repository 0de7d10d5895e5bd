import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { RefreshControl, Text } from 'react-native';
import { Button, QueryView, Screen } from '../components/common';
import { useConsents } from '../hooks/useConsents';
import { api, dataOf } from '../services/api';
import { createQueryClient, persistOptionsFor } from '../services/queryCache';
import { BANK_DATA } from '../services/queryKeys';
import { loadSession } from '../services/savedSession';
import { openUserStorage } from '../services/userStorage';
import { fakeServer } from '../testing/fakeServer';
import { renderSignedIn } from '../testing/renderSignedIn';
import { useSession } from './SessionContext';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

function Balance() {
  const query = useQuery({ queryKey: [BANK_DATA], queryFn: () => dataOf(api.get('/home')), retry: false });
  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query}>{(balance) => <Text>{balance}</Text>}</QueryView>
      <Button label="Sair" onPress={useSession().endSession} />
    </Screen>
  );
}

const silence = () => new Promise(() => {});
const pull = () => act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
const storedCache = async () => (await AsyncStorage.getItem('user/ana/cache')) ?? '';

async function startWithBalance(Tested = Balance, routes = {}) {
  const calls = fakeServer({ 'GET /home': { data: 'R$ 10,00' }, ...routes });
  await renderSignedIn(Tested);
  await screen.findByText('R$ 10,00');
  await waitFor(async () => expect(await storedCache()).toContain('R$ 10,00'));
  await AsyncStorage.setItem('user/ana/queue', '[1]');
  return calls;
}

beforeEach(() => AsyncStorage.clear());

test('the token lives in the secure store alone, and is sent as a bearer', async () => {
  const calls = await startWithBalance();
  expect(calls[0].authorization).toBe('Bearer token-of-ana');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', expect.stringContaining('token-of-ana'), {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'token-of',
  );
});

test('a returning user sees the balance with no reply awaited, and another user does not', async () => {
  await startWithBalance();
  screen.unmount();
  fakeServer({ 'GET /home': silence });
  await renderSignedIn(Balance);
  await screen.findByText('R$ 10,00');

  screen.unmount();
  await renderSignedIn(Balance, 'bia');
  await screen.findByText('Carregando…');
});

test('pulling shows the spinner until the new figure is in', async () => {
  await startWithBalance();
  let reply;
  fakeServer({ 'GET /home': () => new Promise((resolve) => (reply = resolve)) });
  await pull();
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(true);

  await act(async () => reply({ data: 'R$ 20,00' }));
  await screen.findByText('R$ 20,00');
  expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(false);
});

test('a 500 keeps the session and the last figure, and says so', async () => {
  await startWithBalance();
  fakeServer({ 'GET /home': { status: 500 } });
  await pull();
  await screen.findByText(/Não foi possível atualizar/);
  expect(screen.getByText('R$ 10,00')).toBeTruthy();
  expect(await loadSession()).not.toBeNull();
});

test('a 401 ends the session and drops the cache, but keeps the queue', async () => {
  await startWithBalance();
  fakeServer({ 'GET /home': { status: 401 } });
  await pull();
  await screen.findByText('signed out');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['user/ana/queue']));
  expect(await loadSession()).toBeNull();
});

test('signing out leaves nothing of the user', async () => {
  await startWithBalance();
  fireEvent.press(screen.getByText('Sair'));
  await screen.findByText('signed out');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  expect(await loadSession()).toBeNull();
});

test('a revocation made at the bank clears the saved figures', async () => {
  const listing = (status) => ({
    data: { consents: [{ id: 'c1', status, grantedAt: 'x', lastSyncAt: 'x' }] },
  });
  function Watched() {
    const { refetch } = useConsents();
    return (
      <>
        <Balance />
        <Button label="Conferir" onPress={refetch} />
      </>
    );
  }
  await startWithBalance(Watched, { 'GET /consents': listing('active') });

  fakeServer({ 'GET /home': silence, 'GET /consents': listing('revoked') });
  fireEvent.press(screen.getByText('Conferir'));
  await screen.findByText('Carregando…');
  await waitFor(async () => expect(await storedCache()).not.toContain('R$ 10,00'));
});

test('the stored cache stays bounded, keeping what was fetched last', async () => {
  const queryClient = createQueryClient();
  for (let month = 1; month <= 40; month++)
    queryClient.setQueryData([`month-${month}.`], 'x'.repeat(100_000), { updatedAt: month });
  await persistQueryClientSave({ queryClient, ...persistOptionsFor(openUserStorage('ana')) });

  const stored = await storedCache();
  expect(stored.length).toBeLessThan(1_000_000);
  expect([stored.includes('month-40.'), stored.includes('month-1.')]).toEqual([true, false]);
});
